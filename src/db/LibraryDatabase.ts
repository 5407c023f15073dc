import type { Kysely } from 'kysely';
import type {
  CryptoService,
  DeviceIdentity,
  Unsubscribe,
} from '../device/DeviceServices';
import type { LibrarySchema } from './schema';

/** What a write changed. Tag links count as `prompts`; `tags` covers names and colors. */
export type ChangeTopic =
  'prompts' | 'categories' | 'tags' | 'versions' | 'presets' | 'sync';

export type ChangeListener = (topics: readonly ChangeTopic[]) => void;

export type LibraryKysely = Kysely<LibrarySchema>;

export interface WriteTransaction {
  /** Reads and writes inside the transaction. */
  query: LibraryKysely;
  /** The time at which the transaction began. */
  now: number;
  crypto: CryptoService;
  identity: DeviceIdentity;
}

export interface LibraryDatabase {
  /** Waits for any open transaction, so awaiting it inside `write` deadlocks: use `tx.query` there. */
  read: LibraryKysely;
  /** The path that every write takes: one transaction, then `topics` go to the subscribers. */
  write<Result>(
    topics: readonly ChangeTopic[],
    operation: (tx: WriteTransaction) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: ChangeListener): Unsubscribe;
  close(): Promise<void>;
  crypto: CryptoService;
  identity: DeviceIdentity;
  getTime(): number;
}
