import { isDaytime } from '@molaro/core/clinicTime';
import { sql } from 'kysely';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { BATCH_SIZE, workThrough, type JobProgress } from '../jobs/batch';
import { queueNotice } from '../notifications/queueNotice';
import { selectRecallable } from './isDue';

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

  const batch = await selectRecallable(database, now)
    .where('recalled', '=', false)
    .where(sql<boolean>`timezone = any(${zonesAwake})`)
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
