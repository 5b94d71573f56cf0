export default {
  record: 'Record',
  stopRecording: 'Stop recording',
  idleHint: 'Hold to record, or tap to start',
  holdHint: 'Release to save',
  tapHint: 'Tap to stop and save',
  opening: 'Turning on the microphone…',
  preRollOff: 'Pre-roll is off',
  preRollHeld: 'Pre-roll: {{seconds}} of {{maxSeconds}} s',
  preRollKept: '{{seconds}} s before you pressed',
  progress: '{{position}} of {{duration}}',
  turnOnMicrophone: 'Turn on microphone',
  microphone: {
    awaitingLtcConsent:
      'LTC will drop out for a moment when the microphone turns on, and again when you leave. It comes back in sync.',
    interrupted: 'A call or another app took the microphone.',
    failed: 'The microphone is not available. Close other apps that use it.',
  },
  silentInput: 'The microphone is silent. If a cable has taken it over, unplug the cable.',
  stopped: {
    limit: 'Recording stopped at the 2-minute limit.',
    interrupted: 'Recording was interrupted. The note ends there.',
    writeFailed: 'Recording stopped early because the phone could not store it.',
  },
  unsaved_one:
    'Storage is full, so a voice note is not completely saved. Free up some space without closing Clapmark, then try again.',
  unsaved_other:
    'Storage is full, so {{count}} voice notes are not completely saved. Free up some space without closing Clapmark, then try again.',
  play: 'Play',
  pause: 'Pause',
  skipPreRoll: 'Skip pre-roll',
  playbackPosition: 'Playback position',
  playbackUnavailable: 'Stop LTC out to play voice notes.',
  playbackFailed: 'The sound could not be played. End any call, then tap Play again.',
  loadFailed: 'The recording could not be opened.',
  transcriptFailed: 'Transcription failed. The recording is kept.',
  noSpeech: 'No speech was found in this recording.',
  retry: 'Retry',
};
