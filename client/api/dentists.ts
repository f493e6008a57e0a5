import type {
  Dentist,
  DentistDetail,
  DentistsQuery,
  NextFreeDay,
  SlotsQuery,
  SlotWeek,
} from '@molaro/core/api/dentists';
import type { Page } from '@molaro/core/api/pages';
import type { Http } from '../connection/http';

export function dentistCalls(http: Http) {
  return {
    search: (query: DentistsQuery) =>
      http.get<Page<Dentist>>('/dentists', query),
    get: (id: string) => http.get<DentistDetail>(`/dentists/${id}`),
    slots: (id: string, query: SlotsQuery) =>
      http.get<SlotWeek>(`/dentists/${id}/slots`, query),
    nextFreeDay: (id: string, query: SlotsQuery) =>
      http.get<NextFreeDay>(`/dentists/${id}/next-free-day`, query),
  };
}
