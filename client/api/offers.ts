import type { Appointment } from '@molaro/core/api/appointments';
import type { Offer } from '@molaro/core/api/offers';
import type { Page } from '@molaro/core/api/pages';
import type { Http } from '../connection/http';

export function offerCalls(http: Http) {
  return {
    list: () => http.get<Page<Offer>>('/offers'),
    accept: (id: string) => http.post<Appointment>(`/offers/${id}/accept`),
    decline: (id: string) => http.post(`/offers/${id}/decline`),
  };
}
