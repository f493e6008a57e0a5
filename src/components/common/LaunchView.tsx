import { palette } from '@molaro/client/palette';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/drawings/Logo';

/** Continues the native launch screen while saved state is read. */
export function LaunchView() {
  return (
    <View style={styles.launch}>
      <Logo size={104} />
    </View>
  );
}

const styles = StyleSheet.create({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
});
