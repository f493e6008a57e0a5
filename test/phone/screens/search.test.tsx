import { screen } from '@testing-library/react-native';
import { signUpDentist, signUpPatient } from '../../support/people';
import { startApp, world } from '../support/app';
import { UnavailableMapView } from '../support/fakeDeviceViews';
import { gone, press, see, textsLike, type } from '../support/user';

const SEARCH_FIELD = 'Name, clinic or address';
const HOME = { lat: 46.77, lon: 23.6 };
const northOfHome = kilometres => ({
  lat: HOME.lat + kilometres / 111.195,
  lon: HOME.lon,
});

async function startAsPatient() {
  return startApp({ as: await signUpPatient(world) });
}

async function signUpNearAndFar() {
  await signUpDentist(world, {
    displayName: 'Dr. Zoe Near',
    ...northOfHome(2.3),
  });
  await signUpDentist(world, { displayName: 'Dr. Ana Far', ...northOfHome(8) });
}

describe('acceptance checks', () => {
  test('Search by clinic', async () => {
    await signUpDentist(world, { clinicName: 'Dinți Sănătoși' });
    await signUpDentist(world, { clinicName: 'OrtoPlus' });
    await startAsPatient();
    await see('OrtoPlus');

    await type(SEARCH_FIELD, 'dinti sanatosi');

    await gone('OrtoPlus');
    await see('Dinți Sănătoși');
  });

  test('Near me', async () => {
    await signUpNearAndFar();
    const { device } = await startAsPatient();
    device.location.moveTo(HOME);

    await press('Near me');

    await see('2.3 km');
    expect(textsLike(/ km$/)).toEqual(['2.3 km', '8.0 km']);
  });

  test('Location denied', async () => {
    await signUpNearAndFar();
    const { device } = await startAsPatient();
    device.location.failWith('denied');

    await press('Near me');

    await see('Enable location to see nearest dentists');
    await see('Dr. Ana Far');
    expect(textsLike(/^Dr\./)).toEqual(['Dr. Ana Far', 'Dr. Zoe Near']);
  });
});

describe('the list', () => {
  test('a search without results says so', async () => {
    await signUpDentist(world);
    await startAsPatient();

    await type(SEARCH_FIELD, 'Xilofon');

    await see('No dentists match');
  });

  test('the banner about a denied location leads to the phone’s settings', async () => {
    const { device } = await startAsPatient();
    device.location.failWith('denied');
    await press('Near me');

    await press('Open settings');

    expect(device.location.timesSettingsOpened).toBe(1);
  });

  test('a position that took too long can be asked for again', async () => {
    await signUpDentist(world, northOfHome(2.3));
    const { device } = await startAsPatient();
    device.location.failWith('timedOut');
    await press('Near me');
    await see('Finding your position took too long.');

    device.location.moveTo(HOME);
    await press('Try again');

    await see('2.3 km');
  });

  test('with nobody within 50 km, the search can be widened', async () => {
    await signUpDentist(world, northOfHome(60));
    const { device } = await startAsPatient();
    device.location.moveTo(HOME);
    await press('Near me');

    await press('Search everywhere');

    await see('Dr. Ioana Mureșan');
  });

  test('a Romanian phone gets Romanian dates', async () => {
    await signUpDentist(world, {
      workingHours: [{ weekday: 4, start: '09:00', end: '10:00' }],
    });

    await startApp({
      as: await signUpPatient(world, { language: 'ro' }),
      locale: 'ro-RO',
    });

    await see('Joi 09:00');
    await see('4 feb. 09:00');
  });
});

describe('the map', () => {
  test('a pin shows its dentist’s card', async () => {
    await signUpNearAndFar();
    await startAsPatient();
    await press('Map');

    await press('Dr. Zoe Near');

    expect(textsLike(/^Dr\./)).toEqual(['Dr. Zoe Near']);
  });

  test('dentists beyond the first page get their pins on request', async () => {
    await Promise.all(Array.from({ length: 20 }, () => signUpDentist(world)));
    await signUpDentist(world, { displayName: 'Dr. Zoe Last' });
    await startAsPatient();
    await press('Map');

    await press('Show more');

    await screen.findByLabelText('Dr. Zoe Last');
  });

  test('a map that can’t load leads back to the list', async () => {
    await signUpDentist(world);
    const { device } = await startAsPatient();
    device.MapView = UnavailableMapView;
    await press('Map');

    await press('Show the list');

    await see('Dr. Ioana Mureșan');
  });
});
