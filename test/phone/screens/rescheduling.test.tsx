import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import * as gridLayout from '../../../src/components/calendar/gridLayout';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import {
  confirmedVisit,
  reload,
  setStatus,
  span,
  walkInVisit,
} from '../../support/visits';
import { startApp, world } from '../support/app';
import { pickDateTime } from '../support/fakeDeviceViews';
import { gone, press, see } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

// The grid's measures on the tests' phone.
const HOUR_HEIGHT = 92;
const DAY_WIDTH = 50;

function holdAndPull(visit, distance) {
  const finger = createGestureController(`drag-${visit.id}`);
  const pulled = { translationX: 0, translationY: 0, ...distance };
  act(() => finger.begin());
  act(() => finger.activate());
  act(() => finger.update(pulled));
  return { release: () => act(() => finger.end(pulled)) };
}

async function drag(visit, distance) {
  await screen.findByLabelText(/^Vlad Oprea/);
  holdAndPull(visit, distance).release();
}

test('a visit dragged in the week moves to that day and time', async () => {
  const visit = await walkInVisit(dentist, '2027-01-25 10:00');
  await startApp({ as: dentist });
  await press('Week');

  await drag(visit, {
    translationX: 2 * DAY_WIDTH,
    translationY: 1.5 * HOUR_HEIGHT,
  });
  await press('Move');

  await see('Appointment moved');
  expect(await reload(dentist, visit)).toMatchObject(span('2027-01-27 11:30'));
});

test('a refused move springs back and says why', async () => {
  const visit = await walkInVisit(dentist, '2027-01-25 10:00');
  await confirmedVisit(patient, dentist, '2027-01-25 11:00');
  await startApp({ as: dentist });

  await drag(visit, { translationY: HOUR_HEIGHT });
  await gone('10:00 · Confirmed · Walk-in');
  await press('Move');

  await see('Not moved. Slot no longer available');
  await see('10:00 · Confirmed · Walk-in');
});

test('a drag shows its time without laying the grid out again', async () => {
  const visit = await walkInVisit(dentist, '2027-01-25 10:00');
  await startApp({ as: dentist });
  await see('Vlad Oprea');
  const layOut = jest.spyOn(gridLayout, 'tilesOf');

  const finger = holdAndPull(visit, { translationY: HOUR_HEIGHT / 4 });

  expect(screen.getByText('10:15')).toBeOnTheScreen();
  expect(layOut).not.toHaveBeenCalled();
  finger.release();
  expect(layOut).toHaveBeenCalled();
});

describe('held at the bottom of the grid', () => {
  const GRID_HEIGHT = 400;
  const { getNativeScrollRef, scrollTo } = ScrollView.prototype;

  async function holdAtBottom(visit, hiddenHeight) {
    await startApp({ as: dentist });
    const tile = await screen.findByLabelText(/^Vlad Oprea/);
    fireEvent(tile, 'contentSizeChange', 0, GRID_HEIGHT + hiddenHeight);
    getNativeScrollRef.mockReturnValueOnce({
      measureInWindow: report => report(0, 0, 0, GRID_HEIGHT),
    });
    return holdAndPull(visit, {
      translationY: HOUR_HEIGHT,
      absoluteY: GRID_HEIGHT,
    });
  }

  test('a visit moves by as much as the grid scrolls under it', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');

    const finger = await holdAtBottom(visit, HOUR_HEIGHT);
    await waitFor(() =>
      expect(scrollTo).toHaveBeenLastCalledWith({
        y: HOUR_HEIGHT,
        animated: false,
      }),
    );
    finger.release();

    await see('Today, 25 January, 12:00 – 12:30');
  });

  test('a visit that is cancelled meanwhile stops the scrolling', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');
    const start = jest.spyOn(globalThis, 'setInterval');
    const stop = jest.spyOn(globalThis, 'clearInterval');
    await holdAtBottom(visit, HOUR_HEIGHT);
    const scrolling = start.mock.results.at(-1).value;

    await setStatus(dentist, visit, 'cancelled');

    await waitFor(() => expect(stop.mock.calls.flat()).toContain(scrolling));
  });
});

test('a visit moves to another week by editing', async () => {
  const visit = await walkInVisit(dentist, '2027-01-25 10:00');
  await startApp({ as: dentist });

  await press(/^Vlad Oprea/);
  await press('Change time');
  await press(/^Date,/);
  await pickDateTime(at('2027-03-29 12:00'));
  await press('14:00');
  await press('Move');

  await see('29 Mar – 4 Apr');
  expect(await reload(dentist, visit)).toMatchObject(span('2027-03-29 14:00'));
});
