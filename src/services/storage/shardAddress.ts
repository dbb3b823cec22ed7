import { COLLECTION_NAMES, getSortTimestamp, type CollectionName } from '@gallwise/core';
import type { DiaryEntry } from './shardFormat';

/** A month holds as many parts as its entries need. */
export type ShardAddress = { collection: CollectionName; month: string; part: number };

/** Month of the collections that are always loaded whole, and of tombstones of records that this device never held. */
const UNDATED_MONTH = '0000-00';
const UNDATED_COLLECTIONS: readonly CollectionName[] = ['profile', 'triggers', 'dismissals'];
const SHARD_NAME_PATTERN = /^shards\/(\w+)\/(\d{4}-\d{2})\/(\d+)$/;

export function getShardMonth({ collection, record }: DiaryEntry): string {
  return record === null || UNDATED_COLLECTIONS.includes(collection)
    ? UNDATED_MONTH
    : getSortTimestamp(record).slice(0, UNDATED_MONTH.length);
}

export function formatShardName({ collection, month, part }: ShardAddress): string {
  return `shards/${collection}/${month}/${part}`;
}

export function parseShardName(name: string): ShardAddress | null {
  const match = SHARD_NAME_PATTERN.exec(name);
  const collection = COLLECTION_NAMES.find((candidate) => candidate === match?.[1]);
  return collection && match?.[2] ? { collection, month: match[2], part: Number(match[3]) } : null;
}
