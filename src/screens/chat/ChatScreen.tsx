import {
  useConversation,
  useConversationIdWith,
} from '@molaro/client/chat/conversations';
import { ThreadView } from '../../components/chat/ThreadView';
import { QueryScreen } from '../../components/common/QueryView';
import type { ScreenProps } from '../../routes/routeList';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  return <Chat conversationId={route.params.conversationId} />;
}

/** The same screen, for a caller who knows the person but not the conversation. */
export function OpenChatScreen({ route }: ScreenProps<'OpenChat'>) {
  const query = useConversationIdWith(route.params.counterpartId);
  return (
    <QueryScreen query={query}>
      {conversationId => <Chat conversationId={conversationId} />}
    </QueryScreen>
  );
}

function Chat({ conversationId }: { conversationId: string }) {
  const query = useConversation(conversationId);
  return (
    <QueryScreen query={query}>
      {conversation => (
        <ThreadView key={conversation.id} conversation={conversation} />
      )}
    </QueryScreen>
  );
}
