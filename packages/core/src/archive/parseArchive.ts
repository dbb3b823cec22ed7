import { z } from 'zod';
import type { Task } from '../diary/task';
import { recordSchemas, timestampSchema, type CollectionName, type DiaryRecord } from '../schemas';
import { COLLECTION_NAMES, isRecordOversized } from '../sync';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_FORMAT_VERSION,
  ARCHIVE_SECTIONS,
  createRecordSet,
  MAX_ARCHIVE_BYTE_COUNT,
  type DiaryRecordSet,
} from './archiveFormat';

/** Validation costs more per record than the work that `TASK_BATCH_SIZE` is sized for. */
const VALIDATION_BATCH_SIZE = 16;

export type ArchiveFailure =
  | { cause: 'tooLarge' | 'empty' | 'notAnExport' | 'malformedJson' | 'newerVersion' }
  | { cause: 'invalidSection'; section: string }
  /** `recordNumber` counts from 1. `field` is a dotted path, and empty if the record as a whole is invalid. */
  | { cause: 'invalidRecord'; collection: CollectionName; recordNumber: number; field: string };

export type Archive = { exportedAt: string; records: DiaryRecordSet };

const identitySchema = z.looseObject({ format: z.literal(ARCHIVE_FORMAT) });
const learnedTriggerSchema = z.object({ source: z.literal('learned') });

function* parseSection(collection: CollectionName, value: unknown): Task<DiaryRecord[] | ArchiveFailure> {
  const items = collection === 'profile' && value !== undefined ? [value].filter((item) => item !== null) : value;
  if (!Array.isArray(items)) return { cause: 'invalidSection', section: ARCHIVE_SECTIONS[collection] };

  const recordsById = new Map<string, DiaryRecord>();
  for (const [index, item] of items.entries()) {
    if (collection === 'triggers' && learnedTriggerSchema.safeParse(item).success) continue;
    const { data, error } = recordSchemas[collection].safeParse(item);
    const failure = { cause: 'invalidRecord', collection, recordNumber: index + 1 } as const;
    if (error || isRecordOversized(data)) return { ...failure, field: error?.issues[0]?.path.join('.') ?? '' };
    if (recordsById.has(data.id)) return { ...failure, field: 'id' };
    recordsById.set(data.id, data);
    if (index % VALIDATION_BATCH_SIZE === 0) yield;
  }
  return [...recordsById.values()];
}

/** Reads the records of an export file. User ids, derived values, counters and the entitlement are ignored. */
export function* parseArchive(text: string): Task<Archive | ArchiveFailure> {
  if (text.length > MAX_ARCHIVE_BYTE_COUNT) return { cause: 'tooLarge' };
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { cause: 'empty' };

  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { cause: json.includes(ARCHIVE_FORMAT) ? 'malformedJson' : 'notAnExport' };
  }
  yield;

  const { data: archive } = identitySchema.safeParse(value);
  if (!archive) return { cause: 'notAnExport' };
  if (archive.formatVersion !== ARCHIVE_FORMAT_VERSION) {
    const isNewer = typeof archive.formatVersion === 'number' && archive.formatVersion > ARCHIVE_FORMAT_VERSION;
    return isNewer ? { cause: 'newerVersion' } : { cause: 'invalidSection', section: 'formatVersion' };
  }
  const { data: exportedAt } = timestampSchema.safeParse(archive.exportedAt);
  if (!exportedAt) return { cause: 'invalidSection', section: 'exportedAt' };

  const sections = new Map<CollectionName, DiaryRecord[]>();
  for (const collection of COLLECTION_NAMES) {
    const section = yield* parseSection(collection, archive[ARCHIVE_SECTIONS[collection]]);
    if ('cause' in section) return section;
    sections.set(collection, section);
  }
  return { exportedAt, records: createRecordSet((collection) => sections.get(collection) ?? []) };
}
