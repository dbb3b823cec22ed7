import { createTimestamp, PROFILE_ID } from '@gallwise/core';
import { act, render, screen } from '@testing-library/react-native';
import { createApp } from '@/App';
import { NativeDateTimePicker } from '@/components/NativeDateTimePicker';
import { createMemoryStorage } from '@/services/storage/testing/memoryStorage';
import { createMemoryRecordStore, serveRequest, startSyncedDevice } from '@/services/sync/testing/testDevice';
import { useSessionState } from '@/stores/hooks';

const USER = { id: 'user-1', email: 'user-1@gallwise.test' };
const createdAt = createTimestamp(Date.now());

export const TEST_PROFILE = { id: PROFILE_ID, diagnosisStatus: 'new', disclaimerAcceptedAt: createdAt, createdAt };

const openSessions = new Set();

function SessionRecorder() {
  openSessions.add(useSessionState((state) => state.session));
  return null;
}

afterEach(() => openSessions.forEach((session) => session?.close()));

/** Renders the app for an account whose server holds `records`, or signed out for null. Only sync is reachable. */
export async function renderApp(records) {
  const server = createMemoryRecordStore();
  const otherDevice = await startSyncedDevice(server);
  for (const [collection, collectionRecords] of Object.entries(records ?? {}))
    await otherDevice.getState().saveRecords(collection, collectionRecords);
  await otherDevice.getState().syncNow();
  otherDevice.stop();

  globalThis.fetch = async (url, { body }) => {
    if (!url.endsWith('/syncRecords')) throw new TypeError('Network request failed');
    return { ok: true, json: () => serveRequest(server, USER.id, 'syncRecords', JSON.parse(body)) };
  };
  const subscribe = (value) => (listener) => {
    listener(value);
    return () => undefined;
  };
  const App = createApp({
    auth: { subscribe: subscribe(records && USER), getIdToken: async () => 'token' },
    crashReporter: { reportError: (error) => console.error(error) },
    createBilling: () => ({
      store: 'apple',
      resumePurchases: async () => undefined,
      getOffers: async () => [{ planId: 'premium_monthly', displayPrice: '£4.99', price: 4.99 }],
      getEntitlement: async () => ({ premium: false, checkedAt: createdAt }),
    }),
    DateTimePicker: NativeDateTimePicker,
    functionsUrl: 'https://functions.gallwise.test',
    network: { subscribe: subscribe(true) },
    photoFiles: { listPhotoKeys: async () => [], getPhotoUri: async () => null },
    storage: createMemoryStorage(),
    supportEmail: 'support@gallwise.test',
  });
  render(
    <App>
      <SessionRecorder />
    </App>,
  );
}

export async function navigateTo(name, params) {
  const [{ props }] = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route);
  await act(async () => props.navigation.navigate(name, params));
}
