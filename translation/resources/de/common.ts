import type en from '../en/common';

export default {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  save: 'Speichern',
  tryAgain: 'Wiederholen',
  undo: 'Rückgängig',
  loading: 'Wird geladen…',
  pro: 'Pro',
  scene: 'Szene',
  take: 'Take',
  chapter: 'Kapitel',
  part: 'Teil',
  timecode: 'Timecode',
  frameRate: 'Framerate',
  dropFrame: 'Drop-Frame',
  rowLabel: '{{label}}:',
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  runningTimecode: 'Laufender Timecode, {{time}}',
  duration: {minutes: '{{minutes}} min', hours: '{{hours}} h {{minutes}} min'},
  tabs: {
    Clock: 'Uhr',
    Log: 'Log',
    Projects: 'Projekte',
    Settings: 'Einstellungen',
  },
  discard: {question: 'Eingabe verwerfen?', confirm: 'Verwerfen', cancel: 'Behalten'},
  saveFailed:
    'Nicht gespeichert. Der Handyspeicher ist vielleicht voll: Gib Speicherplatz frei und versuche es erneut.',
  inputErrors: {
    required: {
      name: 'Gib einen Projektnamen ein.',
      text: 'Schreibe eine Notiz oder tippe auf einen Vorschlag.',
      scene: 'Gib eine Szene ein.',
      take: 'Gib einen Take ein.',
    },
    tooLong: 'Zu lang. Verwende höchstens {{limit, number}} Zeichen.',
    nameTaken: 'Ein anderes Projekt hat schon diesen Namen.',
    invalidTake: 'Verwende eine ganze Zahl von 1 bis {{limit}}.',
  },
  permissions: {
    microphoneOff: 'Mikrofon aus – Einstellungen öffnen',
    cameraOff: 'Kamera aus – Einstellungen öffnen',
    openSettings: 'Einstellungen öffnen',
  },
  startup: {
    crashTitle: 'Etwas ist schiefgelaufen',
    crashMessage: 'Alles Gespeicherte ist noch auf diesem Handy. Starte neu, um weiterzumachen.',
    restart: 'Neu starten',
    storageTitle: 'Deine Projekte ließen sich nicht öffnen',
    storageMessage:
      'Es wurde nichts geändert. Gib Speicherplatz auf dem Handy frei und versuche es erneut.',
    versionTitle: 'Aktualisiere Clapmark',
    versionMessage:
      'Deine Projekte wurden mit einer neueren Version gespeichert. Sie sind unverändert: Aktualisiere die App, um sie zu öffnen.',
  },
} satisfies typeof en;
