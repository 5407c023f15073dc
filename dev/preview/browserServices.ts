// Browser equivalents of the phone's services.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { openAsync } from '@op-engineering/op-sqlite';
import { TextInput } from 'react-native';
import type { DeviceServices } from '../../src/device/DeviceServices';
import {
  createOpSqliteConnection,
  DATABASE_FILE_NAME,
} from '../../src/device/opSqliteConnection';
import type { DevAddresses } from '../addresses';
import { createTestSignIn } from '../testSignIn';
import { createEscapeKeyBackButton } from './backButton';
import {
  browserFilePicker,
  browserFileSharer,
  browserFileStore,
} from './files';
import { IframeWebView } from './IframeWebView';
import { browserKeychain } from './keychain';
import { browserLinks } from './links';
import { createNetworkMonitor } from './network';
import { PopoverMenu } from './PopoverMenu';

const DEVICE_ID_KEY = 'preview.deviceId';
const WIDGET_SNAPSHOT_KEY = 'preview.widgetSnapshot';

function getDeviceId(): string {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function createBrowserServices(addresses: DevAddresses): DeviceServices {
  return {
    config: {
      backendUrl: addresses.backendUrl,
      vendorUrls: addresses.vendorUrls,
      signInMethods: ['apple', 'google', 'email'],
    },
    openSqlConnection: async () =>
      createOpSqliteConnection(await openAsync({ name: DATABASE_FILE_NAME })),
    keychain: browserKeychain,
    preferences: {
      getAllItems: async () => ({ ...localStorage }),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
    files: browserFileStore,
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    network: createNetworkMonitor(),
    identity: { deviceId: getDeviceId(), deviceName: 'Browser' },
    crypto: {
      createUuid: () => crypto.randomUUID(),
      computeSha256: text => bytesToHex(sha256(utf8ToBytes(text))),
    },
    haptics: { playFeedback() {} },
    platformSignIn: createTestSignIn(addresses.identityUrl),
    links: browserLinks,
    backButton: createEscapeKeyBackButton(),
    widget: {
      takeCopyEvents: async () => [],
      publishSnapshot: async snapshotJson =>
        localStorage.setItem(WIDGET_SNAPSHOT_KEY, snapshotJson),
    },
    setNativeColorScheme() {},
    views: {
      Menu: PopoverMenu,
      WebView: IframeWebView,
      SheetTextInput: TextInput,
    },
  };
}
