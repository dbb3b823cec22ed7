import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { createSampleDiary } from '../dev/sampleDiary/createSampleDiary';
import { createMeal } from '../packages/core/src/diary/testing/records';
import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { grantPremium } from './support/backend';
import { createEndedAttack, getPastTimestamp, startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';

/** Returns one dinner per row of [days ago, ingredient names], each followed by an attack after 3 h 30 min. */
function createPainfulDinners(rows) {
  return {
    meals: rows.map(([dayCount, names]) => createMeal(getPastTimestamp(dayCount), names)),
    attacks: rows.map(([dayCount]) => createEndedAttack(getPastTimestamp(dayCount, '22:30'))),
  };
}

async function downloadReport(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function readTotals(totals) {
  return (await totals.allTextContents()).map((text) => text.replace(/\s/g, ''));
}

test('acceptance 8: two painful meals with shrimp make it a learned trigger with weight 1.0', async ({ page }) => {
  await startWithRecords(
    page,
    createPainfulDinners([
      [3, ['shrimp', 'rice']],
      [6, ['shrimp', 'noodles']],
    ]),
  );
  await page.getByTestId('tab-patterns').click();
  const row = page.getByTestId('trigger-row');
  await expect(row).toHaveText(/^Shrimp.*Learned trigger, weight 1\.0.*Pain after 2 of 2 meals/);
  await expect(page.getByTestId('median-delay')).toHaveText(/3 h 30 min.*based on 2 attacks/);

  await row.click();
  const screen = page.getByTestId('trigger-meals-screen');
  await expect(screen.getByTestId('meal-row')).toHaveText([/rice.*Pain 3 h 30 min later/, /noodles/]);
  await expect(screen.getByTestId('next-step')).toContainText('Never eat a food just to test it');
  await auditScreen(page, 'trigger-meals');

  await page.getByRole('button', { name: 'Dismiss shrimp' }).click();
  await expect(page.getByTestId('dismissed-triggers')).toBeVisible();
  await expect(row).toHaveCount(0);
  await page.getByRole('button', { name: 'Restore shrimp' }).click();
  await expect(row).toContainText('Learned trigger');
});

test('an empty diary says what is needed', async ({ page }) => {
  await startAsNewUser(page, { triggerNames: ['Cream'] });
  await page.getByTestId('tab-patterns').click();
  await expect(page.getByTestId('patterns-empty')).toContainText('Log your meals');
  await expect(page.getByTestId('trigger-row')).toContainText('Added by you, weight 0.8');
  await auditScreen(page, 'patterns-empty');
  await page.getByRole('button', { name: 'How patterns work' }).click();
  await expect(page.getByTestId('patterns-method-sheet')).toContainText('simulated diaries');
  await auditScreen(page, 'patterns-method');
});

test('the free plan shows three rows and 30 days, and holds no locked name', async ({ page }) => {
  const { meals, attacks } = createPainfulDinners([
    ...[2, 4, 6, 8, 40].map((day) => [day, ['shrimp']]),
    ...[10, 12, 14, 16].map((day) => [day, ['okra', 'mango']]),
    ...[18, 20, 22, 24].map((day) => [day, ['coffee']]),
    ...[26, 28].map((day) => [day, ['radish']]),
  ]);
  meals.push(...[3, 5].map((day) => createMeal(getPastTimestamp(day), ['radish'])));
  meals.push(...Array.from({ length: 40 }, (_, day) => createMeal(getPastTimestamp(day + 2, '08:00'), ['oats'])));
  await startWithRecords(page, { meals, attacks });
  await page.getByTestId('tab-patterns').click();

  const rows = page.getByTestId('trigger-row');
  await expect(rows).toHaveCount(3);
  await expect(rows.filter({ hasText: 'okra' })).toHaveText(/mango.*can't tell them apart/i);
  await expect(page.getByTestId('locked-triggers')).toContainText('1 more');
  await expect(page.getByTestId('safe-meals').getByTestId('meal-row')).toHaveText([/oats/]);
  expect(await page.getByTestId('patterns-screen').innerHTML()).not.toMatch(/radish|fat-tolerance|trend-chart/i);
  await auditScreen(page, 'patterns-free');

  await rows.filter({ hasText: 'Shrimp' }).click();
  await expect(page.getByTestId('trigger-meals-screen').getByTestId('meal-row')).toHaveCount(4);
  await expect(page.getByTestId('hidden-meals')).toContainText('1 older meal');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByTestId('open-report').click();
  expect((await downloadReport(page, 'Share PDF')).match(/<article>/g)).toHaveLength(attacks.length - 1);
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByTestId('paywall-screen')).toBeVisible();
});

test('Premium shows the trends, and the report has the totals of the screen', async ({ page, context }) => {
  const note = '=1+1 <script>document.title = "ran"</script> crème fraîche';
  const { meals, attacks } = createSampleDiary({ dayCount: 85, endTimeMs: Date.parse(getPastTimestamp(1)) });
  attacks[0].note = note;
  await grantPremium(await startWithRecords(page, { meals, attacks }));
  await page.reload();
  await page.getByTestId('tab-patterns').click();
  await expect(page.getByTestId('fat-tolerance')).toBeVisible();
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByTestId('total-attacks')).toHaveText(`Attacks${attacks.length}in 90 days`);
  await auditScreen(page, 'patterns-premium');

  for (const chart of [page.getByTestId('trend-chart'), page.getByTestId('onset-chart')]) {
    await chart.getByRole('button', { name: 'Show figures' }).click();
    const counts = await chart.getByText(/^\d+ attacks?$/).allTextContents();
    expect(counts.reduce((total, text) => total + parseInt(text), 0)).toBe(attacks.length);
  }
  const screenTotals = await readTotals(page.getByTestId(/^total-/));

  await page.getByTestId('open-report').click();
  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByLabel('To', { exact: true }).fill(getPastTimestamp(60).slice(0, 10));
  await expect(page.getByText("The end can't be before the start.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  await page.getByLabel('To', { exact: true }).fill(getPastTimestamp(0).slice(0, 10));
  await page.getByLabel('From', { exact: true }).fill(getPastTimestamp(89).slice(0, 10));

  const reportPage = await context.newPage();
  await reportPage.setContent(await downloadReport(page, 'Share PDF'));
  expect(await readTotals(reportPage.locator('.total'))).toEqual(screenTotals);
  await expect(reportPage.locator('article')).toHaveCount(attacks.length);
  await expect(reportPage.getByText(note)).toBeVisible();
  await reportPage.close();

  const { data } = Papa.parse(await downloadReport(page, 'Share CSV'), { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(meals.length + attacks.length);
  expect(data.map(({ Note }) => Note)).toContain(`'${note}`);
  await auditScreen(page, 'report');
});
