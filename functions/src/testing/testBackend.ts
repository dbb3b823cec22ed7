import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisecondsInHour } from 'date-fns/constants';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createDevelopmentCatalog } from '../../../dev/functions/developmentCatalog';
import { createFakeMediaStore } from '../../../dev/functions/fakeMediaStore';
import { createFakeModel } from '../../../dev/functions/fakeModel';
import { createFakeStore } from '../../../dev/functions/fakeStore';
import { createDishMeal } from '../../../dev/sampleDiary/dishMeal';
import { createEndpoints } from '../createFunctions';
import { createFunctionsApp } from './createFunctionsApp';
import { startHttpServer } from './startHttpServer';

export function createJpeg() {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(32)]);
}

export function createMealChange(overrides = {}) {
  const record = { ...createDishMeal('fettuccine alfredo', '2027-01-05T19:00:00Z'), id: randomUUID(), ...overrides };
  return { collection: 'meals', id: record.id, record, edits: [{ id: randomUUID(), kind: 'put' }] };
}

/** Makes the next call of `object[methodName]` wait. `started` resolves when that call begins. */
export function suspendNextCall(object, methodName) {
  const method = object[methodName].bind(object);
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const started = new Promise<void>((resolve) => {
    jest.spyOn(object, methodName).mockImplementationOnce(async (...parameters) => {
      resolve();
      await resumed;
      return method(...parameters);
    });
  });
  return { started, resume };
}

async function readDocuments(parent) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (snapshot.exists) documents[reference.path] = snapshot.data();
      Object.assign(documents, await readDocuments(reference));
    }
  }
  return documents;
}

/**
 * Serves the endpoints from this process, on the Auth emulator and an empty Firestore project of their own.
 * Unlike the Functions emulator, this lets a test set the clock and make a dependency fail.
 */
export async function startTestBackend() {
  const directory = await mkdtemp(path.join(tmpdir(), 'gallwise-backend-'));
  const authApp = initializeApp({}, randomUUID());
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const firestoreApp = initializeApp({ projectId }, randomUUID());
  // The emulator copies the data that `npm run dev` imports into every new project.
  const documentsPath = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${documentsPath}`, { method: 'DELETE' });
  const state = { modelAnswer: 'fettuccineAlfredo', clockOffsetMs: 0 };
  const getCurrentTimeMs = () => Date.now() + state.clockOffsetMs;

  const app = createFunctionsApp(createEndpoints(() => dependencies));
  app.all('/media', express.raw({ type: '*/*' }), async (request, response) => {
    const { status, body } = await dependencies.mediaStore.serveRequest(request.method, request.url, request.body);
    response.status(status).end(body);
  });
  const server = await startHttpServer(app);
  const store = createFakeStore(path.join(directory, 'store'), getCurrentTimeMs);
  const dependencies = {
    auth: getAuth(authApp),
    catalog: createDevelopmentCatalog(path.join(directory, 'catalog')),
    firestore: getFirestore(firestoreApp),
    getCurrentTimeMs,
    loadPurchaseVerifier: async () => store,
    mediaStore: createFakeMediaStore({
      directory: path.join(directory, 'photos'),
      baseUrl: `${server.url}/media`,
      getCurrentTimeMs: Date.now,
    }),
    model: createFakeModel(() => state.modelAnswer),
  };

  /** Resolves with the reply's fields, its `httpStatus` and, for an error, its `code`. */
  async function callEndpoint(account, name, request = {}) {
    const response = await fetch(`${server.url}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(account && { Authorization: `Bearer ${account.idToken}` }) },
      body: JSON.stringify(request),
    });
    const reply = await response.json();
    return { ...reply, httpStatus: response.status, code: reply.error?.code };
  }

  async function uploadPhoto(account, { photoId = randomUUID(), bytes = createJpeg() } = {}) {
    const target = await callEndpoint(account, 'issueUploadTarget', { photoId, byteCount: bytes.length });
    await fetch(target.uploadUrl, { method: 'PUT', headers: target.headers, body: bytes });
    return target.photoKey;
  }

  return {
    url: server.url,
    dependencies,
    store,
    callEndpoint,
    uploadPhoto,
    scanPhoto: async (account, { photoKey, requestId = randomUUID(), timeZone = 'UTC' } = {}) =>
      callEndpoint(account, 'analyzePhoto', {
        photoKey: photoKey ?? (await uploadPhoto(account)),
        requestId,
        timeZone,
      }),
    getStatus: (account, timeZone = 'UTC') => callEndpoint(account, 'getAccountStatus', { timeZone }),
    buyPlan: async (account, { token = account.userId, planId = 'premium_monthly', status = 'active' } = {}) => {
      const { accountToken } = await callEndpoint(account, 'preparePurchase');
      store.sellPlan(token, { planId, accountToken, status });
      return callEndpoint(account, 'verifyPurchase', { store: 'apple', token });
    },
    setModelAnswer: (answer) => (state.modelAnswer = answer),
    setTime: (timestamp) => (state.clockOffsetMs = Date.parse(timestamp) - Date.now()),
    advanceHours: (hourCount) => (state.clockOffsetMs += hourCount * millisecondsInHour),
    /** Returns every Firestore document by path, and every key of the media store. */
    readAllData: async () => {
      const photoKeys = [];
      for await (const objects of dependencies.mediaStore.listPages(''))
        photoKeys.push(...objects.map(({ key }) => key));
      return { documents: await readDocuments(dependencies.firestore), photoKeys: photoKeys.sort() };
    },
    stop: async () => {
      server.close();
      await dependencies.firestore.terminate();
      await Promise.all([deleteApp(authApp), deleteApp(firestoreApp), rm(directory, { recursive: true })]);
    },
  };
}
