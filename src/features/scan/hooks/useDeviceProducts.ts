import type { UserProduct } from '@gallwise/core';
import { useMemo } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { createProductCache, type ProductCache } from '@/services/products/productCache';
import type { DiaryState } from '@/stores/diaryState';
import { useServices, useSession } from '@/stores/hooks';

type DeviceProducts = {
  cache: ProductCache;
  /** Resolves with the user's newest label for `barcode`, once every stored label is loaded. */
  findOwnProduct: (barcode: string) => Promise<UserProduct | undefined>;
};

function waitUntilLoaded(diaryStore: StoreApi<DiaryState>): Promise<DiaryState> {
  return new Promise((resolve) => {
    const unsubscribe = diaryStore.subscribe(checkState);
    function checkState(state: DiaryState): void {
      if (state.loadState !== 'complete' && state.loadState !== 'failed') return;
      unsubscribe();
      resolve(state);
    }
    checkState(diaryStore.getState());
  });
}

export function useDeviceProducts(): DeviceProducts {
  const { storage } = useServices();
  const { diaryStore, signal, user } = useSession();
  return useMemo(
    () => ({
      cache: createProductCache(storage, user.id, signal),
      findOwnProduct: async (barcode) =>
        (await waitUntilLoaded(diaryStore)).products.find((product) => product.barcode === barcode),
    }),
    [diaryStore, signal, storage, user.id],
  );
}
