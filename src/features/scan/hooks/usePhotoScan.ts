import { createFoodFromMeal } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import { useQuota } from '@/hooks/usePlan';
import { getApiFailureCode, type ApiFailureCode } from '@/services/api/ApiClient';
import type { ScanStage } from '@/services/media/recognizePhoto';
import { useSession } from '@/stores/hooks';
import { useCancellableTask } from './useCancellableTask';

/** A new photo in a temporary file, or one that the photo store kept for a retry. */
export type ScanPhoto = { uri: string; photoKey?: undefined } | { uri?: undefined; photoKey: string };

export type PhotoFailure = ApiFailureCode | 'empty' | 'storage';

export type PhotoScanState =
  { step: 'review' } | { step: 'scanning'; stage: ScanStage } | { step: 'failed'; failure: PhotoFailure };

/** After these the photo stays on Home, because the scan never ran. */
export const RETRY_LATER_FAILURES: readonly PhotoFailure[] = [
  'offline',
  'rateLimited',
  'quotaExceeded',
  'unauthenticated',
];

type PhotoScan = {
  state: PhotoScanState;
  startScan: () => void;
  cancelScan: () => void;
  /** Has the photo discarded, instead of kept for a retry, when the component unmounts. */
  discardOnUnmount: () => void;
};

export function usePhotoScan(photo: ScanPhoto): PhotoScan {
  const navigation = useNavigation();
  const { accountStore, photoStore } = useSession();
  const openMealResult = useOpenMealResult();
  const { isExhausted } = useQuota('photoScans');
  const [state, setState] = useState<PhotoScanState>({ step: 'review' });
  const storedPhotoRef = useRef({ photoKey: photo.photoKey, isKept: photo.photoKey !== undefined });

  useEffect(() => {
    const storedPhoto = storedPhotoRef.current;
    return () => {
      if (storedPhoto.photoKey && !storedPhoto.isKept) void photoStore.getState().discardPhoto(storedPhoto.photoKey);
    };
  }, [photoStore]);

  function showFailure(failure: PhotoFailure): void {
    if (failure === 'empty') storedPhotoRef.current.isKept = false;
    if (RETRY_LATER_FAILURES.includes(failure)) storedPhotoRef.current.isKept = true;
    setState({ step: 'failed', failure });
    if (failure === 'quotaExceeded') navigation.navigate('Paywall', { reason: 'photoScans' });
  }

  async function runScan(signal: AbortSignal): Promise<void> {
    const { addPhoto, discardPhoto, mayBeCharged, scanPhoto } = photoStore.getState();
    const storedPhoto = storedPhotoRef.current;
    setState({ step: 'scanning', stage: 'uploading' });
    const photoKey = storedPhoto.photoKey ?? (await addPhoto(photo.uri ?? '').catch(() => null));
    if (signal.aborted) return photoKey ? discardPhoto(photoKey) : undefined;
    if (photoKey === null) return showFailure('storage');
    storedPhoto.photoKey = photoKey;
    if (isExhausted && !mayBeCharged(photoKey)) return showFailure('quotaExceeded');

    try {
      const handleStageChange = (stage: ScanStage): void =>
        void (signal.aborted || setState({ step: 'scanning', stage }));
      const analysis = await scanPhoto(photoKey, { signal, onStage: handleStageChange });
      accountStore.getState().applyStatus({ usage: analysis.usage });
      if (analysis.status === 'empty') return showFailure('empty');
      storedPhoto.isKept = true;
      openMealResult({ kind: 'photo', food: createFoodFromMeal(analysis), photoKey }, { replace: true });
    } catch (error) {
      void accountStore.getState().refresh();
      if (!signal.aborted) showFailure(getApiFailureCode(error));
    }
  }

  const { runTask, cancelTask } = useCancellableTask();
  return {
    state,
    startScan: () => void runTask(runScan),
    cancelScan: () => {
      cancelTask();
      setState({ step: 'review' });
    },
    discardOnUnmount: () => {
      storedPhotoRef.current.isKept = false;
    },
  };
}
