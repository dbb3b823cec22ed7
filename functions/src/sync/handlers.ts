import type { syncEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';

export const createSyncHandlers: (dependencies: Dependencies) => Handlers<keyof typeof syncEndpoints> = () => ({});
