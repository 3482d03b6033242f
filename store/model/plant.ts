/** The settings that a calculation depends on. */
export interface Plant {
  /** [t] Hot metal plus scrap. */
  capacity: number;
  /** [Nm³/min] */
  o2Flow: number;
}

export const DEFAULT_VESSEL = { capacity: 160, o2Flow: 600 };
