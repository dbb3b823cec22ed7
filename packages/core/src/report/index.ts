export * from './csv';
export * from './html';
export * from './periodSummary';
