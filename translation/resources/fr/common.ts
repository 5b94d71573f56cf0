import type en from '../en/common';

export default {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  save: 'Enregistrer',
  tryAgain: 'Réessayer',
  undo: 'Annuler',
  loading: 'Chargement…',
  pro: 'Pro',
  scene: 'Séquence',
  take: 'Prise',
  chapter: 'Chapitre',
  part: 'Partie',
  timecode: 'Timecode',
  frameRate: 'Cadence',
  dropFrame: 'Drop-frame',
  rowLabel: '{{label}} :',
  decrease: '{{label}} : diminuer',
  increase: '{{label}} : augmenter',
  runningTimecode: 'Timecode en cours, {{time}}',
  duration: {minutes: '{{minutes}} min', hours: '{{hours}} h {{minutes}} min'},
  tabs: {
    Clock: 'Horloge',
    Log: 'Journal',
    Projects: 'Projets',
    Settings: 'Réglages',
  },
  discard: {question: 'Abandonner votre saisie ?', confirm: 'Abandonner', cancel: 'Conserver'},
  saveFailed:
    'Non enregistré. Le stockage du téléphone est peut-être plein : libérez de l’espace, puis réessayez.',
  inputErrors: {
    required: {
      name: 'Saisissez un nom de projet.',
      text: 'Écrivez une note ou touchez une suggestion.',
      scene: 'Saisissez une séquence.',
      take: 'Saisissez une prise.',
    },
    tooLong: 'Trop long. Utilisez {{limit, number}} caractères au maximum.',
    nameTaken: 'Un autre projet porte déjà ce nom.',
    invalidTake: 'Utilisez un nombre entier de 1 à {{limit}}.',
  },
  permissions: {
    microphoneOff: 'Micro désactivé – ouvrez les réglages',
    cameraOff: 'Appareil photo désactivé – ouvrez les réglages',
    openSettings: 'Ouvrir les réglages',
  },
  startup: {
    crashTitle: 'Une erreur est survenue',
    crashMessage:
      'Tout ce que vous avez enregistré est toujours sur ce téléphone. Relancez pour continuer.',
    restart: 'Relancer',
    storageTitle: 'Impossible d’ouvrir vos projets',
    storageMessage: 'Rien n’a été modifié. Libérez de l’espace sur le téléphone, puis réessayez.',
    versionTitle: 'Mettez Clapmark à jour',
    versionMessage:
      'Vos projets ont été enregistrés par une version plus récente. Ils sont intacts : mettez l’app à jour pour les ouvrir.',
  },
} satisfies typeof en;
