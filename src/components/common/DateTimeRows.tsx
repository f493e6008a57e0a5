import { useFormats } from '@molaro/client/formats/useFormats';
import type { Timed } from '@molaro/core/intervals';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { InfoRow } from './InfoRow';

interface Props {
  visit: Timed;
  timezone: string;
}

export function DateTimeRows({ visit, timezone }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <InfoRow
        icon={Calendar}
        label={t('common.date')}
        value={formats.dayOf(visit.startAt, timezone)}
      />
      <InfoRow
        icon={Clock}
        label={t('common.time')}
        value={formats.timeSpan(visit, timezone)}
      />
    </>
  );
}
