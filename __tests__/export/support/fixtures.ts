import fc from 'fast-check';
import Timecode from 'smpte-timecode';

export const MARKER_FORMATS = ['premiereXml', 'davinciEdl', 'locatorEdl', 'fcpxml', 'avidMarkers'];
export const TEXT_FORMATS = ['csv', ...MARKER_FORMATS, 'youtubeChapters'];

export function getRationalRate(frameRate) {
  const fps = parseFloat(frameRate);
  return Number.isInteger(fps) ? [fps, 1] : [Math.round(fps) * 1000, 1001];
}

/** Converts with `smpte-timecode`, so that expected values do not depend on services/timecode. */
export function toFrameIndex(timecode, frameRate = '25') {
  const isDropFrame = frameRate.endsWith('DF');
  const [hours, minutes, seconds, frames] = timecode.split(/[:;]/).map(Number);
  return Timecode({hours, minutes, seconds, frames}, parseFloat(frameRate), isDropFrame).frameCount;
}

export function createProject(frameRate = '25', name = 'Day 1') {
  return {name, fps: parseFloat(frameRate), dropFrame: frameRate.endsWith('DF')};
}

/**
 * Creates entries from `[timecode, fields]` rows. `fields.day` counts from 7 January 2027, and
 * `fields.localTime` is the phone's time of day where it differs from the timecode.
 */
export function createEntries(rows, frameRate = '25') {
  return rows.map(([timecode, {day = 0, localTime = timecode, ...fields} = {}], index) => {
    const [hours, minutes, seconds] = localTime.split(/[:;]/).map(Number);
    const wallClock = new Date(2027, 0, 7 + day, hours, minutes, seconds).toISOString();
    return {
      id: `entry-${index}`,
      projectId: 'project',
      type: 'note',
      tcFrames: toFrameIndex(timecode, frameRate),
      tcText: timecode,
      wallClock,
      transcriptStatus: 'none',
      updatedAt: wallClock,
      ...fields,
    };
  });
}

export const SCENE_ROWS = [
  ['14:20:00:17', {type: 'nextChapter'}],
  ['14:29:41:12', {type: 'clap', clapNumber: 27}],
  ['14:31:00:04', {text: 'Boom in frame'}],
  ['14:31:10:21', {type: 'voice', text: 'Use the second half'}],
  ['14:31:52:04', {type: 'goodTake'}],
  ['14:39:59:23', {type: 'nextPart', part: 2}],
  ['15:00:00:00', {type: 'clap', clapNumber: 28, take: 4, part: 2, isTailSlate: true, isMos: true}],
].map(([timecode, fields]) => [timecode, {scene: '12A', take: 3, chapter: 2, part: 1, ...fields}]);

const SYNTAX_FRAGMENTS = [
  ...'"\'|,;&<>\t\r\n\0\x0b\x1b\x1e\x85\u2028\u202e\uffff=+-@＝＋－＠/\\7 ',
  '\ud800',
  '\udc00',
  ']]>',
  '../',
  '$&',
  '=SUM(A1)',
  '<script>',
  '</name></marker><marker>',
  ' |C:ResolveColorRed |M:x |D:1',
  '\r\n002  001      V     C        01:00:00:00 01:00:00:01 01:00:00:00 01:00:00:01',
  '\n* LOC: 01:00:00:00 RED     x',
];

export const arbitraryText = fc.string({
  unit: fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({unit: 'binary', maxLength: 2})),
});
