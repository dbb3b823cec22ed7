import { getApiFailureCode, type ApiClient } from '../api/ApiClient';
import type { DiaryDatabase } from '../storage/DiaryDatabase';
import type { DiaryEntry } from '../storage/shardFormat';
import { exchangeRecords, selectChanges } from './syncExchange';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed';

type SyncEngineOptions = {
  database: DiaryDatabase;
  api: ApiClient;
  signal: AbortSignal;
  /** Resolves once every shard is loaded; a received record may belong to any of them. */
  loadDatabase: () => Promise<void>;
  onProgress: () => void;
};

/** Runs one request at a time until device and server agree, and retries a failure with exponential backoff. */
export class SyncEngine {
  phase: SyncPhase = 'syncing';
  /** True once this session has received every change that the server had at some moment. */
  hasCaughtUp = false;

  /** An edit replaces the entry object, which makes the record eligible again. */
  private readonly rejectedEntries = new Set<DiaryEntry>();
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SyncEngineOptions) {
    options.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  countRejectedEntries(): number {
    return [...this.rejectedEntries].filter((entry) => this.options.database.getEntry(entry) === entry).length;
  }

  /** Resolves after a run whose last request started after this call. Never rejects. */
  requestSync(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runRequestedSyncs());
    return this.activeRun;
  }

  /** Like `requestSync`, and also resets the backoff and sends rejected records again. */
  restartSync(): Promise<void> {
    this.failureCount = 0;
    this.rejectedEntries.clear();
    this.setPhase('syncing');
    return this.requestSync();
  }

  private async runRequestedSyncs(): Promise<void> {
    while (this.isRunRequested && !this.options.signal.aborted) {
      clearTimeout(this.retryTimer);
      // A failure stays visible during automatic retries, so that its notice does not flicker.
      if (this.phase === 'idle') this.setPhase('syncing');
      try {
        this.isRunRequested = false;
        await this.options.loadDatabase();
        await this.exchangeUntilSettled();
        this.failureCount = 0;
        this.setPhase('idle');
      } catch (error) {
        this.scheduleRetry();
        this.setPhase(getApiFailureCode(error) === 'offline' ? 'offline' : 'failed');
      }
    }
    this.activeRun = null;
  }

  private async exchangeUntilSettled(): Promise<void> {
    const { database, signal } = this.options;
    let entries = selectChanges(database, this.rejectedEntries);
    while (!signal.aborted) {
      this.isRunRequested = false;
      const { rejectedEntries, hasMoreChanges } = await exchangeRecords(this.options, entries);
      for (const entry of rejectedEntries) this.rejectedEntries.add(entry);
      this.hasCaughtUp ||= !hasMoreChanges;
      entries = selectChanges(database, this.rejectedEntries);
      if (entries.length === 0 && !hasMoreChanges && !database.checkpoint.restore) return;
      this.setPhase('syncing');
    }
  }

  private scheduleRetry(): void {
    if (this.options.signal.aborted) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter keeps the devices that one outage affected from returning together.
    this.retryTimer = setTimeout(() => void this.requestSync(), delayMs * (0.75 + Math.random() / 4));
  }

  private setPhase(phase: SyncPhase): void {
    this.phase = phase;
    this.options.onProgress();
  }
}
