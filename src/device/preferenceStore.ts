// Typed preferences: read synchronously from memory, written through to the device's storage.
import type { ZodType } from 'zod';
import { SETTING_SCHEMAS, type Settings } from '../core/settings';
import type { PreferenceStorage, Unsubscribe } from './DeviceServices';

export interface Preference<Value> {
  key: string;
  /** Must end in `.catch(defaultValue)`, which covers a missing or corrupt value. */
  schema: ZodType<Value>;
}

export interface PreferenceStore {
  getValue<Value>(preference: Preference<Value>): Value;
  /** Applies immediately; the promise settles when the value is persisted. */
  setValue<Value>(preference: Preference<Value>, value: Value): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export function getSettingPreference<Name extends keyof Settings>(
  name: Name,
): Preference<Settings[Name]> {
  const schemas: { [Key in keyof Settings]: ZodType<Settings[Key]> } =
    SETTING_SCHEMAS;
  return { key: `settings.${name}`, schema: schemas[name] };
}

function parseStoredJson(json: string | null | undefined): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

export async function loadPreferenceStore(
  storage: PreferenceStorage,
): Promise<PreferenceStore> {
  // Unreadable preferences must not keep the user from the library; the defaults apply.
  const storedItems: Record<string, string | null> = await storage
    .getAllItems()
    .catch(() => ({}));
  const values = new Map<string, unknown>();
  const listeners = new Set<() => void>();

  return {
    getValue<Value>({ key, schema }: Preference<Value>): Value {
      if (!values.has(key)) {
        values.set(key, schema.parse(parseStoredJson(storedItems[key])));
      }
      return values.get(key) as Value;
    },
    setValue({ key }, value) {
      values.set(key, value);
      listeners.forEach(listener => listener());
      return storage.setItem(key, JSON.stringify(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
