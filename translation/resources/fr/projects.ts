import type en from '../en/projects';

export default {
  tagline: 'Timecode, clap et rapport.\nÀ l’image près.',
  privacyNote: 'Sans compte. Tout reste sur ce téléphone.',
  name: 'Nom du projet',
  namePlaceholder: 'Jour 1',
  frameRateHint: 'La même que votre caméra. Non modifiable ensuite.',
  create: 'Créer un projet',
  new: 'Nouveau projet',
  search: 'Rechercher un projet',
  empty: 'Aucun projet pour l’instant',
  noMatches: 'Aucun projet ne correspond',
  current: 'Actuel',
  archived: 'Archivés',
  projectCount_one: '{{count, number}} projet',
  projectCount_other: '{{count, number}} projets',
  actions: 'Options pour {{name}}',
  rename: 'Renommer',
  archive: 'Archiver',
  unarchive: 'Désarchiver',
  unarchiveConflict:
    'Un projet ouvert porte déjà ce nom. Renommez l’un des deux, puis désarchivez celui-ci.',
  deleteTitle: 'Supprimer le projet',
  deleteWarning:
    'Le projet « {{name}} » sera supprimé avec toutes ses entrées et tous ses enregistrements. Cette action est irréversible.',
  deleteConfirmation: 'Saisissez le nom du projet pour confirmer',
  deleteFailed:
    'Le projet n’a pas pu être entièrement supprimé. Clapmark terminera au prochain démarrage.',
  rateChange: {
    title: 'Changer la cadence du LTC ?',
    question:
      'Le LTC tourne à {{current}} et passera à {{next}}. Les appareils branchés devront être réglés de même.',
    stopQuestion: 'Le LTC est en cours et s’arrête si aucun projet n’est ouvert.',
    confirm: 'Continuer',
  },
} satisfies typeof en;
