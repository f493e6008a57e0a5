import type {
  PreferencesBody,
  ProfileBody,
  User,
} from '@molaro/core/api/accounts';
import { sql } from 'kysely';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { saveDentistProfile } from '../dentists/saveDentistProfile';
import { copyAccountToRecords } from '../patients/records';
import { badField, Refusal } from '../Refusal';
import { refuseFutureBirthYear } from './birthYear';
import { loadUser, lockAccount } from './users';

export function saveProfile(
  context: Context,
  userId: string,
  { dentist, ...fields }: ProfileBody,
): Promise<User> {
  return makeChange(context, async change => {
    refuseFutureBirthYear(fields.birthYear, change.now);
    const before = await lockAccount(change.database, userId);
    if (before.role && before.role !== fields.role) {
      throw new Refusal('role_fixed');
    }
    if (fields.role === 'dentist' && !before.role && !dentist) {
      throw badField('dentist', 'required');
    }

    const account = await change.database
      .updateTable('users')
      .set(fields)
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (fields.role === 'patient') {
      await copyAccountToRecords(change.database, account);
      if (account.phone !== before.phone) {
        await redirectQueuedTexts(change, account);
      }
    } else if (dentist) {
      await saveDentistProfile(change, userId, dentist);
    }
    return announceUser(change, userId);
  });
}

export function savePreferences(
  context: Context,
  userId: string,
  preferences: PreferencesBody,
): Promise<User> {
  return makeChange(context, async change => {
    if (Object.keys(preferences).length > 0) {
      await change.database
        .updateTable('users')
        .set(preferences)
        .where('id', '=', userId)
        .execute();
    }
    return announceUser(change, userId);
  });
}

/** A retry must not go to a number that its owner has just corrected. */
async function redirectQueuedTexts(
  { database }: Change,
  { id, phone }: Row<'users'>,
): Promise<void> {
  await database
    .updateTable('notificationLogs')
    .set({ phone })
    .where('userId', '=', id)
    .where('channel', '=', sql.lit('sms'))
    .where('status', '=', 'queued')
    .execute();
}

function announceUser(change: Change, userId: string): Promise<User> {
  change.announce([userId], 'account:changed', { id: userId });
  return loadUser(change.database, userId);
}
