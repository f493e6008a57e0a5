import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { request } from 'react-native-permissions';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
// Welcome needs no server, and nothing can listen on port 0.
jest.mock('react-native-config', () => ({ API_URL: 'http://127.0.0.1:0' }));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [name, getRoot] = registerComponent.mock.lastCall;
const Root = getRoot();

test('the app registers under the name that the native projects start', () => {
  expect(name).toBe('Molaro');
});

test('notification taps are heard before anything renders', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('a first launch reaches Welcome without asking for any permission', async () => {
  render(<Root />);
  expect(
    await screen.findByText('Browse dentists', {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});
