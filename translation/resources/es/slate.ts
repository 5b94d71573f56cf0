import type en from '../en/slate';

export default {
  clapNumber: 'Claqueta',
  tapHint: 'Toca para dar claqueta',
  nextTake: 'Siguiente toma',
  options: 'Opciones',
  tailSlate: 'Claqueta final',
  tailSlateHint: 'Boca abajo, al final de una toma. Se aplica a la siguiente claqueta.',
  mos: 'MOS',
  mosHint: 'Sin sonido, así que sin pitido. Se aplica a la siguiente claqueta.',
  dim: 'Atenuar claqueta',
  dimHint: 'Menos brillo para sets oscuros.',
  beepInaudible: 'Cable o auriculares conectados: el pitido no se oye en el set',
  clapFailed:
    'La claqueta de {{timecode}} no se ha guardado. Libera espacio en el teléfono y vuelve a intentarlo.',
} satisfies typeof en;
