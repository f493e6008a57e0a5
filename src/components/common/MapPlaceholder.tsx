import { palette } from '@molaro/client/palette';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from './AppText';

/** Fills the frame of a small map that can't be drawn. */
export function MapPlaceholder({ text }: { text: string }) {
  return (
    <View style={styles.placeholder}>
      <MapIcon size={32} color={palette.bandStart} />
      <AppText variant="small" colour="secondary" centred>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.gutter,
    backgroundColor: palette.iconTile,
  },
});
