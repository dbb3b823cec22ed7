import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { createTimestamp, type Attack } from '@gallwise/core';
import { expect, type Page } from '@playwright/test';
import { addHours, set, subDays } from 'date-fns';
import { createSeededAccount, type RecordsByCollection } from '../../dev/scripts/seedRecords';
import { callFunction, type TestAccount } from '../../dev/scripts/testAccounts';
import { submitCredentials } from './account';

export { createDishMeal } from '../../dev/sampleDiary/dishMeal';

/** Returns the timestamp of `time` (`HH:mm`, London time) on the day `dayCount` days before today. */
export function getPastTimestamp(dayCount: number, time = '19:00') {
  const [hours, minutes] = time.split(':').map(Number);
  return createTimestamp(set(subDays(TZDate.tz('Europe/London'), dayCount), { hours, minutes, seconds: 0 }));
}

/** Returns `timestamp` as the value of a date and time field. */
export function getFieldValue(timestamp: string) {
  return timestamp.slice(0, 'yyyy-MM-ddTHH:mm'.length);
}

/** Returns an attack of one hour. */
export function createEndedAttack(startedAt: string, overrides: Partial<Attack> = {}): Attack {
  return {
    id: randomUUID(),
    startedAt,
    endedAt: createTimestamp(addHours(new TZDate(startedAt, 'Europe/London'), 1)),
    isOngoing: false,
    pain: 6,
    location: 'upperRight',
    symptoms: [],
    impacts: [],
    createdAt: startedAt,
    ...overrides,
  };
}

/** Creates an account with a profile and `records`, signs in and returns the account with Home open. */
export async function startWithRecords(page: Page, records: RecordsByCollection = {}) {
  const [account] = await Promise.all([createSeededAccount(records), page.goto('/')]);
  await submitCredentials(page, account);
  await expect(page.getByTestId('home-screen')).toBeVisible();
  await expect(page.getByTestId('restore-notice')).toBeHidden();
  return account;
}

/** Returns the newest records of `collection` that the server holds. */
export async function fetchServerRecords(account: TestAccount, collection: string) {
  const { restorePage } = await callFunction(account, 'syncRecords', { cursor: null, changes: [] });
  return restorePage.records
    .filter((entry) => entry.collection === collection && entry.record)
    .map(({ record }) => record);
}

/** Logs an attack from Home and ends on History. It is ongoing, unless `startedAt` back-dates it. */
export async function logAttack(page: Page, { pain = 6, startedAt }: { pain?: number; startedAt?: string } = {}) {
  await page.getByTestId('tab-home').click();
  await page.getByTestId('attack-button').click();
  await page.getByRole('radio', { name: `${pain} out of 10` }).click();
  await page.getByRole('radio', { name: 'Upper right' }).click();
  if (startedAt) {
    await page.getByTestId('attack-started-at').fill(getFieldValue(startedAt));
    await page.getByRole('radio', { name: "Yes, it's over" }).click();
  }
  await page.getByTestId('save-attack').click();
  await expect(page.getByRole('tab', { name: 'History', selected: true })).toBeVisible();
}
