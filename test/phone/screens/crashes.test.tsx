import { signUpDentist, signUpPatient } from '../../support/people';
import { startApp, world } from '../support/app';
import { press, see } from '../support/user';

describe('a screen that crashes', () => {
  const crash = new Error('The map broke');

  async function crashOnTheMap(patient) {
    await signUpDentist(world);
    const { device } = await startApp({ as: patient });
    device.MapView = () => {
      throw crash;
    };
    // React logs what an error boundary catches.
    console.error.mockImplementation(() => {});
    await press('Map');
    await see('Something went wrong');
    return device;
  }

  test('it is reported under the user’s id', async () => {
    const patient = await signUpPatient(world);

    const { crashReports } = await crashOnTheMap(patient);

    expect(crashReports).toMatchObject({ userId: patient.id, errors: [crash] });
  });

  test('it offers a way back', async () => {
    await crashOnTheMap(await signUpPatient(world));

    await press('Back to the start');

    await see('Dr. Ioana Mureșan');
  });
});
