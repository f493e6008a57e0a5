import { initialsOf } from '@molaro/client/formats/initials';
import { palette } from '@molaro/client/palette';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/measures';
import { fonts } from '../../styles/typography';
import { AppText } from './AppText';

interface Props {
  name: string;
  shape?: 'round' | 'square';
}

export function Avatar({ name, shape = 'round' }: Props) {
  return (
    <View aria-hidden style={[styles.avatar, styles[shape]]}>
      <AppText
        variant={shape === 'round' ? 'strong' : 'heading'}
        colour="action"
        allowFontScaling={false}
        style={styles.initials}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
  round: { width: 48, height: 48, borderRadius: radii.round },
  square: { width: 64, height: 64, borderRadius: radii.small },
  initials: { fontFamily: fonts.bold },
});
