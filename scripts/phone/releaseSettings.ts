import {
  createMissingRequirementsError,
  type PhonePlatform,
} from './platformTools';

const REQUIRED_VARIABLES: Record<PhonePlatform, string[]> = {
  android: [
    'BUILD_NUMBER',
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: ['BUILD_NUMBER', 'IOS_TEAM_ID'],
};

/** Throws an error that lists the missing settings. */
export function assertReleaseSettings(
  platform: PhonePlatform,
  backendUrl: string,
  environment: Record<string, string | undefined>,
): void {
  const missingSettings = REQUIRED_VARIABLES[platform]
    .filter(name => !environment[name])
    .map(name => `the environment variable ${name}`);
  if (!backendUrl.startsWith('https://')) {
    missingSettings.push('an https:// backendUrl in app.json');
  }
  if (missingSettings.length > 0) {
    throw createMissingRequirementsError(platform, missingSettings);
  }
}
