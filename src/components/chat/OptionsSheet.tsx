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
import { BlockForm } from './BlockForm';
import { ReportForm } from './ReportForm';

interface Props {
  conversation: Conversation;
  onClose(): void;
}

export function OptionsSheet({ conversation, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useCounterpartName(conversation);
  const [choice, setChoice] = useState<'block' | 'report' | null>(null);
  const { id, dentistId, counterpart, blockedByMe } = conversation;

  function viewDentist() {
    onClose();
    navigation.navigate('DentistDetail', { dentistId });
  }

  const options = (
    <>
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
          onPress={() => setChoice('block')}
        />
      )}
      <SettingsRow
        danger
        icon={Flag}
        label={t('chat.report')}
        onPress={() => setChoice('report')}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={choice ? t(`chat.${choice}Title`, { name }) : name}
      onClose={onClose}
    >
      {choice === null && options}
      {choice === 'block' && (
        <BlockForm conversationId={id} onClose={onClose} />
      )}
      {choice === 'report' && (
        <ReportForm conversationId={id} onClose={onClose} />
      )}
    </Sheet>
  );
}
