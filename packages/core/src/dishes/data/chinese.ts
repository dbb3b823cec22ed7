import type { DishDefinition } from '../dish';

export const CHINESE_DISHES: readonly DishDefinition[] = [
  {
    name: 'sweet and sour chicken',
    synonyms: ['sweet and sour', 'sweet and sour chicken balls', 'chicken balls'],
    grams: { chicken: 130, flour: 32, 'frying oil': 24, 'sweet and sour sauce': 85, pineapple: 25 },
  },
  {
    name: 'sweet and sour pork',
    grams: { 'pork shoulder': 125, flour: 28, 'frying oil': 20, 'sweet and sour sauce': 85, 'bell pepper': 28 },
  },
  {
    name: "General Tso's chicken",
    synonyms: ["General Tso's", 'General Tso'],
    grams: { 'chicken thigh': 160, cornstarch: 32, 'frying oil': 28, sugar: 24, 'soy sauce': 18 },
  },
  {
    name: 'orange chicken',
    synonyms: ['sesame chicken', 'honey chicken'],
    grams: { 'chicken thigh': 160, cornstarch: 32, 'frying oil': 26, sugar: 26, 'orange juice': 25 },
  },
  {
    name: 'kung pao chicken',
    synonyms: ['kung po chicken', 'kung pao', 'gong bao chicken'],
    grams: {
      'chicken thigh': 145,
      peanuts: 25,
      'bell pepper': 55,
      'vegetable oil': 15,
      'soy sauce': 16,
      'chili pepper': 4,
    },
  },
  {
    name: 'cashew chicken',
    synonyms: ['chicken with cashew nuts'],
    grams: { chicken: 135, cashews: 28, 'mixed vegetables': 85, 'vegetable oil': 14, 'soy sauce': 16 },
  },
  {
    name: 'beef and broccoli',
    synonyms: ['broccoli beef', 'beef with broccoli'],
    grams: { beef: 115, broccoli: 130, 'vegetable oil': 13, 'oyster sauce': 22 },
  },
  {
    name: 'Mongolian beef',
    grams: { beef: 155, 'green onion': 35, 'vegetable oil': 19, 'brown sugar': 18, 'soy sauce': 22 },
  },
  {
    name: 'beef in black bean sauce',
    synonyms: ['Szechuan beef', 'Hunan beef', 'black bean beef', 'pepper steak'],
    grams: { beef: 125, 'bell pepper': 75, onion: 45, 'vegetable oil': 14, 'soy sauce': 22 },
  },
  {
    name: 'chicken in black bean sauce',
    synonyms: ['black bean chicken', 'Szechuan chicken', 'Hunan chicken'],
    grams: { chicken: 135, 'bell pepper': 70, onion: 45, 'vegetable oil': 15, 'soy sauce': 22 },
  },
  {
    name: 'crispy chilli beef',
    synonyms: ['crispy beef', 'crispy shredded beef', 'crispy chili beef'],
    grams: { beef: 115, cornstarch: 38, 'frying oil': 34, sugar: 24, 'chili pepper': 5 },
  },
  {
    name: 'salt and pepper chicken',
    synonyms: ['salt and chilli chicken'],
    grams: { 'chicken thigh': 155, cornstarch: 28, 'frying oil': 24, onion: 28 },
  },
  {
    name: 'honey walnut shrimp',
    grams: { shrimp: 125, cornstarch: 24, 'frying oil': 18, mayonnaise: 26, walnuts: 20 },
  },
  {
    name: 'moo goo gai pan',
    synonyms: ['chop suey'],
    grams: { 'chicken breast': 105, 'mixed vegetables': 170, 'vegetable oil': 11, 'soy sauce': 14 },
  },
  {
    name: 'moo shu pork',
    synonyms: ['mu shu pork'],
    grams: { pork: 95, cabbage: 90, egg: 40, flour: 35, 'vegetable oil': 16 },
  },
  {
    name: 'twice-cooked pork',
    synonyms: ['red braised pork', 'hong shao rou'],
    grams: { 'pork belly': 135, leek: 45, 'vegetable oil': 7, 'soy sauce': 16 },
  },
  {
    name: 'char siu',
    synonyms: ['Chinese barbecue pork'],
    grams: { 'pork shoulder': 140, 'hoisin sauce': 22, honey: 10 },
  },
  {
    name: 'Peking duck',
    synonyms: ['crispy duck', 'duck pancakes', 'crispy duck pancakes', 'crispy aromatic duck'],
    sliceCount: 4,
    grams: { duck: 135, flour: 42, 'hoisin sauce': 26, cucumber: 35 },
  },
  { name: 'mapo tofu', grams: { tofu: 190, 'ground pork': 45, 'chili oil': 16, 'soy sauce': 12 } },
  {
    name: 'egg foo young',
    synonyms: ['foo yung', 'egg foo yung'],
    grams: { egg: 115, 'bean sprouts': 55, 'frying oil': 17, gravy: 45 },
  },
  { name: 'tomato and egg stir-fry', grams: { egg: 110, tomato: 160, 'vegetable oil': 13 } },
  {
    name: 'fried rice',
    synonyms: ['egg fried rice'],
    grams: { rice: 235, egg: 38, peas: 20, 'vegetable oil': 13, 'soy sauce': 10 },
  },
  {
    name: 'special fried rice',
    synonyms: ['house fried rice', 'Yangzhou fried rice', 'combination fried rice'],
    grams: { rice: 250, egg: 40, pork: 38, shrimp: 32, peas: 20, 'vegetable oil': 16 },
  },
  {
    name: 'chow mein',
    synonyms: ['lo mein', 'fried noodles', 'stir-fried noodles', 'hakka noodles'],
    grams: { 'egg noodles': 235, 'mixed vegetables': 85, 'vegetable oil': 16, 'soy sauce': 18 },
  },
  {
    name: 'Singapore noodles',
    synonyms: ['mei fun', 'Singapore vermicelli'],
    grams: { 'rice noodles': 215, shrimp: 40, pork: 35, egg: 32, 'vegetable oil': 18, 'curry powder': 3 },
  },
  {
    name: 'chow fun',
    synonyms: ['ho fun', 'beef chow fun'],
    grams: { 'rice noodles': 235, beef: 80, 'bean sprouts': 45, 'vegetable oil': 21 },
  },
  {
    name: 'dan dan noodles',
    synonyms: ['sesame noodles'],
    grams: { noodles: 200, 'ground pork': 55, tahini: 18, 'chili oil': 13 },
  },
  {
    name: 'spring rolls',
    synonyms: ['lumpia', 'cha gio'],
    pieceCount: 2,
    grams: { flour: 32, cabbage: 50, carrot: 16, 'frying oil': 13 },
  },
  {
    name: 'egg roll',
    synonyms: ['pancake roll'],
    grams: { flour: 26, cabbage: 34, 'ground pork': 16, 'frying oil': 8 },
  },
  {
    name: 'dumplings',
    synonyms: ['jiaozi', 'steamed dumplings', 'mandu', 'wontons'],
    pieceCount: 6,
    grams: { flour: 58, 'ground pork': 75, cabbage: 35, 'sesame oil': 3 },
  },
  {
    name: 'potstickers',
    synonyms: ['gyoza', 'fried dumplings'],
    pieceCount: 6,
    grams: { flour: 50, 'ground pork': 65, cabbage: 32, 'frying oil': 8 },
  },
  {
    name: 'soup dumplings',
    synonyms: ['xiao long bao'],
    pieceCount: 6,
    grams: { flour: 52, 'ground pork': 90, 'chicken broth': 35 },
  },
  {
    name: 'dim sum',
    synonyms: ['siu mai', 'shumai', 'dim sim', 'yum cha'],
    sliceCount: 6,
    grams: { flour: 42, 'ground pork': 80, shrimp: 45, 'sesame oil': 4 },
  },
  {
    name: 'har gow',
    synonyms: ['shrimp dumplings', 'prawn dumplings'],
    pieceCount: 4,
    grams: { shrimp: 65, cornstarch: 32, lard: 5 },
  },
  {
    name: 'bao',
    synonyms: ['bao bun', 'steamed bun', 'char siu bao', 'pork bun', 'baozi'],
    pieceCount: 2,
    grams: { flour: 75, 'pork shoulder': 60, 'hoisin sauce': 14, 'vegetable oil': 5 },
  },
  {
    name: 'crab rangoon',
    synonyms: ['cream cheese wontons', 'fried wontons'],
    pieceCount: 4,
    grams: { 'cream cheese': 42, flour: 28, crab: 14, 'frying oil': 11 },
  },
  {
    name: 'prawn toast',
    synonyms: ['sesame prawn toast', 'shrimp toast'],
    sliceCount: 4,
    grams: { bread: 40, shrimp: 42, 'sesame seeds': 7, 'frying oil': 20 },
  },
  { name: 'prawn crackers', synonyms: ['shrimp chips'], sliceCount: 12, grams: { tapioca: 24, 'frying oil': 12 } },
  {
    name: 'scallion pancake',
    synonyms: ['spring onion pancake'],
    grams: { flour: 65, 'green onion': 18, 'frying oil': 18 },
  },
  {
    name: 'wonton soup',
    synonyms: ['wonton noodle soup'],
    grams: { 'chicken broth': 260, flour: 26, 'ground pork': 28, 'green onion': 6 },
  },
  { name: 'hot and sour soup', grams: { 'chicken broth': 240, tofu: 38, egg: 20, mushrooms: 28, 'sesame oil': 1 } },
  {
    name: 'egg drop soup',
    synonyms: ['chicken and sweetcorn soup'],
    grams: { 'chicken broth': 255, egg: 26, corn: 28, cornstarch: 7 },
  },
  { name: 'congee', synonyms: ['jook', 'rice porridge'], grams: { rice: 125, 'chicken broth': 230, 'green onion': 6 } },
  {
    name: 'Chinese hot pot',
    synonyms: ['shabu shabu', 'sukiyaki'],
    grams: { beef: 160, tofu: 65, cabbage: 110, noodles: 85, 'chili oil': 14 },
  },
  {
    name: 'lettuce wraps',
    synonyms: ['yuk sung', 'san choy bau'],
    pieceCount: 3,
    grams: { 'ground chicken': 115, lettuce: 55, 'vegetable oil': 9, 'hoisin sauce': 18 },
  },
  {
    name: 'Chinese takeaway',
    synonyms: ['leftover Chinese', 'Chinese takeout', 'Chinese food', 'Chinese buffet'],
    grams: { rice: 210, chicken: 130, flour: 28, egg: 28, 'frying oil': 36, 'sweet and sour sauce': 65 },
  },
  {
    name: 'stir-fry',
    synonyms: ['stirfry', 'vegetable stir-fry'],
    grams: { 'mixed vegetables': 220, 'vegetable oil': 10, 'soy sauce': 18 },
  },
  { name: 'sweet chilli chicken', grams: { 'chicken breast': 130, 'sweet chili sauce': 35, 'vegetable oil': 6 } },
  {
    name: 'chicken and vegetable stir-fry',
    synonyms: ['chicken and veg stir-fry'],
    restaurantGrams: { 'vegetable oil': 10 },
    grams: { 'chicken breast': 120, 'mixed vegetables': 160, 'vegetable oil': 7, 'soy sauce': 18 },
  },
  { name: 'cheung fun', grams: { 'rice noodles': 160, shrimp: 40, 'vegetable oil': 6, 'soy sauce': 14 } },
  {
    name: 'salt and pepper chips',
    synonyms: ['salt and chilli chips'],
    grams: { potato: 200, 'frying oil': 28, onion: 25, 'chili pepper': 5 },
  },
  {
    name: 'lemon chicken',
    grams: { 'chicken breast': 150, cornstarch: 32, 'frying oil': 22, sugar: 24, 'lemon juice': 20 },
  },
  {
    name: 'salt and pepper ribs',
    synonyms: ['salt and chilli ribs'],
    grams: { 'pork ribs': 190, cornstarch: 15, 'frying oil': 12 },
  },
];
