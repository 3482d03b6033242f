import type { Grade } from './grades';
import type { Range } from './range';

/** How a plant makes its slag and trims its temperature. */
export interface Practice {
  basicityMin: number;
  basicityMax: number;
  /** [%] In the slag, to be met with dolomite. */
  mgOAim: number | null;
  /** [kg / t of charge] Silica that basicity should count beside the hot metal's: dirt, and slag carried over. */
  extraSilica: number;
  /** The ids of the coolant that follows scrap, and of the fuel for a cold heat. */
  coolant: string;
  fuel: string | null;
}

/** The settings that a calculation depends on. */
export interface Plant extends Practice {
  /** [t] Hot metal plus scrap. */
  capacity: number;
  /** [Nm³/min] */
  o2Flow: number;
}

export const DEFAULT_VESSEL = { capacity: 160, o2Flow: 600 };

export const DEFAULT_PRACTICE: Practice = {
  basicityMin: 2.8,
  basicityMax: 4,
  mgOAim: null,
  extraSilica: 0,
  coolant: 'ore',
  fuel: null,
};

/** It always takes in the grade's own aim. */
export const basicityRange = (
  { basicityMin, basicityMax }: Practice,
  { basicityTarget }: Grade,
): Range => ({
  min: Math.min(basicityMin, basicityTarget),
  max: Math.max(basicityMax, basicityTarget),
});
