import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useSignOut } from '@molaro/client/account/leaving';
import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut, warning, losesMessages } = useSignOut();
  const [isAsking, dialog] = useDisclosure();
  return (
    <>
      <Button
        variant="outline"
        leftSection={<LogOut size={18} />}
        onClick={dialog.open}
      >
        {t('account.signOut.action')}
      </Button>
      <ConfirmDialog
        opened={isAsking}
        icon={LogOut}
        title={t('account.signOut.title')}
        message={warning}
        confirmLabel={t('account.signOut.action')}
        isDestructive={losesMessages}
        onConfirm={signOut}
        onClose={dialog.close}
      />
    </>
  );
}
