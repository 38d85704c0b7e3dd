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

/** One of the REST calls, for what the SDK cannot or will not send. */
export const call = (server, name, body, headers = {}) =>
  fetch(`${server.url}/identitytoolkit.googleapis.com/v1/accounts:${name}?key=any`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

export const reasonOf = async (response) =>
  (await (await response).json()).error.message.split(' : ')[0];

export const codeOf = (link) => new URL(link).searchParams.get('oobCode');

/** Presses the button on a link's page. */
export const submit = (link, fields) =>
  fetch(link, { method: 'POST', body: new URLSearchParams(fields) });
