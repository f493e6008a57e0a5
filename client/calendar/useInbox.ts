import { clinicDateOf } from '@molaro/core/clinicTime';
import { allowedActions } from '@molaro/core/appointmentRules';
import { useEffect } from 'react';
import { useAppointments } from '../queries/appointments';
import { useCalendar } from '../queries/calendar';
import { useNow } from '../useNow';
import { weekOf } from './grid';
import { useSchedule } from './useSchedule';

export const inboxLists = ['requests', 'toMark'] as const;
export type InboxList = (typeof inboxLists)[number];

/** What waits for the dentist: requests to answer and ended visits to mark. */
export function useInbox() {
  const now = useNow();
  const requests = useAppointments({ view: 'requests' });
  const toMark = useAppointments({ view: 'toMark' });
  const thisWeek = useCalendar(
    weekOf(clinicDateOf(now, useSchedule().timezone)),
  );
  const endedCount = thisWeek.data?.appointments.filter(
    visit => allowedActions(visit, 'dentist', now).complete,
  ).length;

  // The server announces changes, and a visit that ends changes nothing.
  const { refetch } = toMark;
  useEffect(() => {
    if (endedCount) {
      refetch();
    }
  }, [endedCount, refetch]);

  return { requests, toMark };
}
