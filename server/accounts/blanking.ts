import type { Change } from '../change';
import type { Database } from '../db/database';

// What a deleted account leaves behind: its messages, and appointments without its details.

const BLANK_RECORD = {
  fullName: '',
  foldedName: '',
  phone: null,
  birthYear: null,
  bookedBy: null,
  deleted: true,
};

export async function blankAccount(
  { database, now }: Change,
  userId: string,
): Promise<void> {
  // In two steps, because each has an index of its own.
  await database
    .deleteFrom('notificationLogs')
    .where('userId', '=', userId)
    .where('channel', '=', 'inapp')
    .execute();
  await database
    .deleteFrom('notificationLogs')
    .where('userId', '=', userId)
    .where('channel', '<>', 'inapp')
    .execute();
  await database
    .updateTable('users')
    .set({
      email: null,
      passwordHash: null,
      fullName: '',
      phone: null,
      birthYear: null,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}

/** The patient's dentists keep their own notes. */
export async function blankPatient(
  database: Database,
  patientId: string,
): Promise<void> {
  const appointments = database
    .updateTable('appointments')
    .where('patientId', '=', patientId);
  await appointments.set({ reason: null }).execute();
  await appointments
    .set({ cancelReason: null })
    .where('cancelledBy', '=', 'patient')
    .execute();
  await database
    .updateTable('patientRecords')
    .set(BLANK_RECORD)
    .where('accountId', '=', patientId)
    .execute();
  await database
    .deleteFrom('familyMembers')
    .where('accountId', '=', patientId)
    .execute();
}

/** The clinic's name stays, so that patients can still read their history. */
export async function blankDentist(
  database: Database,
  dentistId: string,
): Promise<void> {
  await database
    .updateTable('dentistProfiles')
    .set({
      displayName: '',
      address: '',
      placeId: '',
      lat: 0,
      lon: 0,
      searchText: '',
      sortName: '',
    })
    .where('userId', '=', dentistId)
    .execute();

  const appointments = database
    .updateTable('appointments')
    .where('dentistId', '=', dentistId);
  await appointments
    .set({ dentistNote: null })
    .where('dentistNote', 'is not', null)
    .execute();
  await appointments
    .set({ reason: null, cancelReason: null })
    .where('patientId', 'is', null)
    .execute();
  await database
    .updateTable('patientRecords')
    .set(BLANK_RECORD)
    .where('dentistId', '=', dentistId)
    .where('kind', '=', 'walk_in')
    .execute();
  // A queued SMS keeps its number until it is out.
  await database
    .updateTable('notificationLogs')
    .set({ phone: null })
    .where('dentistId', '=', dentistId)
    .where('phone', 'is not', null)
    .where('status', '<>', 'queued')
    .execute();

  for (const table of [
    'blocks',
    'workingHours',
    'visitTypes',
    'openings',
    'offers',
  ] as const) {
    await database
      .deleteFrom(table)
      .where('dentistId', '=', dentistId)
      .execute();
  }
}
