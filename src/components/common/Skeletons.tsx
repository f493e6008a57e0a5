import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { Card } from './Card';

const CARDS = 3;

export function Skeletons() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.column}
    >
      {Array.from({ length: CARDS }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <View style={[styles.shape, styles.picture]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.name]} />
              <View style={[styles.shape, styles.detail]} />
            </View>
          </View>
          <View style={[styles.shape, styles.body]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  lines: { flex: 1, gap: spacing.small },
  shape: { borderRadius: radii.small, backgroundColor: palette.divider },
  picture: { width: 48, height: 48 },
  name: { width: '70%', height: 14 },
  detail: { width: '45%', height: 12 },
  body: { height: 40 },
});
