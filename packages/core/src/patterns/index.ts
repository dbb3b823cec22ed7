export * from './analyzeDiary';
export { weighEvidence, type Evidence, type EvidenceGrade } from './evidence';
export type { EvidenceGap } from './evidenceGap';
export { findFatTolerance, type FatTolerance } from './fatTolerance';
export * from './random';
export * from './safeMeals';
export * from './trends';
export type { RankedTrigger } from './triggerRanking';
export * from './triggerRows';
