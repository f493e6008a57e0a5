import { applyEdit } from '../appointments/applyEdit';
import { isActive } from '../appointments/conditions';
import { lockCalendar } from '../calendar/lockCalendar';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
import { disconnectSessions } from '../realtime/sockets';
import { blankAccount, blankDentist, blankPatient } from './blanking';
import { partyColumn, type Party } from './caller';
import { lockAccount } from './users';

export async function deleteAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const endedSessions = await makeChange(context, async change => {
    const { database } = change;
    const { role } = await lockAccount(database, userId);

    if (role === 'dentist') {
      // First, so that no time that the cancellations free is offered to anyone.
      await database
        .updateTable('dentistProfiles')
        .set({ listed: false, offersEarlierTimes: false, recallMonths: null })
        .where('userId', '=', userId)
        .execute();
    }
    if (role) {
      await cancelFutureAppointments(change, { id: userId, role });
      await announceClosedConversations(change, { id: userId, role });
      await (role === 'dentist' ? blankDentist : blankPatient)(
        database,
        userId,
      );
    }
    await blankAccount(change, userId);
    return database
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .returning('id')
      .execute();
  });
  disconnectSessions(context.sockets, endedSessions);
}

async function cancelFutureAppointments(
  change: Change,
  party: Party,
): Promise<void> {
  const future = change.database
    .selectFrom('appointments')
    .where(partyColumn(party), '=', party.id)
    .where(isActive)
    .where('startAt', '>', change.now);

  // In a fixed order, so that two deletions can't each hold a calendar that the other needs.
  const dentists = await future
    .select('dentistId')
    .distinct()
    .orderBy('dentistId')
    .execute();
  for (const { dentistId } of dentists) {
    const calendar = await lockCalendar(change, dentistId);
    // Confirmed before requested, so that no cancelled move says that its old visit stands. Then
    // latest first, so that a freed time is never offered to a visit that is about to be cancelled.
    const appointments = await future
      .selectAll()
      .where('dentistId', '=', dentistId)
      .orderBy('status')
      .orderBy('startAt', 'desc')
      .execute();
    for (const appointment of appointments) {
      await applyEdit(
        calendar,
        appointment,
        { status: 'cancelled', cancelledBy: party.role },
        party.role,
      );
    }
  }
}

async function announceClosedConversations(
  change: Change,
  party: Party,
): Promise<void> {
  const conversations = await change.database
    .selectFrom('conversations')
    .select(['id', 'dentistId', 'patientId'])
    .where(partyColumn(party), '=', party.id)
    .execute();
  for (const { id, dentistId, patientId } of conversations) {
    change.announce([dentistId, patientId], 'conversation:changed', {
      conversationId: id,
    });
  }
}
