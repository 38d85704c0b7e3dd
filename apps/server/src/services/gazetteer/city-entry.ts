import type { City } from '@sdt/core';

/** A row of GeoNames, or a traveller town. */
export type CityEntry = Omit<City, 'utcOffsetMin'>;
