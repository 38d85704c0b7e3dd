export const staff = {
  ownFile: 'Lo que trate de ti debe atenderlo otra persona del equipo.',
  notSuspended: 'Esta cuenta no está suspendida.',
  unknownTheme: 'Elige un tema de la lista.',
  themeExists: 'Ya existe un tema con este nombre.',
  unknownHost: 'Ningún miembro activo tiene este id. Puede copiarlo desde su Perfil.',
  hostInReview: 'Nadie puede organizar un Original mientras su perfil está en revisión.',
  hostBusy: 'Quien organiza tiene lugar en otra mesa a esa hora.',
  hostNotAccepted: 'La persona que elegiste no ha aceptado. Espera, elige a otra u organízalo tú.',
  alreadyPublished: 'Este Original está publicado. Se puede cancelar, pero no eliminar.',
};
