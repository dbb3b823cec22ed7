import type { syncEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { createFirestoreRecordStore } from './firestoreRecordStore';
import { syncRecords } from './syncRecords';

export function createSyncHandlers({ firestore }: Dependencies): Handlers<keyof typeof syncEndpoints> {
  return {
    syncRecords: (request, { userId }) => syncRecords(createFirestoreRecordStore(firestore, userId), userId, request),
  };
}
