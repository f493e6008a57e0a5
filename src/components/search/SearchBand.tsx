import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { SearchField } from './SearchField';
import type { NearMe } from './useNearMe';

interface Props {
  isSearching: boolean;
  nearMe: NearMe;
  showsMap: boolean;
  onToggleMap(): void;
}

export function SearchBand({
  isSearching,
  nearMe,
  showsMap,
  onToggleMap,
}: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Defs>
          <LinearGradient id="band" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={palette.bandStart} />
            <Stop offset="1" stopColor={palette.bandEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#band)" />
      </Svg>
      <View style={styles.controls}>
        <SearchField isSearching={isSearching} />
        <View style={styles.buttons}>
          <BandButton
            icon={nearMe.isOn ? Check : LocateFixed}
            label={t('booking.nearMe')}
            selected={nearMe.isOn}
            busy={nearMe.isLocating}
            onPress={nearMe.isOn ? nearMe.turnOff : nearMe.turnOn}
          />
          <BandButton
            icon={showsMap ? List : MapIcon}
            label={t(showsMap ? 'booking.list' : 'booking.map')}
            onPress={onToggleMap}
          />
        </View>
      </View>
    </View>
  );
}

interface BandButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  selected?: boolean;
  busy?: boolean;
}

function BandButton({
  icon: Icon,
  label,
  onPress,
  selected,
  busy,
}: BandButtonProps) {
  const colour = selected ? 'onAction' : 'action';
  return (
    <Touchable
      aria-selected={selected}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, selected && styles.selected]}
    >
      {busy ? (
        <ActivityIndicator color={palette[colour]} />
      ) : (
        <Icon size={20} color={palette[colour]} />
      )}
      <AppText variant="smallStrong" colour={colour}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.action },
});
