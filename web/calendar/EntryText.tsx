import { VisuallyHidden } from '@mantine/core';
import type { Entry } from '@molaro/client/calendar/entries';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import classes from './TimeGrid.module.css';

export function EntryText({ entry }: { entry: Entry }) {
  const { title, state, detail, note, spoken } =
    useCalendarWords().entry(entry);
  return (
    <>
      <VisuallyHidden>{spoken}</VisuallyHidden>
      <div aria-hidden title={spoken} className={classes.title}>
        {title}
      </div>
      <div aria-hidden className={classes.line}>
        <span className={classes.wideOnly}>{detail}</span>
        <span className={classes.narrowOnly}>{state}</span>
      </div>
      <div aria-hidden className={classes.line}>
        {note}
      </div>
    </>
  );
}
