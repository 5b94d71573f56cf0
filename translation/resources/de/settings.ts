import type en from '../en/settings';

export default {
  newProjects: 'Neue Projekte',
  defaultFrameRate: 'Standard-Framerate',
  dropFrameHint: 'Gilt für 29.97 und 59.94 fps.',
  voiceNotes: 'Sprachnotizen',
  preRoll: 'Pre-Roll',
  preRollHint: 'So viel Ton vor dem Drücken wird mit einer Sprachnotiz gespeichert.',
  seconds: '{{seconds}} s',
  permissions: 'Berechtigungen',
  permissionNames: {microphone: 'Mikrofon', camera: 'Kamera'},
  permissionStatuses: {granted: 'Erlaubt', requestable: 'Abfrage bei Bedarf', denied: 'Aus'},
  data: 'Deine Daten',
  dataHint:
    'Deine Projekte bleiben auf diesem Handy und kommen nicht in Cloud-Backups. Für den Umzug auf ein neues Handy öffnest du „Projekte“, erstellst in den Optionen des Projekts ein Backup und stellst diese Datei auf dem neuen Handy wieder her.',
} satisfies typeof en;
