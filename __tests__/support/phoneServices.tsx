// DeviceServices for rendering the app in Jest: real SQLite, and the rest in memory.
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { nodeCrypto, openNodeConnection } from '../../dev/nodeLibrary';
import { VENDOR_KINDS } from '../../src/core/records';
import { openLibraryDatabase } from '../../src/db/openLibraryDatabase';
import { createPrompt } from '../../src/db/savePrompt';
import type { DeviceServices } from '../../src/device/DeviceServices';
import type { MenuProps, WebViewProps } from '../../src/device/views';
import { createMemoryKeychain } from './memoryKeychain';
import { createTemporaryFileStore } from './transfer';

function TestMenu({ label, items, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Pressable>
      {isOpen &&
        items.map(item => (
          <Pressable
            key={item.label}
            role="menuitem"
            disabled={item.isDisabled}
            onPress={() => {
              setIsOpen(false);
              item.onSelect();
            }}
          >
            <Text>{item.label}</Text>
          </Pressable>
        ))}
    </View>
  );
}

/** Loads no page; the browser tests cover the editor's page. */
function TestWebView({ ref, label }: WebViewProps) {
  useImperativeHandle(ref, () => ({ postMessage() {}, requestFocus() {} }), []);
  return <View aria-label={label} />;
}

function createEventSource() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const IDENTITY = { deviceId: 'test-phone', deviceName: 'Test phone' };

async function insertPrompts(connection, prompts) {
  const db = await openLibraryDatabase({
    connection,
    crypto: nodeCrypto,
    identity: IDENTITY,
  });
  return Promise.all(prompts.map(prompt => createPrompt(db, prompt)));
}

export async function createTestPhone(prompts) {
  const connection = openNodeConnection();
  const promptIds = await insertPrompts(connection, prompts);
  // An automatic backup would outlast its test.
  const preferenceItems = { 'settings.backupHours': '0' };
  const linkEvents = createEventSource();
  const backEvents = createEventSource();
  const services: DeviceServices = {
    // The device is offline, so it has no addresses.
    config: {
      backendUrl: '',
      vendorUrls: Object.fromEntries(VENDOR_KINDS.map(kind => [kind, ''])),
      signInMethods: ['apple', 'google', 'email'],
    },
    network: {
      isOnline: () => false,
      subscribe: createEventSource().subscribe,
    },
    openSqlConnection: jest.fn(async () => connection),
    keychain: createMemoryKeychain(),
    preferences: {
      getAllItems: async () => ({ ...preferenceItems }),
      async setItem(key, value) {
        preferenceItems[key] = value;
      },
    },
    clipboard: { setText: jest.fn(async () => {}) },
    files: createTemporaryFileStore(),
    filePicker: { pickFile: jest.fn(async () => null) },
    fileSharer: { shareFile: jest.fn(async () => {}) },
    identity: IDENTITY,
    crypto: nodeCrypto,
    haptics: { playFeedback() {} },
    platformSignIn: { requestCredential: async () => null },
    links: { getInitialUrl: async () => null, subscribe: linkEvents.subscribe },
    backButton: { subscribe: backEvents.subscribe },
    setNativeColorScheme() {},
    widget: {
      publishSnapshot: jest.fn(async () => {}),
      takeCopyEvents: jest.fn(async () => []),
    },
    views: {
      Menu: TestMenu,
      WebView: TestWebView,
      SheetTextInput: BottomSheetTextInput,
    },
  };

  return {
    services,
    promptIds,
    openLink: url => linkEvents.listeners.forEach(listener => listener(url)),
    pressBackButton: () =>
      [...backEvents.listeners].reverse().some(handler => handler()),
  };
}
