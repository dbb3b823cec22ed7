import { createTimestamp, getDayKey, getWallClockDate, setWallClock } from './timestamp';

test('a meal at 00:30 in UTC+8 belongs to that local day', () => {
  expect(getDayKey('2027-03-02T00:30:00+08:00')).toBe('2027-03-02');
});

test.each(['2027-03-02T00:30:00+08:00', '2027-03-02T00:30:00.250-05:00', '2027-03-02T00:30:00Z'])(
  'getWallClockDate ignores the offset of %s',
  (timestamp) => {
    expect(getWallClockDate(timestamp).toISOString()).toBe('2027-03-02T00:30:00.000Z');
  },
);

test('createTimestamp preserves the instant', () => {
  const instant = Date.UTC(2027, 9, 31, 0, 30, 15);
  expect(Date.parse(createTimestamp(instant))).toBe(instant);
});

test.each([
  ['follows daylight saving', '2027-03-27T19:00:00Z', '2027-03-29T19:00', '2027-03-29T19:00:00+01:00'],
  ['stays in the first repeated hour', '2027-10-31T01:30:00+01:00', '2027-10-31T01:45', '2027-10-31T01:45:00+01:00'],
  ['stays in the second repeated hour', '2027-10-31T01:30:00Z', '2027-10-31T01:45', '2027-10-31T01:45:00Z'],
  ['keeps the offset of another zone', '2027-03-02T00:30:00+08:00', '2027-03-01T23:00', '2027-03-01T23:00:00+08:00'],
])('in London, setWallClock %s', (_description, timestamp, wallClock, expected) => {
  expect(setWallClock(timestamp, new Date(`${wallClock}:00Z`))).toBe(expected);
});
