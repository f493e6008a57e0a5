import { palette } from '@molaro/client/palette';
import type { Dentist } from '@molaro/core/api/dentists';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { radii, spacing } from '../../styles/measures';
import { mapsLinkOf } from '../../utils/mapsLink';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CallRow, LinkRow } from '../common/LinkRow';
import { pinOf } from './pinOf';

export function ClinicLocationCard({ dentist }: { dentist: Dentist }) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  return (
    <Card>
      <MapView
        mini
        pins={[pinOf(dentist)]}
        placeholder={
          <View style={styles.placeholder}>
            <MapIcon size={32} color={palette.bandStart} />
            <AppText variant="small" colour="secondary" centred>
              {t('booking.mapUnavailable')}
            </AppText>
          </View>
        }
        style={styles.map}
      />
      <LinkRow
        icon={MapPin}
        text={dentist.address}
        action={t('booking.openInMaps')}
        url={mapsLinkOf(dentist, dentist.clinicName)}
      />
      {dentist.phone && <CallRow phone={dentist.phone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radii.small, overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    backgroundColor: palette.iconTile,
  },
});
