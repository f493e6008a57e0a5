import type { Entry, Move } from '@molaro/client/calendar/entries';
import {
  hourBefore,
  openingMinuteOf,
  placeOf,
  visibleHours,
} from '@molaro/client/calendar/grid';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import type { TimeDraft } from '@molaro/client/calendar/visitTime';
import { useClient } from '@molaro/client/clientContext';
import { minuteOfDay } from '@molaro/core/clinicTime';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { sizes, spacing } from '../../styles/measures';
import { TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { EmptyGridHint } from './EmptyGridHint';
import { EntryTile } from './EntryTile';
import { FLOATING_BUTTONS_ROOM } from './FloatingButtons';
import { GridBackground } from './GridBackground';
import { tilesOf, topOf, type Grid } from './gridLayout';
import { AXIS_WIDTH, HourLines } from './HourLines';
import { NowLine } from './NowLine';
import { StatusLegend } from './StatusLegend';
import { useEdgeScroll } from './useEdgeScroll';

/** A slot, or half an hour of a longer one, is high enough for a thumb. */
const SLOT_HEIGHT = sizes.touch + 2;

interface Props {
  dates: string[];
  /** The grid scrolls to its time; without one, to now or to the opening. */
  focus: TimeDraft;
  entries: Entry[];
  onOpen(entry: Entry): void;
  onEmptyTime(draft: TimeDraft): void;
  onDrop(move: Move): void;
}

export function TimeGrid({
  dates,
  focus,
  entries,
  onOpen,
  onEmptyTime,
  onDrop,
}: Props) {
  const { t } = useTranslation();
  const { clock } = useClient();
  const schedule = useSchedule();
  const window = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const { scrollProps, edgeScroll } = useEdgeScroll(scroller);
  const [daysWidth, setDaysWidth] = useState(window.width - AXIS_WIDTH);
  const scale = Math.min(Math.max(window.fontScale, 1), TIGHT_FONT_SCALE);
  const grid: Grid = {
    schedule,
    dates,
    hours: visibleHours(dates, entries, schedule),
    minuteHeight: (SLOT_HEIGHT * scale) / Math.min(schedule.slotMinutes, 30),
    dayWidth: daysWidth / dates.length,
  };
  const tiles = tilesOf(entries, grid);

  const scrollToFocus = useEffectEvent(() => {
    const wanted = focus.time
      ? minuteOfDay(focus.time)
      : placeOf(clock.now(), grid)?.minute;
    const minute =
      wanted === undefined
        ? openingMinuteOf(grid.hours, schedule)
        : hourBefore(wanted);
    scroller.current?.scrollTo({
      y: Math.max(0, topOf(minute, grid)),
      animated: false,
    });
  });
  useEffect(
    () => scrollToFocus(),
    [focus.date, focus.time, grid.hours.start, daysWidth],
  );

  return (
    <View style={styles.fill}>
      <ScrollView ref={scroller} {...scrollProps}>
        <View style={styles.days}>
          <GridBackground grid={grid} onEmptyTime={onEmptyTime} />
          <HourLines grid={grid} />
          <View
            style={styles.entries}
            onLayout={({ nativeEvent }) =>
              setDaysWidth(nativeEvent.layout.width || daysWidth)
            }
          >
            {tiles.map(tile => (
              <EntryTile
                key={`${tile.entry.id} ${tile.day}`}
                tile={tile}
                edgeScroll={edgeScroll}
                grid={grid}
                onOpen={onOpen}
                onDrop={onDrop}
              />
            ))}
            <NowLine grid={grid} />
          </View>
        </View>
        <View style={styles.footer}>
          {dates.length > 1 && <StatusLegend entries={entries} />}
          <AppText variant="caption" colour="secondary" centred>
            {t('calendar.dragHint')}
          </AppText>
        </View>
      </ScrollView>
      {tiles.length === 0 && <EmptyGridHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  days: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  entries: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: 0,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.small,
    padding: spacing.gutter,
    paddingBottom: FLOATING_BUTTONS_ROOM,
  },
});
