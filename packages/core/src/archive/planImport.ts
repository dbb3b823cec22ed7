import { TASK_BATCH_SIZE, type Task } from '../diary/task';
import type { CollectionName, DiaryRecord, Meal, Profile } from '../schemas';
import { COLLECTION_NAMES, getDeclaredTriggerKey, isJsonEqual } from '../sync';
import { createRecordSet, type DiaryRecordSet } from './archiveFormat';

/** The file's records by how they relate to the account, each in the form in which it would be saved. */
export type ImportPlan = {
  added: DiaryRecordSet;
  /** The account holds another version. */
  changed: DiaryRecordSet;
  /** The account held the record, and the user deleted it. */
  deleted: DiaryRecordSet;
  unchanged: DiaryRecordSet;
  /** The file's profile if it predates the account's, which means that the user is moving to a new account. */
  profile: Profile | null;
};

/** A file holds no photos, so a meal keeps only the photo that the account has for it. */
function applyCurrentPhotoKey(meal: Meal, current: Meal | undefined): Meal {
  if (meal.photoKey === current?.photoKey) return meal;
  const { photoKey, ...mealFields } = meal;
  if (!current?.photoKey) return mealFields;
  const { photoKey: currentPhotoKey, ...currentFields } = current;
  return isJsonEqual(mealFields, currentFields) ? current : { ...mealFields, photoKey: currentPhotoKey };
}

function selectProfile(imported: Profile | undefined, current: Profile | undefined): Profile | null {
  if (!imported || (current && Date.parse(current.createdAt) <= Date.parse(imported.createdAt))) return null;
  // Only the user, in this account, can consent to the AI model.
  return { ...imported, aiConsentAt: current?.aiConsentAt };
}

export function* planImport(
  imported: DiaryRecordSet,
  current: DiaryRecordSet,
  isDeleted: (collection: CollectionName, id: string) => boolean,
): Task<ImportPlan> {
  const plan: ImportPlan = {
    added: createRecordSet(() => []),
    changed: createRecordSet(() => []),
    deleted: createRecordSet(() => []),
    unchanged: createRecordSet(() => []),
    profile: selectProfile(imported.profile[0], current.profile[0]),
  };
  const triggersByKey = new Map(current.triggers.map((trigger) => [getDeclaredTriggerKey(trigger), trigger]));
  const triggers = imported.triggers.map((trigger) => ({
    ...(triggersByKey.get(getDeclaredTriggerKey(trigger)) ?? trigger),
    weight: trigger.weight,
  }));
  const candidates: DiaryRecordSet = { ...imported, profile: [], triggers };

  for (const collection of COLLECTION_NAMES) {
    const currentById = new Map<string, DiaryRecord>(current[collection].map((record) => [record.id, record]));
    for (const [index, candidate] of candidates[collection].entries()) {
      const existing = currentById.get(candidate.id);
      const record =
        collection === 'meals' ? applyCurrentPhotoKey(candidate as Meal, existing as Meal | undefined) : candidate;
      let group: DiaryRecordSet;
      if (existing) group = isJsonEqual(record, existing) ? plan.unchanged : plan.changed;
      else group = isDeleted(collection, record.id) ? plan.deleted : plan.added;
      (group[collection] as DiaryRecord[]).push(record);
      if (index % TASK_BATCH_SIZE === 0) yield;
    }
  }
  return plan;
}
