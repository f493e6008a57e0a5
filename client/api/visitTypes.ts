import type { Page } from '@molaro/core/api/pages';
import type { VisitType, VisitTypeBody } from '@molaro/core/api/visitTypes';
import type { Http } from '../connection/http';

export function visitTypeCalls(http: Http) {
  return {
    list: () => http.get<Page<VisitType>>('/visit-types'),
    add: (body: VisitTypeBody) => http.post<VisitType>('/visit-types', body),
    edit: (id: string, body: VisitTypeBody) =>
      http.put<VisitType>(`/visit-types/${id}`, body),
    remove: (id: string) => http.delete(`/visit-types/${id}`),
  };
}
