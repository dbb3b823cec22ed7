import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { getEntitlementReference } from '../../functions/src/billing/entitlement';
import { createFunctions } from '../../functions/src/createFunctions';
import { PHOTO_CONTENT_TYPE } from '../../functions/src/media/MediaStore';
import { controlRequestSchema, type ControlReply, type ModelAnswer } from '../controls';
import { createDevelopmentCatalog } from './developmentCatalog';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakeModel } from './fakeModel';
import { openJsonDirectory } from './jsonDirectory';

// The variables are unset while the Firebase CLI lists the functions.
const { DEV_ROOT_DIRECTORY = '', DEV_DATA_DIRECTORY = '', DEV_FUNCTIONS_URL = '' } = process.env;

const app = initializeApp();
const modelAnswers = openJsonDirectory<ModelAnswer>(path.join(DEV_DATA_DIRECTORY, 'model-answers'));
const getModelAnswer = (userId: string): ModelAnswer => modelAnswers.read(userId) ?? 'fettuccineAlfredo';
const mediaStore = createFakeMediaStore({
  directory: path.join(DEV_DATA_DIRECTORY, 'photos'),
  baseUrl: `${DEV_FUNCTIONS_URL}/devMedia`,
  getCurrentTimeMs: Date.now,
});

module.exports = {
  ...createFunctions(() => ({
    auth: getAuth(app),
    catalog: createDevelopmentCatalog(path.join(DEV_ROOT_DIRECTORY, 'functions/catalog')),
    firestore: getFirestore(app),
    getCurrentTimeMs: Date.now,
    mediaStore,
    model: createFakeModel(getModelAnswer),
  })),

  devMedia: onRequest(async (request, response) => {
    const { status, body } = await mediaStore.serveRequest(request.method, request.url, request.rawBody);
    response.status(status).type(PHOTO_CONTENT_TYPE).end(body);
  }),

  devControl: onRequest(async (request, response) => {
    const { userId, modelAnswer, entitlement } = controlRequestSchema.parse(request.body);
    if (modelAnswer) modelAnswers.write(userId, modelAnswer);
    if (entitlement) {
      const checkedAt = new Date().toISOString();
      await getEntitlementReference(getFirestore(app), userId).set({ ...entitlement, checkedAt });
    }
    const photoKeys: string[] = [];
    for await (const objects of mediaStore.listPages(`${userId}/`)) photoKeys.push(...objects.map(({ key }) => key));
    response.json({ modelAnswer: getModelAnswer(userId), isModelFake: true, photoKeys } satisfies ControlReply);
  }),
};
