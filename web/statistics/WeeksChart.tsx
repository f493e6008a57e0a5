import { Box, Card, Group, lighten, Text } from '@mantine/core';
import { useFormats } from '@molaro/client/formats/useFormats';
import { palette, statusColours } from '@molaro/client/palette';
import type { AppointmentStatus } from '@molaro/core/vocabulary';
import { useTranslation } from 'react-i18next';
import {
  Bar,
  BarChart,
  BarStack,
  CartesianGrid,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { StatusCountList } from '../common/StatusCountList';
import type { Week } from './useWeeks';

/** From the bottom up: time that is used, then time that was lost. */
const STACK: AppointmentStatus[] = [
  'completed',
  'confirmed',
  'requested',
  'no_show',
  'cancelled',
  'declined',
];

const axisLook = {
  axisLine: false,
  tickLine: false,
  tick: { fill: palette.secondary, fontSize: 12 },
};

// Declined and cancelled share a colour, which only a chip's label can tell apart.
function barColour(status: AppointmentStatus): string {
  return lighten(
    statusColours[status].stripe,
    status === 'declined' ? 0.7 : 0.3,
  );
}

export function WeeksChart({ weeks }: { weeks: Week[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <BarChart
        responsive
        width="100%"
        height={360}
        data={weeks}
        maxBarSize={44}
        margin={{ top: 12, right: 8 }}
        aria-label={t('statistics.perWeek')}
        desc={t('statistics.chartHint')}
      >
        <CartesianGrid vertical={false} stroke={palette.divider} />
        <XAxis
          {...axisLook}
          dataKey="firstDay"
          tickFormatter={formats.shortDate}
          minTickGap={16}
        />
        <YAxis {...axisLook} allowDecimals={false} width={32} />
        <Tooltip
          cursor={{ fill: palette.inset, stroke: 'none' }}
          content={({ label }) => (
            <WeekTooltip week={weeks.find(week => week.firstDay === label)} />
          )}
        />
        <BarStack radius={[6, 6, 0, 0]}>
          {STACK.map(status => (
            <Bar
              key={status}
              dataKey={`counts.${status}`}
              fill={barColour(status)}
              stroke={palette.card}
              isAnimationActive={false}
            />
          ))}
        </BarStack>
      </BarChart>
      <Group justify="center" mt="xs">
        {STACK.map(status => (
          <Group key={status} gap={6} fz="xs">
            <Box w={10} h={10} bdrs={3} bg={barColour(status)} />
            {t(`status.${status}`)}
          </Group>
        ))}
      </Group>
    </>
  );
}

function WeekTooltip({ week }: { week: Week | undefined }) {
  if (!week) {
    return null;
  }
  return (
    <Card role="status" withBorder padding="sm" w={240}>
      <Text size="sm" fw={600} c="bright" mb="xs">
        {week.name}
      </Text>
      <StatusCountList counts={week.counts} />
    </Card>
  );
}
