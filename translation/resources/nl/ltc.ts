import type en from '../en/ltc';

export default {
  start: 'Start',
  stop: 'Stop',
  resume: 'Hervatten',
  connectCable: 'Sluit een kabel aan op de audio-ingang van de camera',
  starting: 'Starten…',
  ready: {
    wired: 'Klaar om naar de koptelefoonuitgang te sturen',
    usb: 'Klaar om naar USB-audio te sturen',
  },
  sending: {wired: 'Stuurt naar de koptelefoonuitgang', usb: 'Stuurt naar USB-audio'},
  problems: {
    noCable: 'LTC gepauzeerd. Sluit een kabel aan op de audio-ingang van de camera.',
    interrupted: 'LTC gepauzeerd door een oproep of een andere app.',
    failed: 'Geen LTC: de audio-uitgang werkt niet. Controleer de kabel.',
  },
  indicator: {running: 'LTC loopt', paused: 'LTC gepauzeerd', short: 'LTC'},
  notification: {
    title: 'LTC-out staat aan',
    text: 'Tijdcode wordt verstuurd zolang er een kabel is aangesloten.',
  },
  meter: {left: 'Uitgangsniveau links', right: 'Uitgangsniveau rechts', silent: 'Stil'},
  level: 'Niveau',
  levelValue: '{{level}} dBFS',
  channel: 'Kanaal',
  channels: {left: 'Links', right: 'Rechts', both: 'Beide'},
  micInput: 'Mic-ingang',
  micInputHint: '{{attenuation}} dB zachter, voor de microfooningang van een camera.',
  userBits: 'Userbits',
  runningFor: 'Loopt al',
  halfRateHint:
    'LTC kan geen {{projectRate}} tellen en wordt daarom op {{wireRate}} verstuurd, met gehalveerd framenummer.',
  wirelessHint:
    'LTC gaat niet via Bluetooth, AirPlay of HDMI, omdat de vertraging daarvan wisselt.',
  volumeHint:
    'Zet het volume van de telefoon op maximaal voor dit niveau. Zet ‘Niet storen’ aan, zodat oproepen en meldingen niet op de kabel komen.',
  trim: {
    label: 'Latencycorrectie (ms)',
    hint: 'Loopt de LTC van de camera achter op het klapbord, vul dan de vertraging in. Loopt hij voor, gebruik dan een minteken.',
    invalid: 'Vul een getal van {{min}} tot en met {{max}} in.',
  },
} satisfies typeof en;
