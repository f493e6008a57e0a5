import { Button, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useAccountDeletion } from '@molaro/client/account/leaving';
import { useIsOffline } from '@molaro/client/state/clientState';
import { Trash } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SectionCard } from '../common/SectionCard';
import { useToasts } from '../common/useToasts';

export function DeletionCard() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { showSuccess } = useToasts();
  const { deletion, whatGoes, whatStays, warning } =
    useAccountDeletion(showSuccess);
  const [isAsking, dialog] = useDisclosure();

  return (
    <SectionCard title={t('account.deletion.title')}>
      <Stack align="flex-start">
        <div>
          <Title order={3}>{t('account.deletion.goes')}</Title>
          <Text>{whatGoes}</Text>
        </div>
        <div>
          <Title order={3}>{t('account.deletion.stays')}</Title>
          <Text>{whatStays}</Text>
        </div>
        <Button
          variant="outline"
          color="red"
          leftSection={<Trash size={18} />}
          disabled={isOffline}
          onClick={dialog.open}
        >
          {t('account.deletion.action')}
        </Button>
      </Stack>
      <ConfirmDialog
        opened={isAsking}
        icon={Trash}
        title={t('account.deletion.confirmTitle')}
        message={warning}
        confirmLabel={t('account.deletion.confirm')}
        isDestructive
        isDisabled={isOffline}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={dialog.close}
      />
    </SectionCard>
  );
}
