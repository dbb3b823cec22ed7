import type { StoreName } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { rejectOnAbort } from '../http/rejectOnAbort';
import type { PurchaseVerifier, Subscription } from './PurchaseVerifier';

/** Apple's client has no timeout of its own. */
const STORE_TIMEOUT_MS = 20_000;

/** Runs `query` on the verifier of `store`. Rejects with `upstreamFailure` if the store fails or does not answer. */
export async function queryStore(
  { loadPurchaseVerifier }: Dependencies,
  store: StoreName,
  query: (verifier: PurchaseVerifier) => Promise<Subscription | null>,
): Promise<Subscription | null> {
  const verifier = await loadPurchaseVerifier(store);
  return rejectOnAbort(query(verifier), AbortSignal.timeout(STORE_TIMEOUT_MS)).catch((error: unknown) => {
    throw new HttpError('upstreamFailure', `The request to the store "${store}" failed.`, { cause: error });
  });
}
