import { timeAt } from '@molaro/client/calendar/grid';
import { span } from '../../../test/support/visits';
import { cellsOn, tilesOf, timesAfterDrag } from './gridLayout';

const grid = {
  schedule: {
    timezone: 'Europe/Bucharest',
    slotMinutes: 45,
    workingHours: [{ weekday: 6, start: '09:15', end: '11:00' }],
  },
  dates: ['2027-03-27', '2027-03-28'],
  hours: { start: 8 * 60, end: 12 * 60 },
  minuteHeight: 1,
  dayWidth: 50,
};

const visit = (time, minutes, status = 'confirmed') => ({
  kind: 'appointment',
  status,
  ...span(`2027-03-27 ${time}`, minutes),
});

test('the open cells start on the dentist’s own slots', () => {
  const open = cellsOn('2027-03-27', grid).filter(cell => !cell.isClosed);

  expect(open.map(cell => timeAt(cell.start))).toEqual([
    '09:15',
    '10:00',
    '10:45',
  ]);
});

test('a cancelled visit goes beside the live one that took its time', () => {
  expect(
    tilesOf([visit('10:00', 60, 'cancelled'), visit('10:30', 30)], grid),
  ).toMatchObject([
    { entry: { status: 'confirmed' }, lane: 0, lanes: 2 },
    { entry: { status: 'cancelled' }, lane: 1, lanes: 2 },
  ]);
});

test('visits that follow each other keep the whole width', () => {
  expect(tilesOf([visit('10:00', 30), visit('10:30', 30)], grid)).toMatchObject(
    [{ lanes: 1 }, { lanes: 1 }],
  );
});

test('a drag across the clock change keeps the clinic’s time', () => {
  const [tile] = tilesOf([visit('10:00', 30)], grid);

  expect(timesAfterDrag(tile, { x: 50, y: 0 }, grid)).toEqual(
    span('2027-03-28 10:00'),
  );
});

test('a drag stops at the edges of the grid', () => {
  const [tile] = tilesOf([visit('10:00', 30)], grid);

  expect(timesAfterDrag(tile, { x: -500, y: -500 }, grid)).toEqual(
    span('2027-03-27 08:00'),
  );
});
