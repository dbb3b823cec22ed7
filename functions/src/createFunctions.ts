import { endpoints, type EndpointName } from '@gallwise/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { createAccountHandlers } from './account/handlers';
import { createCatalogHandlers } from './catalog/handlers';
import type { Dependencies } from './dependencies';
import { createEndpoint, type Runtime } from './http/createEndpoint';
import { getEndpointLimits } from './http/endpointLimits';
import { createPhotoHandlers } from './photos/handlers';
import { createSwapHandlers } from './swaps/handlers';
import { createSyncHandlers } from './sync/handlers';

function createRuntime(dependencies: Dependencies): Runtime {
  return {
    auth: dependencies.auth,
    handlers: {
      ...createAccountHandlers(dependencies),
      ...createCatalogHandlers(dependencies),
      ...createPhotoHandlers(dependencies),
      ...createSwapHandlers(dependencies),
      ...createSyncHandlers(dependencies),
    },
  };
}

/** `createDependencies` runs at the first request, because secrets are not set while a deployment lists the functions. */
export function createFunctions(createDependencies: () => Dependencies): Record<string, HttpsFunction> {
  let runtime: Runtime | undefined;
  const getRuntime = (): Runtime => (runtime ??= createRuntime(createDependencies()));
  const names = Object.keys(endpoints) as EndpointName[];
  return Object.fromEntries(
    names.map((name) => {
      const { maxBodyByteCount, timeoutMs, ...deployment } = getEndpointLimits(name);
      return [name, createEndpoint(name, { maxBodyByteCount, timeoutMs, deployment }, getRuntime)];
    }),
  );
}
