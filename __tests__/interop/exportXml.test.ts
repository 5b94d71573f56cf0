import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {FRAME_RATES} from '../../models';
import {buildExportFiles} from '../../services/export';
import {
  arbitraryText,
  createEntries,
  createProject,
  getRationalRate,
  SCENE_ROWS,
} from '../export/support/fixtures';

/** Throws when `content` is not well-formed. */
function evaluateXpath(content, expression) {
  const options = {input: content, encoding: 'utf8'};
  return execFileSync('xmllint', ['--nonet', '--xpath', expression, '-'], options).trim();
}

describe.each(FRAME_RATES)('at %s', frameRate => {
  const project = createProject(frameRate);
  const entries = createEntries(SCENE_ROWS, frameRate);
  const expectedPositions = entries.map(({tcFrames}) => tcFrames);

  test('xmllint reads every Premiere Pro marker on its frame', async () => {
    const [{content}] = await buildExportFiles({format: 'premiereXml', project, entries});
    const startPosition = Number(evaluateXpath(content, '/xmeml/sequence/timecode/frame/text()'));
    const offsets = evaluateXpath(content, '/xmeml/sequence/marker/in').match(/\d+/g);

    expect(offsets.map(offset => startPosition + Number(offset))).toEqual(expectedPositions);
  });

  test('xmllint reads every Final Cut Pro marker on its frame', async () => {
    const [{content}] = await buildExportFiles({format: 'fcpxml', project, entries});
    const [numerator, denominator] = getRationalRate(frameRate);
    const times = [...evaluateXpath(content, '/fcpxml//gap/*/@start').matchAll(/(\d+)\/(\d+)s/g)];

    expect(
      times.map(([, ticks, timescale]) => (ticks * numerator) / (timescale * denominator)),
    ).toEqual(expectedPositions);
  });
});

test.each(['premiereXml', 'fcpxml'])('xmllint accepts %s with arbitrary text', async format => {
  await fc.assert(
    fc.asyncProperty(arbitraryText, async text => {
      const [{content}] = await buildExportFiles({
        format,
        project: createProject('25', text),
        entries: createEntries([['10:00:00:00', {scene: text, text}]]),
        reelName: text,
      });
      expect(evaluateXpath(content, 'count(//marker)')).toBe('1');
    }),
    {seed: 5},
  );
});
