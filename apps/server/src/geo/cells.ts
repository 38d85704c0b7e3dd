import { EARTH_RADIUS_KM, NEARBY_KM, toRadians, type Point } from '@sdt/core';

const CELL_DEGREES = 0.5;
const COLUMNS = 360 / CELL_DEGREES;
const ROWS = 180 / CELL_DEGREES;

const rowOf = (lat: number) =>
  Math.max(0, Math.min(ROWS - 1, Math.floor((lat + 90) / CELL_DEGREES)));
const columnOf = (lon: number) => Math.floor((lon + 180) / CELL_DEGREES);
const cellAt = (row: number, column: number) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

/** The half-degree square that a point lies in. Rows are indexed by it. */
export const cellOf = ({ lat, lon }: Point): number => cellAt(rowOf(lat), columnOf(lon));

/** Every cell that a circle touches, across the 180° meridian and around the poles too. */
export function cellsAround({ lat, lon }: Point, radiusKm = NEARBY_KM): number[] {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latReach = angle / toRadians(1);
  const sine = Math.sin(angle) / Math.cos(toRadians(lat));
  const lonReach = sine >= 1 ? 180 : Math.asin(sine) / toRadians(1);

  const cells = new Set<number>();
  for (let row = rowOf(lat - latReach); row <= rowOf(lat + latReach); row++) {
    for (let column = columnOf(lon - lonReach); column <= columnOf(lon + lonReach); column++) {
      cells.add(cellAt(row, column));
    }
  }
  return [...cells];
}
