import type { accountEndpoints } from '@gallwise/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { getCurrentEntitlement } from '../billing/recheckPurchases';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { HttpError } from '../http/HttpError';
import { readUsage } from '../quota';
import { deleteAccount } from './deleteAccount';

const RECENT_SIGN_IN_MINUTES = 5;

export function createAccountHandlers(dependencies: Dependencies): Handlers<keyof typeof accountEndpoints> {
  return {
    getAccountStatus: async ({ timeZone }, { userId }) => {
      const [usage, entitlement] = await Promise.all([
        readUsage(dependencies, userId, timeZone),
        getCurrentEntitlement(dependencies, userId),
      ]);
      return { usage, entitlement };
    },

    deleteAccount: async (_request, { userId, signedInAtMs }) => {
      if (dependencies.getCurrentTimeMs() - signedInAtMs > RECENT_SIGN_IN_MINUTES * millisecondsInMinute) {
        throw new HttpError(
          'recentSignInRequired',
          `The sign-in must be at most ${RECENT_SIGN_IN_MINUTES} minutes old.`,
        );
      }
      await deleteAccount(dependencies, userId);
      return {};
    },
  };
}
