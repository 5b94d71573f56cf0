import type en from '../en/backup';

export default {
  backUp: 'Crea backup',
  backingUp: 'Backup in corso',
  restore: 'Ripristina un backup',
  restoring: 'Ripristino in corso',
  restored_one: 'Progetto «{{name}}» ripristinato con {{count, number}} voce.',
  restored_other: 'Progetto «{{name}}» ripristinato con {{count, number}} voci.',
  missingAudioCount_one:
    'La registrazione di {{count, number}} nota vocale non è più su questo telefono. Il backup ne contiene solo il testo.',
  missingAudioCount_other:
    'Le registrazioni di {{count, number}} note vocali non sono più su questo telefono. Il backup ne contiene solo il testo.',
  unreadableEntryCount_one: '{{count, number}} voce danneggiata non è nel backup.',
  unreadableEntryCount_other: '{{count, number}} voci danneggiate non sono nel backup.',
  backupFailed: 'Il backup non è stato creato. {{reason}}',
  restoreFailed: 'Non è stato ripristinato nulla. {{reason}}',
  reasons: {
    notArchive:
      'Questo file non è uno ZIP completo. Scegli un backup di Clapmark o copialo di nuovo su questo telefono.',
    notBackup: 'Questo ZIP non è un backup di Clapmark. Scegli un file generato con «Crea backup».',
    multipleBackups: 'Questo ZIP contiene più backup. Comprimili e ripristinali uno alla volta.',
    newerVersion:
      'Questo backup viene da una versione più recente di Clapmark. Aggiorna l’app e riprova.',
    unsafePath: 'Questo backup rimanda a file esterni. Usa il backup originale.',
    tooManyEntries: 'Un backup può contenere al massimo {{maxEntryCount, number}} voci.',
    tooLarge: 'Un backup può contenere al massimo {{maxSizeGb, number}} GB, registrazioni incluse.',
    extractionFailed:
      'Impossibile estrarre il backup. Libera spazio o usa una copia integra e senza password.',
    missingMember: 'In questo backup manca {{memberPath}}. Usa il backup originale.',
    invalidMember:
      'Il file {{memberPath}} di questo backup è danneggiato. Usa il backup originale.',
    storage: 'Impossibile leggere o salvare un file. Libera spazio e riprova.',
  },
} satisfies typeof en;
