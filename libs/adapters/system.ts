import type { ColorScheme } from '@/constants/theme';

export interface SystemAdapter {
  /** The ISO 3166 code in the device's region settings. */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Applies to native controls such as the keyboard and pickers. */
  setColorScheme(scheme: ColorScheme | 'system'): void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
}
