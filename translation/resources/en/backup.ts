export default {
  backUp: 'Back up',
  backingUp: 'Backing up',
  restore: 'Restore a backup',
  restoring: 'Restoring',
  restored_one: 'Restored “{{name}}” with {{count, number}} entry.',
  restored_other: 'Restored “{{name}}” with {{count, number}} entries.',
  missingAudioCount_one:
    'The recording of {{count, number}} voice note is no longer on this phone. The backup has its text only.',
  missingAudioCount_other:
    'The recordings of {{count, number}} voice notes are no longer on this phone. The backup has their text only.',
  unreadableEntryCount_one: '{{count, number}} damaged entry is not in the backup.',
  unreadableEntryCount_other: '{{count, number}} damaged entries are not in the backup.',
  backupFailed: 'No backup was made. {{reason}}',
  restoreFailed: 'Nothing was restored. {{reason}}',
  reasons: {
    notArchive:
      'This file is not a complete ZIP file. Choose a Clapmark backup, or copy it to this phone again.',
    notBackup: 'This ZIP file is not a Clapmark backup. Choose a file made with “Back up”.',
    multipleBackups: 'This ZIP file holds several backups. Zip and restore them one at a time.',
    newerVersion: 'This backup is from a newer Clapmark. Update the app, then try again.',
    unsafePath: 'This backup points to files outside itself. Use the original backup.',
    tooManyEntries: 'A backup can hold at most {{maxEntryCount, number}} entries.',
    tooLarge: 'A backup can hold at most {{maxSizeGb, number}} GB, recordings included.',
    extractionFailed:
      'The backup could not be unpacked. Free up some space, or use a copy that is undamaged and has no password.',
    missingMember: '{{memberPath}} is missing from this backup. Use the original backup.',
    invalidMember: '{{memberPath}} in this backup is damaged. Use the original backup.',
    storage: 'A file could not be read or saved. Free up some space, then try again.',
  },
};
