import {
  fetchAppointments,
  selectAppointments,
} from '../appointments/appointmentView';
import { selectConversations, toConversation } from '../chat/conversationView';
import type { Database } from '../db/database';
import { listFamily } from '../family/familyMembers';
import { listVisitTypes } from '../visitTypes/visitTypes';
import { partyColumn, partyOf, type Caller, type Party } from './caller';
import { loadUser } from './users';

/** All that the caller can see of their own, read from one snapshot. */
export function exportData(
  pool: Database,
  caller: Caller,
  now: Date,
): Promise<Record<string, unknown>> {
  return pool
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async database => ({
      exportedAt: now,
      ...(await accountData(database, caller.id)),
      ...(caller.role && (await sharedData(database, partyOf(caller), now))),
      ...(caller.role === 'patient' && {
        familyMembers: await listFamily(database, caller.id),
      }),
      ...(caller.role === 'dentist' &&
        (await practiceData(database, caller.id))),
    }));
}

async function accountData(database: Database, userId: string) {
  return {
    user: await loadUser(database, userId),
    signIns: await database
      .selectFrom('sessions')
      .leftJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
      .select(['method', 'platform', 'createdAt', 'expiresAt'])
      .where('sessions.userId', '=', userId)
      .execute(),
    notifications: await database
      .selectFrom('notificationLogs')
      .select(['kind', 'appointmentId', 'conversationId', 'read', 'createdAt'])
      .where('userId', '=', userId)
      .where('channel', '=', 'inapp')
      .orderBy('sequence')
      .execute(),
  };
}

async function sharedData(database: Database, party: Party, now: Date) {
  const appointments = await fetchAppointments(
    selectAppointments(database, party, now)
      .orderBy('appointments.startAt')
      .orderBy('appointments.id'),
  );
  const conversations = await selectConversations(database, party)
    .where('lastSequence', '>', 0)
    .orderBy('lastMessageAt')
    .execute();
  return {
    appointments,
    conversations: conversations.map(row => toConversation(row, party)),
    messages: await database
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .selectAll('messages')
      .where(partyColumn(party), '=', party.id)
      .orderBy('conversationId')
      .orderBy('sequence')
      .execute(),
  };
}

async function practiceData(database: Database, dentistId: string) {
  return {
    visitTypes: await listVisitTypes(database, dentistId),
    blocks: await database
      .selectFrom('blocks')
      .selectAll()
      .where('dentistId', '=', dentistId)
      .orderBy('startAt')
      .execute(),
  };
}
