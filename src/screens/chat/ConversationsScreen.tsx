import { useConversations } from '@molaro/client/chat/conversations';
import { useTranslation } from 'react-i18next';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useHomeAction } from '../../routes/useHomeAction';

export function ConversationsScreen() {
  const { t } = useTranslation();
  const conversations = useConversations();
  const { role, action } = useHomeAction();
  return (
    <Screen>
      <PagedList
        query={conversations}
        renderItem={conversation => (
          <ConversationCard conversation={conversation} />
        )}
        empty={
          <EmptyState
            drawing="chat"
            title={t('chat.noConversations')}
            hint={t(`chat.noConversationsHint.${role}`)}
            action={action}
          />
        }
      />
    </Screen>
  );
}
