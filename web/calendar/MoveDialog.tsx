import { Stack } from '@mantine/core';
import type { Move } from '@molaro/client/calendar/entries';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import type { Mover } from '@molaro/client/calendar/useMove';
import { useIsOffline } from '@molaro/client/state/clientState';
import { ArrowRight, CalendarClock, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Fact } from '../common/Fact';

export function MoveDialog({ move, mover }: { move: Move; mover: Mover }) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const isOffline = useIsOffline();
  return (
    <ConfirmDialog
      opened
      icon={CalendarClock}
      title={t('calendar.move.title')}
      message={words.moveNotice(move.appointment)}
      confirmLabel={t('calendar.move.confirm')}
      isDisabled={isOffline}
      isPending={mover.isSaving}
      onConfirm={() => mover.confirm(move)}
      onClose={mover.dismiss}
    >
      <Stack gap={6}>
        <Fact icon={Clock} label={t('calendar.move.from')}>
          {words.period(move.appointment)}
        </Fact>
        <Fact icon={ArrowRight} label={t('calendar.move.to')}>
          {words.period(move.to)}
        </Fact>
      </Stack>
    </ConfirmDialog>
  );
}
