import type { DishDefinition } from '../dish';

export const SOUTHEAST_ASIAN_DISHES: readonly DishDefinition[] = [
  {
    name: 'pad thai',
    synonyms: ['phad thai'],
    grams: {
      'rice noodles': 215,
      egg: 48,
      tofu: 35,
      'bean sprouts': 40,
      peanuts: 15,
      'vegetable oil': 20,
      'fish sauce': 14,
    },
  },
  {
    name: 'pad see ew',
    synonyms: ['drunken noodles', 'pad kee mao'],
    grams: { 'rice noodles': 225, chicken: 80, egg: 38, broccoli: 55, 'vegetable oil': 21 },
  },
  {
    name: 'Thai green curry',
    synonyms: ['green curry', 'Thai curry'],
    grams: { chicken: 115, 'coconut milk': 160, eggplant: 45, 'curry paste': 18, 'vegetable oil': 6 },
  },
  {
    name: 'Thai red curry',
    synonyms: ['red curry', 'yellow curry', 'Thai yellow curry', 'coconut curry'],
    grams: { chicken: 115, 'coconut milk': 160, 'bell pepper': 45, 'curry paste': 18, 'vegetable oil': 6 },
  },
  {
    name: 'massaman curry',
    synonyms: ['massaman'],
    grams: { beef: 115, 'coconut milk': 150, potato: 70, peanuts: 14, 'curry paste': 18 },
  },
  {
    name: 'panang curry',
    synonyms: ['panang', 'penang curry'],
    grams: { chicken: 125, 'coconut milk': 150, peanuts: 10, 'curry paste': 18, 'vegetable oil': 6 },
  },
  {
    name: 'pad kra pao',
    synonyms: ['Thai basil chicken', 'basil chicken', 'pad krapow'],
    grams: { 'ground chicken': 145, 'vegetable oil': 15, basil: 7, 'chili pepper': 6, 'fish sauce': 12 },
  },
  {
    name: 'tom yum',
    synonyms: ['tom yum goong', 'tom yum soup'],
    grams: { 'chicken broth': 260, shrimp: 65, mushrooms: 42, 'lime juice': 12, 'chili pepper': 3 },
  },
  {
    name: 'tom kha',
    synonyms: ['tom kha gai', 'coconut soup'],
    grams: { 'coconut milk': 135, 'chicken broth': 130, chicken: 60, mushrooms: 35 },
  },
  {
    name: 'papaya salad',
    synonyms: ['som tam'],
    grams: { papaya: 140, tomato: 35, peanuts: 9, 'lime juice': 15, 'fish sauce': 12, 'chili pepper': 3 },
  },
  {
    name: 'larb',
    synonyms: ['laab'],
    grams: { 'ground pork': 130, onion: 28, 'lime juice': 16, 'fish sauce': 12, lettuce: 35 },
  },
  {
    name: 'khao soi',
    grams: { 'egg noodles': 170, 'chicken thigh': 100, 'coconut milk': 150, 'curry paste': 18, 'frying oil': 8 },
  },
  {
    name: 'satay',
    synonyms: ['chicken satay', 'satay skewers'],
    sliceCount: 4,
    grams: { 'chicken thigh': 120, 'peanut butter': 24, 'coconut milk': 26, 'vegetable oil': 4 },
  },
  { name: 'mango sticky rice', grams: { rice: 125, mango: 100, 'coconut milk': 60, sugar: 15 } },
  { name: 'coconut rice', grams: { rice: 175, 'coconut milk': 48 } },
  {
    name: 'pho',
    synonyms: ['beef pho', 'pho bo'],
    grams: { 'beef broth': 400, 'rice noodles': 190, 'flank steak': 70, 'bean sprouts': 38, basil: 4 },
  },
  {
    name: 'chicken pho',
    synonyms: ['pho ga'],
    grams: { 'chicken broth': 400, 'rice noodles': 190, 'chicken breast': 85, 'bean sprouts': 38, basil: 4 },
  },
  { name: 'banh mi', grams: { baguette: 95, pork: 65, pate: 16, mayonnaise: 14, carrot: 26, cucumber: 20 } },
  {
    name: 'summer rolls',
    synonyms: ['fresh spring rolls', 'rice paper rolls', 'goi cuon', 'fresh rolls'],
    pieceCount: 2,
    grams: { 'rice noodles': 75, shrimp: 42, lettuce: 26, carrot: 20 },
  },
  {
    name: 'bun cha',
    synonyms: ['vermicelli bowl', 'bun thit nuong'],
    grams: { 'rice noodles': 185, 'pork shoulder': 110, lettuce: 48, peanuts: 9, 'fish sauce': 20, 'vegetable oil': 5 },
  },
  { name: 'bun bo hue', grams: { 'beef broth': 390, 'rice noodles': 185, beef: 65, pork: 38, 'chili oil': 7 } },
  {
    name: 'banh xeo',
    grams: { 'rice flour': 48, 'coconut milk': 42, shrimp: 38, 'pork belly': 28, 'bean sprouts': 48, 'frying oil': 14 },
  },
  {
    name: 'com tam',
    synonyms: ['broken rice'],
    grams: { rice: 215, 'pork chop': 120, 'fried egg': 48, 'vegetable oil': 6 },
  },
  {
    name: 'laksa',
    synonyms: ['curry laksa'],
    grams: {
      'rice noodles': 180,
      'coconut milk': 140,
      'chicken broth': 170,
      shrimp: 52,
      tofu: 32,
      'vegetable oil': 11,
    },
  },
  { name: 'nasi goreng', grams: { rice: 240, chicken: 55, 'fried egg': 50, 'vegetable oil': 17, 'soy sauce': 16 } },
  {
    name: 'mee goreng',
    synonyms: ['mie goreng', 'mi goreng'],
    grams: { 'egg noodles': 220, chicken: 52, egg: 42, cabbage: 42, 'vegetable oil': 18 },
  },
  { name: 'nasi lemak', grams: { rice: 190, 'coconut milk': 55, egg: 50, peanuts: 16, anchovy: 14, 'frying oil': 14 } },
  {
    name: 'beef rendang',
    synonyms: ['rendang'],
    grams: { 'beef chuck': 150, 'coconut milk': 95, coconut: 10, 'vegetable oil': 7 },
  },
  { name: 'char kway teow', grams: { 'rice noodles': 220, shrimp: 42, sausage: 26, egg: 48, lard: 23 } },
  { name: 'Hainanese chicken rice', grams: { rice: 210, 'chicken thigh': 120, 'chicken fat': 14, cucumber: 32 } },
  { name: 'gado gado', grams: { 'mixed vegetables': 170, tofu: 52, egg: 50, 'peanut butter': 36, 'coconut milk': 22 } },
  {
    name: 'chicken adobo',
    synonyms: ['adobo'],
    grams: { 'chicken thigh': 180, 'soy sauce': 26, vinegar: 22, 'vegetable oil': 9 },
  },
  {
    name: 'pancit',
    synonyms: ['pancit canton', 'pancit bihon'],
    grams: { 'rice noodles': 185, chicken: 52, 'mixed vegetables': 75, 'vegetable oil': 12 },
  },
  { name: 'sinigang', grams: { 'pork ribs': 100, 'mixed vegetables': 125, water: 230 } },
  {
    name: 'sisig',
    synonyms: ['lechon', 'lechon kawali', 'crispy pata'],
    grams: { 'pork belly': 80, 'pork shoulder': 70, onion: 28, 'frying oil': 7 },
  },
];
