import * as z from 'zod';
import { MAX_PRICE } from '../limits';
import { nameField, visitMinutesField } from './fields';

/** GET /visit-types lists the dentist's own. */
export const visitTypeSchema = z.object({
  id: z.string(),
  name: z.string(),
  minutes: z.number(),
  /** In lei. */
  price: z.number().nullable(),
});
export type VisitType = z.output<typeof visitTypeSchema>;

/** POST /visit-types and PUT /visit-types/:id */
export const visitTypeBody = z.object({
  name: nameField,
  minutes: visitMinutesField,
  price: z.number().min(0).max(MAX_PRICE).nullish(),
});
export type VisitTypeBody = z.output<typeof visitTypeBody>;
