import { expect, type Page } from '@playwright/test';
import { callFunction } from '../../dev/scripts/testAccounts';

/** Draws `lines` as dark print on a light label. Returns it as a JPEG file and as a camera frame. */
export async function renderLabel(page: Page, lines: string[], { width = 1280, height = 720 } = {}) {
  const { jpeg, luma } = await page.evaluate(
    ({ lines, width, height }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = '#efe9dc';
      context.fillRect(0, 0, width, height);
      Object.assign(context, { fillStyle: '#222', font: '38px Inter_400Regular' });
      lines.forEach((line, index) => context.fillText(line, 60, 90 + index * 62));
      const redChannel = context.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 0);
      const luma = Array.from(redChannel, (value) => String.fromCharCode(value)).join('');
      return { jpeg: canvas.toDataURL('image/jpeg').split(',')[1], luma: btoa(luma) };
    },
    { lines, width, height },
  );
  return { jpeg: Buffer.from(jpeg, 'base64'), width, height, luma: Buffer.from(luma, 'base64') };
}

export async function pickFromLibrary(page: Page, jpeg: Buffer) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('pick-photo').click()]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

/** From Home, picks a library photo and stops at "Use photo". */
export async function pickMealPhoto(page: Page) {
  const { jpeg } = await renderLabel(page, ['Dinner'], { width: 320, height: 240 });
  await page.getByTestId('home-photo').click();
  await expect(page.getByTestId('camera-blocked').or(page.locator('video'))).toBeVisible();
  await pickFromLibrary(page, jpeg);
  await expect(page.getByTestId('use-photo')).toBeVisible();
}

/** Sends the photo under review, first agreeing to the AI model unless the account `hasConsent`. */
export async function submitMealPhoto(page: Page, { hasConsent = false } = {}) {
  await page.getByTestId('use-photo').click();
  if (!hasConsent) await page.getByTestId('ai-consent-agree').click();
}

/** From Home, opens Barcode Scan and looks `code` up by hand. */
export async function typeBarcode(page: Page, code: string) {
  await page.getByTestId('home-barcode').click();
  await page.getByTestId('type-barcode').click();
  await page.getByTestId('barcode-input').fill(code);
  await page.getByTestId('barcode-submit').click();
}

export async function getUsedCounts(account) {
  const { usage } = await callFunction(account, 'getAccountStatus', { timeZone: 'Europe/London' });
  return { photoScans: usage.photoScans.usedCount, barcodeScans: usage.barcodeScans.usedCount };
}

/** Returns a live array of the requests that `page` sends to the function `name` from now on. */
export function recordRequests(page: Page, name: string) {
  const requests = [];
  page.on('request', (request) => request.url().endsWith(`/${name}`) && requests.push(request.postDataJSON()));
  return requests;
}
