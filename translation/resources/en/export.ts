import {DEFAULT_EXPORT_LABELS} from '../../../services/export/labels';

export default {
  title: 'Export',
  submit: 'Export {{name}}',
  progress: 'Exporting',
  empty: {
    title: 'Nothing to export',
    message: 'Log a clap or a note on Clock, then come back here.',
  },
  loadFailed: 'The log could not be opened.',
  failed: 'Not exported. Free up some space on the phone or choose fewer days, then try again.',
  missingAudio_one: '{{count, number}} voice note has no recording, so only its text was exported.',
  missingAudio_other:
    '{{count, number}} voice notes have no recording, so only their text was exported.',

  format: 'Format',
  more: {name: 'More', application: 'Final Cut Pro, Avid, YouTube chapters'},
  formats: {
    pdf: {name: 'PDF', application: 'Printable report'},
    csv: {name: 'CSV', application: 'Excel, Numbers, Sheets'},
    premiereXml: {name: 'XML', application: 'Premiere Pro'},
    davinciEdl: {name: 'EDL', application: 'DaVinci Resolve'},
    locatorEdl: {name: 'EDL', application: 'CMX3600 with locators'},
    editorPackage: {name: 'ZIP', application: 'Editor package'},
    fcpxml: {name: 'FCPXML', application: 'Final Cut Pro'},
    avidMarkers: {name: 'TXT', application: 'Avid markers'},
    youtubeChapters: {name: 'TXT', application: 'YouTube chapters'},
  },

  dates: {
    label: 'Dates',
    wholeProject: 'Whole project',
    range: 'Date range',
    first: 'From',
    last: 'To',
  },
  reelName: {label: 'Reel / clip name', placeholder: 'Optional'},
  delimiter: {label: 'Separator', comma: 'Comma', semicolon: 'Semicolon'},
  alignment: {
    label: 'Line up with',
    timecode: 'Timecode',
    clap: 'A clap',
    hint: 'Camera has no timecode? Line up with a clap.',
    noClap: 'These dates have no clap. Choose other dates, or line up with timecode.',
    clapLabel: 'Clap',
    clapLimit: 'Choose a date to see earlier claps.',
    flash: 'Flash position',
    flashHint:
      'Find the clap’s white flash in your editor, and type the timeline’s timecode there.',
    flashRequired: 'Enter the flash position, such as 00:00:05:12.',
    flashInvalid:
      'Flash position is not a timecode at {{frameRate}}. Type hours, minutes, seconds and frames, such as 00:00:05:12.',
    keptRolling: 'Camera kept rolling',
    keptRollingOn: 'Every entry in these dates is lined up.',
    keptRollingOff: 'Only this take is exported.',
  },

  // The summary is a sequence of these sentences. Text inside <code> is set in the timecode font.
  summary: {
    entryCount_one: '{{count, number}} entry.',
    entryCount_other: '{{count, number}} entries.',
    start_one: 'The timeline starts at <code>{{timecode}}</code>.',
    start_other:
      '{{count, number}} timelines in one ZIP; the first starts at <code>{{timecode}}</code>.',
    requiredStart_one: 'Set the timeline to start at <code>{{timecode}}</code>.',
    requiredStart_other:
      '{{count, number}} files in one ZIP. Start each timeline at the hour in its file’s name, the first at <code>{{timecode}}</code>.',
    flash: 'Keep the flash at <code>{{timecode}}</code>.',
    steps: {
      pdf: 'A report with totals and good takes, to print or send.',
      csv: 'Opens in Excel, Numbers or Sheets.',
      premiereXml:
        'In Premiere Pro, choose File › Import and add your footage to the new sequence.',
      davinciEdl:
        'In Resolve, right-click the timeline and choose Timelines › Import › Timeline Markers from EDL.',
      locatorEdl: 'Import it as an EDL; notes and good takes become locators.',
      editorPackage: 'One ZIP with the PDF, CSV, XML, EDL and voice files.',
      fcpxml:
        'In Final Cut Pro, choose File › Import › XML and add your footage to the new project.',
      avidMarkers: 'In Media Composer’s Markers window, choose Import Markers.',
      youtubeChapters: 'Paste the text into the video’s description on YouTube.',
    },
    omitted_one: '{{count, number}} entry falls outside the timeline and is left out.',
    omitted_other: '{{count, number}} entries fall outside the timeline and are left out.',
    tooFewChapters: 'YouTube needs at least three chapters. Log more with Marker › Next Chapter.',
    shortChapter:
      'YouTube needs each chapter to last 10 seconds or more. Delete the extra Next Chapter marker in the Log.',
  },

  // The words inside exported files. Other languages spell out the same keys.
  files: DEFAULT_EXPORT_LABELS,
};
