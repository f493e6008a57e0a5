import { Linking, Platform } from 'react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { startApp, world } from '../support/app';
import { press, see } from '../support/user';

async function openPage() {
  await startApp({ as: await signUpPatient(world) });
  await press('Dr. Ioana Mureșan');
}

test('it lists the visit types with their prices', async () => {
  const dentist = await signUpDentist(world);
  await ok(
    dentist.post('/visit-types', {
      name: 'Scaling',
      minutes: 60,
      price: 300,
    }),
  );

  await openPage();

  await see('Scaling');
  await see('300 lei');
});

test('the phone number opens the dialler', async () => {
  await signUpDentist(world, { phone: '+40264123456' });
  await openPage();
  Linking.openURL.mockResolvedValueOnce();

  await press('Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+40264123456');
});

test('the address opens the phone’s own maps app', async () => {
  await signUpDentist(world, {
    clinicName: 'Orto & Co',
    lat: 46.77,
    lon: 23.6,
  });
  await openPage();
  Linking.openURL.mockResolvedValueOnce();

  await press('Open in maps');

  const links = {
    ios: 'maps://?ll=46.77,23.6&q=Orto%20%26%20Co',
    android: 'geo:46.77,23.6?q=46.77,23.6(Orto%20%26%20Co)',
  };
  expect(Linking.openURL).toHaveBeenLastCalledWith(links[Platform.OS]);
});

test('a phone that can’t make calls says so', async () => {
  await signUpDentist(world);
  await openPage();
  Linking.openURL.mockRejectedValueOnce(new Error('No dialler'));

  await press('Call');

  await see('This phone has no app that can open it.');
});
