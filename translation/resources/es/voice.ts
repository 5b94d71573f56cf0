import type en from '../en/voice';

export default {
  record: 'Grabar',
  stopRecording: 'Detener grabación',
  idleHint: 'Mantén pulsado o toca para grabar',
  holdHint: 'Suelta para guardar',
  tapHint: 'Toca para detener y guardar',
  opening: 'Activando el micrófono…',
  preRollOff: 'Pre-roll desactivado',
  preRollHeld: 'Pre-roll: {{seconds}} de {{maxSeconds}} s',
  preRollKept: '{{seconds}} s antes de pulsar',
  progress: '{{position}} de {{duration}}',
  turnOnMicrophone: 'Activar micrófono',
  microphone: {
    awaitingLtcConsent:
      'El LTC se cortará un instante al activar el micrófono y otra vez al salir. Vuelve sincronizado.',
    interrupted: 'Una llamada u otra app ha ocupado el micrófono.',
    failed: 'El micrófono no está disponible. Cierra otras apps que lo usen.',
  },
  silentInput: 'El micrófono no capta nada. Si un cable lo ha sustituido, desconecta el cable.',
  stopped: {
    limit: 'La grabación se ha detenido en el límite de 2 minutos.',
    interrupted: 'La grabación se ha interrumpido. La nota termina ahí.',
    writeFailed:
      'La grabación se ha detenido antes de tiempo porque el teléfono no podía guardarla.',
  },
  unsaved_one:
    'No queda espacio y una nota de voz no se ha guardado entera. Libera espacio sin cerrar Clapmark y vuelve a intentarlo.',
  unsaved_other:
    'No queda espacio y {{count}} notas de voz no se han guardado enteras. Libera espacio sin cerrar Clapmark y vuelve a intentarlo.',
  play: 'Reproducir',
  pause: 'Pausa',
  skipPreRoll: 'Saltar pre-roll',
  playbackPosition: 'Posición de reproducción',
  playbackUnavailable: 'Detén la salida LTC para reproducir notas de voz.',
  playbackFailed:
    'No se ha podido reproducir el sonido. Termina cualquier llamada y vuelve a tocar «Reproducir».',
  loadFailed: 'No se ha podido abrir la grabación.',
  transcriptFailed: 'Error de transcripción. La grabación se conserva.',
  noSpeech: 'No se ha detectado voz en esta grabación.',
  retry: 'Reintentar',
} satisfies typeof en;
