import type { LexiconSection } from '../types';

export const DRINKS: LexiconSection[] = [
  {
    defaults: { group: 'drink', fat: 0, portion: 240, cup: 240 },
    entries: {
      water: 'ice, aqua, springwater, seltzer, club soda, soda water, brine, mineral water',
      'coconut water': { fat: 0.2, aliases: 'coconut juice' },
      'birch water': 'birch sap',
      juice: { fat: 0.1, aliases: 'nectar, juice cocktail' },
      'orange juice': { fat: 0.2, parents: 'orange, juice', aliases: 'oj' },
      'apple juice': { fat: 0.1, parents: 'apple, juice', aliases: 'apple cider' },
      smoothie: { fat: 1 },
      'soft drink': {
        portion: 330,
        aliases:
          'soda, cola, coke, pepsi, sprite, fanta, lemonade, limeade, tonic, tonic water, ginger ale, ginger beer, root beer, cream soda, fizzy drink, energy drink, sports drink, punch, coca cola, kool aid',
      },
      drink: { fat: 0.5, aliases: 'beverage' },
      tea: {
        piece: 2,
        aliases:
          'matcha, rooibos, earl grey, pekoe, oolong, yerba mate, kombucha, chai, guayusa, yaupon, mate, herbal tea',
      },
      coffee: 'espresso, americano, cold brew, arabica',
      latte: {
        fat: 2,
        portion: 330,
        parents: 'coffee, milk',
        aliases: 'cappuccino, flat white, macchiato, mocha, frappuccino',
      },
      'hot chocolate': { fat: 2.8, parents: 'chocolate, milk', aliases: 'hot cocoa' },
      'plant milk': {
        fat: 1.5,
        aliases:
          'plant based milk, non dairy milk, nondairy milk, dairy free milk, nut milk, cashew milk, hemp milk, nutmilk, cashewmilk, hempmilk, flax milk, flaxmilk, hemp base, hemp nut base',
      },
      'almond milk': {
        fat: 1.1,
        parents: 'plant milk, almond',
        aliases: 'almondmilk, almond drink, almond beverage, almond base',
      },
      'oat milk': { fat: 2, parents: 'plant milk, oats', aliases: 'oatmilk, oat drink, oat base' },
      'soy milk': {
        fat: 1.7,
        parents: 'plant milk, soy',
        aliases: 'soymilk, soy drink, soy beverage, soy base, soy milk powder',
      },
      'rice milk': { fat: 1, parents: 'plant milk', aliases: 'horchata, rice milk powder' },
    },
  },
  {
    defaults: { group: 'drink', parents: 'alcohol', fat: 0, portion: 42, cup: 230 },
    entries: {
      alcohol: 'ethanol, ethyl alcohol',
      wine: {
        portion: 150,
        aliases:
          'champagne, prosecco, sherry, port, marsala, madeira, vermouth, sake, mirin, rice wine, shaoxing, chardonnay, merlot, cabernet, sauvignon, sauvignon blanc, pinot noir, pinot grigio, riesling, burgundy, chablis, muscat, moscato, sauternes, zinfandel, chianti, amontillado, oloroso, fino, lillet, shao xing',
      },
      beer: { portion: 355, aliases: 'ale, lager, stout, guinness, cider, porter' },
      spirits:
        'vodka, gin, rum, whiskey, bourbon, brandy, cognac, tequila, mezcal, calvados, kirsch, liquor, armagnac, applejack, ouzo, grappa, pisco, aquavit, moonshine, eau de vie',
      liqueur: {
        role: 'derivative',
        aliases:
          'amaretto, cointreau, grand marnier, triple sec, kahlua, campari, aperol, pernod, curacao, angostura, limoncello, schnapps, creme de cassis, creme de menthe, creme de cacao, cassis, chambord, ricard, bitters',
      },
      'cream liqueur': {
        fat: 15.7,
        parents: 'alcohol, cream',
        triggerClass: 'dairyFat',
        aliases: 'irish cream, baileys',
      },
    },
  },
];
