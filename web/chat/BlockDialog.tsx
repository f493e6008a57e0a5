import { useSetBlocked } from '@molaro/client/chat/conversations';
import { useIsOffline } from '@molaro/client/state/clientState';
import { Ban } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface Props {
  conversationId: string;
  name: string;
  onClose(): void;
}

export function BlockDialog({ conversationId, name, onClose }: Props) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(conversationId);
  const isOffline = useIsOffline();
  return (
    <ConfirmDialog
      opened
      isDestructive
      icon={Ban}
      title={t('chat.blockTitle', { name })}
      message={t('chat.blockMessage')}
      confirmLabel={t('chat.block')}
      isDisabled={isOffline}
      isPending={setBlocked.isPending}
      error={setBlocked.error}
      onConfirm={() => setBlocked.mutate(true, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
