export * from './attackTimes';
export * from './emergencyNumbers';
export * from './openAttack';
export * from './warningSigns';
