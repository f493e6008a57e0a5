import { useSignOut } from '@molaro/client/account/leaving';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';
import { SettingsRow } from '../common/SettingsRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut, warning, losesMessages } = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        danger={losesMessages}
        icon={LogOut}
        title={t('account.signOut.title')}
        message={warning}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
