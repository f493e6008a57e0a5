import type { TokenStore } from '@molaro/client/connection/session';
import type { Push } from '@molaro/core/api/socketEvents';
import type { Coordinates } from '@molaro/core/distance';
import type { Clock } from '@molaro/core/time';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Everything that the app needs from the phone. The entry point hands it to `<App>`. */
export interface DeviceServices {
  settings: DeviceSettings;
  clock: Clock;
  storage: DeviceStorage;
  keychain: TokenStore;
  network: Network;
  location: DeviceLocation;
  notifications: DeviceNotifications;
  crashReports: CrashReports;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

type Unsubscribe = () => void;

interface DeviceSettings {
  apiUrl: string;
  /** The phone's language as a BCP 47 tag, such as `ro-RO`. */
  locale: string;
}

export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Tells when the radio's state changes. Only a call shows whether the API can be reached. */
  subscribe(onChange: () => void): Unsubscribe;
}

export type LocationResult =
  | { status: 'found'; position: Coordinates }
  | { status: 'denied' | 'timedOut' | 'unavailable' };

export interface DeviceLocation {
  /** Asks for permission if need be, then for the position. Never rejects. */
  locate(): Promise<LocationResult>;
  openSettings(): Promise<void>;
}

/** What Android's settings call each channel, in the user's language. */
export interface ChannelNames {
  appointments: string;
  messages: string;
}

export interface DeviceNotifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt unless the user has settled the question. */
  requestPermission(): Promise<boolean>;
  /** Call before `display`, and again when the language changes. */
  createChannels(names: ChannelNames): Promise<void>;
  /** Replaces an earlier notification about the same record. Shows nothing without permission. */
  display(push: Push): Promise<void>;
  /**
   * Delivers each tap once. A tap made while nobody listens, such as the one that started the
   * app, waits for the next listener, so subscribe when navigation and sign-in are ready.
   */
  onTap(listener: (data: Push['data']) => void): Unsubscribe;
  /** Removes what is displayed, and forgets a waiting tap. */
  clear(): Promise<void>;
}

export interface CrashReports {
  setUserId(id: string | null): void;
  report(error: unknown): void;
}

export interface MapPin extends Coordinates {
  id: string;
  /** Read out by screen readers. */
  label: string;
}

export interface DraggablePin extends Coordinates {
  label: string;
  /** Called when the pin is dropped, or when the map is tapped elsewhere. */
  onMove(position: Coordinates): void;
}

/** The map frames its pins and the user's position, and again whenever they change. */
export interface MapViewProps {
  pins?: MapPin[];
  selectedPinId?: string;
  onPinPress?(id: string): void;
  draggablePin?: DraggablePin;
  userPosition?: Coordinates;
  /** A still picture that leaves gestures to the screen around it. */
  mini?: boolean;
  /** Shown instead, in the same frame, when there is no Mapbox token or the map fails to load. */
  placeholder: ReactNode;
  /** Goes beneath the map, and is left out with it. */
  footer?: ReactNode;
  /** Must give the frame a size: a height or `flex`. */
  style?: StyleProp<ViewStyle>;
}

/** Open while it is mounted: a dialog on Android, a sheet on iOS. Unmount it in both callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The clinic's zone, in which the picker shows and reads its value. */
  timeZoneName: string;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  /** The app's language, such as `ro`. Android's dialogs follow the phone's instead. */
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
