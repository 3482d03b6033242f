import isEqual from 'lodash/isEqual';

import type { Calibration } from '../model/calibration';

/** Heats in a row share a calibration, so pages and backups list it once and heats give its position. */
export function createCalibrationTable() {
  const calibrations: Calibration[] = [];
  return {
    calibrations,
    positionOf(calibration: Calibration | null): number | null {
      if (!calibration) return null;
      if (!isEqual(calibration, calibrations.at(-1))) calibrations.push(calibration);
      return calibrations.length - 1;
    },
  };
}

/** Undefined if the table has no such position. */
export const calibrationAt = (calibrations: Calibration[], position: number | null) =>
  position === null ? null : calibrations.at(position);
