import { idField } from '@molaro/core/api/fields';
import type { Database } from '../db/database';

/**
 * Suspends an account from that time, or restores it with null. A suspended user can't sign in,
 * and a suspended dentist can't be found or booked. Returns the sign-ins that it ended.
 */
export function setSuspension(
  pool: Database,
  emailOrId: string,
  suspendedAt: Date | null,
) {
  const name = emailOrId.trim().toLowerCase();
  return pool.transaction().execute(async database => {
    const { id } = await database
      .updateTable('users')
      .set({ suspendedAt })
      .where(idField.safeParse(name).success ? 'id' : 'email', '=', name)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Error(`No account has the email or id ${name}`),
      );
    await database
      .updateTable('dentistProfiles')
      .set({ listed: !suspendedAt })
      .where('userId', '=', id)
      .execute();
    return suspendedAt
      ? database
          .deleteFrom('sessions')
          .where('userId', '=', id)
          .returning('id')
          .execute()
      : [];
  });
}
