import type en from '../en/export';

export default {
  title: 'Esporta',
  submit: 'Esporta {{name}}',
  progress: 'Esportazione in corso',
  empty: {
    title: 'Niente da esportare',
    message: 'Aggiungi un ciak o una nota in «Orologio», poi torna qui.',
  },
  loadFailed: 'Impossibile aprire il log.',
  failed: 'Non esportato. Libera spazio sul telefono o scegli meno giorni e riprova.',
  missingAudio_one:
    '{{count, number}} nota vocale non ha la registrazione, quindi ne è stato esportato solo il testo.',
  missingAudio_other:
    '{{count, number}} note vocali non hanno la registrazione, quindi ne è stato esportato solo il testo.',
  format: 'Formato',
  more: {name: 'Altro', application: 'Final Cut Pro, Avid, capitoli YouTube'},
  formats: {
    pdf: {name: 'PDF', application: 'Report stampabile'},
    csv: {name: 'CSV', application: 'Excel, Numbers, Fogli'},
    premiereXml: {name: 'XML', application: 'Premiere Pro'},
    davinciEdl: {name: 'EDL', application: 'DaVinci Resolve'},
    locatorEdl: {name: 'EDL', application: 'CMX3600 con locator'},
    editorPackage: {name: 'ZIP', application: 'Pacchetto per il montaggio'},
    fcpxml: {name: 'FCPXML', application: 'Final Cut Pro'},
    avidMarkers: {name: 'TXT', application: 'Marker per Avid'},
    youtubeChapters: {name: 'TXT', application: 'Capitoli YouTube'},
  },
  dates: {
    label: 'Date',
    wholeProject: 'Tutto il progetto',
    range: 'Intervallo',
    first: 'Dal',
    last: 'Al',
  },
  reelName: {label: 'Rullo / clip', placeholder: 'Facoltativo'},
  delimiter: {label: 'Separatore', comma: 'Virgola', semicolon: 'Punto e virgola'},
  alignment: {
    label: 'Allinea con',
    timecode: 'Timecode',
    clap: 'Ciak',
    hint: 'Camera senza timecode? Allinea con un ciak.',
    noClap: 'In queste date non ci sono ciak. Scegli altre date o allinea con il timecode.',
    clapLabel: 'Ciak',
    clapLimit: 'Scegli una data per vedere i ciak precedenti.',
    flash: 'Posizione del flash',
    flashHint:
      'Trova il flash bianco del ciak nel programma di montaggio e scrivi il timecode della timeline in quel punto.',
    flashRequired: 'Inserisci la posizione del flash, ad esempio 00:00:05:12.',
    flashInvalid:
      'La posizione del flash non è un timecode valido a {{frameRate}}. Scrivi ore, minuti, secondi e frame, ad esempio 00:00:05:12.',
    keptRolling: 'Ripresa continua',
    keptRollingOn: 'Vengono allineate tutte le voci di queste date.',
    keptRollingOff: 'Viene esportata solo questa take.',
  },
  summary: {
    entryCount_one: '{{count, number}} voce.',
    entryCount_other: '{{count, number}} voci.',
    start_one: 'La timeline inizia a <code>{{timecode}}</code>.',
    start_other:
      '{{count, number}} timeline in uno ZIP; la prima inizia a <code>{{timecode}}</code>.',
    requiredStart_one: 'Imposta l’inizio della timeline a <code>{{timecode}}</code>.',
    requiredStart_other:
      '{{count, number}} file in uno ZIP. Fai iniziare ogni timeline all’ora indicata nel nome del file, la prima a <code>{{timecode}}</code>.',
    flash: 'Mantieni il flash a <code>{{timecode}}</code>.',
    steps: {
      pdf: 'Un report con i totali e le buone, da stampare o inviare.',
      csv: 'Si apre in Excel, Numbers o Fogli Google.',
      premiereXml:
        'In Premiere Pro, scegli File › Importa e aggiungi il girato alla nuova sequenza.',
      davinciEdl:
        'In Resolve, fai clic destro sulla timeline, scegli Timeline › Importa e poi i marker della timeline da EDL.',
      locatorEdl: 'Importa il file come EDL; le note e le buone diventano locator.',
      editorPackage: 'Uno ZIP con i file PDF, CSV, XML, EDL e le note vocali.',
      fcpxml:
        'In Final Cut Pro, scegli File › Import › XML e aggiungi il girato al nuovo progetto.',
      avidMarkers: 'Importa il file dalla finestra dei marker di Media Composer (Import Markers).',
      youtubeChapters: 'Incolla il testo nella descrizione del video su YouTube.',
    },
    omitted_one: '{{count, number}} voce cade fuori dalla timeline e viene esclusa.',
    omitted_other: '{{count, number}} voci cadono fuori dalla timeline e vengono escluse.',
    tooFewChapters: 'YouTube richiede almeno tre capitoli. Aggiungine con Marker › Nuovo capitolo.',
    shortChapter:
      'Su YouTube ogni capitolo deve durare almeno 10 secondi. Elimina dal log il marker di capitolo in più.',
  },
  files: {
    types: {
      clap: 'Ciak',
      note: 'Nota',
      voice: 'Nota vocale',
      goodTake: 'Buona',
      nextPart: 'Nuova parte',
      nextChapter: 'Nuovo capitolo',
    },
    scene: 'Scena',
    take: 'Take',
    takeAfterScene: 'take',
    chapter: 'Capitolo',
    part: 'Parte',
    tailSlate: 'Ciak in coda',
    mos: 'MOS',
    report: {
      title: 'Report delle riprese',
      dates: 'Date',
      frameRate: 'Frame rate',
      reelName: 'Rullo / clip',
      alignedClap: 'Allineato con',
      entryCount: 'Voci',
      clapCount: 'Ciak',
      goodTakeCount: 'Buone',
      noteCount: 'Note',
      timecode: 'Timecode',
      type: 'Voce',
      text: 'Dettagli',
      good: 'Buona',
    },
  },
} satisfies typeof en;
