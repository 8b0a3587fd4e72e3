import Constants from 'expo-constants';

const DEV_API_PORT = 4000;

/** In development the API runs beside Metro, whose host the phone already knows. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${metroHost.replace(/:\d+$/, '')}:${DEV_API_PORT}`;
}
