import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createFakeMediaStore } from '../../../dev/functions/fakeMediaStore';
import { forEachConcurrently } from '../forEachConcurrently';
import { startHttpServer } from '../testing/startHttpServer';
import { SIGNED_URL_LIFETIME_SECONDS } from './MediaStore';
import { createS3MediaStore } from './s3MediaStore';

const s3Settings = {
  endpoint: process.env.S3_TEST_ENDPOINT,
  bucket: process.env.S3_TEST_BUCKET,
  accessKeyId: process.env.S3_TEST_ACCESS_KEY_ID,
  secretAccessKey: process.env.S3_TEST_SECRET_ACCESS_KEY,
  region: process.env.S3_TEST_REGION ?? 'us-east-1',
};

async function startFakeStore(getCurrentTimeMs) {
  const directory = await mkdtemp(path.join(tmpdir(), 'gallwise-media-'));
  const server = await startHttpServer(async (request, response) => {
    const { status, body } = await store.serveRequest(request.method, request.url, await buffer(request));
    response.writeHead(status).end(body);
  });
  const store = createFakeMediaStore({ directory, baseUrl: server.url, getCurrentTimeMs });
  return { store, stop: () => rm(directory, { recursive: true }).finally(server.close) };
}

function defineContractTests(startStore) {
  const bytes = randomBytes(1000);
  let store, stop, prefix, key, clockOffsetMs;

  async function listObjects() {
    const objects = [];
    for await (const page of store.listPages(prefix)) objects.push(...page);
    return objects;
  }

  const uploadBytes = async ({ uploadUrl, headers }, body = bytes) =>
    (await fetch(uploadUrl, { method: 'PUT', headers, body })).ok;

  beforeAll(async () => {
    ({ store, stop } = await startStore(() => Date.now() + clockOffsetMs));
  });
  beforeEach(() => {
    clockOffsetMs = 0;
    prefix = `${randomUUID()}/`;
    key = `${prefix}first.jpg`;
  });
  afterEach(async () => forEachConcurrently(await listObjects(), (object) => store.delete(object.key)));
  afterAll(() => stop?.());

  test('stores, reads and deletes an object, and deletes a missing one', async () => {
    await store.put(key, bytes);
    expect([await store.get(key), await store.hasObject(key)]).toEqual([bytes, true]);
    await store.delete(key);
    await store.delete(key);
    expect([await store.get(key), await store.hasObject(key)]).toEqual([null, false]);
    expect((await fetch(await store.getUrl(key))).status).toBe(404);
  });

  test('uploads and downloads through signed URLs', async () => {
    expect(await uploadBytes(await store.createUploadTarget(key, bytes.length))).toBe(true);
    expect(Buffer.from(await (await fetch(await store.getUrl(key))).arrayBuffer())).toEqual(bytes);
  });

  test('refuses an upload of another length, to another key, unsigned, or to a download URL', async () => {
    const target = await store.createUploadTarget(key, bytes.length);
    expect(await uploadBytes(target, randomBytes(bytes.length + 1))).toBe(false);
    for (const uploadUrl of [
      target.uploadUrl.replace('first', 'other'),
      target.uploadUrl.split('?')[0],
      await store.getUrl(key),
    ]) {
      expect(await uploadBytes({ ...target, uploadUrl })).toBe(false);
    }
    expect(await listObjects()).toEqual([]);
  });

  test('refuses a download URL that is unsigned or signed for another key', async () => {
    await store.put(key, bytes);
    const url = (await store.getUrl(`${prefix}other.jpg`)).replace('other', 'first');
    expect([(await fetch(url)).ok, (await fetch(url.split('?')[0])).ok]).toEqual([false, false]);
  });

  test('refuses expired URLs', async () => {
    await store.put(key, bytes);
    clockOffsetMs = -(SIGNED_URL_LIFETIME_SECONDS + 5) * 1000;
    expect((await fetch(await store.getUrl(key))).ok).toBe(false);
    expect(await uploadBytes(await store.createUploadTarget(key, bytes.length))).toBe(false);
  });

  test('lists only the keys under a prefix, with their modification times', async () => {
    const siblingKey = key.replace('/', '0/');
    await Promise.all([store.put(key, bytes), store.put(siblingKey, bytes)]);
    const objects = await listObjects();
    await store.delete(siblingKey);
    expect(objects).toEqual([{ key, modifiedAtMs: expect.closeTo(Date.now(), -6) }]);
  });

  test('lists more objects than one page holds', async () => {
    const keys = Array.from({ length: 1001 }, (_, index) => `${prefix}${index}.jpg`);
    await forEachConcurrently(keys, (objectKey) => store.put(objectKey, bytes));
    expect((await listObjects()).map((object) => object.key).sort()).toEqual(keys.sort());
  });
}

describe('the fake media store', () => defineContractTests(startFakeStore));

if (!s3Settings.endpoint) process.stderr.write('Skipping the S3 contract tests: S3_TEST_ENDPOINT is not set.\n');
(s3Settings.endpoint ? describe : describe.skip)('the S3 media store', () =>
  defineContractTests((getCurrentTimeMs) => ({ store: createS3MediaStore(s3Settings, getCurrentTimeMs) })),
);

test.each([403, 503])('the S3 media store does not take status %d for a missing or deleted object', async (status) => {
  const server = await startHttpServer((_request, response) => response.writeHead(status).end());
  const settings = {
    endpoint: server.url,
    bucket: 'photos',
    region: 'auto',
    accessKeyId: 'id',
    secretAccessKey: 'key',
  };
  const store = createS3MediaStore(settings, Date.now);
  const results = await Promise.allSettled([store.get('a'), store.hasObject('a'), store.delete('a')]);
  server.close();
  expect(results.map(({ reason }) => reason?.code)).toEqual(Array(3).fill('upstreamFailure'));
});
