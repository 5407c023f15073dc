import { createHash, randomUUID } from 'react-native-quick-crypto';
import type { CryptoService } from '../DeviceServices';

export const nativeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256: text => createHash('sha256').update(text).digest('hex'),
};
