import { getSortTimestamp, type DiaryRecord } from '@gallwise/core';

/** `concat` copies in bulk and is much faster than `flat`, but its arguments must fit on the stack. */
const MAX_CONCAT_ARGUMENT_COUNT = 1000;

type SortItem = { time: number; record: DiaryRecord };

function createSortItem(record: DiaryRecord): SortItem {
  return { time: Date.parse(getSortTimestamp(record)), record };
}

/** Newest first. Ties fall to the creation time and then the id, so that every device shows one order. */
function compareItems(left: SortItem, right: SortItem): number {
  return (
    right.time - left.time ||
    Date.parse(right.record.createdAt) - Date.parse(left.record.createdAt) ||
    Number(left.record.id < right.record.id) - Number(left.record.id > right.record.id)
  );
}

/** Returns the index, from `startIndex` on, of the first record that does not precede `item`. */
function findInsertionIndex(records: readonly DiaryRecord[], item: SortItem, startIndex: number): number {
  let low = startIndex;
  let high = records.length;
  // The first probe is at `startIndex`, because added records are usually consecutive.
  for (let probe = low; low < high; probe = (low + high) >>> 1) {
    if (compareItems(createSortItem(records[probe]!), item) < 0) low = probe + 1;
    else high = probe;
  }
  return low;
}

function insertSorted(records: readonly DiaryRecord[], addedRecords: Iterable<DiaryRecord>): DiaryRecord[] {
  let addedSegment: DiaryRecord[] = [];
  const segments: (readonly DiaryRecord[])[] = [addedSegment];
  let copiedCount = 0;
  for (const item of Array.from(addedRecords, createSortItem).sort(compareItems)) {
    const index = findInsertionIndex(records, item, copiedCount);
    if (index > copiedCount) {
      addedSegment = [];
      segments.push(records.slice(copiedCount, index), addedSegment);
      copiedCount = index;
    }
    addedSegment.push(item.record);
  }
  segments.push(copiedCount === 0 ? records : records.slice(copiedCount));
  return segments.length <= MAX_CONCAT_ARGUMENT_COUNT ? ([] as DiaryRecord[]).concat(...segments) : segments.flat();
}

/** The records of one collection, newest first. Changes are buffered until `getRecords`. */
export class DiaryRecordList {
  private records: readonly DiaryRecord[] = [];
  private readonly addedRecords = new Set<DiaryRecord>();
  private readonly removedRecords = new Set<DiaryRecord>();

  replaceRecord(previous: DiaryRecord | null, next: DiaryRecord | null): void {
    if (previous === next) return;
    if (previous && !this.addedRecords.delete(previous)) this.removedRecords.add(previous);
    if (next) this.addedRecords.add(next);
  }

  /** Returns the same array until the content changes. */
  getRecords(): readonly DiaryRecord[] {
    if (this.removedRecords.size > 0) this.records = this.records.filter((record) => !this.removedRecords.has(record));
    if (this.addedRecords.size > 0) this.records = insertSorted(this.records, this.addedRecords);
    this.addedRecords.clear();
    this.removedRecords.clear();
    return this.records;
  }
}
