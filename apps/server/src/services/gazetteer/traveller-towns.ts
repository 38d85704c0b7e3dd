import type { CityEntry } from './city-entry';
import { timeZoneAt } from './time-zones';

interface TravellerTown extends CityEntry {
  radiusKm: number;
  /** With commas between them. */
  otherNames: string;
}

type Row = [
  id: string,
  name: string,
  lat: number,
  lon: number,
  radiusKm: number,
  otherNames?: string,
];

/**
 * Towns that travellers know, and that GeoNames lacks or would lose in a larger neighbour.
 * Positions and radii are model-made. Ids are stored, so they never change; a number is the id
 * of the GeoNames row that the town replaces.
 */
const byRegion: Record<string, Row[]> = {
  'ID Bali': [
    ['canggu', 'Canggu', -8.6478, 115.1385, 4, 'Berawa,Pererenan'],
    ['1622846', 'Ubud', -8.5098, 115.2654, 5],
    ['seminyak', 'Seminyak', -8.6895, 115.1637, 2.5, 'Petitenget'],
    ['1639002', 'Kuta', -8.722, 115.175, 3, 'Legian'],
    ['1902387', 'Sanur', -8.69, 115.26, 3],
    ['uluwatu', 'Uluwatu', -8.82, 115.11, 5, 'Bingin'],
    ['amed', 'Amed', -8.337, 115.655, 5],
    ['nusa-lembongan', 'Nusa Lembongan', -8.68, 115.448, 3],
    ['nusa-penida', 'Nusa Penida', -8.725, 115.54, 10],
  ],
  'ID West Nusa Tenggara': [['1639000', 'Kuta Lombok', -8.889, 116.28, 5]],
  'TH Krabi': [['ko-lanta', 'Ko Lanta', 7.57, 99.055, 11, 'Koh Lanta']],
  'TH Trat': [['ko-chang', 'Ko Chang', 12.05, 102.32, 12, 'Koh Chang']],
  'TH Surat Thani': [
    ['1596216', 'Ko Pha Ngan', 9.74, 100.025, 10, 'Koh Phangan,Ko Phangan,Koh Pha Ngan'],
    ['1154689', 'Ko Samui', 9.51, 100, 13, 'Koh Samui,Chaweng'],
  ],
  'PH Caraga': [['siargao', 'Siargao', 9.79, 126.14, 10, 'General Luna']],
  'PH Western Visayas': [['boracay', 'Boracay', 11.967, 121.925, 3.5]],
  'VN Lam Dong': [['mui-ne', 'Mũi Né', 10.95, 108.24, 6]],
  'LK Eastern Province': [['arugam-bay', 'Arugam Bay', 6.84, 81.833, 6]],
  'LK Southern Province': [
    ['ahangama', 'Ahangama', 5.973, 80.362, 3],
    ['hiriketiya', 'Hiriketiya', 5.963, 80.707, 3, 'Dikwella'],
  ],
  'IN Goa': [
    ['anjuna', 'Anjuna', 15.583, 73.743, 3],
    ['palolem', 'Palolem', 15.01, 74.024, 3],
  ],
  'MA Souss-Massa': [['tamraght', 'Tamraght', 30.511, -9.677, 2]],
  'TZ Zanzibar Central/South': [['paje', 'Paje', -6.266, 39.533, 7, 'Jambiani']],
  'KE Kwale County': [['diani', 'Diani Beach', -4.29, 39.587, 8, 'Ukunda']],
  'MX Oaxaca': [['3520994', 'Puerto Escondido', 15.86, -97.068, 5, 'Zicatela']],
  'GT Sololá': [['lake-atitlan', 'Lake Atitlán', 14.7, -91.21, 9, 'Lago de Atitlán']],
  'SV La Libertad Department': [['el-tunco', 'El Tunco', 13.494, -89.383, 3]],
  'CR Puntarenas Province': [['santa-teresa-cr', 'Santa Teresa', 9.643, -85.168, 6, 'Mal País']],
  'CR Guanacaste Province': [['nosara', 'Nosara', 9.955, -85.662, 5, 'Guiones']],
  'CR Limón Province': [['puerto-viejo-cr', 'Puerto Viejo de Talamanca', 9.656, -82.754, 7]],
  'CO La Guajira Department': [['palomino', 'Palomino', 11.247, -73.56, 4]],
  'CO Magdalena Department': [['minca', 'Minca', 11.143, -74.117, 4]],
  'EC Santa Elena': [['montanita', 'Montañita', -1.827, -80.753, 5]],
  'BR Rio Grande do Norte': [['pipa', 'Pipa', -6.229, -35.048, 5, 'Praia da Pipa']],
  'BR Ceará': [['jericoacoara', 'Jericoacoara', -2.796, -40.514, 6]],
};

/** Regions that people search for as if they were cities. */
export const DESTINATIONS = ['Bali', 'Goa'];

export const travellerTowns = (): TravellerTown[] =>
  Object.entries(byRegion).flatMap(([where, rows]) =>
    rows.map(([id, name, lat, lon, radiusKm, otherNames = '']) => {
      const region = where.slice(3);
      return {
        id,
        name,
        region,
        countryCode: where.slice(0, 2),
        lat,
        lon,
        timeZone: timeZoneAt({ lat, lon }),
        radiusKm,
        otherNames,
      };
    }),
  );
