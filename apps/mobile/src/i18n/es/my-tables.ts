export const myTables = {
  upcoming: {
    name: 'Próximas',
    empty: 'Aún no tienes planes',
    emptyHelp: 'Aquí estarán las mesas que organices o donde tengas lugar, incluso sin conexión.',
  },
  pending: {
    name: 'Pendientes',
    empty: 'Nada pendiente',
    emptyHelp: 'Cuando pides un lugar, la solicitud espera aquí hasta que te respondan.',
  },
  past: {
    name: 'Pasadas',
    empty: 'No hay mesas pasadas',
    emptyHelp: 'Después de una comida, ven aquí a valorar a quien la organizó.',
  },
  requests_one: '{{count}} solicitud',
  requests_other: '{{count}} solicitudes',
  unread_one: '{{count}} mensaje nuevo',
  unread_other: '{{count}} mensajes nuevos',
  stillComing: '¿Sigues viniendo?',
  rate: 'Valorar esta mesa',
  attendance: 'Marcar asistencia',
};
