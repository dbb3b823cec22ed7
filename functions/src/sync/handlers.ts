import type { syncEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { enforceRequestLimit } from '../quota';
import { createFirestoreRecordStore } from './firestoreRecordStore';
import { readAccountExport } from './readAccountExport';
import { readRecordPage } from './readPages';
import { syncRecords } from './syncRecords';

export function createSyncHandlers(dependencies: Dependencies): Handlers<keyof typeof syncEndpoints> {
  return {
    syncRecords: (request, { userId }) =>
      syncRecords(createFirestoreRecordStore(dependencies, userId), userId, request),

    exportData: async ({ positions }, { userId }) => {
      await enforceRequestLimit(dependencies, userId, 'exportData');
      const [page, account] = await Promise.all([
        readRecordPage(createFirestoreRecordStore(dependencies, userId), positions),
        readAccountExport(dependencies, userId),
      ]);
      return { ...page, ...account };
    },
  };
}
