import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { secrets } from './secrets';

// Firebase's React Native build exports this, but its published types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof secrets): Persistence;
}

export const authPersistence = getReactNativePersistence(secrets);
