export default {
  newProjects: 'New projects',
  defaultFrameRate: 'Default frame rate',
  dropFrameHint: 'Applies to 29.97 and 59.94 fps.',
  voiceNotes: 'Voice notes',
  preRoll: 'Pre-roll',
  preRollHint: 'How much sound from before you press is kept with a voice note.',
  seconds: '{{seconds}} s',
  permissions: 'Permissions',
  permissionNames: {microphone: 'Microphone', camera: 'Camera'},
  permissionStatuses: {granted: 'Allowed', requestable: 'Asked when needed', denied: 'Off'},
  data: 'Your data',
  dataHint:
    'Your projects stay on this phone and are left out of cloud backups. To move one to a new phone, open Projects, back it up from its options, and restore that file on the new phone.',
};
