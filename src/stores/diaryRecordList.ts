import { getSortTimestamp, type DiaryRecord } from '@gallwise/core';

/** Up to this many changes are spliced in by binary search; more are merged in one pass. */
const MAX_SPLICE_COUNT = 8;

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

/** The records of one collection, newest first. Changes are buffered until `getRecords`. */
export class DiaryRecordList {
  private items: SortItem[] = [];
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
    const changeCount = this.addedRecords.size + this.removedRecords.size;
    if (changeCount === 0) return this.records;
    this.records = changeCount <= MAX_SPLICE_COUNT ? this.spliceChanges() : this.mergeChanges();
    this.addedRecords.clear();
    this.removedRecords.clear();
    return this.records;
  }

  private spliceChanges(): DiaryRecord[] {
    const records = this.records.slice();
    for (const record of this.removedRecords) {
      const index = this.findIndex(createSortItem(record));
      this.items.splice(index, 1);
      records.splice(index, 1);
    }
    for (const record of this.addedRecords) {
      const item = createSortItem(record);
      const index = this.findIndex(item);
      this.items.splice(index, 0, item);
      records.splice(index, 0, record);
    }
    return records;
  }

  private mergeChanges(): DiaryRecord[] {
    const addedItems = Array.from(this.addedRecords, createSortItem).sort(compareItems);
    const items: SortItem[] = [];
    let addedIndex = 0;
    for (const item of this.items) {
      if (this.removedRecords.has(item.record)) continue;
      for (let added = addedItems[addedIndex]; added && compareItems(added, item) < 0; added = addedItems[addedIndex]) {
        items.push(added);
        addedIndex += 1;
      }
      items.push(item);
    }
    this.items = items.concat(addedItems.slice(addedIndex));
    return this.items.map(({ record }) => record);
  }

  /** Returns the index of the first item that does not precede `item`. */
  private findIndex(item: SortItem): number {
    let low = 0;
    let high = this.items.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const candidate = this.items[middle];
      if (candidate && compareItems(candidate, item) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
