import { dateField } from '@molaro/core/api/fields';
import { clinicDateOf, clinicTimeOf } from '@molaro/core/clinicTime';
import { intervalOf, overlaps } from '@molaro/core/intervals';
import { freeSlotsOn } from '@molaro/core/slots';
import { isActive } from '@molaro/core/vocabulary';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../formats/useFormats';
import { useCalendar } from '../queries/calendar';
import { useNow } from '../useNow';
import { entriesOf, type Entry } from './entries';
import { weekOf } from './grid';
import { useCalendarWords } from './useCalendarWords';
import { useSchedule } from './useSchedule';
import {
  durationChoices,
  timesOf,
  visitTimeSchema,
  type VisitTime,
} from './visitTime';

/** The date, time and duration of the form above, with what the calendar says about them. */
export function useVisitTimeFields(movedId?: string) {
  const schedule = useSchedule();
  const date = useController<VisitTime, 'date'>({ name: 'date' });
  const time = useController<VisitTime, 'time'>({ name: 'time' });
  const minutes = useController<VisitTime, 'minutes'>({ name: 'minutes' });
  const typed = {
    date: date.field.value,
    time: time.field.value,
    minutes: minutes.field.value,
  };
  return {
    date,
    time,
    minutes,
    durations: durationChoices(schedule.slotMinutes, typed.minutes),
    ...useAvailability(typed, movedId),
  };
}

function useAvailability(typed: VisitTime, movedId?: string) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useCalendarWords();
  const schedule = useSchedule();
  const { timezone } = schedule;
  const now = useNow();
  const date = dateField.safeParse(typed.date).data;
  const visit = visitTimeSchema.safeParse(typed).data;
  const calendar = useCalendar(
    weekOf(date ?? clinicDateOf(now, timezone)),
  ).data;

  const taken = entriesOf(calendar).filter(
    entry =>
      entry.kind !== 'appointment' ||
      (isActive(entry.status) && entry.id !== movedId),
  );
  const search = {
    schedule,
    now,
    busy: taken.map(intervalOf),
    visitMinutes: typed.minutes,
  };
  const clash =
    visit &&
    taken.find(entry =>
      overlaps(intervalOf(entry), intervalOf(timesOf(visit, timezone))),
    );

  function warningAbout(entry: Entry): string {
    switch (entry.kind) {
      case 'appointment':
        return t('calendar.overlaps.appointment', {
          name: words.name(entry.patient),
          time: formats.timeSpan(entry, timezone),
        });
      case 'block':
        return t('calendar.overlaps.block');
      case 'held':
        return t('calendar.overlaps.held', { name: entry.patientName });
    }
  }

  return {
    /** Undefined until that day is known. */
    freeTimes:
      date && calendar
        ? freeSlotsOn(date, search).map(slot =>
            clinicTimeOf(slot.start, timezone),
          )
        : undefined,
    warning: clash && warningAbout(clash),
  };
}
