export default {
  title: 'Sync tools',
  jam: 'Jam',
  rejam: 'Re-jam',
  external: 'External',
  offset: 'Offset',
  noValue: '–',
  tolerance_one: '±{{count, number}} frame',
  tolerance_other: '±{{count, number}} frames',
  methods: {
    title: 'Jam to a master clock',
    jammedCamera: 'Read external TC',
    jammedLtc: 'Jam from a cable',
    jammedTyped: 'Typed jam',
  },
  result: {
    jammed: 'Jammed at {{timecode}}',
    provisional_one: 'Jammed to within ±{{count, number}} frame. Compare it with the master.',
    provisional_other: 'Jammed to within ±{{count, number}} frames. Compare it with the master.',
    rateMismatch:
      'Jammed, but the master runs 0.1% off this project’s rate, as 24 does against 23.976. Check both frame rates.',
    notSaved:
      'Jammed, but not saved yet. Free up some space on the phone before you close the app.',
  },
  drift: {
    estimated: 'Estimated drift',
    phoneRate: 'Phone runs',
    fast: '{{ppm, number}} ppm fast, corrected',
    slow: '{{ppm, number}} ppm slow, corrected',
    basis: {
      assumed:
        'Drift is an assumption: ±{{ppm, number}} ppm, typical for a phone. Jam again the same way after 20 minutes or more to measure it.',
      measured:
        'Measured between your jams: the phone is within ±{{ppm, number}} ppm of the master.',
      corrected:
        'Measured between your jams. Heat and cold still change a phone’s rate, so re-jam at breaks.',
    },
    axisFrames: '{{value, number}} fr',
    chart_one: 'Drift chart. The phone was {{count, number}} frame off before the last jam.',
    chart_other: 'Drift chart. The phone was {{count, number}} frames off before the last jam.',
  },
  manualOffset: {
    label: 'Manual offset',
    unit: 'Unit',
    units: {frames: 'Frames', seconds: 'Seconds', hours: 'Hours'},
    apply: 'Apply offset',
    applied: 'Offset applied. Timecode is {{timecode}}',
    fromPhone: 'Added to the phone’s time.',
    fromJam: 'Added to the jammed timecode.',
    errors: {
      notANumber: 'Enter a number, such as +2 or −1.5.',
      ambiguous:
        'This could mean thousands or decimals. Leave out the thousands separator, or add a 0 to the decimals.',
      outOfRange: 'Use an offset of less than 24 hours.',
    },
  },
  userBits: {
    label: 'User bits',
    saved: 'User bits are {{userBits}}',
    errors: {
      notHex: 'Use only the digits 0–9 and the letters A–F.',
      wrongLength: 'Enter exactly 8 characters, such as 27 01 07 A1.',
    },
  },
  camera: {
    viewfinder: 'Viewfinder',
    agreement: 'Reads agree to',
    searching: 'Fit all eight digits inside the box.',
    reading: 'Hold steady, and avoid glare on the display.',
    notRunning: 'The display is not running. Set it to free run.',
    rateMismatch:
      'This looks like {{displayFps}} fps; the project is {{projectFps}}. Change one to match.',
    provisional: 'The display is running. Ready to jam.',
    locked: 'Running at {{frameRate}}. Ready to jam.',
    pending: 'Keep the digits in the box…',
    refused: 'Not jammed: the reads did not agree. Move closer and try again.',
    failedTitle: 'The camera could not be started',
    failedMessage: 'Close other apps that use the camera, then try again.',
  },
  cable: {
    level: 'Input level',
    levelValue: '{{level, number}} dBFS',
    copyUserBits: 'Copy the master’s user bits',
    noSignal: 'No signal. Connect the master’s timecode output to the phone’s audio input.',
    noTimecode: 'There is sound, but no running timecode. Check the cable and the master’s output.',
    rateMismatch:
      'The cable carries {{cableRate}}; the project is {{frameRate}}. Change one to match.',
    settling: 'Timecode found. Measuring…',
    ready: 'Receiving {{cableRate}}. Ready to jam.',
    failed: 'The audio input is not available. End any call or recording, then try again.',
    ltcTitle: 'LTC out is running',
    ltcMessage:
      'Listening to the cable interrupts it for a moment. Wait until the cameras have cut.',
    listen: 'Listen now',
  },
  typed: {
    hint: 'Type a timecode a few seconds ahead of the master. Tap Jam at the moment the master reaches it.',
    nudge: 'Nudge',
    nudgeValue_one: '{{sign}}{{count, number}} frame',
    nudgeValue_other: '{{sign}}{{count, number}} frames',
    nudgeHint: 'Photograph the phone beside the master, then nudge by the difference you see.',
    errors: {
      malformed: 'Enter hours, minutes, seconds and frames, such as 14:30:00:00 or 14300000.',
      frameOutOfRange: 'At {{frameRate}}, frames run from 00 to {{lastFrame}}.',
      droppedLabel: 'Drop-frame skips this timecode. Choose the next second.',
    },
  },
};
