import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

export const APPLICATION_ID = 'com.clapmark.app';
/** Like every path in these checks, relative to the repository root. */
export const OUTPUT_DIRECTORY = '.cache/checkNative';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Lists the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

export function listAppLanguages(): string[] {
  return readdirSync('translation/resources')
    .map(name => path.parse(name).name)
    .filter(name => /^[a-z]{2}$/.test(name));
}

/** Resolves a build tool as the Xcode and Gradle builds do: from the react-native package. */
export function resolveBuildTool(specifier: string): string {
  return createRequire(require.resolve('react-native/package.json')).resolve(specifier);
}

/** Returns standard output. Throws with both output streams when the exit status is not 0. */
export function runCommand(executable: string, commandArguments: string[]): string {
  try {
    return execFileSync(executable, commandArguments, {
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  } catch (error) {
    const {message, stdout} = error as Error & {stdout: string | null};
    throw new Error(`${message}\n${stdout ?? ''}`);
  }
}

export function runReactNative(command: string, options: Record<string, string> = {}): string {
  return runCommand(process.execPath, [
    resolveBuildTool('react-native/cli.js'),
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
}

/** `container` is a list of values or a file's text. */
export function assertIncludesAll(
  container: string | readonly string[],
  expectedValues: readonly string[],
  containerName: string,
): void {
  const missingValues = expectedValues.filter(value => !container.includes(value));
  assert(missingValues.length === 0, `${containerName} must include ${missingValues.join(', ')}`);
}

export function assertFileIncludes(filePath: string, expectedTexts: string[]): void {
  assertIncludesAll(readText(filePath), expectedTexts, filePath);
}
