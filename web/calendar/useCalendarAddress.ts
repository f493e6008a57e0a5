import { useMediaQuery } from '@mantine/hooks';
import { weekOf } from '@molaro/client/calendar/grid';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { useNow } from '@molaro/client/useNow';
import type { DateRange } from '@molaro/core/api/dateRange';
import { dateField, idField } from '@molaro/core/api/fields';
import { addDays, clinicDateOf } from '@molaro/core/clinicTime';
import { useMemo } from 'react';
import { useAddressState } from '../routes/useAddressState';

/** `sevenDays` starts on the chosen date, so that a visit can be dragged across a weekend. */
export const calendarViews = ['day', 'week', 'sevenDays'] as const;
type CalendarView = (typeof calendarViews)[number];

export type CalendarAddress = ReturnType<typeof useCalendarAddress>;

function daysOf(view: CalendarView, date: string): DateRange {
  switch (view) {
    case 'day':
      return { from: date, to: date };
    case 'week':
      return weekOf(date);
    case 'sevenDays':
      return { from: date, to: addDays(date, 6) };
  }
}

/** What the calendar shows lives in the address, so it survives a reload and can be linked to. */
export function useCalendarAddress() {
  const [values, change] = useAddressState({ addsToHistory: true });
  const today = clinicDateOf(useNow(), useSchedule().timezone);
  const chosenDate = dateField.safeParse(values.date).data;
  const date = chosenDate ?? today;
  const isNarrow = useMediaQuery('(width < 40em)', false, {
    getInitialValueInEffect: false,
  });
  const usualView = isNarrow ? 'day' : 'week';
  const view = calendarViews.find(name => name === values.view) ?? usualView;
  const days = useMemo(() => daysOf(view, date), [view, date]);

  return {
    date,
    hasDate: chosenDate !== undefined,
    view,
    days,
    showsCalledOff: values.cancelled !== undefined,
    appointmentId: idField.safeParse(values.appointment).data,
    newForPatientId: idField.safeParse(values.newFor).data,
    change,
  };
}
