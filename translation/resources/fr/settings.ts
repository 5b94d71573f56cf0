import type en from '../en/settings';

export default {
  newProjects: 'Nouveaux projets',
  defaultFrameRate: 'Cadence par défaut',
  dropFrameHint: 'S’applique à 29.97 et 59.94 fps.',
  voiceNotes: 'Notes vocales',
  preRoll: 'Pre-roll',
  preRollHint: 'Durée de son précédant l’appui qui est conservée avec une note vocale.',
  seconds: '{{seconds}} s',
  permissions: 'Autorisations',
  permissionNames: {microphone: 'Micro', camera: 'Appareil photo'},
  permissionStatuses: {granted: 'Autorisé', requestable: 'Demandé au besoin', denied: 'Désactivé'},
  data: 'Vos données',
  dataHint:
    'Vos projets restent sur ce téléphone et sont exclus des sauvegardes dans le cloud. Pour en transférer un, ouvrez « Projets », sauvegardez-le depuis ses options, puis restaurez ce fichier sur le nouveau téléphone.',
} satisfies typeof en;
