export type * from './assessment';
