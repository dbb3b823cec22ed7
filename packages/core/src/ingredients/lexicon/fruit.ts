import type { LexiconSection } from '../types';

export const FRUIT: LexiconSection[] = [
  {
    defaults: { group: 'fruit', fat: 0.3, portion: 100, cup: 155, piece: 150 },
    entries: {
      fruit: { role: 'generic', aliases: 'fruit salad, fruit cocktail, compote, coulis' },
      apple: {
        fat: 0.2,
        cup: 125,
        piece: 182,
        aliases:
          'bramley, granny smith, applesauce, apple sauce, tart apple, tart green apple, golden delicious, gala, braeburn, fuji, mcintosh, honeycrisp, pink lady, cripps pink',
      },
      pear: { fat: 0.1, piece: 178, aliases: 'anjou, bosc, bartlett, comice' },
      quince: { fat: 0.1 },
      banana: { piece: 118 },
      plantain: { fat: 0.4, piece: 179 },
      grape: { fat: 0.2, piece: 5, aliases: 'grape must' },
      peach: 'doughnut peach',
      nectarine: '',
      apricot: { fat: 0.4, piece: 35 },
      plum: { piece: 66, aliases: 'damson, greengage, umeboshi' },
      cherry: {
        fat: 0.2,
        piece: 8,
        aliases:
          'maraschino, acerola, tart cherry, tart red cherry, pie cherry, montmorency, tart montmorency, morello',
      },
      mango: { fat: 0.4, piece: 207 },
      pineapple: { fat: 0.1, piece: 84 },
      papaya: 'pawpaw',
      kiwi: { fat: 0.5, piece: 69, aliases: 'kiwifruit' },
      melon: { fat: 0.2, aliases: 'cantaloupe, honeydew' },
      watermelon: { fat: 0.2, piece: 286 },
      pomegranate: { fat: 1.2, portion: 40, piece: 282 },
      'passion fruit': { fat: 0.7, portion: 36, piece: 18, aliases: 'passionfruit, passion' },
      guava: { fat: 1, piece: 55 },
      lychee: { fat: 0.4, piece: 10, aliases: 'longan, rambutan' },
      persimmon: { fat: 0.2 },
      jackfruit: { fat: 0.6 },
      'tropical fruit':
        'dragon fruit, dragonfruit, pitaya, star fruit, mangosteen, soursop, custard apple, baobab, lucuma, loquat, feijoa, cherimoya, sapote, mamey, guanabana, noni, camu camu, amla',
      ackee: { fat: 15 },
      rhubarb: { fat: 0.2, piece: 51 },
      fig: { portion: 50, piece: 40 },
      date: { fat: 0.4, portion: 30, piece: 15, aliases: 'date palm' },
      raisin: { fat: 0.5, portion: 30, piece: 1, aliases: 'sultana, currant' },
      prune: { fat: 0.4, portion: 30, piece: 10 },
      tamarind: { fat: 0.6, portion: 10, piece: 2 },
    },
  },
  {
    defaults: { group: 'fruit', parents: 'citrus', fat: 0.2, portion: 130, cup: 200, piece: 130 },
    entries: {
      citrus: 'yuzu, bergamot, citron, kumquat, mixed peel, candied peel',
      orange: { fat: 0.1, aliases: 'blood orange' },
      mandarin: { fat: 0.3, piece: 88, parents: 'orange', aliases: 'tangerine, clementine, satsuma' },
      grapefruit: { fat: 0.1, piece: 246, aliases: 'pomelo' },
      lemon: { fat: 0.3, portion: 15, piece: 58 },
      lime: { portion: 15, piece: 67 },
      'lemon juice': { portion: 10, cup: 244, piece: 48, parents: 'lemon' },
      'lime juice': { fat: 0.1, portion: 10, cup: 244, piece: 44, parents: 'lime' },
    },
  },
  {
    defaults: { group: 'fruit', parents: 'berries', fat: 0.4, portion: 80, cup: 145, piece: 2 },
    entries: {
      berries: {
        role: 'generic',
        aliases:
          'mulberry, boysenberry, huckleberry, lingonberry, aronia, barberry, goji, sea buckthorn, hawthorn, mayhaw, tejocote, marionberry',
      },
      strawberry: { fat: 0.3, piece: 12 },
      raspberry: { fat: 0.7, cup: 123 },
      blueberry: { fat: 0.3, aliases: 'bilberry' },
      blackberry: { fat: 0.5 },
      cranberry: { portion: 30 },
      blackcurrant: 'black currant',
      redcurrant: { fat: 0.2, aliases: 'red currant' },
      gooseberry: { fat: 0.6 },
      elderberry: { fat: 0.5 },
      acai: { fat: 5 },
    },
  },
];
