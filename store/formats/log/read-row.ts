// The figures of one row.

import isEmpty from 'lodash/isEmpty';
import partition from 'lodash/partition';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';

import { basesOf, readColumns, type Bases } from './column';
import { columnsMeaning, lackingIn, type Mapping } from './mapping';
import { LAB_COLUMNS, LADLE_COLUMNS, meaningsFor, type Stock } from './meanings';
import { cellIn, type Row, type Table } from './table';
import { LOG_UNITS } from './units';
import type { PastHeat } from '../../logbook/past-heat';
import { ALLOY_KG_LIMITS, LADLE_LIMITS } from '../../logbook/tap-fields';
import { byField } from '../../model/by-field';
import { additionsOf, HOT_METAL_FIELDS } from '../../model/charge';
import { INPUT_LIMITS, limitOf } from '../../model/limits';
import { idsOf } from '../../model/materials';
import { round } from '../../model/precision';
import { BATH, LAB, MEASURED } from '../../model/quantities';
import { within, type Range } from '../../model/range';
import { LADLE_ELEMENTS } from '../../model/tap/alloys';
import { MOST_DECIMALS, parseNumber } from '../numbers';

/** The first cell that is wrong in a row. */
export interface CellFault {
  cause: 'empty' | 'notMeasured' | 'notANumber' | 'outOfRange';
  meaning: string;
  cell: string;
  range: Range;
}

export type Figures = Omit<PastHeat, 'grade' | 'number' | 'at'>;

export function rowReader(
  table: Table,
  mapping: Mapping,
  stock: Stock,
): (row: Row) => Figures | CellFault {
  const readings = readColumns(table, mapping, stock);
  const columnsOf = byField(idsOf(meaningsFor(stock)), (id) => columnsMeaning(mapping, id));
  const constants = byField(lackingIn(mapping), (id) => parseNumber(mapping.constants[id] ?? ''));
  const isGiven = (id: string) => columnsOf[id].length > 0 || id in constants;
  const materials = stock.materials.filter(({ id }) => isGiven(id));
  const [scraps, others] = partition(materials, { role: 'scrap' }).map(idsOf);
  const additions = idsOf(materials);
  const needed = [...HOT_METAL_FIELDS, ...scraps, ...others, 'o2Volume', ...BATH];
  const alloys = idsOf(stock.alloys).filter(isGiven);
  const inLadle = LADLE_ELEMENTS.filter((element) => isGiven(LADLE_COLUMNS[element]));

  function sumIn(row: Row, id: string, bases?: Bases): number | undefined {
    let total: number | undefined = constants[id];
    for (const column of columnsOf[id]) {
      const value = readings[column].valueIn(row, bases);
      if (value !== undefined) total = (total ?? 0) + value;
    }
    return total;
  }

  /** Scrap that is given as a share of the charge is part of its own basis, and linear in it. */
  function basesIn(row: Row): Bases {
    const hotMetal = sumIn(row, 'hmMass') ?? NaN;
    const scrapAt = (tonnes: number) =>
      sumBy(scraps, (id) => sumIn(row, id, basesOf(hotMetal, tonnes)) ?? 0);
    return basesOf(hotMetal, scrapAt(0) / (1 - scrapAt(1) + scrapAt(0)));
  }
  const hasShares = mapping.columns.some(({ unit }) => LOG_UNITS[unit].of);

  function tapIn(valueOf: (id: string) => number | undefined): PastHeat['tap'] {
    const weights = additionsOf(alloys, (id) => round(1000 * (valueOf(id) ?? 0), 3));
    const ladle = pickBy(
      byField(inLadle, (element) => valueOf(LADLE_COLUMNS[element]) ?? 0),
      (pct) => pct > 0 && within(pct, LADLE_LIMITS),
    );
    if (
      (isEmpty(ladle) && isEmpty(weights)) ||
      !Object.values(weights).every((kg) => within(kg, ALLOY_KG_LIMITS))
    )
      return undefined;
    const steelTonnes = valueOf('steel') ?? NaN;
    return { weights, ladle, ...(within(steelTonnes, INPUT_LIMITS.tapWeight) && { steelTonnes }) };
  }

  return (row) => {
    const bases = hasShares ? basesIn(row) : undefined;
    function valueOf(id: string) {
      const value = sumIn(row, id, bases);
      return value && round(value, MOST_DECIMALS);
    }

    const inputs: Record<string, number> = {};
    for (const meaning of needed) {
      // A typed log leaves an addition blank when there was none, but no heat is without scrap of some kind.
      const mayBeBlank = () =>
        others.includes(meaning) ||
        (scraps.includes(meaning) && scraps.some((id) => valueOf(id) !== undefined));
      const value = valueOf(meaning) ?? (mayBeBlank() ? 0 : undefined);
      const range = limitOf(meaning, inputs, materials);
      const unmeasured = value === 0 && (meaning === 'c' || range.min > 0);
      if (value === undefined || unmeasured || !within(value, range)) {
        const cause =
          value === undefined
            ? 'empty'
            : unmeasured
              ? 'notMeasured'
              : Number.isNaN(value)
                ? 'notANumber'
                : 'outOfRange';
        return {
          cause,
          meaning,
          range,
          cell: columnsOf[meaning].map((column) => cellIn(row, column)).join(' + '),
        };
      }
      inputs[meaning] = value;
    }

    const heat: Figures = {
      ...byField([...HOT_METAL_FIELDS, 'o2Volume', ...BATH], (field) => inputs[field]),
      additions: additionsOf(additions, (id) => inputs[id]),
    };
    // The rest is optional, so a slip in it costs only that value.
    for (const quantity of LAB) {
      const value = valueOf(LAB_COLUMNS[quantity]) ?? NaN;
      if (within(value, MEASURED[quantity].limits)) heat[quantity] = value;
    }
    const tap = alloys.length > 0 && tapIn(valueOf);
    return tap ? { ...heat, tap } : heat;
  };
}
