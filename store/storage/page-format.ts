import { z } from 'zod';

import { calibrationAt, createCalibrationTable } from '../formats/calibration-table';
import { calibrationSchema, count } from '../logbook/fields';
import { heatSchemaWith, OWN_RECORDS, type Heat } from '../logbook/heat';

export const pageSchema: z.ZodType<Heat[]> = z
  .object({
    calibrations: z.array(calibrationSchema),
    heats: z.array(heatSchemaWith({ ...OWN_RECORDS, calibration: count.nullable() })),
  })
  .refine(({ calibrations, heats }) =>
    heats.every((heat) => calibrationAt(calibrations, heat.calibration) !== undefined),
  )
  .transform(({ calibrations, heats }) =>
    heats.map((heat) => ({
      ...heat,
      calibration: calibrationAt(calibrations, heat.calibration) ?? null,
    })),
  );

export function packPage(heats: Heat[]) {
  const { calibrations, positionOf } = createCalibrationTable();
  return {
    calibrations,
    heats: heats.map((heat) => ({ ...heat, calibration: positionOf(heat.calibration) })),
  };
}
