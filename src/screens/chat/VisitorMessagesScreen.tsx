import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/common/Screen';
import { SignInInvitation } from '../../components/common/SignInInvitation';

export function VisitorMessagesScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <SignInInvitation drawing="chat" title={t('common.signInForMessages')} />
    </ScrollScreen>
  );
}
