import type { Calendar } from '@molaro/core/api/calendar';
import { dateRangeProblem, type DateRange } from '@molaro/core/api/dateRange';
import { intervalOfDates } from '@molaro/core/clinicTime';
import { MAX_CALENDAR_DAYS, MAX_VISIT_MINUTES } from '@molaro/core/limits';
import { MINUTE } from '@molaro/core/time';
import {
  fetchAppointments,
  selectAppointments,
} from '../appointments/appointmentView';
import type { Context } from '../context';
import { listHeldTimes } from '../offers/listOffers';
import { refuseFieldIf } from '../Refusal';
import { toBlock } from './blocks';
import { during } from './busyTimes';
import { loadClinicTimezone } from './clinicTimezone';

export async function loadCalendar(
  context: Context,
  dentistId: string,
  range: DateRange,
): Promise<Calendar> {
  refuseFieldIf('to', dateRangeProblem(range, MAX_CALENDAR_DAYS));
  const { database } = context;
  const days = intervalOfDates(
    range.from,
    range.to,
    await loadClinicTimezone(database, dentistId),
  );
  const dentist = { id: dentistId, role: 'dentist' } as const;

  const appointments = await fetchAppointments(
    selectAppointments(database, dentist)
      .where(during(days))
      // Nothing that starts earlier can reach these days, and saying so spares reading years of history.
      .where('startAt', '>=', new Date(days.start - MAX_VISIT_MINUTES * MINUTE))
      .orderBy('startAt'),
  );
  const blocks = await database
    .selectFrom('blocks')
    .selectAll()
    .where('dentistId', '=', dentistId)
    .where(during(days))
    .orderBy('startAt')
    .execute();

  return {
    appointments,
    blocks: blocks.map(toBlock),
    heldTimes: await listHeldTimes(context, dentistId, days),
  };
}
