import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Change } from '../change';
import { linkOf, type Subject } from './link';

export interface Notice extends Subject {
  /** Besides the in-app entry and a push. The email goes only if the entry is unread after ten minutes. */
  alsoBy: 'sms' | 'email';
  /** For what the recipient did themselves, which is no news to them. */
  isRead?: boolean;
}

/**
 * Logs a notice for each channel that can reach its recipient and queues the deliveries, in the
 * change's own transaction: there is no change without its notice, and no sender can hold it up.
 */
export async function queueNotice(
  change: Change,
  notice: Notice,
): Promise<void> {
  const { userId, dentistId, recordId, facts } = notice;

  const { rows } = await sql<{ entryId: string | null }>`
    with notice as (
      select
        ${randomUUID()}::uuid as id, ${userId}::uuid as user_id, ${dentistId}::uuid as dentist_id,
        ${recordId}::uuid as record_id, ${notice.appointmentId ?? null}::uuid as appointment_id,
        ${notice.conversationId ?? null}::uuid as conversation_id, ${facts.kind}::text as kind,
        ${JSON.stringify(facts)}::jsonb as facts, ${change.now}::timestamptz as created_at,
        ${notice.alsoBy}::text as also_by, ${notice.isRead ?? false}::boolean as read
    ),
    recipient as (
      select users.id, push_enabled from users join notice on users.id = user_id where deleted_at is null
    ),
    -- A burst of messages keeps one unread entry, which moves to the top.
    entry as (
      insert into notification_logs (id, channel, status, read, ${subjectColumns})
      select notice.id, 'inapp', 'sent', read, ${subjectColumns} from notice, recipient
      on conflict (user_id, conversation_id) where channel = 'inapp' and not read
      do update set sequence = default, facts = excluded.facts, created_at = excluded.created_at
      returning id
    ),
    channels (channel, device_token_id, phone) as (
      select 'push', device_tokens.id, null
      from device_tokens join recipient on recipient.id = user_id where push_enabled
      union all
      select 'sms', null, phone
      from patient_records join notice on (patient_records.dentist_id, patient_records.id) = (notice.dentist_id, record_id)
      where also_by = 'sms' and phone is not null
      union all
      -- A burst sends one email, and an hour without a message ends it.
      select 'email', null, null from notice, recipient
      where also_by = 'email' and not exists (
        select from notification_logs as unread
        where (unread.user_id, unread.conversation_id) = (notice.user_id, notice.conversation_id)
          and unread.channel = 'inapp' and not unread.read
          and unread.created_at > notice.created_at - interval '1 hour'
      )
    ),
    deliveries as (
      insert into notification_logs (channel, status, device_token_id, phone, entry_id, ${subjectColumns})
      select channel, 'queued', device_token_id, phone, (select id from entry), ${subjectColumns}
      from notice, channels
      returning id, channel, appointment_id
    )
    select (select id from entry) as entry_id, (
      select count(graphile_worker.add_job(
        'deliver',
        json_build_object('logId', id, 'channel', channel, 'appointmentId', appointment_id, 'attempt', 1),
        run_at => now() + case when channel = 'email' then interval '10 minutes' else interval '0' end
      )) from deliveries
    )
  `.execute(change.database);

  const entryId = rows[0]?.entryId;
  if (entryId) {
    change.announce([userId], 'notification:new', {
      id: entryId,
      ...linkOf(notice),
    });
  }
}

const subjectColumns = sql`user_id, dentist_id, record_id, appointment_id, conversation_id, kind, facts, created_at`;
