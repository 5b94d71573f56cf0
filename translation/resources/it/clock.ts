import type en from '../en/clock';

export default {
  noProject: 'Crea un progetto per iniziare',
  lastEntry: 'Ultima voce',
  nothingLogged: 'Qui comparirà l’ultima voce del log',
  editScene: 'Scena {{scene}}, modifica',
  editTake: 'Take {{take}}, modifica',
  sceneHint:
    'Una nuova scena parte da take 1. Una scena già girata riprende dal numero di take successivo.',
  slatedScenes: 'Torna a una scena girata',
  actions: {
    clap: 'Ciak',
    note: 'Nota',
    voice: 'Vocale',
    marker: 'Marker',
    ltc: 'Uscita LTC',
  },
  pill: {
    phone: 'Ora del telefono',
    manual: 'Offset {{offset}}',
    jammedNow: 'Jam appena fatto',
    jammed: 'Jam {{duration}} fa',
  },
  source: {
    title: 'Sorgente timecode',
    label: 'Sorgente',
    names: {
      phone: 'Ora del telefono',
      manual: 'Ora del telefono con offset',
      jammedCamera: 'Jam da fotocamera',
      jammedLtc: 'Jam via cavo',
      jammedTyped: 'Jam manuale',
    },
    difference: 'Rispetto al telefono',
    lastJam: 'Ultimo jam',
    justNow: 'Proprio ora',
    ago: '{{duration}} fa',
    pulldownHint:
      'A questo frame rate il timecode perde 3,6 secondi all’ora rispetto all’ora reale, proprio come in camera.',
    usePhoneClock: 'Usa l’ora del telefono',
    resetQuestion:
      'Il timecode salterà all’ora del telefono e non corrisponderà più ai dispositivi già sincronizzati.',
    resetConfirm: 'Cambia',
    resetDone: 'Il timecode segue l’ora del telefono',
    syncTools: 'Strumenti di sync',
  },
  notices: {
    phoneTimeChanged: 'L’ora del telefono è cambiata. Il timecode ha proseguito senza salti.',
    renewed:
      'Nuovo giorno di riprese: il timecode è stato regolato sull’ora del telefono e si è spostato di {{offset}}.',
    dismiss: 'OK',
    rejam: 'Ripeti jam',
    rejamReasons: {
      reboot:
        'Il telefono si è riavviato dopo l’ultimo jam. Ripetilo per avere la precisione al frame.',
      frameRate: 'L’ultimo jam era a un altro frame rate. Ripetilo per questo progetto.',
      age: 'L’ultimo jam risale a più di 4 ore fa. Ripetilo per mantenere la precisione al frame.',
      drift:
        'La deriva del telefono potrebbe superare un frame. Ripeti il jam per mantenere la precisione.',
    },
  },
} satisfies typeof en;
