import { endpoints, mergeAccountStatus, type Entitlement, type Usage } from '@gallwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDeviceTimeZone } from '@/services/api/getDeviceTimeZone';
import { getUserKeyPrefix } from '@/services/storage/KeyValueStorage';
import { createStoredValue } from '@/services/storage/storedValue';
import type { UserStoreDependencies } from './userStoreDependencies';

/** The device's mirror of the server's counters and entitlement. Null until either source has answered. */
export type AccountState = {
  usage: Usage | null;
  entitlement: Entitlement | null;
  /** Mirrors values from a server reply. */
  applyStatus: (status: { usage?: Usage; entitlement?: Entitlement }) => void;
  /** Resolves with whether the server answered. */
  refresh: () => Promise<boolean>;
};

export function createAccountStore({
  userId,
  api,
  storage,
  signal,
  crashReporter,
}: UserStoreDependencies): StoreApi<AccountState> {
  const cache = createStoredValue(
    storage,
    `${getUserKeyPrefix(userId)}account`,
    endpoints.getAccountStatus.response.partial(),
  );

  const store = createStore<AccountState>((set, get) => ({
    usage: null,
    entitlement: null,
    applyStatus: (status) => {
      if (signal.aborted) return;
      const { usage, entitlement } = mergeAccountStatus(get(), status);
      set({ usage, entitlement });
      cache
        .write({ usage: usage ?? undefined, entitlement: entitlement ?? undefined })
        .catch(crashReporter.reportError);
    },
    refresh: async () => {
      const status = await api
        .call('getAccountStatus', { timeZone: getDeviceTimeZone() }, { signal })
        .catch(() => null);
      if (status) get().applyStatus(status);
      return status !== null;
    },
  }));

  void cache.read().then((cached) => {
    store.setState(({ usage, entitlement }) => ({
      usage: usage ?? cached?.usage ?? null,
      entitlement: entitlement ?? cached?.entitlement ?? null,
    }));
  });
  return store;
}
