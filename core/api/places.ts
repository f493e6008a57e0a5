import * as z from 'zod';
import type { Coordinates } from '../distance';
import { MAX_ADDRESS_LENGTH } from '../limits';
import { problem, requiredText } from './fields';

/** GET /places */
export const placesQuery = z.object({
  address: requiredText(MAX_ADDRESS_LENGTH),
});

export const placeSchema = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
});
export type Place = z.output<typeof placeSchema>;

export function bothCoordinatesOrNeither(
  { lat, lon }: Partial<Coordinates>,
  context: z.RefinementCtx,
) {
  if ((lat === undefined) !== (lon === undefined)) {
    const missing = lat === undefined ? 'lat' : 'lon';
    context.addIssue({
      code: 'custom',
      path: [missing],
      ...problem('required'),
    });
  }
}
