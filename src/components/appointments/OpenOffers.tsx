import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { useAppointment } from '@molaro/client/queries/appointments';
import type { useOpenOffers } from '@molaro/client/queries/offers';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Offer } from '@molaro/core/api/offers';
import { clinicTimeOf } from '@molaro/core/clinicTime';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { DateTimeRows } from '../common/DateTimeRows';
import { FailureNotice } from '../common/FailureNotice';
import { InfoRow } from '../common/InfoRow';
import { SectionTitle } from '../common/SectionTitle';
import { useToast } from '../common/Toast';

type Props = ReturnType<typeof useOpenOffers>;

export function OpenOffers({ offers, answering }: Props) {
  return (
    <>
      <FailureNotice error={answering.error} />
      {offers.map(offer => (
        <OfferCard key={offer.id} offer={offer} answering={answering} />
      ))}
    </>
  );
}

interface OfferCardProps {
  offer: Offer;
  answering: Props['answering'];
}

function OfferCard({ offer, answering }: OfferCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { data: appointment } = useAppointment(offer.appointmentId);
  if (!appointment) {
    return null;
  }

  const { id } = offer;
  const { timezone, dentist, startAt } = appointment;
  const given =
    answering.variables?.id === id && !answering.isError
      ? answering.variables.answer
      : undefined;
  return (
    <Card style={styles.card}>
      <View>
        <SectionTitle>{t('booking.offerTitle')}</SectionTitle>
        <AppText variant="small" colour="secondary">
          {t('booking.offerDetail', {
            dentist: dentist.displayName,
            time: formats.dayAndTime(startAt, timezone),
          })}
        </AppText>
      </View>
      <View>
        <DateTimeRows visit={offer} timezone={timezone} />
        <InfoRow
          icon={Hourglass}
          label={t('booking.heldUntil')}
          value={clinicTimeOf(offer.expiresAt, timezone)}
        />
      </View>
      <ButtonRow>
        <Button
          variant="outlined"
          compact
          label={t('booking.declineOffer')}
          busy={given === 'decline'}
          disabled={isOffline || given === 'accept'}
          onPress={() => answering.mutate({ id, answer: 'decline' })}
        />
        <Button
          compact
          label={t('booking.acceptOffer')}
          busy={given === 'accept'}
          disabled={isOffline || given === 'decline'}
          onPress={() =>
            answering.mutate(
              { id, answer: 'accept' },
              { onSuccess: () => toast(t('booking.offerAccepted')) },
            )
          }
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: palette.action },
});
