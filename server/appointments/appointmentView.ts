import type { Appointment } from '@molaro/core/api/appointments';
import { DELETED_USER_NAME } from '@molaro/core/vocabulary';
import { sql, type InferResult } from 'kysely';
import { partyColumn, type Party } from '../accounts/caller';
import type { Database } from '../db/database';
import { moveColumns } from '../moves/moveColumns';
import { patientColumns, toPatient } from '../patients/patientView';
import { notFound } from '../Refusal';

/** Only ever the viewer's own, so that anyone else's appointment is simply not found. */
export function selectAppointments(database: Database, viewer: Party) {
  return database
    .selectFrom('appointments')
    .innerJoin('patientRecords', join =>
      join
        .onRef('patientRecords.dentistId', '=', 'appointments.dentistId')
        .onRef('patientRecords.id', '=', 'appointments.recordId'),
    )
    .innerJoin(
      'dentistProfiles',
      'dentistProfiles.userId',
      'appointments.dentistId',
    )
    .innerJoin('users as dentist', 'dentist.id', 'appointments.dentistId')
    .selectAll('appointments')
    .select(patientColumns)
    .select(moveColumns)
    .select([
      'displayName',
      'clinicName',
      'address',
      'timezone',
      'offersEarlierTimes',
      'dentist.phone as dentistPhone',
      sql<boolean>`dentist.deleted_at is not null`.as('isDentistDeleted'),
    ])
    .where(`appointments.${partyColumn(viewer)}`, '=', viewer.id);
}

type AppointmentRow = InferResult<
  ReturnType<typeof selectAppointments>
>[number];

export async function loadAppointment(
  database: Database,
  viewer: Party,
  id: string,
): Promise<Appointment> {
  const row = await selectAppointments(database, viewer)
    .where('appointments.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return toAppointment(row, viewer);
}

export function toAppointment(row: AppointmentRow, viewer: Party): Appointment {
  const patient = toPatient(row.recordId, row);
  const isWalkIn = patient.kind === 'walk_in';
  return {
    id: row.id,
    dentistId: row.dentistId,
    patientId: row.patientId,
    familyMemberId: patient.kind === 'family' ? patient.id : null,
    walkInName: isWalkIn ? patient.fullName : null,
    walkInPhone: isWalkIn ? patient.phone : null,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    timezone: row.timezone,
    status: row.status,
    reason: row.reason,
    dentistNote: viewer.role === 'dentist' ? row.dentistNote : undefined,
    cancelledBy: row.cancelledBy,
    cancelReason: row.cancelReason,
    reminderSentAt: row.reminderSentAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    version: row.version,
    visitTypeId: row.visitType?.id ?? null,
    visitType: row.visitType,
    replacesId: row.replacesId,
    replacesStartAt: row.replacesStartAt?.toISOString() ?? null,
    moveRequestId: row.moveRequestId,
    replacedById: row.replacedById,
    wantsEarlier: row.wantsEarlierSince !== null,
    dentist: {
      displayName: row.isDentistDeleted ? DELETED_USER_NAME : row.displayName,
      deleted: row.isDentistDeleted,
      clinicName: row.clinicName,
      address: row.address,
      phone: row.dentistPhone,
      offersEarlierTimes: row.offersEarlierTimes,
    },
    patient,
  };
}
