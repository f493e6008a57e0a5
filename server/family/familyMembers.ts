import type { FamilyMember, FamilyMemberBody } from '@molaro/core/api/family';
import { MAX_FAMILY_MEMBERS } from '@molaro/core/limits';
import { refuseFutureBirthYear } from '../accounts/birthYear';
import { lockAccount } from '../accounts/users';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { copyPersonToRecords } from '../patients/records';
import { notFound, Refusal } from '../Refusal';

const columns = ['id', 'fullName', 'birthYear'] as const;

function selectFamily(database: Database, accountId: string) {
  return database
    .selectFrom('familyMembers')
    .select(columns)
    .where('accountId', '=', accountId);
}

export function listFamily(
  database: Database,
  accountId: string,
): Promise<FamilyMember[]> {
  return selectFamily(database, accountId).orderBy('fullName').execute();
}

/** Undefined when the visit is for the account holder. */
export async function loadFamilyMember(
  database: Database,
  accountId: string,
  id?: string | null,
): Promise<FamilyMember | undefined> {
  return id
    ? selectFamily(database, accountId)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound)
    : undefined;
}

export function addFamilyMember(
  context: Context,
  accountId: string,
  body: FamilyMemberBody,
): Promise<FamilyMember> {
  return makeChange(context, async ({ database, now }) => {
    refuseFutureBirthYear(body.birthYear, now);
    await lockAccount(database, accountId);
    if ((await listFamily(database, accountId)).length >= MAX_FAMILY_MEMBERS) {
      throw new Refusal('list_full');
    }
    return database
      .insertInto('familyMembers')
      .values({ accountId, ...body })
      .returning(columns)
      .executeTakeFirstOrThrow();
  });
}

export function editFamilyMember(
  context: Context,
  accountId: string,
  id: string,
  body: FamilyMemberBody,
): Promise<FamilyMember> {
  return makeChange(context, async ({ database, now }) => {
    refuseFutureBirthYear(body.birthYear, now);
    await lockAccount(database, accountId);
    const member = await database
      .updateTable('familyMembers')
      .set(body)
      .where('id', '=', id)
      .where('accountId', '=', accountId)
      .returning(columns)
      .executeTakeFirstOrThrow(notFound);
    await copyPersonToRecords(database, accountId, member);
    return member;
  });
}

/** Their appointments stand, and their dentists keep their history. */
export async function removeFamilyMember(
  database: Database,
  accountId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('familyMembers')
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
