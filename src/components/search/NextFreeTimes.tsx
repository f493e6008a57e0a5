import { stillAhead } from '@molaro/client/booking/freeTimes';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useNow } from '@molaro/client/useNow';
import type { Dentist } from '@molaro/core/api/dentists';
import { useTranslation } from 'react-i18next';
import { useOpenAsPatient } from '../../routes/signInMidway';
import { SlotGrid } from '../booking/SlotGrid';
import { AppText } from '../common/AppText';

export function NextFreeTimes({ dentist }: { dentist: Dentist }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const openAsPatient = useOpenAsPatient();

  if (dentist.nextSlots.length === 0) {
    return (
      <AppText variant="small" colour="secondary">
        {t('booking.noTimesSoon')}
      </AppText>
    );
  }
  return (
    <SlotGrid
      slots={stillAhead(dentist.nextSlots, now)}
      timezone={dentist.timezone}
      labelOf={formats.briefMoment}
      onChoose={startAt =>
        openAsPatient({
          name: 'RequestForm',
          params: { dentistId: dentist.id, startAt },
        })
      }
    />
  );
}
