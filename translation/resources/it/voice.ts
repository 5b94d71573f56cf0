import type en from '../en/voice';

export default {
  record: 'Registra',
  stopRecording: 'Ferma la registrazione',
  idleHint: 'Tieni premuto o tocca per registrare',
  holdHint: 'Rilascia per salvare',
  tapHint: 'Tocca per fermare e salvare',
  opening: 'Attivazione del microfono…',
  preRollOff: 'Pre-roll disattivato',
  preRollHeld: 'Pre-roll: {{seconds}} di {{maxSeconds}} s',
  preRollKept: '{{seconds}} s prima del tocco',
  progress: '{{position}} di {{duration}}',
  turnOnMicrophone: 'Attiva il microfono',
  microphone: {
    awaitingLtcConsent:
      'L’LTC si interrompe per un attimo quando si attiva il microfono e di nuovo quando esci. Riparte in sync.',
    interrupted: 'Una chiamata o un’altra app ha occupato il microfono.',
    failed: 'Il microfono non è disponibile. Chiudi le altre app che lo usano.',
  },
  silentInput: 'Il microfono è muto. Se un cavo ne ha preso il posto, scollega il cavo.',
  stopped: {
    limit: 'La registrazione si è fermata al limite di 2 minuti.',
    interrupted: 'La registrazione è stata interrotta. La nota finisce lì.',
    writeFailed:
      'La registrazione si è fermata in anticipo perché il telefono non poteva salvarla.',
  },
  unsaved_one:
    'La memoria è piena e una nota vocale non è stata salvata del tutto. Libera spazio senza chiudere Clapmark e riprova.',
  unsaved_other:
    'La memoria è piena e {{count}} note vocali non sono state salvate del tutto. Libera spazio senza chiudere Clapmark e riprova.',
  play: 'Riproduci',
  pause: 'Pausa',
  skipPreRoll: 'Salta pre-roll',
  playbackPosition: 'Posizione di riproduzione',
  playbackUnavailable: 'Ferma l’uscita LTC per riprodurre le note vocali.',
  playbackFailed:
    'Impossibile riprodurre l’audio. Termina eventuali chiamate e tocca di nuovo «Riproduci».',
  loadFailed: 'Impossibile aprire la registrazione.',
  transcriptFailed: 'Trascrizione non riuscita. La registrazione resta salvata.',
  noSpeech: 'Nessun parlato rilevato in questa registrazione.',
  retry: 'Riprova',
} satisfies typeof en;
