import { palette } from '@molaro/client/palette';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsStorageFailing } from '../../shared/redux/storageSlice';
import { spacing } from '../../styles/measures';
import { AppText } from './AppText';

export function StatusBanners() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isStorageFailing = useSelector(selectIsStorageFailing);
  return (
    <>
      {isOffline && <Banner icon={WifiOff} text={t('common.offline')} />}
      {isStorageFailing && (
        <Banner icon={HardDrive} text={t('common.storageFailing')} />
      )}
    </>
  );
}

function Banner({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon size={16} color={palette.onAction} />
      <AppText variant="label" colour="onAction" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 5,
    backgroundColor: palette.offlineBanner,
  },
  text: { flexShrink: 1 },
});
