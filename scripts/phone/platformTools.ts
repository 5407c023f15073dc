// The tools that each platform's build requires.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

interface RequiredTool {
  description: string;
  isAvailable(): boolean;
}

// Being on PATH is not enough: macOS ships `java` and `xcodebuild` stubs that only print an error.
function isRunnable(command: string, ...args: string[]): boolean {
  return spawnSync(command, args, { stdio: 'ignore' }).status === 0;
}

const REQUIRED_TOOLS: Record<PhonePlatform, RequiredTool[]> = {
  android: [
    {
      description: 'JDK 17 or later (java on PATH)',
      isAvailable: () => isRunnable('java', '-version'),
    },
    {
      description: 'the Android SDK (its directory in ANDROID_HOME)',
      isAvailable: () => existsSync(process.env.ANDROID_HOME ?? ''),
    },
    {
      description: 'the Android platform tools (adb on PATH)',
      isAvailable: () => isRunnable('adb', 'version'),
    },
  ],
  ios: [
    {
      description: 'Xcode, on macOS (xcodebuild on PATH)',
      isAvailable: () => isRunnable('xcodebuild', '-version'),
    },
    {
      description: "Ruby's Bundler, which installs CocoaPods (bundle on PATH)",
      isAvailable: () => isRunnable('bundle', '--version'),
    },
  ],
};

export function isPhonePlatform(value: unknown): value is PhonePlatform {
  return PHONE_PLATFORMS.some(platform => platform === value);
}

export function createMissingRequirementsError(
  platform: PhonePlatform,
  descriptions: readonly string[],
): Error {
  return new Error(
    [
      `Cannot build for ${platform} (see docs/phones.md). Missing:`,
      ...descriptions.map(description => `  - ${description}`),
    ].join('\n'),
  );
}

/** Throws an error that lists the missing tools. */
export function assertPlatformTools(platform: PhonePlatform): void {
  const missingTools = REQUIRED_TOOLS[platform]
    .filter(tool => !tool.isAvailable())
    .map(tool => tool.description);
  if (missingTools.length > 0) {
    throw createMissingRequirementsError(platform, missingTools);
  }
}
