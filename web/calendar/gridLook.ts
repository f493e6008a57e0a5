import { joinClassNames, type CalendarOptions } from '@fullcalendar/react';
import { timeAt } from '@molaro/client/calendar/grid';
import classes from './TimeGrid.module.css';

/** Our own theme for FullCalendar: a class for each of its parts. */
export const gridLook: CalendarOptions = {
  height: '100%',
  expandRows: true,
  allDaySlot: false,
  slotDuration: '00:15',
  slotHeaderInterval: '01:00',
  // Given `Intl` options instead, FullCalendar builds a new formatter for every row.
  slotHeaderFormat: ({ date }) => timeAt(60 * date.hour + date.minute),
  slotMinHeight: 20,
  slotEventOverlap: false,
  eventMinHeight: 18,
  eventShortHeight: 34,
  dayHeaderAlign: 'center',
  dayHeaderInnerClass: ({ isToday }) =>
    joinClassNames(classes.dayName, isToday && classes.today),
  dayHeaderDividerClass: classes.headerRule,
  dayLaneClass: classes.day,
  // Lets the keyboard scroll a week that has no entry to focus.
  dayLaneDidMount: ({ el }) => el.setAttribute('tabindex', '0'),
  dayLaneInnerClass: classes.dayEntries,
  slotLaneClass: ({ isMinor }) =>
    joinClassNames(classes.slot, !isMinor && classes.hour),
  slotHeaderClass: classes.slot,
  slotHeaderInnerClass: classes.hourName,
  slotHeaderDividerClass: classes.axisRule,
  nonBusinessHoursClass: classes.closed,
  highlightClass: classes.selection,
  nowIndicatorLineClass: classes.now,
  columnEventClass: ({ isShort, isMirror, isSelected }) =>
    joinClassNames(
      classes.entry,
      isShort && classes.short,
      (isMirror || isSelected) && classes.lifted,
    ),
  columnEventInnerClass: classes.entryText,
  columnEventAfterClass: ({ isEndResizable }) =>
    isEndResizable && classes.resizer,
};
