import { useDraft } from '@molaro/client/chat/unsent';
import { palette } from '@molaro/client/palette';
import type { Conversation } from '@molaro/core/api/chat';
import { MAX_MESSAGE_LENGTH } from '@molaro/core/limits';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { inputText } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useAskForPush } from '../notifications/useAskForPush';

export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const draft = useDraft(conversation);
  const askForPush = useAskForPush();

  function send() {
    draft.send();
    askForPush();
  }

  return (
    <>
      <View style={styles.row}>
        <TextInput
          aria-label={t('chat.write')}
          placeholder={t('chat.write')}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.action}
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          autoComplete="off"
          value={draft.text}
          onChangeText={draft.change}
          style={styles.input}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!draft.canSend}
          onPress={send}
          style={[styles.send, !draft.canSend && styles.disabled]}
        >
          <SendHorizontal size={20} color={palette.onAction} />
        </Touchable>
      </View>
      {draft.counter !== null && (
        <AppText variant="caption" colour="secondary" style={styles.counter}>
          {draft.counter}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  input: {
    ...inputText,
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 134,
    paddingHorizontal: spacing.gutter,
    // With a line of Cairo, which is 30 high, this makes the pill as high as the button.
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: palette.inset,
  },
  send: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.action,
  },
  disabled: { backgroundColor: palette.blockedStripe },
  counter: { paddingHorizontal: spacing.gutter },
});
