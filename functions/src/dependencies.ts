import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ProductCatalog } from './catalog';
import type { MediaStore } from './media/MediaStore';
import type { MealRecognitionModel } from './model/MealRecognitionModel';

export type Dependencies = {
  auth: Auth;
  catalog: ProductCatalog;
  firestore: Firestore;
  getCurrentTimeMs: () => number;
  mediaStore: MediaStore;
  model: MealRecognitionModel;
};
