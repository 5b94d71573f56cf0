import type en from '../en/export';

export default {
  title: 'Export',
  submit: '{{name}} exportieren',
  progress: 'Wird exportiert',
  empty: {
    title: 'Nichts zu exportieren',
    message: 'Logge unter „Uhr“ eine Klappe oder Notiz und komm dann hierher zurück.',
  },
  loadFailed: 'Das Log ließ sich nicht öffnen.',
  failed:
    'Nicht exportiert. Gib Speicherplatz frei oder wähle weniger Tage und versuche es erneut.',
  missingAudio_one:
    '{{count, number}} Sprachnotiz hat keine Aufnahme, daher wurde nur ihr Text exportiert.',
  missingAudio_other:
    '{{count, number}} Sprachnotizen haben keine Aufnahme, daher wurde nur ihr Text exportiert.',
  format: 'Format',
  more: {name: 'Mehr', application: 'Final Cut Pro, Avid, YouTube-Kapitel'},
  formats: {
    pdf: {name: 'PDF', application: 'Bericht zum Drucken'},
    csv: {name: 'CSV', application: 'Excel, Numbers, Google Tabellen'},
    premiereXml: {name: 'XML', application: 'Premiere Pro'},
    davinciEdl: {name: 'EDL', application: 'DaVinci Resolve'},
    locatorEdl: {name: 'EDL', application: 'CMX3600 mit Locators'},
    editorPackage: {name: 'ZIP', application: 'Paket für den Schnitt'},
    fcpxml: {name: 'FCPXML', application: 'Final Cut Pro'},
    avidMarkers: {name: 'TXT', application: 'Avid-Marker'},
    youtubeChapters: {name: 'TXT', application: 'YouTube-Kapitel'},
  },
  dates: {
    label: 'Drehtage',
    wholeProject: 'Ganzes Projekt',
    range: 'Zeitraum',
    first: 'Von',
    last: 'Bis',
  },
  reelName: {label: 'Rolle / Clipname', placeholder: 'Optional'},
  delimiter: {label: 'Trennzeichen', comma: 'Komma', semicolon: 'Semikolon'},
  alignment: {
    label: 'Anlegen nach',
    timecode: 'TC',
    clap: 'Klappe',
    hint: 'Kamera ohne Timecode? Lege nach einer Klappe an.',
    noClap: 'An diesen Tagen gibt es keine Klappe. Wähle andere Tage oder lege nach Timecode an.',
    clapLabel: 'Klappe',
    clapLimit: 'Wähle einen Drehtag, um frühere Klappen zu sehen.',
    flash: 'Blitzposition',
    flashHint:
      'Suche im Schnittprogramm den weißen Blitz der Klappe und gib den Timecode der Timeline an dieser Stelle ein.',
    flashRequired: 'Gib die Blitzposition ein, etwa 00:00:05:12.',
    flashInvalid:
      'Die Blitzposition ist bei {{frameRate}} kein gültiger Timecode. Gib Stunden, Minuten, Sekunden und Frames ein, etwa 00:00:05:12.',
    keptRolling: 'Kamera lief durch',
    keptRollingOn: 'Alle Einträge dieser Tage werden angelegt.',
    keptRollingOff: 'Nur dieser Take wird exportiert.',
  },
  summary: {
    entryCount_one: '{{count, number}} Eintrag.',
    entryCount_other: '{{count, number}} Einträge.',
    start_one: 'Die Timeline beginnt bei <code>{{timecode}}</code>.',
    start_other:
      '{{count, number}} Timelines in einer ZIP-Datei; die erste beginnt bei <code>{{timecode}}</code>.',
    requiredStart_one: 'Lass die Timeline bei <code>{{timecode}}</code> beginnen.',
    requiredStart_other:
      '{{count, number}} Dateien in einer ZIP-Datei. Lass jede Timeline bei der Stunde in ihrem Dateinamen beginnen, die erste bei <code>{{timecode}}</code>.',
    flash: 'Lass den Blitz bei <code>{{timecode}}</code> liegen.',
    steps: {
      pdf: 'Ein Bericht mit Summen und Kopierern, zum Drucken oder Senden.',
      csv: 'Lässt sich in Excel, Numbers oder Google Tabellen öffnen.',
      premiereXml:
        'Wähle in Premiere Pro Datei › Importieren und lege dein Material in die neue Sequenz.',
      davinciEdl:
        'Klicke in Resolve rechts auf die Timeline und wähle unter Timelines › Importieren die Timeline-Marker aus EDL.',
      locatorEdl: 'Importiere die Datei als EDL; Notizen und Kopierer werden zu Locators.',
      editorPackage: 'Eine ZIP-Datei mit PDF, CSV, XML, EDL und den Sprachaufnahmen.',
      fcpxml:
        'Wähle in Final Cut Pro Ablage › Importieren › XML und lege dein Material in das neue Projekt.',
      avidMarkers: 'Importiere die Datei im Marker-Fenster von Media Composer (Import Markers).',
      youtubeChapters: 'Füge den Text auf YouTube in die Videobeschreibung ein.',
    },
    omitted_one: '{{count, number}} Eintrag liegt außerhalb der Timeline und wird ausgelassen.',
    omitted_other:
      '{{count, number}} Einträge liegen außerhalb der Timeline und werden ausgelassen.',
    tooFewChapters:
      'YouTube braucht mindestens drei Kapitel. Logge weitere mit Marker › Nächstes Kapitel.',
    shortChapter:
      'Auf YouTube muss jedes Kapitel mindestens 10 Sekunden dauern. Lösche den überzähligen Kapitel-Marker im Log.',
  },
  files: {
    types: {
      clap: 'Klappe',
      note: 'Notiz',
      voice: 'Sprachnotiz',
      goodTake: 'Kopierer',
      nextPart: 'Nächster Teil',
      nextChapter: 'Nächstes Kapitel',
    },
    scene: 'Szene',
    take: 'Take',
    takeAfterScene: 'Take',
    chapter: 'Kapitel',
    part: 'Teil',
    tailSlate: 'Schlussklappe',
    mos: 'MOS',
    report: {
      title: 'Drehbericht',
      dates: 'Drehtage',
      frameRate: 'Framerate',
      reelName: 'Rolle / Clip',
      alignedClap: 'Angelegt nach',
      entryCount: 'Einträge',
      clapCount: 'Klappen',
      goodTakeCount: 'Kopierer',
      noteCount: 'Notizen',
      timecode: 'Timecode',
      type: 'Eintrag',
      text: 'Details',
      good: 'Kopierer',
    },
  },
} satisfies typeof en;
