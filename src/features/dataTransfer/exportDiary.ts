import {
  createRecordSet,
  createTimestamp,
  getDayKey,
  readSnapshotRecord,
  serializeArchive,
  type AccountExport,
  type DiaryRecord,
  type DiaryRecordSet,
  type PagePositions,
  type RecordSnapshot,
} from '@gallwise/core';
import { v5 as createNameBasedUuid } from 'uuid';
import type { ApiClient } from '@/services/api/ApiClient';
import { runTaskInSlices } from '@/stores/analysisScheduler';
import type { DiaryState } from '@/stores/diaryState';
import { selectRecordSet } from './selectRecordSet';

/** Gives a learned trigger the same id in every export. */
const LEARNED_TRIGGER_NAMESPACE = '6f1b0c52-3d8e-4a77-9b41-2c5e8d0a7f13';

type ExportOptions = { userId: string; api: ApiClient; getDiary: () => DiaryState; signal?: AbortSignal };
type ServerData = { account: AccountExport; snapshots: (RecordSnapshot & { record: DiaryRecord | null })[] };

export type DiaryExport = {
  fileName: string;
  text: string;
  /** True if the server was unreachable, so that the file holds this device's copy alone. */
  isDeviceOnly: boolean;
};

async function fetchServerData({ api, signal }: ExportOptions, includesRecords: boolean): Promise<ServerData> {
  const snapshots: ServerData['snapshots'] = [];
  let positions: PagePositions | undefined = includesRecords ? undefined : {};
  for (;;) {
    const { records, nextPositions, ...account } = await api.call('exportData', { positions }, { signal });
    for (const snapshot of records) snapshots.push({ ...snapshot, record: readSnapshotRecord(snapshot) });
    if (!nextPositions) return { account, snapshots };
    positions = nextPositions;
  }
}

/** The server's version of a record applies unless the device has an unsent change to it. */
function mergeRecords(diary: DiaryState, snapshots: ServerData['snapshots']): DiaryRecordSet {
  const deviceRecords = selectRecordSet(diary);
  if (snapshots.length === 0) return deviceRecords;
  return createRecordSet((collection) => {
    const recordsById = new Map<string, DiaryRecord | null>(
      deviceRecords[collection].map((record) => [record.id, record]),
    );
    for (const snapshot of snapshots) {
      if (snapshot.collection !== collection || diary.isSyncPending(collection, snapshot.id)) continue;
      recordsById.set(snapshot.id, snapshot.record);
    }
    return [...recordsById.values()].filter((record) => record !== null);
  });
}

/** Creates the export file. Records are downloaded only if a sync cannot complete the device's copy. Null if aborted. */
export async function exportDiary(options: ExportOptions): Promise<DiaryExport | null> {
  const { userId, getDiary, signal } = options;
  await getDiary().syncNow();
  const serverData = await fetchServerData(options, getDiary().syncStatus.phase !== 'idle').catch((error: unknown) => {
    const { loadState, syncStatus } = getDiary();
    if (loadState !== 'complete' || syncStatus.restoreProgress) throw error;
    return null;
  });

  const exportedAt = createTimestamp(Date.now());
  const task = serializeArchive({
    userId,
    exportedAt,
    records: mergeRecords(getDiary(), serverData?.snapshots ?? []),
    account: serverData?.account ?? null,
    createTriggerId: (name) => createNameBasedUuid(name, LEARNED_TRIGGER_NAMESPACE),
  });
  const text = await runTaskInSlices(task, signal);
  if (text === null) return null;
  return { fileName: `gallwise-${getDayKey(exportedAt)}.json`, text, isDeviceOnly: serverData === null };
}
