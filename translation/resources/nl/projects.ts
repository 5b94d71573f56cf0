import type en from '../en/projects';

export default {
  tagline: 'Tijdcode, klapbord en draailog.\nOp het frame nauwkeurig.',
  privacyNote: 'Geen account. Alles blijft op deze telefoon.',
  name: 'Projectnaam',
  namePlaceholder: 'Draaidag 1',
  frameRateHint: 'Gelijk aan je camera. Later niet meer te wijzigen.',
  create: 'Project maken',
  new: 'Nieuw project',
  search: 'Projecten zoeken',
  empty: 'Nog geen projecten',
  noMatches: 'Geen projecten gevonden',
  current: 'Huidig',
  archived: 'Gearchiveerd',
  projectCount_one: '{{count, number}} project',
  projectCount_other: '{{count, number}} projecten',
  actions: 'Opties voor {{name}}',
  rename: 'Hernoemen',
  archive: 'Archiveren',
  unarchive: 'Uit archief halen',
  unarchiveConflict:
    'Een open project heeft deze naam al. Hernoem een van beide en haal dit project dan uit het archief.',
  deleteTitle: 'Project verwijderen',
  deleteWarning:
    'Hiermee verwijder je ‘{{name}}’ met alle items en opnamen. Dit kan niet ongedaan worden gemaakt.',
  deleteConfirmation: 'Typ de projectnaam om te bevestigen',
  deleteFailed:
    'Het project kon niet helemaal worden verwijderd. Clapmark maakt dit af bij de volgende start.',
  rateChange: {
    title: 'LTC-framerate wijzigen?',
    question:
      'LTC loopt op {{current}} en gaat naar {{next}}. Aangesloten apparaten moeten hetzelfde worden ingesteld.',
    stopQuestion: 'LTC loopt, en stopt als er geen project open is.',
    confirm: 'Doorgaan',
  },
} satisfies typeof en;
