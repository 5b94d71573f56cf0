import type en from '../en/slate';

export default {
  clapNumber: 'Klap',
  tapHint: 'Tik op het klapbord om te klappen',
  nextTake: 'Volgende take',
  options: 'Opties',
  tailSlate: 'Eindklap',
  tailSlateHint: 'Ondersteboven, aan het eind van een take. Geldt voor de volgende klap.',
  mos: 'MOS',
  mosHint: 'Zonder geluid, dus zonder piep. Geldt voor de volgende klap.',
  dim: 'Klapbord dimmen',
  dimHint: 'Minder helder, voor donkere sets.',
  beepInaudible: 'Kabel of koptelefoon aangesloten: de piep is op de set niet te horen',
  clapFailed:
    'De klap op {{timecode}} is niet opgeslagen. Maak ruimte vrij op de telefoon en probeer het opnieuw.',
} satisfies typeof en;
