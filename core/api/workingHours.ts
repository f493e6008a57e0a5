import * as z from 'zod';
import { MAX_WORKING_RANGES } from '../limits';
import { problem } from './fields';

/** `9:30` and `9.30` are `09:30`. */
export const timeField = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3])[:.][0-5]\d|24[:.]00)$/, problem('invalid_time'))
  .overwrite(time => time.replace('.', ':').padStart(5, '0'));

export const workingRangeSchema = z.object({
  weekday: z.number(),
  start: z.string(),
  end: z.string(),
});
export type WorkingRange = z.output<typeof workingRangeSchema>;

const workingRangeField = z
  .object({ weekday: z.int().min(1).max(7), start: timeField, end: timeField })
  .refine(range => range.start < range.end, {
    path: ['end'],
    ...problem('end_before_start'),
  });

function collide(first: WorkingRange, second: WorkingRange): boolean {
  return (
    first.weekday === second.weekday &&
    first.start < second.end &&
    second.start < first.end
  );
}

export const workingHoursField = z
  .array(workingRangeField)
  .max(MAX_WORKING_RANGES, { abort: true })
  .superRefine((ranges, context) => {
    ranges.forEach((range, index) => {
      if (ranges.slice(0, index).some(earlier => collide(earlier, range))) {
        context.addIssue({
          code: 'custom',
          path: [index, 'start'],
          ...problem('overlapping_hours'),
        });
      }
    });
  });
