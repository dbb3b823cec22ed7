import { REQUEST_TIMEOUT_MS, type EndpointName } from '@gallwise/core';

const MEBIBYTE = 1024 * 1024;

export type EndpointLimits = {
  maxBodyByteCount: number;
  timeoutMs: number;
  memory: '256MiB' | '512MiB' | '1GiB';
  /** Requests that one instance serves at once. */
  concurrency: number;
};

const DEFAULT_LIMITS: EndpointLimits = {
  maxBodyByteCount: MEBIBYTE / 2,
  // The server gives up before the app does, so that a result which nobody awaits is not charged.
  timeoutMs: REQUEST_TIMEOUT_MS - 2000,
  memory: '256MiB',
  concurrency: 40,
};

const LIMIT_OVERRIDES: Partial<Record<EndpointName, Partial<EndpointLimits>>> = {
  analyzePhoto: { memory: '1GiB', concurrency: 20 },
  deleteAccount: { timeoutMs: 110_000, memory: '512MiB', concurrency: 4 },
  exportData: { memory: '1GiB', concurrency: 4 },
  getAccountStatus: { memory: '512MiB' },
  syncRecords: { maxBodyByteCount: 4 * MEBIBYTE, memory: '1GiB', concurrency: 20 },
  refreshEntitlement: { memory: '512MiB' },
  verifyPurchase: { memory: '512MiB' },
};

export function getEndpointLimits(name: EndpointName): EndpointLimits {
  return { ...DEFAULT_LIMITS, ...LIMIT_OVERRIDES[name] };
}
