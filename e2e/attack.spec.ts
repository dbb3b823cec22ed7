import { type Page } from '@playwright/test';
import { localStack } from '../dev/scripts/localStack';
import { submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import {
  createDishMeal,
  createEndedAttack,
  fetchServerRecords,
  getFieldValue,
  getPastTimestamp,
  logAttack,
  startWithRecords,
} from './support/diary';
import { expect, test } from './support/fixtures';
import { setStorageFull } from './support/storage';

const getHistoryAttacks = (page: Page) => page.getByTestId('history-screen').getByTestId('attack-row');

async function fillAttackForm(page: Page, note: string) {
  await page.getByTestId('attack-button').click();
  await page.getByRole('radio', { name: '7 out of 10' }).click();
  await page.getByRole('radio', { name: 'Back' }).click();
  await page.getByTestId('attack-note').fill(note);
}

test('acceptance 9: offline, an attack is saved in four taps, and reconnecting doubles nothing', async ({
  page,
  context,
}) => {
  const account = await startWithRecords(page);
  await context.setOffline(true);
  for (const control of [
    page.getByRole('button', { name: "I'm having an attack" }),
    page.getByRole('radio', { name: '9 out of 10' }),
    page.getByRole('radio', { name: 'Shoulder' }),
    page.getByRole('button', { name: 'Save attack' }),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    await control.tap();
  }
  await expect(getHistoryAttacks(page)).toContainText('Attack, pain 9/10');
  await expect(getHistoryAttacks(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("You're offline. Entries are saved on this phone.")).toBeVisible();
  expect(await fetchServerRecords(account, 'attacks')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => fetchServerRecords(account, 'attacks')).toMatchObject([{ pain: 9, location: 'shoulder' }]);
  await Promise.all([page.waitForResponse(/syncRecords/), page.reload()]);
  await page.getByTestId('tab-history').click();
  await expect(getHistoryAttacks(page)).toHaveCount(1);
  expect(await fetchServerRecords(account, 'attacks')).toHaveLength(1);
});

test('acceptance 10: fever, and each other warning sign, shows the urgent-care banner', async ({ page }) => {
  await startWithRecords(page);
  await page.getByTestId('attack-button').click();
  const banner = page.getByTestId('urgent-care-banner');
  const calmBannerBox = await page.getByTestId('care-banner').boundingBox();
  await auditScreen(page, 'log-attack');
  for (const name of ['Nausea', 'Vomiting', 'Bloating'])
    await page.getByRole('checkbox', { name, exact: true }).check();
  await page.getByRole('radio', { name: '7 out of 10' }).check();
  await expect(banner).toBeHidden();

  for (const name of ['Fever', 'Yellowing skin', 'Chest pain', 'Shivering', "Vomiting that won't stop", 'Dark urine']) {
    await page.getByRole('checkbox', { name }).check();
    await expect(banner).toContainText(`Get urgent care now${name}`);
    expect(await banner.boundingBox(), 'the banner is pinned and moves no control').toEqual(calmBannerBox);
    await page.getByRole('checkbox', { name }).uncheck();
    await expect(banner).toBeHidden();
  }

  await page.getByRole('radio', { name: '8 out of 10' }).check();
  await expect(banner).toContainText('Severe pain');
  await page.getByRole('radio', { name: '2 out of 10' }).check();
  await page.getByTestId('attack-started-at').fill(getFieldValue(getPastTimestamp(1, '12:00')));
  await expect(banner).toContainText('Pain for over 5 hours');
  await expect(banner.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await page.getByRole('radio', { name: "Yes, it's over" }).check();
  await page.getByRole('checkbox', { name: 'Fever' }).check();
  await page.getByRole('button', { name: 'Medicine and impact' }).click();
  await expect(banner).toContainText('Fever needs urgent care');
  await auditScreen(page, 'log-attack-urgent');
});

test('an open attack has a timer, warns after 5 hours, briefs medical staff and ends', async ({ page }) => {
  await page.clock.install({ time: '2026-06-10T03:00:00+01:00' });
  await startWithRecords(page, {
    meals: [createDishMeal('fish and chips', '2026-06-09T21:00:00+01:00')],
    attacks: [createEndedAttack('2026-02-01T22:00:00Z', { pain: 4 })],
  });
  await logAttack(page, { pain: 5 });
  await page.getByTestId('tab-home').click();
  const home = page.getByTestId('home-screen');
  await expect(home.getByTestId('care-banner')).toContainText('Seek medical care');

  await page.clock.fastForward('05:01:00');
  await expect(page.getByTestId('attack-timer')).toHaveText(/^5 h \d min$/);
  await expect(home.getByTestId('urgent-care-banner')).toContainText('Pain for over 5 hours');
  await expect(page.getByTestId('open-attack')).toBeInViewport({ ratio: 1 });
  await auditScreen(page, 'home-open-attack');

  await page.getByRole('button', { name: 'Update' }).click();
  await page.getByRole('checkbox', { name: 'Nausea' }).check();
  await expect(page.getByLabel('Medicine taken')).toBeHidden();
  await page.getByRole('button', { name: 'Medicine and impact' }).click();
  await page.getByLabel('Medicine taken').fill('Ibuprofen 400 mg at 4');
  await page.getByTestId('save-attack').click();
  await page.getByRole('button', { name: 'Show to medical staff' }).click();
  for (const text of [
    'Today, 03:00',
    '5 out of 10',
    'Nausea',
    'Ibuprofen 400 mg at 4',
    'Fish and chips',
    '1 since 1 Feb 2026',
  ])
    await expect(page.getByTestId('medical-card-screen')).toContainText(text);
  await auditScreen(page, 'medical-card');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: "It's over" }).click();
  await page.getByTestId('attack-ended-at').fill('2026-06-10T02:00');
  await expect(page.getByText("The end can't be before the start.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save end time' })).toBeDisabled();
  await page.getByTestId('attack-ended-at').fill('2026-06-10T07:30');
  await auditScreen(page, 'end-attack');
  await page.getByRole('button', { name: 'Save end time' }).click();
  await expect(page.getByTestId('attack-button')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('tab-history').click();
  await expect(getHistoryAttacks(page)).toContainText(/Lasted 4 h (2\d|30) min/);
});

test('a day-old attack asks whether it has ended, and does not hide the attack button', async ({ page }) => {
  await startWithRecords(page, {
    attacks: [createEndedAttack(getPastTimestamp(2), { isOngoing: true, endedAt: undefined })],
  });
  await expect(page.getByText('Has this attack ended?')).toBeVisible();
  await expect(page.getByTestId('attack-button')).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: "It's over" }).click();
  await page.getByRole('button', { name: "I don't know when" }).click();
  await page.getByTestId('tab-history').click();
  await expect(getHistoryAttacks(page)).toContainText('End not recorded');
});

test('the form scrolls to what it refuses, and asks before its input is lost', async ({ page }) => {
  await startWithRecords(page);
  await page.getByTestId('attack-button').click();
  async function expectRefusal(message) {
    await page.getByTestId('save-attack').click();
    await expect(page.getByText(message)).toBeInViewport();
  }

  await page.getByTestId('attack-started-at').fill(getFieldValue(getPastTimestamp(-2)));
  await expectRefusal('Choose a pain level.');
  await page.getByRole('radio', { name: '4 out of 10' }).check();
  await expectRefusal('Choose where it hurts most.');
  await page.getByRole('radio', { name: 'Back' }).check();
  await expectRefusal("The start can't be in the future.");
  await page.getByTestId('attack-started-at').fill(getFieldValue(getPastTimestamp(2)));
  await expectRefusal('Choose whether it has ended.');
  await page.getByRole('radio', { name: "Yes, it's over" }).check();
  await page.getByTestId('attack-ended-at').fill(getFieldValue(getPastTimestamp(3)));
  await expectRefusal("The end can't be before the start.");

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Stay here' }).click();
  await page.getByRole('radio', { name: "Yes, but I don't know when" }).check();
  await page.getByTestId('save-attack').click();
  await expect(getHistoryAttacks(page)).toContainText('19:00 · End not recorded');
});

test('a failed write keeps the form and says so', async ({ page }) => {
  const account = await startWithRecords(page);
  await fillAttackForm(page, 'After the party');
  await setStorageFull(page, true);
  await page.getByTestId('save-attack').click();
  await expect(page.getByText("Couldn't save on this phone.")).toBeInViewport();
  await expect(page.getByTestId('attack-note')).toHaveValue('After the party');
  await expect(page.getByRole('radio', { name: '7 out of 10' })).toBeChecked();

  await setStorageFull(page, false);
  await page.getByTestId('save-attack').click();
  await expect(getHistoryAttacks(page)).toHaveCount(1);
  await expect.poll(() => fetchServerRecords(account, 'attacks')).toMatchObject([{ note: 'After the party' }]);
});

test('an entry is kept if the session ends while its form is open', async ({ page, context }) => {
  const account = await startWithRecords(page);
  await context.setOffline(true);
  await fillAttackForm(page, 'Typed before the session ended');
  let refusalCount = 0;
  await page.route(`${localStack.functionsUrl}/syncRecords`, async (route) => {
    await route.fulfill({ status: 401, json: { error: { code: 'unauthenticated', message: 'Expired.' } } });
    refusalCount++;
  });
  await context.setOffline(false);
  await expect.poll(() => refusalCount, 'the refreshed token is refused too').toBeGreaterThanOrEqual(2);

  await page.getByRole('checkbox', { name: 'Nausea' }).check();
  await page.getByTestId('save-attack').click();
  await expect(page.getByTestId('welcome-screen')).toContainText('Your session has ended');
  await page.unrouteAll();
  await submitCredentials(page, account);
  await expect(page.getByTestId('open-attack')).toContainText('Pain 7/10');
  await expect
    .poll(() => fetchServerRecords(account, 'attacks'))
    .toMatchObject([{ note: 'Typed before the session ended', symptoms: ['nausea'] }]);
});

test.describe('in Australia', () => {
  test.use({ locale: 'en-AU' });

  test("When to get help opens signed out and offline, with the region's number", async ({ page, context }) => {
    await page.goto('/');
    await expect(page.getByTestId('welcome-screen')).toBeVisible();
    await context.setOffline(true);
    await page.getByRole('button', { name: 'When to get help' }).click();
    await expect(page.getByText('Pain for over 5 hours')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Call 000' })).toBeInViewport({ ratio: 1 });
    await auditScreen(page, 'get-help');
  });
});
