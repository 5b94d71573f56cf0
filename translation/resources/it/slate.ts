import type en from '../en/slate';

export default {
  clapNumber: 'Ciak',
  tapHint: 'Tocca per battere il ciak',
  nextTake: 'Prossima take',
  options: 'Opzioni',
  tailSlate: 'Ciak in coda',
  tailSlateHint: 'Capovolto, a fine ripresa. Vale per il prossimo ciak.',
  mos: 'MOS',
  mosHint: 'Senza audio, quindi senza bip. Vale per il prossimo ciak.',
  dim: 'Attenua il ciak',
  dimHint: 'Luminosità ridotta per i set bui.',
  beepInaudible: 'Cavo o cuffie collegati: il bip non si sente sul set',
  clapFailed: 'Il ciak a {{timecode}} non è stato salvato. Libera spazio sul telefono e riprova.',
} satisfies typeof en;
