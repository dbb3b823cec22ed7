export * from './analyzeDiary';
