import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';

module.exports = createFunctions(() => {
  const app = initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app), getCurrentTimeMs: Date.now };
});
