import type { QuotaKind } from '@gallwise/core';
import { millisecondsInDay } from 'date-fns/constants';
import { HttpError } from '../http/HttpError';

const WINDOW_MS = millisecondsInDay;

/** Metered requests per 24 hours. Failures and replays count here, because they cost as much as a result. */
export const ATTEMPT_LIMITS: Record<'free' | 'premium', Record<QuotaKind, number>> = {
  free: { photoScans: 40, barcodeScans: 500, modifications: 40 },
  premium: { photoScans: 200, barcodeScans: 2000, modifications: 200 },
};

/** Requests per 24 hours to the functions that have no quota but cost money. */
export const REQUEST_LIMITS = {
  explainFlags: 300,
  exportData: 200,
  issueUploadTarget: 400,
  refreshEntitlement: 100,
  verifyPurchase: 200,
};

/** Requests in the 24 hours since the first of them. */
export type RequestWindow = { endsAtMs: number; requestCount: number };

/** Returns `window` with one more request. Throws `rateLimited` if it already holds `limit`. */
export function countRequest(window: RequestWindow | undefined, limit: number, currentTimeMs: number): RequestWindow {
  if (!window || currentTimeMs >= window.endsAtMs) return { endsAtMs: currentTimeMs + WINDOW_MS, requestCount: 1 };
  if (window.requestCount >= limit) {
    const endsAt = new Date(window.endsAtMs).toISOString();
    throw new HttpError('rateLimited', `The limit of ${limit} requests in 24 hours is reached until ${endsAt}.`);
  }
  return { ...window, requestCount: window.requestCount + 1 };
}
