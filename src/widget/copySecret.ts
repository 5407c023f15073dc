// Any app or web page can open a link. Only the widget's links carry this secret, so only they
// can overwrite the clipboard.
import { noop } from 'es-toolkit';
import type { CryptoService, Keychain } from '../device/DeviceServices';

const SECRET_NAME = 'widget.copySecret';

/** An unreadable secret counts as missing: the next snapshot carries its replacement. */
function readCopySecret(keychain: Keychain): Promise<string | null> {
  return keychain.getSecret(SECRET_NAME).catch(() => null);
}

export async function getOrCreateCopySecret(
  keychain: Keychain,
  cryptoService: CryptoService,
): Promise<string> {
  const storedSecret = await readCopySecret(keychain);
  if (storedSecret !== null) {
    return storedSecret;
  }
  const secret = cryptoService.createUuid();
  // If this fails the widget still updates, and its links only open their prompts.
  await keychain.setSecret(SECRET_NAME, secret).catch(noop);
  return secret;
}

export async function isValidCopySecret(
  keychain: Keychain,
  candidate: string | undefined,
): Promise<boolean> {
  return (
    candidate !== undefined && candidate === (await readCopySecret(keychain))
  );
}
