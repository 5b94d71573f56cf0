import type en from '../en/sync';

export default {
  title: 'Sync-Tools',
  jam: 'Jammen',
  rejam: 'Neu jammen',
  external: 'Extern',
  offset: 'Offset',
  noValue: '–',
  tolerance_one: '±{{count, number}} Frame',
  tolerance_other: '±{{count, number}} Frames',
  methods: {
    title: 'Auf einen Master jammen',
    jammedCamera: 'Externen TC lesen',
    jammedLtc: 'Jam per Kabel',
    jammedTyped: 'Jam von Hand',
  },
  result: {
    jammed: 'Bei {{timecode}} gejammt',
    provisional_one: 'Auf ±{{count, number}} Frame genau gejammt. Vergleiche mit dem Master.',
    provisional_other: 'Auf ±{{count, number}} Frames genau gejammt. Vergleiche mit dem Master.',
    rateMismatch:
      'Gejammt, aber der Master weicht um 0,1 % von der Framerate des Projekts ab, wie 24 von 23.976. Prüfe beide Frameraten.',
    notSaved:
      'Gejammt, aber noch nicht gespeichert. Gib Speicherplatz frei, bevor du die App schließt.',
  },
  drift: {
    estimated: 'Geschätzte Drift',
    phoneRate: 'Handy läuft',
    fast: '{{ppm, number}} ppm zu schnell, korrigiert',
    slow: '{{ppm, number}} ppm zu langsam, korrigiert',
    basis: {
      assumed:
        'Die Drift ist eine Annahme: ±{{ppm, number}} ppm, typisch für ein Handy. Jamme nach mindestens 20 Minuten auf dieselbe Weise neu, um sie zu messen.',
      measured:
        'Zwischen deinen Jams gemessen: Das Handy weicht höchstens ±{{ppm, number}} ppm vom Master ab.',
      corrected:
        'Zwischen deinen Jams gemessen. Hitze und Kälte ändern den Takt eines Handys trotzdem, also jamme in Drehpausen neu.',
    },
    axisFrames: '{{value, number}} Fr.',
    chart_one: 'Drift-Diagramm. Vor dem letzten Jam wich das Handy um {{count, number}} Frame ab.',
    chart_other:
      'Drift-Diagramm. Vor dem letzten Jam wich das Handy um {{count, number}} Frames ab.',
  },
  manualOffset: {
    label: 'Manueller Offset',
    unit: 'Einheit',
    units: {frames: 'Frames', seconds: 'Sekunden', hours: 'Stunden'},
    apply: 'Offset anwenden',
    applied: 'Offset angewendet. Der Timecode ist {{timecode}}',
    fromPhone: 'Wird zur Uhrzeit des Handys addiert.',
    fromJam: 'Wird zum gejammten Timecode addiert.',
    errors: {
      notANumber: 'Gib eine Zahl ein, etwa +2 oder −1,5.',
      ambiguous:
        'Das können Tausender oder Nachkommastellen sein. Lass das Tausendertrennzeichen weg oder hänge eine 0 an die Nachkommastellen an.',
      outOfRange: 'Verwende einen Offset unter 24 Stunden.',
    },
  },
  userBits: {
    label: 'User-Bits',
    saved: 'Die User-Bits sind {{userBits}}',
    errors: {
      notHex: 'Verwende nur die Ziffern 0–9 und die Buchstaben A–F.',
      wrongLength: 'Gib genau 8 Zeichen ein, etwa 27 01 07 A1.',
    },
  },
  camera: {
    viewfinder: 'Sucher',
    agreement: 'Genauigkeit',
    searching: 'Bringe alle acht Ziffern in den Rahmen.',
    reading: 'Halte ruhig und vermeide Reflexe auf der Anzeige.',
    notRunning: 'Die Anzeige läuft nicht. Stelle sie auf Free Run.',
    rateMismatch:
      'Das sieht nach {{displayFps}} fps aus, das Projekt hat {{projectFps}}. Gleiche eines von beiden an.',
    provisional: 'Die Anzeige läuft. Bereit zum Jammen.',
    locked: 'Läuft mit {{frameRate}}. Bereit zum Jammen.',
    pending: 'Halte die Ziffern im Rahmen…',
    refused:
      'Nicht gejammt: Die gelesenen Werte passten nicht zusammen. Geh näher heran und versuche es erneut.',
    failedTitle: 'Die Kamera ließ sich nicht starten',
    failedMessage: 'Schließe andere Apps, die die Kamera nutzen, und versuche es erneut.',
  },
  cable: {
    level: 'Eingangspegel',
    levelValue: '{{level, number}} dBFS',
    copyUserBits: 'User-Bits des Masters übernehmen',
    noSignal:
      'Kein Signal. Verbinde den Timecode-Ausgang des Masters mit dem Audioeingang des Handys.',
    noTimecode:
      'Es kommt Ton an, aber kein laufender Timecode. Prüfe das Kabel und den Ausgang des Masters.',
    rateMismatch:
      'Das Kabel liefert {{cableRate}}, das Projekt hat {{frameRate}}. Gleiche eines von beiden an.',
    settling: 'Timecode gefunden. Messung läuft…',
    ready: 'Empfängt {{cableRate}}. Bereit zum Jammen.',
    failed:
      'Der Audioeingang ist nicht verfügbar. Beende laufende Anrufe oder Aufnahmen und versuche es erneut.',
    ltcTitle: 'LTC-Out läuft',
    ltcMessage:
      'Das Lesen vom Kabel unterbricht die Ausgabe kurz. Warte, bis die Kameras gestoppt haben.',
    listen: 'Jetzt lesen',
  },
  typed: {
    hint: 'Gib einen Timecode ein, der dem Master ein paar Sekunden voraus ist. Tippe genau dann auf „Jammen“, wenn der Master ihn erreicht.',
    nudge: 'Korrektur',
    nudgeValue_one: '{{sign}}{{count, number}} Frame',
    nudgeValue_other: '{{sign}}{{count, number}} Frames',
    nudgeHint: 'Fotografiere das Handy neben dem Master und korrigiere um die sichtbare Differenz.',
    errors: {
      malformed: 'Gib Stunden, Minuten, Sekunden und Frames ein, etwa 14:30:00:00 oder 14300000.',
      frameOutOfRange: 'Bei {{frameRate}} laufen die Frames von 00 bis {{lastFrame}}.',
      droppedLabel: 'Drop-Frame überspringt diesen Timecode. Wähle die nächste Sekunde.',
    },
  },
} satisfies typeof en;
