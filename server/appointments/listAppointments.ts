import type {
  Appointment,
  AppointmentsQuery,
} from '@molaro/core/api/appointments';
import { idField } from '@molaro/core/api/fields';
import type { Page } from '@molaro/core/api/pages';
import { addDays } from '@molaro/core/clinicTime';
import { DEFAULT_PAGE_SIZE } from '@molaro/core/limits';
import { addMilliseconds, DAY } from '@molaro/core/time';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Party } from '../accounts/caller';
import type { Context } from '../context';
import { cursorInstant, cutPage, readCursor } from '../db/paging';
import { badField } from '../Refusal';
import { fetchAppointments, selectAppointments } from './appointmentView';
import { isConfirmed, isPending, isUpcoming } from './conditions';

const cursorShape = z.tuple([cursorInstant, idField]);

const views = {
  upcoming: isUpcoming,
  history: (now: Date) => sql<boolean>`not ${isUpcoming(now)}`,
  requests: isPending,
  toMark: (now: Date) => sql<boolean>`(${isConfirmed} and end_at <= ${now})`,
};

const isDate = (bound: string) => !bound.includes('T');

function isBackwards(from: string, to: string): boolean {
  return isDate(from) || isDate(to)
    ? to.slice(0, 10) < from.slice(0, 10)
    : Date.parse(to) < Date.parse(from);
}

export async function listAppointments(
  { database, clock }: Context,
  viewer: Party,
  query: AppointmentsQuery,
): Promise<Page<Appointment>> {
  const {
    limit = DEFAULT_PAGE_SIZE,
    order = query.view === 'history' ? 'newest' : 'oldest',
  } = query;
  const direction = order === 'newest' ? 'desc' : 'asc';
  const after = readCursor(query.cursor, cursorShape);
  if (query.from && query.to && isBackwards(query.from, query.to)) {
    throw badField('to', 'end_before_start');
  }

  let matches = selectAppointments(database, viewer, clock.now());
  if (query.from) {
    matches = matches.where(startsFrom(query.from));
  }
  if (query.to) {
    matches = matches.where(
      startsBefore(isDate(query.to) ? addDays(query.to, 1) : query.to),
    );
  }
  if (query.status) {
    matches = matches.where('status', '=', query.status);
  }
  if (query.view) {
    matches = matches.where(views[query.view](clock.now()));
  }
  if (query.patientId) {
    matches = matches.where('recordId', '=', query.patientId);
  }
  if (after) {
    matches = matches.where(
      sql`(start_at, appointments.id)`,
      order === 'newest' ? '<' : '>',
      sql`(${sql.join(after)})`,
    );
  }

  const found = await fetchAppointments(
    matches
      .orderBy('startAt', direction)
      .orderBy('appointments.id', direction)
      .limit(limit + 1),
  );
  return cutPage(found, limit, ({ startAt, id }) => [startAt, id]);
}

// A patient's appointments can lie in several zones, so a date's midnight is found row by row.
// The rough bound beside it, a day wider, is what the index can use.

function startsFrom(bound: string) {
  return isDate(bound)
    ? sql<boolean>`(start_at > ${addMilliseconds(bound, -DAY)} and start_at >= ${clinicMidnight(bound)})`
    : sql<boolean>`start_at >= ${new Date(bound)}`;
}

function startsBefore(bound: string) {
  return isDate(bound)
    ? sql<boolean>`(start_at < ${addMilliseconds(bound, DAY)} and start_at < ${clinicMidnight(bound)})`
    : sql<boolean>`start_at < ${new Date(bound)}`;
}

function clinicMidnight(date: string) {
  return sql`${date}::timestamp at time zone dentist_profiles.timezone`;
}
