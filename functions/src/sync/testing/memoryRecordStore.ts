import { getRecordKey } from '@gallwise/core';
import type { RecordDocument, RecordStore } from '../RecordStore';

type Position = Pick<RecordDocument, 'sortTime' | 'id'>;

const compareNewestFirst = (left: Position, right: Position) =>
  right.sortTime - left.sortTime || Number(left.id < right.id) - Number(left.id > right.id);

/** A `RecordStore` in memory. `beforeOperation` runs before each operation, so a test can interleave requests. */
export function createMemoryRecordStore(beforeOperation: () => Promise<void> = async () => undefined) {
  const documents = new Map<string, RecordDocument>();
  const state = { documents, headRevision: 0, readCount: 0 };

  function countReads(list: RecordDocument[]) {
    state.readCount += Math.max(list.length, 1);
    return list;
  }

  const store: RecordStore = {
    async updateDocuments(references, update) {
      await beforeOperation();
      state.readCount += references.length + 1;
      const outcome = update(
        state.headRevision,
        references.map((reference) => documents.get(getRecordKey(reference))),
      );
      for (const document of outcome.documents) documents.set(getRecordKey(document), document);
      state.headRevision = outcome.headRevision;
      return outcome.result;
    },
    async getHeadRevision() {
      await beforeOperation();
      state.readCount += 1;
      return state.headRevision;
    },
    async listByRevision(afterRevision, lastRevision) {
      await beforeOperation();
      return countReads(
        [...documents.values()].filter(({ revision }) => revision > afterRevision && revision <= lastRevision),
      );
    },
    async listNewest(collection, after, limit) {
      await beforeOperation();
      return countReads(
        [...documents.values()]
          .filter((document) => document.collection === collection)
          .filter((document) => !after || compareNewestFirst(after, document) < 0)
          .sort(compareNewestFirst)
          .slice(0, limit),
      );
    },
    async countDocuments() {
      await beforeOperation();
      return documents.size;
    },
  };
  return Object.assign(state, store);
}
