import { isActive, type Role } from '@molaro/core/vocabulary';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { retireReplaced } from '../moves/retireReplaced';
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
  const after = await updateAppointment(calendar, before.id, {
    ...update,
    ...(status === 'confirmed' && { scheduledAt: calendar.now }),
    ...(status && !isActive(status) && { wantsEarlierSince: null }),
    ...(startAt && { scheduledAt: calendar.now, reminderSentAt: null }),
  });

  const replaced =
    status === 'confirmed' ? await retireReplaced(calendar, after) : undefined;
  if (status && before.status === 'requested') {
    await settleRequestNotice(calendar, after);
  }
  if (status === 'completed' || status === 'no_show') {
    await recordOutcome(calendar.database, after);
  }

  if (status || startAt) {
    const previousStartAt = (replaced ?? before).startAt;
    await notifyPatient(calendar, after, {
      previousStartAt,
      isOwnDoing: by === 'patient',
    });
    if (by === 'patient') {
      await notifyDentist(calendar, after, previousStartAt);
    }
  }
  await reviewOffers(calendar, before, after);
}
