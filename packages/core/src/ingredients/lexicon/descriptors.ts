/** Words that change neither the identity of a food nor its fat. */
export const DESCRIPTORS = `a, the, of, fresh, frozen, dried, raw, cooked, boiled, steamed, grilled, baked, roasted, roast,
  poached, chopped, sliced, diced, grated, ground, large, small, medium, organic, whole, plain, white, red, green, fillet`;
