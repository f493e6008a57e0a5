import type { Patient } from '@molaro/core/api/patients';
import { DELETED_USER_NAME } from '@molaro/core/vocabulary';

export const patientColumns = [
  'patientRecords.kind',
  'patientRecords.accountId',
  'patientRecords.fullName',
  'patientRecords.deleted',
  'patientRecords.phone',
  'patientRecords.birthYear',
  'patientRecords.bookedBy',
  'patientRecords.visitCount',
  'patientRecords.noShowCount',
] as const;

export function toPatient(id: string, row: Omit<Patient, 'id'>): Patient {
  return {
    id,
    kind: row.kind,
    accountId: row.accountId,
    fullName: row.deleted ? DELETED_USER_NAME : row.fullName,
    deleted: row.deleted,
    phone: row.phone,
    birthYear: row.birthYear,
    bookedBy: row.bookedBy,
    visitCount: row.visitCount,
    noShowCount: row.noShowCount,
  };
}
