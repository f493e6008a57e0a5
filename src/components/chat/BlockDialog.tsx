import { useSetBlocked } from '@molaro/client/chat/conversations';
import { useIsOffline } from '@molaro/client/state/clientState';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';
import { FailureNotice } from '../common/FailureNotice';

interface Props {
  conversationId: string;
  name: string;
  onDone(): void;
  onCancel(): void;
}

export function BlockDialog({ conversationId, name, onDone, onCancel }: Props) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(conversationId);
  const isOffline = useIsOffline();
  return (
    <Dialog
      visible
      danger
      icon={Ban}
      title={t('chat.blockTitle', { name })}
      message={t('chat.blockMessage')}
      confirmLabel={t('chat.block')}
      onConfirm={() => setBlocked.mutate(true, { onSuccess: onDone })}
      onClose={onCancel}
      busy={setBlocked.isPending}
      disabled={isOffline}
    >
      <FailureNotice error={setBlocked.error} />
    </Dialog>
  );
}
