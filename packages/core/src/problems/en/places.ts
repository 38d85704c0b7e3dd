export const places = {
  placeNeeded: 'Give lat and lon, or a cityId.',
  unknownCity: 'We don’t know that city. Choose one from the list.',
  venueSearchUnavailable: 'Venue search unavailable',
  positionUnreadable: 'Paste coordinates such as 38.712, -9.130, or a link to the place on a map.',
  positionShortLink:
    'A short link doesn’t say where the place is. Open it in a browser and copy the full address, or copy the coordinates.',
  positionNotInLink:
    'This link has no position in it. Press and hold the place on the map, then copy its coordinates.',
  positionAmbiguous: 'We can read this in more than one way. Write it like 38.712, -9.130.',
  positionOutOfRange:
    'That isn’t on the map. Latitude comes first and runs to 90; longitude runs to 180.',
  photoUnreadable: 'We can’t read this as a photo. Choose a JPEG, PNG, WebP or GIF.',
  photoTooManyPixels: 'This picture is too large. Choose a smaller one.',
};
