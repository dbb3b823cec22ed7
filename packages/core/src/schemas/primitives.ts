import { z } from 'zod';

export const idSchema = z.uuid();

/** ISO 8601 date and time with the UTC offset in which the value was logged. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** A barcode as returned by `normalizeBarcode`. */
export const barcodeSchema = z.string().regex(/^\d{13}$/);

export const scoreSchema = z.int().min(0).max(100);

export const bandSchema = z.enum(['safe', 'caution', 'risky']);
export type Band = z.infer<typeof bandSchema>;

/** Object key in the media store: `<userId>/<photoId>.jpg`. */
export const photoKeySchema = z.string().regex(/^[A-Za-z0-9_-]{1,128}\/[0-9a-f-]{36}\.jpg$/);
