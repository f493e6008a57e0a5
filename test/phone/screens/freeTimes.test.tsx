import { timeoutManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { walkInVisit } from '../../support/visits';
import { startApp, world } from '../support/app';
import {
  chooseToday,
  MONDAY_MORNINGS,
  openCalendar,
  sendRequest,
  shownTimes,
} from '../support/bookingSteps';
import { gone, press, see } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world, { workingHours: MONDAY_MORNINGS }),
    signUpPatient(world),
  ]);
});

test('the next week opens on its first free day, without the times that are taken', async () => {
  await walkInVisit(dentist, '2027-02-01 09:30');
  await startApp({ as: patient });
  await openCalendar();

  await press('Next week');

  await screen.findByLabelText('Mon, 1 Feb, 09:00');
  expect(shownTimes()).toEqual(['09:00', '10:00', '10:30', '11:00', '11:30']);
});

test('a day without free times leads to the next one that has some', async () => {
  await ok(
    dentist.post('/blocks', {
      startAt: at('2027-01-25 09:00'),
      endAt: at('2027-03-07 09:00'),
    }),
  );
  await startApp({ as: patient });
  await openCalendar();

  await press('Next free day: Mon, 8 Mar');

  await screen.findByLabelText('Mon, 8 Mar, 09:00');
});

test('a time taken while the app was in the background is gone on return', async () => {
  const app = await startApp({ as: patient });
  await openCalendar();
  await see('11:00');
  app.setAppState('background');
  await walkInVisit(dentist, '2027-01-25 11:00');

  app.setAppState('active');

  await gone('11:00');
});

test('a time that someone else takes is gone fifteen seconds later', async () => {
  const repeat = jest.spyOn(timeoutManager, 'setInterval');
  await startApp({ as: patient });
  await openCalendar();
  await see('11:00');
  await walkInVisit(dentist, '2027-01-25 11:00');
  const [refetch, interval] = repeat.mock.lastCall;

  refetch();

  expect(interval).toBe(15_000);
  await gone('11:00');
});

describe('visit types', () => {
  beforeEach(async () => {
    await ok(
      dentist.post('/visit-types', {
        name: 'Root canal',
        minutes: 90,
        price: 500,
      }),
    );
    await walkInVisit(dentist, '2027-01-25 09:30');
    await startApp({ as: patient });
  });

  async function pickRootCanal() {
    await press('Standard visit');
    await press('Root canal');
  }

  test('the calendar offers only the starts at which the whole visit fits', async () => {
    await openCalendar();

    await pickRootCanal();

    await see('10:00');
    expect(shownTimes()).toEqual(['10:00', '10:30']);
  });

  test('the appointment gets the type’s length and price', async () => {
    await chooseToday('10:00');

    await pickRootCanal();
    await sendRequest();

    await see('10:00 – 11:30');
    await see('Root canal · 500 lei');
  });

  test('the form says when a type doesn’t fit the chosen time', async () => {
    await chooseToday('09:00');

    await pickRootCanal();

    await see('This type of visit doesn’t fit at this time.');
  });
});
