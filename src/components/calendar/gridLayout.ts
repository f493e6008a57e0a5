import {
  isCalledOff,
  type Entry,
  type Times,
} from '@molaro/client/calendar/entries';
import {
  dragStepOf,
  partOn,
  timeAt,
  type DayPart,
} from '@molaro/client/calendar/grid';
import { timesOf, visitTimeOf } from '@molaro/client/calendar/visitTime';
import { addDays, minuteOfDay, weekdayOf } from '@molaro/core/clinicTime';
import { overlaps } from '@molaro/core/intervals';
import type { Schedule } from '@molaro/core/slots';

const CLOSED_CELL_MINUTES = 30;
const SHORTEST_TILE = 22;

export interface Grid {
  schedule: Schedule;
  dates: string[];
  hours: DayPart;
  minuteHeight: number;
  dayWidth: number;
}

/** An entry's part of one day. Parts that overlap share the day's width, in lanes. */
export interface Tile extends DayPart {
  entry: Entry;
  day: number;
  lane: number;
  lanes: number;
}

export function topOf(minute: number, { hours, minuteHeight }: Grid): number {
  return (minute - hours.start) * minuteHeight;
}

/** What can be tapped behind the entries: the dentist's slots, and half hours outside them. */
export function cellsOn(date: string, { schedule, hours }: Grid) {
  const ranges = schedule.workingHours
    .filter(range => range.weekday === weekdayOf(date))
    .map(({ start, end }) => ({
      start: minuteOfDay(start),
      end: minuteOfDay(end),
    }));
  const cells: (DayPart & { isClosed: boolean })[] = [];
  let start = hours.start;
  while (start < hours.end) {
    const range = ranges.find(open => open.start <= start && start < open.end);
    const openings = ranges
      .map(open => open.start)
      .filter(opening => opening > start);
    const end = range
      ? Math.min(start + schedule.slotMinutes, range.end)
      : Math.min(
          start + CLOSED_CELL_MINUTES - (start % CLOSED_CELL_MINUTES),
          ...openings,
        );
    cells.push({ start, end, isClosed: !range });
    start = end;
  }
  return cells;
}

export function tilesOf(entries: Entry[], grid: Grid): Tile[] {
  return grid.dates.flatMap((date, day) => {
    const tiles = entries.flatMap(entry => {
      const part = partOn(date, entry, grid.schedule.timezone);
      return part
        ? { ...drawnPart(part, grid), entry, day, lane: 0, lanes: 1 }
        : [];
    });
    return overlappingGroups(tiles).flatMap(shareWidth);
  });
}

/** Where a tile's appointment would be if it were dropped after this much dragging. */
export function timesAfterDrag(
  tile: Tile,
  drag: { x: number; y: number },
  grid: Grid,
): Times {
  const { schedule, hours, dates } = grid;
  const step = dragStepOf(schedule);
  const days = within(
    Math.round(drag.x / grid.dayWidth),
    -tile.day,
    dates.length - 1 - tile.day,
  );
  const minutes = Math.round(drag.y / grid.minuteHeight / step) * step;
  const visit = visitTimeOf(tile.entry, schedule.timezone);
  const time = timeAt(
    within(tile.start + minutes, hours.start, hours.end - step),
  );
  return timesOf(
    { ...visit, date: addDays(visit.date, days), time },
    schedule.timezone,
  );
}

function within(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

function drawnPart(part: DayPart, { hours, minuteHeight }: Grid): DayPart {
  const shortest = SHORTEST_TILE / minuteHeight;
  return {
    start: Math.max(part.start, hours.start),
    end: Math.max(Math.min(part.end, hours.end), part.start + shortest),
  };
}

function overlappingGroups(tiles: Tile[]): Tile[][] {
  const groups: Tile[][] = [];
  for (const tile of [...tiles].sort(
    (first, second) => first.start - second.start,
  )) {
    const group = groups.find(members =>
      members.some(member => overlaps(member, tile)),
    );
    if (group) {
      group.push(tile);
    } else {
      groups.push([tile]);
    }
  }
  return groups;
}

/** Live entries take the first lanes. */
function shareWidth(group: Tile[]): Tile[] {
  const liveFirst = [
    ...group.filter(tile => !isCalledOff(tile.entry)),
    ...group.filter(tile => isCalledOff(tile.entry)),
  ];
  const lanes: Tile[][] = [];
  for (const tile of liveFirst) {
    const freeLane = lanes.find(
      lane => !lane.some(other => overlaps(other, tile)),
    );
    if (freeLane) {
      freeLane.push(tile);
    } else {
      lanes.push([tile]);
    }
  }
  return lanes.flatMap((tiles, lane) =>
    tiles.map(tile => ({ ...tile, lane, lanes: lanes.length })),
  );
}
