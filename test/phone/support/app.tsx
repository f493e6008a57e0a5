import { act, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState } from 'react-native';
import { App } from '../../../src/App';
import { startNetworkLink } from '../../support/networkLink';
import { startRemoteWorld, type RemoteWorld } from '../../support/remoteWorld';
import { createFakeDevice } from './fakeDevice';
import { gone, see } from './user';

// Importing this file gives a test file its own real server, emptied after every test.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

export let world: RemoteWorld;
let stopApp;
let consoleLines = [];
const appStateListeners = new Set();

beforeAll(async () => {
  world = await startRemoteWorld();
});

afterAll(() => world?.stop());

beforeEach(() => {
  // Replies and socket events arrive whenever the server sends them, which no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  consoleLines = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleLines.push(format(...parts)));
  }

  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await stopApp?.();
  stopApp = undefined;
  await world.reset();
  expect(consoleLines).toEqual([]);
});

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach(listener => listener(state)));
}

/** Starts the real app on a fake phone: as a visitor, or signed in `as` someone from support/people. */
export async function startApp({ as: person, locale = 'en-GB' } = {}) {
  const link = await startNetworkLink(world.url);
  const device = createFakeDevice({
    apiUrl: link.url,
    language: locale,
    clock: world.clock,
  });
  if (person) {
    await device.keychain.save(person.token);
  }

  async function launch() {
    const { unmount } = render(<App device={device} />);
    stopApp = () => {
      unmount();
      return link.stop();
    };
    await waitFor(() => screen.getAllByText(/./));
  }
  await launch();

  return {
    device,
    link,
    setAppState,
    /** The phone reads the server's clock. */
    setTime: world.setTime,
    async goOffline() {
      link.cut();
      device.network.setConnected(false);
      await see('Offline');
    },
    async goOnline() {
      link.restore();
      device.network.setConnected(true);
      await gone('Offline');
    },
    /** Keeps only what is in the phone's storage and keychain. */
    async restart() {
      screen.unmount();
      await launch();
    },
  };
}
