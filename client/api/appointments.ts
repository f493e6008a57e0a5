import type {
  Appointment,
  AppointmentEditBody,
  AppointmentsQuery,
  NewAppointmentBody,
} from '@molaro/core/api/appointments';
import type { Page } from '@molaro/core/api/pages';
import type { Http } from '../connection/http';

export function appointmentCalls(http: Http) {
  return {
    list: (query: AppointmentsQuery) =>
      http.get<Page<Appointment>>('/appointments', query),
    get: (id: string) => http.get<Appointment>(`/appointments/${id}`),
    create: (body: NewAppointmentBody, idempotencyKey: string) =>
      http.post<Appointment>('/appointments', body, {
        'Idempotency-Key': idempotencyKey,
      }),
    edit: (id: string, body: AppointmentEditBody) =>
      http.patch<Appointment>(`/appointments/${id}`, body),
  };
}
