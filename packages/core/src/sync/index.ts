export * from './duplicateTriggers';
export * from './edits';
export * from './records';
