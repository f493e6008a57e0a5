import FullCalendar, {
  type DateSelectInfo,
  type EventChangeInfo,
} from '@fullcalendar/react';
import interactionPlugin from '@fullcalendar/react/interaction';
import romanian from '@fullcalendar/react/locales/ro';
import '@fullcalendar/react/skeleton.css';
import timeGridPlugin from '@fullcalendar/react/timegrid';
import type { Entry, Move } from '@molaro/client/calendar/entries';
import {
  dragStepOf,
  LONG_PRESS,
  openingMinuteOf,
  placeOf,
  timeAt,
  visibleHours,
} from '@molaro/client/calendar/grid';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { visitTimeOf, type TimeDraft } from '@molaro/client/calendar/visitTime';
import { useClient } from '@molaro/client/clientContext';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { DateRange } from '@molaro/core/api/dateRange';
import {
  addDays,
  clinicDateOf,
  consecutiveDates,
  daysBetween,
} from '@molaro/core/clinicTime';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryText } from './EntryText';
import { entryOf, startAround, timesOnGrid, toEvent } from './gridEvents';
import { gridLook } from './gridLook';

const MINUTES_ABOVE_NOW = 5 * 60;

const plugins = [timeGridPlugin, interactionPlugin];
const locales = [romanian];

interface Props {
  days: DateRange;
  entries: Entry[];
  onOpen(entry: Entry): void;
  onEmptyTime(draft: TimeDraft): void;
  onDrop(move: Move): void;
  onDay(date: string): void;
}

/** FullCalendar redraws every cell when any option changes, so hand in props that keep their identity. */
export const TimeGrid = memo(function TimeGrid({
  days,
  entries,
  onOpen,
  onEmptyTime,
  onDrop,
  onDay,
}: Props) {
  const { i18n } = useTranslation();
  const { clock } = useClient();
  const formats = useFormats();
  const isOffline = useIsOffline();
  const schedule = useSchedule();
  const { timezone, workingHours } = schedule;
  const dates = consecutiveDates(
    days.from,
    daysBetween(days.from, days.to) + 1,
  );
  const hours = visibleHours(dates, entries, schedule);
  const nowMinute =
    placeOf(clock.now(), { schedule, dates, hours })?.minute ?? 0;

  const events = useMemo(
    () => entries.map(entry => toEvent(entry, clock.now(), isOffline)),
    [entries, clock, isOffline],
  );
  const businessHours = useMemo(
    () =>
      workingHours.map(({ weekday, start, end }) => ({
        daysOfWeek: [weekday % 7],
        startTime: start,
        endTime: end,
      })),
    [workingHours],
  );

  function drop({ event, revert }: EventChangeInfo) {
    const entry = entryOf(event);
    const to = timesOnGrid(event);
    // Our entries decide where it is drawn: at the new time until the move is dismissed or refused.
    revert();
    if (entry.kind === 'appointment') {
      onDrop({ appointment: entry, to });
    }
  }

  function select(selection: DateSelectInfo) {
    selection.view.calendar.unselect();
    onEmptyTime(visitTimeOf(timesOnGrid(selection), timezone));
  }

  function dayName(day: Date) {
    const date = clinicDateOf(day, timezone);
    return `${formats.weekday(date)} ${Number(date.slice(8))}`;
  }

  return (
    <FullCalendar
      {...gridLook}
      plugins={plugins}
      locales={locales}
      locale={i18n.language}
      timeZone={timezone}
      now={clock.now}
      nowIndicator
      nowIndicatorSnap={false}
      initialView="timeGrid"
      visibleRange={{ start: days.from, end: addDays(days.to, 1) }}
      slotMinTime={timeAt(hours.start)}
      slotMaxTime={timeAt(hours.end)}
      scrollTime={timeAt(
        Math.max(
          openingMinuteOf(hours, schedule),
          nowMinute - MINUTES_ABOVE_NOW,
        ),
      )}
      snapDuration={timeAt(dragStepOf(schedule))}
      businessHours={businessHours}
      dayHeaderContent={({ date }) => dayName(date)}
      navLinks
      navLinkDayClick={day => onDay(clinicDateOf(day, timezone))}
      events={events}
      eventContent={({ event }) => (
        <EntryText entry={{ ...entryOf(event), ...timesOnGrid(event) }} />
      )}
      eventClick={({ event }) => onOpen(entryOf(event))}
      eventDrop={drop}
      eventResize={drop}
      longPressDelay={LONG_PRESS}
      selectable={!isOffline}
      selectMinDistance={5}
      select={select}
      dateClick={({ date }) =>
        !isOffline && onEmptyTime(startAround(date, entries, schedule))
      }
    />
  );
});
