import type { Settlement } from './settlement';

export interface TravellerTown extends Settlement {
  radiusKm: number;
}

const bali = { countryCode: 'ID', region: 'Bali', timeZone: 'Asia/Makassar', otherNames: [] };

/** Towns that travellers know and GeoNames lacks. Their ids are stored, so they never change. */
export const travellerTowns: TravellerTown[] = [
  {
    ...bali,
    id: 'canggu',
    name: 'Canggu',
    lat: -8.6478,
    lon: 115.1385,
    population: 30_000,
    radiusKm: 4,
  },
  {
    ...bali,
    id: 'seminyak',
    name: 'Seminyak',
    lat: -8.6895,
    lon: 115.1637,
    population: 20_000,
    radiusKm: 2.5,
  },
];
