import { canScoreProduct, isInStoreBarcode, type Product, type Usage } from '@gallwise/core';
import { ApiError, getApiFailureCode, type ApiClient, type ApiFailureCode } from '../api/ApiClient';
import { getDeviceTimeZone } from '../api/getDeviceTimeZone';
import type { ProductCache } from './productCache';

/** Request timeout for a product of which the device has a copy. */
const DEVICE_COPY_TIMEOUT_MS = 5000;
const UNREACHABLE_CODES: readonly ApiFailureCode[] = ['offline', 'timeout', 'internal', 'upstreamFailure'];

export type BarcodeResolution = { usage?: Usage } & (
  { status: 'found'; product: Product } | { status: 'needsLabel'; name?: string }
);

export type BarcodeRequest = {
  barcode: string;
  requestId: string;
  /** The user's own label for `barcode`, which outranks the catalog. */
  ownProduct: Product | undefined;
  isQuotaExhausted: boolean;
  signal: AbortSignal;
};

function classifyProduct(product: Product): BarcodeResolution {
  return canScoreProduct(product) ? { status: 'found', product } : { status: 'needsLabel', name: product.name };
}

/** Finds the product of a normalized barcode and has the scan counted. Rejects with `ApiError`. */
export async function resolveBarcode(
  api: ApiClient,
  cache: ProductCache,
  { barcode, requestId, ownProduct, isQuotaExhausted, signal }: BarcodeRequest,
): Promise<BarcodeResolution> {
  if (!ownProduct && isInStoreBarcode(barcode)) {
    if (isQuotaExhausted) throw new ApiError('quotaExceeded', 'No barcode scan is left for the label.');
    return { status: 'needsLabel' };
  }
  const deviceProduct = ownProduct ?? (await cache.readProduct(barcode));
  const request = { requestId, timeZone: getDeviceTimeZone() };
  const options = { signal, timeoutMs: deviceProduct ? DEVICE_COPY_TIMEOUT_MS : undefined };
  try {
    if (ownProduct) {
      const { usage } = await api.call('countLabelScan', { ...request, barcode }, options);
      return { ...classifyProduct(ownProduct), usage };
    }
    const { product, usage } = await api.call('lookupBarcode', { ...request, code: barcode }, options);
    // A full disk costs only the offline copy.
    await cache.writeProduct(product).catch(() => undefined);
    return { ...classifyProduct(product), usage };
  } catch (error) {
    const code = getApiFailureCode(error);
    if (deviceProduct && UNREACHABLE_CODES.includes(code)) return classifyProduct(deviceProduct);
    if (code === 'notFound') return { status: 'needsLabel' };
    throw error;
  }
}
