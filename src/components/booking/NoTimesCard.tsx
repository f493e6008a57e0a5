import { useFormats } from '@molaro/client/formats/useFormats';
import { useNextFreeDay } from '@molaro/client/queries/dentists';
import type { Dentist, SlotsQuery } from '@molaro/core/api/dentists';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MessageButton } from './MessageButton';

interface Props {
  dentist: Dentist;
  query: SlotsQuery;
  onJump(date: string): void;
}

export function NoTimesCard({ dentist, query, onJump }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { data: nextFreeDay } = useNextFreeDay(dentist.id, query);
  return (
    <Card>
      <AppText variant="strong" colour="heading" centred>
        {t('booking.noTimesThatDay')}
      </AppText>
      {nextFreeDay === null && (
        <>
          <AppText variant="small" colour="secondary" centred>
            {t('booking.noLaterTimes')}
          </AppText>
          <MessageButton dentistId={dentist.id} />
        </>
      )}
      {nextFreeDay && (
        <Button
          label={t('booking.nextFreeDay', {
            day: `${formats.weekday(nextFreeDay)}, ${formats.shortDate(nextFreeDay)}`,
          })}
          onPress={() => onJump(nextFreeDay)}
        />
      )}
    </Card>
  );
}
