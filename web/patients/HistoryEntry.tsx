import { Anchor, Group, Stack, Text } from '@mantine/core';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useFormats } from '@molaro/client/formats/useFormats';
import type { Appointment } from '@molaro/core/api/appointments';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { StatusChip } from '../common/StatusChip';
import { paths } from '../routes/paths';
import classes from './HistoryEntry.module.css';

export function HistoryEntry({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useCalendarWords();
  const { id, startAt, timezone, reason, cancelReason, dentistNote } =
    appointment;
  const ending =
    words.ending(appointment) ?? (cancelReason && t('patients.declineNote'));
  const summary = [
    formats.timeSpan(appointment, timezone),
    words.visitType(appointment),
  ];

  return (
    <Stack component="article" gap={6} className={classes.entry}>
      <Group justify="space-between" align="flex-start" wrap="nowrap">
        <div>
          <Anchor component={Link} to={paths.appointment(id)} fw={600} py="xs">
            {formats.dayOf(startAt, timezone)}
          </Anchor>
          <Text size="sm" c="dimmed">
            {summary.filter(Boolean).join(' · ')}
          </Text>
        </div>
        <StatusChip status={appointment.status} />
      </Group>
      {reason && <Remark label={t('patients.reason')} text={reason} />}
      {ending && <Remark label={ending} text={cancelReason} />}
      {dentistNote && (
        <div className={classes.note}>
          <Remark label={t('patients.privateNote')} text={dentistNote} />
        </div>
      )}
    </Stack>
  );
}

function Remark({ label, text }: { label: string; text: string | null }) {
  return (
    <Text size="sm">
      <Text span inherit c="dimmed">
        {text ? `${label}: ` : label}
      </Text>
      <span className={classes.typed}>{text}</span>
    </Text>
  );
}
