import { useSetBlocked } from '@molaro/client/chat/conversations';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FailureNotice } from '../common/FailureNotice';

interface Props {
  conversationId: string;
  onClose(): void;
}

export function BlockForm({ conversationId, onClose }: Props) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(conversationId);
  const isOffline = useIsOffline();
  return (
    <>
      <AppText variant="small" colour="secondary">
        {t('chat.blockMessage')}
      </AppText>
      <FailureNotice error={setBlocked.error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant="danger"
          label={t('chat.block')}
          onPress={() => setBlocked.mutate(true, { onSuccess: onClose })}
          busy={setBlocked.isPending}
          disabled={isOffline}
        />
      </ButtonRow>
    </>
  );
}
