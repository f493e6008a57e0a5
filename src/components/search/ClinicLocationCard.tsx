import type { Dentist } from '@molaro/core/api/dentists';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { radii } from '../../styles/measures';
import { mapsLinkOf } from '../../utils/mapsLink';
import { Card } from '../common/Card';
import { CallRow, LinkRow } from '../common/LinkRow';
import { MapPlaceholder } from '../common/MapPlaceholder';
import { pinOf } from './pinOf';

export function ClinicLocationCard({ dentist }: { dentist: Dentist }) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  return (
    <Card>
      <MapView
        mini
        pins={[pinOf(dentist)]}
        placeholder={<MapPlaceholder text={t('booking.mapUnavailable')} />}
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
});
