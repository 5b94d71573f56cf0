import type en from '../en/voice';

export default {
  record: 'Enregistrer',
  stopRecording: 'Arrêter l’enregistrement',
  idleHint: 'Maintenez ou touchez pour enregistrer',
  holdHint: 'Relâchez pour garder la note',
  tapHint: 'Touchez pour arrêter et garder la note',
  opening: 'Activation du micro…',
  preRollOff: 'Pre-roll désactivé',
  preRollHeld: 'Pre-roll : {{seconds}} sur {{maxSeconds}} s',
  preRollKept: '{{seconds}} s avant l’appui',
  progress: '{{position}} sur {{duration}}',
  turnOnMicrophone: 'Activer le micro',
  microphone: {
    awaitingLtcConsent:
      'Le LTC sera coupé un instant à l’activation du micro, puis quand vous quitterez l’écran. Il revient synchrone.',
    interrupted: 'Un appel ou une autre app a pris le micro.',
    failed: 'Le micro n’est pas disponible. Fermez les autres apps qui l’utilisent.',
  },
  silentInput: 'Le micro ne capte rien. Si un câble a pris sa place, débranchez ce câble.',
  stopped: {
    limit: 'L’enregistrement s’est arrêté à la limite de 2 minutes.',
    interrupted: 'L’enregistrement a été interrompu. La note s’arrête là.',
    writeFailed: 'L’enregistrement s’est arrêté plus tôt, car le téléphone n’a pas pu le stocker.',
  },
  unsaved_one:
    'Le stockage est plein : une note vocale n’est pas entièrement enregistrée. Libérez de l’espace sans fermer Clapmark, puis réessayez.',
  unsaved_other:
    'Le stockage est plein : {{count}} notes vocales ne sont pas entièrement enregistrées. Libérez de l’espace sans fermer Clapmark, puis réessayez.',
  play: 'Lire',
  pause: 'Pause',
  skipPreRoll: 'Passer le pre-roll',
  playbackPosition: 'Position de lecture',
  playbackUnavailable: 'Arrêtez la sortie LTC pour écouter les notes vocales.',
  playbackFailed:
    'Impossible de lire le son. Terminez tout appel, puis touchez de nouveau « Lire ».',
  loadFailed: 'Impossible d’ouvrir l’enregistrement.',
  transcriptFailed: 'Échec de la transcription. L’enregistrement est conservé.',
  noSpeech: 'Aucune parole détectée dans cet enregistrement.',
  retry: 'Réessayer',
} satisfies typeof en;
