import { canScoreProduct, normalizeBarcode, type catalogEndpoints } from '@gallwise/core';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { HttpError } from '../http/HttpError';
import { runMetered } from '../quota';

export function createCatalogHandlers(dependencies: Dependencies): Handlers<keyof typeof catalogEndpoints> {
  return {
    lookupBarcode: async ({ code, ...request }, caller) => {
      const barcode = normalizeBarcode(code);
      if (barcode === null) {
        throw new HttpError('invalidRequest', 'code must be an EAN or UPC barcode with a valid check digit.');
      }
      const { result: product, usage } = await runMetered(dependencies, caller, {
        ...request,
        kind: 'barcodeScans',
        input: barcode,
        run: () => dependencies.catalog.findProduct(barcode),
        isChargeable: (result) => result !== null && canScoreProduct(result),
      });
      if (!product) throw new HttpError('notFound', 'The catalog has no product with this code.');
      return { product, usage };
    },

    countLabelScan: async ({ barcode, ...request }, caller) => {
      const { usage } = await runMetered(dependencies, caller, {
        ...request,
        kind: 'barcodeScans',
        input: barcode,
        run: () => Promise.resolve(),
      });
      return { usage };
    },
  };
}
