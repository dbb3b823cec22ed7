import type { StoreName } from '@gallwise/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PurchaseVerifier } from './billing/PurchaseVerifier';
import type { ProductCatalog } from './catalog';
import type { MediaStore } from './media/MediaStore';
import type { MealRecognitionModel } from './model/MealRecognitionModel';

export type Dependencies = {
  auth: Auth;
  catalog: ProductCatalog;
  firestore: Firestore;
  getCurrentTimeMs: () => number;
  /** Asynchronous, so that only the functions that verify purchases load the stores' libraries. */
  loadPurchaseVerifier: (store: StoreName) => Promise<PurchaseVerifier>;
  mediaStore: MediaStore;
  model: MealRecognitionModel;
};
