import Constants from 'expo-constants';

/** The server itself serves the web build. Only under Metro is it on another port. */
export const serverUrl = (): string =>
  __DEV__
    ? `http://${location.hostname}:${Constants.expoConfig?.extra?.devApiPort}`
    : location.origin;
