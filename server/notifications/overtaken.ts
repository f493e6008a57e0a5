import type { Context } from '../context';
import type { Database } from '../db/database';
import { selectOpenOffers } from '../offers/listOffers';
import { selectRecallable } from '../recall/isDue';
import type { AppointmentFacts } from './facts';
import type { Log } from './logView';

/** Whether something newer has made this notice untrue or needless. */
export async function isOvertaken(
  { database, clock }: Context,
  log: Log,
): Promise<boolean> {
  const { facts } = log;
  const isRetry = log.attempts > 0;

  if (log.channel === 'email') {
    return !(await findUnreadEntry(database, log));
  }
  switch (facts.kind) {
    case 'request':
    case 'status':
      // First attempts leave in order, so each change is told even when another follows at once.
      return isRetry && hasAppointmentChanged(database, log, facts);
    case 'reminder':
      return hasAppointmentChanged(database, log, facts);
    case 'message':
      return isRetry && !(await isLatestUnread(database, log, facts.sequence));
    case 'offer':
      return !(await selectOpenOffers(database, clock.now())
        .where('id', '=', facts.offerId)
        .executeTakeFirst());
    case 'recall':
      return !(await selectRecallable(database, clock.now())
        .where('dentistId', '=', log.dentistId)
        .where('patientRecords.id', '=', log.recordId)
        .executeTakeFirst());
  }
}

async function hasAppointmentChanged(
  database: Database,
  log: Log,
  facts: AppointmentFacts,
): Promise<boolean> {
  const { status, startAt, standingStartAt } = await database
    .selectFrom('appointments')
    .leftJoin('appointments as old', join =>
      join
        .onRef('old.id', '=', 'appointments.replacesId')
        .on('old.status', '=', 'confirmed'),
    )
    .select([
      'appointments.status',
      'appointments.startAt',
      'old.startAt as standingStartAt',
    ])
    .where('appointments.id', '=', log.appointmentId)
    .executeTakeFirstOrThrow();
  const noLongerStands =
    facts.standingStartAt !== undefined &&
    facts.standingStartAt !== standingStartAt?.toISOString();
  return (
    status !== facts.status ||
    startAt.toISOString() !== facts.startAt ||
    noLongerStands
  );
}

function findUnreadEntry(database: Database, log: Log) {
  return database
    .selectFrom('notificationLogs')
    .select('facts')
    .where('id', '=', log.entryId)
    .where('read', '=', false)
    .executeTakeFirst();
}

async function isLatestUnread(
  database: Database,
  log: Log,
  sequence: number,
): Promise<boolean> {
  const entry = await findUnreadEntry(database, log);
  return entry?.facts.kind === 'message' && entry.facts.sequence === sequence;
}
