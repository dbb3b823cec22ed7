import { ApiError } from '@/services/api/ApiClient';
import { createMemoryStorage } from '@/services/storage/testing/memoryStorage';
import { createMemoryRecordStore, startDevice, stopDevices } from '@/services/sync/testing/testDevice';
import { createMeal } from '../../packages/core/src/sync/testing/records';
import { createPhotoStore } from './photoStore';

const JPEG = new Uint8Array([0xff, 0xd8, 0xff]);

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = {
    records: createMemoryRecordStore(),
    uploads: new Set(),
    analyze: jest.fn(async () => ({ status: 'recognized' })),
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (photoKey) => server.uploads.add(photoKey) && { ok: true });
});

afterEach(() => {
  stopDevices();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);

function serveRequest(name, request) {
  if (name === 'issueUploadTarget') return { uploadUrl: `user-1/${request.photoId}.jpg` };
  if (name === 'deletePhoto') return void server.uploads.delete(request.photoKey);
  if (!server.uploads.has(request.photoKey)) throw new ApiError('notFound', 'No such photo');
  return name === 'getPhotoUrl' ? { url: `signed:${Date.now()}` } : server.analyze(request);
}

async function startApp({ storage = createMemoryStorage(), files = new Map(), failureCode = null } = {}) {
  const controller = new AbortController();
  const device = startDevice(server.records, { storage, failureCode });
  const call = jest.fn(async (name, request) => {
    if (device.failureCode) throw new ApiError(device.failureCode, 'Simulated failure');
    return serveRequest(name, request);
  });
  const { getState } = createPhotoStore({
    userId: 'user-1',
    storage,
    api: { call },
    diaryStore: device.store,
    signal: controller.signal,
    network: { subscribe: () => () => undefined },
    crashReporter: { reportError: jest.fn() },
    photoFiles: {
      savePhoto: async (key) => void files.set(key, JPEG),
      getPhotoUri: async (key) => (files.has(key) ? `file:${key}` : null),
      readPhoto: async (key) => files.get(key) ?? null,
      listPhotoKeys: async () => [...files.keys()],
      deletePhoto: async (key) => void files.delete(key),
    },
  });
  await advanceTime();

  const scanPhoto = (photoKey) =>
    getState().scanPhoto(photoKey, { signal: new AbortController().signal, onStage: jest.fn() });
  async function scanNewPhoto() {
    const photoKey = await getState().addPhoto('cache/photo.jpg');
    await scanPhoto(photoKey).catch(() => undefined);
    await advanceTime();
    return photoKey;
  }
  async function saveMeal(index, photoKey) {
    const meal = createMeal(index, { photoKey });
    await device.getState().saveRecord('meals', meal);
    await getState().discardPhoto(photoKey);
    await advanceTime();
    return meal;
  }
  async function deleteMeal({ id }) {
    await device.getState().deleteRecord('meals', id);
    await advanceTime();
  }
  function stopApp() {
    controller.abort();
    device.stop();
  }
  function restartApp(options = {}) {
    stopApp();
    return startApp({ storage, files, ...options });
  }
  const countCopies = () => ({ device: files.size, server: server.uploads.size });
  return {
    call,
    countCopies,
    deleteMeal,
    device,
    files,
    getState,
    restartApp,
    saveMeal,
    scanNewPhoto,
    scanPhoto,
    stopApp,
    storage,
  };
}

test('a failed scan deletes the upload and keeps the photo for a retry with the same request id', async () => {
  server.analyze.mockRejectedValueOnce(new ApiError('upstreamFailure', 'Simulated failure'));
  const firstApp = await startApp();
  const photoKey = await firstApp.scanNewPhoto();
  expect(firstApp.countCopies()).toEqual({ device: 1, server: 0 });
  expect(firstApp.getState().mayBeCharged(photoKey)).toBe(false);

  const app = await firstApp.restartApp();
  expect(app.getState().retryPhotoKeys).toEqual([photoKey]);
  await app.scanPhoto(photoKey);
  expect(app.getState().retryPhotoKeys).toEqual([]);
  expect(server.analyze.mock.calls[1]).toEqual(server.analyze.mock.calls[0]);
});

test('a scan uploads again when a late cleanup has deleted its upload', async () => {
  const app = await startApp();
  fetch.mockResolvedValueOnce({ ok: true });
  expect(await app.scanPhoto(await app.getState().addPhoto('cache/photo.jpg'))).toEqual({ status: 'recognized' });
});

test('after a kill on the result, the upload goes and the photo can be scanned again without quota', async () => {
  const firstApp = await startApp();
  const photoKey = await firstApp.scanNewPhoto();
  const app = await firstApp.restartApp();
  expect(app.countCopies()).toEqual({ device: 1, server: 0 });
  expect(app.getState().retryPhotoKeys).toEqual([photoKey]);
  expect(app.getState().mayBeCharged(photoKey)).toBe(true);
});

test('an offline discard deletes the file at once and the upload when it can, across a restart', async () => {
  const firstApp = await startApp();
  const photoKey = await firstApp.scanNewPhoto();
  firstApp.device.failureCode = 'offline';
  await firstApp.getState().discardPhoto(photoKey);
  const app = await firstApp.restartApp({ failureCode: 'internal' });
  await advanceTime(60 * 60_000);
  expect(app.countCopies()).toEqual({ device: 0, server: 1 });
  expect(app.call.mock.calls.length).toBeLessThan(60);

  app.device.failureCode = null;
  await advanceTime(5 * 60_000);
  expect(app.countCopies()).toEqual({ device: 0, server: 0 });
  expect(app.getState().devicePhotoKeys).toEqual([]);
});

test("a saved meal's photo stays until the server has the meal, and is uploaded again if it has expired", async () => {
  const firstApp = await startApp();
  const photoKey = await firstApp.scanNewPhoto();
  firstApp.device.failureCode = 'offline';
  await firstApp.saveMeal(1, photoKey);
  expect(await firstApp.getState().getPhotoUri(photoKey)).toBe(`file:${photoKey}`);
  server.uploads.clear();

  const app = await firstApp.restartApp();
  expect(app.countCopies()).toEqual({ device: 0, server: 1 });
  expect(app.getState().retryPhotoKeys).toEqual([]);
});

test('a photo is deleted with the last meal that uses it, also offline', async () => {
  const app = await startApp();
  const photoKey = await app.scanNewPhoto();
  const meals = [await app.saveMeal(1, photoKey), await app.saveMeal(2), await app.saveMeal(3, photoKey)];
  await app.deleteMeal(meals[0]);
  app.device.failureCode = 'offline';
  await app.deleteMeal(meals[2]);
  expect(app.countCopies()).toEqual({ device: 0, server: 1 });
  expect((await app.restartApp()).countCopies()).toEqual({ device: 0, server: 0 });
});

test('a meal that is deleted before its first sync leaves no photo', async () => {
  const app = await startApp();
  const photoKey = await app.scanNewPhoto();
  app.device.failureCode = 'offline';
  await app.deleteMeal(await app.saveMeal(1, photoKey));
  expect((await app.restartApp()).countCopies()).toEqual({ device: 0, server: 0 });
});

test('a meal in a quarantined shard keeps its photo', async () => {
  const app = await startApp();
  await app.saveMeal(1, await app.scanNewPhoto());
  const unsentKey = await app.scanNewPhoto();
  app.device.failureCode = 'offline';
  await app.saveMeal(2, unsentKey);
  for (const key of app.storage.values.keys()) if (key.includes('meals')) app.storage.values.set(key, '{broken');

  const restartedApp = await app.restartApp();
  expect(restartedApp.device.getState().meals).toHaveLength(1);
  expect(restartedApp.countCopies()).toEqual({ device: 1, server: 2 });
});

test('without its registry, the store deletes only the files that no meal uses', async () => {
  const app = await startApp();
  const [savedKey] = [await app.scanNewPhoto(), await app.scanNewPhoto()];
  app.device.failureCode = 'offline';
  await app.saveMeal(1, savedKey);
  app.storage.values.set('gallwise/users/user-1/photos', '{broken');
  server.uploads.delete(savedKey);

  expect((await app.restartApp()).files.size).toBe(0);
  expect([...server.uploads]).toEqual([savedKey]);
});

test('a signed URL is shared until it nears its expiry, and a failure is not cached', async () => {
  server.uploads.add('user-1/a.jpg');
  const app = await startApp({ failureCode: 'offline' });
  const getUri = () => app.getState().getPhotoUri('user-1/a.jpg');
  expect(await getUri()).toBeNull();
  app.device.failureCode = null;
  const uri = await getUri();
  await advanceTime(4 * 60_000);
  expect(await getUri()).toBe(uri);
  await advanceTime(2 * 60_000);
  expect(await getUri()).toBe(`signed:${Date.now()}`);
});

test('after the session ends, a running scan writes and requests nothing', async () => {
  const app = await startApp();
  server.analyze.mockImplementation(async () => {
    app.stopApp();
    app.storage.values.clear();
    app.call.mockClear();
    throw new ApiError('accountDeleted', 'Simulated failure');
  });
  await app.getState().discardPhoto(await app.scanNewPhoto());
  await advanceTime(10 * 60_000);
  expect(app.storage.values.size).toBe(0);
  expect(app.call).not.toHaveBeenCalled();
});
