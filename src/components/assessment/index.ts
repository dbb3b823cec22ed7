export { AssessmentView } from './AssessmentView';
export { EatenAtSheet } from './EatenAtSheet';
export * from './gramsField';
