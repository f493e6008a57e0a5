import type { LocationForm } from '@molaro/client/account/profileForms';
import type { Coordinates } from '@molaro/core/distance';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { radii, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { MapPlaceholder } from '../common/MapPlaceholder';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';

// The decimal pads have no minus sign.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  form: LocationForm;
  pin: Coordinates;
  onMove(position: Coordinates): void;
}

export function PinCard({ form, pin, onMove }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  return (
    <Card>
      <View>
        <SectionTitle>{t('account.location.pin')}</SectionTitle>
        <AppText variant="small" colour="secondary">
          {t('account.location.pinHint')}
        </AppText>
      </View>
      <MapView
        draggablePin={{ ...pin, label: t('account.location.pin'), onMove }}
        style={styles.map}
        placeholder={<MapPlaceholder text={t('account.location.noMap')} />}
      />
      <LocateButton onFound={onMove} />
      <View style={styles.coordinates}>
        {(['lat', 'lon'] as const).map(name => (
          <View key={name} style={styles.coordinate}>
            <FormTextField
              control={form.control}
              name={name}
              label={t(`account.location.${name}`)}
              placeholder={String(pin[name])}
              keyboardType={SIGNED_KEYBOARD}
              style={styles.coordinate}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

function LocateButton({ onFound }: { onFound(position: Coordinates): void }) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { mutate, data, isPending } = useMutation({
    mutationFn: () => location.locate(),
    onSuccess(result) {
      if (result.status === 'found') {
        onFound(result.position);
      }
    },
  });

  return (
    <>
      <Button
        variant="outlined"
        compact
        icon={LocateFixed}
        label={t('account.location.useCurrent')}
        onPress={mutate}
        busy={isPending}
      />
      {data?.status === 'denied' && (
        <Notice
          tone="warning"
          text={t('account.location.denied')}
          action={{
            label: t('booking.openSettings'),
            onPress: () => location.openSettings(),
          }}
        />
      )}
      {(data?.status === 'timedOut' || data?.status === 'unavailable') && (
        <Notice tone="warning" text={t('account.location.notFound')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radii.small, overflow: 'hidden' },
  coordinates: { flexDirection: 'row', gap: spacing.medium },
  coordinate: { flex: 1, minWidth: 0 },
});
