import { getUserKeyPrefix, type KeyValueStorage } from './KeyValueStorage';

/** One user's diary keys, by name. Every operation rejects once `signal` has aborted. */
export class DiaryStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly signal: AbortSignal,
  ) {
    this.prefix = `${getUserKeyPrefix(userId)}diary/`;
  }

  async listNames(): Promise<string[]> {
    const keys = await this.getOpenStorage().getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** Returns null for a missing key, and undefined if two reads fail. */
  async readValue(name: string): Promise<string | null | undefined> {
    const storage = this.getOpenStorage();
    const key = this.prefix + name;
    return storage
      .getItem(key)
      .catch(() => storage.getItem(key))
      .catch(() => undefined);
  }

  async writeValue(name: string, value: string): Promise<void> {
    await this.getOpenStorage().setItem(this.prefix + name, value);
  }

  async removeValue(name: string): Promise<void> {
    await this.getOpenStorage().removeItem(this.prefix + name);
  }

  private getOpenStorage(): KeyValueStorage {
    if (this.signal.aborted) throw new Error('Diary storage is closed because the session signal aborted');
    return this.storage;
  }
}
