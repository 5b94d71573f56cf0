import fc from 'fast-check';
import {arbitraryText, createEntries, createProject, TEXT_FORMATS} from './support/fixtures';
import {exportAndRead, readCsvRows} from './support/readers';

const PARAMETERS = {seed: 3, numRuns: 300};
const arbitraryFields = fc.record({
  name: arbitraryText,
  reelName: arbitraryText,
  scene: arbitraryText,
  text: arbitraryText,
});

async function exportFields(format, {name, reelName, scene, text}) {
  const entries = createEntries([
    ['10:00:00:00', {type: 'clap', clapNumber: 1, scene, text}],
    ['10:01:00:00', {type: format === 'youtubeChapters' ? 'nextChapter' : 'note', scene, text}],
  ]);
  return exportAndRead(format, entries, {project: createProject('25', name), reelName});
}

function extractAlphanumerics(text) {
  return text.replace(/[^a-z\d\u00c0-\u1fff\u3040-\ud7a3]/gi, '');
}

test.each(TEXT_FORMATS)('%s stays valid, keeps the text and gains no event', async format => {
  await fc.assert(
    fc.asyncProperty(arbitraryFields, async fields => {
      const [{fileName, content, markers}, ...otherFiles] = await exportFields(format, fields);

      expect(otherFiles).toEqual([]);
      expect(markers).toHaveLength(2);
      expect(extractAlphanumerics(markers[1].name)).toContain(extractAlphanumerics(fields.text));
      expect(content).not.toMatch(/[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u);
      expect(fileName).toMatch(/^[\p{L}\p{N}][^\p{C}\s/\\:*?"<>|]+$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    PARAMETERS,
  );
});

test('no CSV cell is a formula', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryFields, async fields => {
      const [{content}] = await exportFields('csv', fields);
      for (const cell of readCsvRows(content).flatMap(Object.values)) {
        expect(cell).not.toMatch(/^[=+\-@＝＋－＠\t\r\n]/);
      }
    }),
    PARAMETERS,
  );
});
