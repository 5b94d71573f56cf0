import type en from '../en/slate';

export default {
  clapNumber: 'Clap',
  tapHint: 'Touchez le clap pour claper',
  nextTake: 'Prise suivante',
  options: 'Options',
  tailSlate: 'Clap de fin',
  tailSlateHint: 'À l’envers, en fin de prise. S’applique au prochain clap.',
  mos: 'MOS',
  mosHint: 'Prise muette, donc sans bip. S’applique au prochain clap.',
  dim: 'Assombrir le clap',
  dimHint: 'Luminosité réduite pour les plateaux sombres.',
  beepInaudible: 'Câble ou casque branché : le bip ne s’entend pas sur le plateau',
  clapFailed:
    'Le clap à {{timecode}} n’a pas été enregistré. Libérez de l’espace sur le téléphone, puis réessayez.',
} satisfies typeof en;
