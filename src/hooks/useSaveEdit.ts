import { listChangedFields, type DiaryRecord } from '@gallwise/core';
import { useSession } from '@/stores/hooks';

/**
 * Returns a function that saves the fields in which `edited` differs from `original`, the version that a form opened
 * with. A change that another device made to any other field in the meantime is kept.
 */
export function useSaveEdit<Name extends 'meals' | 'attacks'>(
  collection: Name,
): (original: DiaryRecord<Name>, edited: DiaryRecord<Name>) => Promise<void> {
  const { diaryStore } = useSession();
  return (original, edited) => {
    const state = diaryStore.getState();
    const current = state[collection].find(({ id }) => id === original.id) ?? original;
    const editedValues: Record<string, unknown> = edited;
    const changes = listChangedFields(collection, original, edited).map((field) => [field, editedValues[field]]);
    return state.saveRecord(collection, { ...current, ...Object.fromEntries(changes) } as DiaryRecord<Name>);
  };
}
