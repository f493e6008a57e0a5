import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import type { Appointment } from '@molaro/core/api/appointments';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeRows } from '../common/DateTimeRows';
import { Divider } from '../common/Divider';
import { InfoRow } from '../common/InfoRow';
import { InsetNote } from '../common/InsetNote';
import { PersonRow } from '../common/PersonRow';

interface Props {
  appointment: Appointment;
  /** More rows, above the reason. */
  children?: ReactNode;
}

export function AppointmentSummary({ appointment, children }: Props) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const { patient, timezone, reason } = appointment;
  const timeToReplace = words.timeToReplace(appointment);
  const visitType = words.visitType(appointment);
  return (
    <>
      <PersonRow name={words.name(patient)} detail={words.history(patient)} />
      <Divider />
      <View>
        <DateTimeRows visit={appointment} timezone={timezone} />
        {timeToReplace !== null && (
          <InfoRow
            icon={CalendarSync}
            label={t('calendar.movesFrom')}
            value={timeToReplace}
          />
        )}
        {visitType !== null && (
          <InfoRow
            icon={Stethoscope}
            label={t('calendar.visitType')}
            value={visitType}
          />
        )}
        {children}
      </View>
      {reason !== null && <InsetNote text={reason} />}
    </>
  );
}
