import type en from '../en/ltc';

export default {
  start: 'Start',
  stop: 'Stopp',
  resume: 'Fortsetzen',
  connectCable: 'Schließe ein Kabel an den Audioeingang der Kamera an',
  starting: 'Wird gestartet…',
  ready: {
    wired: 'Bereit zum Senden an den Kopfhörerausgang',
    usb: 'Bereit zum Senden an USB-Audio',
  },
  sending: {wired: 'Sendet an den Kopfhörerausgang', usb: 'Sendet an USB-Audio'},
  problems: {
    noCable: 'LTC pausiert. Schließe ein Kabel an den Audioeingang der Kamera an.',
    interrupted: 'LTC wurde durch einen Anruf oder eine andere App pausiert.',
    failed: 'Kein LTC: Der Audioausgang ist ausgefallen. Prüfe das Kabel.',
  },
  indicator: {running: 'LTC läuft', paused: 'LTC pausiert', short: 'LTC'},
  notification: {
    title: 'LTC-Out ist an',
    text: 'Timecode wird gesendet, solange ein Kabel angeschlossen ist.',
  },
  meter: {left: 'Ausgangspegel links', right: 'Ausgangspegel rechts', silent: 'Stumm'},
  level: 'Pegel',
  levelValue: '{{level}} dBFS',
  channel: 'Kanal',
  channels: {left: 'Links', right: 'Rechts', both: 'Beide'},
  micInput: 'Mic-Eingang',
  micInputHint: '{{attenuation}} dB leiser, für die Mikrofonbuchse einer Kamera.',
  userBits: 'User-Bits',
  runningFor: 'Läuft seit',
  halfRateHint:
    'LTC kann {{projectRate}} nicht zählen und wird daher mit {{wireRate}} und halbierter Framenummer gesendet.',
  wirelessHint:
    'LTC wird nicht über Bluetooth, AirPlay oder HDMI gesendet, weil deren Verzögerung schwankt.',
  volumeHint:
    'Stelle für diesen Pegel das Handy auf volle Lautstärke. Schalte „Nicht stören“ ein, damit Anrufe und Hinweistöne nicht aufs Kabel kommen.',
  trim: {
    label: 'Latenzausgleich (ms)',
    hint: 'Hinkt der LTC der Kamera der Klappe hinterher, gib die Verzögerung ein. Eilt er voraus, setze ein Minus davor.',
    invalid: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
  },
} satisfies typeof en;
