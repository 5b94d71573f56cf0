import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {runReactNative} from './support';

export interface NativeLibrary {
  name: string;
  podspecPath: string;
  androidDirectory: string;
}

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, {platforms: {ios?: {podspecPath: string}; android?: {sourceDir: string}}}>
  >;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
}

/** Throws unless every dependency that has native code is linked on both platforms. */
export function listAutolinkedLibraries(): NativeLibrary[] {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .map(name => {
      const {ios, android} = config.dependencies[name]?.platforms ?? {};
      assert(ios && android, `${name} must be autolinked on iOS and Android`);
      return {name, podspecPath: ios.podspecPath, androidDirectory: android.sourceDir};
    });
}
