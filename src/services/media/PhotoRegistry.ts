import { idSchema, photoKeySchema } from '@gallwise/core';
import { z } from 'zod';
import { getUserKeyPrefix, type KeyValueStorage } from '../storage/KeyValueStorage';
import { createStoredValue } from '../storage/storedValue';
import type { PhotoFileStore } from './PhotoFileStore';

const photoEntrySchema = z.discriminatedUnion('state', [
  /** Belongs to no meal yet. Every scan of it repeats `requestId`, so it is charged once at most. */
  z.object({ state: z.literal('unsaved'), requestId: idSchema, hasUpload: z.boolean(), mayBeCharged: z.boolean() }),
  /** Belongs to a saved meal. The device keeps the file until the server has both the meal and the photo. */
  z.object({ state: z.literal('attached'), mealId: idSchema }),
  /** Its meal was deleted or is unknown. It is discarded once the synced diary shows that no meal uses it. */
  z.object({ state: z.literal('detached'), mealId: idSchema.optional() }),
  z.object({ state: z.literal('discarded'), hasUpload: z.boolean() }),
]);
export type PhotoEntry = z.infer<typeof photoEntrySchema>;

type PhotoRegistryOptions = {
  userId: string;
  storage: KeyValueStorage;
  photoFiles: PhotoFileStore;
  signal: AbortSignal;
  onChange: () => void;
  onError: (error: unknown) => void;
};

/** The durable state of each photo that still needs work on this device. */
export class PhotoRegistry {
  /** By photo key, oldest first. Complete once `loaded` has resolved. */
  readonly entries = new Map<string, PhotoEntry>();
  /** Never rejects. */
  readonly loaded: Promise<void>;
  private readonly storedEntries;

  constructor(private readonly options: PhotoRegistryOptions) {
    const schema = z.array(z.tuple([photoKeySchema, photoEntrySchema]));
    this.storedEntries = createStoredValue(options.storage, `${getUserKeyPrefix(options.userId)}photos`, schema);
    this.loaded = this.loadEntries().catch(options.onError).then(options.onChange);
  }

  /** Sets or, with null, removes an entry. If the write fails, the entry holds in memory and the next write stores it. */
  async setEntry(photoKey: string, entry: PhotoEntry | null): Promise<void> {
    if (this.options.signal.aborted) return;
    if (entry) this.entries.set(photoKey, entry);
    else this.entries.delete(photoKey);
    this.options.onChange();
    await this.storedEntries.write([...this.entries]).catch(this.options.onError);
  }

  private async loadEntries(): Promise<void> {
    for (const [photoKey, entry] of (await this.storedEntries.read()) ?? []) this.entries.set(photoKey, entry);
    // A kill between a file operation and its entry's write leaves one without the other.
    const fileKeys = new Set(await this.options.photoFiles.listPhotoKeys(this.options.userId));
    for (const [photoKey, entry] of this.entries) {
      if (!fileKeys.delete(photoKey) && entry.state === 'unsaved') this.entries.set(photoKey, { state: 'detached' });
    }
    for (const photoKey of fileKeys) this.entries.set(photoKey, { state: 'detached' });
  }
}
