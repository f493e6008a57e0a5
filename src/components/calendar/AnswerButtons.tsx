import { answersTo, type Decisions } from '@molaro/client/calendar/decisions';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import type { Appointment } from '@molaro/core/api/appointments';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface Props {
  appointment: Appointment;
  decisions: Decisions;
}

export function AnswerButtons({ appointment, decisions }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const answers = answersTo(appointment, useNow());
  if (answers.length === 0) {
    return null;
  }
  return (
    <ButtonRow equal>
      {answers.map(({ status, isMain }) => (
        <Button
          key={status}
          compact
          variant={isMain ? 'filled' : 'outlined'}
          label={t(`calendar.decisions.${status}.action`)}
          disabled={isOffline}
          busy={isMain && decisions.acceptingId === appointment.id}
          onPress={() => decisions.decide(appointment, status)}
        />
      ))}
    </ButtonRow>
  );
}
