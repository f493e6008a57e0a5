import { useCounterpartName } from '@molaro/client/chat/conversationWords';
import type { Conversation } from '@molaro/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';
import { BlockDialog } from './BlockDialog';
import { ReportDialog } from './ReportDialog';

interface Props {
  conversation: Conversation;
  onClose(): void;
}

export function OptionsSheet({ conversation, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useCounterpartName(conversation);
  const [dialog, setDialog] = useState<'block' | 'report' | null>(null);
  const { id, dentistId, counterpart, blockedByMe } = conversation;
  const dialogProps = {
    conversationId: id,
    name,
    onDone: onClose,
    onCancel: () => setDialog(null),
  };

  function viewDentist() {
    onClose();
    navigation.navigate('DentistDetail', { dentistId });
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      {!counterpart.deleted && counterpart.id === dentistId && (
        <SettingsRow
          icon={UserRound}
          label={t('chat.viewDentist')}
          onPress={viewDentist}
        />
      )}
      {!counterpart.deleted && !blockedByMe && (
        <SettingsRow
          danger
          icon={Ban}
          label={t('chat.block')}
          onPress={() => setDialog('block')}
        />
      )}
      <SettingsRow
        danger
        icon={Flag}
        label={t('chat.report')}
        onPress={() => setDialog('report')}
      />
      {dialog === 'block' && <BlockDialog {...dialogProps} />}
      {dialog === 'report' && <ReportDialog {...dialogProps} />}
    </Sheet>
  );
}
