const RECIPE_WORDS = `size, sized, refrigerated, crusty, crustless, day old, day-old, stale, center, centre, middle, recipe, batch,
  quantity, firmly, loosely, tightly, slightly, diagonally, lengthwise, crosswise, their, deli, lump, clear, floury,
  starchy, rich, summer, winter, miniature, reserved, wide, petite, elbow, simple, shaped, square, squares, meaty,
  converted, caps, basic, fruity, fleshed, morsels, sprouting, additional, pickling, hearty, plump, unsifted, grainy,
  favorite, favourite, your, brand, cultivated, loose, tepid, strands, multi, slender, sections, rustic, artisan,
  picked, shreds, slivers, runny, links, purchased, stewing, roasting, braising, scraped, broken, warmed, cooled,
  scalded, slab, slabs, branches, crowns, flowerets, bulk, butterflied, prebaked, unbaked, snipped, unflavored,
  unflavoured, prewashed, seasonal, farmhouse, gourmet, multicolored, rectangular, matchstick, matchsticks, batons,
  variety, fluffy, moist, juicy, tasty, delicious, zesty, fragrant, decorative, spreadable, neutral, discard, filleted,
  brined, rods, parts, silken, readymade, ready made, if desired, as needed, as required, friendly, fodmap, tiny, cut up, cut-up, boston, kirby, bartlett, anjou, bosc, jersey, royal, hydration`;

const MENU_WORDS = `nest, nests, stack, boats, open, peri, signature, ultimate, house, chefs, herby, garlicky, lemony,
  tangy, healthy, bland, reheated, finest, value, own brand, christmas, thanksgiving, easter, sunday,
  minted, peppered, smokey, oaty, multiseed, tropical, authentic, handmade, proper, simply, old fashioned, assortment,
  allsorts`;

const BRANDS = `pillsbury, nestle, toll house, carnation, hellmann's, hellmanns, smucker's, knudsen, breakstone's, bush's,
  campbell's, swanson, kraft, pepperidge, old el paso, dole, barilla, karo, buitoni, sara lee, progresso, goya,
  del monte, ortega, johnsonville, hormel, knorr, yoplait, oscar mayer, butterball, hunt's, ghirardelli,
  betty crocker, duncan hines, kellogg's, heinz, mccormick, kikkoman, tyson, nabisco, maldon, rotel, quaker, chobani,
  fage, danone, dannon, activia, muller, alpro, oatly, warburtons, hovis, kingsmill, mcvitie's, kirkland, safeway,
  lucerne, market pantry, archer farms, king arthur, bob's red mill, uncle ben's, land o lakes, kerrygold, lurpak`;

/** Comma-separated words of recipes and meals that the ingredient lexicon lacks and that cannot hide fat. */
export const NEUTRAL_WORDS = `${RECIPE_WORDS}, ${MENU_WORDS}, ${BRANDS}`;
