import type { Conversation } from '@molaro/core/api/chat';
import type { Page } from '@molaro/core/api/pages';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { refresh } from '../queries/refresh';
import { usePagedQuery } from '../queries/usePagedQuery';
import { useUser } from '../state/clientState';

const listKey = ['conversations', 'list'];
const detailKey = (id: string) => ['conversations', 'detail', id];

export function useConversations() {
  const { api } = useClient();
  return usePagedQuery({ queryKey: listKey, fetchPage: api.chat.list });
}

/** With these, a thread opens at once, and offline too. */
function listedConversations(queryClient: QueryClient): Conversation[] {
  const list =
    queryClient.getQueryData<InfiniteData<Page<Conversation>>>(listKey);
  return list?.pages.flatMap(page => page.items) ?? [];
}

export function useConversation(id: string) {
  const { api, queryClient } = useClient();
  return useQuery({
    queryKey: detailKey(id),
    queryFn: () => api.chat.get(id),
    initialData: () =>
      listedConversations(queryClient).find(listed => listed.id === id),
  });
}

/** Finds the conversation with that user, or starts it. A pair has only one, so its id never changes. */
export function useConversationIdWith(counterpartId: string) {
  const { api, queryClient } = useClient();
  const isPatient = useUser()?.role === 'patient';

  async function findOrStart(): Promise<string> {
    const listed = listedConversations(queryClient).find(
      ({ counterpart }) => counterpart.id === counterpartId,
    );
    if (listed) {
      return listed.id;
    }
    const opened = await api.chat.open(
      isPatient ? { dentistId: counterpartId } : { patientId: counterpartId },
    );
    remember(queryClient, opened);
    return opened.id;
  }

  return useQuery({
    queryKey: ['conversationIds', counterpartId],
    queryFn: findOrStart,
    staleTime: Infinity,
  });
}

export function useSetBlocked(id: string) {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked ? api.chat.block(id) : api.chat.unblock(id),
    onSuccess: conversation => remember(queryClient, conversation),
  });
}

function remember(queryClient: QueryClient, conversation: Conversation): void {
  queryClient.setQueryData(detailKey(conversation.id), conversation);
  refresh(queryClient, listKey);
}
