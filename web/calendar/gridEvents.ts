import type { EventApi, EventInput } from '@fullcalendar/react';
import {
  coloursOf,
  type Entry,
  type Times,
} from '@molaro/client/calendar/entries';
import type { TimeDraft } from '@molaro/client/calendar/visitTime';
import { allowedActions } from '@molaro/core/appointmentRules';
import { clinicDateOf, clinicTimeOf } from '@molaro/core/clinicTime';
import { intervalOf } from '@molaro/core/intervals';
import { gridSlotsOn, type Schedule } from '@molaro/core/slots';
import { toIsoString } from '@molaro/core/time';
import classes from './TimeGrid.module.css';

export function toEvent(
  entry: Entry,
  now: Date,
  isOffline: boolean,
): EventInput {
  const { fill, stripe } = coloursOf(entry);
  return {
    id: entry.id,
    start: entry.startAt,
    end: entry.endAt,
    color: fill,
    contrastColor: stripe,
    className: classes[entry.kind],
    editable:
      !isOffline &&
      entry.kind === 'appointment' &&
      allowedActions(entry, 'dentist', now).reschedule,
    extendedProps: { entry },
  };
}

export function entryOf(event: EventApi): Entry {
  return event.extendedProps.entry;
}

/** Where FullCalendar has an event or a selection now. Its strings carry the clinic's offset. */
export function timesOnGrid({
  startStr,
  endStr,
}: {
  startStr: string;
  endStr: string;
}): Times {
  return { startAt: toIsoString(startStr), endAt: toIsoString(endStr) };
}

/** A click anywhere in a slot means the slot's start, or the end of a visit that runs into it. */
export function startAround(
  clicked: Date,
  entries: Entry[],
  schedule: Schedule,
): TimeDraft {
  const instant = clicked.getTime();
  const date = clinicDateOf(instant, schedule.timezone);
  const slot = gridSlotsOn(date, schedule).find(
    ({ start, end }) => start <= instant && instant < end,
  );
  const earlierEnds = entries
    .map(entry => intervalOf(entry).end)
    .filter(end => end <= instant);
  const start = Math.max(slot?.start ?? instant, ...earlierEnds);
  return { date, time: clinicTimeOf(start, schedule.timezone) };
}
