export * from './attackTimes';
export * from './emergencyNumbers';
export * from './warningSigns';
