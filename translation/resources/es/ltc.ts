import type en from '../en/ltc';

export default {
  start: 'Iniciar',
  stop: 'Detener',
  resume: 'Reanudar',
  connectCable: 'Conecta un cable a la entrada de audio de la cámara',
  starting: 'Iniciando…',
  ready: {
    wired: 'Listo para enviar por la salida de auriculares',
    usb: 'Listo para enviar por audio USB',
  },
  sending: {wired: 'Enviando por la salida de auriculares', usb: 'Enviando por audio USB'},
  problems: {
    noCable: 'LTC en pausa. Conecta un cable a la entrada de audio de la cámara.',
    interrupted: 'LTC en pausa por una llamada u otra app.',
    failed: 'Sin LTC: la salida de audio ha fallado. Revisa el cable.',
  },
  indicator: {running: 'LTC en marcha', paused: 'LTC en pausa', short: 'LTC'},
  notification: {
    title: 'Salida LTC activada',
    text: 'El código de tiempo se envía mientras haya un cable conectado.',
  },
  meter: {left: 'Nivel de salida izquierdo', right: 'Nivel de salida derecho', silent: 'Silencio'},
  level: 'Nivel',
  levelValue: '{{level}} dBFS',
  channel: 'Canal',
  channels: {left: 'Izq.', right: 'Der.', both: 'Ambos'},
  micInput: 'Entrada de micro',
  micInputHint: '{{attenuation}} dB menos, para el conector de micrófono de una cámara.',
  userBits: 'User bits',
  runningFor: 'En marcha',
  halfRateHint:
    'El LTC no puede contar a {{projectRate}}, así que se envía a {{wireRate}} con el número de fotograma dividido entre dos.',
  wirelessHint: 'El LTC no se envía por Bluetooth, AirPlay ni HDMI, porque su retardo varía.',
  volumeHint:
    'Sube al máximo el volumen del teléfono para obtener este nivel. Activa «No molestar» para que las llamadas y los avisos no salgan por el cable.',
  trim: {
    label: 'Ajuste de latencia (ms)',
    hint: 'Si el LTC de la cámara va por detrás de la claqueta, escribe el retardo. Si va por delante, usa un signo menos.',
    invalid: 'Escribe un número de {{min}} a {{max}}.',
  },
} satisfies typeof en;
