import { z } from 'zod';

import { pageSchemaOf } from './checked-store';
import { createSharedLists, PLACES, recordsAt, SHARED_LISTS } from '../formats/shared-records';
import { additionsSchema } from '../logbook/fields';
import { heatSchemaWith, OWN_RECORDS, plantSchema, type Heat } from '../logbook/heat';

export const heatPageSchema = pageSchemaOf(
  z
    .object({
      grades: z.array(SHARED_LISTS.grades),
      materialLists: z.array(SHARED_LISTS.materialLists),
      calibrations: z.array(SHARED_LISTS.calibrations),
      heats: z.array(
        heatSchemaWith({
          ...OWN_RECORDS,
          ...PLACES,
          additions: additionsSchema,
          plant: plantSchema,
        }),
      ),
    })
    .transform((page) =>
      page.heats.map((heat): Heat => {
        const shared = recordsAt(heat, page);
        if (!shared) throw new Error('The page lacks a record that a heat refers to');
        return { ...heat, ...shared };
      }),
    ),
);

export function packPage(heats: Heat[]) {
  const { lists, placesOf } = createSharedLists();
  return { ...lists, heats: heats.map((heat) => ({ ...heat, ...placesOf(heat) })) };
}
