import type { CollectionName, PagePositions, RecordReference } from '@gallwise/core';

export type RecordDocument = RecordReference & {
  /** Unique within the account, and assigned in commit order. */
  revision: number;
  /** Epoch milliseconds that order a restore. A tombstone has 0. */
  sortTime: number;
  /** Ids of the latest edits that were applied, oldest first. */
  editIds: string[];
  /** Null for a tombstone. Not trusted, because security rules cannot validate the items of a list. */
  record: unknown;
};

export type RecordUpdate<Result> = { documents: RecordDocument[]; headRevision: number; result: Result };

/** One account's records on the server. */
export type RecordStore = {
  /** Reads the head revision and `references`, and stores what `update` returns, in one serializable transaction. */
  updateDocuments: <Result>(
    references: RecordReference[],
    update: (headRevision: number, documents: (RecordDocument | undefined)[]) => RecordUpdate<Result>,
  ) => Promise<Result>;
  getHeadRevision: () => Promise<number>;
  /** Returns the documents with `afterRevision < revision <= lastRevision`, in any order. */
  listByRevision: (afterRevision: number, lastRevision: number) => Promise<RecordDocument[]>;
  /** Returns up to `limit` documents that follow `after`, by descending `sortTime` and id. */
  listNewest: (
    collection: CollectionName,
    after: PagePositions[CollectionName],
    limit: number,
  ) => Promise<RecordDocument[]>;
  countDocuments: () => Promise<number>;
};
