import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export type Dependencies = {
  auth: Auth;
  firestore: Firestore;
  getCurrentTimeMs: () => number;
};
