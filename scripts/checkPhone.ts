// `npm run check:phone`: verifies the phone builds as far as possible without the platform SDKs.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './phone/checks/androidProject';
import { checkIosProject } from './phone/checks/iosProject';
import { checkAutolinking, checkCodegen } from './phone/checks/nativeModules';
import { checkReleaseBundle } from './phone/checks/releaseBundle';
import { PROJECT_ROOT } from './phone/runCommand';

/** `metroArgs` are passed to `react-native bundle`, such as `--max-workers 1`. */
async function checkPhoneBuilds(metroArgs: string[]): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuefolio-'));
  const checks = {
    'iOS project': () => checkIosProject(PROJECT_ROOT),
    'Android project': () => checkAndroidProject(PROJECT_ROOT),
    Autolinking: checkAutolinking,
    Codegen: () => checkCodegen(outputDirectory),
    'iOS bundle': () => checkReleaseBundle('ios', outputDirectory, metroArgs),
    'Android bundle': () =>
      checkReleaseBundle('android', outputDirectory, metroArgs),
  };

  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  await rm(outputDirectory, { recursive: true });
}

checkPhoneBuilds(process.argv.slice(2));
