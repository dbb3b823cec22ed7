import { pagePositionsSchema } from '@gallwise/core';
import { z } from 'zod';
import type { DiaryStorage } from './DiaryStorage';
import { DEVICE_FORMAT_VERSION, parseVersionedJson } from './shardFormat';

const CHECKPOINT_NAME = 'checkpoint';

const checkpointSchema = z.object({
  formatVersion: z.literal(DEVICE_FORMAT_VERSION),
  /** The last server revision that is in the shards. Null requests a restore. */
  cursor: z.int().min(0).nullable(),
  restore: z.object({ positions: pagePositionsSchema, loadedCount: z.int(), totalCount: z.int() }).nullable(),
  /** Shards whose read failed. They stay in place, and a restore has replaced their confirmed entries. */
  unreadableShardNames: z.array(z.string()),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const INITIAL_CHECKPOINT: Checkpoint = {
  formatVersion: DEVICE_FORMAT_VERSION,
  cursor: null,
  restore: null,
  unreadableShardNames: [],
};

/** A missing, unreadable or corrupt checkpoint reads as `INITIAL_CHECKPOINT`. Throws `NewerFormatError`. */
export async function readCheckpoint(storage: DiaryStorage): Promise<Checkpoint> {
  const text = await storage.readValue(CHECKPOINT_NAME);
  return checkpointSchema.safeParse(parseVersionedJson(text ?? '')).data ?? INITIAL_CHECKPOINT;
}

export function writeCheckpoint(storage: DiaryStorage, checkpoint: Checkpoint): Promise<void> {
  return storage.writeValue(CHECKPOINT_NAME, JSON.stringify(checkpoint));
}
