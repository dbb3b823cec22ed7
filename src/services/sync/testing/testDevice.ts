import { endpoints, type AccountExport } from '@gallwise/core';
import { ApiError, type ApiClient, type ApiFailureCode } from '@/services/api/ApiClient';
import { createMemoryStorage } from '@/services/storage/testing/memoryStorage';
import { createDiaryStore } from '@/stores/diaryStore';
import { readRecordPage, type PageSizes } from '../../../../functions/src/sync/readPages';
import type { RecordStore } from '../../../../functions/src/sync/RecordStore';
import { syncRecords } from '../../../../functions/src/sync/syncRecords';

export { createMemoryRecordStore } from '../../../../functions/src/sync/testing/memoryRecordStore';

export const TEST_ACCOUNT_EXPORT: AccountExport = {
  usageCounters: [{ period: '2027-01', photoScans: 0, barcodeScans: 4, modifications: 1 }],
  entitlement: { premium: false, checkedAt: '2027-01-05T12:00:00Z' },
};

const controllers: AbortController[] = [];
const copyJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

/** Runs the server logic as the functions do: request and reply pass through JSON and their schemas. */
export async function serveRequest(
  server: RecordStore,
  userId: string,
  name: string,
  request: unknown,
  pageSizes?: PageSizes,
) {
  if (name === 'exportData') {
    const page = await readRecordPage(server, endpoints.exportData.request.parse(copyJson(request)).positions);
    return endpoints.exportData.response.parse(copyJson({ ...page, ...TEST_ACCOUNT_EXPORT }));
  }
  const response = await syncRecords(server, userId, endpoints.syncRecords.request.parse(copyJson(request)), pageSizes);
  return endpoints.syncRecords.response.parse(copyJson(response));
}

/** Starts a diary store that syncs with `server`. While `failureCode` is set, each request fails with it. */
export function startDevice(
  server: RecordStore,
  {
    storage = createMemoryStorage(),
    userId = 'user-1',
    failureCode = null as ApiFailureCode | null,
    call = (name: string, request: unknown): Promise<unknown> => serveRequest(server, userId, name, request),
  } = {},
) {
  const controller = new AbortController();
  controllers.push(controller);
  const connection = { failureCode, requestCount: 0, notifyNetwork: (isOnline: boolean): void => void isOnline };
  const api = {
    call: async (name: string, request: unknown) => {
      connection.requestCount += 1;
      if (connection.failureCode) throw new ApiError(connection.failureCode, 'Simulated failure');
      return call(name, request);
    },
  } as ApiClient;
  const store = createDiaryStore({
    userId,
    storage,
    api,
    network: {
      subscribe: (listener) => {
        connection.notifyNetwork = listener;
        return () => undefined;
      },
    },
    signal: controller.signal,
  });
  const waitUntilIdle = () =>
    new Promise((resolve) => store.subscribe((state) => state.syncStatus.phase === 'idle' && resolve(state)));
  const stopDevice = () => controller.abort();
  return Object.assign(connection, {
    userId,
    api,
    store,
    storage,
    getState: store.getState,
    waitUntilIdle,
    stop: stopDevice,
  });
}

/** Resolves when the device has loaded and its first sync has succeeded or failed. */
export async function startSyncedDevice(...parameters: Parameters<typeof startDevice>) {
  const device = startDevice(...parameters);
  await device.getState().syncNow();
  return device;
}

/** Reconnects and syncs each device in turn. */
export async function syncDevices(...devices: ReturnType<typeof startDevice>[]) {
  for (const device of devices) {
    device.failureCode = null;
    await device.getState().syncNow();
  }
}

export function stopDevices() {
  for (const controller of controllers.splice(0)) controller.abort();
}
