import { auditScreen } from './support/auditScreen';
import { createDishMeal, getPastTimestamp, logAttack, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';

test('acceptance 10: ticking fever shows the urgent-care banner', async ({ page }) => {
  await startWithRecords(page, { meals: [createDishMeal('lasagna', getPastTimestamp(2))] });
  await logAttack(page, { startedAt: getPastTimestamp(2, '22:30') });
  await page.getByTestId('tab-home').click();
  await page.getByTestId('attack-button').click();
  await auditScreen(page, 'log-attack');
  await page.getByRole('checkbox', { name: 'Fever' }).click();
  await expect(page.getByTestId('urgent-care-banner')).toBeInViewport({ ratio: 1 });
  await auditScreen(page, 'log-attack-urgent');
});
