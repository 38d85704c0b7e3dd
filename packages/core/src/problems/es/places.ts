export const places = {
  placeNeeded: 'Indica lat y lon, o un cityId.',
  unknownCity: 'No conocemos esa ciudad. Elige una de la lista.',
  venueSearchUnavailable: 'Búsqueda de locales no disponible',
  positionUnreadable: 'Pega coordenadas como 38.712, -9.130, o un enlace al sitio en un mapa.',
  positionShortLink:
    'Un enlace corto no dice dónde está el sitio. Ábrelo en un navegador y copia la dirección completa, o copia las coordenadas.',
  positionNotInLink:
    'Este enlace no contiene una posición. Mantén pulsado el sitio en el mapa y copia sus coordenadas.',
  positionAmbiguous: 'Esto se puede leer de varias formas. Escríbelo como 38.712, -9.130.',
  positionOutOfRange:
    'Eso no está en el mapa. La latitud va primero y llega a 90; la longitud llega a 180.',
  photoUnreadable: 'No podemos leer esto como foto. Elige un JPEG, PNG, WebP o GIF.',
  photoTooManyPixels: 'Esta imagen es demasiado grande. Elige una más pequeña.',
};
