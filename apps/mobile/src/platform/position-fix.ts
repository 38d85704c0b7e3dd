import { roundPoint, type Point } from '@sdt/core/plain';

export type Fix = Point | 'denied' | 'unavailable';

export const FIX_WITHIN_MS = 15_000;

/** About 100 metres. Nothing finer leaves this folder. */
export const roughly = (point: Point): Point => roundPoint(point, 3);
