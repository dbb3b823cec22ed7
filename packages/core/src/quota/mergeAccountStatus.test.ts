import { mergeAccountStatus } from './mergeAccountStatus';

function createUsage(period, usedCount) {
  const quota = { period, usedCount, resetsAt: '2027-03-11T00:00:00Z' };
  return { photoScans: quota, barcodeScans: quota, modifications: quota };
}

const known = {
  usage: createUsage('2027-03-10', 2),
  entitlement: { premium: true, checkedAt: '2027-03-10T12:00:00Z' },
};

test('a late reply lowers no count and undoes no purchase', () => {
  const late = {
    usage: createUsage('2027-03-10', 1),
    entitlement: { premium: false, checkedAt: '2027-03-10T11:59:59Z' },
  };
  expect(mergeAccountStatus(known, late)).toEqual(known);
  expect(mergeAccountStatus(known, {})).toEqual(known);
});

test('a new period and a refund apply', () => {
  const next = {
    usage: createUsage('2027-03-11', 0),
    entitlement: { premium: false, checkedAt: '2027-03-11T08:00:00Z' },
  };
  expect(mergeAccountStatus(known, next)).toEqual(next);
});
