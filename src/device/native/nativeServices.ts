// The phone's implementation of DeviceServices.
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { open } from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, BackHandler, Linking } from 'react-native';
import { getModel, getUniqueIdSync } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import type { AppConfig, DeviceServices, Unsubscribe } from '../DeviceServices';
import {
  createOpSqliteConnection,
  DATABASE_FILE_NAME,
} from '../opSqliteConnection';
import type { NativeViews } from '../views';
import { nativeCrypto } from './crypto';
import { nativeFilePicker } from './filePicker';
import { nativeFileSharer, nativeFileStore } from './fileStore';
import { nativeKeychain } from './keychain';
import { createNetworkMonitor } from './network';
import { PlatformMenu } from './PlatformMenu';
import { nativePlatformSignIn } from './platformSignIn';
import { PlatformWebView } from './PlatformWebView';
import { NativeWidget } from './specs/NativeWidget';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
} as const;

function createUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}

export function createNativeServices(config: AppConfig): DeviceServices {
  const storage = createAsyncStorage('preferences');
  return {
    config,
    openSqlConnection: async () =>
      createOpSqliteConnection(open({ name: DATABASE_FILE_NAME })),
    keychain: nativeKeychain,
    preferences: {
      getAllItems: async () => storage.getMany(await storage.getAllKeys()),
      setItem: (key, value) => storage.setItem(key, value),
    },
    clipboard: { setText: async text => Clipboard.setString(text) },
    files: nativeFileStore,
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    network: createNetworkMonitor(),
    identity: { deviceId: getUniqueIdSync(), deviceName: getModel() },
    crypto: nativeCrypto,
    haptics: { playFeedback: kind => trigger(HAPTIC_TYPES[kind]) },
    platformSignIn: nativePlatformSignIn,
    links: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe: listener =>
        createUnsubscribe(
          Linking.addEventListener('url', ({ url }) => listener(url)),
        ),
    },
    backButton: {
      subscribe: handler =>
        createUnsubscribe(
          BackHandler.addEventListener('hardwareBackPress', handler),
        ),
    },
    setNativeColorScheme: scheme => Appearance.setColorScheme(scheme),
    widget: NativeWidget,
    views: {
      Menu: PlatformMenu,
      WebView: PlatformWebView,
      SheetTextInput: BottomSheetTextInput as NativeViews['SheetTextInput'],
    },
  };
}
