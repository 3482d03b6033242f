import compact from 'lodash/compact';
import escape from 'lodash/escape';
import truncate from 'lodash/truncate';

import type { Converter } from '@/store/logbook/converter';
import type { Shift } from '@/store/logbook/shift';
import type { ShiftReport } from '@/store/logbook/shift-report';

import { reportText, shiftName } from './report-text';
import type { Words } from '../i18n/words';

interface Markup {
  text: string;
}

/** Escapes all that is put into it, except what it has made itself. */
function markup(parts: TemplateStringsArray, ...values: (string | Markup | Markup[])[]): Markup {
  const filled = values.map((value) =>
    typeof value === 'string'
      ? escape(value)
      : [value]
          .flat()
          .map(({ text }) => text)
          .join(''),
  );
  return { text: parts.map((part, i) => part + (filled[i] ?? '')).join('') };
}

// The margin is padding, since iOS ignores that of a page.
const STYLE = markup`
  @page { size: A4; margin: 0 }
  body { margin: 0; padding: 14mm; color: #14191e; overflow-wrap: anywhere;
    font: 10pt/1.35 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif }
  header { display: flex; justify-content: space-between; align-items: baseline;
    border-bottom: 1.5pt solid; padding-bottom: 2mm }
  h1 { font-size: 16pt; margin: 0 }
  h2 { font-size: 10.5pt; margin: 5mm 0 1mm }
  p { margin: 0; font-size: 9pt; line-height: 1.25; white-space: pre-line }
  small, footer { font-size: 9pt; color: #4a5561 }
  footer { margin-top: 5mm }
  .figures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 3mm; margin-top: 4mm }
  .figures b { font-size: 17pt }
  .sections { display: grid; grid-template-columns: 1fr 1fr; column-gap: 10mm }
    .columns { columns: 3; font-size: 8pt; line-height: 1.15 }
  table { width: 100%; border-collapse: collapse; overflow-wrap: normal }
  td { border-top: 0.5pt solid #b9c0c8; padding: 0.4mm 0 }
  td + td { text-align: right; font-variant-numeric: tabular-nums }`;

/** A note of more lines is set in columns, and a longer list is cut, so that the report stays one page. */
const MOST = { noteLines: 8, waitingCharacters: 300 };

function noteIn(note: string): Markup {
  const lines = note.split('\n').filter((line) => line.trim() !== '');
  return markup`<p class="${lines.length > MOST.noteLines ? 'columns' : ''}">${lines.join('\n')}</p>`;
}

function body(words: Words, report: ShiftReport, converters: Converter[]): Markup {
  const { figures, sections } = reportText(words, report, converters);
  const [accuracy, grades, bias, warnings] = sections.map(({ title, rows }) => {
    const lines = rows.map(
      (cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
    );
    return markup`<h2>${title}</h2><table>${lines}</table>`;
  });
  const tiles = figures.map(
    ({ label, value, unit }) =>
      markup`<div><small>${label}</small><br><b>${value}</b> ${unit}</div>`,
  );
  const waiting = report.waiting.map(({ number, plantNumber }) =>
    plantNumber ? `#${number} (${plantNumber})` : `#${number}`,
  );
  return markup`
    <div class="figures">${tiles}</div>
    <div class="sections"><div>${accuracy}${warnings}</div><div>${bias}${grades}</div></div>
    <h2>${words.t('start.awaiting', { waiting: waiting.length })}</h2>
    <p>${truncate(waiting.join(', '), { length: MOST.waitingCharacters, separator: ', ' })}</p>`;
}

interface Printed {
  shift: Shift;
  report: ShiftReport | null;
  note: string;
  converters: Converter[];
  /** The one that the report is of, unless it is of all. */
  converter?: Converter;
  /** Some stored heats could not be read. */
  partial: boolean;
}

/** One A4 page that needs nothing from outside itself. */
export function reportPage(
  words: Words,
  { shift, report, note, converters, converter, partial }: Printed,
): string {
  const { t, language } = words;
  const name = compact([converter?.name, shiftName(words, shift)]).join(' · ');
  return markup`<!doctype html>
    <html lang="${language}">
    <meta charset="utf-8">
    <title>${t('shift.title')} ${name}</title>
    <style>${STYLE}</style>
    <header><h1>${t('shift.title')}</h1><b>${name}</b></header>
    ${partial ? markup`<h2>${t('shift.partial')}</h2>` : ''}
    ${report ? body(words, report, converters) : markup`<h2>${t('shift.empty')}</h2>`}
    <h2>${t('shift.note')}</h2>
    ${noteIn(note.trim() || t('common.none'))}
    <footer>${t('common.appName')} · ${t('common.advisory')}</footer>
    </html>`.text;
}
