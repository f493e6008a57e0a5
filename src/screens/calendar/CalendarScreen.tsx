import { weekOf } from '@molaro/client/calendar/grid';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { palette } from '@molaro/client/palette';
import { useNow } from '@molaro/client/useNow';
import { addDays, clinicDateOf } from '@molaro/core/clinicTime';
import { workingIntervalsOn } from '@molaro/core/slots';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClinicPicker } from '../../components/calendar/ClinicPicker';
import { Diary } from '../../components/calendar/Diary';
import { FloatingButtons } from '../../components/calendar/FloatingButtons';
import { OptionsSheet } from '../../components/calendar/OptionsSheet';
import { WeekHeading } from '../../components/calendar/WeekHeading';
import { Screen } from '../../components/common/Screen';
import { TopTabs } from '../../components/common/TopTabs';
import { WeekStrip } from '../../components/common/WeekStrip';
import type { DentistTabRoutes } from '../../routes/routeList';
import { radii, spacing } from '../../styles/measures';

const views = ['day', 'week'] as const;
type CalendarView = (typeof views)[number];

export function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<DentistTabRoutes, 'Calendar'>) {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const today = clinicDateOf(useNow(), schedule.timezone);
  const [view, setView] = useState<CalendarView>('day');
  const [showsCalledOff, setShowsCalledOff] = useState(false);
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { date = today, time } = route.params ?? {};
  const week = weekOf(date);
  const isWeek = view === 'week';
  const showsToday = isWeek ? week.from === weekOf(today).from : date === today;

  const goTo = (next: string | undefined) =>
    navigation.setParams({ date: next, time: undefined });
  const paging = {
    from: week.from,
    onPrevious: () => goTo(addDays(date, -7)),
    onNext: () => goTo(addDays(date, 7)),
    onGoToDate: () => setIsPickingDate(true),
  };

  function openDay(day: string) {
    goTo(day);
    setView('day');
  }

  return (
    <Screen>
      <TopTabs<CalendarView>
        tabs={views.map(value => ({
          value,
          label: t(`calendar.views.${value}`),
        }))}
        selected={view}
        onSelect={setView}
      />
      {!isWeek && (
        <View style={styles.strip}>
          <WeekStrip
            {...paging}
            selected={date}
            onSelect={goTo}
            isQuiet={day => workingIntervalsOn(day, schedule).length === 0}
          />
        </View>
      )}
      <View style={[styles.sheet, isWeek ? styles.weekSheet : styles.daySheet]}>
        {isWeek && <WeekHeading {...paging} today={today} onSelect={openDay} />}
        <Diary
          date={date}
          time={time}
          isWeek={isWeek}
          showsCalledOff={showsCalledOff}
        />
      </View>
      <FloatingButtons
        date={date}
        onToday={showsToday ? undefined : () => goTo(undefined)}
        onOptions={() => setHasOptionsOpen(true)}
      />
      {hasOptionsOpen && (
        <OptionsSheet
          date={date}
          showsCalledOff={showsCalledOff}
          onShowCalledOff={setShowsCalledOff}
          onClose={() => setHasOptionsOpen(false)}
        />
      )}
      {isPickingDate && (
        <ClinicPicker
          mode="date"
          value={date}
          onChange={goTo}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: palette.card },
  daySheet: {
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.small,
    paddingTop: spacing.small,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  // Seven columns need the whole width to stay wide enough for a thumb.
  weekSheet: {
    paddingRight: spacing.tiny,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
});
