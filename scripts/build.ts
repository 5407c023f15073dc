// `npm run build -- android|ios`: a signed release build.
import path from 'node:path';
import { backendUrl, name } from '../app.json';
import {
  assertPlatformTools,
  isPhonePlatform,
  PHONE_PLATFORMS,
} from './phone/platformTools';
import { assertReleaseSettings } from './phone/releaseSettings';
import { PROJECT_ROOT, runCommand } from './phone/runCommand';

async function buildAndroidApp(): Promise<void> {
  const isWindows = process.platform === 'win32';
  await runCommand(
    isWindows ? 'gradlew.bat' : './gradlew',
    [':app:bundleRelease', ':app:assembleRelease'],
    { cwd: path.join(PROJECT_ROOT, 'android'), shell: isWindows },
  );
  console.log('The AAB and the APK are in android/app/build/outputs.');
}

async function buildIosApp(): Promise<void> {
  const archivePath = `ios/build/${name}.xcarchive`;
  const exportPath = 'ios/build/export';
  await runCommand('bundle', ['install']);
  await runCommand('bundle', ['exec', 'pod', 'install'], {
    cwd: path.join(PROJECT_ROOT, 'ios'),
  });
  await runCommand('xcodebuild', [
    'archive',
    ...['-workspace', `ios/${name}.xcworkspace`],
    ...['-scheme', name],
    ...['-destination', 'generic/platform=iOS'],
    ...['-archivePath', archivePath],
    '-allowProvisioningUpdates',
    `CURRENT_PROJECT_VERSION=${process.env.BUILD_NUMBER}`,
  ]);
  await runCommand('xcodebuild', [
    '-exportArchive',
    ...['-archivePath', archivePath],
    ...['-exportOptionsPlist', 'ios/ExportOptions.plist'],
    ...['-exportPath', exportPath],
    '-allowProvisioningUpdates',
  ]);
  console.log(`The IPA is in ${exportPath}.`);
}

async function buildApp(platform: string | undefined): Promise<void> {
  if (!isPhonePlatform(platform)) {
    throw new Error(`Usage: npm run build -- ${PHONE_PLATFORMS.join('|')}`);
  }
  assertPlatformTools(platform);
  assertReleaseSettings(platform, backendUrl, process.env);
  await (platform === 'android' ? buildAndroidApp() : buildIosApp());
}

buildApp(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
