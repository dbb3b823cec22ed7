import { endpoints } from '@gallwise/core';
import * as logger from 'firebase-functions/logger';
import { SCHEDULED_JOBS } from './scheduledJobs';
import { SECRET_NAMES } from './settings';
import { createFunctionsApp } from './testing/createFunctionsApp';
import { startHttpServer } from './testing/startHttpServer';

const mockLoadedLibraries = [];
jest.mock('@apple/app-store-server-library', () => mockLoadedLibraries.push('apple'));
jest.mock('@googleapis/androidpublisher', () => mockLoadedLibraries.push('google'));
jest.mock('firebase-functions/logger');

const functions = require('./index');

test('exports every endpoint and job with its secrets, and nothing else', () => {
  expect(Object.keys(functions)).toEqual([...Object.keys(endpoints), ...Object.keys(SCHEDULED_JOBS)]);
  for (const { __endpoint: manifest } of Object.values(functions)) {
    expect(manifest.secretEnvironmentVariables.map(({ key }) => key)).toEqual(SECRET_NAMES);
  }
});

test('loads no store library at start-up', () => {
  expect(mockLoadedLibraries).toEqual([]);
});

test('without configuration, a request fails and the log names the variables', async () => {
  jest.replaceProperty(process, 'env', {});
  const server = await startHttpServer(createFunctionsApp(functions));
  const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{}' };
  const { status } = await fetch(`${server.url}/analyzePhoto`, request).finally(server.close);
  expect(status).toBe(500);
  expect(JSON.stringify(logger.error.mock.calls)).toMatch(/MODEL_BASE_URL is not set.*S3_BUCKET is not set/);
});
