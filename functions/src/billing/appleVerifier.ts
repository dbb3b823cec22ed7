import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { planIdSchema, type SubscriptionStatus } from '@gallwise/core';
import type { PurchaseVerifier, Subscription } from './PurchaseVerifier';

export type AppleSettings = {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
};

type AppleEnvironment = { name: string; client: AppStoreServerAPIClient; dataVerifier: SignedDataVerifier };

const STATUSES: Record<number, SubscriptionStatus> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'gracePeriod',
  [Status.BILLING_RETRY]: 'onHold',
  [Status.EXPIRED]: 'expired',
  [Status.REVOKED]: 'refunded',
};

const NOT_FOUND_ERRORS: unknown[] = [APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND, APIError.TRANSACTION_ID_NOT_FOUND];

/** Includes the sandbox, because App Review buys there with the release build. */
export function createAppleEnvironments(settings: AppleSettings): AppleEnvironment[] {
  const { bundleId, appId, issuerId, keyId, privateKey, rootCertificates } = settings;
  return [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
    name,
    client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
    dataVerifier: new SignedDataVerifier(rootCertificates, true, name, bundleId, appId),
  }));
}

function ignoreRefusedSignature(error: unknown): null {
  if (error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    return null;
  }
  throw error;
}

function ignoreUnknownTransaction(error: unknown): null {
  if (error instanceof APIException && NOT_FOUND_ERRORS.includes(error.apiError)) return null;
  throw error;
}

async function fetchSubscription(
  { name, client, dataVerifier }: AppleEnvironment,
  originalTransactionId: string,
): Promise<Subscription | null> {
  const response = await client.getAllSubscriptionStatuses(originalTransactionId).catch(ignoreUnknownTransaction);
  const latest = response?.data
    ?.flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo) return null;

  const transaction = await dataVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = latest.signedRenewalInfo
    ? await dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
    : {};
  const planId = planIdSchema.safeParse(transaction.productId).data;
  if (!planId) return null;
  const status = transaction.revocationDate ? 'refunded' : (STATUSES[latest.status ?? Status.EXPIRED] ?? 'expired');
  const accessEndMs = status === 'gracePeriod' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    store: 'apple',
    reference: `${name}:${originalTransactionId}`,
    planId,
    status,
    expiresAtMs: transaction.revocationDate ?? accessEndMs ?? 0,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    accountToken: transaction.appAccountToken?.toLowerCase() || null,
    replacedReference: null,
  };
}

/** The environment of a purchase comes from the payload that Apple signed. */
export function createAppleVerifier(environments: AppleEnvironment[]): PurchaseVerifier {
  return {
    verifyReceipt: async (token) => {
      for (const environment of environments) {
        const transaction = await environment.dataVerifier
          .verifyAndDecodeTransaction(token)
          .catch(ignoreRefusedSignature);
        // A signed transaction stays valid after a refund, so it only names the subscription to ask about.
        if (transaction?.originalTransactionId)
          return fetchSubscription(environment, transaction.originalTransactionId);
      }
      return null;
    },

    recheckSubscription: async (reference) => {
      const [environmentName, originalTransactionId = ''] = reference.split(':');
      const environment = environments.find(({ name }) => name === environmentName);
      return environment ? fetchSubscription(environment, originalTransactionId) : null;
    },
  };
}
