export { AssessmentPending } from './AssessmentPending';
export { AssessmentView } from './AssessmentView';
export { EatenAtSheet } from './EatenAtSheet';
export * from './gramsField';
export { MealActions } from './MealActions';
export { PartialHistoryNotice } from './PartialHistoryNotice';
export { SuspectNotice } from './SuspectNotice';
