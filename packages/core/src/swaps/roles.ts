import { type FoodGroup, matchIngredient, type ResolvedIngredient } from '../ingredients';
import { createLazyGetter } from '../ingredients/memoize';
import { splitWords } from '../ingredients/tokenize';
import type { AssessedIngredient } from '../scoring';

/** Kinds of dish that a title shows. The patterns match whole words, singular or plural. */
const TITLE_WORDS = {
  cake: `cake|cupcake|muffin|brownie|blondie|sponge|gateau|torte|bundt|madeleine|gingerbread|toffee pudding|
    (?:banana|pumpkin|zucchini|lemon|tea) (?:bread|loaf)`,
  batter: 'pancake|waffle|crepe|blini|cornbread|yorkshire pudding|toad in the hole|popover|dutch baby',
  cookie: 'cookie|shortbread|flapjack|biscotti|snickerdoodle|macaroon|macaron|granola',
  pastry: `pie|tart|pasty|pastry|galette|croissant|scone|biscuit|shortcake|turnover|quiche|empanada|cobbler|
    profiterole|eclair|choux|samosa|jamaican patty`,
  crumble: 'crumble|(?:apple|berry|peach|fruit|rhubarb) crisp',
  sweet: `cheesecake|mousse|trifle|tiramisu|fudge|ice cream|gelato|sundae|posset|panna cotta|brulee|custard|frosting|
    buttercream|dessert|porridge|oatmeal|overnight oat|parfait|(?:rice|chia|banana|bread|butter) pudding|kheer|halwa`,
  cheesecake: 'cheesecake',
  custard: 'custard|brulee|flan|panna cotta|(?:rice|bread|butter|toffee) pudding|kheer|kulfi|caramel|fudge|ganache',
  frozen: 'ice cream|gelato|semifreddo',
  drink: `latte|cappuccino|coffee(?! cake)|mocha|macchiato|flat white|cortado|frappuccino|americano|hot chocolate|
    hot cocoa|smoothie|shake|milkshake|lassi|eggnog|coquito|colada|white russian|(?:bubble|milk|iced) tea|horchata`,
  salad: 'salad|salade|slaw|coleslaw|dressing|vinaigrette|tabbouleh|fattoush|antipasto|bruschetta|gazpacho|ceviche',
  dip: 'dip|fondue|hummus|guacamole|baba ganoush|mezze',
  sandwich: `sandwich|burger|hamburger|cheeseburger|slider|toast|toastie|bagel|wrap|sub|butty|blt|panini|melt|
    grilled cheese|croque|hot dog`,
  toasted:
    'burger|hamburger|cheeseburger|slider|toastie|panini|melt|grilled cheese|croque|reuben|cuban|garlic bread|quesadilla',
  mexican: 'taco|burrito|quesadilla|enchilada|fajita|nacho|tostada|chilaquile',
  rawFish: 'sushi|sashimi|nigiri|maki|poke|ceviche|tartare|philadelphia roll',
  onionDish: 'onion (?:ring|bhaji|soup|tart)|blooming onion',
  pizza: 'pizza|calzone',
  mash: 'mash|mashed|shepherds pie|cottage pie|fish pie|baked potato|jacket potato|colcannon|tattie',
  curry: `curry|korma|masala|makhani|butter chicken|madras|vindaloo|jalfrezi|bhuna|balti|dhansak|rogan josh|saag|dal|
    dahl|biryani|rendang|laksa|keema|paneer`,
  soup: 'soup|chowder|bisque|broth|skink|ramen|pho',
  stew: `stew|casserole|braised|pot roast|bourguignon|goulash|tagine|hotpot|slow cooker|slow cooked|crockpot|pulled|
    carnita|barbacoa|gumbo`,
  stirFry: 'stir fry|stir fried|fried rice|chow mein|lo mein|pad|yakisoba|goreng|kung pao|hibachi',
  roast: 'roast|roasted|sheet pan|traybake|tray bake|oven|wedge|air fryer|baked',
  grill: 'grilled(?! cheese)|bbq|barbecue|kebab|skewer|souvlaki|tandoori|shish|jerk',
  eggDish: 'omelette|omelet|frittata|scramble|scrambled|egg bite|quiche|souffle|foo young|french toast',
  wholeEgg: `benedict|florentine|royale|poached|boiled|deviled|devilled|shakshuka|soldier|scotch egg|nicoise|cobb|
    egg salad|egg mayo|kedgeree|ramen|huevos|hash|bibimbap`,
};

/** What an ingredient does: the kinds of dish that it is in, and how much of the dish it is. */
export type Role =
  | keyof typeof TITLE_WORDS
  | 'frostedCake'
  | 'cakeMix'
  | 'sweetPastry'
  /** A savory dish and a dessert, whose ingredients cannot be told apart. */
  | 'mixedCourses'
  | 'filledSandwich'
  | 'yeastDough'
  | 'dough'
  | 'crumbBase'
  | 'filo'
  | 'roux'
  | 'pasta'
  | 'coated'
  | 'potato'
  | 'fishAndChips'
  /** The ingredient is all that is eaten, drinks aside. */
  | 'alone'
  /** The ingredient is eaten as it comes: alone, or beside one other food. */
  | 'snack'
  /** The ingredient's name says that it is already cooked. */
  | 'precooked'
  /** The ingredient is a small part of the dish: a garnish, a flavoring or a binder. */
  | 'minor'
  /** The ingredient adds at least a tablespoon of fat to a portion. */
  | 'heavy';

/** Roles in which fat, eggs and flour give the dish its structure. */
export const BAKING_ROLES: readonly Role[] = ['cake', 'batter', 'cookie', 'pastry', 'crumble', 'yeastDough', 'dough'];

const DESSERT_ROLES: readonly Role[] = ['sweet', 'cake', 'cookie', 'crumble'];

const MIN_DESSERT_SUGAR_GRAMS = 12;
const MIN_ALONE_SHARE = 0.93;
const MAX_MINOR_SHARE = 0.12;
const MAX_MINOR_GRAMS = 40;
const MIN_HEAVY_FAT_GRAMS = 13;

const getTitlePatterns = createLazyGetter(() =>
  Object.entries(TITLE_WORDS).map(
    ([role, words]) => [role as Role, new RegExp(`\\b(?:${words.replace(/\n\s*/g, '')})(?:e?s)?\\b`)] as const,
  ),
);

type Part = { name: string; ingredient: ResolvedIngredient; grams: number };

/** Grams per portion of the foods of a dish. */
type Composition = {
  totalGrams: number;
  hasCakeMix: boolean;
  sumFoods: (...ids: string[]) => number;
  sumGroups: (...groups: FoodGroup[]) => number;
};

function createComposition(parts: readonly Part[]): Composition {
  const sumParts = (isIncluded: (ingredient: ResolvedIngredient) => boolean): number =>
    parts.reduce((total, { ingredient, grams }) => (isIncluded(ingredient) ? total + grams : total), 0);
  return {
    totalGrams: sumParts(() => true),
    hasCakeMix: parts.some(({ name }) => /\b(?:cake|brownie|muffin) mix\b/i.test(name)),
    sumFoods: (...ids) =>
      sumParts(({ id, parentIds }) => ids.some((other) => other === id || parentIds.includes(other))),
    sumGroups: (...groups) => sumParts(({ group }) => groups.includes(group)),
  };
}

function isSavory({ totalGrams, sumFoods, sumGroups }: Composition): boolean {
  const savoryCheeseGrams = sumGroups('cheese') - sumFoods('cream cheese', 'neufchatel', 'mascarpone', 'ricotta');
  return (
    sumGroups('meat', 'poultry', 'fish') + savoryCheeseGrams > 0.08 * totalGrams ||
    sumFoods('onion', 'garlic', 'stock', 'soy sauce', 'tomato', 'mustard', 'cabbage', 'black pepper') > 0
  );
}

/** Classifies a flour mixture by a baker's ratios; null if the dish has too little flour to be one. */
function classifyFlourMixture(
  { totalGrams, hasCakeMix, sumFoods, sumGroups }: Composition,
  isSweet: boolean,
): Role | null {
  const flourGrams = sumFoods('flour', 'wheat flour', 'almond flour', 'oat flour', 'rice flour', 'cornmeal');
  if (hasCakeMix) return 'cake';
  if (flourGrams < (isSweet ? 0.07 : 0.15) * totalGrams) return null;
  if (sumFoods('yeast') > 0) return 'yeastDough';

  const eggGrams = sumGroups('egg');
  const liquidGrams =
    eggGrams + sumGroups('dairy', 'drink') + sumFoods('banana', 'apple', 'pumpkin', 'carrot', 'zucchini');
  const dryGrams = flourGrams + sumFoods('oats');
  const hasMuchSugar = sumGroups('sweet') >= 0.3 * dryGrams;
  if (liquidGrams >= 0.55 * dryGrams && isSweet && hasMuchSugar) return 'cake';
  if (liquidGrams >= dryGrams && eggGrams > 0) return 'batter';
  if (isSweet && hasMuchSugar) return 'cookie';
  const solidFatGrams = sumGroups('fat') - sumFoods('oil', 'ghee');
  return solidFatGrams >= 0.2 * flourGrams ? 'pastry' : 'dough';
}

function listSweetRoles(
  { totalGrams, hasCakeMix, sumFoods, sumGroups }: Composition,
  bakingRole: Role | null,
): (Role | false)[] {
  const isCooked = sumFoods('egg', 'cornstarch', 'rice', 'oats') > 0;
  return [
    'sweet',
    !isCooked && sumFoods('milk') + sumGroups('drink') >= 0.4 * totalGrams && sumGroups('bakery') === 0 && 'drink',
    bakingRole === 'cake' && sumFoods('powdered sugar') > 0.8 * sumFoods('butter') && 'frostedCake',
    hasCakeMix && 'cakeMix',
    bakingRole === 'pastry' && 'sweetPastry',
    bakingRole === null && sumFoods('cookie', 'graham cracker', 'pretzel') > 0 && 'crumbBase',
    bakingRole === null && isCooked && sumFoods('mascarpone', 'chocolate', 'egg white') === 0 && 'custard',
    // Ready-made pastries with sugar and cream are baked as a pudding.
    sumFoods('croissant', 'danish pastry', 'brioche') > 0 &&
      sumFoods('sugar') > 0 &&
      sumFoods('cream') > 0 &&
      sumGroups('drink') === 0 &&
      'custard',
  ];
}

function listSavoryRoles({ totalGrams, sumFoods, sumGroups }: Composition, bakingRole: Role | null): (Role | false)[] {
  const flourGrams = sumFoods('flour');
  const coatingGrams = flourGrams + sumFoods('breadcrumbs', 'cornstarch', 'cornmeal', 'batter');
  const isCoated = coatingGrams >= 0.03 * totalGrams;
  const hasPotato = sumFoods('potato', 'sweet potato') >= 0.35 * totalGrams;
  const breadGrams = sumFoods('bread') - sumFoods('breadcrumbs', 'croutons', 'stuffing', 'pizza dough', 'naan');
  return [
    bakingRole === null && flourGrams > 0 && sumFoods('milk', 'stock') >= 6 * flourGrams && 'roux',
    sumFoods('pasta', 'gnocchi') > 0 && 'pasta',
    sumFoods('pizza dough') > 0 && 'pizza',
    sumFoods('curry powder', 'curry paste', 'curry sauce', 'ghee') > 0 && 'curry',
    sumFoods('tortilla', 'corn tortilla', 'taco shell', 'tortilla chips', 'salsa') > 0 && 'mexican',
    breadGrams - sumFoods('tortilla') >= Math.max(0.15 * totalGrams, sumGroups('vegetable') - sumFoods('avocado')) &&
      'sandwich',
    sumFoods('lettuce', 'arugula', 'cucumber') >= 0.2 * totalGrams && 'salad',
    sumFoods('vinegar') > 0 && sumFoods('salad greens', 'kale', 'cucumber') > 0 && sumFoods('stock') === 0 && 'salad',
    sumFoods('soy sauce', 'fish sauce', 'oyster sauce') > 0 && sumFoods('stock') < 0.2 * totalGrams && 'stirFry',
    sumFoods('stock') >= 0.4 * totalGrams && 'soup',
    sumGroups('egg') >= 0.3 * totalGrams && sumGroups('dairy', 'cheese') > 0 && 'eggDish',
    isCoated && 'coated',
    hasPotato && 'potato',
    isCoated && hasPotato && sumGroups('fish', 'poultry', 'meat') >= 100 && 'fishAndChips',
  ];
}

function findDishRoles(title: string, composition: Composition): Set<Role> {
  const titleText = splitWords(title).join(' ');
  const titleRoles = getTitlePatterns().flatMap(([role, pattern]) => (pattern.test(titleText) ? role : []));
  const { totalGrams, sumFoods, sumGroups } = composition;
  const sweetGrams = sumGroups('sweet') + sumFoods('cake', 'cookie', 'condensed milk', 'ice cream', 'pudding');
  const hasDessertTitle = DESSERT_ROLES.some((role) => titleRoles.includes(role));
  const isSweet =
    !isSavory(composition) &&
    (sweetGrams + sumGroups('fruit') / 4 >= 0.06 * totalGrams || sumFoods('vanilla') > 0 || hasDessertTitle);

  // The title names the kind of bake, but only the ingredients show that one is made: "crab cakes", "cottage pie".
  const mixtureRole = classifyFlourMixture(composition, isSweet);
  const isFlourless = isSweet && sumFoods('pastry', 'filo pastry', 'cookie', 'graham cracker') === 0;
  const titleBakingRole = (['cookie', 'crumble', 'batter', 'cake', 'pastry'] as const).find(
    (role) =>
      titleRoles.includes(role) &&
      (role === 'pastry' || role === 'batter'
        ? (mixtureRole !== null || sumFoods('flour') >= 20) &&
          sumGroups('fat') <= sumGroups('grain') + sumFoods('almond flour')
        : isSweet && (mixtureRole !== null || isFlourless)),
  );
  const isYeasted = mixtureRole === 'yeastDough' && titleBakingRole !== 'pastry';
  const bakingRole = isYeasted ? mixtureRole : (titleBakingRole ?? mixtureRole);

  const roles = [
    ...titleRoles.filter((role) => !BAKING_ROLES.includes(role) && role !== 'sweet'),
    ...(isSweet ? listSweetRoles : listSavoryRoles)(composition, bakingRole),
    bakingRole,
    !isSweet && hasDessertTitle && sweetGrams >= MIN_DESSERT_SUGAR_GRAMS && 'mixedCourses',
    sumFoods('filo pastry') > 0 && 'filo',
  ];
  const dishRoles = new Set(roles.filter((role): role is Role => typeof role === 'string'));
  if (bakingRole !== null || isSavory(composition)) dishRoles.delete('drink');
  if (isSweet) for (const role of ['roast', 'sandwich', 'salad', 'mash', 'stew'] as const) dishRoles.delete(role);
  const fillingGrams = sumGroups('cheese', 'meat', 'poultry', 'fish', 'sauce');
  if (dishRoles.has('sandwich') && fillingGrams > 0) dishRoles.add('filledSandwich');
  return dishRoles;
}

/** Returns a function that gives the roles of an ingredient of the dish, from its name and its grams per portion. */
export function createRoleFinder(
  title: string,
  ingredients: readonly AssessedIngredient[],
): (name: string, grams: number, fatGrams: number) => ReadonlySet<Role> {
  const composition = createComposition(
    ingredients.flatMap(({ name, eatenGrams }) => {
      const { ingredient } = matchIngredient(name);
      return ingredient ? { name, ingredient, grams: eatenGrams ?? ingredient.portionGrams } : [];
    }),
  );
  const dishRoles = findDishRoles(title, composition);
  const solidGrams = composition.totalGrams - composition.sumGroups('drink');
  const isPair = ingredients.length <= 2 && [...dishRoles].every((role) => role === 'sweet' || role === 'crumbBase');
  return (name, grams, fatGrams) => {
    const roles = new Set(dishRoles);
    if (grams >= MIN_ALONE_SHARE * solidGrams) roles.add('alone');
    if (isPair || roles.has('alone')) roles.add('snack');
    if (/\b(?:cooked|leftover|shredded|pulled|deli)\b/i.test(name)) roles.add('precooked');
    if (grams <= Math.min(MAX_MINOR_GRAMS, MAX_MINOR_SHARE * composition.totalGrams)) roles.add('minor');
    if (fatGrams >= MIN_HEAVY_FAT_GRAMS) roles.add('heavy');
    return roles;
  };
}
