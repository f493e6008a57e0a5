import { useFormats } from '@molaro/client/formats/useFormats';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

interface Props {
  currentStartAt: string;
  timezone: string;
}

export function MoveNotice({ currentStartAt, timezone }: Props) {
  const { t } = useTranslation();
  const time = useFormats().dayAndTime(currentStartAt, timezone);
  return <Notice text={t('booking.currentTimeStays', { time })} />;
}
