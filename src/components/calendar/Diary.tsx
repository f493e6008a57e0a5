import { entriesOf, type Entry } from '@molaro/client/calendar/entries';
import { weekOf } from '@molaro/client/calendar/grid';
import { useMove } from '@molaro/client/calendar/useMove';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { visitTimeOf, type TimeDraft } from '@molaro/client/calendar/visitTime';
import { useCalendar } from '@molaro/client/queries/calendar';
import type { Block } from '@molaro/core/api/calendar';
import { consecutiveDates } from '@molaro/core/clinicTime';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimation, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { useToast } from '../common/Toast';
import { MoveDialog } from './MoveDialog';
import { RemoveBlockDialog } from './RemoveBlockDialog';
import { TimeGrid } from './TimeGrid';

// The preset would also animate the removal of the dialog, which closes in the same frame.
const SPRING_BACK = {
  duration: 500,
  update: { type: 'spring', springDamping: 0.7 },
} as const;

interface Props {
  date: string;
  time: string | undefined;
  isWeek: boolean;
  showsCalledOff: boolean;
}

/** The grid with its data, and all that a tap or a drop on it leads to. */
export const Diary = memo(function Diary({
  date,
  time,
  isWeek,
  showsCalledOff,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { timezone } = useSchedule();
  // A day loads its whole week, so its neighbours open at once, offline too.
  const week = weekOf(date);
  const query = useCalendar(week);
  const [openBlock, setOpenBlock] = useState<Block | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const mover = useMove({
    onMoved: () => {
      setRefusal(null);
      toast(t('calendar.move.done'));
    },
    onRefused: reason => {
      LayoutAnimation.configureNext(SPRING_BACK);
      setRefusal(t('calendar.move.refused', { reason }));
    },
  });
  const book = (draft: TimeDraft) =>
    navigation.navigate('NewAppointment', draft);

  function open(entry: Entry) {
    switch (entry.kind) {
      case 'appointment':
        return navigation.navigate('DentistAppointment', {
          appointmentId: entry.id,
        });
      case 'block':
        return setOpenBlock(entry);
      case 'held':
        return book(visitTimeOf(entry, timezone));
    }
  }

  return (
    <>
      {refusal !== null && (
        <View style={styles.refusal}>
          <Notice
            tone="danger"
            text={refusal}
            action={{
              label: t('common.close'),
              onPress: () => setRefusal(null),
            }}
          />
        </View>
      )}
      <QueryView query={query} compact>
        {calendar => (
          <TimeGrid
            dates={isWeek ? consecutiveDates(week.from, 7) : [date]}
            focus={{ date, time }}
            entries={entriesOf(calendar, { showsCalledOff, move: mover.move })}
            onOpen={open}
            onEmptyTime={book}
            onDrop={mover.propose}
          />
        )}
      </QueryView>
      {mover.move && <MoveDialog move={mover.move} mover={mover} />}
      {openBlock && (
        <RemoveBlockDialog
          block={openBlock}
          onClose={() => setOpenBlock(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  refusal: { padding: spacing.small },
});
