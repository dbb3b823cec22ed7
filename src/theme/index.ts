export type { Tone } from './palettes';
export * from './theme';
export type { SpacingName, TextVariant } from './tokens';
