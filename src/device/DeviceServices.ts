// Everything the app needs from the device. An entry point passes an implementation to App.
import type {
  IdentityProvider,
  SignInMethod,
  VendorKind,
} from '../core/records';
import type { FilePicker, FileSharer, FileStore } from './files';
import type { NativeViews } from './views';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes exactly one statement. */
  execute(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<{ rows: Record<string, unknown>[]; rowsAffected: number }>;
  close(): Promise<void>;
}

export interface Keychain {
  /** Resolves to null for a missing entry; rejects for an unreadable one. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
  deleteAllSecrets(): Promise<void>;
}

export interface PreferenceStorage {
  getAllItems(): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
}

export interface NetworkMonitor {
  /** An unknown state counts as online. */
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface DeviceIdentity {
  deviceId: string;
  /** Displayed in History, such as "iPhone 17". */
  deviceName: string;
}

export interface CryptoService {
  createUuid(): string;
  /** Hex SHA-256 of the text's UTF-8 bytes. */
  computeSha256(text: string): string;
}

export interface PlatformCredential {
  identityToken: string;
  /** Apple only: the server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
}

export interface PlatformSignIn {
  /**
   * The token's `nonce` claim is the hex SHA-256 of `nonce`, for both providers.
   * Resolves to null when the user cancels.
   */
  requestCredential(
    provider: IdentityProvider,
    nonce: string,
  ): Promise<PlatformCredential | null>;
}

/** Incoming URLs, in their `app://` form. */
export interface LinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface WidgetCopyEvent {
  promptId: string;
  copiedAt: number;
}

export interface WidgetService {
  /** Stores the JSON document that the home-screen widgets display, and reloads them. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Removes and returns the copies that the Android widget made without opening the app. */
  takeCopyEvents(): Promise<WidgetCopyEvent[]>;
}

export interface AppConfig {
  backendUrl: string;
  vendorUrls: Record<VendorKind, string>;
  signInMethods: readonly SignInMethod[];
}

export interface DeviceServices {
  config: AppConfig;
  openSqlConnection(): Promise<SqlConnection>;
  keychain: Keychain;
  preferences: PreferenceStorage;
  clipboard: { setText(text: string): Promise<void> };
  files: FileStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  network: NetworkMonitor;
  identity: DeviceIdentity;
  crypto: CryptoService;
  haptics: { playFeedback(kind: 'selection' | 'success'): void };
  platformSignIn: PlatformSignIn;
  links: LinkSource;
  /** Android's back button. The newest handler runs first and returns true to consume the press. */
  backButton: { subscribe(handler: () => boolean): Unsubscribe };
  widget: WidgetService;
  /** Sets the mode of what the system draws: menus, keyboard, share sheet. */
  setNativeColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  views: NativeViews;
}
