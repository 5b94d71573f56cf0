import type en from '../en/backup';

export default {
  backUp: 'Back-up maken',
  backingUp: 'Back-up wordt gemaakt',
  restore: 'Back-up terugzetten',
  restoring: 'Wordt teruggezet',
  restored_one: '‘{{name}}’ is teruggezet met {{count, number}} item.',
  restored_other: '‘{{name}}’ is teruggezet met {{count, number}} items.',
  missingAudioCount_one:
    'De opname van {{count, number}} spraaknotitie staat niet meer op deze telefoon. De back-up bevat alleen de tekst.',
  missingAudioCount_other:
    'De opnamen van {{count, number}} spraaknotities staan niet meer op deze telefoon. De back-up bevat alleen de tekst.',
  unreadableEntryCount_one: '{{count, number}} beschadigd item staat niet in de back-up.',
  unreadableEntryCount_other: '{{count, number}} beschadigde items staan niet in de back-up.',
  backupFailed: 'Er is geen back-up gemaakt. {{reason}}',
  restoreFailed: 'Er is niets teruggezet. {{reason}}',
  reasons: {
    notArchive:
      'Dit is geen volledig ZIP-bestand. Kies een Clapmark-back-up of kopieer die opnieuw naar deze telefoon.',
    notBackup:
      'Dit ZIP-bestand is geen Clapmark-back-up. Kies een bestand dat met ‘Back-up maken’ is gemaakt.',
    multipleBackups:
      'Dit ZIP-bestand bevat meerdere back-ups. Zip ze apart en zet ze een voor een terug.',
    newerVersion:
      'Deze back-up komt uit een nieuwere versie van Clapmark. Werk de app bij en probeer het opnieuw.',
    unsafePath: 'Deze back-up verwijst naar bestanden erbuiten. Gebruik de originele back-up.',
    tooManyEntries: 'Een back-up kan maximaal {{maxEntryCount, number}} items bevatten.',
    tooLarge: 'Een back-up kan maximaal {{maxSizeGb, number}} GB bevatten, inclusief opnamen.',
    extractionFailed:
      'De back-up kon niet worden uitgepakt. Maak ruimte vrij of gebruik een onbeschadigde kopie zonder wachtwoord.',
    missingMember: '{{memberPath}} ontbreekt in deze back-up. Gebruik de originele back-up.',
    invalidMember: '{{memberPath}} in deze back-up is beschadigd. Gebruik de originele back-up.',
    storage:
      'Een bestand kon niet worden gelezen of opgeslagen. Maak ruimte vrij en probeer het opnieuw.',
  },
} satisfies typeof en;
