import * as z from 'zod';
import { MAX_BLOCK_DAYS, MAX_REASON_LENGTH } from '../limits';
import { minutesBetween } from '../time';
import { appointmentSchema } from './appointments';
import { dateField, instantField, optionalText, problem } from './fields';

export const blockSchema = z.object({
  id: z.string(),
  dentistId: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  note: z.string().nullable(),
});
export type Block = z.output<typeof blockSchema>;

/** POST /blocks. Over active appointments it is a 409 that lists them. */
export const blockBody = z
  .object({
    startAt: instantField,
    endAt: instantField,
    note: optionalText(MAX_REASON_LENGTH),
  })
  .superRefine(({ startAt, endAt }, context) => {
    const minutes = minutesBetween(startAt, endAt);
    if (minutes <= 0) {
      context.addIssue({
        code: 'custom',
        path: ['endAt'],
        ...problem('end_before_start'),
      });
    }
    if (minutes > MAX_BLOCK_DAYS * 24 * 60) {
      context.addIssue({
        code: 'custom',
        path: ['endAt'],
        ...problem('range_too_long'),
      });
    }
  });
export type BlockBody = z.output<typeof blockBody>;

/** A time that is held while a waiting patient considers it. */
const heldTimeSchema = z.object({
  id: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  expiresAt: z.string(),
  patientName: z.string(),
});
export type HeldTime = z.output<typeof heldTimeSchema>;

/** GET /calendar: inclusive clinic dates, at most six weeks. */
export const calendarQuery = z.object({ from: dateField, to: dateField });

/** All that touches those days of the dentist's own calendar, in every status. */
export const calendarSchema = z.object({
  appointments: z.array(appointmentSchema),
  blocks: z.array(blockSchema),
  heldTimes: z.array(heldTimeSchema),
});
export type Calendar = z.output<typeof calendarSchema>;
