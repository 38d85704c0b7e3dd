export const places = {
  placeNeeded: 'Give lat and lon, or a cityId.',
  unknownCity: 'We don’t know that city. Choose one from the list.',
  venueSearchUnavailable: 'Venue search unavailable',
};
