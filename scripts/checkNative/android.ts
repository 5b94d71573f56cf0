import assert from 'node:assert/strict';
import path from 'node:path';
import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';
import {name as componentName} from '../../app.json';
import type {NativeLibrary} from './autolinking';
import {
  APPLICATION_ID,
  assertFileIncludes,
  assertIncludesAll,
  listAppLanguages,
  listFiles,
  readText,
} from './support';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

/** Play Billing adds com.android.vending.BILLING from Maven, which this check cannot read. */
const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.RECORD_AUDIO',
];

/** Throws when the file is not well-formed XML. */
function readElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)];
}

/** `elementPath` is `parentTagName/tagName`. */
function assertHasElement(
  filePath: string,
  elementPath: string,
  attributes: Record<string, string>,
): void {
  const [parentTagName, tagName] = elementPath.split('/');
  const hasElement = readElements(filePath, tagName).some(
    element =>
      element.parentNode?.nodeName === parentTagName &&
      Object.entries(attributes).every(([name, value]) => element.getAttribute(name) === value),
  );
  assert(hasElement, `${filePath} must have ${elementPath} with ${JSON.stringify(attributes)}`);
}

export function checkReleasePermissions(libraries: NativeLibrary[]): void {
  const libraryManifestPaths = libraries.flatMap(({androidDirectory}) =>
    listFiles(androidDirectory, /main.AndroidManifest\w*\.xml$/),
  );
  const permissions = new Set<string | null>();
  // In the manifest merger's order of increasing priority.
  for (const manifestPath of [...libraryManifestPaths, MANIFEST_PATH, RELEASE_MANIFEST_PATH]) {
    for (const element of readElements(manifestPath, 'uses-permission')) {
      if (element.getAttribute('tools:node') === 'remove') {
        permissions.delete(element.getAttribute('android:name'));
      } else {
        permissions.add(element.getAttribute('android:name'));
      }
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_RELEASE_PERMISSIONS);
}

export function checkBackupRules(): void {
  assertHasElement(MANIFEST_PATH, 'manifest/application', {
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
  const expectedRules: [string, string, Record<string, string>?][] = [
    ['xml/data_extraction_rules.xml', 'cloud-backup/exclude'],
    ['xml/data_extraction_rules.xml', 'device-transfer/include'],
    ['xml/backup_rules.xml', 'full-backup-content/exclude'],
    [
      'xml-v28/backup_rules.xml',
      'full-backup-content/include',
      {requireFlags: 'deviceToDeviceTransfer'},
    ],
  ];
  for (const [fileName, elementPath, attributes] of expectedRules) {
    // AsyncStorage uses `Context.getDatabasePath`, although its docs name the files directory.
    for (const domain of ['file', 'database']) {
      assertHasElement(`${RESOURCE_DIRECTORY}/${fileName}`, elementPath, {
        domain,
        path: '.',
        ...attributes,
      });
    }
  }
}

export function checkAndroidResources(): void {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/);
  const definitions = resourcePaths.flatMap(resourcePath => {
    const [type] = path.basename(path.dirname(resourcePath)).split('-');
    return type === 'values'
      ? readElements(resourcePath, '*').map(
          value => `@${value.tagName}/${value.getAttribute('name')}`,
        )
      : [`@${type}/${path.parse(resourcePath).name}`];
  });
  const references = [MANIFEST_PATH, ...resourcePaths.filter(file => file.endsWith('.xml'))]
    .flatMap(filePath => readElements(filePath, '*'))
    .flatMap(element => [
      element.textContent ?? '',
      ...[...element.attributes].map(({value}) => value),
    ])
    // AppCompat defines the names that start with `abc_`.
    .filter(value => /^@\w+\/(?!abc_)/.test(value));
  assertIncludesAll(definitions, references, RESOURCE_DIRECTORY);

  for (const language of listAppLanguages()) {
    assertHasElement(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`, 'locale-config/locale', {
      'android:name': language,
    });
  }
}

export function checkAndroidLibrarySetup(): void {
  assertHasElement(MANIFEST_PATH, 'application/service', {
    'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
    'android:foregroundServiceType': 'mediaPlayback',
  });
  assertFileIncludes('android/gradle.properties', [
    'disableAudioapiFFmpeg=true',
    'disableAudioapiStaticExternalLibs=true',
  ]);
  assertFileIncludes('android/app/build.gradle', [
    `applicationId "${APPLICATION_ID}"`,
    'com.android.billingclient:billing',
    'scripts/speechModel/index.ts',
  ]);
  assertFileIncludes(`${MAIN_DIRECTORY}/java/com/clapmark/app/MainActivity.kt`, [
    'fragmentFactory = RNScreensFragmentFactory()',
    `getMainComponentName(): String = "${componentName}"`,
  ]);
}
