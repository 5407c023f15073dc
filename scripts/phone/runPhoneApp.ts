// The phone half of `npm run dev -- ios|android`.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { applicationId } from '../../app.json';
import type { DevAddresses } from '../../dev/addresses';
import type { PhonePlatform } from './platformTools';
import { PROJECT_ROOT, runCommand, runReactNativeCli } from './runCommand';

/** Read by dev/phone.tsx. */
const ADDRESSES_PATH = path.join(PROJECT_ROOT, 'dev/addresses.generated.json');
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

function getLoopbackPorts({ vendorUrls, ...urls }: DevAddresses): Set<string> {
  return new Set(
    [...Object.values(urls), ...Object.values(vendorUrls)]
      .map(url => new URL(url))
      .filter(url => LOOPBACK_HOSTNAMES.includes(url.hostname))
      .map(url => url.port),
  );
}

async function launchAndroidApp(
  addresses: DevAddresses,
  signal: AbortSignal,
): Promise<void> {
  await runReactNativeCli(
    [
      'run-android',
      '--no-packager',
      '--active-arch-only',
      `--appId=${applicationId}.dev`,
    ],
    { signal },
  );
  // After the launch, which is what starts an emulator if no device is connected.
  for (const port of getLoopbackPorts(addresses)) {
    await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}

/** Starts Metro, then builds and launches the debug app. Settles when Metro exits or the build fails. */
export async function runPhoneApp(
  platform: PhonePlatform,
  addresses: DevAddresses,
): Promise<void> {
  await writeFile(ADDRESSES_PATH, JSON.stringify(addresses));
  const controller = new AbortController();
  const { signal } = controller;
  process.once('exit', () => controller.abort());
  try {
    await Promise.all([
      runReactNativeCli(['start'], { signal }),
      platform === 'android'
        ? launchAndroidApp(addresses, signal)
        : runReactNativeCli(['run-ios', '--no-packager'], { signal }),
    ]);
  } finally {
    controller.abort();
  }
}
