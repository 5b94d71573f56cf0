import type en from '../en/voice';

export default {
  record: 'Aufnehmen',
  stopRecording: 'Aufnahme stoppen',
  idleHint: 'Zum Aufnehmen halten oder tippen',
  holdHint: 'Zum Speichern loslassen',
  tapHint: 'Zum Stoppen und Speichern tippen',
  opening: 'Mikrofon wird eingeschaltet…',
  preRollOff: 'Pre-Roll ist aus',
  preRollHeld: 'Pre-Roll: {{seconds}} von {{maxSeconds}} s',
  preRollKept: '{{seconds}} s vor dem Drücken',
  progress: '{{position}} von {{duration}}',
  turnOnMicrophone: 'Mikrofon einschalten',
  microphone: {
    awaitingLtcConsent:
      'LTC setzt kurz aus, wenn das Mikrofon angeht, und noch einmal beim Verlassen. Danach läuft er synchron weiter.',
    interrupted: 'Ein Anruf oder eine andere App hat das Mikrofon übernommen.',
    failed: 'Das Mikrofon ist nicht verfügbar. Schließe andere Apps, die es nutzen.',
  },
  silentInput: 'Das Mikrofon ist stumm. Falls ein Kabel es ersetzt hat, ziehe das Kabel ab.',
  stopped: {
    limit: 'Die Aufnahme wurde am Limit von 2 Minuten gestoppt.',
    interrupted: 'Die Aufnahme wurde unterbrochen. Die Notiz endet dort.',
    writeFailed: 'Die Aufnahme endete vorzeitig, weil das Handy sie nicht speichern konnte.',
  },
  unsaved_one:
    'Der Speicher ist voll, daher ist eine Sprachnotiz nicht vollständig gespeichert. Gib Speicherplatz frei, ohne Clapmark zu schließen, und versuche es erneut.',
  unsaved_other:
    'Der Speicher ist voll, daher sind {{count}} Sprachnotizen nicht vollständig gespeichert. Gib Speicherplatz frei, ohne Clapmark zu schließen, und versuche es erneut.',
  play: 'Abspielen',
  pause: 'Pause',
  skipPreRoll: 'Ohne Pre-Roll',
  playbackPosition: 'Wiedergabeposition',
  playbackUnavailable: 'Stoppe LTC-Out, um Sprachnotizen abzuspielen.',
  playbackFailed:
    'Der Ton ließ sich nicht abspielen. Beende laufende Anrufe und tippe erneut auf „Abspielen“.',
  loadFailed: 'Die Aufnahme ließ sich nicht öffnen.',
  transcriptFailed: 'Transkription fehlgeschlagen. Die Aufnahme bleibt erhalten.',
  noSpeech: 'In dieser Aufnahme wurde keine Sprache erkannt.',
  retry: 'Wiederholen',
} satisfies typeof en;
