import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthUser } from '@/services/auth/AuthService';
import type { Services } from '@/services/Services';
import { getUserKeyPrefix } from '@/services/storage/KeyValueStorage';
import { createStoredValue } from '@/services/storage/storedValue';
import { openUserSession, type SessionEndReason, type UserSession } from './userSession';

const DELETION_TIMEOUT_MS = 120_000;

export type SessionState = {
  isLoaded: boolean;
  session: UserSession | null;
  /** Why the previous session ended, for Welcome. */
  endReason: SessionEndReason | null;
  /** Postpones the end of an expired session until the returned function is called. */
  retainSession: () => () => void;
  signOut: () => Promise<void>;
  /** Rejects with `AuthError` or `ApiError`; calling it again resumes the deletion. */
  deleteAccount: (password: string) => Promise<void>;
};

/** Key that is set from a deletion request until the server confirms that the account still exists. */
function getDeletionMarkerKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}deletionRequested`;
}

async function eraseUserData({ storage, photoFiles }: Services, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
  await photoFiles.deleteUserPhotos(userId);
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const {
    auth,
    storage,
    documents,
    crashReporter: { reportError },
  } = services;
  // Firebase checks its stored session over the network before it reports a user. This copy opens the diary at once.
  const lastUser = createStoredValue(storage, 'gallwise/lastUser', z.object({ id: z.string(), email: z.string() }));
  let retainCount = 0;
  let isExpiryPostponed = false;

  function startSession(user: AuthUser): void {
    const previousSession = store.getState().session;
    if (previousSession?.user.id === user.id) return;
    previousSession?.close();
    const session = openUserSession(services, user, (reason) => void endSession(reason));
    store.setState({ isLoaded: true, session, endReason: null });
    lastUser.write(user).catch(reportError);
    session.accountStore
      .getState()
      .refresh()
      .then((accountExists) => (accountExists ? storage.removeItem(getDeletionMarkerKey(user.id)) : undefined))
      .catch(reportError);
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const { session } = store.getState();
    if (!session || session.signal.aborted) return;
    isExpiryPostponed = reason === 'expired' && retainCount > 0;
    if (isExpiryPostponed) return;

    session.close();
    // If the reply to a deletion request is lost, the deleted account appears as an expired session.
    const marker =
      reason === 'expired' && (await storage.getItem(getDeletionMarkerKey(session.user.id)).catch(() => null));
    const endReason = marker ? 'deleted' : reason;
    if (endReason === 'deleted') await eraseUserData(services, session.user.id).catch(reportError);
    await Promise.all([lastUser.remove(), auth.signOut()]).then(documents.deleteSharedFiles).catch(reportError);
    store.setState({ session: null, endReason });
  }

  const store = createStore<SessionState>((_set, get) => ({
    isLoaded: false,
    session: null,
    endReason: null,
    retainSession: () => {
      retainCount++;
      return () => {
        retainCount--;
        if (isExpiryPostponed) void endSession('expired');
      };
    },
    signOut: async () => {
      await get().session?.deletionStore.getState().flushDeletions();
      await endSession('signedOut');
    },
    deleteAccount: async (password) => {
      const { session } = get();
      if (!session) return;
      await auth.reauthenticate(session.user.id, password);
      // A full disk must not prevent the deletion.
      await storage.setItem(getDeletionMarkerKey(session.user.id), 'true').catch(reportError);
      await session.api.call('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
      await endSession('deleted');
    },
  }));

  void lastUser.read().then((cachedUser) => {
    if (cachedUser) startSession(cachedUser);
    else store.setState({ isLoaded: true });
    auth.subscribe((user) => (user ? startSession(user) : void endSession('expired')));
  });
  return store;
}
