import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';
import { createLocation } from './location';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const location = createLocation();

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(succeed =>
    succeed({ coords: { latitude: 46.77, longitude: 23.6 } }),
  );
});

test('with permission, the position is found', async () => {
  expect(await location.locate()).toEqual({
    status: 'found',
    position: { lat: 46.77, lon: 23.6 },
  });
});

test('the narrowest permission of the platform is asked for', async () => {
  await location.locate();
  expect(request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }),
  );
});

test('the phone has ten seconds to give a position under a minute old', async () => {
  await location.locate();
  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({ timeout: 10_000, maximumAge: 60_000 });
});

test.each(['denied', 'blocked'])(
  'a %s permission reads no position',
  async answer => {
    request.mockResolvedValue(answer);
    expect(await location.locate()).toEqual({ status: 'denied' });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  },
);

test('a permission prompt that fails leaves the position unavailable', async () => {
  request.mockRejectedValue(new Error('No activity'));
  expect(await location.locate()).toEqual({ status: 'unavailable' });
});

test.each([
  ['TIMEOUT', 'timedOut'],
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
])('the error %s is reported as %s', async (name, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_succeed, fail) =>
    fail({ ...ERROR_CODES, code: ERROR_CODES[name] }),
  );
  expect(await location.locate()).toEqual({ status });
});

test("the system settings open on the app's own page", async () => {
  await location.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
