import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { createDishMeal, createEndedAttack, getPastTimestamp, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';

test('on the first day and offline, ideas leave out triggers and open their result', async ({ page, context }) => {
  await startAsNewUser(page, { triggerNames: ['Prawns'] });
  await context.setOffline(true);
  await page.getByRole('button', { name: /What can I eat/ }).click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await expect(page.getByTestId('hidden-ideas')).toHaveText('1 idea is hidden because of your triggers.');
  await expect(page.getByTestId('idea').filter({ hasText: 'shrimp' })).toHaveCount(0);
  await auditScreen(page, 'ideas');

  await page.getByRole('radio', { name: 'Eating out' }).click();
  await page.getByTestId('idea').filter({ hasText: 'Chicken pho' }).click();
  await expect(page.getByTestId('meal-title')).toHaveText('Chicken pho');
  await expect(page.getByTestId('band')).toHaveText('Lower risk for you');
});

test('own meals are listed only if pain never followed and they are not risky', async ({ page }) => {
  const dishNames = ['porridge', 'porridge', 'fish and chips', 'lentil soup', 'lentil soup'];
  await startWithRecords(page, {
    meals: dishNames.map((name, index) => createDishMeal(name, getPastTimestamp(3 + 2 * index))),
    attacks: [createEndedAttack(getPastTimestamp(11, '21:00'))],
  });
  await page.getByRole('button', { name: /What can I eat/ }).click();
  await expect(page.getByTestId('own-meal')).toHaveText([/Porridge.*Eaten 2 times/]);
  await auditScreen(page, 'ideas-own');
});
