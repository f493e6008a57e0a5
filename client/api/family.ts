import type { FamilyMember, FamilyMemberBody } from '@molaro/core/api/family';
import type { Page } from '@molaro/core/api/pages';
import type { Http } from '../connection/http';

export function familyCalls(http: Http) {
  return {
    list: () => http.get<Page<FamilyMember>>('/family-members'),
    add: (body: FamilyMemberBody) =>
      http.post<FamilyMember>('/family-members', body),
    edit: (id: string, body: FamilyMemberBody) =>
      http.put<FamilyMember>(`/family-members/${id}`, body),
    remove: (id: string) => http.delete(`/family-members/${id}`),
  };
}
