import { createAttackFormSchema, createEmptyFormValues, getFormValues } from './attackForm';

const id = '00000000-0000-4000-8000-000000000001';
const createdAt = '2027-01-05T03:00:20+01:00';
const minimalValues = { ...createEmptyFormValues(id, createdAt), pain: 6, location: 'back' };
const minimalAttack = {
  id,
  createdAt,
  startedAt: createdAt,
  isOngoing: true,
  pain: 6,
  location: 'back',
  symptoms: [],
  impacts: [],
};

const parseValues = (values, original?) =>
  createAttackFormSchema(original, () => Date.parse(createdAt)).safeParse(values);
const getErrors = (overrides) =>
  Object.fromEntries(
    parseValues({ ...minimalValues, ...overrides }).error.issues.map(({ path, message }) => [path[0], message]),
  );

test('pain and location are not preselected, and nothing else is required', () => {
  expect(Object.keys(getErrors(createEmptyFormValues(id, createdAt)))).toEqual(['pain', 'location']);
  expect(parseValues(minimalValues).data).toStrictEqual(minimalAttack);
});

test.each([
  [{ startedAt: '2027-01-05T03:01:00+01:00' }, { startedAt: "The start can't be in the future." }],
  [{ status: 'ended', endedAt: '2027-01-05T02:59:00+01:00' }, { endedAt: "The end can't be before the start." }],
  [{ status: 'ended', endedAt: '2027-01-05T03:01:00+01:00' }, { endedAt: "The end can't be in the future." }],
  [{ startedAt: '2027-01-04T22:30:00+01:00' }, { status: 'Choose whether it has ended.' }],
  [{ note: 'x'.repeat(501) }, { note: 'Shorten this to 500 characters.' }],
  [{ medicine: 'x'.repeat(201) }, { medicine: 'Shorten this to 200 characters.' }],
])('invalid input %# is refused at its field', (overrides, expectedErrors) => {
  expect(getErrors(overrides)).toEqual(expectedErrors);
});

test.each([
  ['ongoing', { isOngoing: true }],
  ['endedAtUnknownTime', { isOngoing: false }],
  ['ended', { isOngoing: false, endedAt: '2027-01-05T01:00:00+01:00' }],
])('a back-dated attack is saved as %s', (status, expectedFields) => {
  const startedAt = '2027-01-04T22:30:00+01:00';
  const { data } = parseValues({ ...minimalValues, startedAt, status, endedAt: '2027-01-05T01:00:00+01:00' });
  expect(data).toEqual({ ...minimalAttack, startedAt, ...expectedFields });
  expect(getFormValues(data).status).toBe(status);
});

test('blank text is not stored', () => {
  expect(parseValues({ ...minimalValues, note: ' \n', medicine: ' ' }).data).toStrictEqual(minimalAttack);
});

test.each([
  ['in the repeated hour', '2026-10-25T01:40:17+01:00', '2026-10-25T01:20:00Z'],
  ['in another time zone', '2026-12-01T00:30:00+08:00', '2026-12-01T02:00:00+08:00'],
  ['on a device with a fast clock', '2027-01-05T05:00:00+01:00', '2027-01-05T06:00:00+01:00'],
])('editing the note of an attack logged %s moves no time', (_name, startedAt, endedAt) => {
  const original = { ...minimalAttack, startedAt, endedAt, isOngoing: false };
  const { data } = parseValues({ ...getFormValues(original), note: 'Woke me up' }, original);
  expect(data).toEqual({ ...original, note: 'Woke me up' });
});
