import type { LexiconSection } from '../types';

export const SEASONINGS: LexiconSection[] = [
  {
    defaults: { group: 'seasoning', parents: 'herbs', fat: 0.8, portion: 2, cup: 40, piece: 1 },
    entries: {
      herbs: {
        role: 'generic',
        aliases:
          'herbes de provence, bouquet garni, fines herbes, chervil, lovage, shiso, epazote, lemon balm, verbena, nettle, herbs de provence, pandan, hyssop, borage, feverfew, valerian, tulsi, boldo',
      },
      basil: { fat: 0.6 },
      parsley: '',
      coriander: { fat: 0.5, aliases: 'cilantro' },
      mint: 'peppermint, spearmint',
      dill: { fat: 1.1, aliases: 'dill weed' },
      chives: { fat: 0.7 },
      thyme: { fat: 1.7, aliases: 'lemon thyme' },
      rosemary: { fat: 5.9 },
      oregano: { fat: 4.3 },
      marjoram: { fat: 7 },
      sage: { fat: 12.8 },
      tarragon: { fat: 7.2 },
      'bay leaf': { fat: 8.4, piece: 0.2, aliases: 'bay, bayleaf, laurel' },
      lemongrass: { fat: 0.5, aliases: 'lemon grass' },
      'lime leaf': 'kaffir lime leaf, makrut lime leaf',
      'curry leaf': '',
      'edible flowers':
        'lavender, hibiscus, chamomile, elderflower, jasmine, rose, rosehip, rose hip, marigold, calendula, cornflower, linden, chrysanthemum, hops, passion flower',
    },
  },
  {
    defaults: { group: 'seasoning', parents: 'spices', fat: 10, portion: 1, cup: 105, piece: 0.5 },
    entries: {
      spices: {
        role: 'generic',
        aliases:
          "condiment, five spice, pumpkin pie spice, pumpkin spice, apple pie spice, ras el hanout, za'atar, baharat, berbere, sumac, asafoetida, hing, amchur, ajwain, juniper, togarashi, shichimi, panch phoron, file powder",
      },
      seasoning: { fat: 5, parents: '', role: 'derivative', aliases: 'rub, old bay, sazon' },
      'black pepper': {
        fat: 3.3,
        aliases: 'peppercorn, white pepper, ground pepper, cracked pepper, sichuan pepper, lemon pepper',
      },
      paprika: { fat: 12.9, aliases: 'pimenton' },
      'chili powder': {
        fat: 14.3,
        parents: 'chili, spices',
        aliases:
          'cayenne, cayenne pepper, chili flakes, pepper flakes, red pepper flakes, crushed red pepper, gochugaru, aleppo pepper, espelette',
      },
      'curry powder': { fat: 14, parents: 'spices, spicy food', aliases: 'garam masala, chaat masala' },
      cumin: { fat: 22.3, aliases: 'jeera' },
      turmeric: { fat: 3.3, aliases: 'tumeric, curcuma, haldi' },
      ginger: { fat: 0.8, portion: 4, piece: 15, aliases: 'gingerroot, galangal' },
      cinnamon: { fat: 1.2, aliases: 'cassia' },
      nutmeg: { fat: 36.3 },
      mace: { fat: 32.4 },
      clove: { fat: 13 },
      cardamom: { fat: 6.7, aliases: 'cardamon' },
      allspice: { fat: 8.7 },
      anise: { fat: 15.9, aliases: 'aniseed, star anise' },
      'fennel seed': { fat: 14.9 },
      caraway: { fat: 14.6 },
      fenugreek: { fat: 6.4, aliases: 'methi' },
      'mustard seed': {
        fat: 36.2,
        aliases: 'mustard powder, mustard flour, dry mustard, ground mustard, mustard bran',
      },
      nigella: { fat: 22, aliases: 'kalonji' },
      saffron: { fat: 5.9 },
      horseradish: { fat: 0.7, portion: 5, cup: 240, parents: '', aliases: 'wasabi' },
      vanilla: { fat: 0.1, cup: 208, parents: '', aliases: 'vanilla extract, bourbon vanilla' },
    },
  },
  {
    defaults: { group: 'seasoning', fat: 0, portion: 1, cup: 220 },
    entries: {
      salt: { cup: 292, aliases: 'sodium chloride, fleur de sel, seasalt' },
      yeast: { fat: 7.6, cup: 190, piece: 7, role: 'derivative', aliases: 'sourdough starter, levain' },
      'baking powder': '',
      'baking soda': 'bicarbonate of soda, sodium bicarbonate, bicarb',
      'cream of tartar': '',
      'monosodium glutamate': 'msg',
    },
  },
];
