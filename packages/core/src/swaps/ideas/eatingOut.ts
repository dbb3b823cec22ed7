import type { MealIdeaDefinition } from './mealIdea';

export const EATING_OUT_IDEAS: readonly MealIdeaDefinition[] = [
  {
    title: 'Sushi with tuna, shrimp and cucumber',
    note: 'Japanese. Skip rolls with tempura, mayonnaise or avocado.',
    grams: { 'sushi rice': 220, tuna: 45, shrimp: 35, cucumber: 30, seaweed: 3, 'soy sauce': 12 },
  },
  {
    title: 'Chicken pho',
    note: 'Vietnamese. Ask for breast meat.',
    grams: {
      'rice noodles': 200,
      'chicken breast': 90,
      'chicken stock': 450,
      'bean sprouts': 40,
      onion: 20,
      'chicken fat': 2,
    },
  },
  {
    title: 'Fresh summer rolls',
    note: 'Vietnamese. Ask for the clear dipping sauce, not peanut.',
    grams: { 'rice paper': 30, shrimp: 60, 'rice noodles': 60, lettuce: 30, 'fish sauce': 15 },
  },
  {
    title: 'Clear tom yum soup with rice',
    note: 'Thai. Ask for it without coconut milk or chili oil.',
    grams: {
      shrimp: 90,
      mushrooms: 50,
      stock: 350,
      'chili pepper': 3,
      'lime juice': 12,
      rice: 160,
      'vegetable oil': 2,
    },
  },
  {
    title: 'Steamed fish with ginger',
    note: 'Chinese. Ask for no hot oil on top, and plain rice.',
    grams: { 'white fish': 170, rice: 180, ginger: 4, 'soy sauce': 15, 'bok choy': 80, 'vegetable oil': 2 },
  },
  {
    title: 'Dry chicken tikka with boiled rice',
    note: 'Indian. The starter, not the masala. Ask for no butter on top.',
    grams: { 'chicken breast': 110, yogurt: 20, 'curry powder': 2, rice: 180, 'vegetable oil': 3 },
  },
  {
    title: 'Small chicken shish in pita',
    note: 'Kebab shop. Have salad with it, and no garlic sauce.',
    grams: { 'chicken breast': 120, pita: 80, lettuce: 40, tomato: 40, 'olive oil': 3 },
  },
  {
    title: 'Half a thin pizza marinara',
    note: 'Italian. It has no cheese. Ask for no oil on top.',
    grams: { 'pizza dough': 120, tomato: 80, garlic: 3, 'olive oil': 2 },
  },
  {
    title: 'Turkey sub',
    note: 'Sandwich shop. Mustard in place of mayonnaise, oil and cheese.',
    grams: { 'bread roll': 85, 'turkey breast': 65, lettuce: 25, tomato: 35, cucumber: 20, mustard: 8 },
  },
  {
    title: 'Baked potato with beans',
    note: 'Café or pub. Ask for no butter or cheese.',
    grams: { 'baked potato': 300, 'baked beans': 180, lettuce: 30 },
  },
  {
    title: 'Grilled white fish with boiled potatoes',
    note: 'Restaurant. Ask for no butter, and any sauce on the side.',
    grams: { 'white fish': 170, 'boiled potatoes': 180, 'green beans': 80, 'olive oil': 4 },
  },
  {
    title: 'Udon in broth',
    note: 'Japanese. Choose one without tempura or fried tofu.',
    grams: { 'udon noodles': 250, stock: 400, mushrooms: 40, 'soy sauce': 12, seaweed: 2 },
  },
  {
    title: 'Skinny latte and a toasted bagel',
    note: 'Coffee shop. Jam in place of butter or cream cheese.',
    grams: { 'skim milk': 280, coffee: 50, bagel: 95, jam: 20 },
  },
];
