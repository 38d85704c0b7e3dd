import type { IdTokenResult } from 'firebase/auth';
import { secrets } from '../../platform/secrets';

const KEY = 'last-token';

type Saved = Pick<IdTokenResult, 'token' | 'expirationTime'>;

/** Firebase restores a session with a request of its own. With this, Home need not wait for it. */
export const lastToken = {
  /** Null once it has expired, when sending it would only waste a round trip. */
  async read(): Promise<string | null> {
    const saved = JSON.parse((await secrets.getItem(KEY)) ?? 'null') as Saved | null;
    return saved && Date.parse(saved.expirationTime) > Date.now() ? saved.token : null;
  },
  save: ({ token, expirationTime }: Saved) =>
    secrets.setItem(KEY, JSON.stringify({ token, expirationTime })),
  forget: () => secrets.removeItem(KEY),
};
