export const wishes = {
  wishPast: 'Esa comida ya pasó. Elige una posterior.',
  dayTooFar: 'Elige un día dentro de los próximos {{days}}.',
  tooManyWishes: 'Puedes tener {{max}} «Estoy libre» a la vez. Retira uno antes.',
  womenOnlyWish: 'Solo las mujeres pueden pedir una mesa solo para mujeres.',
  groupIsWomenOnly: 'Este grupo pidió una mesa solo para mujeres.',
  groupIsOpen: 'Este grupo pidió una mesa abierta a todo el mundo.',
  groupTime:
    'El grupo está libre el {{date}}, para empezar desde las {{from}} y antes de las {{until}}.',
  groupPlace: 'Elige un local en {{city}} o cerca, donde está el grupo.',
  tripPast: 'Ese viaje ya terminó.',
  tripBackwards: 'El último día no puede ser anterior al primero.',
  tripTooLong: 'Un viaje puede durar hasta {{days}} días.',
  tooManyTrips: 'Puedes tener {{max}} viajes a la vez. Quita uno antes.',
};
