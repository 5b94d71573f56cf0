import type en from '../en/clock';

export default {
  noProject: 'Maak een project om te loggen',
  lastEntry: 'Laatste item',
  nothingLogged: 'Hier verschijnt je laatste item',
  editScene: 'Scène {{scene}}, wijzigen',
  editTake: 'Take {{take}}, wijzigen',
  sceneHint:
    'Een nieuwe scène begint bij take 1. Een al gedraaide scène telt door na de laatste take.',
  slatedScenes: 'Terug naar een gedraaide scène',
  actions: {
    clap: 'Klap',
    note: 'Notitie',
    voice: 'Spraak',
    marker: 'Marker',
    ltc: 'LTC-out',
  },
  pill: {
    phone: 'Telefoonklok',
    manual: 'Offset {{offset}}',
    jammedNow: 'Zojuist gejamd',
    jammed: 'Jam {{duration}} geleden',
  },
  source: {
    title: 'Tijdcodebron',
    label: 'Bron',
    names: {
      phone: 'Telefoonklok',
      manual: 'Telefoonklok met offset',
      jammedCamera: 'Jam via camera',
      jammedLtc: 'Jam via kabel',
      jammedTyped: 'Jam met de hand',
    },
    difference: 'T.o.v. telefoon',
    lastJam: 'Laatste jam',
    justNow: 'Zojuist',
    ago: '{{duration}} geleden',
    pulldownHint:
      'Bij deze framerate raakt de tijdcode 3,6 seconden per uur achter op de kloktijd, net als in de camera.',
    usePhoneClock: 'Telefoonklok gebruiken',
    resetQuestion:
      'De tijdcode springt naar de tijd van de telefoon en loopt dan niet meer gelijk met apparaten die ermee zijn gesynchroniseerd.',
    resetConfirm: 'Wisselen',
    resetDone: 'De tijdcode volgt de telefoonklok',
    syncTools: 'Synctools',
  },
  notices: {
    phoneTimeChanged: 'De tijd van de telefoon is gewijzigd. De tijdcode liep zonder sprong door.',
    renewed:
      'Nieuwe draaidag: de tijdcode is gelijkgezet met de telefoonklok en {{offset}} verschoven.',
    dismiss: 'OK',
    rejam: 'Opnieuw jammen',
    rejamReasons: {
      reboot:
        'De telefoon is na de laatste jam herstart. Jam opnieuw om zeker te zijn van het frame.',
      frameRate: 'De laatste jam had een andere framerate. Jam opnieuw voor dit project.',
      age: 'De laatste jam is meer dan 4 uur geleden. Jam opnieuw om op het frame te blijven.',
      drift:
        'De drift van de telefoon kan meer dan een frame zijn. Jam opnieuw om op het frame te blijven.',
    },
  },
} satisfies typeof en;
