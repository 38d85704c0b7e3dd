import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { httpUrl, readProvider, type Env } from '../../settings/read';

const keyFile = z.object({ client_email: z.string(), private_key: z.string() });

const serviceAccount = z.string().transform((given, context) => {
  try {
    return keyFile.parse(JSON.parse(given.startsWith('{') ? given : readFileSync(given, 'utf8')));
  } catch {
    context.addIssue('must be the path of a service account’s key file, or that file’s JSON');
    return z.NEVER;
  }
});

const variables = {
  FIREBASE_PROJECT_ID: z
    .string()
    .regex(/^[a-z0-9-]+$/, 'must be a project id, such as my-app-1a2b'),
  FIREBASE_API_KEY: z.string(),
  FIREBASE_SERVICE_ACCOUNT: serviceAccount,
  FIREBASE_AUTH_DOMAIN: z.hostname('must be a host name, without https://').optional(),
  FIREBASE_ENDPOINT: httpUrl.optional(),
};

export function readFirebaseSettings(env: Env) {
  const given = readProvider(env, 'Firebase', variables);
  if (!given) return null;
  const { FIREBASE_PROJECT_ID: projectId, FIREBASE_ENDPOINT: endpoint } = given;
  return {
    projectId,
    apiKey: given.FIREBASE_API_KEY,
    authDomain: given.FIREBASE_AUTH_DOMAIN ?? `${projectId}.firebaseapp.com`,
    serviceAccount: given.FIREBASE_SERVICE_ACCOUNT,
    /** Where to call one of Google's addresses: itself, or under a proxy or stand-in. */
    locate: (url: string) => (endpoint ? url.replace('https://', () => `${endpoint}/`) : url),
  };
}

export type FirebaseSettings = NonNullable<ReturnType<typeof readFirebaseSettings>>;
