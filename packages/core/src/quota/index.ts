export * from './limits';
export * from './mergeAccountStatus';
