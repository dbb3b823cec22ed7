import { randomUUID } from 'node:crypto';
import { FREE_QUOTA_LIMITS } from '@gallwise/core';
import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { DEMO_PRODUCTS } from '../dev/demoProducts';
import { callFunction, createTestAccount } from '../dev/scripts/testAccounts';
import { createSeededAccount } from '../dev/scripts/seedRecords';
import { submitCredentials } from './support/account';
import { auditScreen } from './support/auditScreen';
import { configureStore, listStoredPhotoKeys } from './support/backend';
import { startWithRecords } from './support/diary';
import { expect, test } from './support/fixtures';
import { buyPremium } from './support/premium';
import { typeBarcode } from './support/scan';

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

async function scanOnAnotherPhone(account) {
  const target = await callFunction(account, 'issueUploadTarget', { photoId: randomUUID(), byteCount: JPEG.length });
  await fetch(target.uploadUrl, { method: 'PUT', headers: target.headers, body: JPEG });
  await callFunction(account, 'analyzePhoto', { ...target, requestId: randomUUID(), timeZone: getMiddayTimeZone() });
}

/** Returns a zone in which the day does not end during the test. */
function getMiddayTimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

async function openSubscription(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-subscription').click();
}

async function openPaywall(page: Page) {
  await openSubscription(page);
  await page.getByTestId('open-paywall').click();
}

async function reopenSubscription(page: Page) {
  await page.getByTestId('subscription-screen').getByTestId('header-back').click();
  await page.getByTestId('settings-subscription').click();
}

test('acceptance 2: after 3 photo scans the Paywall opens and nothing is uploaded', async ({ page }) => {
  const account = await createSeededAccount({});
  for (let index = 0; index < 3; index++) await scanOnAnotherPhone(account);
  const photoRequests = [];
  page.on('request', (request) => {
    if (/issueUploadTarget|devMedia|analyzePhoto/.test(request.url())) photoRequests.push(request.url());
  });
  await page.goto('/');
  await submitCredentials(page, account);
  await expect(page.getByText('3/3 photo scans today')).toBeVisible();

  await page.getByTestId('home-photo').click();
  await expect(page.getByTestId('paywall-reason')).toContainText(/today's 3 photo scans.*3 more in 1\d h/);
  await expect(page.getByTestId('subscribe')).toHaveText('Subscribe for $39.99 a year');
  await auditScreen(page, 'paywall-quota');
  expect(photoRequests).toEqual([]);
  expect(await listStoredPhotoKeys(account)).toHaveLength(3);

  await page.getByRole('button', { name: 'Type it instead, for free' }).click();
  await expect(page.getByTestId('type-meal-screen')).toBeVisible();
  await page.getByTestId('header-back').click();
  await page.getByTestId('home-photo').click();
  await buyPremium(page);
  await expect(page.getByTestId('home-screen')).toBeVisible();
  await expect(page.getByText('3/3 photo scans today')).toBeHidden();
  await scanOnAnotherPhone(account);
});

test('a cancelled, failed or pending purchase has its own message and leaves the Paywall open', async ({ page }) => {
  const account = await startWithRecords(page);
  await openSubscription(page);
  await expect(page.getByTestId('quota-barcodeScans')).toContainText(/0 of 30 used.*Resets/);
  await auditScreen(page, 'subscription-free');
  await page.getByTestId('open-paywall').click();

  for (const [storeAnswer, message] of [
    ['cancelled', "You haven't been charged"],
    ['error', 'Something went wrong with the App Store'],
    ['pending', 'waiting for approval'],
  ]) {
    await configureStore(account, { storeAnswer });
    await page.getByTestId('subscribe').click();
    await expect(page.getByTestId('billing-notice')).toContainText(message);
    await expect(page.getByTestId('billing-notice')).toBeInViewport();
  }
  await auditScreen(page, 'paywall-pending');

  await configureStore(account, { subscription: { status: 'active' } });
  await page.getByTestId('paywall-restore').click();
  await expect(page.getByTestId('paywall-screen')).toBeHidden();
  await expect(page.getByTestId('plan-card')).toContainText('Renews on');
});

test('Subscription follows a purchase through cancellation, a failed payment and a refund', async ({ page }) => {
  const account = await startWithRecords(page);
  await openPaywall(page);
  await page.getByRole('button', { name: 'Terms', exact: true }).click();
  await page.getByTestId('legal-document-screen').getByTestId('header-back').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByTestId('subscribe')).toHaveText('Subscribe for $5.99 a month');
  await buyPremium(page);
  await expect(page.getByTestId('plan-card')).toContainText(/Premium.*Monthly.*Renews on/);

  await page.getByTestId('manage-subscription').click();
  await expect(page.getByTestId('plan-card')).toContainText("It won't renew");

  await configureStore(account, { subscription: { status: 'gracePeriod' } });
  await reopenSubscription(page);
  await expect(page.getByText("Your last payment didn't go through")).toBeVisible();
  await auditScreen(page, 'subscription-premium');

  await configureStore(account, { subscription: { status: 'refunded' } });
  await reopenSubscription(page);
  await expect(page.getByTestId('plan-card')).toContainText(/Free.*refunded/);
  await page.getByTestId('subscription-restore').click();
  await expect(page.getByTestId('toast')).toContainText('No active subscription was found');
});

test("another account's purchase is not restored", async ({ page }) => {
  const buyer = await createTestAccount();
  const { accountToken } = await callFunction(buyer, 'preparePurchase', {});
  await configureStore(buyer, { purchase: { planId: 'premium_yearly', accountToken } });
  await configureStore(await startWithRecords(page), { storeAccountId: buyer.userId });

  await openPaywall(page);
  await page.getByTestId('paywall-restore').click();
  await expect(page.getByTestId('billing-notice')).toContainText('belongs to another Gallwise account');
});

test('offline, the Paywall offers a retry and recovers with the connection', async ({ page, context }) => {
  await startWithRecords(page);
  await context.setOffline(true);
  await openPaywall(page);
  await expect(page.getByTestId('offers-failed')).toContainText("Couldn't get prices");
  await expect(page.getByTestId('subscribe')).toBeHidden();
  await auditScreen(page, 'paywall-offline');

  await context.setOffline(false);
  await expect(page.getByTestId('subscribe')).toBeVisible();
});

test('without the server, the last known entitlement holds until it expires', async ({ page }) => {
  await startWithRecords(page);
  await openPaywall(page);
  await buyPremium(page);
  await page.route(/getAccountStatus|refreshEntitlement/, (route) => route.abort());

  await page.reload();
  await openSubscription(page);
  await expect(page.getByText("Couldn't check just now")).toBeVisible();
  await expect(page.getByTestId('plan-card')).toContainText('Renews on');

  await page.clock.setSystemTime(Date.now() + 370 * millisecondsInDay);
  await reopenSubscription(page);
  await expect(page.getByTestId('plan-card')).toContainText(/Free.*Premium ended on/);
});

test('a refund that the phone has not seen yet leaves the Paywall open', async ({ page }) => {
  const account = await startWithRecords(page);
  for (let index = 0; index < FREE_QUOTA_LIMITS.barcodeScans; index++) {
    await callFunction(account, 'lookupBarcode', {
      code: DEMO_PRODUCTS[0].barcode,
      requestId: randomUUID(),
      timeZone: getMiddayTimeZone(),
    });
  }
  await openPaywall(page);
  await buyPremium(page);
  await configureStore(account, { subscription: { status: 'refunded' } });
  await callFunction(account, 'refreshEntitlement', {});

  await page.getByTestId('header-back').click();
  await page.getByTestId('tab-home').click();
  await typeBarcode(page, DEMO_PRODUCTS[1].barcode);
  await expect(page.getByTestId('paywall-reason')).toContainText("this month's 30 barcode scans");
  await page.getByTestId('paywall-restore').click();
  await expect(page.getByTestId('billing-notice')).toContainText('No active subscription');
});
