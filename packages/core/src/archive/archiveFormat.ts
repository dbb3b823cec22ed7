import type { CollectionName, DiaryRecord } from '../schemas';
import { COLLECTION_NAMES } from '../sync';

export const ARCHIVE_FORMAT = 'gallwise-export';
export const ARCHIVE_FORMAT_VERSION = 1;
export const MAX_ARCHIVE_BYTE_COUNT = 100_000_000;

/** The archive field of each collection. `profile` holds one object or null; the others hold lists. */
export const ARCHIVE_SECTIONS = {
  profile: 'profile',
  triggers: 'knownTriggers',
  dismissals: 'triggerDismissals',
  meals: 'meals',
  attacks: 'attacks',
  products: 'products',
  recipes: 'savedRecipes',
} as const satisfies Record<CollectionName, string>;

export type DiaryRecordSet = { [Name in CollectionName]: readonly DiaryRecord<Name>[] };

/** `listRecords` must return records of the collection that it receives. */
export function createRecordSet(listRecords: (collection: CollectionName) => readonly DiaryRecord[]): DiaryRecordSet {
  return Object.fromEntries(
    COLLECTION_NAMES.map((collection) => [collection, listRecords(collection)]),
  ) as DiaryRecordSet;
}

export function countRecords(records: DiaryRecordSet): number {
  return COLLECTION_NAMES.reduce((count, collection) => count + records[collection].length, 0);
}
