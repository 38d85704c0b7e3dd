export const places = {
  placeNeeded: 'Informe lat e lon, ou um cityId.',
  unknownCity: 'Não conhecemos essa cidade. Escolha uma da lista.',
  venueSearchUnavailable: 'Busca de locais indisponível',
  positionUnreadable: 'Cole coordenadas como 38.712, -9.130, ou um link do local em um mapa.',
  positionShortLink:
    'Um link curto não diz onde fica o local. Abra-o em um navegador e copie o endereço completo, ou copie as coordenadas.',
  positionNotInLink:
    'Este link não contém uma posição. Toque e segure o local no mapa e copie as coordenadas.',
  positionAmbiguous: 'Isto pode ser lido de mais de um jeito. Escreva como 38.712, -9.130.',
  positionOutOfRange:
    'Isso não está no mapa. A latitude vem primeiro e vai até 90; a longitude vai até 180.',
  photoUnreadable: 'Não conseguimos ler isto como foto. Escolha um JPEG, PNG, WebP ou GIF.',
  photoTooManyPixels: 'Esta imagem é grande demais. Escolha uma menor.',
};
