import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';

export const PASSWORD = 'a sample password';
export const freshEmail = () => `${randomUUID()}@example.com`;

/** The Firebase JS SDK as one device would hold it, pointed at a local server. */
export function newDevice(url, projectId = 'demo-table') {
  const app = initializeApp({ apiKey: 'any', projectId }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, url, { disableWarnings: true });
  return auth;
}
