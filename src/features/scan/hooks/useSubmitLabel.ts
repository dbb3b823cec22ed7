import { createFoodFromProduct, createTimestamp, type ProductInput } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import type { RouteParams } from '@/navigation/routes';
import { ApiError, type ApiFailureCode } from '@/services/api/ApiClient';
import { getDeviceTimeZone } from '@/services/api/getDeviceTimeZone';
import { useSession } from '@/stores/hooks';
import { useCancellableTask } from './useCancellableTask';
import { useDeviceProducts } from './useDeviceProducts';

export type SubmitFailure = ApiFailureCode | 'storage';

type LabelSubmission = { submitLabel: (product: ProductInput) => Promise<void>; failure: SubmitFailure | null };

/**
 * Saves a confirmed label as the user's product and opens its result. With `requestId`, the label completes a barcode
 * scan, which the server counts. Without it, the label corrects the open Meal Result, which is an edit and is free.
 */
export function useSubmitLabel(
  { barcode, requestId }: RouteParams['LabelScan'],
  allowLeave: () => void,
): LabelSubmission {
  const navigation = useNavigation();
  const { accountStore, api, diaryStore } = useSession();
  const { findOwnProduct } = useDeviceProducts();
  const openMealResult = useOpenMealResult();
  const { runTask } = useCancellableTask();
  const [failure, setFailure] = useState<SubmitFailure | null>(null);

  async function saveAndOpenResult(product: ProductInput, signal: AbortSignal): Promise<void> {
    if (requestId) {
      const request = { barcode, requestId, timeZone: getDeviceTimeZone() };
      accountStore.getState().applyStatus(await api.call('countLabelScan', request, { signal }));
    }
    const food = createFoodFromProduct(product);
    // Replacing the current record keeps a wrong device clock from ranking the new label below the old one.
    const { id = createUuid(), createdAt = createTimestamp(Date.now()) } = (await findOwnProduct(barcode)) ?? {};
    await diaryStore
      .getState()
      .saveRecord('products', { ...product, id, barcode, name: food.title, source: 'userLabel', createdAt });
    if (signal.aborted) return;
    allowLeave();
    if (!requestId) navigation.goBack();
    openMealResult({ kind: 'barcode', barcode, food }, { replace: requestId !== undefined });
  }

  return {
    failure,
    submitLabel: (product) =>
      runTask((signal) => {
        setFailure(null);
        return saveAndOpenResult(product, signal).catch((error: unknown) => {
          if (signal.aborted) return;
          const code = error instanceof ApiError ? error.code : 'storage';
          if (code !== 'quotaExceeded') return setFailure(code);
          void accountStore.getState().refresh();
          navigation.navigate('Paywall', { reason: 'barcodeScans' });
        });
      }),
  };
}
