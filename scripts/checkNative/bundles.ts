import assert from 'node:assert/strict';
import path from 'node:path';
import {OUTPUT_DIRECTORY, readText, resolveBuildTool, runCommand, runReactNative} from './support';

const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'e2e', 'benchmarks', 'scripts'];

/** hermes-compiler has no binary for Linux on Arm. */
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (hermescPath === undefined) {
    console.warn(`skip  hermesc has no binary for ${host}`);
    return;
  }
  const hermesc = resolveBuildTool(`hermes-compiler/hermesc/${hermescPath}`);
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

export function checkReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });

  const {sources}: {sources: string[]} = JSON.parse(readText(`${bundlePath}.map`));
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]));
  assert(
    developmentSources.length === 0,
    `a release bundle must not contain ${developmentSources.join(', ')}`,
  );

  compileBytecode(bundlePath);
}
