import type { Push } from '@molaro/core/api/socketEvents';
import type { Coordinates } from '@molaro/core/distance';
import type { Clock } from '@molaro/core/time';
import type {
  DeviceServices,
  LocationResult,
} from '../../../src/services/deviceServices';
import { createTapMailbox } from '../../../src/services/tapMailbox';
import { FakeDateTimePicker, FakeMapView } from './fakeDeviceViews';

interface Options {
  apiUrl: string;
  clock: Clock;
  language?: string;
}

/** A phone in memory. Render a second `<App>` with the same one to restart the app. */
export function createFakeDevice({ apiUrl, clock, language = 'en' }: Options) {
  return {
    settings: { apiUrl, locale: language },
    clock,
    storage: createFakeStorage(),
    keychain: createFakeKeychain(),
    network: createFakeNetwork(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    crashReports: createFakeCrashReports(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies DeviceServices;
}

function createFakeStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    async setItem(key: string, value: string) {
      entries.set(key, value);
    },
    async removeItem(key: string) {
      entries.delete(key);
    },
  };
}

function createFakeKeychain() {
  let saved: string | null = null;
  return {
    read: async () => saved,
    async save(token: string) {
      saved = token;
    },
    async clear() {
      saved = null;
    },
  };
}

function createFakeNetwork() {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** The API stays as reachable as it was. */
    reportChange() {
      listeners.forEach(listener => listener());
    },
  };
}

function createFakeLocation() {
  let result: LocationResult = { status: 'unavailable' };
  const location = {
    timesSettingsOpened: 0,
    async locate() {
      return result;
    },
    async openSettings() {
      location.timesSettingsOpened += 1;
    },
    moveTo(position: Coordinates) {
      result = { status: 'found', position };
    },
    failWith(status: 'denied' | 'timedOut' | 'unavailable') {
      result = { status };
    },
  };
  return location;
}

function createFakeNotifications() {
  const taps = createTapMailbox();
  const notifications = {
    /** The prompt is answered with yes, unless a test sets `denied` first. */
    permission: 'notAsked' as 'notAsked' | 'granted' | 'denied',
    displayed: [] as Push[],
    hasPermission: async () => notifications.permission === 'granted',
    async requestPermission() {
      if (notifications.permission === 'notAsked') {
        notifications.permission = 'granted';
      }
      return notifications.permission === 'granted';
    },
    async createChannels() {},
    async display(push: Push) {
      if (notifications.permission === 'granted') {
        notifications.displayed.push(push);
      }
    },
    onTap: taps.subscribe,
    async clear() {
      notifications.displayed = [];
      taps.clear();
    },
    /** A tap made before the app is rendered is a cold start. */
    tap: (push: Pick<Push, 'data'>) => taps.deliver(push.data),
  };
  return notifications;
}

function createFakeCrashReports() {
  const crashReports = {
    userId: null as string | null,
    errors: [] as unknown[],
    setUserId(id: string | null) {
      crashReports.userId = id;
    },
    report(error: unknown) {
      crashReports.errors.push(error);
    },
  };
  return crashReports;
}
