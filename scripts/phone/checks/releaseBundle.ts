import assert from 'node:assert/strict';
import path from 'node:path';
import type { PhonePlatform } from '../platformTools';
import {
  PROJECT_ROOT,
  QUIET_OPTIONS,
  runCommand,
  runReactNativeCli,
} from '../runCommand';
import { readText } from './projectFiles';

/** The top-level files and directories that a release may contain. */
const SHIPPED_ROOTS = [
  'index.js',
  'app.json',
  'App.tsx',
  'src',
  'node_modules',
];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles the app as a release build does, checks the sources, and compiles it to bytecode. */
export async function checkReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
  metroArgs: readonly string[],
): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
      ...metroArgs,
    ],
    QUIET_OPTIONS,
  );

  const sourceMap: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  // The other sources are modules that Metro generates.
  for (const sourcePath of sourceMap.sources.filter(path.isAbsolute)) {
    const [root = ''] = path.relative(PROJECT_ROOT, sourcePath).split(path.sep);
    assert(SHIPPED_ROOTS.includes(root), `The bundle contains ${sourcePath}.`);
  }

  await runCommand(
    path.join(
      PROJECT_ROOT,
      `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    ['-w', '-O', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
  );
}
