import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test('explains the score, its limits and its sources while offline', async ({ page, context }) => {
  await startAsNewUser(page);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Sources/ }).click();
  await page.getByTestId('legal-document-screen').getByRole('button', { name: 'Health sources and method' }).click();

  const screen = page.getByTestId('score-method-screen');
  for (const text of [
    '70 to 100',
    'not clinical pain thresholds',
    'Over 17.5 g of fat',
    "Don't go fat-free",
    'Not an allergy check',
  ]) {
    await expect(screen).toContainText(text);
  }
  await auditScreen(page, 'score-method');

  await page.evaluate(() => {
    window.open = (url) => void (document.body.dataset.openedUrl = String(url));
  });
  await screen.getByRole('button', { name: /Dietary advice/ }).click();
  await expect(page.locator('body')).toHaveAttribute('data-opened-url', /^https:\/\/www\.cuh\.nhs\.uk\//);
});
