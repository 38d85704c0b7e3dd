import { HOUR } from '@sdt/core';
import type { Sweep } from '../../background/sweep';
import type { Feature } from '../../feature';
import { addVenue } from './add-venue';
import { searchCities } from './search-cities';
import { searchVenues } from './search-venues';
import { setLocation } from './set-location';

const forgetGeocoderReplies: Sweep = {
  name: 'forget-geocoder-replies',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.deleteFrom('geocoderReplies').where('expiresAt', '<=', clock.now()).execute();
    return false;
  },
};

export const places: Feature = {
  routes: [searchCities, searchVenues, addVenue, setLocation],
  sweeps: [forgetGeocoderReplies],
};
