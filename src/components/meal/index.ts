export * from './bands';
export * from './BandPill';
export * from './DisclaimerFooter';
export * from './MealHeading';
export * from './MealPhoto';
export * from './MealRow';
export * from './ScoreBadge';
