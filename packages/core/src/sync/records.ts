import { z } from 'zod';
import { idSchema, PROFILE_ID, recordSchemas, type CollectionName, type DiaryRecord } from '../schemas';

/** Triggers precede the profile, so that a device that has the profile also scores with the user's triggers. */
export const COLLECTION_NAMES = [
  'triggers',
  'dismissals',
  'profile',
  'attacks',
  'meals',
  'products',
  'recipes',
] as const satisfies readonly CollectionName[];

export const recordIdSchema = z.union([idSchema, z.literal(PROFILE_ID)]);

/** Maximum JSON length in UTF-16 code units. At 3 bytes each, a record fits Firestore's 1 MiB document limit. */
export const MAX_RECORD_LENGTH = 300_000;

/** Returns `value` as a record of `collection` without unknown fields, or null if it is invalid or its id is not `id`. */
export function parseRecord(collection: CollectionName, id: string, value: unknown): DiaryRecord | null {
  const { data } = recordSchemas[collection].safeParse(value);
  return data?.id === id ? data : null;
}

/** Returns the record of a server snapshot, or null for a tombstone. Throws rather than skip an invalid record. */
export function readSnapshotRecord(snapshot: {
  collection: CollectionName;
  id: string;
  record: unknown;
}): DiaryRecord | null {
  if (snapshot.record === null) return null;
  const record = parseRecord(snapshot.collection, snapshot.id, snapshot.record);
  if (!record) throw new Error(`Received an invalid record of ${snapshot.collection}`);
  return record;
}

export function isRecordOversized(record: DiaryRecord): boolean {
  return JSON.stringify(record).length > MAX_RECORD_LENGTH;
}

/** Compares schema output, whose key order is fixed by the schema. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the timestamp that orders `record` in its collection and selects its month shard. */
export function getSortTimestamp(record: DiaryRecord): string {
  if ('startedAt' in record) return record.startedAt;
  return ('eatenAt' in record ? record.eatenAt : undefined) ?? record.createdAt;
}

export function getRecordKey({ collection, id }: { collection: CollectionName; id: string }): string {
  return `${collection}/${id}`;
}
