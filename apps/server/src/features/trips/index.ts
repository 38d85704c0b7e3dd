import type { Feature } from '../../feature';
import { listNearestCities } from './nearest-cities';
import { addTrip, forgetTrips, listTrips, removeTrip } from './trips';

export const trips: Feature = {
  routes: [addTrip, listTrips, removeTrip, listNearestCities],
  sweeps: [forgetTrips],
};
