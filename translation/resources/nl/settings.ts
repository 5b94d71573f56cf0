import type en from '../en/settings';

export default {
  newProjects: 'Nieuwe projecten',
  defaultFrameRate: 'Standaardframerate',
  dropFrameHint: 'Geldt voor 29.97 en 59.94 fps.',
  voiceNotes: 'Spraaknotities',
  preRoll: 'Pre-roll',
  preRollHint: 'Hoeveel geluid van vóór het indrukken bij een spraaknotitie wordt bewaard.',
  seconds: '{{seconds}} s',
  permissions: 'Toestemmingen',
  permissionNames: {microphone: 'Microfoon', camera: 'Camera'},
  permissionStatuses: {granted: 'Toegestaan', requestable: 'Gevraagd indien nodig', denied: 'Uit'},
  data: 'Je gegevens',
  dataHint:
    'Je projecten blijven op deze telefoon en gaan niet mee in cloudback-ups. Wil je er een overzetten, open dan ‘Projecten’, maak via de opties een back-up en zet dat bestand terug op de nieuwe telefoon.',
} satisfies typeof en;
