import type { DeviceServices } from './DeviceServices';

const MARKER_KEY = 'install.isKeychainCleared';

/**
 * iOS keeps keychain entries after an uninstall, but not preferences, so a missing marker
 * identifies a new install. Must finish before the keychain is first read. Never rejects.
 */
export async function clearKeychainOnFirstLaunch({
  keychain,
  preferences,
}: Pick<DeviceServices, 'keychain' | 'preferences'>): Promise<void> {
  try {
    const storedItems = await preferences.getAllItems();
    if (!storedItems[MARKER_KEY]) {
      // In the opposite order, a failing write would clear the user's keys at every launch.
      await preferences.setItem(MARKER_KEY, 'true');
      await keychain.deleteAllSecrets();
    }
  } catch {
    // A storage failure must not prevent the launch.
  }
}
