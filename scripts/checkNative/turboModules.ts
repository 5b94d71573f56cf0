import assert from 'node:assert/strict';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {
  assertFileIncludes,
  assertIncludesAll,
  listFiles,
  OUTPUT_DIRECTORY,
  readText,
  resolveBuildTool,
  runCommand,
  runReactNative,
} from './support';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';
const KOTLIN_TYPES: Partial<Record<string, string>> = {
  void: 'Unit',
  double: 'Double',
  boolean: 'Boolean',
};

function listModuleNames(): string[] {
  return listFiles(codegenConfig.jsSrcsDir, /Native\w+\.ts$/).map(file => path.parse(file).name);
}

function findFile(directory: string, fileName: string): string {
  const filePath = listFiles(directory, /./).find(file => path.basename(file) === fileName);
  assert(filePath, `${directory} must contain ${fileName}`);
  return filePath;
}

/** Returns each instance method's return type, selector and parameter types. */
function listObjectiveCSignatures(source: string): string[] {
  return (source.match(/^- \([^;{]+/gm) ?? []).map(declaration =>
    declaration.replace(/(:\([^)]+\))\w+/g, '$1').replace(/\s|_Nullable/g, ''),
  );
}

function formatSignature(name: string, parameterTypes: string[], returnType: string): string {
  const [result, ...parameters] = [returnType, ...parameterTypes].map(
    type => KOTLIN_TYPES[type] ?? type,
  );
  return `${name}(${parameters.join(', ')}): ${result}`;
}

function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract (?:@\w+ )?(\w+) (\w+)\(([^)]*)\)/g)].map(
    ([, returnType, name, parameters]) =>
      formatSignature(name, parameters.match(/\w+(?= \w+(,|$))/g) ?? [], returnType),
  );
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
    ([, name, parameters, returnType = 'Unit']) =>
      formatSignature(name, parameters.match(/(?<=: )\w+/g) ?? [], returnType),
  );
}

function assertImplements(
  implementationPath: string,
  specification: string,
  listSpecified: (source: string) => string[],
  listImplemented: (source: string) => string[],
): void {
  const expectedSignatures = listSpecified(specification);
  assert(expectedSignatures.length > 0, `no generated method found for ${implementationPath}`);
  const signatures = listImplemented(readText(implementationPath));
  assertIncludesAll(signatures, expectedSignatures, implementationPath);
  assertFileIncludes(implementationPath, specification.match(/emitOn\w+/g) ?? []);
}

/** Generates the code of every library too, so an invalid specification in any of them fails. */
export function checkIosTurboModules(): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen-ios');
  runReactNative('codegen', {platform: 'ios', outputPath});
  const header = readText(findFile(outputPath, `${codegenConfig.name}.h`));

  for (const name of listModuleNames()) {
    assertFileIncludes(findFile(outputPath, 'RCTModuleProviders.mm'), [
      `@"${name}": @"RCT${name}"`,
    ]);
    // The protocol declares the methods. The base class after it declares the emitters.
    const specification = header.split(`@protocol ${name}Spec `)[1].split('namespace')[0];
    assertImplements(
      findFile('ios/Clapmark', `RCT${name}.mm`),
      specification,
      source => listObjectiveCSignatures(source.split('@end')[0]),
      listObjectiveCSignatures,
    );
  }
}

/** Runs the Gradle plugin's two commands. `react-native codegen` would write to node_modules. */
export function checkAndroidTurboModules(): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen-android');
  const schemaPath = path.join(OUTPUT_DIRECTORY, 'schema.json');
  const {javaPackageName} = codegenConfig.android;
  runCommand(process.execPath, [
    resolveBuildTool('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'),
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  runCommand(process.execPath, [
    resolveBuildTool('react-native/scripts/generate-specs-cli.js'),
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputPath}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${javaPackageName}`,
  ]);

  for (const name of listModuleNames()) {
    const modulePath = findFile(KOTLIN_DIRECTORY, `${name}Module.kt`);
    assertFileIncludes(modulePath, [`import ${javaPackageName}.${name}Spec`]);
    assertFileIncludes(findFile(KOTLIN_DIRECTORY, 'ClapmarkPackage.kt'), [
      `${name}Spec.NAME to ::${name}Module`,
    ]);
    const specification = readText(findFile(outputPath, `${name}Spec.java`));
    assertImplements(modulePath, specification, listJavaSignatures, listKotlinSignatures);
  }
}
