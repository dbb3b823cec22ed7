import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { COLLECTION_NAMES, recordSchemas } from '@gallwise/core';
import { createCompleteRecords, createId } from '@gallwise/core/src/sync/testing/records';
import { setLogLevel } from 'firebase/firestore';
import { z } from 'zod';

const HEAD_REVISION = 7;
const OPERATIONS = ['read', 'list', 'create', 'update', 'delete'];

let environment;
let userId;
let records;
let owner;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-gallwise-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
afterAll(() => environment.cleanup());

beforeEach(async () => {
  userId = randomUUID();
  records = createCompleteRecords(userId);
  owner = environment.authenticatedContext(userId).firestore();
  await writeAsServer(`users/${userId}/sync/head`, { revision: HEAD_REVISION });
});

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    data ? context.firestore().doc(path).set(data) : context.firestore().doc(path).delete(),
  );
}

function connectAs(role) {
  if (role === 'owner') return owner;
  return (
    role === 'other user' ? environment.authenticatedContext('other') : environment.unauthenticatedContext()
  ).firestore();
}

/** Writes `record` by the protocol for direct writes. The overrides break single parts of it. */
function writeRecord(
  client,
  collection,
  record,
  { id = record.id, revision = HEAD_REVISION + 1, document, head } = {},
) {
  return client
    .batch()
    .set(client.doc(`users/${userId}/${collection}/${id}`), { revision, sortTime: 1, editIds: [], record, ...document })
    .set(client.doc(`users/${userId}/sync/head`), { revision, lastRecordKey: `${collection}/${id}`, ...head })
    .commit();
}

async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Returns the operations that `client` may run on `path`. `writeDocument` creates the document and then updates it. */
async function listAllowedOperations(client, path, storedData, writeDocument) {
  const results = { create: await isAllowed(writeDocument()) };
  await writeAsServer(path, storedData);
  await writeAsServer(`users/${userId}/sync/head`, { revision: HEAD_REVISION });
  results.read = await isAllowed(client.doc(path).get());
  results.list = await isAllowed(client.doc(path).parent.get());
  results.update = await isAllowed(writeDocument());
  results.delete = await isAllowed(client.doc(path).delete());
  return OPERATIONS.filter((operation) => results[operation]);
}

/** Returns the path of every node of a JSON Schema; index 0 stands for the items of a list. */
function listSchemaNodes(node, path = []) {
  const children = node.items ? [[0, node.items]] : Object.entries(node.properties ?? {});
  return [{ path, node }, ...children.flatMap(([key, child]) => listSchemaNodes(child, [...path, key]))];
}

function getValue(record, path) {
  return path.reduce((value, key) => value?.[key], record);
}

/** Returns a copy of `record` with `value` at `path`; an undefined `value` removes the field. */
function replaceValue(record, path, value) {
  const copy = JSON.parse(JSON.stringify(record));
  getValue(copy, path.slice(0, -1))[path.at(-1)] = value;
  return JSON.parse(JSON.stringify(copy));
}

describe.each(['owner', 'other user', 'signed out'])('%s', (role) => {
  const selectExpected = (ownerOperations) => (role === 'owner' ? ownerOperations : []);

  test.each(COLLECTION_NAMES)('on %s', async (collection) => {
    const client = connectAs(role);
    const record = records[collection];
    const path = `users/${userId}/${collection}/${record.id}`;
    const storedData = { revision: 1, sortTime: 1, editIds: [], record };
    expect(
      await listAllowedOperations(client, path, storedData, () => writeRecord(client, collection, record)),
    ).toEqual(selectExpected(['read', 'list', 'create', 'update']));
  });

  test.each([
    ['users/{uid}/entitlements/current', { premium: true }, ['read', 'list']],
    ['users/{uid}/usage/photoScans', { usedCount: 0 }, ['read', 'list']],
    ['users/{uid}', { role: 'admin' }, []],
    ['users/{uid}/other/document', { value: 1 }, []],
    ['users/{uid}/meals/meal/nested/document', { value: 1 }, []],
    ['purchases/{uid}', { premium: true }, []],
  ])('on %s', async (pathTemplate, data, ownerOperations) => {
    const client = connectAs(role);
    const path = pathTemplate.replace('{uid}', userId);
    expect(await listAllowedOperations(client, path, data, () => client.doc(path).set(data))).toEqual(
      selectExpected(ownerOperations),
    );
  });

  test('on the sync head', async () => {
    const client = connectAs(role);
    const path = `users/${userId}/sync/head`;
    await writeAsServer(path, null);
    const writeHead = () => client.doc(path).set({ revision: HEAD_REVISION + 1, lastRecordKey: 'profile/profile' });
    expect(await listAllowedOperations(client, path, { revision: HEAD_REVISION }, writeHead)).toEqual(
      selectExpected(['read', 'update']),
    );
  });
});

describe.each(COLLECTION_NAMES)('the shape of %s', (collection) => {
  const nodes = listSchemaNodes(z.toJSONSchema(recordSchemas[collection]));
  const objectNodes = nodes.filter(({ node }) => node.properties);

  test('has the fields, optional fields and enum values of the zod schema', async () => {
    const record = records[collection];
    expect(nodes.filter(({ path }) => getValue(record, path) === undefined).map(({ path }) => path)).toEqual([]);

    const cases = [
      ...objectNodes.flatMap(({ path, node }) =>
        Object.keys(node.properties).map((field) => [[...path, field], undefined, !node.required.includes(field)]),
      ),
      ...nodes.flatMap(({ path, node }) => (node.enum ?? []).map((value) => [path, value, true])),
      ...nodes.filter(({ node }) => node.enum).map(({ path }) => [path, 'unlisted', false]),
    ];
    let revision = HEAD_REVISION + 1;
    for (const [path, value, expected] of cases) {
      const write = writeRecord(owner, collection, replaceValue(record, path, value), { id: record.id, revision });
      expect({ path, value, isAllowed: await isAllowed(write) }).toEqual({ path, value, isAllowed: expected });
      if (expected) revision += 1;
    }
  });

  test.each(['premium', 'role'])('has no room for a %s field', async (field) => {
    const record = records[collection];
    const options = { id: record.id };
    await assertFails(writeRecord(owner, collection, record, { document: { [field]: true } }));
    await assertFails(writeRecord(owner, collection, record, { head: { [field]: true } }));
    for (const { path } of objectNodes) {
      await assertFails(writeRecord(owner, collection, replaceValue(record, [...path, field], true), options));
    }
    for (const { path } of nodes.slice(1)) {
      await assertFails(writeRecord(owner, collection, replaceValue(record, path, { [field]: true }), options));
    }
  });
});

describe("an owner's direct write", () => {
  test('validates every item of a list', async () => {
    const repeatItem = ([item], count) => Array(count).fill(item);
    const { meals: meal, recipes: recipe } = records;
    const ingredients = repeatItem(meal.ingredients, 3);
    await assertFails(writeRecord(owner, 'meals', { ...meal, ingredients: repeatItem(meal.ingredients, 4) }));
    await assertFails(
      writeRecord(owner, 'meals', replaceValue({ ...meal, ingredients }, ['ingredients', 2, 'role'], 'admin')),
    );
    await assertSucceeds(writeRecord(owner, 'meals', { ...meal, ingredients }));
    const food = { ...recipe.food, ingredients: repeatItem(recipe.food.ingredients, 3) };
    const longestRecipe = { ...recipe, food, swaps: repeatItem(recipe.swaps, 3) };
    await assertSucceeds(writeRecord(owner, 'recipes', longestRecipe, { revision: HEAD_REVISION + 2 }));
  });

  test('deletes with a tombstone', () => assertSucceeds(writeRecord(owner, 'meals', null, { id: createId(3) })));

  test.each([
    ['reuses a revision', { revision: HEAD_REVISION }],
    ['skips a revision', { revision: HEAD_REVISION + 2 }],
    ['has another revision than the head', { document: { revision: 1 } }],
    ['takes the revision of another record', { head: { lastRecordKey: 'profile/profile' } }],
    ['claims an edit id', { document: { editIds: [createId(9)] } }],
    ['has a sortTime that is no safe integer', { document: { sortTime: 1e300 } }],
    ['has another id than its record', { id: createId(9) }],
  ])('fails if it %s', (_description, overrides) => assertFails(writeRecord(owner, 'meals', records.meals, overrides)));

  test('fails without advancing the head', () => {
    const document = { revision: HEAD_REVISION + 1, sortTime: 1, editIds: [], record: records.profile };
    return assertFails(owner.doc(`users/${userId}/profile/profile`).set(document));
  });

  test('fails for a malformed id', () => assertFails(writeRecord(owner, 'meals', null, { id: 'not-a-uuid' })));

  test.each(['entitlements', 'usage'])('fails in %s by the sync protocol too', (collection) =>
    assertFails(writeRecord(owner, collection, null, { id: createId(1) })),
  );

  test("fails with another user's photo", () =>
    assertFails(writeRecord(owner, 'meals', createCompleteRecords('other').meals)));

  test('fails during and after the deletion of the account', async () => {
    await writeAsServer(`users/${userId}`, { deletionStartedAt: '2027-01-05T12:00:00Z' });
    await assertFails(writeRecord(owner, 'meals', records.meals));
    await writeAsServer(`users/${userId}`, null);
    await writeAsServer(`users/${userId}/sync/head`, null);
    await assertFails(writeRecord(owner, 'meals', records.meals, { revision: 1 }));
  });
});
