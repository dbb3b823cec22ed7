import type { Page } from '@playwright/test';

/** Returns every key and value that the app holds on the device, in localStorage and in `browserStorage`. */
export async function readStoredEntries(page: Page): Promise<Record<string, string>> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return Object.fromEntries(
    origins.flatMap(({ localStorage, indexedDB }) => [
      ...localStorage.map(({ name, value }) => [name, value]),
      ...indexedDB
        .filter(({ name }) => name === 'keyval-store')
        .flatMap(({ stores }) => stores[0].records.map(({ key, value }) => [key, value])),
    ]),
  );
}

/** Makes every write to the device's storage fail, as on a full phone, or succeed again. */
export async function setStorageFull(page: Page, isFull: boolean) {
  await page.evaluate((isFull) => {
    globalThis.originalPut ??= IDBObjectStore.prototype.put;
    const refuseWrite = () => {
      throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = isFull ? refuseWrite : globalThis.originalPut;
  }, isFull);
}
