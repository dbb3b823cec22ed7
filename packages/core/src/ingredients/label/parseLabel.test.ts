import { resolveLabelIngredient } from './labelItem';
import { parseLabel } from './parseLabel';

const listNames = (text) => parseLabel(text).map(({ name }) => name);
const listIds = (text) => listNames(text).map((name) => resolveLabelIngredient(name)?.id);
const getShare = (text, name) => parseLabel(text).find((item) => item.name === name).sharePercent;

describe('parseLabel', () => {
  it.each([
    'Rice, sugar, salt. May contain peanuts and milk.',
    'RICE; SUGAR; SALT. CONTAINS: MILK, SOY AND TREE NUTS (ALMONDS).',
    'Rice, sugar and salt. Allergy advice: for allergens, including milk, see ingredients in bold.',
    'Rice*, _sugar_, salt†. *Organic. Gluten free. Made in a facility that also processes eggs, cheese.',
    'Crispy Puffs 250 g\nINGREDIENTS: Rice, su-\ngar,\r\nsalt\nNutrition Facts Total Fat 1 g',
    'Rice\nSugar\nSalt',
    'Rice • sugar • salt (to preserve freshness)',
    'Rice (Italy), sugar, salt. Origin of rice: Italy. Store in a cool place.',
    'Rice, sugar, sait',
    'Rice*, su\ngar, salt',
    'Riz, sucre, sel. Peut contenir du lait.',
  ])('finds three ingredients in %j', (text) => {
    expect(listNames(text)).toEqual(['Rice', 'Sugar', 'Salt']);
  });

  it.each([
    ['Potatoes, corn and/or soybean oil, salt', ['potato', 'corn oil', 'salt']],
    ['Corn, sunflower, canola, and/or soybean oil', ['corn', 'sunflower oil']],
    [
      'Potatoes, vegetable oil (contains one or more of the following: corn, peanut), salt',
      ['potato', 'vegetable oil', 'salt'],
    ],
    ['Peanuts and sunflower oil', ['peanut', 'sunflower oil']],
    ['Wheat flour palm oil sugar salt', ['wheat flour', 'palm oil', 'sugar', 'salt']],
    ['Sugar, cocoa butter soy lecithin', ['sugar', 'cocoa butter', 'lecithin']],
    ['Oats, emulsifier: E471, soybean oi', ['oats', 'emulsifier', 'soybean oil']],
    ['Farine de blé, huile de tournesol, lait écrémé', ['wheat flour', 'sunflower oil', 'skim milk']],
    ['Filling: apples, sugar. Topping: [oats, butter {cream, salt}', ['apple', 'sugar', 'oats', 'butter', 'cream']],
    ['Oats, vegetable (corn, palm) oil', ['oats', 'vegetable oil']],
    ['Raisins, chocolate flavored coating', ['raisin', undefined]],
    ['Haricots rouges, pois chiches, cebollas fritas', ['kidney beans', 'chickpeas', 'onion']],
    ['Herring fillets - Clupea harengus, a blend of onions', ['herring', 'onion']],
    ['Pasta (wheat, egg), tomato', ['pasta', 'egg', 'tomato']],
    ['Reduced fat milk (2% milkfat), vitamin D3', ['semi-skimmed milk', 'vitamin']],
  ])('identifies the ingredients of %j', (text, ids) => {
    expect(listIds(text)).toEqual(ids);
  });

  it.each(['Cream (milk) 28%', 'Cream (28%) (milk)', '28% cream', 'Cream 28,0 %'])('reads the share in %j', (item) => {
    expect(listNames(`Water, ${item}, onion`)).toEqual(['Water', 'Cream', 'Onion']);
    expect(getShare(`Water, ${item}, onion`, 'Cream')).toBe(28);
  });

  it('reads a bracketed percentage as a part of its compound only if it exceeds the compound', () => {
    expect(getShare('Rice, sauce 20% (cream 50%, water)', 'Cream')).toBe(10);
    expect(getShare('Rice, sauce 20% (cream 12%, water)', 'Cream')).toBe(12);
  });

  it('keeps shares in descending order, and small after salt', () => {
    const shares = parseLabel('Tomato, onion, carrot 10%, salt, olive oil').map(({ sharePercent }) => sharePercent);
    expect(shares).toEqual([...shares].sort((first, second) => second - first));
    expect(shares[4]).toBeLessThan(2);
  });

  it.each([
    'contains 2% or less of:',
    'and less than 2% of',
    'contains less than ½% of',
    'CONTAINS LESS THAN 2 PERCENT OF EACH OF THE FOLLOWING:',
  ])('marks what follows %j as a trace', (phrase) => {
    const items = parseLabel(`Flour, water, ${phrase} soybean oil, salt`);
    expect(items.map(({ isTrace }) => isTrace)).toEqual([false, false, true, true]);
  });

  it('takes the oil on dried fruit to be a glaze', () => {
    expect(getShare('Cranberries, sugar, sunflower oil', 'Sunflower oil')).toBeLessThan(2);
    expect(getShare('Bananas, sugar, sunflower oil', 'Sunflower oil')).toBeGreaterThan(10);
  });

  it('keeps the weight of a food whose bracket lists only additions', () => {
    expect(getShare('Almonds (sugar, salt)', 'Almonds')).toBeGreaterThan(60);
    expect(getShare('Cranberries (sunflower oil), sugar', 'Sunflower oil')).toBeLessThan(2);
  });

  it('closes an unclosed bracket after the note on an additive', () => {
    expect(getShare('Flour (wheat, thiamin (vitamin B1, iron), palm oil', 'Palm oil')).toBeGreaterThan(20);
  });

  it('ends a trace list at its bracket', () => {
    expect(parseLabel('Bread (flour, 2% or less of salt), butter').at(-1)).toMatchObject({
      name: 'Butter',
      isTrace: false,
    });
  });

  it('counts the weight of a fatty compound once', () => {
    expect(parseLabel('Milk chocolate (sugar, cocoa butter)')).toMatchObject([
      { name: 'Milk chocolate', sharePercent: 100 },
      { name: 'Sugar (part of milk chocolate)', sharePercent: 0 },
      { name: 'Cocoa butter (part of milk chocolate)', sharePercent: 0 },
    ]);
  });

  it.each([
    'Oats, no artificial colors, palm oil',
    'Oats, flavoring (may contain milk), palm oil',
    'Oats, cocoa (Rainforest Alliance), palm oil',
    'Oats, Rainforest Alliance certified cocoa, palm oil',
    'Oats, single origin cocoa, palm oil',
    'Oats, non-organic palm oil',
    'Chocolate containing milk solids 25% minimum (sugar, cocoa), palm oil',
    'Yogurt with 3% fat content, palm oil',
    'Oats, not hardened palm oil',
    'Palm oil, natural ingredients including sugar, salt',
    'Palm oil* coconut nectar* pea protein lemon extract',
    'Oats, color (adds a trivial amount of calories), palm oil',
    'Oats, may contain one or more of the following: palm oil, salt',
    'Keep refrigerated. Oats, palm oil, salt',
    'Oats, palm oil, salt. Other ingredients: sugar',
    'Oats, palm oil, milk ingredients, salt. Ingredients from several countries.',
  ])('keeps the oil of %j', (text) => {
    expect(listIds(text)).toContain('palm oil');
  });
});
