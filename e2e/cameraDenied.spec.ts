import { DEMO_PRODUCTS } from '../dev/demoProducts';
import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { pickFromLibrary, renderLabel, submitMealPhoto, typeBarcode } from './support/scan';

test('without the camera, each scanner offers Settings and another way on', async ({ page }) => {
  await startAsNewUser(page);
  await page.getByTestId('home-photo').click();
  await expect(page.getByTestId('camera-blocked')).toContainText('Camera access is off');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await auditScreen(page, 'photo-denied');

  await pickFromLibrary(page, Buffer.from('not an image'));
  await expect(page.getByText("Couldn't open that photo")).toBeVisible();
  await pickFromLibrary(page, (await renderLabel(page, ['Dinner'], { width: 320, height: 240 })).jpeg);
  await submitMealPhoto(page);
  await expect(page.getByTestId('band')).toHaveText('Risky');
  await page.getByRole('button', { name: 'Discard' }).click();

  await typeBarcode(page, DEMO_PRODUCTS[0].barcode);
  await expect(page.getByTestId('meal-title')).toHaveText(DEMO_PRODUCTS[0].name);
});
