import { Button } from '@mantine/core';
import {
  useConversation,
  useConversationIdWith,
  useConversations,
} from '@molaro/client/chat/conversations';
import { MessageCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useParams, useSearchParams } from 'react-router';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedView } from '../common/PagedView';
import { PageHeader } from '../common/PageHeader';
import { QueryView } from '../common/QueryView';
import { paths } from '../routes/paths';
import { ConversationCard } from './ConversationCard';
import classes from './MessagesPage.module.css';
import { ThreadPanel } from './ThreadPanel';

export function MessagesPage() {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const patientId = searchParams.get('with');
  return (
    <Page title={t('common.messages')}>
      <PageHeader title={t('common.messages')} />
      {patientId ? <GoToConversationWith patientId={patientId} /> : <Panes />}
    </Page>
  );
}

function GoToConversationWith({ patientId }: { patientId: string }) {
  const query = useConversationIdWith(patientId);
  return (
    <QueryView query={query}>
      {id => <Navigate to={paths.conversation(id)} replace />}
    </QueryView>
  );
}

function Panes() {
  const { t } = useTranslation();
  const { conversationId } = useParams();
  const conversations = useConversations();

  if (!conversationId && !conversations.data?.length) {
    return (
      <QueryView query={conversations}>
        {() => <Invitation title={t('chat.noConversations')} />}
      </QueryView>
    );
  }

  return (
    <div
      className={classes.panes}
      data-shows={conversationId ? 'thread' : 'list'}
    >
      <nav aria-label={t('chat.conversations')} className={classes.list}>
        <PagedView query={conversations} empty={null}>
          {items =>
            items.map(item => (
              <ConversationCard key={item.id} conversation={item} />
            ))
          }
        </PagedView>
      </nav>
      <div className={classes.thread}>
        {conversationId ? (
          <OpenThread key={conversationId} id={conversationId} />
        ) : (
          <Invitation title={t('chat.choose')} />
        )}
      </div>
    </div>
  );
}

function OpenThread({ id }: { id: string }) {
  const query = useConversation(id);
  return (
    <QueryView query={query}>
      {conversation => <ThreadPanel conversation={conversation} />}
    </QueryView>
  );
}

function Invitation({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={MessageCircle} title={title} hint={t('chat.startHint')}>
      <Button component={Link} to={paths.patients}>
        {t('chat.findPatient')}
      </Button>
    </EmptyState>
  );
}
