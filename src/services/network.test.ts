import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('a lost connection is reported', () => {
  const onChange = jest.fn();
  createNetwork().subscribe(onChange);
  const [report] = NetInfo.addEventListener.mock.lastCall;

  report({ isConnected: false });

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('no outside address is polled', () => {
  createNetwork();
  const [options] = NetInfo.configure.mock.lastCall;
  expect(options.reachabilityShouldRun()).toBe(false);
});
