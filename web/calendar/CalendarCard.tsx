import { Card, LoadingOverlay } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { entriesOf, type Entry } from '@molaro/client/calendar/entries';
import { weekOf } from '@molaro/client/calendar/grid';
import { useMove } from '@molaro/client/calendar/useMove';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { visitTimeOf, type TimeDraft } from '@molaro/client/calendar/visitTime';
import { useCalendar } from '@molaro/client/queries/calendar';
import type { Block } from '@molaro/core/api/calendar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../common/ErrorState';
import { useToasts } from '../common/useToasts';
import classes from './CalendarCard.module.css';
import { CalendarFooter } from './CalendarFooter';
import { MoveDialog } from './MoveDialog';
import { RemoveBlockDialog } from './RemoveBlockDialog';
import { TimeGrid } from './TimeGrid';
import type { CalendarAddress } from './useCalendarAddress';

interface Props {
  address: CalendarAddress;
  onEmptyTime(draft: TimeDraft): void;
}

export function CalendarCard({ address, onEmptyTime }: Props) {
  const { t } = useTranslation();
  const toasts = useToasts();
  const { timezone } = useSchedule();
  const { date, view, days, showsCalledOff, change } = address;
  // A day loads its whole week, so its neighbours open at once, offline too.
  const calendar = useCalendar(view === 'day' ? weekOf(date) : days);
  const [openBlock, setOpenBlock] = useState<Block | null>(null);
  const mover = useMove({
    onMoved: () => toasts.showSuccess(t('calendar.move.done')),
    onRefused: reason =>
      toasts.showProblem(t('calendar.move.refused', { reason })),
  });
  const entries = useMemo(
    () => entriesOf(calendar.data, { showsCalledOff, move: mover.move }),
    [calendar.data, showsCalledOff, mover.move],
  );

  const open = useCallbackRef((entry: Entry) => {
    switch (entry.kind) {
      case 'appointment':
        return change({ appointment: entry.id, date });
      case 'block':
        return setOpenBlock(entry);
      case 'held':
        return onEmptyTime(visitTimeOf(entry, timezone));
    }
  });
  const book = useCallbackRef(onEmptyTime);
  const proposeMove = useCallbackRef(mover.propose);
  const showDay = useCallbackRef((day: string) =>
    change({ view: 'day', date: day }),
  );

  return (
    <Card pt={4} pb="xs">
      {!calendar.data && calendar.error ? (
        <ErrorState error={calendar.error} onRetry={calendar.refetch} />
      ) : (
        <div className={classes.frame} aria-busy={calendar.isPending}>
          <div className={classes.days} data-view={view}>
            <TimeGrid
              days={days}
              entries={entries}
              onOpen={open}
              onEmptyTime={book}
              onDrop={proposeMove}
              onDay={showDay}
            />
          </div>
          <LoadingOverlay visible={calendar.isPending} zIndex={10} />
        </div>
      )}
      <CalendarFooter address={address} />
      {mover.move && <MoveDialog move={mover.move} mover={mover} />}
      {openBlock && (
        <RemoveBlockDialog
          block={openBlock}
          onClose={() => setOpenBlock(null)}
        />
      )}
    </Card>
  );
}
