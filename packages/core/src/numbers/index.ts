export * from './parseGrams';
