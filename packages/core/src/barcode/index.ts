export * from './normalizeBarcode';
