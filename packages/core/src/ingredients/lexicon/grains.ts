import type { LexiconSection } from '../types';

/** A portion is the cooked weight; a cup is the dry weight, as recipes measure it. */
export const GRAINS: LexiconSection[] = [
  {
    defaults: { group: 'grain', fat: 1.5, portion: 40, cup: 125 },
    entries: {
      flour: { fat: 1, aliases: 'all purpose flour, bread flour, cake flour, pastry flour' },
      'wheat flour': { fat: 1, parents: 'flour, wheat', aliases: 'wheatflour, maida, durum flour' },
      'whole wheat flour': {
        fat: 2.5,
        cup: 120,
        parents: 'wheat flour',
        aliases: 'wholemeal flour, wholewheat flour, wholemeal wheat flour, graham flour, atta',
      },
      'rice flour': { fat: 1.4, cup: 158, parents: 'rice' },
      'rye flour': { parents: 'rye' },
      'barley flour': { parents: 'barley' },
      'oat flour': { fat: 9.1, cup: 104, parents: 'oats' },
      'chickpea flour': { fat: 6.7, cup: 92, parents: 'chickpeas', aliases: 'gram flour, besan, gram meal' },
      'soy flour': { fat: 20.7, cup: 88, parents: 'soy', aliases: 'soybean flour' },
      cornmeal: {
        fat: 2.8,
        cup: 140,
        parents: 'corn',
        aliases: 'corn meal, corn flour, masa, masa harina, polenta, grits',
      },
      starch: { fat: 0.1, portion: 6, role: 'derivative', aliases: 'arrowroot, sago' },
      cornstarch: { fat: 0.1, portion: 6, parents: 'starch', aliases: 'corn starch, cornflour' },
      'baking mix': { fat: 15.4, cup: 120, parents: 'wheat', aliases: 'bisquick' },
      tapioca: { fat: 0, portion: 20, cup: 152 },
      semolina: { fat: 1.1, cup: 167, parents: 'wheat', aliases: 'farina, cream of wheat, rava, sooji' },
      bran: { fat: 4.3, portion: 15, cup: 58, aliases: 'wheatbran' },
      'wheat germ': { fat: 9.7, portion: 10, parents: 'wheat', aliases: 'wheatgerm, germ' },
      gluten: { fat: 1.9, portion: 5, aliases: 'wheat gluten' },
      malt: { fat: 1.8, portion: 10 },
      oats: { fat: 6.5, cup: 85, aliases: 'porridge oats, oatflakes, oat bran' },
      porridge: { fat: 2, portion: 240, cup: 234, parents: 'oats', aliases: 'oatmeal, overnight oats' },
      cereal: {
        fat: 3,
        cup: 35,
        aliases:
          'breakfast cereal, cornflakes, corn flakes, bran flakes, rice krispies, weetabix, cheerios, shredded wheat, crisp rice, rice crisps, crispy rice, rice crispies, grape nuts',
      },
      muesli: { fat: 6, portion: 50, cup: 85, parents: 'oats' },
      granola: { fat: 17, portion: 50, cup: 115, parents: 'oats' },
    },
  },
  {
    defaults: { group: 'grain', fat: 1, portion: 160, cup: 185 },
    entries: {
      grains: { fat: 2, role: 'generic', aliases: 'wholegrain, multigrain, triticale' },
      rice: {
        fat: 0.4,
        aliases:
          'basmati, jasmine rice, arborio, sushi rice, risotto rice, paella rice, pudding rice, congee, carnaroli, vialone nano, calasparra',
      },
      'brown rice': { parents: 'rice', aliases: 'wholegrain rice' },
      wheat: {
        fat: 1.7,
        parents: 'gluten',
        aliases: 'durum, wholewheat, wholemeal, wheatberry, wheatflakes, kamut, khorasan',
      },
      spelt: { fat: 1.7, parents: 'wheat', aliases: 'farro, emmer, einkorn, freekeh' },
      bulgur: { fat: 0.6, cup: 140, parents: 'wheat', aliases: 'bulghur, bulgar' },
      couscous: { fat: 0.4, cup: 173, parents: 'wheat', aliases: 'cous cous' },
      barley: { parents: 'gluten' },
      rye: { fat: 1.6, parents: 'gluten' },
      quinoa: { fat: 2.5, cup: 170, aliases: 'kaniwa' },
      millet: { fat: 2, aliases: 'sorghum, teff, amaranth' },
      buckwheat: { fat: 1.5, aliases: 'kasha' },
      pasta: {
        portion: 180,
        cup: 105,
        piece: 18,
        parents: 'wheat',
        aliases:
          'spaghetti, penne, macaroni, fettuccine, fettuccini, fettucine, linguine, linguini, tagliatelle, pappardelle, rigatoni, fusilli, farfalle, orzo, rotini, ziti, bucatini, orecchiette, conchiglie, ditalini, cavatappi, capellini, angel hair, gemelli, spaghettini, lasagna sheet, lasagna noodle, acini di pepe, pastina, cavatelli, tagliolini, campanelle, perciatelli, mostaccioli, fregola, fideo, bow tie, penne rigate',
      },
      noodles: {
        portion: 180,
        cup: 100,
        aliases: 'udon, soba, vermicelli, ramen noodles, lo mein noodles, cellophane noodles, glass noodles',
      },
      'rice noodles': { fat: 0.3, portion: 180, cup: 100, parents: 'noodles, rice' },
      'egg pasta': { fat: 2.1, portion: 180, cup: 105, piece: 18, parents: 'pasta', sources: 'egg' },
      'egg noodles': { fat: 2.1, sources: 'egg', portion: 180, cup: 80, parents: 'noodles, wheat' },
      'instant noodles': {
        fat: 17.6,
        portion: 85,
        cup: 60,
        piece: 85,
        parents: 'noodles, wheat',
        triggerClass: 'fried',
        aliases: 'instant ramen, pot noodle',
      },
      gnocchi: { fat: 2, portion: 200, parents: 'potato, wheat' },
      'filled pasta': {
        fat: 7,
        portion: 200,
        cup: 110,
        piece: 12,
        parents: 'pasta',
        aliases: 'ravioli, tortellini, tortelloni',
      },
      cannelloni: { fat: 7, portion: 250, piece: 100, parents: 'filled pasta', aliases: 'manicotti' },
    },
  },
];
