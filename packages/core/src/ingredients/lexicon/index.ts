import type { LexiconSection } from '../types';
import { DAIRY } from './dairy';
import { FATS } from './fats';
import { MEAT } from './meat';
import { STAPLES } from './starter';

export const LEXICON_SECTIONS: LexiconSection[] = [...DAIRY, ...FATS, ...MEAT, ...STAPLES];
