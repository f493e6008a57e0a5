import { objectionToPatientMove } from '@molaro/core/appointmentRules';
import { sql } from 'kysely';
import type { AppointmentUpdate } from '../appointments/writeAppointment';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { Refusal, refuseIf } from '../Refusal';

/** A patient joins or leaves the line for an earlier time. */
export function waitingUpdate(
  calendar: LockedCalendar,
  appointment: Row<'appointments'>,
  wantsEarlier?: boolean,
): AppointmentUpdate {
  if (wantsEarlier === undefined) {
    return {};
  }
  if (!wantsEarlier) {
    return { wantsEarlierSince: null };
  }
  if (!calendar.offersEarlierTimes) {
    throw new Refusal('earlier_times_off');
  }
  refuseIf(objectionToPatientMove(appointment, calendar.now));
  return { wantsEarlierSince: appointment.wantsEarlierSince ?? calendar.now };
}

export interface WaitingVisit extends Row<'appointments'> {
  /** Times that it was offered, and declined or let lapse. */
  refusedStarts: Date[];
}

const refusedStarts = sql<Date[]>`array(
  select start_at from offers where appointment_id = appointments.id and status in ('declined', 'lapsed')
)`.as('refusedStarts');

/** The line, longest waiting first. It is empty while the dentist makes no offers. */
export async function loadWaiting(
  calendar: LockedCalendar,
): Promise<WaitingVisit[]> {
  if (!calendar.offersEarlierTimes || !calendar.listed) {
    return [];
  }
  return calendar.database
    .selectFrom('appointments')
    .selectAll()
    .select(refusedStarts)
    .where('dentistId', '=', calendar.dentistId)
    .where('wantsEarlierSince', 'is not', null)
    .where('startAt', '>', calendar.now)
    .orderBy('wantsEarlierSince')
    .orderBy('startAt')
    .execute();
}

/** From now to the end of the last waiting visit: no later time is of use to anyone in line. */
export function stretchBefore(waiting: Row<'appointments'>[], now: Date) {
  const start = now.getTime();
  return {
    start,
    end: Math.max(start, ...waiting.map(({ endAt }) => endAt.getTime())),
  };
}
