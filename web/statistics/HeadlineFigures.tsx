import { Card, Group, Text, ThemeIcon } from '@mantine/core';
import { useFormats } from '@molaro/client/formats/useFormats';
import type { Statistics } from '@molaro/core/api/statistics';
import { daysBetween } from '@molaro/core/clinicTime';
import { CalendarDays, CalendarX, UserX, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NO_VALUE } from '../common/noValue';

export function HeadlineFigures({ statistics }: { statistics: Statistics }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { from, to, total, counts, cancellationRate } = statistics;

  return (
    <>
      <FigureCard
        icon={CalendarDays}
        label={t('common.appointments')}
        value={total}
        note={t('statistics.inDays', { count: daysBetween(from, to) + 1 })}
      />
      <FigureCard
        icon={CalendarX}
        label={t('statistics.cancellationRate')}
        value={
          cancellationRate === null
            ? NO_VALUE
            : formats.percentage(cancellationRate)
        }
        note={`${counts.cancelled} ${t('statistics.ofTotal', { count: total })}`}
      />
      <FigureCard
        icon={UserX}
        label={t('statistics.noShows')}
        value={counts.no_show}
        note={t('statistics.ofTotal', { count: total })}
      />
    </>
  );
}

interface FigureCardProps {
  icon: LucideIcon;
  label: string;
  value: number | string;
  note: string;
}

function FigureCard({ icon: Icon, label, value, note }: FigureCardProps) {
  return (
    <Card role="group" aria-label={label}>
      <Group wrap="nowrap" align="flex-start" justify="space-between" gap="xs">
        <div>
          <Text size="sm" fw={500}>
            {label}
          </Text>
          <Text fz={32} fw={700} lh={1.4} c="bright">
            {value}
          </Text>
        </div>
        <ThemeIcon variant="light" size={44}>
          <Icon size={22} />
        </ThemeIcon>
      </Group>
      <Text size="sm" c="dimmed">
        {note}
      </Text>
    </Card>
  );
}
