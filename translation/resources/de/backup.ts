import type en from '../en/backup';

export default {
  backUp: 'Backup erstellen',
  backingUp: 'Backup wird erstellt',
  restore: 'Backup wiederherstellen',
  restoring: 'Wird wiederhergestellt',
  restored_one: '„{{name}}“ mit {{count, number}} Eintrag wiederhergestellt.',
  restored_other: '„{{name}}“ mit {{count, number}} Einträgen wiederhergestellt.',
  missingAudioCount_one:
    'Die Aufnahme von {{count, number}} Sprachnotiz ist nicht mehr auf diesem Handy. Das Backup enthält nur ihren Text.',
  missingAudioCount_other:
    'Die Aufnahmen von {{count, number}} Sprachnotizen sind nicht mehr auf diesem Handy. Das Backup enthält nur ihren Text.',
  unreadableEntryCount_one: '{{count, number}} beschädigter Eintrag fehlt im Backup.',
  unreadableEntryCount_other: '{{count, number}} beschädigte Einträge fehlen im Backup.',
  backupFailed: 'Es wurde kein Backup erstellt. {{reason}}',
  restoreFailed: 'Es wurde nichts wiederhergestellt. {{reason}}',
  reasons: {
    notArchive:
      'Diese Datei ist keine vollständige ZIP-Datei. Wähle ein Clapmark-Backup oder kopiere es erneut auf dieses Handy.',
    notBackup:
      'Diese ZIP-Datei ist kein Clapmark-Backup. Wähle eine Datei, die mit „Backup erstellen“ erzeugt wurde.',
    multipleBackups:
      'Diese ZIP-Datei enthält mehrere Backups. Zippe sie einzeln und stelle sie nacheinander wieder her.',
    newerVersion:
      'Dieses Backup stammt aus einer neueren Clapmark-Version. Aktualisiere die App und versuche es erneut.',
    unsafePath: 'Dieses Backup verweist auf Dateien außerhalb des Backups. Verwende das Original.',
    tooManyEntries: 'Ein Backup fasst höchstens {{maxEntryCount, number}} Einträge.',
    tooLarge: 'Ein Backup fasst höchstens {{maxSizeGb, number}} GB, einschließlich Aufnahmen.',
    extractionFailed:
      'Das Backup ließ sich nicht entpacken. Gib Speicherplatz frei oder verwende eine unbeschädigte Kopie ohne Passwort.',
    missingMember: 'In diesem Backup fehlt {{memberPath}}. Verwende das Original.',
    invalidMember: '{{memberPath}} in diesem Backup ist beschädigt. Verwende das Original.',
    storage:
      'Eine Datei ließ sich nicht lesen oder speichern. Gib Speicherplatz frei und versuche es erneut.',
  },
} satisfies typeof en;
