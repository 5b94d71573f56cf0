import type en from '../en/clock';

export default {
  noProject: 'Erstelle ein Projekt zum Loggen',
  lastEntry: 'Letzter Eintrag',
  nothingLogged: 'Hier erscheint dein letzter Eintrag',
  editScene: 'Szene {{scene}}, ändern',
  editTake: 'Take {{take}}, ändern',
  sceneHint:
    'Eine neue Szene beginnt mit Take 1. Eine schon gedrehte Szene zählt nach ihrem letzten Take weiter.',
  slatedScenes: 'Zurück zu einer gedrehten Szene',
  actions: {
    clap: 'Klappe',
    note: 'Notiz',
    voice: 'Sprache',
    marker: 'Marker',
    ltc: 'LTC-Out',
  },
  pill: {
    phone: 'Handy-Uhr',
    manual: 'Offset {{offset}}',
    jammedNow: 'Gerade gejammt',
    jammed: 'Jam vor {{duration}}',
  },
  source: {
    title: 'Timecode-Quelle',
    label: 'Quelle',
    names: {
      phone: 'Handy-Uhr',
      manual: 'Handy-Uhr mit Offset',
      jammedCamera: 'Jam per Kamera',
      jammedLtc: 'Jam per Kabel',
      jammedTyped: 'Jam von Hand',
    },
    difference: 'Zur Handy-Uhr',
    lastJam: 'Letzter Jam',
    justNow: 'Gerade eben',
    ago: 'Vor {{duration}}',
    pulldownHint:
      'Bei dieser Framerate bleibt der Timecode pro Stunde 3,6 Sekunden hinter der Uhrzeit zurück, genau wie in der Kamera.',
    usePhoneClock: 'Handy-Uhr verwenden',
    resetQuestion:
      'Der Timecode springt auf die Uhrzeit des Handys und passt dann nicht mehr zu Geräten, die mit ihm synchronisiert wurden.',
    resetConfirm: 'Wechseln',
    resetDone: 'Der Timecode folgt der Handy-Uhr',
    syncTools: 'Sync-Tools',
  },
  notices: {
    phoneTimeChanged:
      'Die Uhrzeit des Handys hat sich geändert. Der Timecode lief ohne Sprung weiter.',
    renewed:
      'Neuer Drehtag: Der Timecode wurde nach der Handy-Uhr gestellt und um {{offset}} verschoben.',
    dismiss: 'OK',
    rejam: 'Neu jammen',
    rejamReasons: {
      reboot:
        'Das Handy wurde nach dem letzten Jam neu gestartet. Jamme neu, um sicher framegenau zu sein.',
      frameRate: 'Der letzte Jam hatte eine andere Framerate. Jamme für dieses Projekt neu.',
      age: 'Der letzte Jam ist über 4 Stunden her. Jamme neu, um framegenau zu bleiben.',
      drift:
        'Das Handy kann um mehr als einen Frame gedriftet sein. Jamme neu, um framegenau zu bleiben.',
    },
  },
} satisfies typeof en;
