import type en from '../en/projects';

export default {
  tagline: 'Código de tiempo, claqueta y registro.\nExactos al fotograma.',
  privacyNote: 'Sin cuenta. Todo se queda en este teléfono.',
  name: 'Nombre del proyecto',
  namePlaceholder: 'Día 1',
  frameRateHint: 'La misma que tu cámara. No se puede cambiar después.',
  create: 'Crear proyecto',
  new: 'Nuevo proyecto',
  search: 'Buscar proyectos',
  empty: 'Aún no hay proyectos',
  noMatches: 'Ningún proyecto coincide',
  current: 'Actual',
  archived: 'Archivados',
  projectCount_one: '{{count, number}} proyecto',
  projectCount_other: '{{count, number}} proyectos',
  actions: 'Opciones de {{name}}',
  rename: 'Renombrar',
  archive: 'Archivar',
  unarchive: 'Desarchivar',
  unarchiveConflict:
    'Ya hay un proyecto abierto con este nombre. Renombra uno de los dos y desarchiva este.',
  deleteTitle: 'Eliminar proyecto',
  deleteWarning:
    'Se eliminará «{{name}}» con todas sus entradas y grabaciones. No se puede deshacer.',
  deleteConfirmation: 'Escribe el nombre del proyecto para confirmar',
  deleteFailed:
    'No se ha podido eliminar todo el proyecto. Clapmark terminará de hacerlo la próxima vez que se abra.',
  rateChange: {
    title: '¿Cambiar la cadencia del LTC?',
    question:
      'El LTC va a {{current}} y cambiará a {{next}}. Hay que ajustar igual los equipos conectados.',
    stopQuestion: 'El LTC está en marcha y se detiene si no hay ningún proyecto abierto.',
    confirm: 'Continuar',
  },
} satisfies typeof en;
