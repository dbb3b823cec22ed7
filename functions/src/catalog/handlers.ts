import type { catalogEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';

export const createCatalogHandlers: (
  dependencies: Dependencies,
) => Handlers<keyof typeof catalogEndpoints> = () => ({});
