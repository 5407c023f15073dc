import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig, dependencies } from '../../../package.json';
import { PHONE_PLATFORMS, type PhonePlatform } from '../platformTools';
import {
  PROJECT_ROOT,
  QUIET_OPTIONS,
  REACT_NATIVE_CLI,
  runCommand,
} from '../runCommand';
import { ANDROID_MAIN_DIRECTORY } from './androidProject';
import { findFiles, readText, readXmlElements } from './projectFiles';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, unknown> }>;
}

function readPermissions(manifestDirectory: string): (string | undefined)[] {
  return findFiles(manifestDirectory, 'AndroidManifest.xml')
    .flatMap(readXmlElements)
    .filter(({ tagName }) => tagName === 'uses-permission')
    .map(({ attributes }) => attributes['android:name']);
}

/** Each native library links on both platforms, and adds no permission unnoticed. */
export function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    execFileSync(process.execPath, [REACT_NATIVE_CLI, 'config'], {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    }),
  );
  const listedPermissions = readPermissions(
    path.join(PROJECT_ROOT, ANDROID_MAIN_DIRECTORY),
  );

  for (const name of Object.keys(dependencies)) {
    const sourceDirectory = path.join(
      PROJECT_ROOT,
      `node_modules/${name}/android`,
    );
    if (!existsSync(sourceDirectory)) {
      continue;
    }
    for (const platform of PHONE_PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}.`,
      );
    }
    for (const permission of readPermissions(sourceDirectory)) {
      assert(
        listedPermissions.includes(permission),
        `${name} adds ${permission}; the app's manifest must declare or remove it.`,
      );
    }
  }
}

function readSource(directory: string, fileName: string): string {
  const [filePath] = findFiles(directory, path.sep + fileName);
  assert(filePath, `${directory} does not contain ${fileName}.`);
  return readText(filePath);
}

/** The first group of each match, without whitespace. */
function findDeclarations(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)]
    .map(([, declaration = '']) => declaration.replace(/\s/g, ''))
    .sort();
}

/** Runs codegen, and compares the widget module's generated interfaces with their implementations. */
export async function checkCodegen(outputDirectory: string): Promise<void> {
  await runCommand(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      `--path=${PROJECT_ROOT}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      // Otherwise it also writes into node_modules.
      '--forceOutputPath',
    ],
    QUIET_OPTIONS,
  );

  const kotlinSource = readSource(
    path.join(PROJECT_ROOT, ANDROID_MAIN_DIRECTORY),
    'WidgetModule.kt',
  );
  const javaSpec = readSource(outputDirectory, 'NativeWidgetSpec.java');
  assert.deepEqual(
    findDeclarations(kotlinSource, /override fun (\w+)/g),
    findDeclarations(javaSpec, /abstract void (\w+)/g),
  );

  const signaturePattern = /^- \(void\)([^;{]+)/gm;
  const objcSource = readText(PROJECT_ROOT, 'ios/Cuefolio/WidgetModule.mm');
  const header = readSource(outputDirectory, `${codegenConfig.name}.h`);
  const [objcProtocol = ''] = header.match(/@protocol.*?@end/s) ?? [];
  assert.deepEqual(
    findDeclarations(objcSource, signaturePattern),
    findDeclarations(objcProtocol, signaturePattern),
  );
  assert(
    readSource(outputDirectory, 'RCTModuleProviders.mm').includes(
      '"WidgetModule"',
    ),
    'codegenConfig in package.json does not register WidgetModule for iOS.',
  );
}
