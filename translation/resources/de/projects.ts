import type en from '../en/projects';

export default {
  tagline: 'Timecode, Klappe und Drehbericht.\nAuf den Frame genau.',
  privacyNote: 'Kein Konto. Alles bleibt auf diesem Handy.',
  name: 'Projektname',
  namePlaceholder: 'Drehtag 1',
  frameRateHint: 'Wie in deiner Kamera. Lässt sich später nicht ändern.',
  create: 'Projekt erstellen',
  new: 'Neues Projekt',
  search: 'Projekte suchen',
  empty: 'Noch keine Projekte',
  noMatches: 'Keine passenden Projekte',
  current: 'Aktuell',
  archived: 'Archiviert',
  projectCount_one: '{{count, number}} Projekt',
  projectCount_other: '{{count, number}} Projekte',
  actions: 'Optionen für {{name}}',
  rename: 'Umbenennen',
  archive: 'Archivieren',
  unarchive: 'Aus Archiv holen',
  unarchiveConflict:
    'Ein offenes Projekt hat schon diesen Namen. Benenne eines der beiden um und hole dieses dann aus dem Archiv.',
  deleteTitle: 'Projekt löschen',
  deleteWarning:
    '„{{name}}“ wird mit allen Einträgen und Aufnahmen gelöscht. Das lässt sich nicht rückgängig machen.',
  deleteConfirmation: 'Gib zur Bestätigung den Projektnamen ein',
  deleteFailed:
    'Das Projekt ließ sich nicht vollständig löschen. Clapmark holt das beim nächsten Start nach.',
  rateChange: {
    title: 'LTC-Framerate ändern?',
    question:
      'LTC läuft mit {{current}} und wechselt auf {{next}}. Angeschlossene Geräte müssen passend eingestellt werden.',
    stopQuestion: 'LTC läuft und wird gestoppt, wenn kein Projekt offen ist.',
    confirm: 'Fortfahren',
  },
} satisfies typeof en;
