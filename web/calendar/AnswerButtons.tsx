import { Button, Group } from '@mantine/core';
import { answersTo, type Decisions } from '@molaro/client/calendar/decisions';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import type { Appointment } from '@molaro/core/api/appointments';
import { useTranslation } from 'react-i18next';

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
    <Group grow gap="xs">
      {answers.map(({ status, isMain }) => (
        <Button
          key={status}
          size="sm"
          px="xs"
          variant={isMain ? 'filled' : 'outline'}
          disabled={isOffline}
          loading={isMain && decisions.acceptingId === appointment.id}
          onClick={({ detail: clicks }) => {
            // The second click of a double one can land on the next card, which has moved up.
            if (clicks < 2) {
              decisions.decide(appointment, status);
            }
          }}
        >
          {t(`calendar.decisions.${status}.action`)}
        </Button>
      ))}
    </Group>
  );
}
