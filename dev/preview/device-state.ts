import type { LocationPermission } from '@/libs/adapters/location';
import type { Coordinate } from '@/libs/geo/coordinates';

/** The localStorage key through which the control panel and the browser tests drive the device. */
export const DEVICE_STATE_KEY = 'preview:device';

export interface DeviceState {
  apiUrl: string;
  /** Null when the device gets no fix. */
  position: Coordinate | null;
  accuracyM: number;
  isMocked: boolean;
  /** Null when the device has no compass. */
  heading: number | null;
  permission: LocationPermission['status'];
  /** What the user answers when the app asks for the permission. */
  promptAnswer: 'granted' | 'denied';
  isPrecise: boolean;
  isConnected: boolean;
  regionCode: string;
  uses24HourClock: boolean;
  /** The system text size, read when the app starts. */
  fontScale: number;
  /** Whether an app handles the links that Vernimap opens. */
  canOpenUrls: boolean;
  /** The last link that the app opened; 'app-settings:' for the system settings. */
  openedUrl: string | null;
}

export const POSITION_PRESETS = {
  'Helsinki centre': { lat: 60.169, lng: 24.9425 },
  'Helsinki, at Galleria Kajo': { lat: 60.16654, lng: 24.94118 },
  'Helsinki, at the fair': { lat: 60.17274, lng: 24.94446 },
  Cologne: { lat: 50.9387, lng: 6.96 },
  Lisbon: { lat: 38.7107, lng: -9.1425 },
  'New York': { lat: 40.7485, lng: -74.005 },
} satisfies Record<string, Coordinate>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  apiUrl: 'http://localhost:4000',
  position: POSITION_PRESETS['Helsinki centre'],
  accuracyM: 10,
  isMocked: false,
  heading: 0,
  permission: 'granted',
  promptAnswer: 'granted',
  isPrecise: true,
  isConnected: true,
  regionCode: 'FI',
  uses24HourClock: true,
  fontScale: 1,
  canOpenUrls: true,
  openedUrl: null,
};
