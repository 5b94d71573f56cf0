import type en from '../en/sync';

export default {
  title: 'Sincronización',
  jam: 'Hacer jam',
  rejam: 'Repetir jam',
  external: 'Externo',
  offset: 'Desfase',
  noValue: '–',
  tolerance_one: '±{{count, number}} fotograma',
  tolerance_other: '±{{count, number}} fotogramas',
  methods: {
    title: 'Jam con un reloj máster',
    jammedCamera: 'Leer TC externo',
    jammedLtc: 'Jam por cable',
    jammedTyped: 'Jam manual',
  },
  result: {
    jammed: 'Jam hecho en {{timecode}}',
    provisional_one:
      'Jam hecho con un margen de ±{{count, number}} fotograma. Compáralo con el máster.',
    provisional_other:
      'Jam hecho con un margen de ±{{count, number}} fotogramas. Compáralo con el máster.',
    rateMismatch:
      'Jam hecho, pero el máster difiere un 0,1 % de la cadencia del proyecto, como 24 frente a 23.976. Revisa ambas cadencias.',
    notSaved:
      'Jam hecho, pero aún sin guardar. Libera espacio en el teléfono antes de cerrar la app.',
  },
  drift: {
    estimated: 'Deriva estimada',
    phoneRate: 'El teléfono',
    fast: 'adelanta {{ppm, number}} ppm, corregido',
    slow: 'atrasa {{ppm, number}} ppm, corregido',
    basis: {
      assumed:
        'La deriva es un supuesto: ±{{ppm, number}} ppm, lo típico en un teléfono. Para medirla, repite el jam del mismo modo pasados al menos 20 minutos.',
      measured:
        'Medida entre tus jams: el teléfono difiere del máster ±{{ppm, number}} ppm como máximo.',
      corrected:
        'Medida entre tus jams. El calor y el frío siguen alterando el ritmo del teléfono, así que repite el jam en las pausas.',
    },
    axisFrames: '{{value, number}} fot.',
    chart_one:
      'Gráfico de deriva. Antes del último jam, el teléfono se desviaba {{count, number}} fotograma.',
    chart_other:
      'Gráfico de deriva. Antes del último jam, el teléfono se desviaba {{count, number}} fotogramas.',
  },
  manualOffset: {
    label: 'Desfase manual',
    unit: 'Unidad',
    units: {frames: 'Fotogramas', seconds: 'Segundos', hours: 'Horas'},
    apply: 'Aplicar desfase',
    applied: 'Desfase aplicado. El código de tiempo es {{timecode}}',
    fromPhone: 'Se suma a la hora del teléfono.',
    fromJam: 'Se suma al código de tiempo del jam.',
    errors: {
      notANumber: 'Escribe un número, por ejemplo +2 o −1,5.',
      ambiguous:
        'Pueden ser miles o decimales. Quita el separador de miles o añade un 0 a los decimales.',
      outOfRange: 'Usa un desfase de menos de 24 horas.',
    },
  },
  userBits: {
    label: 'User bits',
    saved: 'Los user bits son {{userBits}}',
    errors: {
      notHex: 'Usa solo los dígitos 0–9 y las letras A–F.',
      wrongLength: 'Escribe exactamente 8 caracteres, por ejemplo 27 01 07 A1.',
    },
  },
  camera: {
    viewfinder: 'Visor',
    agreement: 'Precisión',
    searching: 'Encaja los ocho dígitos en el recuadro.',
    reading: 'No te muevas y evita los reflejos en la pantalla.',
    notRunning: 'El código de la pantalla no avanza. Ponlo en free run.',
    rateMismatch:
      'Parece ir a {{displayFps}} fps y el proyecto va a {{projectFps}}. Cambia uno para que coincidan.',
    provisional: 'El código avanza. Listo para el jam.',
    locked: 'Avanza a {{frameRate}}. Listo para el jam.',
    pending: 'Mantén los dígitos en el recuadro…',
    refused: 'Sin jam: las lecturas no coinciden. Acércate y vuelve a intentarlo.',
    failedTitle: 'No se ha podido iniciar la cámara',
    failedMessage: 'Cierra otras apps que usen la cámara y vuelve a intentarlo.',
  },
  cable: {
    level: 'Nivel de entrada',
    levelValue: '{{level, number}} dBFS',
    copyUserBits: 'Copiar los user bits del máster',
    noSignal:
      'Sin señal. Conecta la salida de código de tiempo del máster a la entrada de audio del teléfono.',
    noTimecode:
      'Hay sonido, pero no un código de tiempo en marcha. Revisa el cable y la salida del máster.',
    rateMismatch:
      'Por el cable llegan {{cableRate}} y el proyecto va a {{frameRate}}. Cambia uno para que coincidan.',
    settling: 'Código de tiempo detectado. Midiendo…',
    ready: 'Recibiendo {{cableRate}}. Listo para el jam.',
    failed:
      'La entrada de audio no está disponible. Termina cualquier llamada o grabación y vuelve a intentarlo.',
    ltcTitle: 'La salida LTC está en marcha',
    ltcMessage: 'Escuchar el cable la interrumpe un instante. Espera a que las cámaras corten.',
    listen: 'Escuchar ahora',
  },
  typed: {
    hint: 'Escribe un código de tiempo unos segundos por delante del máster. Toca «Hacer jam» justo cuando el máster lo alcance.',
    nudge: 'Ajuste fino',
    nudgeValue_one: '{{sign}}{{count, number}} fot.',
    nudgeValue_other: '{{sign}}{{count, number}} fot.',
    nudgeHint: 'Fotografía el teléfono junto al máster y ajusta la diferencia que veas.',
    errors: {
      malformed:
        'Escribe horas, minutos, segundos y fotogramas, por ejemplo 14:30:00:00 o 14300000.',
      frameOutOfRange: 'A {{frameRate}}, los fotogramas van de 00 a {{lastFrame}}.',
      droppedLabel: 'El drop-frame se salta este código de tiempo. Elige el segundo siguiente.',
    },
  },
} satisfies typeof en;
