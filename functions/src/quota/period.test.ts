import fc from 'fast-check';
import { getCurrentPeriod } from './period';

function describePeriod(unit, timeZone, timestamp, previous = undefined) {
  const { key, endsAtMs } = getCurrentPeriod(unit, previous, timeZone, Date.parse(timestamp));
  return `${key} until ${new Date(endsAtMs).toISOString().slice(0, 16)}`;
}

test.each([
  ['day', 'Asia/Singapore', '2027-03-10T00:30+08:00', '2027-03-10 until 2027-03-10T16:00'],
  ['day', 'Asia/Kathmandu', '2027-03-10T23:59+05:45', '2027-03-10 until 2027-03-10T18:15'],
  ['day', 'Europe/London', '2027-03-28T00:30Z', '2027-03-28 until 2027-03-28T23:00'],
  ['day', 'Europe/London', '2027-10-31T00:30+01:00', '2027-10-31 until 2027-11-01T00:00'],
  // Daylight saving skips this midnight, and then repeats the hour before one.
  ['day', 'America/Santiago', '2024-09-07T12:00-04:00', '2024-09-07 until 2024-09-08T04:00'],
  ['day', 'America/Santiago', '2024-04-06T12:00-03:00', '2024-04-06 until 2024-04-07T04:00'],
  ['day', 'UTC', '2028-02-28T12:00Z', '2028-02-28 until 2028-02-29T00:00'],
  ['month', 'America/Los_Angeles', '2027-01-31T23:00-08:00', '2027-01 until 2027-02-01T08:00'],
  ['month', 'Pacific/Auckland', '2027-12-31T12:00Z', '2028-01 until 2028-01-31T11:00'],
])('the %s in %s at %s is %s', (unit, timeZone, timestamp, expected) => {
  expect(describePeriod(unit, timeZone, timestamp)).toBe(expected);
});

test.each(['Mars/Olympus', '+23:59', 'x+99:00', 'constructor'])('"%s" counts as UTC', (timeZone) => {
  expect(describePeriod('day', timeZone, '2027-03-10T12:00Z')).toBe('2027-03-10 until 2027-03-11T00:00');
});

test('a change of zone takes effect when the current period ends, and repeats no date', () => {
  const london = getCurrentPeriod('day', undefined, 'Europe/London', Date.parse('2027-01-10T12:00Z'));
  expect(describePeriod('day', 'Pacific/Auckland', '2027-01-10T23:59Z', london)).toBe(
    '2027-01-10 until 2027-01-11T00:00',
  );
  expect(describePeriod('day', 'America/New_York', '2027-01-11T00:00Z', london)).toBe(
    '2027-01-11 until 2027-01-12T05:00',
  );
});

test('no sequence of zones gives a calendar period twice or ahead of the earliest zone', () => {
  const zones = fc.array(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), { minLength: 20, maxLength: 20 });
  const property = fc.property(fc.constantFrom('day', 'month'), zones, (unit, timeZones) => {
    let previous = getCurrentPeriod(unit, undefined, 'UTC', Date.parse('2027-03-10T12:00Z'));
    for (const timeZone of timeZones) {
      const period = getCurrentPeriod(unit, previous, timeZone, previous.endsAtMs);
      const earliestZoneKey = getCurrentPeriod(unit, undefined, 'Pacific/Kiritimati', previous.endsAtMs).key;
      expect(period.key > previous.key && period.key <= earliestZoneKey).toBe(true);
      expect(period.endsAtMs).toBeGreaterThan(previous.endsAtMs);
      previous = period;
    }
  });
  fc.assert(property, { seed: 7, numRuns: 30 });
});
