import type { Point } from '@sdt/core';

export const places = {
  lisbon: { lat: 38.712, lon: -9.13 },
  porto: { lat: 41.147, lon: -8.611 },
  canggu: { lat: -8.648, lon: 115.139 },
  mexicoCity: { lat: 19.418, lon: -99.162 },
} satisfies Record<string, Point>;

let placesMade = 0;

/** A spot on a 0.6° grid across central Europe, out of reach of every other test's tables. */
export function freshPlace(): Point {
  const index = placesMade++;
  return { lat: 47.5 + Math.floor(index / 16) * 0.6, lon: 8.5 + (index % 16) * 0.6 };
}
