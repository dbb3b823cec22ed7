import {
  parseRecord,
  recordEditSchema,
  recordIdSchema,
  type CollectionName,
  type DiaryRecord,
  type RecordEdit,
} from '@gallwise/core';
import { z } from 'zod';

export const DEVICE_FORMAT_VERSION = 1;

/** A record, or its tombstone, with the edits that the server has not confirmed. */
export type DiaryEntry = {
  collection: CollectionName;
  id: string;
  record: DiaryRecord | null;
  pendingEdits: readonly RecordEdit[];
};

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is newer than the supported version ${DEVICE_FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

const versionSchema = z.object({ formatVersion: z.int() });
const headerSchema = z.object({ formatVersion: z.literal(DEVICE_FORMAT_VERSION), entryCount: z.int() });
const lineSchema = z.object({
  id: recordIdSchema,
  isSyncPending: z.boolean(),
  edits: z.array(recordEditSchema).min(1).optional(),
  record: z.unknown(),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the JSON value of `text`, or undefined if it is malformed. Throws `NewerFormatError`. */
export function parseVersionedJson(text: string): unknown {
  const value = parseJson(text);
  const formatVersion = versionSchema.safeParse(value).data?.formatVersion ?? DEVICE_FORMAT_VERSION;
  if (formatVersion > DEVICE_FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return value;
}

export function serializeEntry({ id, record, pendingEdits }: DiaryEntry): string {
  const isSyncPending = pendingEdits.length > 0;
  return JSON.stringify({ id, isSyncPending, edits: isSyncPending ? pendingEdits : undefined, record });
}

/** Returns JSON Lines: a header, then one entry per line, so that a corrupt line affects no other. */
export function serializeShard(entries: readonly DiaryEntry[]): string {
  const header = JSON.stringify({ formatVersion: DEVICE_FORMAT_VERSION, entryCount: entries.length });
  return [header, ...entries.map(serializeEntry)].join('\n');
}

function parseEntry(collection: CollectionName, line: string): DiaryEntry | null {
  const { data } = lineSchema.safeParse(parseJson(line));
  if (!data || data.isSyncPending !== (data.edits !== undefined)) return null;
  const record = data.record === null ? null : parseRecord(collection, data.id, data.record);
  if (record === null && data.record !== null) return null;
  return { collection, id: data.id, record, pendingEdits: data.edits ?? [] };
}

/** Returns the valid entries of a shard, and whether anything else was in it. Throws `NewerFormatError`. */
export function parseShard(collection: CollectionName, text: string): { entries: DiaryEntry[]; isCorrupt: boolean } {
  const [headerLine = '', ...lines] = text.split('\n');
  const header = headerSchema.safeParse(parseVersionedJson(headerLine)).data;
  const entries = lines.map((line) => parseEntry(collection, line)).filter((entry) => entry !== null);
  return { entries, isCorrupt: entries.length !== lines.length || entries.length !== header?.entryCount };
}
