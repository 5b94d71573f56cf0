import type en from '../en/backup';

export default {
  backUp: 'Sauvegarder',
  backingUp: 'Sauvegarde en cours',
  restore: 'Restaurer une sauvegarde',
  restoring: 'Restauration en cours',
  restored_one: 'Projet « {{name}} » restauré avec {{count, number}} entrée.',
  restored_other: 'Projet « {{name}} » restauré avec {{count, number}} entrées.',
  missingAudioCount_one:
    'L’enregistrement de {{count, number}} note vocale n’est plus sur ce téléphone. La sauvegarde ne contient que son texte.',
  missingAudioCount_other:
    'Les enregistrements de {{count, number}} notes vocales ne sont plus sur ce téléphone. La sauvegarde ne contient que leur texte.',
  unreadableEntryCount_one: '{{count, number}} entrée endommagée ne figure pas dans la sauvegarde.',
  unreadableEntryCount_other:
    '{{count, number}} entrées endommagées ne figurent pas dans la sauvegarde.',
  backupFailed: 'Aucune sauvegarde n’a été créée. {{reason}}',
  restoreFailed: 'Rien n’a été restauré. {{reason}}',
  reasons: {
    notArchive:
      'Ce fichier n’est pas un ZIP complet. Choisissez une sauvegarde Clapmark ou recopiez-la sur ce téléphone.',
    notBackup:
      'Ce ZIP n’est pas une sauvegarde Clapmark. Choisissez un fichier créé avec « Sauvegarder ».',
    multipleBackups:
      'Ce ZIP contient plusieurs sauvegardes. Compressez-les et restaurez-les une par une.',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente de Clapmark. Mettez l’app à jour, puis réessayez.',
    unsafePath:
      'Cette sauvegarde renvoie à des fichiers extérieurs. Utilisez la sauvegarde d’origine.',
    tooManyEntries: 'Une sauvegarde contient au maximum {{maxEntryCount, number}} entrées.',
    tooLarge:
      'Une sauvegarde contient au maximum {{maxSizeGb, number}} Go, enregistrements compris.',
    extractionFailed:
      'Impossible de décompresser la sauvegarde. Libérez de l’espace ou utilisez une copie intacte et sans mot de passe.',
    missingMember:
      'Il manque {{memberPath}} dans cette sauvegarde. Utilisez la sauvegarde d’origine.',
    invalidMember:
      'Le fichier {{memberPath}} de cette sauvegarde est endommagé. Utilisez la sauvegarde d’origine.',
    storage: 'Un fichier n’a pas pu être lu ou enregistré. Libérez de l’espace, puis réessayez.',
  },
} satisfies typeof en;
