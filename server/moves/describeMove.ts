import { objectionToPatientMove } from '@molaro/core/appointmentRules';
import { minutesBetween } from '@molaro/core/time';
import type { LockedCalendar } from '../calendar/lockCalendar';
import { notFound, Refusal, refuseIf } from '../Refusal';
import { moveRequestId } from './moveLinks';

/** A request to move is the same visit at another time. The old time stays until it is accepted. */
export async function describeMove(
  calendar: LockedCalendar,
  patientId: string,
  replacesId: string,
  reason?: string | null,
) {
  const old = await calendar.database
    .selectFrom('appointments')
    .selectAll()
    .select(moveRequestId.as('moveRequestId'))
    .where('id', '=', replacesId)
    .where('patientId', '=', patientId)
    .where('dentistId', '=', calendar.dentistId)
    .executeTakeFirstOrThrow(notFound);
  refuseIf(objectionToPatientMove(old, calendar.now));
  if (old.moveRequestId) {
    throw new Refusal('move_pending');
  }
  return {
    replacesId,
    recordId: old.recordId,
    reason: reason ?? old.reason,
    visitType: old.visitType,
    visitMinutes: minutesBetween(old.startAt, old.endAt),
  };
}
