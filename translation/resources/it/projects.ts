import type en from '../en/projects';

export default {
  tagline: 'Timecode, ciak e log delle riprese.\nPrecisi al frame.',
  privacyNote: 'Nessun account. Tutto resta su questo telefono.',
  name: 'Nome del progetto',
  namePlaceholder: 'Giorno 1',
  frameRateHint: 'Lo stesso della tua camera. Non potrai cambiarlo.',
  create: 'Crea progetto',
  new: 'Nuovo progetto',
  search: 'Cerca progetti',
  empty: 'Ancora nessun progetto',
  noMatches: 'Nessun progetto corrisponde',
  current: 'Attuale',
  archived: 'Archiviati',
  projectCount_one: '{{count, number}} progetto',
  projectCount_other: '{{count, number}} progetti',
  actions: 'Opzioni per {{name}}',
  rename: 'Rinomina',
  archive: 'Archivia',
  unarchive: 'Togli dall’archivio',
  unarchiveConflict:
    'Un progetto aperto ha già questo nome. Rinomina uno dei due, poi togli questo dall’archivio.',
  deleteTitle: 'Elimina progetto',
  deleteWarning:
    'Il progetto «{{name}}» verrà eliminato con tutte le voci e le registrazioni. L’operazione è irreversibile.',
  deleteConfirmation: 'Scrivi il nome del progetto per confermare',
  deleteFailed: 'Impossibile eliminare del tutto il progetto. Clapmark finirà al prossimo avvio.',
  rateChange: {
    title: 'Cambiare il frame rate dell’LTC?',
    question:
      'L’LTC è a {{current}} e passerà a {{next}}. I dispositivi collegati vanno impostati allo stesso modo.',
    stopQuestion: 'L’LTC è attivo e si ferma se non c’è un progetto aperto.',
    confirm: 'Continua',
  },
} satisfies typeof en;
