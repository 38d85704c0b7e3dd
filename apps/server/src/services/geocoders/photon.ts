import { HOUR, roundPoint, SECOND, type Point } from '@sdt/core';
import { LRUCache } from 'lru-cache';
import type { Foundation } from '../../foundation';
import { ask, GeocoderError, urlOf } from './ask';
import type { FoundPlace } from './found-place';
import { readPhotonReply } from './photon-reply';

const TIME_OUT = 4 * SECOND;
const MAX_UNDER_WAY = 200;
/** Favours a city's worth of map. The default, a few streets, is finer than our one decimal. */
const ZOOM = 12;

/** Built for search while typing. It refuses parameters and languages that it does not know. */
export function photon(foundation: Foundation, base: string) {
  let underWay = 0;
  const replies = new LRUCache<string, FoundPlace[]>({
    max: 2000,
    ttl: HOUR,
    ttlResolution: 0,
    perf: { now: () => foundation.clock.now().getTime() },
    ignoreFetchAbort: true,
    async fetchMethod(url) {
      if (underWay >= MAX_UNDER_WAY) throw new GeocoderError('has too many requests under way');
      underWay += 1;
      const question = { url, timeOutMs: TIME_OUT, read: readPhotonReply };
      return ask(foundation, question).finally(() => (underWay -= 1));
    },
  });

  return {
    search: (q: string, near: Point): Promise<FoundPlace[]> =>
      replies.forceFetch(
        urlOf(`${base}/api`, { q, ...roundPoint(near, 1), zoom: ZOOM, limit: 10 }),
      ),
  };
}
