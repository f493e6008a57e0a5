import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Button } from './Button';

const tones = {
  info: { fill: palette.iconTile, icon: Info, colour: 'body' },
  warning: { fill: palette.warningTile, icon: TriangleAlert, colour: 'body' },
  danger: { fill: palette.dangerTile, icon: CircleAlert, colour: 'dangerText' },
} as const;

interface Props {
  text: string;
  /** `info` is tinted like the page, so it belongs inside a card. */
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Notice({ text, tone = 'info', icon, action }: Props) {
  const { fill, colour } = tones[tone];
  const Icon = icon ?? tones[tone].icon;
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.row}>
        <Icon size={20} color={palette[colour]} />
        <AppText
          role={tone === 'info' ? undefined : 'alert'}
          variant="small"
          colour={colour}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {action && <Button variant="outlined" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', gap: spacing.small },
  text: { flex: 1 },
});
