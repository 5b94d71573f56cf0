// Strict readers that share no code with services/export. Each throws on a line that it does not expect.
import assert from 'node:assert/strict';
import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import {parse} from 'csv-parse/sync';
import {buildExportFiles} from '../../../services/export';
import {createProject, getRationalRate, toFrameIndex} from './fixtures';

const TIMECODE = '(\\d\\d:\\d\\d:\\d\\d:\\d\\d)';
const EVENT_LINE = new RegExp(
  `^(\\d{3})  ([A-Z0-9_ ]{8}) V     C        ${TIMECODE} ${TIMECODE} \\3 \\4$`,
);

function matchLine(line, pattern) {
  assert.match(line, pattern);
  return line.match(pattern).slice(1);
}

export function countFramesPerDay(frameRate) {
  return 24 * toFrameIndex('01:00:00:00', frameRate);
}

function readEdlEvents(content, frameRate) {
  const [header, ...blocks] = content.split('\r\n\r\n');
  assert.equal(blocks.pop(), '');
  const [mode] = matchLine(header, /^TITLE: .*\r\nFCM: (DROP|NON-DROP) FRAME$/);
  assert.equal(mode === 'DROP', frameRate.endsWith('DF'));
  return blocks.map((block, index) => {
    const [eventLine, ...comments] = block.split('\r\n');
    const [eventNumber, , inTimecode, outTimecode] = matchLine(eventLine, EVENT_LINE);
    const position = toFrameIndex(inTimecode, frameRate);
    assert.equal(Number(eventNumber), index + 1);
    assert.equal(
      toFrameIndex(outTimecode, frameRate),
      (position + 1) % countFramesPerDay(frameRate),
    );
    return {position, inTimecode, comments: comments.join('\n')};
  });
}

function readResolveEdl(content, frameRate) {
  const markers = readEdlEvents(content, frameRate).map(({position, comments}) => {
    const [comment, color, name] = matchLine(
      comments,
      /^(?!\d)([^|\r\n]*) \|C:ResolveColor(\w+) \|M:(?!\d)([^|\r\n]*) \|D:1$/,
    );
    return {position, name, comment, color};
  });
  return {markers};
}

function readLocatorEdl(content, frameRate) {
  const markers = readEdlEvents(content, frameRate).map(({position, inTimecode, comments}) => {
    const [clipName, color, name, comment] = matchLine(
      comments,
      new RegExp(
        `^\\* FROM CLIP NAME: (.*)(?:\n\\* LOC: ${inTimecode} ([A-Z ]{8})(.*))?(?:\n\\* COMMENT: (.*))?$`,
      ),
    );
    return {position, name, comment, color: color?.trim(), clipName};
  });
  return {markers};
}

function parseXml(content, rootName) {
  const parser = new DOMParser({onError: onErrorStopParsing});
  const root = parser.parseFromString(content, 'text/xml').documentElement;
  assert.equal(root.tagName, rootName);
  return root;
}

function findElement(element, path) {
  return path
    .split('/')
    .reduce((parent, name) => [...parent.childNodes].find(node => node.tagName === name), element);
}

function readPremiereXml(content, frameRate) {
  const sequence = findElement(parseXml(content, 'xmeml'), 'sequence');
  const getText = (path, element = sequence) => findElement(element, path)?.textContent;
  const [numerator, denominator] = getRationalRate(frameRate);
  for (const path of ['rate', 'timecode/rate', 'media/video/format/samplecharacteristics/rate']) {
    assert.equal(Number(getText(`${path}/timebase`)), Math.round(numerator / denominator));
    assert.equal(getText(`${path}/ntsc`), denominator === 1001 ? 'TRUE' : 'FALSE');
  }
  assert.equal(getText('timecode/displayformat'), frameRate.endsWith('DF') ? 'DF' : 'NDF');
  const startPosition = Number(getText('timecode/frame'));
  assert.equal(toFrameIndex(getText('timecode/string'), frameRate), startPosition);
  const markers = [...sequence.getElementsByTagName('marker')].map(marker => {
    const offset = Number(getText('in', marker));
    assert.ok(offset >= 0 && offset < Number(getText('duration')));
    assert.equal(getText('out', marker), '-1');
    return {
      position: startPosition + offset,
      name: getText('name', marker),
      comment: getText('comment', marker),
      color: getText('pproColor', marker),
    };
  });
  return {startPosition, markers};
}

function readFcpxml(content, frameRate) {
  const root = parseXml(content, 'fcpxml');
  const [numerator, denominator] = getRationalRate(frameRate);
  function getFrameCount(element, attribute) {
    const [ticks, timescale] = matchLine(element.getAttribute(attribute), /^(\d+)\/(\d+)s$/);
    const frameCount = (ticks * numerator) / (timescale * denominator);
    assert.ok(Number.isInteger(frameCount));
    return frameCount;
  }
  assert.equal(getFrameCount(findElement(root, 'resources/format'), 'frameDuration'), 1);
  const sequence = findElement(root, 'library/event/project/sequence');
  assert.equal(sequence.getAttribute('tcFormat'), frameRate.endsWith('DF') ? 'DF' : 'NDF');
  const startPosition = getFrameCount(sequence, 'tcStart');
  const gap = findElement(sequence, 'spine/gap');
  assert.equal(getFrameCount(gap, 'offset'), startPosition);
  assert.equal(getFrameCount(gap, 'start'), startPosition);
  const markers = [...gap.getElementsByTagName('*')].map(marker => {
    const position = getFrameCount(marker, 'start');
    assert.ok(
      position >= startPosition && position < startPosition + getFrameCount(gap, 'duration'),
    );
    return {
      position,
      name: marker.getAttribute('value'),
      comment: marker.getAttribute('note'),
      color: marker.getAttribute('completed') === '1' ? 'completed' : marker.tagName,
    };
  });
  return {startPosition, markers};
}

function readAvidMarkers(content, frameRate) {
  const rows = parse(content, {delimiter: '\t', record_delimiter: '\n', quote: false});
  const markers = rows.map(([, timecode, track, color, text, ...rest]) => {
    assert.equal([track, ...rest].join(), 'V1,1');
    return {position: toFrameIndex(timecode, frameRate), name: text, color};
  });
  return {markers};
}

export function readCsvRows(content, delimiter = ',') {
  return parse(content, {bom: true, columns: true, delimiter, record_delimiter: '\r\n'});
}

function readCsv(content, frameRate) {
  const markers = readCsvRows(content).map(row => ({
    position: toFrameIndex(row.timecode, frameRate),
    name: row.text,
  }));
  return {markers};
}

function readYoutubeChapters(content) {
  const lines = content.split('\n').slice(0, -1);
  return {
    markers: lines.map(line => ({name: matchLine(line, /^(?:\d+:)?\d\d:\d\d ([^<>]+)$/)[0]})),
  };
}

export const READERS = {
  csv: readCsv,
  premiereXml: readPremiereXml,
  davinciEdl: readResolveEdl,
  locatorEdl: readLocatorEdl,
  fcpxml: readFcpxml,
  avidMarkers: readAvidMarkers,
  youtubeChapters: readYoutubeChapters,
};

/** Resolves to each exported file with the `markers` and `startPosition` that its reader found. */
export async function exportAndRead(format, entries, {frameRate = '25', ...options} = {}) {
  const project = createProject(frameRate);
  const files = await buildExportFiles({format, project, entries, ...options});
  return files.map(file => ({...file, ...READERS[format](file.content, frameRate)}));
}

export function listPositions(files) {
  return files.map(({markers}) => markers.map(({position}) => position));
}
