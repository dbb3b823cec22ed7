import { NUMBER_WORDS } from './quantity';

export type Venue = {
  /** True if meat and fish are fried there unless the text says otherwise. */
  isFried?: boolean;
  /** The dish that a bare filling or topping stands for there: "subway turkey", "dominos pepperoni". */
  defaultDishName?: string;
};

/** A word of a meal description that is neither a food nor part of a food's name. */
export type Keyword =
  | { kind: 'count'; value: number }
  | { kind: 'size'; factor: number }
  | { kind: 'unit'; unitId: string }
  | ({ kind: 'venue' } & Venue)
  | { kind: 'and' | 'article' | 'combo' | 'extra' | 'filler' | 'negation' | 'or' | 'variety' | 'whole' | 'with' };

/** Each keyword with its comma-separated spellings. */
export const KEYWORDS: readonly (readonly [Keyword, string])[] = [
  ...NUMBER_WORDS.map((word, index) => [{ kind: 'count', value: index + 1 }, word] as const),
  [{ kind: 'count', value: 0.25 }, 'quarter'],
  [{ kind: 'count', value: 1 / 3 }, 'third'],
  [{ kind: 'count', value: 0.5 }, 'half'],
  [{ kind: 'count', value: 1.5 }, 'one and a half, 1 and a half'],
  [{ kind: 'count', value: 2 }, 'couple, pair'],
  [{ kind: 'count', value: 4 }, 'few, several'],
  [{ kind: 'count', value: 6 }, 'half a dozen, half dozen'],
  [{ kind: 'count', value: 12 }, 'dozen'],
  [{ kind: 'count', value: 20 }, 'twenty'],
  [{ kind: 'size', factor: 0.2 }, 'bite of, mouthful, taste of, forkful, sip of'],
  [
    { kind: 'size', factor: 0.5 },
    'tiny, mini, sliver, bit of, little bit of, a little, touch of, fun size, not much, not too much, not a lot of',
  ],
  [{ kind: 'size', factor: 0.75 }, 'small, smallish, little, kids, junior, starter size'],
  [{ kind: 'size', factor: 1 }, 'medium, regular, normal, standard, average, tall, half rack of, half a rack of'],
  [{ kind: 'size', factor: 1.3 }, 'grande, generous, heaped, deluxe'],
  [{ kind: 'size', factor: 1.4 }, 'big, large, lg, lrg'],
  [{ kind: 'size', factor: 1.7 }, 'huge, giant, massive, jumbo, extra large, xl, venti, king size, supersize'],
  [{ kind: 'size', factor: 2 }, 'double, lots of, loads of, plenty of, footlong, foot long, too much, too many'],
  [{ kind: 'size', factor: 3 }, 'triple, family size, sharing, share size'],
  [{ kind: 'size', factor: 5 }, 'tube of'],
  [
    { kind: 'unit', unitId: 'portion' },
    'portion, serving, helping, plate, plateful, platter, bowl, bowlful, order, side of',
  ],
  [{ kind: 'unit', unitId: 'piece' }, 'chunk of, wedge of, hunk of, bits of'],
  [{ kind: 'unit', unitId: 'slice' }, 'round of, rasher of'],
  [{ kind: 'whole' }, 'a whole, the whole, entire, rack of, full rack of'],
  [{ kind: 'article' }, 'a, an'],
  [{ kind: 'extra' }, 'extra, added, add, more'],
  [{ kind: 'combo' }, 'meal, combo, meal deal, value meal, box meal, basket'],
  [{ kind: 'and' }, 'and, plus, then, followed by, also, as well as, alongside, but, washed down with'],
  [{ kind: 'or' }, 'or, nor'],
  [
    { kind: 'with' },
    `with, in, on, over, topped with, served with, made with, cooked with, cooked in, filled with, covered in,
    dipped in, wrapped in, wrapped, stuffed with, tossed in, loaded with, smothered in, drizzled with, on a bed of`,
  ],
  [{ kind: 'negation' }, 'no, without, hold, minus, sans, skip, instead of, not'],
  [
    { kind: 'filler' },
    `i, im, ive, we, my, me, our, had, have, having, ate, eat, eating, drank, drinking, want, will, going to, gonna, got,
    ordered, just, only, some, the, of, it, is, was, can i, about, around, approx, approximately, roughly, maybe,
    please, today, tonight, yesterday, last night, this morning, for breakfast, for brunch, for lunch, for dinner,
    for tea, for supper, for dessert, for pudding, for a snack, as a snack, to start, to drink, for dipping, afterwards,
    after, on the side, on top, inside, homemade, home made, home cooked, store bought, shop bought,
    microwave, mums, moms, grandmas, size, sized, x, from, at, very, really, nice, air fryer, airfryer,
    in the air fryer, slow cooker, crockpot, instant pot, in the oven, in brine, in spring water, poached in water, with all the trimmings, style, fat cut off,
    fat trimmed off, no fat on it, no fat on the meat, wifes, husbands, usual, another, probably, i think,
    thinking of, planning, tomorrow, earlier, later, this evening, this afternoon, now, ok, at work, ish,
    all boiled, all grilled, all steamed`,
  ],
  [
    { kind: 'venue', isFried: true },
    `kfc, popeyes, chick fil a, raising canes, wingstop, zaxbys, bojangles, jollibee, mcdonalds, maccies, maccas, mcds,
    burger king, bk, wendys, five guys, in n out, shake shack, whataburger, sonic, arbys, jack in the box, chippy,
    chip shop, chicken shop, fast food, takeaway, take away, takeout, take out, drive thru, panda express`,
  ],
  [{ kind: 'venue', defaultDishName: 'sub' }, 'subway, jersey mikes, jimmy johns'],
  [{ kind: 'venue', defaultDishName: 'pizza' }, 'dominos, pizza hut, papa johns, pizza express, little caesars'],
  [
    { kind: 'venue' },
    `greggs, pret, starbucks, costa, dunkin, tim hortons, krispy kreme, panera, taco bell, olive garden, nandos,
    wagamama, itsu, wetherspoons, ihop, dennys, applebees, dairy queen, costco, tesco, sainsburys, asda, aldi, lidl,
    waitrose, morrisons, m and s, walmart, trader joes, restaurant, pub, cafe, canteen, cafeteria, diner,
    from chipotle, ready meal, hospital, school, party, wedding, buffet, cinema`,
  ],
  [
    { kind: 'variety' },
    `goan, keralan, punjabi, bengali, gujarati, hyderabadi, sri lankan, nepalese, pakistani, malaysian, indonesian,
    filipino, cantonese, hong kong, szechuan, hunan, taiwanese, lebanese, tunisian, egyptian, ethiopian, nigerian, ghanaian,
    jamaican, caribbean, cuban, peruvian, brazilian, tex mex, neapolitan, provencal, portuguese, polish, hungarian,
    russian, ukrainian, swedish, middle eastern, southwest, southern, texas, new york, kerala, oriental, wiltshire,
    scotch, special, supreme, luxury, indulgent, birthday, stonebaked, stone baked, crinkle cut, skillet, fingers,
    dippers, pocket, layer, marble, trio`,
  ],
];
