import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request,
} from 'react-native-permissions';
import type { DeviceLocation, LocationResult } from './deviceServices';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

// The library's defaults wait ten minutes and accept a position of any age.
const POSITION_OPTIONS = {
  timeout: 10_000,
  maximumAge: 60_000,
  enableHighAccuracy: false,
};

export function createLocation(): DeviceLocation {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return { locate, openSettings: () => openSettings('application') };
}

async function locate(): Promise<LocationResult> {
  const permission = await request(PERMISSION).catch(() => RESULTS.UNAVAILABLE);
  switch (permission) {
    case RESULTS.GRANTED:
    case RESULTS.LIMITED:
      return readPosition();
    case RESULTS.DENIED:
    case RESULTS.BLOCKED:
      return { status: 'denied' };
    case RESULTS.UNAVAILABLE:
      return { status: 'unavailable' };
  }
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          position: { lat: coords.latitude, lon: coords.longitude },
        }),
      error => resolve({ status: statusOf(error) }),
      POSITION_OPTIONS,
    );
  });
}

function statusOf(error: GeolocationError) {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'denied';
    case error.TIMEOUT:
      return 'timedOut';
    default:
      return 'unavailable';
  }
}
