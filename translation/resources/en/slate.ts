export default {
  clapNumber: 'Clap',
  tapHint: 'Tap the slate to clap',
  nextTake: 'Next take',
  options: 'Options',
  tailSlate: 'Tail slate',
  tailSlateHint: 'Upside down, for the end of a take. Applies to the next clap.',
  mos: 'MOS',
  mosHint: 'No sound, so no beep. Applies to the next clap.',
  dim: 'Dim slate',
  dimHint: 'Lower brightness for dark sets.',
  beepInaudible: 'Cable or headphones attached: the room cannot hear the beep',
  clapFailed:
    'The clap at {{timecode}} was not saved. Free up some space on the phone, then try again.',
};
