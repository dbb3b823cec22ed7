export * from './capitalizeFirstLetter';
