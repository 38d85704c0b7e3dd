import { MINUTE, SECOND } from '@sdt/core';
import { createLocalJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import type { Foundation } from '../../foundation';
import { Refusal } from '../../refusal';

export const GOOGLE_KEYS_URL =
  'https://www.googleapis.com/service_accounts/v1/jwk/securetoken@system.gserviceaccount.com';

/** Tokens with made-up key ids cannot make us ask Google more often than this. */
const LEAST_LIFE = MINUTE;

const keySet = z.object({ keys: z.array(z.looseObject({ kid: z.string() })).min(1) });

export async function fetchKeys(url: string) {
  const response = await fetch(url, { signal: AbortSignal.timeout(5 * SECOND) });
  if (!response.ok) throw new Error(`Google's key server answered ${response.status}`);
  const { keys } = keySet.parse(await response.json());
  const maxAge = /max-age=(\d+)/.exec(response.headers.get('cache-control') ?? '')?.[1] ?? 0;
  const age = Number(response.headers.get('age')) || 0;
  return { keys, freshForMs: Math.max(LEAST_LIFE, (Number(maxAge) - age) * SECOND) };
}

/** Google's signing keys, kept for as long as their headers say. */
export function googleKeys({ clock, log }: Foundation, url: string): JWTVerifyGetKey {
  let held: Awaited<ReturnType<typeof load>> | undefined;
  let loading: ReturnType<typeof load> | undefined;

  async function load() {
    try {
      const { keys, freshForMs } = await fetchKeys(url);
      const ids = keys.map(({ kid }) => kid);
      return { ids, pick: createLocalJWKSet({ keys }), at: clock.now().getTime(), freshForMs };
    } catch (err) {
      log.error({ err }, 'could not fetch the keys of Firebase');
      // Calling the token bad would sign its member out.
      throw new Refusal('unavailable', { retryAfterMs: 5 * SECOND });
    }
  }

  return async (header, token) => {
    if (!header.kid) throw new errors.JWKSNoMatchingKey();
    const life = held?.ids.includes(header.kid) ? held.freshForMs : LEAST_LIFE;
    if (!held || clock.now().getTime() - held.at >= life) {
      held = await (loading ??= load().finally(() => (loading = undefined)));
    }
    return held.pick(header, token);
  };
}
