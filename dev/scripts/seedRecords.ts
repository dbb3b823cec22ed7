import { randomUUID } from 'node:crypto';
import {
  COLLECTION_NAMES,
  createTimestamp,
  MAX_SYNC_CHANGE_COUNT,
  type CollectionName,
  type DiaryRecord,
  type EndpointResponse,
} from '@gallwise/core';
import { callFunction, createTestAccount, type TestAccount } from './testAccounts';

export type RecordsByCollection = { [Name in CollectionName]?: readonly DiaryRecord<Name>[] };

/** Stores `records` in the account through `syncRecords`, as another device would. Rejects if one is refused. */
export async function seedRecords(account: TestAccount, records: RecordsByCollection): Promise<void> {
  const edits = [{ id: randomUUID(), kind: 'put' as const }];
  const changes = COLLECTION_NAMES.flatMap((collection) =>
    (records[collection] ?? []).map((record) => ({ collection, id: record.id, record, edits })),
  );
  let cursor: number | null = null;
  for (let index = 0; index < changes.length; index += MAX_SYNC_CHANGE_COUNT) {
    const request = { cursor, changes: changes.slice(index, index + MAX_SYNC_CHANGE_COUNT) };
    const response: EndpointResponse<'syncRecords'> = await callFunction(account, 'syncRecords', request);
    if (response.rejected.length > 0) throw new Error(`syncRecords rejected ${JSON.stringify(response.rejected)}`);
    cursor = response.cursor;
  }
}

/** Creates an account that has completed Onboarding and holds `records`. */
export async function createSeededAccount(records: RecordsByCollection): Promise<TestAccount> {
  const account = await createTestAccount();
  const createdAt = createTimestamp(Date.now());
  await seedRecords(account, {
    profile: [{ id: 'profile', diagnosisStatus: 'awaitingSurgery', disclaimerAcceptedAt: createdAt, createdAt }],
    ...records,
  });
  return account;
}
