import type { LexiconSection } from '../types';

export const STAPLES: LexiconSection[] = [
  {
    defaults: { group: 'grain', fat: 1, portion: 180, cup: 150 },
    entries: {
      pasta: 'fettuccine, spaghetti',
      rice: '',
      flour: '',
      bread: { fat: 3.3, portion: 60, piece: 30, aliases: 'toast' },
    },
  },
  {
    defaults: { group: 'vegetable', fat: 0.2, portion: 80, cup: 140, piece: 120 },
    entries: { vegetables: '', onion: '', tomato: '', potato: '', broccoli: '', carrot: '', lettuce: '' },
  },
  {
    defaults: { group: 'fish', fat: 0.7, portion: 120, cup: 140 },
    entries: { shrimp: 'prawn', cod: '', salmon: { fat: 12 } },
  },
  {
    defaults: { group: 'seasoning', fat: 0, portion: 2, cup: 200 },
    entries: { salt: '', sugar: '', water: '', garlic: '' },
  },
  {
    defaults: { group: 'dish', fat: 18, portion: 150, cup: 150 },
    entries: { 'fried food': { triggerClass: 'fried' }, 'spicy food': { fat: 8 } },
  },
];
