import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {downloadVerifiedFile} from '../../scripts/speechModel/downloadFile';

const MODEL_BYTES = Buffer.alloc(200_000, 'model');
const expectedSha1 = createHash('sha1').update(MODEL_BYTES).digest('hex');
const HANDLERS = {
  '/model': response => response.end(MODEL_BYTES),
  '/redirect': response => response.writeHead(302, {location: '/model'}).end(),
  '/corrupt': response => response.end('<html>Sign in to this network</html>'),
  '/missing': response => response.writeHead(404).end(),
  '/truncated': response =>
    response
      .writeHead(200, {'content-length': MODEL_BYTES.length})
      .write(MODEL_BYTES.subarray(0, 1000), () => response.destroy()),
};

let server;
let requestCount;
let outputDirectory;
let outputPath;

function downloadModel(path) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return downloadVerifiedFile({url, expectedSha1, outputPath});
}

beforeEach(async () => {
  requestCount = 0;
  outputDirectory = mkdtempSync(join(tmpdir(), 'clapmark-model-'));
  outputPath = join(outputDirectory, 'speechModel', 'model.bin');
  server = createServer((request, response) => {
    requestCount++;
    HANDLERS[request.url](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(outputDirectory, {recursive: true});
});

test('downloadVerifiedFile follows a redirect and makes no request for a verified file', async () => {
  await downloadModel('/redirect');
  await downloadModel('/redirect');
  expect(readFileSync(outputPath).equals(MODEL_BYTES)).toBe(true);
  expect(requestCount).toBe(2);
});

test('downloadVerifiedFile replaces a cached file with another checksum', async () => {
  await downloadModel('/model');
  writeFileSync(outputPath, 'partial');
  await downloadModel('/model');
  expect(readFileSync(outputPath).equals(MODEL_BYTES)).toBe(true);
});

test.each([
  ['/corrupt', /SHA-1/],
  ['/missing', /status 404/],
  ['/truncated', /terminated|fetch failed/],
])('downloadVerifiedFile rejects %s and leaves no file to bundle', async (path, message) => {
  await downloadModel('/model');
  writeFileSync(outputPath, 'partial');
  await expect(downloadModel(path)).rejects.toThrow(message);
  expect(existsSync(outputPath)).toBe(false);
});
