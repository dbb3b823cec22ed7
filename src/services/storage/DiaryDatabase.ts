import { COLLECTION_NAMES, getRecordKey, type CollectionName, type RecordReference } from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import { INITIAL_CHECKPOINT, readCheckpoint, writeCheckpoint, type Checkpoint } from './checkpoint';
import type { DiaryStorage } from './DiaryStorage';
import { formatShardName, getShardMonth, parseShardName, type ShardAddress } from './shardAddress';
import { NewerFormatError, parseShard, type DiaryEntry } from './shardFormat';
import { ShardLoadQueue } from './ShardLoadQueue';
import { ShardTable, type EntryListener } from './ShardTable';
import { createTimeSlicer } from './timeSlicer';

const WRITE_BATCH_SIZE = 50;
/** Meals that fill Home and the first screens of History. */
const RECENT_MEAL_COUNT = 20;
const BACKGROUND_LOAD_ORDER: readonly CollectionName[] = ['products', 'recipes', 'attacks', 'meals'];

/** One user's diary on the device. Operations run one at a time; a save waits for one month's load at most. */
export class DiaryDatabase {
  /** Entries with unconfirmed edits, by record key. */
  readonly pendingEntries = new Map<string, DiaryEntry>();
  checkpoint = INITIAL_CHECKPOINT;

  private readonly table: ShardTable;
  private readonly oldestLoadedMonths = new Map<CollectionName, string>();
  private loadQueue: ShardLoadQueue | null = null;
  private mealCount = 0;
  private isRecentLoaded = false;
  private isFullyLoaded = false;
  private formatError: NewerFormatError | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: DiaryStorage,
    onEntryChange: EntryListener,
  ) {
    this.table = new ShardTable(storage, (entry, previous) => {
      if (entry.pendingEdits.length > 0) this.pendingEntries.set(getRecordKey(entry), entry);
      else if (previous) this.pendingEntries.delete(getRecordKey(entry));
      if (entry.collection === 'meals' && entry.record && !previous) this.mealCount += 1;
      onEntryChange(entry, previous);
    });
  }

  getEntry(reference: RecordReference): DiaryEntry | undefined {
    return this.table.getEntry(reference);
  }

  listEntries(): DiaryEntry[] {
    return this.table.listEntries();
  }

  /** Loads the profile, the triggers and the newest months. A call after a failure resumes the load. */
  loadRecent(): Promise<void> {
    return this.runExclusive(() => this.loadRecentShards());
  }

  /** Loads all other shards in time slices. A call after a failure resumes the load. */
  async loadRemaining(): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    for (const collection of BACKGROUND_LOAD_ORDER) {
      while (this.loadQueue?.peekShard(collection)) {
        await this.runExclusive(() => this.loadNextMonth(collection, yieldIfDue));
      }
    }
    this.isFullyLoaded = true;
    await this.runExclusive(() => this.recoverUnreadableShards());
    this.scheduleCompaction();
  }

  /**
   * Stores the entries that `createEntries` returns for each batch of `inputs`. No other operation runs between that
   * call and its write; other operations and frames run between batches.
   */
  async updateEntries<Input>(inputs: readonly Input[], createEntries: (batch: Input[]) => DiaryEntry[]): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    for (let index = 0; index < inputs.length; index += WRITE_BATCH_SIZE) {
      if (index > 0) await yieldIfDue();
      await this.runExclusive(async () => {
        await this.loadRecentShards();
        const entries = createEntries(inputs.slice(index, index + WRITE_BATCH_SIZE));
        await this.table.writeEntries(entries, (entry) => this.selectMonth(entry));
      });
      this.scheduleCompaction();
    }
  }

  async updateCheckpoint(update: Partial<Checkpoint>): Promise<void> {
    const checkpoint = { ...this.checkpoint, ...update };
    await writeCheckpoint(this.storage, checkpoint);
    this.checkpoint = checkpoint;
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(() => (this.formatError ? Promise.reject(this.formatError) : operation()));
    this.lastOperation = result.catch((error: unknown) => {
      if (error instanceof NewerFormatError) this.formatError = error;
    });
    return result;
  }

  /** An entry whose month is not loaded goes to the oldest loaded month, from which compaction moves it. */
  private selectMonth(entry: DiaryEntry): string {
    const month = getShardMonth(entry);
    const nextShard = this.loadQueue?.peekShard(entry.collection);
    return nextShard && month <= nextShard.month ? (this.oldestLoadedMonths.get(entry.collection) ?? month) : month;
  }

  private scheduleCompaction(): void {
    // A move before the full load could put an entry behind an outdated duplicate in the load order.
    if (!this.isFullyLoaded) return;
    this.runExclusive(() => this.table.compactShards()).then(
      (hasMoreWork) => hasMoreWork && this.scheduleCompaction(),
      // Every entry is still stored, and the next write compacts again.
      () => undefined,
    );
  }

  private async loadRecentShards(): Promise<void> {
    if (this.isRecentLoaded) return;
    if (!this.loadQueue) {
      const [names, checkpoint] = await Promise.all([this.storage.listNames(), readCheckpoint(this.storage)]);
      this.checkpoint = checkpoint;
      this.table.reserveNames([...names, ...checkpoint.unreadableShardNames]);
      this.loadQueue = new ShardLoadQueue(names.filter((name) => !checkpoint.unreadableShardNames.includes(name)));
    }
    for (const collection of COLLECTION_NAMES) await this.loadNextMonth(collection);
    while (this.mealCount < RECENT_MEAL_COUNT && this.loadQueue.peekShard('meals')) await this.loadNextMonth('meals');
    const oldestMealMonth = this.oldestLoadedMonths.get('meals');
    while (oldestMealMonth && (this.loadQueue.peekShard('attacks')?.month ?? '') >= oldestMealMonth) {
      await this.loadNextMonth('attacks');
    }
    this.isRecentLoaded = true;
  }

  private async loadNextMonth(collection: CollectionName, yieldIfDue?: () => Promise<void>): Promise<void> {
    let address = this.loadQueue?.peekShard(collection);
    if (!address) return;
    const { month } = address;
    while (address?.month === month) {
      await this.loadShard(address);
      this.loadQueue?.removeShard(collection);
      address = this.loadQueue?.peekShard(collection);
      await yieldIfDue?.();
    }
    this.oldestLoadedMonths.set(collection, month);
  }

  private async loadShard(address: ShardAddress): Promise<void> {
    const name = formatShardName(address);
    const text = await this.storage.readValue(name);
    if (text === undefined) {
      const unreadableShardNames = [...this.checkpoint.unreadableShardNames, name];
      await this.updateCheckpoint({ cursor: null, restore: null, unreadableShardNames });
    } else if (text !== null) {
      const { entries, isCorrupt } = await this.parseOrQuarantineShard(address, text);
      this.table.addLoadedShard(address, entries, text.length, isCorrupt);
    }
  }

  /** Parses a shard. If it is corrupt, its text is quarantined and a restore is requested before anything replaces it. */
  private async parseOrQuarantineShard(address: ShardAddress, text: string): Promise<ReturnType<typeof parseShard>> {
    const shard = parseShard(address.collection, text);
    if (shard.isCorrupt) {
      await this.storage.writeValue(`quarantine/${formatShardName(address)}/${createUuid()}`, text);
      await this.updateCheckpoint({ cursor: null, restore: null });
    }
    return shard;
  }

  /** Takes the unsent entries from each shard that has become readable again, and removes the shard. */
  private async recoverUnreadableShards(): Promise<void> {
    for (const name of this.checkpoint.unreadableShardNames) {
      const address = parseShardName(name);
      const text = await this.storage.readValue(name);
      if (!address || text === undefined) continue;
      const storedEntries = text === null ? [] : (await this.parseOrQuarantineShard(address, text)).entries;
      const entries = storedEntries.filter((entry) =>
        entry.pendingEdits.length > 0 ? !this.pendingEntries.has(getRecordKey(entry)) : !this.getEntry(entry),
      );
      await this.table.writeEntries(entries, getShardMonth);
      await this.storage.removeValue(name);
      await this.updateCheckpoint({
        unreadableShardNames: this.checkpoint.unreadableShardNames.filter((candidate) => candidate !== name),
      });
    }
  }
}
