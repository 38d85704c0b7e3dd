import { addDays, dateOf, type City, type Venue } from '@sdt/core';
import type { Original, OriginalFields } from '@sdt/core/staff';

export type CityChoice = Pick<City, 'id' | 'name'>;

/** The form's state. Numbers stay as typed. */
export interface Values extends Required<
  Omit<OriginalFields, 'venueId' | 'seats' | 'durationMin'>
> {
  city: CityChoice | null;
  venue: Venue | null;
  seats: string;
  durationMin: string;
}

interface Prefill {
  city: CityChoice;
  startLocal?: string;
  womenOnly?: boolean;
}

export function newOriginalPath({ city, startLocal, womenOnly }: Prefill): string {
  const search = new URLSearchParams({ cityId: city.id, cityName: city.name });
  if (startLocal) search.set('startLocal', startLocal);
  if (womenOnly) search.set('womenOnly', 'true');
  return `/originals/new?${search}`;
}

export function valuesFromLink(search: URLSearchParams): Values {
  const [id, name] = [search.get('cityId'), search.get('cityName')];
  const womenOnly = search.has('womenOnly');
  const nextWeek = addDays(dateOf(new Date().toISOString()), 7);
  return {
    title: '',
    description: '',
    themeId: womenOnly ? 'girls-night' : 'culture-table',
    city: id && name ? { id, name } : null,
    venue: null,
    startLocal: search.get('startLocal') ?? `${nextWeek}T19:00`,
    durationMin: '120',
    seats: '8',
    womenOnly,
    approvalMode: womenOnly ? 'manual' : 'auto',
    repeatWeekly: false,
  };
}

export function valuesOf(original: Original): Values {
  const { title, description, venue, cityName, startLocal, womenOnly } = original;
  return {
    title,
    description,
    themeId: original.themeId ?? '',
    city: venue.cityId && cityName ? { id: venue.cityId, name: cityName } : null,
    venue,
    startLocal,
    durationMin: String(original.durationMin),
    seats: String(original.seats),
    womenOnly,
    approvalMode: original.approvalMode,
    repeatWeekly: original.repeatWeekly,
  };
}
