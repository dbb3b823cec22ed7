export * from './analyzeDiary';
export * from './random';
