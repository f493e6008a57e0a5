import {
  visitLengthProblem,
  type NewAppointmentBody,
} from '@molaro/core/api/appointments';
import { objectionToDentistStart } from '@molaro/core/appointmentRules';
import { intervalOf } from '@molaro/core/intervals';
import { addMilliseconds, MINUTE } from '@molaro/core/time';
import { lockAccount } from '../accounts/users';
import { refuseOverlap } from '../calendar/busyTimes';
import { lockCalendar } from '../calendar/lockCalendar';
import type { Change } from '../change';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { notifyPatient } from '../notifications/appointmentNotices';
import { withdrawOffersDuring } from '../offers/closeOffers';
import { findOrAddWalkIn, loadRecord } from '../patients/records';
import { badField, Refusal, refuseFieldIf, refuseIf } from '../Refusal';
import { loadVisitType } from '../visitTypes/visitTypes';
import { insertAppointment } from './writeAppointment';

/** A dentist may book off the grid and outside working hours, but never over something else. */
export async function bookAsDentist(
  change: Change,
  dentist: Row<'users'>,
  body: NewAppointmentBody,
  idempotencyKey?: string,
) {
  const { database, now } = change;
  if (body.dentistId && body.dentistId !== dentist.id) {
    throw new Refusal('wrong_role');
  }
  const visitType = await loadVisitType(database, dentist.id, body.visitTypeId);
  const time = {
    startAt: new Date(body.startAt),
    endAt: endOf(body, visitType?.minutes),
  };
  refuseFieldIf('endAt', visitLengthProblem(time));
  refuseIf(objectionToDentistStart(time.startAt, now));

  const record = await recordFor(database, dentist.id, body);
  const calendar = await lockCalendar(change, dentist.id);
  await refuseOverlap(calendar, intervalOf(time));

  const appointment = await insertAppointment(calendar, {
    ...time,
    recordId: record.id,
    patientId: record.accountId,
    status: 'confirmed',
    scheduledAt: now,
    reason: body.reason,
    dentistNote: body.dentistNote,
    visitType,
    idempotencyKey,
  });
  await withdrawOffersDuring(calendar, intervalOf(time));
  if (time.startAt > now) {
    await notifyPatient(change, appointment);
  }
  return appointment;
}

function endOf(
  { startAt, endAt }: NewAppointmentBody,
  visitMinutes?: number,
): Date {
  if (endAt) {
    return new Date(endAt);
  }
  if (visitMinutes) {
    return addMilliseconds(startAt, visitMinutes * MINUTE);
  }
  throw badField('endAt', 'required');
}

async function recordFor(
  database: Database,
  dentistId: string,
  body: NewAppointmentBody,
) {
  const recordId = body.familyMemberId ?? body.patientId;
  if (recordId && body.walkInName) {
    throw badField('walkInName', 'invalid');
  }
  if (body.walkInName) {
    return findOrAddWalkIn(
      database,
      dentistId,
      body.walkInName,
      body.walkInPhone ?? null,
    );
  }
  if (!recordId) {
    throw badField('patientId', 'required');
  }
  const record = await loadRecord(database, dentistId, recordId);
  if (record.accountId) {
    // Refuses a deleted account, and keeps a deletion that is under way from missing this visit.
    await lockAccount(database, record.accountId);
  }
  return record;
}
