import Constants from 'expo-constants';

/** Under Metro, the server runs on the same machine at another port. */
export const devServerUrl = (host: string): string =>
  `http://${host}:${Constants.expoConfig?.extra?.devApiPort}`;
