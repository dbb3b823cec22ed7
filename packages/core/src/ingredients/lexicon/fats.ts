import type { LexiconSection } from '../types';

export const FATS: LexiconSection[] = [
  {
    defaults: { group: 'fat', parents: 'oil', triggerClass: 'addedFat', fat: 100, portion: 10, cup: 218 },
    entries: {
      oil: { role: 'derivative', aliases: 'cooking oil, salad oil, olein' },
      'frying oil': { parents: 'oil, fried food', triggerClass: 'fried', aliases: 'deep frying oil' },
      'vegetable oil': 'plant oil, veg oil',
      'olive oil': 'evoo, olive pomace oil',
      'canola oil': 'rapeseed oil, canola, rapeseed, rape seed oil, colza oil',
      'sunflower oil': 'sunflower seed oil, sun flower oil',
      'soybean oil': 'soy oil, soy bean oil',
      'corn oil': '',
      'palm oil': 'palm, palm fat, palm fruit oil, palm olein, palmolein, palm stearin',
      'palm kernel oil': 'palm kernel, palm kernel fat',
      'coconut oil': 'coconut fat, mct oil, medium chain triglycerides',
      'cottonseed oil': 'cottonseed, cotton seed, cotton seed oil',
      'safflower oil': 'safflower',
      'peanut oil': 'groundnut oil',
      'sesame oil': { portion: 5, aliases: 'sesame seed oil' },
      'avocado oil': '',
      'grapeseed oil': 'grape seed oil, grapeseed',
      'rice bran oil': 'ricebran oil, rice oil',
      'flaxseed oil': 'linseed oil, flax oil',
      'walnut oil': '',
      'truffle oil': { portion: 3 },
      'chili oil': { portion: 5, parents: 'oil, chili', aliases: 'chili crisp' },
      'fish oil': { portion: 2, aliases: 'cod liver oil, algal oil' },
      'cooking spray': {
        fat: 78.7,
        portion: 0.5,
        piece: 0.3,
        aliases:
          'oil spray, spray oil, nonstick spray, baking spray, olive oil spray, vegetable oil spray, canola oil spray, cooking oil spray, vegetable spray, pan spray, non stick spray, no stick spray, frylight',
        role: 'derivative',
      },
    },
  },
  {
    defaults: { group: 'fat', triggerClass: 'addedFat', fat: 100, portion: 13, cup: 205 },
    entries: {
      fat: { role: 'derivative', aliases: 'animal fat, grease' },
      shortening: { role: 'derivative', aliases: 'vegetable shortening, vegetable fat, shorting, crisco, vanaspati' },
      margarine: { fat: 80.7, portion: 14, cup: 227, piece: 113, aliases: 'oleo, marge, vegan butter, plant butter' },
      'vegetable oil spread': {
        fat: 60,
        portion: 10,
        cup: 229,
        aliases: 'spread, buttery spread, olive spread, sunflower spread, benecol',
      },
      lard: {
        sources: 'pork',
        aliases: 'pork fat, bacon fat, bacon grease, bacon drippings, fatback, back fat, lardo, manteca, fatty tissue',
      },
      tallow: { sources: 'beef', aliases: 'beef fat, beef tallow, dripping, beef dripping' },
      suet: { fat: 94, sources: 'beef', aliases: 'beef suet' },
      'poultry fat': { sources: 'poultry', aliases: 'duck fat, goose fat, turkey fat' },
      'chicken fat': { parents: 'poultry fat', sources: 'chicken', aliases: 'schmaltz' },
      'cocoa butter': 'cacao butter, cocoa fat',
      'shea butter': 'shea, shea oil, shea fat, shea nut oil, illipe, sal fat, mango kernel, kokum butter',
    },
  },
  {
    defaults: { group: 'fat', parents: 'butter', triggerClass: 'dairyFat', fat: 81.1, portion: 14, cup: 227 },
    entries: {
      butter: { parents: 'dairy', piece: 14, aliases: 'sweet cream butter,  butter spread' },
      ghee: { fat: 99.5, portion: 13, cup: 205, aliases: 'clarified butter, drawn butter' },
      'milk fat': {
        fat: 99.5,
        portion: 10,
        cup: 205,
        aliases: 'milkfat, butterfat, butter fat, butter oil, butteroil, dairy fat',
      },
    },
  },
];
