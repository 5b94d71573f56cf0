import type en from '../en/slate';

export default {
  clapNumber: 'Klappe',
  tapHint: 'Tippe, um die Klappe zu schlagen',
  nextTake: 'Nächster Take',
  options: 'Optionen',
  tailSlate: 'Schlussklappe',
  tailSlateHint: 'Kopfüber, am Ende eines Takes. Gilt für die nächste Klappe.',
  mos: 'MOS',
  mosHint: 'Ohne Ton, also ohne Piep. Gilt für die nächste Klappe.',
  dim: 'Klappe abdunkeln',
  dimHint: 'Weniger Helligkeit für dunkle Sets.',
  beepInaudible: 'Kabel oder Kopfhörer angeschlossen: Der Piep ist im Raum nicht zu hören',
  clapFailed:
    'Die Klappe bei {{timecode}} wurde nicht gespeichert. Gib Speicherplatz frei und versuche es erneut.',
} satisfies typeof en;
