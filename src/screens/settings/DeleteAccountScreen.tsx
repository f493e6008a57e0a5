import { useAccountDeletion } from '@molaro/client/account/leaving';
import { useIsOffline } from '@molaro/client/state/clientState';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { FailureNotice } from '../../components/common/FailureNotice';
import { ScrollScreen } from '../../components/common/Screen';
import { useToast } from '../../components/common/Toast';
import { ExportCard } from '../../components/settings/ExportCard';
import { TextCard } from '../../components/settings/TextCard';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { deletion, whatGoes, whatStays, warning } =
    useAccountDeletion(useToast());
  const [isAsking, setIsAsking] = useState(false);

  return (
    <ScrollScreen
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.action')}
          onPress={() => setIsAsking(true)}
          disabled={isOffline}
        />
      }
    >
      <TextCard title={t('account.deletion.goes')} text={whatGoes} />
      <TextCard title={t('account.deletion.stays')} text={whatStays} />
      <ExportCard />
      <Dialog
        visible={isAsking}
        danger
        icon={Trash}
        title={t('account.deletion.confirmTitle')}
        message={warning}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={deletion.mutate}
        onClose={() => setIsAsking(false)}
        busy={deletion.isPending}
        disabled={isOffline}
      >
        <FailureNotice error={deletion.error} />
      </Dialog>
    </ScrollScreen>
  );
}
