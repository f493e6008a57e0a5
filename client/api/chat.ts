import type {
  Conversation,
  Message,
  NewConversationBody,
  ReportBody,
} from '@molaro/core/api/chat';
import type { Page } from '@molaro/core/api/pages';
import type { Http } from '../connection/http';

export function chatCalls(http: Http) {
  return {
    list: (cursor?: string) =>
      http.get<Page<Conversation>>('/conversations', { cursor }),
    get: (id: string) => http.get<Conversation>(`/conversations/${id}`),
    open: (body: NewConversationBody) =>
      http.post<Conversation>('/conversations', body),
    messages: (id: string, cursor?: string) =>
      http.get<Page<Message>>(`/conversations/${id}/messages`, { cursor }),
    block: (id: string) => http.put<Conversation>(`/conversations/${id}/block`),
    unblock: (id: string) =>
      http.delete<Conversation>(`/conversations/${id}/block`),
    report: (id: string, body: ReportBody) =>
      http.post(`/conversations/${id}/report`, body),
  };
}
