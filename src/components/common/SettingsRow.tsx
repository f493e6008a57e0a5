import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { AppSwitch, type AppSwitchProps } from './AppSwitch';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CaptionProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  danger?: boolean;
}

interface SettingsRowProps extends CaptionProps {
  value?: string;
  /** Without it the row only informs. */
  onPress?(): void;
}

export function SettingsRow({ value, onPress, ...caption }: SettingsRowProps) {
  const content = (
    <>
      <Caption {...caption} />
      {Boolean(value) && (
        <AppText variant="small" colour="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!caption.danger && <ChevronRight size={22} color={palette.action} />}
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...caption
}: CaptionProps & AppSwitchProps) {
  return (
    <View style={styles.row}>
      <Caption {...caption} />
      <AppSwitch
        label={caption.label}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
    </View>
  );
}

function Caption({ icon: Icon, label, hint, danger }: CaptionProps) {
  return (
    <>
      <View style={[styles.tile, danger && styles.dangerTile]}>
        <Icon size={20} color={danger ? palette.danger : palette.action} />
      </View>
      <View style={styles.text}>
        <AppText colour={danger ? 'danger' : 'heading'}>{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" colour="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  tile: {
    padding: spacing.small,
    borderRadius: radii.small,
    backgroundColor: palette.iconTile,
  },
  dangerTile: { backgroundColor: palette.dangerTile },
  text: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
