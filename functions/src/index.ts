import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createVerifierLoader } from './billing/createVerifierLoader';
import { createShardedCatalog } from './catalog';
import { createFunctions } from './createFunctions';
import { createS3MediaStore } from './media/s3MediaStore';
import { createChatCompletionsModel } from './model/chatCompletionsModel';
import { PLAIN_VARIABLE_NAMES, readSettings, SECRET_NAMES } from './settings';

// The Firebase CLI does not deploy while a declared parameter has no value. At run time each is in `process.env`.
for (const name of PLAIN_VARIABLE_NAMES) defineString(name);
setGlobalOptions({
  region: defineString('DEPLOYMENT_REGION'),
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
  maxInstances: 20,
});

const app = initializeApp();

module.exports = createFunctions(() => {
  const settings = readSettings(process.env);
  return {
    auth: getAuth(app),
    catalog: createShardedCatalog(path.join(__dirname, 'catalog')),
    firestore: getFirestore(app),
    getCurrentTimeMs: Date.now,
    loadPurchaseVerifier: createVerifierLoader(settings),
    mediaStore: createS3MediaStore(settings.s3, Date.now),
    model: createChatCompletionsModel(settings.model),
  };
});
