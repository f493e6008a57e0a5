import type {
  DeviceServices,
  DeviceStorage,
  LocationResult,
} from '../../../src/services/deviceServices';
import { createBannerNotifications } from './bannerNotifications';
import { DrawnMapView } from './DrawnMapView';
import { HtmlDateTimePicker } from './HtmlDateTimePicker';

const TOKEN_KEY = 'keychain';

const storage: DeviceStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** The browser standing in for a phone. */
export function createPreviewDevice(options: {
  apiUrl: string;
}): DeviceServices {
  return {
    settings: { apiUrl: options.apiUrl, locale: navigator.language },
    clock: { now: () => new Date() },
    storage,
    keychain: {
      read: () => storage.getItem(TOKEN_KEY),
      save: token => storage.setItem(TOKEN_KEY, token),
      clear: () => storage.removeItem(TOKEN_KEY),
    },
    network: { subscribe: subscribeToNetwork },
    location: {
      locate,
      openSettings: async () => alert('A phone opens its settings here.'),
    },
    notifications: createBannerNotifications(),
    crashReports: { setUserId() {}, report: error => reportError(error) },
    MapView: DrawnMapView,
    DateTimePicker: HtmlDateTimePicker,
  };
}

function subscribeToNetwork(onChange: () => void) {
  window.addEventListener('online', onChange);
  window.addEventListener('offline', onChange);
  return () => {
    window.removeEventListener('online', onChange);
    window.removeEventListener('offline', onChange);
  };
}

function locate(): Promise<LocationResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          position: { lat: coords.latitude, lon: coords.longitude },
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      { timeout: 10_000 },
    );
  });
}
