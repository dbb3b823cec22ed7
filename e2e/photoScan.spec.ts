import type { Page } from '@playwright/test';
import { startAsNewUser, submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import { listStoredPhotoKeys, setModelAnswer } from './support/backend';
import { cameraTest as test } from './support/cameraFeed';
import { expect } from './support/fixtures';
import {
  getUsedCounts,
  pickFromLibrary,
  pickMealPhoto,
  recordRequests,
  renderLabel,
  submitMealPhoto,
} from './support/scan';

function countDevicePhotos(page: Page, { userId }) {
  return page.evaluate(async (name) => (await (await caches.open(name)).keys()).length, `photos/${userId}`);
}

async function discardResult(page: Page) {
  await page.getByTestId('meal-result-screen').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

function refuseRequests(page: Page, name: string, status: number, code: string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(`**/${name}`, (route) =>
    route.fulfill({ status, headers, json: { error: { code, message: code } } }),
  );
}

test('acceptance 3: a photo of fettuccine alfredo is risky, with cream and butter flagged', async ({ page }) => {
  const account = await startAsNewUser(page);
  const uploads = recordRequests(page, 'issueUploadTarget');
  await page.getByTestId('home-photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await expect(page.getByTestId('scans-left')).toHaveText('3 scans left today');
  await auditScreen(page, 'photo-camera');
  await page.getByTestId('shutter').click();
  await expect(page.getByTestId('scan-photo')).toBeVisible();
  await auditScreen(page, 'photo-review');

  await page.getByTestId('use-photo').click();
  await auditScreen(page, 'photo-consent');
  await page.getByRole('button', { name: 'Not now' }).click();
  expect(uploads).toEqual([]);
  await submitMealPhoto(page);

  await expect(page.getByTestId('band')).toHaveText('Risky');
  expect(Number(await page.getByTestId('score').textContent())).toBeLessThan(40);
  for (const name of [/^(heavy |double )?cream/i, /^butter/i]) {
    const row = page.getByTestId('flagged-ingredient').filter({ hasText: name });
    await expect(row).toContainText('General knowledge');
    await expect(row).toContainText(/fat.*\./i);
  }

  await page.getByRole('button', { name: 'I ate this' }).click();
  await page.getByTestId('confirm-eaten-at').click();
  await expect(page.getByText('1/3 photo scans today')).toBeVisible();
  await expect.poll(() => countDevicePhotos(page, account)).toBe(0);
  await expect(page.getByTestId('meal-photo').locator('img')).toHaveAttribute('src', /^http/);
  expect(await listStoredPhotoKeys(account)).toHaveLength(1);
  await expect(page.getByTestId('retry-photo')).toBeHidden();
});

test('an upload is upright, at most 1280 pixels and without metadata, and Discard deletes it', async ({ page }) => {
  const account = await startAsNewUser(page);
  const { jpeg } = await renderLabel(page, ['Dinner'], { width: 1600, height: 800 });
  // An APP1 segment whose one EXIF tag says "rotate by 90 degrees".
  const exifSegment = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  await page.getByTestId('home-photo').click();
  await pickFromLibrary(page, Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]));
  const uploadRequest = page.waitForRequest((request) => request.method() === 'PUT');
  await submitMealPhoto(page);
  const upload = (await uploadRequest).postDataBuffer();
  const frameHeaderIndex = upload.indexOf(Buffer.from('ffc00011', 'hex'));
  const size = { height: upload.readUInt16BE(frameHeaderIndex + 5), width: upload.readUInt16BE(frameHeaderIndex + 7) };
  expect(size).toEqual({ width: 640, height: 1280 });
  expect(upload.includes('Exif')).toBe(false);

  await discardResult(page);
  await expect.poll(() => listStoredPhotoKeys(account)).toEqual([]);
  expect(await countDevicePhotos(page, account)).toBe(0);
  await expect(page.getByText('1/3 photo scans today')).toBeVisible();
});

test('offline, the photo waits on Home across a restart and is scanned later', async ({ page, context }) => {
  const account = await startAsNewUser(page);
  await pickMealPhoto(page);
  await context.setOffline(true);
  await submitMealPhoto(page);
  await expect(page.getByTestId('scan-failure')).toContainText('Scan needs internet');
  await auditScreen(page, 'photo-offline');
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('retry-photo')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await page.getByTestId('retry-photo').click();
  await submitMealPhoto(page, { hasConsent: true });
  await discardResult(page);
  await expect(page.getByTestId('retry-photo')).toBeHidden();
  expect(await getUsedCounts(account)).toEqual({ photoScans: 1, barcodeScans: 0 });
});

test('a refusal, a timeout, a model error and a non-food photo give no score and cost nothing', async ({ page }) => {
  await page.clock.install();
  const account = await startAsNewUser(page);
  const failure = page.getByTestId('scan-failure');
  await pickMealPhoto(page);
  await refuseRequests(page, 'analyzePhoto', 429, 'rateLimited');
  await submitMealPhoto(page);
  await expect(failure).toContainText('a lot of requests');

  await page.route('**/analyzePhoto', () => undefined);
  await Promise.all([page.waitForRequest('**/analyzePhoto'), submitMealPhoto(page, { hasConsent: true })]);
  await page.clock.fastForward(30_000);
  await expect(failure).toContainText(/Couldn't recognise a meal.*took too long/);
  await expect.poll(() => listStoredPhotoKeys(account)).toEqual([]);

  await page.unrouteAll();
  await setModelAnswer(account, 'error');
  await submitMealPhoto(page, { hasConsent: true });
  await expect(failure).toContainText(/Couldn't recognise a meal.*having trouble/);

  await setModelAnswer(account, 'nonFood');
  await submitMealPhoto(page, { hasConsent: true });
  await expect(failure).toContainText(/Couldn't recognise a meal.*good light/);
  await auditScreen(page, 'photo-unrecognized');
  await page.getByTestId('header-back').click();
  await expect.poll(() => countDevicePhotos(page, account)).toBe(0);
  await expect(page.getByTestId('retry-photo')).toBeHidden();
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 0 });
});

test('a reply after Cancel is ignored, and the same photo is then charged once', async ({ page }) => {
  const account = await startAsNewUser(page);
  await pickMealPhoto(page);
  const heldReply = new Promise<() => Promise<void>>((resolve) => {
    const delayReply = async (route) => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    };
    page.route('**/analyzePhoto', delayReply, { times: 1 });
  });
  await submitMealPhoto(page);
  const releaseReply = await heldReply;
  await expect(page.getByTestId('scan-caption')).toHaveText('Finding the ingredients…');
  await auditScreen(page, 'photo-progress');
  await page.getByTestId('cancel-scan').click();
  await releaseReply();

  await submitMealPhoto(page, { hasConsent: true });
  await expect(page.getByTestId('band')).toHaveText('Risky');
  expect(await getUsedCounts(account)).toEqual({ photoScans: 1, barcodeScans: 0 });
});

test('a session that ends during a scan keeps the photo for the next sign-in', async ({ page }) => {
  const account = await startAsNewUser(page);
  await pickMealPhoto(page);
  await refuseRequests(page, 'analyzePhoto', 401, 'unauthenticated');
  await submitMealPhoto(page);
  await expect(page.getByText(/session (has )?(ended|expired)/i)).toBeVisible();
  await submitCredentials(page, account);
  await page.getByTestId('retry-photo').click();
  await auditScreen(page, 'photo-retry');
  await page.getByTestId('discard-photo').click();
  await expect.poll(() => countDevicePhotos(page, account)).toBe(0);
  await expect.poll(() => listStoredPhotoKeys(account)).toEqual([]);
});

test('with no scans left, a waiting photo opens the Paywall before any upload', async ({ page, context }) => {
  await startAsNewUser(page);
  await pickMealPhoto(page);
  await context.setOffline(true);
  await submitMealPhoto(page);
  await expect(page.getByTestId('scan-failure')).toBeVisible();
  await page.getByTestId('header-back').click();
  await context.setOffline(false);
  for (let scanIndex = 0; scanIndex < 3; scanIndex += 1) {
    await pickMealPhoto(page);
    await submitMealPhoto(page, { hasConsent: true });
    await discardResult(page);
  }

  const uploads = recordRequests(page, 'issueUploadTarget');
  await page.getByTestId('retry-photo').click();
  await submitMealPhoto(page, { hasConsent: true });
  await expect(page.getByTestId('paywall-screen')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('scan-failure')).toContainText("You've used today's photo scans");
  expect(uploads).toEqual([]);
});
