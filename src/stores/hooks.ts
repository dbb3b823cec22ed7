import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '@/services/Services';
import type { PreferenceState } from './preferenceStore';
import type { SessionState } from './sessionStore';
import type { UserSession } from './userSession';

type AppContextValue = {
  services: Services;
  sessionStore: StoreApi<SessionState>;
  preferenceStore: StoreApi<PreferenceState>;
};

export const AppContext = createContext<AppContextValue | null>(null);
export const SessionContext = createContext<UserSession | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext is missing.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user.');
  return session;
}

/** `selector` must return a stable value; derive arrays and objects with `useMemo`. */
type SelectorHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createSessionHook<State>(getStore: (session: UserSession) => StoreApi<State>): SelectorHook<State> {
  return function useSelector(selector) {
    return useStore(getStore(useSession()), selector);
  };
}

export const useSessionState: SelectorHook<SessionState> = (selector) =>
  useStore(useAppContext().sessionStore, selector);
export const usePreferences: SelectorHook<PreferenceState> = (selector) =>
  useStore(useAppContext().preferenceStore, selector);
export const useAccount = createSessionHook((session) => session.accountStore);
export const useAnalysis = createSessionHook((session) => session.analysisStore);
export const useDeletions = createSessionHook((session) => session.deletionStore);
export const useDiary = createSessionHook((session) => session.diaryStore);
export const usePhotos = createSessionHook((session) => session.photoStore);
