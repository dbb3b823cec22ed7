import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/Services';
import { createStoredValue } from '@/services/storage/storedValue';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
type Appearance = z.infer<typeof appearanceSchema>;

/** Settings of the device, shared by its accounts. */
export type PreferenceState = {
  isLoaded: boolean;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
};

export function createPreferenceStore({ storage, crashReporter }: Services): StoreApi<PreferenceState> {
  const storedAppearance = createStoredValue(storage, 'gallwise/appearance', appearanceSchema);
  const store = createStore<PreferenceState>((set) => ({
    isLoaded: false,
    appearance: 'system',
    setAppearance: (appearance) => {
      set({ appearance });
      storedAppearance.write(appearance).catch(crashReporter.reportError);
    },
  }));
  void storedAppearance
    .read()
    .then((appearance) => store.setState({ isLoaded: true, appearance: appearance ?? 'system' }));
  return store;
}
