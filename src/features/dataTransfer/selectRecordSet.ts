import { createRecordSet, type DiaryRecordSet } from '@gallwise/core';
import type { DiaryState } from '@/stores/diaryState';

export function selectRecordSet(state: DiaryState): DiaryRecordSet {
  const profiles = state.profile ? [state.profile] : [];
  return createRecordSet((collection) => (collection === 'profile' ? profiles : state[collection]));
}
