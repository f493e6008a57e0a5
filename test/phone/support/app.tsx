import { focusManager, timeoutManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState, Dimensions } from 'react-native';
import { App } from '../../../src/App';
import { startNetworkLink } from '../../support/networkLink';
import { startRemoteWorld, type RemoteWorld } from '../../support/remoteWorld';
import { createFakeDevice } from './fakeDevice';
import { eventually, gone, see } from './user';

// Importing this file gives the tests a real server, emptied after every test.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A closed app still has a save of its cache waiting, which must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const PHONE = { width: 394, height: 852, scale: 3, fontScale: 1 };

export let world: RemoteWorld;
let stopApp;
let consoleLines = [];
const appStateListeners = new Set();

beforeAll(async () => {
  // React records a stack for every element, and Jest asks for a hundred frames of each.
  Error.stackTraceLimit = 3;
  // React also times every component, and the preset's mock of this clock would record each call.
  performance.now = Date.now;
  Dimensions.set({ window: PHONE, screen: PHONE });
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
  focusManager.setFocused(true);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await stopApp?.();
  stopApp = undefined;
  await world.reset();
  jest.clearAllMocks();
  expect(consoleLines).toEqual([]);
});

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach(listener => listener(state)));
}

/**
 * The app connects after its first screen shows. It then refetches everything and registers for
 * pushes, which a test that began sooner would race.
 */
function untilConnected({ id }) {
  return eventually(async () =>
    expect(
      await world.sql('select from device_tokens where user_id = $1', [id]),
    ).not.toHaveLength(0),
  );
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

  function launch() {
    const { unmount } = render(<App device={device} />);
    stopApp = () => {
      unmount();
      return link.stop();
    };
  }
  launch();
  if (person?.user.role) {
    await untilConnected(person);
  }

  return {
    device,
    link,
    setAppState,
    /** The phone reads the server's clock. */
    setTime: world.setTime,
    async goOffline() {
      link.cut();
      device.network.reportChange();
      await see('Offline');
    },
    async goOnline() {
      link.restore();
      device.network.reportChange();
      await gone('Offline');
    },
    /** Keeps only what is in the phone's storage and keychain. */
    async restart() {
      screen.unmount();
      launch();
      await see(/./);
    },
  };
}
