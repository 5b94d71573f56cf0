import type en from '../en/clock';

export default {
  noProject: 'Créez un projet pour commencer',
  lastEntry: 'Dernière entrée',
  nothingLogged: 'Votre dernière entrée s’affichera ici',
  editScene: 'Séquence {{scene}}, modifier',
  editTake: 'Prise {{take}}, modifier',
  sceneHint:
    'Une nouvelle séquence commence à la prise 1. Une séquence déjà clapée reprend après sa dernière prise.',
  slatedScenes: 'Revenir à une séquence clapée',
  actions: {
    clap: 'Clap',
    note: 'Note',
    voice: 'Vocal',
    marker: 'Repère',
    ltc: 'Sortie LTC',
  },
  pill: {
    phone: 'Heure du téléphone',
    manual: 'Décalage {{offset}}',
    jammedNow: 'Jam à l’instant',
    jammed: 'Jam il y a {{duration}}',
  },
  source: {
    title: 'Source du timecode',
    label: 'Source',
    names: {
      phone: 'Heure du téléphone',
      manual: 'Heure du téléphone décalée',
      jammedCamera: 'Jam par appareil photo',
      jammedLtc: 'Jam par câble',
      jammedTyped: 'Jam manuel',
    },
    difference: 'Écart au téléphone',
    lastJam: 'Dernier jam',
    justNow: 'À l’instant',
    ago: 'Il y a {{duration}}',
    pulldownHint:
      'À cette cadence, le timecode prend 3,6 secondes de retard par heure sur l’heure réelle, exactement comme dans la caméra.',
    usePhoneClock: 'Utiliser l’heure du téléphone',
    resetQuestion:
      'Le timecode passera à l’heure du téléphone et ne correspondra plus aux appareils synchronisés avec lui.',
    resetConfirm: 'Changer',
    resetDone: 'Le timecode suit l’heure du téléphone',
    syncTools: 'Outils de synchro',
  },
  notices: {
    phoneTimeChanged: 'L’heure du téléphone a changé. Le timecode a continué sans saut.',
    renewed:
      'Nouveau jour de tournage : le timecode a été réglé sur l’heure du téléphone et a bougé de {{offset}}.',
    dismiss: 'OK',
    rejam: 'Refaire le jam',
    rejamReasons: {
      reboot:
        'Le téléphone a redémarré depuis le dernier jam. Refaites-le pour être à l’image près.',
      frameRate: 'Le dernier jam était à une autre cadence. Refaites-le pour ce projet.',
      age: 'Le dernier jam date de plus de 4 heures. Refaites-le pour rester à l’image près.',
      drift:
        'Le téléphone a pu dériver de plus d’une image. Refaites le jam pour rester à l’image près.',
    },
  },
} satisfies typeof en;
