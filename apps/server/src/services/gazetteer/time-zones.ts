import type { Point } from '@sdt/core';
// The default import merges zones that agree today, and so puts Chiang Mai in Asia/Jakarta.
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

// Left alone, geo-tz keeps every border that it has ever decoded. This holds the busy cities'.
setCache({ store: new LRUCache<string, object>({ max: 250 }) });

export const timeZoneAt = ({ lat, lon }: Point): string => find(lat, lon)[0] ?? 'Etc/GMT';

export const isAtSea = (timeZone: string): boolean => timeZone.startsWith('Etc/');
