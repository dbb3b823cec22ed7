import { getRecordKey, type CollectionName, type RecordReference } from '@gallwise/core';
import type { DiaryStorage } from './DiaryStorage';
import { formatShardName, getShardMonth, type ShardAddress } from './shardAddress';
import { serializeEntry, serializeShard, type DiaryEntry } from './shardFormat';

/** A shard takes new entries up to this length in UTF-16 code units, which bounds the cost of a save. */
const TARGET_SHARD_LENGTH = 64_000;
/** Edits may grow a shard to this length. At 3 bytes per code unit it stays under Android's 2 MB value limit. */
const MAX_SHARD_LENGTH = 600_000;

type Shard = ShardAddress & { entries: Map<string, DiaryEntry>; length: number };
export type EntryListener = (entry: DiaryEntry, previous: DiaryEntry | undefined) => void;

function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/**
 * The loaded shards. Memory changes only after the storage write has succeeded. Callers serialize the async methods.
 *
 * An entry always changes in the shard that holds it, in one write. A move to another shard is a separate step that
 * copies the entry unchanged and then removes the original, so an interruption leaves two equal copies. The copy that
 * loads first takes all later changes; the other is dropped when its shard loads.
 */
export class ShardTable {
  private readonly shardsByRecordKey = new Map<string, Shard>();
  private readonly shardsByMonth = new Map<string, Shard[]>();
  /** Shards whose stored value holds more than `entries`: a duplicate or a corrupt line. */
  private readonly staleShards = new Set<Shard>();
  private readonly misplacedEntries = new Map<string, DiaryEntry>();
  private reservedNames = new Set<string>();

  constructor(
    private readonly storage: DiaryStorage,
    private readonly onEntryChange: EntryListener,
  ) {}

  /** Prevents a new shard from taking any of `names`, which exist in storage. */
  reserveNames(names: readonly string[]): void {
    this.reservedNames = new Set(names);
  }

  getEntry(reference: RecordReference): DiaryEntry | undefined {
    return this.shardsByRecordKey.get(getRecordKey(reference))?.entries.get(reference.id);
  }

  listEntries(): DiaryEntry[] {
    return [...this.shardsByMonth.values()].flat().flatMap((shard) => [...shard.entries.values()]);
  }

  addLoadedShard(address: ShardAddress, entries: readonly DiaryEntry[], length: number, isCorrupt: boolean): void {
    const shard = this.registerShard(address);
    shard.length = length;
    for (const entry of entries) {
      if (this.getEntry(entry)) continue;
      this.assignEntry(shard, entry);
      this.onEntryChange(entry, undefined);
    }
    if (isCorrupt || shard.entries.size !== entries.length) this.staleShards.add(shard);
  }

  /** Stores `entries`, one write per shard. A new entry goes to the month that `selectMonth` returns. */
  async writeEntries(entries: readonly DiaryEntry[], selectMonth: (entry: DiaryEntry) => string): Promise<void> {
    await this.rewriteStaleShards();
    const changesByShard = new Map<Shard, DiaryEntry[]>();
    const plannedLengths = new Map<Shard, number>();
    for (const entry of entries) {
      let shard = this.shardsByRecordKey.get(getRecordKey(entry));
      const previous = shard?.entries.get(entry.id);
      if (shard && previous) {
        const growth = serializeEntry(entry).length - serializeEntry(previous).length;
        const plannedLength = (plannedLengths.get(shard) ?? shard.length) + Math.max(growth, 0);
        if (plannedLength <= MAX_SHARD_LENGTH) {
          plannedLengths.set(shard, plannedLength);
        } else {
          shard = this.allocateShard(entry, shard.month, plannedLengths);
          await this.moveEntry(previous, shard);
        }
      } else {
        shard = this.allocateShard(entry, selectMonth(entry), plannedLengths);
      }
      appendToGroup(changesByShard, shard, entry);
    }

    for (const [shard, changedEntries] of changesByShard) {
      await this.writeShard(shard, changedEntries);
      for (const entry of changedEntries) {
        const previous = shard.entries.get(entry.id);
        this.assignEntry(shard, entry);
        this.onEntryChange(entry, previous);
      }
    }
  }

  /** Drops duplicates and moves one entry to the month of its record. Returns whether more entries need a move. */
  async compactShards(): Promise<boolean> {
    await this.rewriteStaleShards();
    const [entry] = this.misplacedEntries.values();
    if (entry) await this.moveEntry(entry, this.allocateShard(entry, getShardMonth(entry), new Map()));
    return this.misplacedEntries.size > 0;
  }

  private async moveEntry(entry: DiaryEntry, target: Shard): Promise<void> {
    const source = this.shardsByRecordKey.get(getRecordKey(entry));
    if (!source || source === target) return;
    await this.writeShard(target, [entry]);
    this.assignEntry(target, entry);
    source.entries.delete(entry.id);
    this.staleShards.add(source);
    await this.rewriteStaleShards();
  }

  private async rewriteStaleShards(): Promise<void> {
    for (const shard of this.staleShards) {
      await this.writeShard(shard, []);
      this.staleShards.delete(shard);
    }
  }

  private async writeShard(shard: Shard, changedEntries: readonly DiaryEntry[]): Promise<void> {
    const entries = new Map(shard.entries);
    for (const entry of changedEntries) entries.set(entry.id, entry);
    const text = serializeShard([...entries.values()]);
    if (entries.size === 0) await this.storage.removeValue(formatShardName(shard));
    else await this.storage.writeValue(formatShardName(shard), text);
    shard.length = text.length;
  }

  private assignEntry(shard: Shard, entry: DiaryEntry): void {
    const key = getRecordKey(entry);
    shard.entries.set(entry.id, entry);
    this.shardsByRecordKey.set(key, shard);
    if (entry.record && getShardMonth(entry) !== shard.month) this.misplacedEntries.set(key, entry);
    else this.misplacedEntries.delete(key);
  }

  /** Returns a shard of `month` with room for `entry`, and adds the entry's length to `plannedLengths`. */
  private allocateShard(entry: DiaryEntry, month: string, plannedLengths: Map<Shard, number>): Shard {
    const lineLength = serializeEntry(entry).length + 1;
    const getPlannedLength = (shard: Shard): number => (plannedLengths.get(shard) ?? shard.length) + lineLength;
    const shard =
      this.shardsByMonth
        .get(`${entry.collection}/${month}`)
        ?.find((candidate) => getPlannedLength(candidate) <= TARGET_SHARD_LENGTH) ??
      this.createShard(entry.collection, month);
    plannedLengths.set(shard, getPlannedLength(shard));
    return shard;
  }

  private createShard(collection: CollectionName, month: string): Shard {
    const address = { collection, month, part: 0 };
    while (this.reservedNames.has(formatShardName(address))) address.part += 1;
    this.reservedNames.add(formatShardName(address));
    return this.registerShard(address);
  }

  private registerShard(address: ShardAddress): Shard {
    const shard: Shard = { ...address, entries: new Map(), length: 0 };
    appendToGroup(this.shardsByMonth, `${address.collection}/${address.month}`, shard);
    return shard;
  }
}
