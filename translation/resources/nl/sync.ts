import type en from '../en/sync';

export default {
  title: 'Synctools',
  jam: 'Jammen',
  rejam: 'Opnieuw jammen',
  external: 'Extern',
  offset: 'Offset',
  noValue: '–',
  tolerance_one: '±{{count, number}} frame',
  tolerance_other: '±{{count, number}} frames',
  methods: {
    title: 'Jammen op een masterklok',
    jammedCamera: 'Externe TC lezen',
    jammedLtc: 'Jam via kabel',
    jammedTyped: 'Jam met de hand',
  },
  result: {
    jammed: 'Gejamd op {{timecode}}',
    provisional_one: 'Gejamd tot op ±{{count, number}} frame. Vergelijk met de master.',
    provisional_other: 'Gejamd tot op ±{{count, number}} frames. Vergelijk met de master.',
    rateMismatch:
      'Gejamd, maar de master wijkt 0,1% af van de framerate van dit project, zoals 24 van 23.976. Controleer beide framerates.',
    notSaved:
      'Gejamd, maar nog niet opgeslagen. Maak ruimte vrij op de telefoon voordat je de app sluit.',
  },
  drift: {
    estimated: 'Geschatte drift',
    phoneRate: 'Telefoon loopt',
    fast: '{{ppm, number}} ppm te snel, gecorrigeerd',
    slow: '{{ppm, number}} ppm te traag, gecorrigeerd',
    basis: {
      assumed:
        'De drift is een aanname: ±{{ppm, number}} ppm, gangbaar voor een telefoon. Jam na minstens 20 minuten opnieuw op dezelfde manier om hem te meten.',
      measured:
        'Gemeten tussen je jams: de telefoon blijft binnen ±{{ppm, number}} ppm van de master.',
      corrected:
        'Gemeten tussen je jams. Warmte en kou blijven de klok van een telefoon beïnvloeden, dus jam in pauzes opnieuw.',
    },
    axisFrames: '{{value, number}} fr',
    chart_one: 'Driftgrafiek. Voor de laatste jam week de telefoon {{count, number}} frame af.',
    chart_other: 'Driftgrafiek. Voor de laatste jam week de telefoon {{count, number}} frames af.',
  },
  manualOffset: {
    label: 'Handmatige offset',
    unit: 'Eenheid',
    units: {frames: 'Frames', seconds: 'Seconden', hours: 'Uren'},
    apply: 'Offset toepassen',
    applied: 'Offset toegepast. De tijdcode is {{timecode}}',
    fromPhone: 'Wordt opgeteld bij de tijd van de telefoon.',
    fromJam: 'Wordt opgeteld bij de gejamde tijdcode.',
    errors: {
      notANumber: 'Vul een getal in, bijvoorbeeld +2 of −1,5.',
      ambiguous:
        'Dit kunnen duizendtallen of decimalen zijn. Laat het scheidingsteken voor duizendtallen weg of zet een 0 achter de decimalen.',
      outOfRange: 'Gebruik een offset van minder dan 24 uur.',
    },
  },
  userBits: {
    label: 'Userbits',
    saved: 'De userbits zijn {{userBits}}',
    errors: {
      notHex: 'Gebruik alleen de cijfers 0–9 en de letters A–F.',
      wrongLength: 'Vul precies 8 tekens in, bijvoorbeeld 27 01 07 A1.',
    },
  },
  camera: {
    viewfinder: 'Zoeker',
    agreement: 'Precisie',
    searching: 'Zorg dat alle acht cijfers in het kader staan.',
    reading: 'Houd stil en vermijd reflecties op het scherm.',
    notRunning: 'De tijdcode op het scherm loopt niet. Zet hem op free run.',
    rateMismatch:
      'Dit lijkt {{displayFps}} fps; het project is {{projectFps}}. Pas een van beide aan.',
    provisional: 'De tijdcode loopt. Klaar om te jammen.',
    locked: 'Loopt op {{frameRate}}. Klaar om te jammen.',
    pending: 'Houd de cijfers in het kader…',
    refused: 'Niet gejamd: de metingen kwamen niet overeen. Ga dichterbij en probeer het opnieuw.',
    failedTitle: 'De camera kon niet worden gestart',
    failedMessage: 'Sluit andere apps die de camera gebruiken en probeer het opnieuw.',
  },
  cable: {
    level: 'Ingangsniveau',
    levelValue: '{{level, number}} dBFS',
    copyUserBits: 'Userbits van de master overnemen',
    noSignal:
      'Geen signaal. Verbind de tijdcode-uitgang van de master met de audio-ingang van de telefoon.',
    noTimecode:
      'Er is geluid, maar geen lopende tijdcode. Controleer de kabel en de uitgang van de master.',
    rateMismatch:
      'De kabel levert {{cableRate}}; het project is {{frameRate}}. Pas een van beide aan.',
    settling: 'Tijdcode gevonden. Meten…',
    ready: 'Ontvangt {{cableRate}}. Klaar om te jammen.',
    failed:
      'De audio-ingang is niet beschikbaar. Beëindig gesprekken of opnamen en probeer het opnieuw.',
    ltcTitle: 'LTC-out loopt',
    ltcMessage:
      'Luisteren naar de kabel onderbreekt het signaal even. Wacht tot de camera’s zijn gestopt.',
    listen: 'Nu luisteren',
  },
  typed: {
    hint: 'Typ een tijdcode die een paar seconden voorloopt op de master. Tik op ‘Jammen’ op het moment dat de master die bereikt.',
    nudge: 'Correctie',
    nudgeValue_one: '{{sign}}{{count, number}} frame',
    nudgeValue_other: '{{sign}}{{count, number}} frames',
    nudgeHint: 'Fotografeer de telefoon naast de master en corrigeer het verschil dat je ziet.',
    errors: {
      malformed: 'Vul uren, minuten, seconden en frames in, bijvoorbeeld 14:30:00:00 of 14300000.',
      frameOutOfRange: 'Bij {{frameRate}} lopen de frames van 00 tot en met {{lastFrame}}.',
      droppedLabel: 'Drop-frame slaat deze tijdcode over. Kies de volgende seconde.',
    },
  },
} satisfies typeof en;
