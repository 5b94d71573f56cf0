import type en from '../en/sync';

export default {
  title: 'Outils de synchro',
  jam: 'Faire le jam',
  rejam: 'Refaire le jam',
  external: 'Externe',
  offset: 'Décalage',
  noValue: '–',
  tolerance_one: '±{{count, number}} image',
  tolerance_other: '±{{count, number}} images',
  methods: {
    title: 'Jam sur une horloge maître',
    jammedCamera: 'Lire un TC externe',
    jammedLtc: 'Jam par câble',
    jammedTyped: 'Jam manuel',
  },
  result: {
    jammed: 'Jam effectué à {{timecode}}',
    provisional_one:
      'Jam effectué à ±{{count, number}} image près. Comparez avec l’horloge maître.',
    provisional_other:
      'Jam effectué à ±{{count, number}} images près. Comparez avec l’horloge maître.',
    rateMismatch:
      'Jam effectué, mais l’horloge maître s’écarte de 0,1 % de la cadence du projet, comme 24 face à 23.976. Vérifiez les deux cadences.',
    notSaved:
      'Jam effectué, mais pas encore enregistré. Libérez de l’espace sur le téléphone avant de fermer l’app.',
  },
  drift: {
    estimated: 'Dérive estimée',
    phoneRate: 'Le téléphone',
    fast: 'avance de {{ppm, number}} ppm, corrigé',
    slow: 'retarde de {{ppm, number}} ppm, corrigé',
    basis: {
      assumed:
        'La dérive est une hypothèse : ±{{ppm, number}} ppm, valeur typique d’un téléphone. Pour la mesurer, refaites le jam de la même façon après au moins 20 minutes.',
      measured:
        'Mesurée entre vos jams : le téléphone suit l’horloge maître à ±{{ppm, number}} ppm près.',
      corrected:
        'Mesurée entre vos jams. La chaleur et le froid modifient tout de même le rythme d’un téléphone : refaites le jam aux pauses.',
    },
    axisFrames: '{{value, number}} im.',
    chart_one:
      'Graphique de dérive. Avant le dernier jam, le téléphone avait {{count, number}} image d’écart.',
    chart_other:
      'Graphique de dérive. Avant le dernier jam, le téléphone avait {{count, number}} images d’écart.',
  },
  manualOffset: {
    label: 'Décalage manuel',
    unit: 'Unité',
    units: {frames: 'Images', seconds: 'Secondes', hours: 'Heures'},
    apply: 'Appliquer le décalage',
    applied: 'Décalage appliqué. Le timecode est {{timecode}}',
    fromPhone: 'S’ajoute à l’heure du téléphone.',
    fromJam: 'S’ajoute au timecode du jam.',
    errors: {
      notANumber: 'Saisissez un nombre, par exemple +2 ou −1,5.',
      ambiguous:
        'Il peut s’agir de milliers ou de décimales. Retirez le séparateur de milliers ou ajoutez un 0 aux décimales.',
      outOfRange: 'Utilisez un décalage de moins de 24 heures.',
    },
  },
  userBits: {
    label: 'User bits',
    saved: 'Les user bits sont {{userBits}}',
    errors: {
      notHex: 'Utilisez uniquement les chiffres 0–9 et les lettres A–F.',
      wrongLength: 'Saisissez exactement 8 caractères, par exemple 27 01 07 A1.',
    },
  },
  camera: {
    viewfinder: 'Viseur',
    agreement: 'Précision',
    searching: 'Placez les huit chiffres dans le cadre.',
    reading: 'Ne bougez pas et évitez les reflets sur l’écran.',
    notRunning: 'Le timecode affiché ne défile pas. Passez-le en free run.',
    rateMismatch:
      'La cadence semble être de {{displayFps}} fps ; le projet est à {{projectFps}}. Modifiez l’un des deux.',
    provisional: 'Le timecode défile. Prêt pour le jam.',
    locked: 'Défile à {{frameRate}}. Prêt pour le jam.',
    pending: 'Gardez les chiffres dans le cadre…',
    refused: 'Jam non effectué : les lectures ne concordent pas. Rapprochez-vous et réessayez.',
    failedTitle: 'Impossible de démarrer l’appareil photo',
    failedMessage: 'Fermez les autres apps qui utilisent l’appareil photo, puis réessayez.',
  },
  cable: {
    level: 'Niveau d’entrée',
    levelValue: '{{level, number}} dBFS',
    copyUserBits: 'Copier les user bits de l’horloge maître',
    noSignal:
      'Aucun signal. Reliez la sortie timecode de l’horloge maître à l’entrée audio du téléphone.',
    noTimecode:
      'Il y a du son, mais aucun timecode ne défile. Vérifiez le câble et la sortie de l’horloge maître.',
    rateMismatch:
      'Le signal du câble est à {{cableRate}} ; le projet est à {{frameRate}}. Modifiez l’un des deux.',
    settling: 'Timecode détecté. Mesure en cours…',
    ready: 'Réception à {{cableRate}}. Prêt pour le jam.',
    failed:
      'L’entrée audio n’est pas disponible. Terminez tout appel ou enregistrement, puis réessayez.',
    ltcTitle: 'La sortie LTC est active',
    ltcMessage: 'L’écoute du câble l’interrompt un instant. Attendez que les caméras aient coupé.',
    listen: 'Écouter maintenant',
  },
  typed: {
    hint: 'Saisissez un timecode en avance de quelques secondes sur l’horloge maître. Touchez « Faire le jam » à l’instant où elle l’atteint.',
    nudge: 'Correction',
    nudgeValue_one: '{{sign}}{{count, number}} image',
    nudgeValue_other: '{{sign}}{{count, number}} images',
    nudgeHint:
      'Photographiez le téléphone à côté de l’horloge maître, puis corrigez l’écart constaté.',
    errors: {
      malformed:
        'Saisissez heures, minutes, secondes et images, par exemple 14:30:00:00 ou 14300000.',
      frameOutOfRange: 'À {{frameRate}}, les images vont de 00 à {{lastFrame}}.',
      droppedLabel: 'Le drop-frame saute ce timecode. Choisissez la seconde suivante.',
    },
  },
} satisfies typeof en;
