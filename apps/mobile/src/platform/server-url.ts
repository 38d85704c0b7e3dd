import Constants from 'expo-constants';
import { devServerUrl } from './dev-server';

/** A release names its server. */
export function serverUrl(): string {
  const { apiUrl } = (Constants.expoConfig?.extra ?? {}) as { apiUrl?: string };
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return apiUrl ?? devServerUrl(metroHost);
}
