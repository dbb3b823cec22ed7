import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PLAIN_VARIABLE_NAMES, readSettings, SECRET_NAMES } from './settings';

const NAMES = [...PLAIN_VARIABLE_NAMES, ...SECRET_NAMES];
const VARIABLES = {
  ...Object.fromEntries(NAMES.map((name) => [name, '1234'])),
  MODEL_BASE_URL: 'https://model.example.test/v1/',
  S3_ENDPOINT: 'https://s3.example.test',
  S3_SECRET_ACCESS_KEY: 'secret\n',
  APPLE_ROOT_CERTIFICATES: 'AQI=, AwQ=',
};

test('reads values as people paste them', () => {
  expect(readSettings(VARIABLES)).toMatchObject({
    model: { baseUrl: 'https://model.example.test/v1' },
    s3: { secretAccessKey: 'secret' },
    apple: { appId: 1234, rootCertificates: [Buffer.from([1, 2]), Buffer.from([3, 4])] },
  });
});

test.each(NAMES)('fails with the name of a missing or blank %s', (name) => {
  for (const value of [undefined, '', ' '])
    expect(() => readSettings({ ...VARIABLES, [name]: value })).toThrow(`${name} is not set`);
});

test('names every malformed variable without its value', () => {
  expect(() => readSettings({ ...VARIABLES, S3_ENDPOINT: 's3.example.test', APPLE_APP_ID: 'gallwise' })).toThrow(
    /^S3_ENDPOINT is malformed; APPLE_APP_ID is malformed\. See docs\/deployment\.md\.$/,
  );
});

test('.env.example lists every variable that is not a secret', () => {
  const example = readFileSync(path.join(__dirname, '../.env.example'), 'utf8');
  expect(NAMES.filter((name) => !example.includes(`${name}=`))).toEqual(SECRET_NAMES);
});
