import {
  COLLECTION_NAMES,
  countRecords,
  parseArchive,
  planImport,
  type ArchiveFailure,
  type DiaryRecordSet,
  type ImportPlan,
} from '@gallwise/core';
import { runTaskInSlices } from '@/stores/analysisScheduler';
import type { DiaryState } from '@/stores/diaryState';
import { selectRecordSet } from './selectRecordSet';

export type ImportPreview = { exportedAt: string; plan: ImportPlan };
export type ImportChoices = { restoresDeleted: boolean; replacesChanged: boolean; replacesProfile: boolean };

/** By default an import undoes no edit and no deletion. */
export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  restoresDeleted: false,
  replacesChanged: false,
  replacesProfile: true,
};

/** Compares the file `text` with the diary, and saves nothing from it. Null if aborted. */
export async function previewImport(
  text: string,
  getDiary: () => DiaryState,
  signal?: AbortSignal,
): Promise<ImportPreview | ArchiveFailure | null> {
  const archive = await runTaskInSlices(parseArchive(text), signal);
  if (archive === null || 'cause' in archive) return archive;
  // The comparison includes what other devices changed, if the server can be reached.
  await getDiary().syncNow();
  const diary = getDiary();
  const plan = await runTaskInSlices(planImport(archive.records, selectRecordSet(diary), diary.isDeleted), signal);
  return plan && { exportedAt: archive.exportedAt, plan };
}

function selectOverwrites(plan: ImportPlan, choices: ImportChoices): DiaryRecordSet[] {
  return [...(choices.restoresDeleted ? [plan.deleted] : []), ...(choices.replacesChanged ? [plan.changed] : [])];
}

/** Returns how many records `applyImport` saves, apart from the profile. */
export function countImportedRecords(plan: ImportPlan, choices: ImportChoices): number {
  return [plan.added, ...selectOverwrites(plan, choices)].reduce((count, records) => count + countRecords(records), 0);
}

/** Rejects if a device write fails. The records saved until then stay, and a second call saves the rest. */
export async function applyImport(plan: ImportPlan, choices: ImportChoices, diary: DiaryState): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    await diary.insertRecords(collection, [...plan.added[collection]]);
    for (const records of selectOverwrites(plan, choices))
      await diary.saveRecords(collection, [...records[collection]]);
  }
  if (choices.replacesProfile && plan.profile) await diary.saveRecord('profile', plan.profile);
}
