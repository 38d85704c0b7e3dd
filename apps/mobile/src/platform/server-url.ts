import Constants from 'expo-constants';

interface Extra {
  apiUrl?: string;
  devApiPort?: string;
}

/** A release names its server. In development it runs on the same machine as Metro. */
export function serverUrl(): string {
  const { apiUrl, devApiPort } = (Constants.expoConfig?.extra ?? {}) as Extra;
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return apiUrl ?? `http://${metroHost}:${devApiPort}`;
}
