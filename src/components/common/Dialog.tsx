import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  closeLabel?: string;
  onConfirm(): void;
  onClose(): void;
  danger?: boolean;
  busy?: boolean;
  /** Disables confirming only. */
  disabled?: boolean;
  /** Goes between the message and the buttons: a field, or a failure. */
  children?: ReactNode;
}

export function Dialog({
  visible,
  icon: Icon,
  title,
  message,
  confirmLabel,
  closeLabel,
  onConfirm,
  onClose,
  danger,
  busy,
  disabled,
  children,
}: Props) {
  const { t } = useTranslation();

  // It stays until the call has ended, since a failure would have nowhere to show.
  function close() {
    if (!busy) {
      onClose();
    }
  }

  return (
    <Overlay visible={visible} onClose={close} placement="center">
      <FormScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.circle, danger && styles.dangerCircle]}>
          <Icon size={28} color={danger ? palette.danger : palette.action} />
        </View>
        <AppText role="heading" variant="heading" colour="heading" centred>
          {title}
        </AppText>
        <AppText variant="small" colour="secondary" centred>
          {message}
        </AppText>
        {children}
        <View style={styles.buttons}>
          <ButtonRow equal>
            <Button
              variant="outlined"
              label={closeLabel ?? t('common.cancel')}
              onPress={onClose}
              disabled={busy}
              compact
            />
            <Button
              variant={danger ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={onConfirm}
              busy={busy}
              disabled={disabled}
              compact
            />
          </ButtonRow>
        </View>
      </FormScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '85%',
    maxWidth: 400,
    alignSelf: 'center',
    marginVertical: spacing.large,
    borderRadius: radii.dialog,
    backgroundColor: palette.card,
  },
  content: { padding: spacing.large, gap: spacing.medium },
  circle: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: radii.round,
    backgroundColor: palette.iconTile,
  },
  dangerCircle: { backgroundColor: palette.dangerTile },
  buttons: { marginTop: spacing.small },
});
