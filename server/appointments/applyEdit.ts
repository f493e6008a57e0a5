import { isActive, type Role } from '@molaro/core/vocabulary';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { settleMove } from '../moves/settleMove';
import {
  notifyDentist,
  notifyPatient,
  settleRequestNotice,
} from '../notifications/appointmentNotices';
import { reviewOffers } from '../offers/reviewOffers';
import { recordOutcome } from '../patients/records';
import { updateAppointment, type AppointmentUpdate } from './writeAppointment';

/** Saves a change that has passed its checks, with all that follows from it. */
export async function applyEdit(
  calendar: LockedCalendar,
  before: Row<'appointments'>,
  update: AppointmentUpdate,
  by: Role | 'system',
): Promise<void> {
  const { status, startAt } = update;
  const hasNewStart = startAt && startAt.getTime() !== before.startAt.getTime();
  const wasRequest = before.status === 'requested';

  const after = await updateAppointment(calendar, before.id, {
    ...update,
    ...(status === 'confirmed' && { scheduledAt: calendar.now }),
    ...(status && !isActive(status) && { wantsEarlierSince: null }),
    ...(hasNewStart && { scheduledAt: calendar.now, reminderSentAt: null }),
  });
  const relatedTimes = {
    ...(hasNewStart && { previousStartAt: before.startAt.toISOString() }),
    ...(status && wasRequest && (await settleMove(calendar, after))),
  };
  if (status === 'completed' || status === 'no_show') {
    await recordOutcome(calendar.database, after);
  }

  if (status || startAt) {
    if (wasRequest) {
      await settleRequestNotice(calendar, after);
    }
    await notifyPatient(calendar, after, {
      ...relatedTimes,
      isOwnDoing: by === 'patient',
    });
    if (by === 'patient') {
      await notifyDentist(calendar, after, relatedTimes);
    }
  }
  await reviewOffers(calendar, before, after);
}
