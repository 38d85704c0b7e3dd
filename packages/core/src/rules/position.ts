import { readCoordinates, type PositionResult } from './position-coordinates';
import { readMapLink } from './position-links';

export type { PositionResult };

const MAX_LENGTH = 4000;

/** A link may come with the place's name around it, and without its scheme. */
const LINK = /(?:^|[\s<("])(?:https?:\/\/|geo:|maps:|(?:[a-z\d-]+\.){1,4}[a-z]{2,6}[/?])[^\s<>]*/i;

/** The position in pasted coordinates or in a map link. A link is only read, never fetched. */
export function parsePosition(pasted: string): PositionResult {
  if (pasted.length > MAX_LENGTH) return { ok: false, problem: 'positionUnreadable' };
  const link = LINK.exec(pasted)?.[0];
  return link ? readMapLink(link.replace(/^[\s<("]/, '')) : readCoordinates(pasted);
}
