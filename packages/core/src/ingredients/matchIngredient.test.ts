import { matchIngredient, resolveIngredient } from '.';

describe('resolveIngredient', () => {
  it.each([
    ['King Prawns', 'shrimp'],
    ['mature cheddar cheese, grated', 'cheddar'],
    ['cheese, cheddar', 'cheddar'],
    ['CRÈME FRAÎCHE', 'crème fraîche'],
    ['creme fraiche', 'crème fraîche'],
    ['aubergines', 'eggplant'],
    ['natural yoghurt', 'yogurt'],
    ['anchovies', 'anchovy'],
    ['cookies', 'cookie'],
    ['cumin seeds', 'cumin'],
    ['tuna steak', 'tuna'],
    ['honey roasted nuts', 'nuts'],
    ['light cream cheese', 'cream cheese'],
    ['unsweetened coconut milk', 'coconut milk'],
    ['beef or chicken stock', 'stock'],
    ['natural butter flavor', 'flavoring'],
    ['cheese flavoured crackers', 'cracker'],
    ['egg-free mayo', 'mayonnaise'],
    ['vegan cheese', 'plant-based cheese'],
    ['no-bake cheesecake', 'cheesecake'],
    ['non-alcoholic beer', 'beer'],
    ['E471', 'emulsifier'],
  ])('resolves %s to %s', (name, id) => {
    expect(resolveIngredient(name)?.id).toBe(id);
  });

  it.each([
    ['butter', 81.1],
    ['skimmed milk', 0.1],
    ['2% milk', 2],
    ['0% fat greek yogurt', 0],
    ['93% lean ground beef', 7],
    ['nonfat dry milk', 0.8],
    ['skinless chicken thigh', 7],
    ['light olive oil', 100],
    ['fried shrimp', 11],
    ['shrimp, deep-fried', 11],
    ['battered fried cod', 12.7],
    ['fried doughnut', 23],
    ['beef or chicken stock', 0.5],
  ])('gives %s %d g of fat per 100 g', (name, fatPer100g) => {
    expect(resolveIngredient(name)?.fatPer100g).toBe(fatPer100g);
  });

  it('includes the fat of a second food in the name', () => {
    expect(resolveIngredient('tuna in olive oil')).toMatchObject({
      id: 'tuna',
      componentIds: ['olive oil'],
      fatPer100g: 10,
      triggerClass: 'addedFat',
      isExactMatch: false,
    });
  });

  it.each([
    'chicken zorblax',
    'zorblax chicken',
    'rice with zorblax',
    'lemon bar',
    'peach crumble',
    'no cheese',
    '',
    'constructor',
    '__proto__',
  ])('does not recognize "%s"', (name) => expect(resolveIngredient(name)).toBeNull());

  it('accepts an unknown qualifier that cannot hide fat', () => {
    expect(resolveIngredient('Zorblax heavy cream')?.id).toBe('heavy cream');
    expect(resolveIngredient('Zorblax apples')?.id).toBe('apple');
  });

  it('keeps a best guess for an unrecognized name', () => {
    expect(matchIngredient('chicken zorblax')).toMatchObject({ confidence: 'partial', ingredient: { id: 'chicken' } });
  });
});
