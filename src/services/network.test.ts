import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function heardAfter(state) {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report(state);
  return listener;
}

test('a lost connection is reported', () => {
  expect(heardAfter({ isConnected: false })).toHaveBeenCalledWith(false);
});

test('an unknown state counts as connected, so that the API is tried', () => {
  expect(heardAfter({ isConnected: null })).toHaveBeenCalledWith(true);
});

test('no outside address is polled', () => {
  createNetwork();
  const [options] = NetInfo.configure.mock.lastCall;
  expect(options.reachabilityShouldRun()).toBe(false);
});
