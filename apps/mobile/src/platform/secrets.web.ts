// A browser has no keychain.
export { storage as secrets } from './storage';
