import { ActionIcon, Button, Group, SegmentedControl } from '@mantine/core';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useIsOffline } from '@molaro/client/state/clientState';
import { addDays } from '@molaro/core/clinicTime';
import { Ban, ChevronLeft, ChevronRight, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../common/PageHeader';
import { calendarViews, type CalendarAddress } from './useCalendarAddress';

interface Props {
  address: CalendarAddress;
  onBlock(): void;
  onBook(): void;
}

export function CalendarHeader({ address, onBlock, onBook }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOffline = useIsOffline();
  const { date, view, days, change } = address;
  const isDay = view === 'day';
  const step = isDay ? 1 : 7;
  const title = isDay
    ? `${formats.weekday(date)}, ${formats.fullDate(date)}`
    : `${formats.dateSpan(days.from, days.to)} ${days.to.slice(0, 4)}`;

  return (
    <PageHeader
      title={title}
      actions={
        <>
          <Button
            variant="outline"
            leftSection={<Ban size={18} />}
            disabled={isOffline}
            onClick={onBlock}
          >
            {t('calendar.block.action')}
          </Button>
          <Button
            leftSection={<Plus size={18} />}
            disabled={isOffline}
            onClick={onBook}
          >
            {t('calendar.newAppointment')}
          </Button>
        </>
      }
    >
      <Group gap={0} bg="white" bdrs="xl" wrap="nowrap">
        <ActionIcon
          radius="xl"
          aria-label={t(isDay ? 'calendar.previousDay' : 'common.previousWeek')}
          onClick={() => change({ date: addDays(date, -step) })}
        >
          <ChevronLeft size={20} />
        </ActionIcon>
        <Button
          variant="subtle"
          size="sm"
          px={4}
          miw={44}
          onClick={() => change({ date: null })}
        >
          {t('formats.today')}
        </Button>
        <ActionIcon
          radius="xl"
          aria-label={t(isDay ? 'calendar.nextDay' : 'common.nextWeek')}
          onClick={() => change({ date: addDays(date, step) })}
        >
          <ChevronRight size={20} />
        </ActionIcon>
      </Group>
      <SegmentedControl
        aria-label={t('calendar.view')}
        value={view}
        onChange={chosen => change({ view: chosen })}
        data={calendarViews.map(value => ({
          value,
          label: t(`calendar.views.${value}`),
        }))}
      />
    </PageHeader>
  );
}
