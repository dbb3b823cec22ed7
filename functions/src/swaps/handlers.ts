import type { swapEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';

export const createSwapHandlers: (dependencies: Dependencies) => Handlers<keyof typeof swapEndpoints> = () => ({});
