import type { ApiClient } from '@/services/api/ApiClient';
import type { Services } from '@/services/Services';

export type UserStoreDependencies = Services & {
  userId: string;
  api: ApiClient;
  /** Aborts when the session ends. A store then starts no storage write or request. */
  signal: AbortSignal;
};
