import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { visitTimeOf } from '@molaro/client/calendar/visitTime';
import type { Timed } from '@molaro/core/intervals';
import { useNavigation } from '@react-navigation/native';

/** Gives a function that returns to the calendar, at an entry's day and time. */
export function useShowInCalendar() {
  const navigation = useNavigation();
  const { timezone } = useSchedule();
  return (entry: Timed) =>
    navigation.navigate(
      'DentistTabs',
      { screen: 'Calendar', params: visitTimeOf(entry, timezone) },
      { pop: true },
    );
}
