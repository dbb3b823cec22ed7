import type { syncEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { createFirestoreRecordStore } from './firestoreRecordStore';
import { readAccountExport } from './readAccountExport';
import { readRecordPage } from './readPages';
import { syncRecords } from './syncRecords';

export function createSyncHandlers(dependencies: Dependencies): Handlers<keyof typeof syncEndpoints> {
  const { firestore } = dependencies;
  return {
    syncRecords: (request, { userId }) => syncRecords(createFirestoreRecordStore(firestore, userId), userId, request),

    exportData: async ({ positions }, { userId }) => {
      const [page, account] = await Promise.all([
        readRecordPage(createFirestoreRecordStore(firestore, userId), positions),
        readAccountExport(dependencies, userId),
      ]);
      return { ...page, ...account };
    },
  };
}
