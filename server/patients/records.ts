import type { FamilyMember } from '@molaro/core/api/family';
import { foldText } from '@molaro/core/text';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { notFound } from '../Refusal';

// A dentist may find, book and message exactly the people they have a record of.

function detailsOf({ fullName, birthYear }: Omit<FamilyMember, 'id'>) {
  return { fullName, foldedName: foldText(fullName), birthYear };
}

export function loadRecord(database: Database, dentistId: string, id: string) {
  return database
    .selectFrom('patientRecords')
    .select(['id', 'accountId', 'deleted'])
    .where('dentistId', '=', dentistId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** Makes a patient known to a dentist, along with the relative they are booking for. */
export async function addRecords(
  transaction: Database,
  dentistId: string,
  account: Row<'users'>,
  relative?: FamilyMember,
): Promise<void> {
  const contact = { dentistId, accountId: account.id, phone: account.phone };
  const holder = {
    ...contact,
    ...detailsOf(account),
    id: account.id,
    kind: 'registered' as const,
  };
  const relatives = relative
    ? [
        {
          ...contact,
          ...detailsOf(relative),
          id: relative.id,
          kind: 'family' as const,
          bookedBy: account.fullName,
        },
      ]
    : [];
  await transaction
    .insertInto('patientRecords')
    .values([holder, ...relatives])
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The same name and the same phone make the same walk-in. Call it under the dentist's account lock. */
export async function findOrAddWalkIn(
  transaction: Database,
  dentistId: string,
  fullName: string,
  phone: string | null,
) {
  const details = detailsOf({ fullName, birthYear: null });
  const returning = await transaction
    .selectFrom('patientRecords')
    .select(['id', 'accountId'])
    .where('dentistId', '=', dentistId)
    .where('deleted', '=', false)
    .where('foldedName', '=', details.foldedName)
    .where('kind', '=', 'walk_in')
    .where('phone', 'is not distinct from', phone)
    .executeTakeFirst();
  return (
    returning ??
    transaction
      .insertInto('patientRecords')
      .values({ ...details, dentistId, phone, kind: 'walk_in' })
      .returning(['id', 'accountId'])
      .executeTakeFirstOrThrow()
  );
}

export async function copyPersonToRecords(
  transaction: Database,
  accountId: string,
  person: FamilyMember,
): Promise<void> {
  await transaction
    .updateTable('patientRecords')
    .set(detailsOf(person))
    .where('accountId', '=', accountId)
    .where('id', '=', person.id)
    .execute();
}

export async function copyAccountToRecords(
  transaction: Database,
  account: Row<'users'>,
): Promise<void> {
  await copyPersonToRecords(transaction, account.id, account);
  await transaction
    .updateTable('patientRecords')
    .set({
      phone: account.phone,
      bookedBy: sql`case when kind = 'family' then ${account.fullName} end`,
    })
    .where('accountId', '=', account.id)
    .execute();
}

/** Counts a visit that was just completed or missed. Both are final, so counts only ever rise. */
export async function recordOutcome(
  transaction: Database,
  appointment: Row<'appointments'>,
): Promise<void> {
  const record = transaction
    .updateTable('patientRecords')
    .where('dentistId', '=', appointment.dentistId)
    .where('id', '=', appointment.recordId);
  if (appointment.status === 'no_show') {
    await record.set({ noShowCount: sql`no_show_count + 1` }).execute();
    return;
  }
  await record
    .set({
      visitCount: sql`visit_count + 1`,
      lastVisitAt: sql`greatest(last_visit_at, ${appointment.startAt})`,
      recalled: false,
    })
    .execute();
}
