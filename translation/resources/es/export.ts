import type en from '../en/export';

export default {
  title: 'Exportar',
  submit: 'Exportar {{name}}',
  progress: 'Exportando',
  empty: {
    title: 'Nada que exportar',
    message: 'Registra una claqueta o una nota en «Reloj» y vuelve aquí.',
  },
  loadFailed: 'No se ha podido abrir el registro.',
  failed:
    'No se ha exportado. Libera espacio en el teléfono o elige menos días y vuelve a intentarlo.',
  missingAudio_one:
    '{{count, number}} nota de voz no tiene grabación, así que solo se ha exportado su texto.',
  missingAudio_other:
    '{{count, number}} notas de voz no tienen grabación, así que solo se ha exportado su texto.',
  format: 'Formato',
  more: {name: 'Más', application: 'Final Cut Pro, Avid, capítulos de YouTube'},
  formats: {
    pdf: {name: 'PDF', application: 'Informe para imprimir'},
    csv: {name: 'CSV', application: 'Excel, Numbers, Sheets'},
    premiereXml: {name: 'XML', application: 'Premiere Pro'},
    davinciEdl: {name: 'EDL', application: 'DaVinci Resolve'},
    locatorEdl: {name: 'EDL', application: 'CMX3600 con localizadores'},
    editorPackage: {name: 'ZIP', application: 'Paquete para montaje'},
    fcpxml: {name: 'FCPXML', application: 'Final Cut Pro'},
    avidMarkers: {name: 'TXT', application: 'Marcas para Avid'},
    youtubeChapters: {name: 'TXT', application: 'Capítulos de YouTube'},
  },
  dates: {
    label: 'Fechas',
    wholeProject: 'Todo el proyecto',
    range: 'Intervalo',
    first: 'Desde',
    last: 'Hasta',
  },
  reelName: {label: 'Rollo / clip', placeholder: 'Opcional'},
  delimiter: {label: 'Separador', comma: 'Coma', semicolon: 'Punto y coma'},
  alignment: {
    label: 'Alinear con',
    timecode: 'TC',
    clap: 'Claqueta',
    hint: '¿Cámara sin código de tiempo? Alinea con una claqueta.',
    noClap: 'En estas fechas no hay claquetas. Elige otras o alinea con el código de tiempo.',
    clapLabel: 'Claqueta',
    clapLimit: 'Elige una fecha para ver claquetas anteriores.',
    flash: 'Posición del destello',
    flashHint:
      'Busca el destello blanco de la claqueta en tu programa de edición y escribe el código de tiempo de ese punto de la línea de tiempo.',
    flashRequired: 'Escribe la posición del destello, por ejemplo 00:00:05:12.',
    flashInvalid:
      'La posición del destello no es un código de tiempo válido a {{frameRate}}. Escribe horas, minutos, segundos y fotogramas, por ejemplo 00:00:05:12.',
    keptRolling: 'La cámara no cortó',
    keptRollingOn: 'Se alinean todas las entradas de estas fechas.',
    keptRollingOff: 'Solo se exporta esta toma.',
  },
  summary: {
    entryCount_one: '{{count, number}} entrada.',
    entryCount_other: '{{count, number}} entradas.',
    start_one: 'La línea de tiempo empieza en <code>{{timecode}}</code>.',
    start_other:
      '{{count, number}} líneas de tiempo en un ZIP; la primera empieza en <code>{{timecode}}</code>.',
    requiredStart_one: 'Haz que la línea de tiempo empiece en <code>{{timecode}}</code>.',
    requiredStart_other:
      '{{count, number}} archivos en un ZIP. Empieza cada línea de tiempo en la hora que indica el nombre de su archivo; la primera, en <code>{{timecode}}</code>.',
    flash: 'Mantén el destello en <code>{{timecode}}</code>.',
    steps: {
      pdf: 'Un informe con totales y tomas buenas, para imprimir o enviar.',
      csv: 'Se abre en Excel, Numbers o Sheets.',
      premiereXml:
        'En Premiere Pro, elige Archivo › Importar y añade tu material a la nueva secuencia.',
      davinciEdl:
        'En Resolve, haz clic derecho en la línea de tiempo, elige Líneas de tiempo › Importar y luego los marcadores desde EDL.',
      locatorEdl:
        'Impórtalo como EDL; las notas y las tomas buenas se convierten en localizadores.',
      editorPackage: 'Un ZIP con los archivos PDF, CSV, XML, EDL y de voz.',
      fcpxml:
        'En Final Cut Pro, elige Archivo › Importar › XML y añade tu material al nuevo proyecto.',
      avidMarkers:
        'Importa el archivo desde la ventana de marcadores de Media Composer (Import Markers).',
      youtubeChapters: 'Pega el texto en la descripción del vídeo en YouTube.',
    },
    omitted_one: '{{count, number}} entrada queda fuera de la línea de tiempo y se omite.',
    omitted_other: '{{count, number}} entradas quedan fuera de la línea de tiempo y se omiten.',
    tooFewChapters:
      'YouTube necesita al menos tres capítulos. Registra más con Marca › Siguiente capítulo.',
    shortChapter:
      'YouTube necesita que cada capítulo dure al menos 10 segundos. Elimina en «Registro» la marca de capítulo que sobra.',
  },
  files: {
    types: {
      clap: 'Claqueta',
      note: 'Nota',
      voice: 'Nota de voz',
      goodTake: 'Toma buena',
      nextPart: 'Siguiente parte',
      nextChapter: 'Siguiente capítulo',
    },
    scene: 'Escena',
    take: 'Toma',
    takeAfterScene: 'toma',
    chapter: 'Capítulo',
    part: 'Parte',
    tailSlate: 'Claqueta final',
    mos: 'MOS',
    report: {
      title: 'Informe de rodaje',
      dates: 'Fechas',
      frameRate: 'Cadencia',
      reelName: 'Rollo / clip',
      alignedClap: 'Alineado con',
      entryCount: 'Entradas',
      clapCount: 'Claquetas',
      goodTakeCount: 'Tomas buenas',
      noteCount: 'Notas',
      timecode: 'TC',
      type: 'Entrada',
      text: 'Detalles',
      good: 'Buena',
    },
  },
} satisfies typeof en;
