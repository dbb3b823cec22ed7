import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/services/api/ApiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import type { AuthUser } from '@/services/auth/AuthService';
import type { BillingService } from '@/services/billing/BillingService';
import type { Services } from '@/services/Services';
import { createAccountStore, type AccountState } from './accountStore';
import { createAnalysisStore, type AnalysisState } from './analysisStore';
import { createDeletionStore, type DeletionState } from './deletionStore';
import type { DiaryState } from './diaryState';
import { createDiaryStore } from './diaryStore';
import { createPhotoStore, type PhotoState } from './photoStore';

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

/** The stores of one signed-in user. None outlives the session, so no data passes to the next account. */
export type UserSession = {
  user: AuthUser;
  api: ApiClient;
  billing: BillingService;
  signal: AbortSignal;
  accountStore: StoreApi<AccountState>;
  analysisStore: StoreApi<AnalysisState>;
  deletionStore: StoreApi<DeletionState>;
  diaryStore: StoreApi<DiaryState>;
  photoStore: StoreApi<PhotoState>;
  /** Catches up with the clock and the server after the app returns to the foreground. */
  refresh: () => void;
  close: () => void;
};

export function openUserSession(
  services: Services,
  user: AuthUser,
  onSessionEnded: (reason: SessionEndReason) => void,
): UserSession {
  const controller = new AbortController();
  const { signal } = controller;
  const api = createHttpApiClient({
    functionsUrl: services.functionsUrl,
    getIdToken: (forceRefresh) => services.auth.getIdToken(user.id, forceRefresh),
    onSessionEnded: (reason) => {
      if (!signal.aborted) onSessionEnded(reason);
    },
  });
  const dependencies = { ...services, userId: user.id, api, signal };
  const accountStore = createAccountStore(dependencies);
  const diaryStore = createDiaryStore(dependencies);
  const analysisStore = createAnalysisStore({ ...dependencies, diaryStore });
  const billing = services.createBilling({
    ...dependencies,
    onEntitlement: (entitlement) => accountStore.getState().applyStatus({ entitlement }),
  });
  void billing.resumePurchases();

  return {
    user,
    api,
    billing,
    signal,
    accountStore,
    analysisStore,
    diaryStore,
    deletionStore: createDeletionStore(diaryStore),
    photoStore: createPhotoStore({ ...dependencies, diaryStore }),
    refresh: () => {
      analysisStore.getState().refresh();
      void diaryStore.getState().syncNow();
      void accountStore.getState().refresh();
      void billing.resumePurchases();
    },
    close: () => controller.abort(),
  };
}
