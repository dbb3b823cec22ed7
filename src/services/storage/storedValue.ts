import { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';

const FORMAT_VERSION = 1;

type StoredValue<Value> = {
  /** Resolves with null if the value is absent or unreadable. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
};

/** A versioned JSON value under one key, for caches and settings that can be rebuilt. Not for diary records. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: schema });
  return {
    read: () =>
      storage
        .getItem(key)
        .then((text) => (text === null ? null : envelopeSchema.parse(JSON.parse(text)).value))
        .catch(() => null),
    write: (value) => storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
