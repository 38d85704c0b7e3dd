import { createClient, type ApiError } from '@sdt/client';
import { configEndpoints } from '@sdt/core';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';
import { ResultAsync } from 'neverthrow';
import { replyOf } from './failure';

let connecting: Promise<Auth> | undefined;

async function connect(): Promise<Auth> {
  const config = await replyOf(
    createClient(configEndpoints, { baseUrl: location.origin }).getConfig(),
  );
  const { embedded, ...options } = config.firebase;
  // A name of its own keeps this session apart from the web app's, which shares the origin.
  const app = initializeApp(options, 'console');
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  if (embedded) connectAuthEmulator(auth, location.origin, { disableWarnings: true });
  await auth.authStateReady();
  return auth;
}

const ready = () =>
  (connecting ??= connect().catch((cause: unknown) => {
    connecting = undefined;
    throw cause;
  }));

export const isSignedIn = async () => (await ready()).currentUser !== null;

export const getToken = async (refresh: boolean) =>
  (await (await ready()).currentUser?.getIdToken(refresh)) ?? null;

export const signOut = async () => (await ready()).signOut();

export const signIn = ({ email, password }: { email: string; password: string }) =>
  ResultAsync.fromPromise(
    ready().then((auth) => signInWithEmailAndPassword(auth, email.trim(), password)),
    explain,
  );

function explain(cause: unknown): ApiError {
  const { code = '' } = cause as { code?: string };
  const message =
    code === 'auth/too-many-requests'
      ? 'Too many attempts. Wait a little, then try again.'
      : 'That e-mail address and password don’t match.';
  return {
    code: code.includes('network') ? 'network' : 'invalid',
    message,
    fields: {},
    status: null,
  };
}
