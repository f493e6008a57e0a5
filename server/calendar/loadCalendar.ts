import type { Calendar } from '@molaro/core/api/calendar';
import { dateRangeProblem, type DateRange } from '@molaro/core/api/dateRange';
import { intervalOfDates } from '@molaro/core/clinicTime';
import { MAX_CALENDAR_DAYS, MAX_VISIT_MINUTES } from '@molaro/core/limits';
import { MINUTE } from '@molaro/core/time';
import { sql, type Expression } from 'kysely';
import { selectAppointments } from '../appointments/appointmentView';
import type { Context } from '../context';
import { selectHeldTimes } from '../offers/listOffers';
import { refuseFieldIf } from '../Refusal';
import { blockJson } from './blocks';
import { during } from './busyTimes';
import { loadClinicTimezone } from './clinicTimezone';

export async function loadCalendar(
  { database, clock }: Context,
  dentistId: string,
  range: DateRange,
): Promise<Calendar> {
  refuseFieldIf('to', dateRangeProblem(range, MAX_CALENDAR_DAYS));
  const timezone = await loadClinicTimezone(database, dentistId);
  const days = intervalOfDates(range.from, range.to, timezone);
  const dentist = { id: dentistId, role: 'dentist' } as const;
  const now = clock.now();

  const appointments = selectAppointments(database, dentist, now)
    .where(during(days))
    // Nothing that starts earlier can reach these days, and saying so spares reading years of history.
    .where('startAt', '>=', new Date(days.start - MAX_VISIT_MINUTES * MINUTE))
    .orderBy('startAt');
  const blocks = database
    .selectFrom('blocks')
    .select(blockJson)
    .where('dentistId', '=', dentistId)
    .where(during(days))
    .orderBy('startAt');
  const heldTimes = selectHeldTimes(database, now)
    .where('dentistId', '=', dentistId)
    .where(during(days));

  return database
    .selectNoFrom([
      listOf(appointments).as('appointments'),
      listOf(blocks).as('blocks'),
      listOf(heldTimes).as('heldTimes'),
    ])
    .executeTakeFirstOrThrow();
}

/** The values of a query's only column. */
function listOf<Row>(query: Expression<Row>) {
  return sql<Row[keyof Row][]>`to_json(array${query})`;
}
