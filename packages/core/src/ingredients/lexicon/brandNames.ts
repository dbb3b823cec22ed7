import type { LexiconSection } from '../types';

/** Foods that people call by their brand when they type a meal. Fat is typical of the kind, not one label's figure. */
export const BRAND_NAMES: LexiconSection[] = [
  {
    defaults: {
      group: 'sweet',
      parents: 'milk chocolate',
      triggerClass: 'chocolate',
      fat: 25,
      portion: 45,
      cup: 170,
      piece: 45,
    },
    entries: {
      snickers: { fat: 24, portion: 50, piece: 50, parents: 'milk chocolate, peanut' },
      'mars bar': { fat: 17, portion: 50, piece: 50, aliases: 'milky way' },
      twix: { portion: 50, piece: 50 },
      'kit kat': { fat: 26, aliases: 'kitkat' },
      "reese's": { fat: 30, parents: 'milk chocolate, peanut' },
      "m&m's": { fat: 23, aliases: 'maltesers' },
      bounty: { fat: 26, portion: 57, piece: 57, parents: 'milk chocolate, coconut', aliases: 'almond joy' },
      cadbury: {
        fat: 30,
        aliases: 'cadbury dairy milk, dairy milk, dairy milk bar, bar of dairy milk, galaxy, toblerone, lindt',
      },
      'kinder bueno': { fat: 37 },
      'ferrero rocher': { fat: 43, portion: 37, piece: 12.5, aliases: 'lindor' },
      'jaffa cake': { fat: 8, parents: 'chocolate', portion: 36, piece: 12 },
    },
  },
  {
    defaults: { group: 'snack', fat: 11, portion: 30, cup: 30 },
    entries: {
      pringles: {
        fat: 32,
        piece: 2,
        parents: 'potato chips',
        triggerClass: 'fried',
        aliases: 'quavers, hula hoops, monster munch, ruffles, takis',
      },
      'pop tart': { portion: 100, piece: 50, parents: 'pastry', triggerClass: 'pastry' },
      haribo: { fat: 0.5, cup: 200, piece: 3, parents: 'sugar candy' },
    },
  },
  {
    defaults: {
      group: 'dairy',
      parents: 'ice cream',
      triggerClass: 'dairyFat',
      fat: 15,
      portion: 130,
      cup: 200,
      piece: 66,
    },
    entries: { "ben and jerry's": '', 'häagen-dazs': '' },
  },
  {
    defaults: { group: 'grain', parents: 'cereal', fat: 2, portion: 40, cup: 35 },
    entries: { 'special k': '', frosties: '', shreddies: '' },
  },
  {
    defaults: { group: 'drink', parents: 'soft drink', fat: 0, portion: 330, cup: 245 },
    entries: { 'dr pepper': '', '7up': '', 'red bull': '', gatorade: 'powerade, lucozade' },
  },
];
