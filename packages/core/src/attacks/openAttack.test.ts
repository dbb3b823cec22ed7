import { createAttack } from '../sync/testing/records';
import { findOpenAttack } from './openAttack';

const currentTimeMs = Date.parse('2027-01-05T08:00:00Z');
const newAttack = createAttack(1, { startedAt: '2027-01-05T07:00:00Z' });
const prolongedAttack = createAttack(2, { startedAt: '2027-01-05T02:00:00Z' });
const staleAttack = createAttack(3, { startedAt: '2027-01-02T02:00:00Z' });

test('an ended attack is not open, with or without an end time', () => {
  const attacks = [
    { ...newAttack, isOngoing: false },
    { ...prolongedAttack, isOngoing: false, endedAt: '2027-01-05T07:30:00Z' },
  ];
  expect(findOpenAttack(attacks, currentTimeMs)).toBeNull();
});

test('a second entry does not hide the warning of an attack that is still open', () => {
  expect(findOpenAttack([newAttack, prolongedAttack], currentTimeMs)).toEqual({
    attack: prolongedAttack,
    warningSigns: ['prolongedPain'],
    isStale: false,
  });
});

test('a stale attack is shown only when no newer one is open', () => {
  expect(findOpenAttack([newAttack, staleAttack], currentTimeMs).attack).toBe(newAttack);
  expect(findOpenAttack([staleAttack], currentTimeMs)).toMatchObject({ attack: staleAttack, isStale: true });
});
