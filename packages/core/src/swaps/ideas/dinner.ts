import type { MealIdeaDefinition } from './mealIdea';

export const DINNER_IDEAS: readonly MealIdeaDefinition[] = [
  {
    title: 'Lemon and herb chicken with potatoes',
    note: 'Bake it all on one lined tray.',
    grams: {
      'chicken breast': 120,
      potatoes: 220,
      'green beans': 90,
      'lemon juice': 15,
      'cooking spray': 1.5,
      thyme: 1,
    },
  },
  {
    title: 'Crumbed cod with oven wedges',
    note: 'Fish and chips, baked until crisp.',
    grams: { cod: 150, breadcrumbs: 25, potatoes: 230, peas: 80, 'cooking spray': 3 },
  },
  {
    title: 'Turkey bolognese',
    note: 'Use ground breast, and let the sauce simmer.',
    grams: { spaghetti: 200, 'extra-lean ground turkey': 100, tomato: 180, carrot: 40, onion: 40, 'olive oil': 1 },
  },
  {
    title: 'Ginger shrimp stir-fry',
    note: 'Add splashes of water rather than more oil.',
    grams: { shrimp: 130, rice: 180, broccoli: 80, 'bell pepper': 60, 'soy sauce': 15, ginger: 3, 'vegetable oil': 2 },
  },
  {
    title: 'Three-bean chili',
    note: 'Keep it mild, and serve it over rice.',
    grams: {
      'kidney beans': 80,
      'black beans': 60,
      'pinto beans': 60,
      tomato: 180,
      'bell pepper': 60,
      cumin: 1,
      rice: 150,
    },
  },
  {
    title: 'Pork tenderloin with apples',
    note: 'Roast it for 25 minutes, with boiled potatoes and cabbage.',
    grams: { 'pork tenderloin': 120, apple: 90, potatoes: 200, cabbage: 80, 'cooking spray': 1 },
  },
  {
    title: 'Chicken fajitas',
    note: 'Char the filling in a hot non-stick pan.',
    grams: {
      'chicken breast': 100,
      'corn tortillas': 75,
      'bell pepper': 100,
      onion: 50,
      salsa: 50,
      'cooking spray': 1,
    },
  },
  {
    title: 'Spinach and lentil dal',
    note: 'Toast the spices in a little oil, and skip the ghee.',
    grams: { lentils: 200, spinach: 60, tomato: 80, cumin: 1, turmeric: 1, 'vegetable oil': 2, rice: 150 },
  },
  {
    title: 'Teriyaki chicken with rice',
    note: 'Glaze it under the grill, and steam the greens.',
    grams: { 'chicken breast': 120, 'teriyaki sauce': 30, rice: 180, 'bok choy': 100 },
  },
  {
    title: 'Pasta with tuna, tomato and capers',
    note: 'A 15-minute meal from the cupboard.',
    grams: { pasta: 200, 'tuna in water': 80, tomato: 180, capers: 8, basil: 2 },
  },
  {
    title: 'Lentil shepherd’s pie',
    note: 'Mash the topping with stock and brown it under the grill.',
    grams: { lentils: 160, potatoes: 220, carrot: 60, peas: 50, 'vegetable stock': 100 },
  },
  {
    title: 'Fish tacos with lime slaw',
    note: 'Grill the fish, and dress the slaw with yogurt.',
    grams: { 'white fish': 140, 'corn tortillas': 75, cabbage: 60, 'fat-free Greek yogurt': 30, 'lime juice': 10 },
  },
  {
    title: 'Turkey burger with sweet potato',
    note: 'Grated zucchini keeps a lean patty juicy.',
    grams: {
      'extra-lean ground turkey': 100,
      zucchini: 30,
      'bread roll': 60,
      'sweet potato': 160,
      ketchup: 15,
      'cooking spray': 1,
    },
  },
  {
    title: 'Slow beef and barley stew',
    note: 'Use a lean cut, and skim the top before serving.',
    grams: { 'lean beef round': 100, barley: 120, carrot: 80, parsnip: 60, 'beef stock': 250 },
  },
];
