import type { Point } from '@sdt/core';

/** A row of GeoNames, or a traveller town that it lacks. */
export interface Settlement extends Point {
  id: string;
  name: string;
  otherNames: string[];
  countryCode: string;
  region: string | null;
  population: number;
  timeZone: string;
}
