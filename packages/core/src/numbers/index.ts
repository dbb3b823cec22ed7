export * from './parseGrams';
export * from './sumValues';
