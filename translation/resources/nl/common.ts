import type en from '../en/common';

export default {
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  delete: 'Verwijderen',
  done: 'Gereed',
  save: 'Opslaan',
  tryAgain: 'Opnieuw',
  undo: 'Herstel',
  loading: 'Laden…',
  pro: 'Pro',
  scene: 'Scène',
  take: 'Take',
  chapter: 'Hoofdstuk',
  part: 'Deel',
  timecode: 'Tijdcode',
  frameRate: 'Framerate',
  dropFrame: 'Drop-frame',
  rowLabel: '{{label}}:',
  decrease: '{{label}} verlagen',
  increase: '{{label}} verhogen',
  runningTimecode: 'Lopende tijdcode, {{time}}',
  duration: {minutes: '{{minutes}} min', hours: '{{hours}} u {{minutes}} min'},
  tabs: {
    Clock: 'Klok',
    Log: 'Log',
    Projects: 'Projecten',
    Settings: 'Instellingen',
  },
  discard: {question: 'Je invoer weggooien?', confirm: 'Weggooien', cancel: 'Behouden'},
  saveFailed:
    'Niet opgeslagen. De telefoon is misschien vol: maak ruimte vrij en probeer het opnieuw.',
  inputErrors: {
    required: {
      name: 'Vul een projectnaam in.',
      text: 'Schrijf een notitie of tik op een suggestie.',
      scene: 'Vul een scène in.',
      take: 'Vul een take in.',
    },
    tooLong: 'Te lang. Gebruik maximaal {{limit, number}} tekens.',
    nameTaken: 'Een ander project heeft deze naam al.',
    invalidTake: 'Gebruik een geheel getal van 1 tot en met {{limit}}.',
  },
  permissions: {
    microphoneOff: 'Microfoon uit – open Instellingen',
    cameraOff: 'Camera uit – open Instellingen',
    openSettings: 'Instellingen openen',
  },
  startup: {
    crashTitle: 'Er is iets misgegaan',
    crashMessage:
      'Alles wat je hebt opgeslagen, staat nog op deze telefoon. Herstart om verder te gaan.',
    restart: 'Herstarten',
    storageTitle: 'Je projecten konden niet worden geopend',
    storageMessage:
      'Er is niets gewijzigd. Maak ruimte vrij op de telefoon en probeer het opnieuw.',
    versionTitle: 'Werk Clapmark bij',
    versionMessage:
      'Je projecten zijn opgeslagen met een nieuwere versie. Ze zijn ongewijzigd: werk de app bij om ze te openen.',
  },
} satisfies typeof en;
