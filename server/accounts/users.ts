import type { User } from '@molaro/core/api/accounts';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { workingHoursOfProfile } from '../dentists/workingHours';
import { Refusal } from '../Refusal';

/**
 * Makes changes to one account take turns, its deletion among them.
 * Take it before any calendar's lock: the other order can deadlock.
 */
export function lockAccount(
  transaction: Database,
  userId: string,
): Promise<Row<'users'>> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('account_deleted'));
}

export async function loadUser(
  database: Database,
  userId: string,
): Promise<User> {
  const { passwordHash, ...user } = await database
    .selectFrom('users')
    .select([
      'id',
      'email',
      'role',
      'fullName',
      'phone',
      'birthYear',
      'language',
      'pushEnabled',
      'recallEnabled',
      'passwordHash',
      'createdAt',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    email: user.email ?? '',
    hasPassword: passwordHash !== null,
    createdAt: user.createdAt.toISOString(),
    dentist:
      user.role === 'dentist'
        ? await loadDentistProfile(database, userId)
        : null,
  };
}

function loadDentistProfile(database: Database, userId: string) {
  return database
    .selectFrom('dentistProfiles')
    .select([
      'displayName',
      'clinicName',
      'address',
      'placeId',
      'lat',
      'lon',
      'timezone',
      'slotMinutes',
      'offersEarlierTimes',
      'recallMonths',
      workingHoursOfProfile,
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}
