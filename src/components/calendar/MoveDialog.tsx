import type { Move } from '@molaro/client/calendar/entries';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import type { Mover } from '@molaro/client/calendar/useMove';
import { useIsOffline } from '@molaro/client/state/clientState';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';
import { InsetNote } from '../common/InsetNote';

export function MoveDialog({ move, mover }: { move: Move; mover: Mover }) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const isOffline = useIsOffline();
  return (
    <Dialog
      visible
      icon={CalendarClock}
      title={t('calendar.move.title')}
      message={words.moveNotice(move.appointment)}
      confirmLabel={t('calendar.move.confirm')}
      disabled={isOffline}
      busy={mover.isSaving}
      onConfirm={() => mover.confirm(move)}
      onClose={mover.dismiss}
    >
      <InsetNote
        label={t('calendar.move.from')}
        text={words.period(move.appointment)}
      />
      <InsetNote label={t('calendar.move.to')} text={words.period(move.to)} />
    </Dialog>
  );
}
