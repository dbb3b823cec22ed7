import { readFileSync } from 'node:fs';
import { readConfiguration } from './configuration';

const variableNames = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

beforeEach(() => {
  for (const name of variableNames) process.env[name] = 'https://gallwise.test/';
});

test('the variables of .env.example are sufficient', () => {
  expect(readConfiguration().functionsUrl).toBe('https://gallwise.test');
});

test.each(variableNames)('a missing %s fails with its name', (name) => {
  delete process.env[name];
  expect(readConfiguration).toThrow(name);
});
