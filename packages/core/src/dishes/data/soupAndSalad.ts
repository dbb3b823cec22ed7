import type { DishDefinition } from '../dish';

export const SOUP_AND_SALAD_DISHES: readonly DishDefinition[] = [
  {
    name: 'chicken noodle soup',
    synonyms: ['chicken soup', 'chicken and rice soup', 'chicken vegetable soup', 'chicken and vegetable soup'],
    grams: { 'chicken broth': 250, 'chicken breast': 40, noodles: 45, carrot: 25, celery: 15 },
  },
  {
    name: 'vegetable soup',
    synonyms: ['veggie soup', 'veg soup'],
    grams: { 'vegetable broth': 210, 'mixed vegetables': 130, 'olive oil': 1 },
  },
  {
    name: 'tomato soup',
    synonyms: ['tomato basil soup', 'tomato and basil soup'],
    grams: { tomato: 200, 'vegetable broth': 100, onion: 20, 'olive oil': 4 },
  },
  {
    name: 'cream of tomato soup',
    synonyms: ['tomato bisque'],
    grams: { tomato: 190, 'vegetable broth': 80, 'heavy cream': 30, butter: 4 },
  },
  {
    name: 'cream of mushroom soup',
    synonyms: ['mushroom soup'],
    grams: { mushrooms: 80, 'vegetable broth': 180, 'heavy cream': 30, butter: 7, flour: 8 },
  },
  {
    name: 'cream of chicken soup',
    grams: { 'chicken broth': 220, chicken: 35, 'heavy cream': 28, butter: 6, flour: 10 },
  },
  {
    name: 'broccoli cheddar soup',
    synonyms: ['broccoli and stilton soup', 'broccoli cheese soup', 'broccoli and cheddar soup'],
    grams: { broccoli: 80, 'whole milk': 130, cheddar: 40, 'heavy cream': 20, butter: 8 },
  },
  {
    name: 'potato soup',
    synonyms: ['leek and potato soup', 'potato and leek soup', 'potato leek soup', 'vichyssoise'],
    grams: { potato: 120, leek: 50, 'vegetable broth': 130, 'heavy cream': 22, butter: 6 },
  },
  { name: 'lentil soup', grams: { lentils: 120, 'vegetable broth': 170, carrot: 30, onion: 22, 'olive oil': 3 } },
  {
    name: 'split pea soup',
    synonyms: ['pea and ham soup', 'pea soup'],
    grams: { 'split peas': 120, 'chicken broth': 180, ham: 25, carrot: 22 },
  },
  {
    name: 'butternut squash soup',
    synonyms: ['pumpkin soup', 'squash soup'],
    grams: { 'butternut squash': 180, 'vegetable broth': 130, 'heavy cream': 14, 'olive oil': 4 },
  },
  {
    name: 'carrot and coriander soup',
    synonyms: ['carrot soup'],
    grams: { carrot: 150, 'vegetable broth': 170, onion: 22, 'olive oil': 4 },
  },
  {
    name: 'clam chowder',
    synonyms: ['New England clam chowder', 'chowder', 'seafood chowder'],
    grams: { 'whole milk': 130, potato: 80, clams: 45, 'heavy cream': 32, bacon: 8, butter: 5 },
  },
  { name: 'corn chowder', grams: { 'whole milk': 130, corn: 80, potato: 60, 'heavy cream': 28, bacon: 8, butter: 5 } },
  {
    name: 'Cullen skink',
    synonyms: ['fish chowder'],
    grams: { 'whole milk': 170, haddock: 75, potato: 80, 'heavy cream': 18, butter: 7 },
  },
  {
    name: 'lobster bisque',
    synonyms: ['bisque'],
    grams: { 'fish stock': 180, lobster: 45, 'heavy cream': 55, butter: 11 },
  },
  {
    name: 'Scotch broth',
    synonyms: ['beef barley soup'],
    grams: { 'beef broth': 230, barley: 45, carrot: 40, lamb: 25 },
  },
  { name: 'matzo ball soup', grams: { 'chicken broth': 250, flour: 28, egg: 28, 'chicken fat': 8, carrot: 22 } },
  {
    name: 'green salad',
    synonyms: ['side salad', 'garden salad', 'mixed salad', 'salad', 'house salad', 'tossed salad'],
    grams: { lettuce: 70, tomato: 45, cucumber: 40, vinaigrette: 14 },
  },
  {
    name: 'Caesar salad',
    synonyms: ['Caesar'],
    grams: { lettuce: 120, 'caesar dressing': 38, parmesan: 14, croutons: 18 },
  },
  {
    name: 'chicken Caesar salad',
    synonyms: ['chicken Caesar'],
    grams: { lettuce: 130, 'chicken breast': 110, 'caesar dressing': 42, parmesan: 14, croutons: 18 },
  },
  {
    name: 'Cobb salad',
    grams: { lettuce: 120, 'chicken breast': 85, avocado: 55, egg: 50, bacon: 20, 'blue cheese': 26, vinaigrette: 32 },
  },
  {
    name: 'chef salad',
    synonyms: ["chef's salad"],
    grams: { lettuce: 130, ham: 42, 'turkey breast': 42, egg: 50, cheddar: 30, 'ranch dressing': 35 },
  },
  {
    name: 'wedge salad',
    grams: { lettuce: 140, 'blue cheese dressing': 48, bacon: 16, 'blue cheese': 14, tomato: 35 },
  },
  { name: 'Waldorf salad', grams: { apple: 90, celery: 30, grapes: 30, walnuts: 18, mayonnaise: 25 } },
  { name: 'potato salad', grams: { potato: 140, mayonnaise: 26, egg: 14, onion: 10 } },
  {
    name: 'pasta salad',
    grams: { pasta: 140, 'mixed vegetables': 50, 'italian dressing': 30, olives: 10, 'olive oil': 4 },
  },
  { name: 'macaroni salad', grams: { pasta: 130, mayonnaise: 28, celery: 18 } },
  { name: 'coleslaw', synonyms: ['slaw', 'cole slaw'], grams: { cabbage: 70, carrot: 14, mayonnaise: 20 } },
  { name: 'tuna salad', synonyms: ['tuna mayo', 'tuna mayonnaise'], grams: { tuna: 90, mayonnaise: 26, celery: 14 } },
  { name: 'egg salad', synonyms: ['egg mayo', 'egg mayonnaise'], grams: { egg: 100, mayonnaise: 26 } },
  {
    name: 'chicken salad',
    synonyms: ['chicken mayo'],
    grams: { 'chicken breast': 105, mayonnaise: 30, celery: 18, lettuce: 30 },
  },
  {
    name: 'grilled chicken salad',
    grams: { lettuce: 110, 'chicken breast': 110, tomato: 50, cucumber: 45, vinaigrette: 20 },
  },
  { name: 'broccoli salad', grams: { broccoli: 85, mayonnaise: 25, bacon: 10, raisins: 10, 'sunflower seeds': 7 } },
  {
    name: 'bean salad',
    synonyms: ['three bean salad'],
    grams: { 'kidney beans': 70, 'green beans': 50, chickpeas: 40, vinaigrette: 20 },
  },
  {
    name: 'fruit salad',
    synonyms: ['fruit cup', 'fruit bowl', 'fruit platter', 'fresh fruit'],
    grams: { melon: 70, apple: 45, grapes: 40, strawberries: 45 },
  },
  { name: 'shrimp cocktail', sliceCount: 6, grams: { shrimp: 90, 'cocktail sauce': 35 } },
  { name: 'rice noodle soup', grams: { 'rice noodles': 170, 'vegetable broth': 320, 'green onion': 8 } },
  {
    name: 'red pepper soup',
    synonyms: ['tomato and red pepper soup', 'roasted red pepper soup'],
    grams: { 'bell pepper': 110, tomato: 90, 'vegetable broth': 110, 'olive oil': 4 },
  },
];
