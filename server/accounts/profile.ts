import type {
  PreferencesBody,
  ProfileBody,
  User,
} from '@molaro/core/api/accounts';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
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

function announceUser(change: Change, userId: string): Promise<User> {
  change.announce([userId], 'account:changed', { id: userId });
  return loadUser(change.database, userId);
}
