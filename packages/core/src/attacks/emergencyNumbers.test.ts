import { getEmergencyNumber } from './emergencyNumbers';

test.each([
  ['GB', '999'],
  ['US', '911'],
  ['ca', '911'],
  ['AU', '000'],
  ['NZ', '111'],
  ['DE', '112'],
  ['IN', '112'],
])('region %s calls %s', (regionCode, expectedNumber) => {
  expect(getEmergencyNumber(regionCode)).toBe(expectedNumber);
});

test.each([
  ['NO', '113'],
  ['SG', '995'],
  ['JP', '119'],
  ['BR', '192'],
])('region %s calls the ambulance on %s, not the police', (regionCode, expectedNumber) => {
  expect(getEmergencyNumber(regionCode)).toBe(expectedNumber);
});

test.each([null, '', '419', 'U', 'constructor'])('the unknown region %p calls 112', (regionCode) => {
  expect(getEmergencyNumber(regionCode)).toBe('112');
});
