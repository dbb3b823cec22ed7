import { createFoodFromProduct } from '@gallwise/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import { useQuota } from '@/hooks/usePlan';
import type { RouteParams } from '@/navigation/routes';
import { getApiFailureCode, type ApiFailureCode } from '@/services/api/ApiClient';
import { resolveBarcode } from '@/services/products/resolveBarcode';
import { useSession } from '@/stores/hooks';
import { useCancellableTask } from './useCancellableTask';
import { useDeviceProducts } from './useDeviceProducts';

export type BarcodeLookupState =
  { step: 'scanning' } | { step: 'lookingUp' } | { step: 'failed'; barcode: string; failure: ApiFailureCode };

type BarcodeLookup = {
  state: BarcodeLookupState;
  /** Opens Meal Result or Label Scan for the normalized `barcode`. Does nothing during or after a successful lookup. */
  lookUpBarcode: (barcode: string) => void;
  resumeScanning: () => void;
};

export function useBarcodeLookup(): BarcodeLookup {
  const navigation = useNavigation();
  const { accountStore, api } = useSession();
  const { cache, findOwnProduct } = useDeviceProducts();
  const { isExhausted: isQuotaExhausted } = useQuota('barcodeScans');
  const openMealResult = useOpenMealResult();
  const { runTask } = useCancellableTask();
  const [state, setState] = useState<BarcodeLookupState>({ step: 'scanning' });
  const requestIdsRef = useRef(new Map<string, string>());
  const hasFinishedRef = useRef(false);

  async function runLookup(barcode: string, signal: AbortSignal): Promise<void> {
    if (hasFinishedRef.current) return;
    setState({ step: 'lookingUp' });
    const requestId = requestIdsRef.current.get(barcode) ?? createUuid();
    requestIdsRef.current.set(barcode, requestId);
    try {
      const ownProduct = await findOwnProduct(barcode);
      const resolution = await resolveBarcode(api, cache, { barcode, requestId, ownProduct, isQuotaExhausted, signal });
      accountStore.getState().applyStatus({ usage: resolution.usage });
      if (signal.aborted) return;
      hasFinishedRef.current = true;
      if (resolution.status === 'found') {
        openMealResult(
          { kind: 'barcode', barcode, food: createFoodFromProduct(resolution.product) },
          { replace: true },
        );
      } else {
        const params: RouteParams['LabelScan'] = { barcode, requestId, name: resolution.name };
        navigation.dispatch(StackActions.replace('LabelScan', params));
      }
    } catch (error) {
      if (signal.aborted) return;
      const failure = getApiFailureCode(error);
      setState({ step: 'failed', barcode, failure });
      if (failure !== 'quotaExceeded') return;
      void accountStore.getState().refresh();
      navigation.navigate('Paywall', { reason: 'barcodeScans' });
    }
  }

  return {
    state,
    lookUpBarcode: (barcode) => void runTask((signal) => runLookup(barcode, signal)),
    resumeScanning: () => setState({ step: 'scanning' }),
  };
}
