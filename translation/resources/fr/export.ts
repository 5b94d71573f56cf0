import type en from '../en/export';

export default {
  title: 'Exporter',
  submit: 'Exporter en {{name}}',
  progress: 'Export en cours',
  empty: {
    title: 'Rien à exporter',
    message: 'Ajoutez un clap ou une note dans « Horloge », puis revenez ici.',
  },
  loadFailed: 'Impossible d’ouvrir le journal.',
  failed:
    'Non exporté. Libérez de l’espace sur le téléphone ou choisissez moins de jours, puis réessayez.',
  missingAudio_one:
    '{{count, number}} note vocale n’a pas d’enregistrement : seul son texte a été exporté.',
  missingAudio_other:
    '{{count, number}} notes vocales n’ont pas d’enregistrement : seul leur texte a été exporté.',
  format: 'Format',
  more: {name: 'Plus', application: 'Final Cut Pro, Avid, chapitres YouTube'},
  formats: {
    pdf: {name: 'PDF', application: 'Rapport à imprimer'},
    csv: {name: 'CSV', application: 'Excel, Numbers, Sheets'},
    premiereXml: {name: 'XML', application: 'Premiere Pro'},
    davinciEdl: {name: 'EDL', application: 'DaVinci Resolve'},
    locatorEdl: {name: 'EDL', application: 'CMX3600 avec locators'},
    editorPackage: {name: 'ZIP', application: 'Dossier pour le montage'},
    fcpxml: {name: 'FCPXML', application: 'Final Cut Pro'},
    avidMarkers: {name: 'TXT', application: 'Repères pour Avid'},
    youtubeChapters: {name: 'TXT', application: 'Chapitres YouTube'},
  },
  dates: {
    label: 'Dates',
    wholeProject: 'Tout le projet',
    range: 'Période',
    first: 'Du',
    last: 'Au',
  },
  reelName: {label: 'Bobine / clip', placeholder: 'Facultatif'},
  delimiter: {label: 'Séparateur', comma: 'Virgule', semicolon: 'Point-virgule'},
  alignment: {
    label: 'Caler sur',
    timecode: 'Timecode',
    clap: 'Clap',
    hint: 'Caméra sans timecode ? Calez sur un clap.',
    noClap: 'Il n’y a aucun clap à ces dates. Choisissez d’autres dates ou calez sur le timecode.',
    clapLabel: 'Clap',
    clapLimit: 'Choisissez une date pour voir les claps précédents.',
    flash: 'Position du flash',
    flashHint:
      'Trouvez le flash blanc du clap dans votre logiciel de montage et saisissez le timecode de la timeline à cet endroit.',
    flashRequired: 'Saisissez la position du flash, par exemple 00:00:05:12.',
    flashInvalid:
      'La position du flash n’est pas un timecode valide à {{frameRate}}. Saisissez heures, minutes, secondes et images, par exemple 00:00:05:12.',
    keptRolling: 'Tourné sans couper',
    keptRollingOn: 'Toutes les entrées de ces dates sont calées.',
    keptRollingOff: 'Seule cette prise est exportée.',
  },
  summary: {
    entryCount_one: '{{count, number}} entrée.',
    entryCount_other: '{{count, number}} entrées.',
    start_one: 'La timeline commence à <code>{{timecode}}</code>.',
    start_other:
      '{{count, number}} timelines dans un ZIP ; la première commence à <code>{{timecode}}</code>.',
    requiredStart_one: 'Faites commencer la timeline à <code>{{timecode}}</code>.',
    requiredStart_other:
      '{{count, number}} fichiers dans un ZIP. Faites commencer chaque timeline à l’heure indiquée dans le nom de son fichier, la première à <code>{{timecode}}</code>.',
    flash: 'Laissez le flash à <code>{{timecode}}</code>.',
    steps: {
      pdf: 'Un rapport avec les totaux et les bonnes prises, à imprimer ou à envoyer.',
      csv: 'S’ouvre dans Excel, Numbers ou Sheets.',
      premiereXml:
        'Dans Premiere Pro, choisissez Fichier › Importer et ajoutez vos rushes à la nouvelle séquence.',
      davinciEdl:
        'Dans Resolve, faites un clic droit sur la timeline, choisissez Timelines › Importer, puis les marqueurs de timeline depuis une EDL.',
      locatorEdl:
        'Importez le fichier comme EDL ; les notes et les bonnes prises deviennent des locators.',
      editorPackage: 'Un ZIP avec les fichiers PDF, CSV, XML, EDL et les notes vocales.',
      fcpxml:
        'Dans Final Cut Pro, choisissez Fichier › Importer › XML et ajoutez vos rushes au nouveau projet.',
      avidMarkers:
        'Importez le fichier depuis la fenêtre des marqueurs de Media Composer (Import Markers).',
      youtubeChapters: 'Collez le texte dans la description de la vidéo sur YouTube.',
    },
    omitted_one: '{{count, number}} entrée tombe hors de la timeline et n’est pas exportée.',
    omitted_other:
      '{{count, number}} entrées tombent hors de la timeline et ne sont pas exportées.',
    tooFewChapters:
      'YouTube exige au moins trois chapitres. Ajoutez-en avec Repère › Chapitre suivant.',
    shortChapter:
      'YouTube exige que chaque chapitre dure au moins 10 secondes. Supprimez le repère de chapitre en trop dans le journal.',
  },
  files: {
    types: {
      clap: 'Clap',
      note: 'Note',
      voice: 'Note vocale',
      goodTake: 'Bonne prise',
      nextPart: 'Partie suivante',
      nextChapter: 'Chapitre suivant',
    },
    scene: 'Séquence',
    take: 'Prise',
    takeAfterScene: 'prise',
    chapter: 'Chapitre',
    part: 'Partie',
    tailSlate: 'Clap de fin',
    mos: 'MOS',
    report: {
      title: 'Rapport de tournage',
      dates: 'Dates',
      frameRate: 'Cadence',
      reelName: 'Bobine / clip',
      alignedClap: 'Calé sur',
      entryCount: 'Entrées',
      clapCount: 'Claps',
      goodTakeCount: 'Bonnes prises',
      noteCount: 'Notes',
      timecode: 'Timecode',
      type: 'Entrée',
      text: 'Détails',
      good: 'Bonne',
    },
  },
} satisfies typeof en;
