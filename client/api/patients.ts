import type { Page } from '@molaro/core/api/pages';
import type {
  ListedPatient,
  PatientDetail,
  PatientsQuery,
} from '@molaro/core/api/patients';
import type { Http } from '../connection/http';

export function patientCalls(http: Http) {
  return {
    search: (query: PatientsQuery) =>
      http.get<Page<ListedPatient>>('/patients', query),
    get: (id: string) => http.get<PatientDetail>(`/patients/${id}`),
  };
}
