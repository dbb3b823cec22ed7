import {
  COLLECTION_NAMES,
  parseRecord,
  type DiaryRecord,
  type PagePositions,
  type RecordReference,
} from '@gallwise/core';
import type { RecordDocument, RecordStore } from './RecordStore';

export type PageSizes = {
  /** Meals on the first page of a restore, which the user waits for. */
  firstMealCount: number;
  documentCount: number;
};

export const DEFAULT_PAGE_SIZES: PageSizes = { firstMealCount: 100, documentCount: 1000 };

/** A list ends with the record that takes it past this JSON length, which keeps every reply under 32 MB. */
const TARGET_LIST_LENGTH = 1_000_000;

type Snapshot = RecordReference & { record: DiaryRecord | null };

/** Returns undefined for a document with an invalid record, which sync treats as absent. */
export function createSnapshot({ collection, id, record }: RecordDocument): Snapshot | undefined {
  if (record === null) return { collection, id, record };
  const validRecord = parseRecord(collection, id, record);
  return validRecord ? { collection, id, record: validRecord } : undefined;
}

function createSnapshots(documents: readonly RecordDocument[]): Snapshot[] {
  return documents.flatMap((document) => createSnapshot(document) ?? []);
}

function truncateDocuments(documents: RecordDocument[]): RecordDocument[] {
  let length = 0;
  const lastIndex = documents.findIndex(({ record }) => (length += JSON.stringify(record).length) > TARGET_LIST_LENGTH);
  return lastIndex === -1 ? documents : documents.slice(0, lastIndex + 1);
}

/** Reads the changes after `cursor`. Every revision up to `headRevision` is committed, so none can appear later. */
export async function readChangePage(
  store: RecordStore,
  cursor: number,
  headRevision: number,
  pageSizes: PageSizes,
): Promise<{ changed: Snapshot[]; cursor: number }> {
  const lastRevision = Math.min(cursor + pageSizes.documentCount, headRevision);
  if (lastRevision <= cursor) return { changed: [], cursor };
  const documents = await store.listByRevision(cursor, lastRevision);
  const page = truncateDocuments(documents.sort((left, right) => left.revision - right.revision));
  const nextDocument = documents[page.length];
  return { changed: createSnapshots(page), cursor: nextDocument ? nextDocument.revision - 1 : lastRevision };
}

/** Reads the next records of each collection in `positions`, newest first; without `positions`, the first of all. */
export async function readRecordPage(
  store: RecordStore,
  positions: PagePositions | undefined,
  pageSizes = DEFAULT_PAGE_SIZES,
): Promise<{ records: Snapshot[]; nextPositions?: PagePositions }> {
  const nextPositions: PagePositions = {};
  const pages = await Promise.all(
    COLLECTION_NAMES.filter((collection) => !positions || positions[collection]).map(async (collection) => {
      const limit = !positions && collection === 'meals' ? pageSizes.firstMealCount : pageSizes.documentCount;
      const documents = await store.listNewest(collection, positions?.[collection], limit);
      const page = truncateDocuments(documents);
      const lastDocument = page.at(-1);
      if (lastDocument && (documents.length === limit || page.length < documents.length)) {
        nextPositions[collection] = { sortTime: lastDocument.sortTime, id: lastDocument.id };
      }
      return page;
    }),
  );
  const records = createSnapshots(pages.flat());
  return Object.keys(nextPositions).length > 0 ? { records, nextPositions } : { records };
}
