import type { Feature } from '../../feature';
import { addVenue } from './add-venue';
import { setLocation } from './set-location';

export const places: Feature = {
  routes: [addVenue, setLocation],
};
