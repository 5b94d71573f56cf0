import type en from '../en/sync';

export default {
  title: 'Strumenti di sync',
  jam: 'Esegui jam',
  rejam: 'Ripeti jam',
  external: 'Esterno',
  offset: 'Offset',
  noValue: '–',
  tolerance_one: '±{{count, number}} frame',
  tolerance_other: '±{{count, number}} frame',
  methods: {
    title: 'Jam da un clock master',
    jammedCamera: 'Leggi TC esterno',
    jammedLtc: 'Jam via cavo',
    jammedTyped: 'Jam manuale',
  },
  result: {
    jammed: 'Jam eseguito a {{timecode}}',
    provisional_one:
      'Jam eseguito con un margine di ±{{count, number}} frame. Confrontalo con il master.',
    provisional_other:
      'Jam eseguito con un margine di ±{{count, number}} frame. Confrontalo con il master.',
    rateMismatch:
      'Jam eseguito, ma il master si discosta dello 0,1% dal frame rate del progetto, come 24 da 23.976. Controlla entrambi i frame rate.',
    notSaved:
      'Jam eseguito, ma non ancora salvato. Libera spazio sul telefono prima di chiudere l’app.',
  },
  drift: {
    estimated: 'Deriva stimata',
    phoneRate: 'Il telefono',
    fast: 'anticipa di {{ppm, number}} ppm, corretto',
    slow: 'ritarda di {{ppm, number}} ppm, corretto',
    basis: {
      assumed:
        'La deriva è un’ipotesi: ±{{ppm, number}} ppm, tipica di un telefono. Per misurarla, ripeti il jam nello stesso modo dopo almeno 20 minuti.',
      measured: 'Misurata tra i tuoi jam: il telefono è entro ±{{ppm, number}} ppm dal master.',
      corrected:
        'Misurata tra i tuoi jam. Caldo e freddo alterano comunque il clock di un telefono, quindi ripeti il jam nelle pause.',
    },
    axisFrames: '{{value, number}} fr',
    chart_one:
      'Grafico della deriva. Prima dell’ultimo jam il telefono era fuori di {{count, number}} frame.',
    chart_other:
      'Grafico della deriva. Prima dell’ultimo jam il telefono era fuori di {{count, number}} frame.',
  },
  manualOffset: {
    label: 'Offset manuale',
    unit: 'Unità',
    units: {frames: 'Frame', seconds: 'Secondi', hours: 'Ore'},
    apply: 'Applica offset',
    applied: 'Offset applicato. Il timecode è {{timecode}}',
    fromPhone: 'Si somma all’ora del telefono.',
    fromJam: 'Si somma al timecode del jam.',
    errors: {
      notANumber: 'Inserisci un numero, ad esempio +2 o −1,5.',
      ambiguous:
        'Potrebbero essere migliaia o decimali. Togli il separatore delle migliaia o aggiungi uno 0 ai decimali.',
      outOfRange: 'Usa un offset inferiore a 24 ore.',
    },
  },
  userBits: {
    label: 'User bits',
    saved: 'Gli user bits sono {{userBits}}',
    errors: {
      notHex: 'Usa solo le cifre 0–9 e le lettere A–F.',
      wrongLength: 'Inserisci esattamente 8 caratteri, ad esempio 27 01 07 A1.',
    },
  },
  camera: {
    viewfinder: 'Mirino',
    agreement: 'Precisione',
    searching: 'Porta tutte le otto cifre nel riquadro.',
    reading: 'Tieni fermo il telefono ed evita i riflessi sul display.',
    notRunning: 'Il display è fermo. Impostalo su free run.',
    rateMismatch:
      'Sembrano {{displayFps}} fps, ma il progetto è a {{projectFps}}. Cambia uno dei due.',
    provisional: 'Il display scorre. Pronto per il jam.',
    locked: 'Scorre a {{frameRate}}. Pronto per il jam.',
    pending: 'Tieni le cifre nel riquadro…',
    refused: 'Jam non eseguito: le letture non coincidono. Avvicinati e riprova.',
    failedTitle: 'Impossibile avviare la fotocamera',
    failedMessage: 'Chiudi le altre app che usano la fotocamera e riprova.',
  },
  cable: {
    level: 'Livello di ingresso',
    levelValue: '{{level, number}} dBFS',
    copyUserBits: 'Copia gli user bits del master',
    noSignal:
      'Nessun segnale. Collega l’uscita timecode del master all’ingresso audio del telefono.',
    noTimecode:
      'Arriva audio, ma nessun timecode che scorre. Controlla il cavo e l’uscita del master.',
    rateMismatch:
      'Il segnale del cavo è a {{cableRate}}, ma il progetto è a {{frameRate}}. Cambia uno dei due.',
    settling: 'Timecode rilevato. Misurazione…',
    ready: 'Ricezione a {{cableRate}}. Pronto per il jam.',
    failed:
      'L’ingresso audio non è disponibile. Termina eventuali chiamate o registrazioni e riprova.',
    ltcTitle: 'L’uscita LTC è attiva',
    ltcMessage: 'L’ascolto del cavo la interrompe per un attimo. Aspetta lo stop delle camere.',
    listen: 'Ascolta ora',
  },
  typed: {
    hint: 'Scrivi un timecode avanti di qualche secondo rispetto al master. Tocca «Esegui jam» nell’istante in cui il master lo raggiunge.',
    nudge: 'Correzione',
    nudgeValue_one: '{{sign}}{{count, number}} frame',
    nudgeValue_other: '{{sign}}{{count, number}} frame',
    nudgeHint: 'Fotografa il telefono accanto al master, poi correggi la differenza che vedi.',
    errors: {
      malformed: 'Inserisci ore, minuti, secondi e frame, ad esempio 14:30:00:00 o 14300000.',
      frameOutOfRange: 'A {{frameRate}} i frame vanno da 00 a {{lastFrame}}.',
      droppedLabel: 'Il drop-frame salta questo timecode. Scegli il secondo successivo.',
    },
  },
} satisfies typeof en;
