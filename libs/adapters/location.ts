export interface LocationFix {
  lat: number;
  lng: number;
  /** Radius of uncertainty; `Infinity` when the device reports none. */
  accuracyM: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
  isMocked: boolean;
}

export interface LocationPermission {
  /** Also 'denied' while location is switched off for the whole device. */
  status: 'undetermined' | 'granted' | 'denied';
  /** False when the user allowed only an approximate location. */
  isPrecise: boolean;
  /** False when only the system settings can change the permission. */
  canAskAgain: boolean;
}

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns the function that unsubscribes. */
  watchPosition(onFix: (fix: LocationFix) => void): () => void;
  /** Reports degrees clockwise from north. Returns the function that unsubscribes. */
  watchHeading(onHeading: (degrees: number) => void): () => void;
}
