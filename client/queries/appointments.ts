import type {
  Appointment,
  AppointmentEditBody,
  AppointmentsQuery,
  NewAppointmentBody,
} from '@molaro/core/api/appointments';
import type { Calendar } from '@molaro/core/api/calendar';
import type { Page } from '@molaro/core/api/pages';
import { nanoid } from '@reduxjs/toolkit';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useClient } from '../clientContext';
import { refreshSchedules } from './refreshSchedules';
import { usePagedQuery } from './usePagedQuery';

const detailKey = (id: string) => ['appointments', 'detail', id];

export function useAppointments(query: AppointmentsQuery) {
  const { api } = useClient();
  return usePagedQuery({
    queryKey: ['appointments', 'list', query],
    fetchPage: cursor => api.appointments.list({ ...query, cursor }),
  });
}

/** Starts from the copy in a loaded list or calendar, so that it opens at once, offline too. */
export function useAppointment(id: string) {
  const { api, queryClient } = useClient();
  return useQuery({
    queryKey: detailKey(id),
    queryFn: () => api.appointments.get(id),
    initialData: () => newestLoadedCopy(queryClient, id),
  });
}

/** Submitting again after a lost reply gives the first appointment back, never a second. */
export function useCreateAppointment() {
  const { api, queryClient } = useClient();
  const attempt = useRef<{ content: string; key: string }>(undefined);
  return useMutation({
    mutationFn: (body: NewAppointmentBody) => {
      const content = JSON.stringify(body);
      // A corrected form is another appointment, which the first must not stand in for.
      if (attempt.current?.content !== content) {
        attempt.current = { content, key: nanoid() };
      }
      return api.appointments.create(body, attempt.current.key);
    },
    onSuccess: () => {
      attempt.current = undefined;
    },
    onSettled: () => refreshSchedules(queryClient),
  });
}

/** A refusal refreshes too: it often means that the screen was out of date. */
export function useEditAppointment() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: ({ id, ...edit }: AppointmentEditBody & { id: string }) =>
      api.appointments.edit(id, edit),
    onSuccess: appointment => {
      queryClient.setQueryData(detailKey(appointment.id), appointment);
    },
    onSettled: () => refreshSchedules(queryClient),
  });
}

function newestLoadedCopy(
  queryClient: QueryClient,
  id: string,
): Appointment | undefined {
  const listed = queryClient
    .getQueriesData<InfiniteData<Page<Appointment>>>({
      queryKey: ['appointments', 'list'],
    })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? []);
  const inCalendars = queryClient
    .getQueriesData<Calendar>({ queryKey: ['calendar'] })
    .flatMap(([, calendar]) => calendar?.appointments ?? []);
  return [...listed, ...inCalendars]
    .filter(appointment => appointment.id === id)
    .sort((first, second) => second.version - first.version)[0];
}
