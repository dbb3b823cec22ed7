import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { getEntitlementReference } from '../../functions/src/billing/entitlement';
import { createEndpoints } from '../../functions/src/createFunctions';
import { PHOTO_CONTENT_TYPE } from '../../functions/src/media/MediaStore';
import { createChatCompletionsModel } from '../../functions/src/model/chatCompletionsModel';
import { getPhotoKeyPrefix } from '../../functions/src/photos/photoKeys';
import { readModelSettings } from '../../functions/src/settings';
import { controlRequestSchema, type ControlReply, type ControlRequest, type FakeSettings } from '../controls';
import { createDevelopmentCatalog } from './developmentCatalog';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakeModel } from './fakeModel';
import { createFakeStore } from './fakeStore';
import { openJsonDirectory } from './jsonDirectory';

// The variables are unset while the Firebase CLI lists the functions.
const { DEV_ROOT_DIRECTORY = '', DEV_DATA_DIRECTORY = '', DEV_FUNCTIONS_URL = '' }: NodeJS.Dict<string> = process.env;
const isModelFake = !process.env.MODEL_BASE_URL;

const app = initializeApp();
const userSettings = openJsonDirectory<FakeSettings>(path.join(DEV_DATA_DIRECTORY, 'settings'));
const store = createFakeStore(path.join(DEV_DATA_DIRECTORY, 'subscriptions'), Date.now);
const mediaStore = createFakeMediaStore({
  directory: path.join(DEV_DATA_DIRECTORY, 'photos'),
  baseUrl: `${DEV_FUNCTIONS_URL}/devMedia`,
  getCurrentTimeMs: Date.now,
});

function readUserSettings(userId: string): FakeSettings {
  return (
    userSettings.read(userId) ?? { modelAnswer: 'fettuccineAlfredo', storeAnswer: 'success', storeAccountId: userId }
  );
}

async function applyControlRequest(request: ControlRequest): Promise<ControlReply> {
  const { userId, entitlement, purchase, subscription, ...changes } = request;
  const settings = { ...readUserSettings(userId), ...changes };
  const { storeAccountId, storeAnswer } = settings;
  if (Object.keys(changes).length > 0) userSettings.write(userId, settings);
  if (purchase)
    store.sellPlan(storeAccountId, { ...purchase, status: storeAnswer === 'pending' ? 'pending' : 'active' });
  if (subscription) store.changeSubscription(storeAccountId, subscription);
  if (entitlement) {
    await getEntitlementReference(getFirestore(app), userId).set({
      ...entitlement,
      checkedAt: new Date().toISOString(),
    });
  }

  const photoKeys: string[] = [];
  for await (const objects of mediaStore.listPages(getPhotoKeyPrefix(userId))) {
    photoKeys.push(...objects.map(({ key }) => key));
  }
  const subscriptionStatus = (await store.recheckSubscription(storeAccountId))?.status;
  return { ...settings, isModelFake, photoKeys, subscriptionStatus };
}

module.exports = {
  ...createEndpoints(() => ({
    auth: getAuth(app),
    catalog: createDevelopmentCatalog(path.join(DEV_ROOT_DIRECTORY, 'functions/catalog')),
    firestore: getFirestore(app),
    getCurrentTimeMs: Date.now,
    loadPurchaseVerifier: () => Promise.resolve(store),
    mediaStore,
    model: isModelFake
      ? createFakeModel((userId) => readUserSettings(userId).modelAnswer)
      : createChatCompletionsModel(readModelSettings(process.env)),
  })),

  devMedia: onRequest(async (request, response) => {
    const { status, body } = await mediaStore.serveRequest(request.method, request.url, request.rawBody);
    response.status(status).type(PHOTO_CONTENT_TYPE).end(body);
  }),

  devControl: onRequest(async (request, response) => {
    response.json(await applyControlRequest(controlRequestSchema.parse(request.body)));
  }),
};
