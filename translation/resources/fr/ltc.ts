import type en from '../en/ltc';

export default {
  start: 'Démarrer',
  stop: 'Arrêter',
  resume: 'Reprendre',
  connectCable: 'Branchez un câble sur l’entrée audio de la caméra',
  starting: 'Démarrage…',
  ready: {wired: 'Prêt à émettre sur la sortie casque', usb: 'Prêt à émettre sur l’audio USB'},
  sending: {wired: 'Émission sur la sortie casque', usb: 'Émission sur l’audio USB'},
  problems: {
    noCable: 'LTC en pause. Branchez un câble sur l’entrée audio de la caméra.',
    interrupted: 'LTC mis en pause par un appel ou une autre app.',
    failed: 'Pas de LTC : la sortie audio ne répond pas. Vérifiez le câble.',
  },
  indicator: {running: 'LTC en cours', paused: 'LTC en pause', short: 'LTC'},
  notification: {
    title: 'Sortie LTC activée',
    text: 'Le timecode est émis tant qu’un câble est branché.',
  },
  meter: {left: 'Niveau de sortie gauche', right: 'Niveau de sortie droit', silent: 'Silence'},
  level: 'Niveau',
  levelValue: '{{level}} dBFS',
  channel: 'Canal',
  channels: {left: 'Gauche', right: 'Droite', both: 'Les deux'},
  micInput: 'Entrée micro',
  micInputHint: '{{attenuation}} dB de moins, pour l’entrée micro d’une caméra.',
  userBits: 'User bits',
  runningFor: 'Actif depuis',
  halfRateHint:
    'Le LTC ne peut pas compter à {{projectRate}} : il est émis à {{wireRate}}, avec le numéro d’image divisé par deux.',
  wirelessHint: 'Le LTC n’est pas émis en Bluetooth, AirPlay ou HDMI, car leur latence varie.',
  volumeHint:
    'Mettez le volume du téléphone au maximum pour obtenir ce niveau. Activez « Ne pas déranger » pour que les appels et les alertes ne passent pas dans le câble.',
  trim: {
    label: 'Correction de latence (ms)',
    hint: 'Si le LTC de la caméra est en retard sur le clap, saisissez ce retard. S’il est en avance, utilisez un signe moins.',
    invalid: 'Saisissez un nombre de {{min}} à {{max}}.',
  },
} satisfies typeof en;
