import { Stack, Text } from '@mantine/core';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import type { Appointment } from '@molaro/core/api/appointments';
import { Calendar, CalendarSync, Clock, Stethoscope } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../common/Fact';

interface Props {
  appointment: Appointment;
  /** More facts, above the reason. */
  children?: ReactNode;
}

export function AppointmentFacts({ appointment, children }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useCalendarWords();
  const { startAt, timezone, reason } = appointment;
  return (
    <Stack gap={6} flex={1}>
      <Fact icon={Calendar} label={t('common.date')}>
        {formats.dayOf(startAt, timezone)}
      </Fact>
      <Fact icon={Clock} label={t('common.time')}>
        {formats.timeSpan(appointment, timezone)}
      </Fact>
      <Fact icon={CalendarSync} label={t('calendar.movesFrom')}>
        {words.timeToReplace(appointment)}
      </Fact>
      <Fact icon={Stethoscope} label={t('calendar.visitType')}>
        {words.visitType(appointment)}
      </Fact>
      {children}
      {reason && (
        <Text size="sm" bg={palette.inset} px="sm" py="xs" mt={4} bdrs="sm">
          {reason}
        </Text>
      )}
    </Stack>
  );
}
