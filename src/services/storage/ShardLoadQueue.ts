import { COLLECTION_NAMES, type CollectionName } from '@gallwise/core';
import { parseShardName, type ShardAddress } from './shardAddress';

/** The shards that are not loaded yet. Each collection yields its months newest first, in the same order at every start. */
export class ShardLoadQueue {
  /** Ascending, and parsed on demand, so that the start does not slow down with the number of shards. */
  private readonly namesByCollection = new Map<CollectionName, string[]>();

  constructor(names: readonly string[]) {
    const sortedNames = [...names].sort();
    for (const collection of COLLECTION_NAMES) {
      const prefix = `shards/${collection}/`;
      this.namesByCollection.set(
        collection,
        sortedNames.filter((name) => name.startsWith(prefix)),
      );
    }
  }

  peekShard(collection: CollectionName): ShardAddress | null {
    const names = this.namesByCollection.get(collection) ?? [];
    for (let name = names.at(-1); name !== undefined; name = names.at(-1)) {
      const address = parseShardName(name);
      if (address) return address;
      names.pop();
    }
    return null;
  }

  removeShard(collection: CollectionName): void {
    this.namesByCollection.get(collection)?.pop();
  }
}
