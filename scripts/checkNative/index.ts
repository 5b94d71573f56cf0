// Checks the phone projects with Node alone. It compiles no Swift, Objective-C++ or Kotlin.
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {
  checkAndroidLibrarySetup,
  checkAndroidResources,
  checkBackupRules,
  checkReleasePermissions,
} from './android';
import {listAutolinkedLibraries} from './autolinking';
import {checkReleaseBundle} from './bundles';
import {checkInfoPlist, checkPodfile, checkPrivacyManifest, checkXcodeProject} from './ios';
import {OUTPUT_DIRECTORY} from './support';
import {checkAndroidTurboModules, checkIosTurboModules} from './turboModules';

process.chdir(path.resolve(__dirname, '../..'));
rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

const libraries = listAutolinkedLibraries();
console.log(`pass  autolinking of ${libraries.length} libraries`);

const checks: Record<string, () => void> = {
  'iOS Xcode project': checkXcodeProject,
  'iOS Podfile': () => checkPodfile(libraries),
  'iOS Info.plist': checkInfoPlist,
  'iOS privacy manifest': checkPrivacyManifest,
  'iOS TurboModules': checkIosTurboModules,
  'iOS release bundle': () => checkReleaseBundle('ios'),
  'Android release permissions': () => checkReleasePermissions(libraries),
  'Android backup rules': checkBackupRules,
  'Android resources': checkAndroidResources,
  'Android library setup': checkAndroidLibrarySetup,
  'Android TurboModules': checkAndroidTurboModules,
  'Android release bundle': () => checkReleaseBundle('android'),
};

const namePattern = new RegExp(process.argv[2] ?? '', 'i');
for (const name of Object.keys(checks).filter(checkName => namePattern.test(checkName))) {
  try {
    checks[name]();
    console.log(`pass  ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
