import { endpoints, type EndpointName } from '@gallwise/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { deleteUserPhotos } from './account/deleteAccount';
import { createAccountHandlers } from './account/handlers';
import { createBillingHandlers } from './billing/handlers';
import { createCatalogHandlers } from './catalog/handlers';
import type { Dependencies } from './dependencies';
import { createEndpoint, type Runtime } from './http/createEndpoint';
import { getEndpointLimits } from './http/endpointLimits';
import { logFailure } from './http/logFailure';
import { createPhotoHandlers } from './photos/handlers';
import { SCHEDULED_JOBS, type ScheduledJob } from './scheduledJobs';
import { createSwapHandlers } from './swaps/handlers';
import { createSyncHandlers } from './sync/handlers';

const JOB_TIMEOUT_SECONDS = 30 * 60;

function createRuntime(dependencies: Dependencies): Runtime {
  return {
    auth: dependencies.auth,
    // A signed upload URL outlives its account, and the phone that used it calls analyzePhoto next.
    onDeletedAccount: (userId) => deleteUserPhotos(dependencies, userId),
    handlers: {
      ...createAccountHandlers(dependencies),
      ...createBillingHandlers(dependencies),
      ...createCatalogHandlers(dependencies),
      ...createPhotoHandlers(dependencies),
      ...createSwapHandlers(dependencies),
      ...createSyncHandlers(dependencies),
    },
  };
}

/** `createDependencies` runs at the first request, because secrets are not set while a deployment lists the functions. */
export function createEndpoints(createDependencies: () => Dependencies): Record<string, HttpsFunction> {
  let runtime: Runtime | undefined;
  const getRuntime = (): Runtime => (runtime ??= createRuntime(createDependencies()));
  const names = Object.keys(endpoints) as EndpointName[];
  return Object.fromEntries(names.map((name) => [name, createEndpoint(name, getEndpointLimits(name), getRuntime)]));
}

function createJob(
  name: string,
  { schedule, run }: ScheduledJob,
  createDependencies: () => Dependencies,
): ScheduleFunction {
  return onSchedule({ schedule, timeZone: 'UTC', timeoutSeconds: JOB_TIMEOUT_SECONDS, memory: '512MiB' }, () =>
    run(createDependencies()).catch((error: unknown) => {
      logFailure(name, error);
      // The platform logs a thrown error's message, which could quote stored data.
      throw new Error(`${name} failed.`);
    }),
  );
}

/** Returns the HTTP endpoints and the scheduled jobs, by function name. */
export function createFunctions(
  createDependencies: () => Dependencies,
): Record<string, HttpsFunction | ScheduleFunction> {
  const jobs = Object.entries(SCHEDULED_JOBS).map(
    ([name, job]) => [name, createJob(name, job, createDependencies)] as const,
  );
  return { ...createEndpoints(createDependencies), ...Object.fromEntries(jobs) };
}
