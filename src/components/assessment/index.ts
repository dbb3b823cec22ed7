export { AssessmentPending } from './AssessmentPending';
export { AssessmentView } from './AssessmentView';
export { EatenAtSheet } from './EatenAtSheet';
export * from './gramsField';
