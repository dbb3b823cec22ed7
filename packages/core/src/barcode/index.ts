export * from './canScoreProduct';
export * from './labelReading';
export * from './normalizeBarcode';
export * from './nutritionPanel';
