export default {
  tagline: 'Timecode, slate and shoot log.\nRight to the frame.',
  privacyNote: 'No account. Everything stays on this phone.',
  name: 'Project name',
  namePlaceholder: 'Day 1',
  frameRateHint: 'Match your camera. It cannot be changed later.',
  create: 'Create project',
  new: 'New project',
  search: 'Search projects',
  empty: 'No projects yet',
  noMatches: 'No projects match',
  current: 'Current',
  archived: 'Archived',
  projectCount_one: '{{count, number}} project',
  projectCount_other: '{{count, number}} projects',
  actions: 'Options for {{name}}',
  rename: 'Rename',
  archive: 'Archive',
  unarchive: 'Unarchive',
  unarchiveConflict: 'An open project already has this name. Rename one of them, then unarchive.',
  deleteTitle: 'Delete project',
  deleteWarning:
    'This deletes “{{name}}” with all its entries and recordings. It cannot be undone.',
  deleteConfirmation: 'Type the project name to confirm',
  deleteFailed:
    'The project could not be removed completely. Clapmark finishes this the next time it starts.',
  rateChange: {
    title: 'Change the LTC frame rate?',
    question:
      'LTC is running at {{current}} and will change to {{next}}. Connected devices must be set to match.',
    stopQuestion: 'LTC is running, and stops when no project is open.',
    confirm: 'Continue',
  },
};
