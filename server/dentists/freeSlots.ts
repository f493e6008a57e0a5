import type {
  NextFreeDay,
  SlotsQuery,
  SlotWeek,
} from '@molaro/core/api/dentists';
import {
  clinicDateOf,
  consecutiveDates,
  daysBetween,
} from '@molaro/core/clinicTime';
import { isoTimesOf } from '@molaro/core/intervals';
import { freeSlotsOn, lastBookableDate } from '@molaro/core/slots';
import { DAY, millisecondsOf } from '@molaro/core/time';
import { loadAvailability } from '../calendar/busyTimes';
import type { Context } from '../context';
import { loadVisitType } from '../visitTypes/visitTypes';

const DAYS_IN_A_WEEK = 7;
const DAYS_IN_A_LEAP_YEAR = 366;

export async function loadSlotWeek(
  context: Context,
  dentistId: string,
  query: SlotsQuery,
): Promise<SlotWeek> {
  const { search, from, lastDate } = await prepareSearch(
    context,
    dentistId,
    query,
    DAYS_IN_A_WEEK,
  );
  return {
    timezone: search.schedule.timezone,
    days: consecutiveDates(from, DAYS_IN_A_WEEK).map(date => ({
      date,
      slots: date <= lastDate ? freeSlotsOn(date, search).map(isoTimesOf) : [],
    })),
  };
}

export async function findNextFreeDay(
  context: Context,
  dentistId: string,
  query: SlotsQuery,
): Promise<NextFreeDay> {
  const { from: firstWanted, ...visit } = query;
  const {
    search,
    from: today,
    lastDate,
  } = await prepareSearch(context, dentistId, visit, DAYS_IN_A_LEAP_YEAR + 1);
  const date = consecutiveDates(today, daysBetween(today, lastDate) + 1).find(
    candidate =>
      candidate >= (firstWanted ?? today) &&
      freeSlotsOn(candidate, search).length > 0,
  );
  return { date: date ?? null };
}

async function prepareSearch(
  { database, clock }: Context,
  dentistId: string,
  query: SlotsQuery,
  days: number,
) {
  const now = clock.now();
  // The clinic's zone is not known yet, so the window has a spare day at each end.
  const start = millisecondsOf(query.from ?? now);
  const window = { start: start - DAY, end: start + (days + 1) * DAY };
  const availability = await loadAvailability(database, dentistId, window, now);
  const visitType = await loadVisitType(database, dentistId, query.visitTypeId);
  const { timezone } = availability.schedule;
  return {
    search: {
      ...availability,
      visitMinutes: query.minutes ?? visitType?.minutes,
    },
    from: query.from ?? clinicDateOf(now, timezone),
    lastDate: lastBookableDate(now, timezone),
  };
}
