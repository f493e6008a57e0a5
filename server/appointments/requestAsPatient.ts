import type { NewAppointmentBody } from '@molaro/core/api/appointments';
import { MAX_PENDING_REQUESTS, MAX_VISIT_MINUTES } from '@molaro/core/limits';
import { objectionToSlot } from '@molaro/core/slots';
import { addMilliseconds, MINUTE } from '@molaro/core/time';
import { loadAvailability } from '../calendar/busyTimes';
import { lockCalendar, type LockedCalendar } from '../calendar/lockCalendar';
import type { Change } from '../change';
import type { Row } from '../db/tables';
import { loadFamilyMember } from '../family/familyMembers';
import { describeMove } from '../moves/describeMove';
import { notifyDentist } from '../notifications/appointmentNotices';
import { addRecords } from '../patients/records';
import { badField, Refusal, refuseIf } from '../Refusal';
import { loadVisitType } from '../visitTypes/visitTypes';
import { isPending } from './conditions';
import { insertAppointment } from './writeAppointment';

export async function requestAsPatient(
  change: Change,
  patient: Row<'users'>,
  body: NewAppointmentBody,
  idempotencyKey?: string,
) {
  if (!body.dentistId) {
    throw badField('dentistId', 'required');
  }
  await refuseOverPendingLimit(change, patient.id);

  const calendar = await lockCalendar(change, body.dentistId);
  const startAt = new Date(body.startAt);
  const window = {
    start: startAt.getTime(),
    end: startAt.getTime() + MAX_VISIT_MINUTES * MINUTE,
  };
  const availability = await loadAvailability(
    change.database,
    body.dentistId,
    window,
    change.now,
  );
  const { visitMinutes = availability.schedule.slotMinutes, ...visit } =
    body.replacesId
      ? await describeMove(calendar, patient.id, body.replacesId, body.reason)
      : await describeNewVisit(calendar, patient, body);
  refuseIf(objectionToSlot(startAt, { ...availability, visitMinutes }));

  const appointment = await insertAppointment(calendar, {
    ...visit,
    patientId: patient.id,
    status: 'requested',
    startAt,
    endAt: addMilliseconds(startAt, visitMinutes * MINUTE),
    idempotencyKey,
  });
  await notifyDentist(change, appointment);
  return appointment;
}

async function refuseOverPendingLimit(
  { database, now }: Change,
  patientId: string,
): Promise<void> {
  const pending = await database
    .selectFrom('appointments')
    .select('id')
    .where('patientId', '=', patientId)
    .where(isPending(now))
    .execute();
  if (pending.length >= MAX_PENDING_REQUESTS) {
    throw new Refusal('too_many_pending');
  }
}

async function describeNewVisit(
  { database, dentistId }: LockedCalendar,
  patient: Row<'users'>,
  body: NewAppointmentBody,
) {
  const visitType = await loadVisitType(database, dentistId, body.visitTypeId);
  const familyMember = await loadFamilyMember(
    database,
    patient.id,
    body.familyMemberId,
  );
  await addRecords(database, dentistId, patient, familyMember);
  return {
    recordId: (familyMember ?? patient).id,
    reason: body.reason,
    visitType,
    visitMinutes: visitType?.minutes,
  };
}
