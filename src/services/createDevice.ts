import { Platform } from 'react-native';
import { createCrashReports } from './crashReports';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import type { DeviceServices } from './deviceServices';
import { keychain } from './keychain';
import { createLocation } from './location';
import { createMapView } from './map/createMapView';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { readSettings } from './settings';
import { storage } from './storage';

export function createDevice(): DeviceServices {
  const { sentryDsn, mapboxToken, ...settings } = readSettings();
  const clock = { now: () => new Date() };
  return {
    crashReports: createCrashReports(sentryDsn),
    settings,
    clock,
    storage,
    keychain,
    network: createNetwork(),
    location: createLocation(),
    notifications: createNotifications(clock),
    MapView: createMapView(mapboxToken),
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
