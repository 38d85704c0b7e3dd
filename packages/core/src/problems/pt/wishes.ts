export const wishes = {
  wishPast: 'Essa refeição já passou. Escolha uma mais tarde.',
  dayTooFar: 'Escolha um dia dentro dos próximos {{days}}.',
  tooManyWishes: 'Você pode ter {{max}} “Estou livre” por vez. Retire um antes.',
  womenOnlyWish: 'Só mulheres podem pedir uma mesa só para mulheres.',
  groupIsWomenOnly: 'Este grupo pediu uma mesa só para mulheres.',
  groupIsOpen: 'Este grupo pediu uma mesa aberta a todos.',
  groupTime:
    'O grupo está livre em {{date}}, para começar a partir das {{from}} e antes das {{until}}.',
  groupPlace: 'Escolha um local em {{city}} ou perto, onde está o grupo.',
  tripPast: 'Essa viagem já terminou.',
  tripBackwards: 'O último dia não pode ser antes do primeiro.',
  tripTooLong: 'Uma viagem pode durar até {{days}} dias.',
  tooManyTrips: 'Você pode ter {{max}} viagens por vez. Remova uma antes.',
};
