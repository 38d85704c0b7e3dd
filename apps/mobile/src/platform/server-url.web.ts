import { devServerUrl } from './dev-server';

/** The server itself serves the web build. */
export const serverUrl = (): string =>
  __DEV__ ? devServerUrl(location.hostname) : location.origin;
