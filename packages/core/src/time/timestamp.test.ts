import { createTimestamp, getDayKey, getWallClockDate } from './timestamp';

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
