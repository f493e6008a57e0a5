import type { Move, Times } from '@molaro/client/calendar/entries';
import { LONG_PRESS } from '@molaro/client/calendar/grid';
import { useClient } from '@molaro/client/clientContext';
import { useIsOffline } from '@molaro/client/state/clientState';
import { allowedActions } from '@molaro/core/appointmentRules';
import { clinicDateOf } from '@molaro/core/clinicTime';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import { timesAfterDrag, type Grid, type Tile } from './gridLayout';
import type { EdgeScroll } from './useEdgeScroll';

/** All of a drag's state stays in its tile, so the grid is not drawn again until the drop. */
export function useTileDrag(
  tile: Tile,
  grid: Grid,
  edgeScroll: EdgeScroll,
  onDrop: (move: Move) => void,
) {
  const { entry } = tile;
  const { clock } = useClient();
  const isOffline = useIsOffline();
  const [offset] = useState(() => new Animated.ValueXY());
  const [target, setTarget] = useState<Times | null>(null);
  // A visit across midnight is dragged by its first part.
  const startsHere =
    clinicDateOf(entry.startAt, grid.schedule.timezone) ===
    grid.dates[tile.day];
  const canMove =
    entry.kind === 'appointment' &&
    allowedActions(entry, 'dentist', clock.now()).reschedule;

  // A tile that goes mid-drag, because its patient has cancelled, never hears the finger lift.
  const abandon = useEffectEvent(() => {
    if (target) {
      edgeScroll.stop();
    }
  });
  useEffect(() => () => abandon(), []);

  const distanceOf = (drag: PanGestureActiveEvent) => ({
    x: grid.dates.length > 1 ? drag.translationX : 0,
    y: drag.translationY + edgeScroll.distance(),
  });

  function follow(drag: PanGestureActiveEvent) {
    const to = timesAfterDrag(tile, distanceOf(drag), grid);
    offset.setValue(distanceOf(drag));
    setTarget(shown => (shown?.startAt === to.startAt ? shown : to));
  }

  const gesture = usePanGesture({
    testID: `drag-${entry.id}`,
    enabled: canMove && startsHere && !isOffline,
    activateAfterLongPress: LONG_PRESS,
    onActivate: () => {
      edgeScroll.start();
      setTarget(entry);
    },
    onUpdate: drag => {
      follow(drag);
      edgeScroll.follow(drag, () => follow(drag));
    },
    onDeactivate: drag => {
      const to = timesAfterDrag(tile, distanceOf(drag), grid);
      if (canMove && !drag.canceled && to.startAt !== entry.startAt) {
        onDrop({ appointment: entry, to });
      }
      edgeScroll.stop();
      setTarget(null);
      offset.setValue({ x: 0, y: 0 });
    },
  });

  return { gesture, offset, target };
}
