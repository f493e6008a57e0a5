import type { Appointment } from '@molaro/core/api/appointments';
import type { Calendar } from '@molaro/core/api/calendar';
import type { DateRange } from '@molaro/core/api/dateRange';
import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { refreshSchedules } from './refreshSchedules';

export function useCalendar(range: DateRange) {
  const { api } = useClient();
  return useQuery({
    queryKey: ['calendar', range],
    queryFn: () => api.calendar.get(range),
  });
}

/** Keeps a moved appointment from jumping back until the refetch arrives. */
export function showInCalendars(
  queryClient: QueryClient,
  saved: Appointment,
): void {
  queryClient.setQueriesData<Calendar>(
    { queryKey: ['calendar'] },
    calendar =>
      calendar && {
        ...calendar,
        appointments: calendar.appointments.map(appointment =>
          appointment.id === saved.id ? saved : appointment,
        ),
      },
  );
}

export function useBlockTime() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: api.calendar.block,
    onSettled: () => refreshSchedules(queryClient),
  });
}

export function useRemoveBlock() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: api.calendar.unblock,
    onSettled: () => refreshSchedules(queryClient),
  });
}
