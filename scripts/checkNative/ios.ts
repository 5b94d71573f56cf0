import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  PBXShellScriptBuildPhase,
  PBXVariantGroup,
  XcodeProject,
  type PBXBuildFile,
  type PBXFileReference,
  type PBXNativeTarget,
} from '@bacons/xcode';
import {parse} from 'plist';
import {PNG} from 'pngjs';
import {displayName, name as componentName} from '../../app.json';
import {version} from '../../package.json';
import type {NativeLibrary} from './autolinking';
import {
  APPLICATION_ID,
  assertFileIncludes,
  assertIncludesAll,
  listAppLanguages,
  listFiles,
  readText,
} from './support';

const SOURCE_DIRECTORY = 'ios/Clapmark';

/** react-native-fs and react-native-share link the photo library, so the App Store needs its key. */
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const REQUIRED_REASON_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

function openAppTarget(): PBXNativeTarget {
  const project = XcodeProject.open(path.resolve('ios/Clapmark.xcodeproj/project.pbxproj'));
  const target = project.rootObject.getMainAppTarget('ios');
  assert(target, 'the Xcode project must have an iOS application target');
  return target;
}

/** `getRealPath` fails inside a variant group, whose paths here are relative to the project. */
function listBuildFilePaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles.flatMap(({props: {fileRef}}) =>
    PBXVariantGroup.is(fileRef)
      ? fileRef.props.children.map(variant => path.join('ios', variant.props.path ?? ''))
      : [path.relative('.', (fileRef as PBXFileReference).getRealPath())],
  );
}

function listFontPaths(): string[] {
  return listFiles('assets/fonts', /\.ttf$/);
}

export function checkXcodeProject(): void {
  const target = openAppTarget();
  const sourcePaths = listBuildFilePaths(target.getSourcesBuildPhase().props.files);
  const resourcePaths = listBuildFilePaths(target.getResourcesBuildPhase().props.files);

  assertIncludesAll(sourcePaths, listFiles(SOURCE_DIRECTORY, /\.(swift|mm?)$/), 'Sources');
  assertIncludesAll(
    resourcePaths,
    [
      ...listFiles(SOURCE_DIRECTORY, /\.(strings|storyboard|xcassets|xcprivacy)$/),
      ...listFontPaths(),
    ],
    'Resources',
  );
  for (const filePath of [...sourcePaths, ...resourcePaths]) {
    assert(existsSync(filePath), `the Xcode target references the missing file ${filePath}`);
  }

  const scripts = target.props.buildPhases
    .filter(phase => PBXShellScriptBuildPhase.is(phase))
    .map(phase => phase.props.shellScript);
  const expectedScripts = ['react-native-xcode.sh', 'bundle-speech-model.sh'];
  assertIncludesAll(scripts.join(), expectedScripts, 'the script phases');

  assertIncludesAll(target.project.props.knownRegions, listAppLanguages(), 'knownRegions');
  for (const {props} of target.props.buildConfigurationList.props.buildConfigurations) {
    const {PRODUCT_BUNDLE_IDENTIFIER, MARKETING_VERSION} = props.buildSettings;
    assert.deepEqual(
      {PRODUCT_BUNDLE_IDENTIFIER, MARKETING_VERSION},
      {PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID, MARKETING_VERSION: version},
    );
  }
  assertFileIncludes(`${SOURCE_DIRECTORY}/SceneDelegate.swift`, [
    `withModuleName: "${componentName}"`,
  ]);

  const iconPath = `${SOURCE_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`;
  assert(!PNG.sync.read(readFileSync(iconPath)).alpha, `${iconPath} must have no alpha channel`);
}

export function checkPodfile(libraries: NativeLibrary[]): void {
  const targetVersion = String(
    openAppTarget().getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET'),
  );
  assertFileIncludes('ios/Podfile', [
    `platform :ios, '${targetVersion}'`,
    "setup_permissions(['Camera', 'Microphone'])",
    "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
    "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
  ]);
  for (const {name, podspecPath} of libraries) {
    const [, minimumVersion = '0'] =
      /ios\w*(?:\.deployment_target)?\W+["'](\d+\.\d+)["']/.exec(readText(podspecPath)) ?? [];
    assert(
      targetVersion.localeCompare(minimumVersion, 'en', {numeric: true}) >= 0,
      `${name} requires iOS ${minimumVersion}, but the deployment target is ${targetVersion}`,
    );
  }
}

export function checkInfoPlist(): void {
  const info = parse(readText(`${SOURCE_DIRECTORY}/Info.plist`)) as Record<string, string[]>;
  const expectedValues = {
    CFBundleDisplayName: [displayName],
    UIAppFonts: listFontPaths().map(fontPath => path.basename(fontPath)),
    UIBackgroundModes: ['audio'],
    UISupportedInterfaceOrientations: ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
      orientation => `UIInterfaceOrientation${orientation}`,
    ),
  };
  for (const [key, values] of Object.entries(expectedValues)) {
    assertIncludesAll([info[key]].flat(), values, key);
  }

  assertIncludesAll(Object.keys(info), USAGE_DESCRIPTION_KEYS, 'Info.plist');
  for (const language of listAppLanguages()) {
    const stringsPath = `${SOURCE_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
    assertFileIncludes(stringsPath, USAGE_DESCRIPTION_KEYS);
  }
}

export function checkPrivacyManifest(): void {
  const {NSPrivacyAccessedAPITypes, ...declarations} = parse(
    readText(`${SOURCE_DIRECTORY}/PrivacyInfo.xcprivacy`),
  ) as {NSPrivacyAccessedAPITypes: {NSPrivacyAccessedAPIType: string}[]};

  assert.deepEqual(declarations, {
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
  assertIncludesAll(
    NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType),
    REQUIRED_REASON_CATEGORIES.map(category => `NSPrivacyAccessedAPICategory${category}`),
    'NSPrivacyAccessedAPITypes',
  );
}
