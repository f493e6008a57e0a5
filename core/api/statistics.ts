import * as z from 'zod';
import { addDays } from '../clinicTime';
import { appointmentStatuses } from '../vocabulary';
import type { DateRange } from './dateRange';
import { dateField } from './fields';

export function defaultStatisticsRange(today: string): DateRange {
  return { from: addDays(today, -30), to: addDays(today, 30) };
}

/** GET /statistics */
export const statisticsQuery = z.object({
  from: dateField.optional(),
  to: dateField.optional(),
});
export type StatisticsQuery = z.output<typeof statisticsQuery>;

export const statusCountsSchema = z.record(
  z.enum(appointmentStatuses),
  z.number(),
);
export type StatusCounts = z.output<typeof statusCountsSchema>;

export const statisticsSchema = z.object({
  from: z.string(),
  to: z.string(),
  total: z.number(),
  counts: statusCountsSchema,
  /** Every week that the range touches, empty ones too, each named by its Monday. */
  weeks: z.array(
    z.object({
      weekStart: z.string(),
      total: z.number(),
      counts: statusCountsSchema,
    }),
  ),
  /** From 0 to 1; null without appointments. */
  cancellationRate: z.number().nullable(),
});
export type Statistics = z.output<typeof statisticsSchema>;
