export const attendance = {
  title: 'Marcar asistencia',
  closed:
    'Quien organiza puede marcar la asistencia desde el inicio hasta 48 horas después del final.',
  question: '¿Quién vino?',
  about:
    'Puedes corregirlo hasta 48 horas después del final. Quien quede sin marcar cuenta como presente.',
  nobody: 'No hay invitados que marcar',
  came: 'Vino',
  noShow: 'No vino',
  everyone: 'Vino todo el mundo',
  said: { here: 'Dijo «Ya llegué»', late: 'Dijo «Llego tarde»' },
  noShowCost: 'Una ausencia baja su reputación. Se le avisa y puede reclamar.',
  save: 'Guardar asistencia',
  saved: 'Asistencia guardada',
};

export const rate = {
  title: 'Valorar',
  closed: 'Los invitados pueden valorar una mesa una vez, en los siete días tras su final.',
  question: '¿Qué tal organizó {{name}}?',
  questionNoName: '¿Qué tal quien organizó?',
  score: 'Tu valoración',
  stars_one: '{{count}} estrella',
  stars_other: '{{count}} estrellas',
  meaning: { of1: 'Mal', of2: 'Regular', of3: 'Aceptable', of4: 'Bien', of5: 'De maravilla' },
  chooseScore: 'Elige de una a cinco estrellas.',
  private: 'Quien organiza solo ve su media.',
  flagTitle: '¿Algo salió mal?',
  flagRow: 'Señalar una ausencia o una conducta peligrosa',
  flagsFor: 'Avisos sobre {{name}}',
  noShow: 'No vino',
  unsafe: 'Conducta peligrosa',
  unsafeHint: 'Nuestro equipo revisa cada aviso de peligro. La persona no sabe quién lo envió.',
  note: 'Nota (opcional)',
  noteHint: 'Solo lo lee nuestro equipo, nunca quien organiza.',
  send: 'Enviar valoración',
  sent: 'Gracias por valorar',
};
