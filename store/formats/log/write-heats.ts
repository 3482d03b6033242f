import dayjs from 'dayjs';
import sum from 'lodash/sum';
import Papa from 'papaparse';

import { headingOf } from './headings';
import { LAB_COLUMNS, LADLE_COLUMNS } from './meanings';
import { courseOf } from '../../logbook/course';
import type { Header } from '../../logbook/header';
import { entryOf, isMeasured, statusOf, type Blown, type Heat } from '../../logbook/heat';
import { predictionError } from '../../logbook/measurement';
import { materialsInUse, type Language, type Settings } from '../../logbook/settings';
import { alloysPerTonne } from '../../logbook/tap';
import { HOT_METAL_FIELDS, tonnesOf } from '../../model/charge';
import { chargeFields } from '../../model/heat-plan';
import { withId } from '../../model/materials';
import { BATH, LAB } from '../../model/quantities';
import { LADLE_ELEMENTS } from '../../model/tap/alloys';
import { writeNumber } from '../numbers';

/** Excel splits on the system's list separator, which is a semicolon where commas mark decimals. */
const SEPARATOR: Record<Language, string> = { en: ',', el: ';' };

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run as a formula. A plain negative number is not one. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** A spreadsheet set to another separator must not split a cell into a formula. */
const needsQuotes = (cell: unknown) => /[;,]\D/.test(String(cell));

const WORDS = {
  predicted: { en: 'awaiting', el: 'σε αναμονή' },
  measured: { en: 'measured', el: 'μετρημένη' },
  outlier: { en: 'outlier', el: 'ακραία τιμή' },
  spoilt: { en: 'spoilt', el: 'μη αντιπροσωπευτική' },
  sublance: { en: 'sublance', el: 'βοηθητική λόγχη' },
  lab: { en: 'lab', el: 'εργαστήριο' },
};

type Words = Record<Language, string>;
type Column = [heading: Words, cell: (heat: Heat) => number | string | Words | undefined];

const errorOf = (heat: Heat) => (isMeasured(heat) ? predictionError(heat) : undefined);

const blown = (heat: Heat) => courseOf(heat).atTurndown;

/** What went in after the measurement. */
const later = (heat: Heat, amount: (blown: Blown) => number) =>
  amount(courseOf(heat).total) - amount(blown(heat));

const tapColumns = (settings: Settings): Column[] => [
  [{ en: 'Alloys (kg/t)', el: 'Κράματα (kg/t)' }, (heat) => alloysPerTonne([heat])],
  [headingOf('steel', settings), (heat) => courseOf(heat).tap?.steelTonnes],
  ...settings.alloys.map(({ id }): Column => [
    headingOf(id, settings),
    (heat) => courseOf(heat).tap?.weights[id],
  ]),
  ...LADLE_ELEMENTS.map((element): Column => [
    headingOf(LADLE_COLUMNS[element], settings),
    (heat) => courseOf(heat).ladle?.[element],
  ]),
];

const columnsFor = (
  { settings, converters }: Header,
  named = (id: string) => headingOf(id, settings),
): Column[] => [
  [named('heat'), (heat) => heat.number],
  [{ en: 'Plant number', el: 'Αρ. χύτευσης εργοστασίου' }, (heat) => heat.plantNumber],
  [named('date'), (heat) => dayjs(heat.createdAt).format('YYYY-MM-DD HH:mm')],
  [named('grade'), (heat) => heat.grade.code],
  [{ en: 'Status', el: 'Κατάσταση' }, (heat) => WORDS[statusOf(heat)]],
  ...HOT_METAL_FIELDS.map((field): Column => [named(field), (heat) => heat[field]]),
  [named('o2Volume'), (heat) => blown(heat).o2Volume],
  ...settings.materials.map((material): Column => [
    named(material.id),
    (heat) => tonnesOf(blown(heat), material.id),
  ]),
  [{ en: 'Predicted C (%)', el: 'Πρόβλεψη C (%)' }, (heat) => heat.predC],
  [{ en: 'Predicted T (°C)', el: 'Πρόβλεψη T (°C)' }, (heat) => heat.predT],
  [named('c'), (heat) => entryOf(heat)?.c],
  [named('t'), (heat) => entryOf(heat)?.t],
  [{ en: 'Error C (%)', el: 'Σφάλμα C (%)' }, (heat) => errorOf(heat)?.c],
  [{ en: 'Error T (°C)', el: 'Σφάλμα T (°C)' }, (heat) => errorOf(heat)?.t],
  [{ en: 'Source', el: 'Πηγή' }, ({ measurement }) => measurement && WORDS[measurement.source]],
  [{ en: 'Basicity', el: 'Βασικότητα' }, (heat) => heat.basicity],
  [{ en: 'Reblows', el: 'Επανεμφυσήσεις' }, (heat) => courseOf(heat).reblows],
  [
    { en: 'Reblown (Nm³)', el: 'Επανεμφύσηση (Nm³)' },
    (heat) => later(heat, ({ o2Volume }) => o2Volume),
  ],
  [
    { en: 'Added after turndown (t)', el: 'Προσθήκες μετά τη μέτρηση (t)' },
    (heat) => later(heat, ({ additions }) => sum(Object.values(additions))),
  ],
  ...LAB.map((quantity): Column => [
    named(LAB_COLUMNS[quantity]),
    (heat) => entryOf(heat)?.[quantity],
  ]),
  ...(converters.length > 1
    ? [[named('converter'), (heat) => withId(converters, heat.converterId)?.name] satisfies Column]
    : []),
  ...(settings.alloysAtTap ? tapColumns(settings) : []),
];

function lines(rows: string[][], language: Language): string {
  const options = { delimiter: SEPARATOR[language], escapeFormulae: FORMULA, quotes: needsQuotes };
  return rows.length > 0 ? `${Papa.unparse(rows, options)}\r\n` : '';
}

const headingLine = (headings: Words[], language: Language) =>
  BYTE_ORDER_MARK + lines([headings.map((heading) => heading[language])], language);

export function heatsCsv(header: Header) {
  const { language } = header.settings;
  const columns = columnsFor(header);
  const write = (cell: ReturnType<Column[1]> = '') => {
    if (typeof cell === 'number') return writeNumber(cell, language);
    return typeof cell === 'string' ? cell : cell[language];
  };
  return {
    headings: headingLine(
      columns.map(([heading]) => heading),
      language,
    ),
    lines: (heats: Heat[]) =>
      lines(
        heats.map((heat) => columns.map(([, cell]) => write(cell(heat)))),
        language,
      ),
  };
}

/** The headings that the history import looks for, with no rows. */
export function historyTemplate(settings: Settings): string {
  const fields = [
    'heat',
    'date',
    'converter',
    'grade',
    ...chargeFields(materialsInUse(settings)),
    'o2Volume',
    ...BATH,
    ...Object.values(LAB_COLUMNS),
  ];
  return headingLine(
    fields.map((id) => headingOf(id, settings)),
    settings.language,
  );
}
