import {
  readOnlyReasonOf,
  useCounterpartName,
} from '@molaro/client/chat/conversationWords';
import type { Conversation } from '@molaro/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { OptionsSheet } from './OptionsSheet';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function ThreadView({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useCounterpartName(conversation);
  const readOnlyReason = readOnlyReasonOf(conversation);
  const [showsOptions, setShowsOptions] = useState(false);

  useLayoutEffect(() => {
    function openOptions() {
      Keyboard.dismiss();
      setShowsOptions(true);
    }
    navigation.setOptions({
      title: name,
      headerRight: () => (
        <IconButton
          icon={EllipsisVertical}
          label={t('chat.options')}
          colour="heading"
          onPress={openOptions}
        />
      ),
    });
  }, [navigation, name, t]);

  return (
    <Screen
      footer={
        readOnlyReason ? (
          <ReadOnlyNotice conversation={conversation} reason={readOnlyReason} />
        ) : (
          <Composer conversation={conversation} />
        )
      }
    >
      <MessageList conversation={conversation} />
      {showsOptions && (
        <OptionsSheet
          conversation={conversation}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Screen>
  );
}
