import type { Converter } from '@/store/logbook/converter';
import type { Shift } from '@/store/logbook/shift';
import type { ShiftReport } from '@/store/logbook/shift-report';
import { withId } from '@/store/model/materials';
import { BATH } from '@/store/model/quantities';

import { NO_FIGURE } from '../i18n/format';
import type { Words } from '../i18n/words';

export const shiftName = ({ f }: Words, { start, end }: Shift): string =>
  `${f.date(start)}, ${f.time(start)}–${f.time(end)}`;

/** The report in words, for the screen and the printed page alike. */
export function reportText({ t, f }: Words, report: ShiftReport, converters: Converter[]) {
  const { hitRates, biases } = report;
  const figure = (
    id: 'heats' | 'steel' | 'inWindow' | 'oxygen' | 'flux' | 'alloys' | 'reblows',
    value: string,
    unit = '',
  ) => ({
    id,
    label: t(`shift.figure.${id}`),
    value,
    unit,
  });
  const section = (id: 'grades' | 'accuracy' | 'warnings' | 'bias', rows: string[][]) => ({
    id,
    title: t(`shift.section.${id}`),
    rows: rows.length > 0 ? rows : [[t('common.none'), '']],
  });

  return {
    figures: [
      figure('heats', f.number(report.heats)),
      figure('steel', f.number(report.steelTonnes, 1), 't'),
      figure(
        'inWindow',
        report.measured > 0 ? f.number((100 * report.inWindow) / report.measured, 0) : NO_FIGURE,
        '%',
      ),
      figure('oxygen', f.number(report.oxygenNm3PerTonne, 1), 'Nm³/t'),
      figure('flux', f.number(report.fluxKgPerTonne, 1), 'kg/t'),
      figure('reblows', f.number(report.reblows)),
      ...(report.alloyKgPerTonne === undefined
        ? []
        : [figure('alloys', f.number(report.alloyKgPerTonne, 1), 'kg/t')]),
    ],
    sections: [
      section('accuracy', [
        [
          t('shift.measuredInWindow'),
          t('shift.outOf', { part: report.inWindow, whole: report.measured }),
        ],
        [t('shift.hitRateModel'), f.percent(hitRates.modelAlone)],
        [t('shift.hitRateCorrected'), f.percent(hitRates.withCorrection)],
        [t('shift.outliers'), f.number(hitRates.outliersDropped)],
      ]),
      section(
        'grades',
        report.grades.map(({ key, heats }) => [key, f.number(heats)]),
      ),
      section(
        'bias',
        biases.flatMap(({ converterId, atStart, atEnd }) =>
          BATH.map((quantity) => {
            const bias = quantity === 'c' ? 'biasC' : 'biasT';
            const name = converters.length > 1 ? `${withId(converters, converterId)?.name} ` : '';
            return [
              name + t(`quantity.${quantity}`),
              `${f.signed(bias, atStart[quantity])} → ${f.change(bias, atEnd[quantity])}`,
            ];
          }),
        ),
      ),
      section(
        'warnings',
        report.warnings.map(({ key, heats }) => [t(`warning.${key}.name`), f.number(heats)]),
      ),
    ],
  };
}
