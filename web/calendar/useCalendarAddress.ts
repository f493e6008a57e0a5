import { weekOf } from '@molaro/client/calendar/grid';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { useNow } from '@molaro/client/useNow';
import type { DateRange } from '@molaro/core/api/dateRange';
import { dateField, idField } from '@molaro/core/api/fields';
import { addDays, clinicDateOf } from '@molaro/core/clinicTime';
import { useCallback } from 'react';
import { useSearchParams } from 'react-router';

/** `sevenDays` starts on the chosen date, so that a visit can be dragged across a weekend. */
export const calendarViews = ['day', 'week', 'sevenDays'] as const;
type CalendarView = (typeof calendarViews)[number];

/** Null takes a part out of the address. */
type Changes = Partial<
  Record<
    'date' | 'view' | 'cancelled' | 'appointment' | 'newFor',
    string | null
  >
>;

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
  const [parameters, setParameters] = useSearchParams();
  const today = clinicDateOf(useNow(), useSchedule().timezone);
  const chosenDate = dateField.safeParse(parameters.get('date')).data;
  const date = chosenDate ?? today;
  const view =
    calendarViews.find(name => name === parameters.get('view')) ?? 'week';

  const change = useCallback(
    (changes: Changes, options?: { replace: boolean }) =>
      setParameters(current => {
        const parts = Object.entries({
          ...Object.fromEntries(current),
          ...changes,
        });
        return parts.flatMap(([name, value]): [string, string][] =>
          value ? [[name, value]] : [],
        );
      }, options),
    [setParameters],
  );

  return {
    date,
    hasDate: chosenDate !== undefined,
    view,
    days: daysOf(view, date),
    showsCalledOff: parameters.has('cancelled'),
    appointmentId: idField.safeParse(parameters.get('appointment')).data,
    newForPatientId: idField.safeParse(parameters.get('newFor')).data,
    change,
  };
}
