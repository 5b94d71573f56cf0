import type en from '../en/ltc';

export default {
  start: 'Avvia',
  stop: 'Ferma',
  resume: 'Riprendi',
  connectCable: 'Collega un cavo all’ingresso audio della camera',
  starting: 'Avvio…',
  ready: {wired: 'Pronto per l’invio all’uscita cuffie', usb: 'Pronto per l’invio all’audio USB'},
  sending: {wired: 'Invio all’uscita cuffie', usb: 'Invio all’audio USB'},
  problems: {
    noCable: 'LTC in pausa. Collega un cavo all’ingresso audio della camera.',
    interrupted: 'LTC messo in pausa da una chiamata o da un’altra app.',
    failed: 'Nessun LTC: errore dell’uscita audio. Controlla il cavo.',
  },
  indicator: {running: 'LTC attivo', paused: 'LTC in pausa', short: 'LTC'},
  notification: {
    title: 'Uscita LTC attiva',
    text: 'Il timecode viene inviato finché è collegato un cavo.',
  },
  meter: {
    left: 'Livello di uscita sinistro',
    right: 'Livello di uscita destro',
    silent: 'Silenzio',
  },
  level: 'Livello',
  levelValue: '{{level}} dBFS',
  channel: 'Canale',
  channels: {left: 'Sinistro', right: 'Destro', both: 'Entrambi'},
  micInput: 'Ingresso mic',
  micInputHint: '{{attenuation}} dB in meno, per la presa microfono di una camera.',
  userBits: 'User bits',
  runningFor: 'Attivo da',
  halfRateHint:
    'L’LTC non può contare a {{projectRate}}, quindi viene inviato a {{wireRate}} con il numero di frame dimezzato.',
  wirelessHint:
    'L’LTC non viene inviato via Bluetooth, AirPlay o HDMI, perché il loro ritardo varia.',
  volumeHint:
    'Porta al massimo il volume del telefono per ottenere questo livello. Attiva «Non disturbare», così chiamate e avvisi non finiscono nel cavo.',
  trim: {
    label: 'Correzione latenza (ms)',
    hint: 'Se l’LTC della camera è in ritardo sul ciak, inserisci il ritardo. Se è in anticipo, usa il segno meno.',
    invalid: 'Inserisci un numero da {{min}} a {{max}}.',
  },
} satisfies typeof en;
