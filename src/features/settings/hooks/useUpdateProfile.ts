import type { Profile } from '@gallwise/core';
import { useSession } from '@/stores/hooks';
import { useSaveFailureToast } from './useSaveFailureToast';

export function useUpdateProfile(): (changes: Partial<Profile>) => void {
  const { diaryStore } = useSession();
  const showSaveFailure = useSaveFailureToast();
  return (changes) => {
    const { profile, saveRecord } = diaryStore.getState();
    if (profile) saveRecord('profile', { ...profile, ...changes }).catch(showSaveFailure);
  };
}
