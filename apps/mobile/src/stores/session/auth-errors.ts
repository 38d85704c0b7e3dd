import type { ApiError } from '@sdt/client';
import { t, type MessageKey } from '../../i18n';

export const NO_ANSWER = 'auth/network-request-failed';

const known: Record<string, { message: MessageKey; field?: 'email' | 'password' }> = {
  'auth/invalid-credential': { message: 'signIn.errors.wrongCredentials' },
  'auth/wrong-password': { message: 'signIn.errors.wrongCredentials' },
  'auth/user-not-found': { message: 'signIn.errors.wrongCredentials' },
  'auth/email-already-in-use': { message: 'signIn.errors.emailTaken', field: 'email' },
  'auth/invalid-email': { message: 'signIn.errors.badEmail', field: 'email' },
  'auth/weak-password': { message: 'signIn.errors.weakPassword', field: 'password' },
  'auth/password-does-not-meet-requirements': {
    message: 'signIn.errors.weakPassword',
    field: 'password',
  },
  'auth/too-many-requests': { message: 'signIn.errors.tooManyAttempts' },
  'auth/user-disabled': { message: 'signIn.errors.disabled' },
};

export const authCodeOf = (cause: unknown): string => (cause as { code?: string }).code ?? '';

/** Firebase's failures in the shape of the API's, so that forms treat both alike. */
export function toAuthError(cause: unknown): ApiError {
  const code = authCodeOf(cause);
  const { message: key = 'signIn.errors.unknown', field } = known[code] ?? {};
  const message = t(key);
  return {
    code: code === NO_ANSWER ? 'network' : 'invalid',
    message,
    fields: field ? { [field]: message } : {},
    status: null,
  };
}
