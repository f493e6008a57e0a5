import type { Change } from '../change';
import type { Row } from '../db/tables';
import type { AppointmentFacts, RelatedTimes } from './facts';
import { markEntriesRead } from './markEntriesRead';
import { queueNotice } from './queueNotice';

type Appointment = Row<'appointments'>;

export function toPatientOf({
  id,
  patientId,
  dentistId,
  recordId,
}: Appointment) {
  return {
    userId: patientId,
    dentistId,
    recordId,
    appointmentId: id,
    alsoBy: 'sms',
  } as const;
}

export function factsOf(
  kind: AppointmentFacts['kind'],
  { status, startAt }: Appointment,
  relatedTimes?: RelatedTimes,
): AppointmentFacts {
  return { kind, status, startAt: startAt.toISOString(), ...relatedTimes };
}

/** The patient, or the walk-in, hears of every change of status or time. */
export function notifyPatient(
  change: Change,
  appointment: Appointment,
  { isOwnDoing, ...relatedTimes }: RelatedTimes & { isOwnDoing?: boolean } = {},
): Promise<void> {
  return queueNotice(change, {
    ...toPatientOf(appointment),
    facts: factsOf('status', appointment, relatedTimes),
    isRead: isOwnDoing,
  });
}

/** The dentist hears of what patients do: a request, a cancellation, an earlier time taken. */
export function notifyDentist(
  change: Change,
  appointment: Appointment,
  relatedTimes?: RelatedTimes,
): Promise<void> {
  const { id, dentistId, recordId, status } = appointment;
  return queueNotice(change, {
    userId: dentistId,
    dentistId,
    recordId,
    appointmentId: id,
    alsoBy: 'email',
    facts: factsOf(
      status === 'requested' ? 'request' : 'status',
      appointment,
      relatedTimes,
    ),
  });
}

/** A request that is answered or withdrawn needs no more attention, and no email. */
export async function settleRequestNotice(
  change: Change,
  { id, dentistId }: Appointment,
): Promise<void> {
  await markEntriesRead(change, dentistId, { appointmentId: id });
}
