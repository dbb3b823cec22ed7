import { ApiError, type ApiClient } from '@/services/api/ApiClient';
import { createMemoryStorage } from '@/services/storage/testing/memoryStorage';
import { createDiaryStore } from '@/stores/diaryStore';
import { createMemoryRecordStore, serveRequest } from './testDevice';

const USER_ID = 'user-1';
/** Small pages make restores and pulls span several requests. */
const PAGE_SIZES = { firstMealCount: 6, documentCount: 9 };

/**
 * Real diary stores and the real server logic, in which each storage operation, database operation, request and reply
 * waits in one queue until the test releases it. Needs Jest's fake timers with a real `setImmediate`.
 */
export function createSimulation(onStateChange) {
  const queuedTasks: (() => void)[] = [];
  const waitForRelease = () => new Promise<void>((resolve) => queuedTasks.push(resolve));
  const waitForever = () => new Promise<never>(() => undefined);
  const server = createMemoryRecordStore(waitForRelease);
  const requestLog: unknown[] = [];
  const faultCounts = { kill: 0, failWrite: 0, loseRequest: 0, loseReply: 0, replay: 0 };

  function consumeFault(device, fault: keyof typeof faultCounts) {
    if (device.faultCountdowns[fault] === undefined || device.faultCountdowns[fault]-- > 0) return false;
    delete device.faultCountdowns[fault];
    faultCounts[fault] += 1;
    return true;
  }

  function createStorage(device, signal: AbortSignal) {
    const wrapOperation =
      (operation, isWrite: boolean) =>
      async (...parameters) => {
        await waitForRelease();
        if (signal.aborted) return waitForever();
        if (isWrite && consumeFault(device, 'failWrite')) throw new Error('Disk full');
        const result = await operation(...parameters);
        if (isWrite && consumeFault(device, 'kill')) restartDevice(device);
        return signal.aborted ? waitForever() : result;
      };
    const { getItem, getAllKeys, setItem, removeItem, multiRemove } = device.storage;
    return {
      getItem: wrapOperation(getItem, false),
      getAllKeys: wrapOperation(getAllKeys, false),
      setItem: wrapOperation(setItem, true),
      removeItem: wrapOperation(removeItem, true),
      multiRemove: wrapOperation(multiRemove, true),
    };
  }

  /** Ends the device's process without any cleanup, and starts a new one on the same storage. */
  function restartDevice(device) {
    device.controller?.abort();
    const { signal } = (device.controller = new AbortController());
    const call = async (_name: string, request: unknown) => {
      requestLog.push(request);
      await waitForRelease();
      if (consumeFault(device, 'loseRequest')) throw new ApiError('offline', 'Request lost');
      const response = await serveRequest(server, USER_ID, 'syncRecords', request, PAGE_SIZES);
      await waitForRelease();
      if (consumeFault(device, 'loseReply')) throw new ApiError('timeout', 'Reply lost');
      return signal.aborted ? waitForever() : response;
    };
    device.store = createDiaryStore({
      userId: USER_ID,
      storage: createStorage(device, signal),
      api: { call } as ApiClient,
      network: { subscribe: () => () => undefined },
      signal,
    });
    device.store.subscribe((state) => onStateChange(device, state));
  }

  return {
    server,
    faultCounts,
    restartDevice,
    addDevice(values = new Map<string, string>()) {
      const device = { storage: createMemoryStorage(values), faultCountdowns: {}, store: null, controller: null };
      restartDevice(device);
      return device;
    },
    /** Delivers an earlier request again, or a lost one late. Nobody receives the reply. */
    replayRequest(index: number) {
      if (requestLog.length === 0) return;
      faultCounts.replay += 1;
      void serveRequest(server, USER_ID, 'syncRecords', requestLog[index % requestLog.length], PAGE_SIZES);
    },
    /** Releases up to `count` queued tasks, in an order that `seed` selects. */
    async releaseTasks(count: number, seed = 0) {
      for (let releasedCount = 0; ; releasedCount += 1) {
        await new Promise(setImmediate);
        if (releasedCount >= count) return;
        jest.advanceTimersByTime(1);
        if (queuedTasks.length === 0) await new Promise(setImmediate);
        if (queuedTasks.length === 0) return;
        queuedTasks.splice((seed * (releasedCount + 1)) % queuedTasks.length, 1)[0]();
      }
    },
  };
}
