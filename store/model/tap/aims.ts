import { LADLE_ELEMENTS, type LadleElement } from './alloys';

/** [%] An element with only a `max` is kept down, and never added for its own sake. */
export interface Aim {
  min?: number;
  aim?: number;
  max?: number;
}

export type LadleAims = Partial<Record<LadleElement, Aim>>;

const aim = (min: number, middle: number, max: number): Aim => ({ min, aim: middle, max });

const KILLED = { al: aim(0.02, 0.035, 0.06) };
const LOW_SILICON = { ...KILLED, si: { max: 0.03 } };

/** For the standard grades. Assumed, and shown as typical until a plant confirms them. */
export const TYPICAL_AIMS = new Map<string, LadleAims>([
  ['DC04', { ...LOW_SILICON, c: { max: 0.06 }, mn: aim(0.15, 0.2, 0.3) }],
  ['DC01', { ...LOW_SILICON, c: { max: 0.1 }, mn: aim(0.2, 0.28, 0.4) }],
  ['DD11', { ...LOW_SILICON, c: { max: 0.12 }, mn: aim(0.2, 0.3, 0.45) }],
  [
    'S235JR',
    { ...KILLED, c: aim(0.1, 0.13, 0.19), si: aim(0.14, 0.18, 0.25), mn: aim(0.45, 0.55, 0.7) },
  ],
  [
    'S355J2',
    { ...KILLED, c: aim(0.14, 0.17, 0.22), si: aim(0.15, 0.25, 0.45), mn: aim(1.25, 1.4, 1.55) },
  ],
  ['S420MC', { ...LOW_SILICON, c: aim(0.05, 0.08, 0.12), mn: aim(0.85, 1, 1.2) }],
  [
    'C45',
    { ...KILLED, c: aim(0.42, 0.45, 0.5), si: aim(0.15, 0.25, 0.4), mn: aim(0.5, 0.65, 0.8) },
  ],
  [
    '16MnCr5',
    {
      ...KILLED,
      c: aim(0.14, 0.16, 0.19),
      si: aim(0.15, 0.25, 0.4),
      mn: aim(1, 1.15, 1.3),
      cr: aim(0.8, 0.95, 1.1),
    },
  ],
]);

const ALWAYS_SHOWN: LadleElement[] = ['c', 'si', 'mn', 'p'];

export const elementsShown = (aims: LadleAims): LadleElement[] =>
  LADLE_ELEMENTS.filter((element) => aims[element] ?? ALWAYS_SHOWN.includes(element));
