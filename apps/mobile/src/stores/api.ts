import { createClient, type ApiError, type Client } from '@sdt/client';
import { api as endpoints } from '@sdt/core';
import { errAsync, ResultAsync } from 'neverthrow';
import { locale } from '../i18n';
import { serverUrl } from '../platform/server-url';

export type Api = Client<typeof endpoints>;

interface Hooks {
  /** No request leaves before this. */
  painted: Promise<void>;
  getToken(refresh: boolean): Promise<string | null>;
  /** Hears how every call ended. */
  onOutcome(name: keyof Api, error: ApiError | null): void;
  /** Resolves true once the member has verified their address, and the call is made again. */
  verifyEmail(): Promise<boolean>;
}

type Call = (request?: { signal?: AbortSignal }) => ResultAsync<unknown, ApiError>;

/** The typed client, with the answers that concern the whole app handled once. */
export function createApi({ painted, getToken, onOutcome, verifyEmail }: Hooks): Api {
  // The endpoints bring all of their schemas, so they are left untouched until the first request.
  const client = painted.then(() =>
    createClient(endpoints, { baseUrl: serverUrl(), getToken, getLocale: () => locale }),
  );

  const watched = (name: keyof Api): Call => {
    const call: Call = (request) =>
      ResultAsync.fromSafePromise(client)
        .andThen((methods) => (methods[name] as Call)(request))
        .andTee(() => onOutcome(name, null))
        .orTee((error) => request?.signal?.aborted || onOutcome(name, error));
    return (request) =>
      call(request).orElse((error) =>
        error.code === 'email_unverified'
          ? ResultAsync.fromSafePromise(verifyEmail()).andThen((verified) =>
              verified ? call(request) : errAsync(error),
            )
          : errAsync(error),
      );
  };

  return new Proxy({} as Api, { get: (_, name) => watched(name as keyof Api) });
}
