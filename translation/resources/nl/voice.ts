import type en from '../en/voice';

export default {
  record: 'Opnemen',
  stopRecording: 'Opname stoppen',
  idleHint: 'Houd vast of tik om op te nemen',
  holdHint: 'Laat los om op te slaan',
  tapHint: 'Tik om te stoppen en op te slaan',
  opening: 'Microfoon aanzetten…',
  preRollOff: 'Pre-roll staat uit',
  preRollHeld: 'Pre-roll: {{seconds}} van {{maxSeconds}} s',
  preRollKept: '{{seconds}} s vóór het indrukken',
  progress: '{{position}} van {{duration}}',
  turnOnMicrophone: 'Microfoon aanzetten',
  microphone: {
    awaitingLtcConsent:
      'LTC valt even weg als de microfoon aangaat, en nog eens als je dit scherm verlaat. Daarna loopt hij weer synchroon.',
    interrupted: 'Een oproep of een andere app heeft de microfoon overgenomen.',
    failed: 'De microfoon is niet beschikbaar. Sluit andere apps die hem gebruiken.',
  },
  silentInput: 'De microfoon is stil. Als een kabel hem heeft overgenomen, haal de kabel dan los.',
  stopped: {
    limit: 'De opname is gestopt bij de limiet van 2 minuten.',
    interrupted: 'De opname is onderbroken. De notitie eindigt daar.',
    writeFailed: 'De opname is eerder gestopt, omdat de telefoon die niet kon opslaan.',
  },
  unsaved_one:
    'De opslag is vol, waardoor een spraaknotitie niet volledig is opgeslagen. Maak ruimte vrij zonder Clapmark te sluiten en probeer het opnieuw.',
  unsaved_other:
    'De opslag is vol, waardoor {{count}} spraaknotities niet volledig zijn opgeslagen. Maak ruimte vrij zonder Clapmark te sluiten en probeer het opnieuw.',
  play: 'Afspelen',
  pause: 'Pauze',
  skipPreRoll: 'Zonder pre-roll',
  playbackPosition: 'Afspeelpositie',
  playbackUnavailable: 'Stop LTC-out om spraaknotities af te spelen.',
  playbackFailed:
    'Het geluid kon niet worden afgespeeld. Beëindig een eventueel gesprek en tik opnieuw op ‘Afspelen’.',
  loadFailed: 'De opname kon niet worden geopend.',
  transcriptFailed: 'Transcriptie mislukt. De opname blijft bewaard.',
  noSpeech: 'In deze opname is geen spraak gevonden.',
  retry: 'Opnieuw',
} satisfies typeof en;
