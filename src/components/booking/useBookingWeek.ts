import { stillAhead } from '@molaro/client/booking/freeTimes';
import { useSlotWeek } from '@molaro/client/queries/dentists';
import { useNow } from '@molaro/client/useNow';
import type { Dentist } from '@molaro/core/api/dentists';
import {
  addDays,
  clinicDateOf,
  consecutiveDates,
  mondayOf,
} from '@molaro/core/clinicTime';
import { lastBookableDate } from '@molaro/core/slots';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { PlannedVisit } from './plannedVisit';

/** The week on show. Until the patient picks one of its days, its first free day stands in. */
export function useBookingWeek(
  dentist: Dentist,
  visit: PlannedVisit,
  pickedDate: string | undefined,
) {
  const now = useNow();
  const today = clinicDateOf(now, dentist.timezone);
  const [monday, setMonday] = useState(() => {
    const [soonest] = stillAhead(dentist.nextSlots, now);
    return mondayOf(
      pickedDate ?? clinicDateOf(soonest?.startAt ?? now, dentist.timezone),
    );
  });
  const query = useSlotWeek(
    dentist.id,
    { ...visit.slotsQuery, from: monday },
    useIsFocused(),
  );

  function slotsOn(date: string) {
    const day = query.data?.days.find(candidate => candidate.date === date);
    return stillAhead(day?.slots ?? [], now);
  }

  const dates = consecutiveDates(monday, 7);
  const nextMonday = addDays(monday, 7);
  return {
    query,
    monday,
    slotsOn,
    date:
      dates.find(date => date === pickedDate) ??
      dates.find(date => slotsOn(date).length > 0) ??
      dates.find(date => date === today) ??
      monday,
    showWeekOf: (date: string) => setMonday(mondayOf(date)),
    showPrevious:
      monday > today ? () => setMonday(addDays(monday, -7)) : undefined,
    showNext:
      nextMonday <= lastBookableDate(now, dentist.timezone)
        ? () => setMonday(nextMonday)
        : undefined,
  };
}
