import type en from '../en/export';

export default {
  title: 'Export',
  submit: '{{name}} exporteren',
  progress: 'Wordt geëxporteerd',
  empty: {
    title: 'Niets te exporteren',
    message: 'Log een klap of notitie bij ‘Klok’ en kom dan hier terug.',
  },
  loadFailed: 'Het log kon niet worden geopend.',
  failed:
    'Niet geëxporteerd. Maak ruimte vrij op de telefoon of kies minder dagen en probeer het opnieuw.',
  missingAudio_one:
    '{{count, number}} spraaknotitie heeft geen opname, dus alleen de tekst is geëxporteerd.',
  missingAudio_other:
    '{{count, number}} spraaknotities hebben geen opname, dus alleen de tekst is geëxporteerd.',
  format: 'Formaat',
  more: {name: 'Meer', application: 'Final Cut Pro, Avid, YouTube-hoofdstukken'},
  formats: {
    pdf: {name: 'PDF', application: 'Afdrukbaar rapport'},
    csv: {name: 'CSV', application: 'Excel, Numbers, Spreadsheets'},
    premiereXml: {name: 'XML', application: 'Premiere Pro'},
    davinciEdl: {name: 'EDL', application: 'DaVinci Resolve'},
    locatorEdl: {name: 'EDL', application: 'CMX3600 met locators'},
    editorPackage: {name: 'ZIP', application: 'Pakket voor de editor'},
    fcpxml: {name: 'FCPXML', application: 'Final Cut Pro'},
    avidMarkers: {name: 'TXT', application: 'Avid-markers'},
    youtubeChapters: {name: 'TXT', application: 'YouTube-hoofdstukken'},
  },
  dates: {
    label: 'Datums',
    wholeProject: 'Hele project',
    range: 'Periode',
    first: 'Van',
    last: 'Tot en met',
  },
  reelName: {label: 'Reel / clipnaam', placeholder: 'Optioneel'},
  delimiter: {label: 'Scheiding', comma: 'Komma', semicolon: 'Puntkomma'},
  alignment: {
    label: 'Uitlijnen op',
    timecode: 'Tijdcode',
    clap: 'Klap',
    hint: 'Camera zonder tijdcode? Lijn uit op een klap.',
    noClap: 'Op deze datums is er geen klap. Kies andere datums of lijn uit op tijdcode.',
    clapLabel: 'Klap',
    clapLimit: 'Kies een datum om eerdere klappen te zien.',
    flash: 'Flitspositie',
    flashHint:
      'Zoek de witte flits van de klap in je montageprogramma en typ de tijdcode van de tijdlijn op dat punt.',
    flashRequired: 'Vul de flitspositie in, bijvoorbeeld 00:00:05:12.',
    flashInvalid:
      'De flitspositie is geen geldige tijdcode bij {{frameRate}}. Typ uren, minuten, seconden en frames, bijvoorbeeld 00:00:05:12.',
    keptRolling: 'Camera liep door',
    keptRollingOn: 'Alle items van deze datums worden uitgelijnd.',
    keptRollingOff: 'Alleen deze take wordt geëxporteerd.',
  },
  summary: {
    entryCount_one: '{{count, number}} item.',
    entryCount_other: '{{count, number}} items.',
    start_one: 'De tijdlijn begint op <code>{{timecode}}</code>.',
    start_other:
      '{{count, number}} tijdlijnen in één ZIP; de eerste begint op <code>{{timecode}}</code>.',
    requiredStart_one: 'Laat de tijdlijn beginnen op <code>{{timecode}}</code>.',
    requiredStart_other:
      '{{count, number}} bestanden in één ZIP. Laat elke tijdlijn beginnen op het uur in de bestandsnaam, de eerste op <code>{{timecode}}</code>.',
    flash: 'Houd de flits op <code>{{timecode}}</code>.',
    steps: {
      pdf: 'Een rapport met totalen en goede takes, om af te drukken of te versturen.',
      csv: 'Te openen in Excel, Numbers of Google Spreadsheets.',
      premiereXml:
        'Kies in Premiere Pro File › Import en voeg je materiaal toe aan de nieuwe sequence.',
      davinciEdl:
        'Klik in Resolve met rechts op de tijdlijn en kies Timelines › Import › Timeline Markers from EDL.',
      locatorEdl: 'Importeer het als EDL; notities en goede takes worden locators.',
      editorPackage: 'Eén ZIP met de PDF, CSV, XML, EDL en spraakbestanden.',
      fcpxml:
        'Kies in Final Cut Pro File › Import › XML en voeg je materiaal toe aan het nieuwe project.',
      avidMarkers: 'Kies Import Markers in het venster Markers van Media Composer.',
      youtubeChapters: 'Plak de tekst in de beschrijving van de video op YouTube.',
    },
    omitted_one: '{{count, number}} item valt buiten de tijdlijn en wordt weggelaten.',
    omitted_other: '{{count, number}} items vallen buiten de tijdlijn en worden weggelaten.',
    tooFewChapters:
      'YouTube vereist minstens drie hoofdstukken. Log er meer met Marker › Volgend hoofdstuk.',
    shortChapter:
      'Op YouTube moet elk hoofdstuk minstens 10 seconden duren. Verwijder de overtollige hoofdstukmarker in het log.',
  },
  files: {
    types: {
      clap: 'Klap',
      note: 'Notitie',
      voice: 'Spraaknotitie',
      goodTake: 'Goede take',
      nextPart: 'Volgend deel',
      nextChapter: 'Volgend hoofdstuk',
    },
    scene: 'Scène',
    take: 'Take',
    takeAfterScene: 'take',
    chapter: 'Hoofdstuk',
    part: 'Deel',
    tailSlate: 'Eindklap',
    mos: 'MOS',
    report: {
      title: 'Draairapport',
      dates: 'Datums',
      frameRate: 'Framerate',
      reelName: 'Reel / clip',
      alignedClap: 'Uitgelijnd op',
      entryCount: 'Items',
      clapCount: 'Klappen',
      goodTakeCount: 'Goede takes',
      noteCount: 'Notities',
      timecode: 'Tijdcode',
      type: 'Item',
      text: 'Details',
      good: 'Goed',
    },
  },
} satisfies typeof en;
