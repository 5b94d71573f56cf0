import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';

interface Download {
  url: string;
  expectedSha1: string;
  outputPath: string;
}

function computeSha1(bytes: Uint8Array): string {
  return createHash('sha1').update(bytes).digest('hex');
}

/** Downloads `url` unless `outputPath` already has `expectedSha1`. Removes a file that does not. */
export async function downloadVerifiedFile({
  url,
  expectedSha1,
  outputPath,
}: Download): Promise<void> {
  if (existsSync(outputPath) && computeSha1(await readFile(outputPath)) === expectedSha1) {
    return;
  }
  await rm(outputPath, {force: true});
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} must succeed, received status ${response.status}`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  const sha1 = computeSha1(bytes);
  if (sha1 !== expectedSha1) {
    throw new Error(`SHA-1 of ${url} must be ${expectedSha1}, received ${sha1}`);
  }
  await mkdir(dirname(outputPath), {recursive: true});
  await writeFile(outputPath, bytes);
}
