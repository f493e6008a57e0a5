import { isDaytime } from '@molaro/core/offerRules';
import { sql } from 'kysely';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { BATCH_SIZE, workThrough, type JobProgress } from '../jobs/batch';
import { queueNotice } from '../notifications/queueNotice';
import { isDueForRecall } from './isDue';

/** Tells each patient who is due for a check-up, once, until their next completed visit. */
export async function sendRecalls(context: Context): Promise<JobProgress> {
  const { database } = context;
  const now = context.clock.now();
  const clinics = await database
    .selectFrom('dentistProfiles')
    .select('timezone')
    .distinct()
    .execute();
  const zonesAwake = clinics
    .map(({ timezone }) => timezone)
    .filter(timezone => isDaytime(now, timezone));

  const batch = await database
    .selectFrom('patientRecords')
    .innerJoin(
      'dentistProfiles',
      'dentistProfiles.userId',
      'patientRecords.dentistId',
    )
    .innerJoin('users', 'users.id', 'patientRecords.accountId')
    .selectAll('patientRecords')
    .where('recallMonths', 'is not', null)
    .where(isDueForRecall(now, sql.ref('recallMonths')))
    .where('recalled', '=', false)
    .where('recallEnabled', '=', true)
    .where('listed', '=', true)
    .where(sql<boolean>`timezone = any(${zonesAwake})`)
    // A relative who was removed from the account can't be booked for.
    .where(
      sql<boolean>`(kind = 'registered' or patient_records.id in (select id from family_members))`,
    )
    .limit(BATCH_SIZE)
    .execute();

  return workThrough(batch, record =>
    makeChange(context, change => recall(change, record)),
  );
}

async function recall(
  change: Change,
  { dentistId, id, accountId }: Row<'patientRecords'>,
): Promise<void> {
  // Of several processes, only the one that sets the mark sends the notice.
  const claimed = await change.database
    .updateTable('patientRecords')
    .set({ recalled: true })
    .where('dentistId', '=', dentistId)
    .where('id', '=', id)
    .where('recalled', '=', false)
    .returning('id')
    .executeTakeFirst();
  if (claimed) {
    await queueNotice(change, {
      userId: accountId,
      dentistId,
      recordId: id,
      alsoBy: 'sms',
      facts: { kind: 'recall' },
    });
  }
}
