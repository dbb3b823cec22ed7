const PREPARATION = `fresh, freshly, frozen, thawed, defrosted, chilled, cold, warm, lukewarm, hot, iced, raw, uncooked,
  cooked, precooked, pre, boiled, boiling, parboiled, steamed, grilled, chargrilled, charred, broiled, griddled, barbecue,
  barbecued, baked, oven, air fried, air fryer, roasted, roast, toasted, poached, braised, stewed, simmered, seared, blanched, smoked,
  unsmoked, cured, uncured, pickled, marinated, seasoned, unseasoned, spiced, salted, unsalted, sweetened, unsweetened,
  candied, crystallized, glace, caramelized, glazed, dried, dry, sun, sundried, freeze, dehydrated, rehydrated, hydrated,
  reconstituted, concentrated, concentrate, evaporated, condensed, canned, tinned, jarred, bottled, packed, packaged,
  prepared, preserved, instant, quick, slow, ready, homemade, store bought, leftover, chopped, sliced, diced, minced, grated,
  shredded, crushed, ground, milled, cracked, kibbled, mashed, smashed, pureed, riced, cubed, halved, quartered, julienned,
  shaved, torn, crumbled, flaked, slivered, nibbed, rolled, puffed, popped, crisped, steel, cut, peeled, unpeeled, pitted,
  seeded, deseeded, seedless, cored, stemmed, hulled, shelled, shucked, deveined, trimmed, boneless, bone in, boned,
  cleaned, washed, rinsed, drained, undrained, soaked, strained, sifted, beaten, whisked, whipped, melted, softened,
  squeezed, pressed, juiced, zested, brewed, sprouted, malted, fermented, cultured, aged, ripened, ripe, mature, matured,
  finely, coarsely, roughly, thinly, thickly, lightly, well, fully, partially, partly, semi, divided, optional, rubbed,
  room temperature, to taste, cooking, baking, fire, flame, pan, tandoori, tikka, jerk, blackened, sashimi, wilted, pulled,
  coated, covered, filled, infused, blended, mixed, assorted, added, made, dipped, frosted, microwave, rendered, diluted`;

const FORM = `powder, powdered, paste, puree, pulp, granule, granulated, crystal, flake, meal, piece, chunk, bit, slice, dice,
  cube, strip, stick, wedge, half, quarter, segment, ring, round, sheet, block, ball, bar, drop, curl, shaving, crumbles, nib,
  pearl, ribbon, swirl, shell, leaf, sprig, stalk, stem, spear, floret, head, heart, bulb, root, shoot, tip, top, pod,
  kernel, groat, husk, hull, peel, zest, rind, skin, flesh, flower, blossom, petal, bark, thread, frond, fillet, loin,
  tenderloin, breast, thigh, leg, shoulder, shank, neck, tail, claw, cutlet, chop, joint, bone, rib meat, loaf, bunch,
  handful, pinch, dash, splash, knob, drizzle, scoop, cup, glass, bowl, plate, can, tin, jar, bottle, bag, box, pack, packet,
  package, pouch, sachet, pot, portion, serving, side, mix, mixture, blend, medley, selection, base, solids, liquid, solution,
  preparation, product, substance, ingredient, derivative, food, filling, topping, coating, garnish, cluster, bite, ear,
  section, tidbit, aril, bud, cell, sap, fraction, trimmings, part, morsel, pit, spore, following, granular, cap, strand, branch, twist,
  sliver, medallion, link, floweret, bottom, crush, square, isolate, trim, tentacle, variety`;

const QUALITY = `the, of, an, some, any, other, each, all, more, very, extra, super, large, small, medium, big, little, mini,
  baby, jumbo, giant, king, young, new, old, long, short, thin, thick, fine, coarse, flat, curly, soft, hard, firm, smooth,
  crunchy, chunky, chewy, tender, sticky, glutinous, waxy, flaky, whole, split, single, double, triple, plain, regular,
  original, classic, traditional, old fashioned, natural, naturally, nature identical, artificial, artificially, organic,
  organically grown, certified, fair trade, rainforest alliance, origin, fairtrade, sustainable, kosher, halal, pure, real, premium, quality, good, best,
  fancy, select, grade, virgin, refined, unrefined, expeller, filtered, unfiltered, ultrafiltered, purified, distilled,
  carbonated, sparkling, still, spring, tap, pasteurized, unpasteurized, homogenized, uht, ultra, enriched, unenriched,
  fortified, bleached, unbleached, unbromated, degermed, degerminated, stone, stoneground, pearled, self raising,
  self rising, strong, all purpose, modified, unmodified, pregelatinized, hydrogenated, non hydrogenated, interesterified,
  fractionated, hydrolyzed, hydrolysed, autolyzed, autolysed, textured, isolated, processed, process, dutch, dutched,
  alkalized, iodized, invert, inverted, refiner, high, low, reduced, oleic, full fat, whole grain, long grain, short grain,
  medium grain, non gmo, gmo, free range, cage free, grass fed, farm, farmed, raised, wild, caught, garden, field, vine,
  heirloom, sea, rock, table, cane, caster, castor, superfine, sweet, semisweet, sour, bitter, savory, mild, sharp, smoky,
  diet, decaffeinated, decaf, edible, live, active, inactive, deactivated, fast action, nutritional, dietary, soluble, vital,
  microbial, bacterial, animal, bovine, plant, hickory, mesquite, applewood, beechwood, hardwood, oak, wood, button,
  no added sugar, no sugar added, no salt added, no added salt, white, black, red, green, yellow, blue, purple, pink, brown,
  golden, gold, dark, pale, ruby, rainbow, colored, breakfast, lunch, dinner, amber, inner, only, attached, angus,
  gourmet, homestyle, acidity, total, freshness, maldon, one, two, three, five, six, seven, crusty, crustless, stale, day old, rustic, artisan, floury, grainy, runny, clear, wide,
  petite, miniature, loose, simple, basic, favorite, your, choice, brand, commercial, deli, center cut, lump, elbow, shaped,
  fleshed, summer, winter, seasonal, micro, hothouse, kirby, fruity, full bodied, blackstrap, converted, tepid, cool,
  refrigerated, reserved, additional, unflavored, unsulfured, nonstick, non stick, pickling, decorating, sanding, sprouting,
  roasting, stewing, slightly, readymade, multi, is, are, used, verde, individual, percent, love,
  pdo, pgi, dop, igp, aop, alkaline, greatest first`;

const ORIGIN = `american, british, english, scottish, irish, welsh, cornish, french, italian, spanish, greek, swiss, belgian,
  german, turkish, mexican, indian, thai, chinese, japanese, korean, vietnamese, asian, mediterranean, moroccan, cajun,
  creole, sichuan, kashmiri, persian, sicilian, tuscan, modena, california, californian, florida, idaho, hawaiian, alaska,
  alaskan, atlantic, pacific, norwegian, himalayan, madagascar, madagascan, australian, argentinian, colombian, canadian,
  valencia, concord, medjool, hass, key, imported, country, france, italy, spain, greece, mexico, canada, usa, india, china, thailand`;

const SPECIES = `clupea harengus, sardina pilchardus, gadus morhua, salmo salar, scomber scombrus, katsuwonus pelamis,
  thunnus albacares, melanogrammus aeglefinus, theragra chalcogramma, engraulis encrasicolus, penaeus vannamei,
  litopenaeus vannamei, pandalus borealis, mytilus edulis`;

const CHEMICAL = `sodium, disodium, trisodium, monosodium, tetrasodium, pentasodium, dipotassium, monopotassium, tripotassium,
  monocalcium, dicalcium, tricalcium, ammonium, aluminum, ferrous, ferric, hydrogen, dihydrogen, mono, di, tri, alpha, beta,
  delta, dl, apo, glucono, ethyl, methyl, propyl, propylene, carboxymethyl, hydroxypropyl, stearoyl, sorbitan, polyglycerol,
  glyceryl, ascorbyl, acetylated, microcrystalline, crystalline, anhydrous, monohydrate, nitrous, tara, hcl, fcf, complex,
  agent, ins`;

/** Words that change neither the identity of a food nor its fat. */
export const DESCRIPTORS = [PREPARATION, FORM, QUALITY, ORIGIN, SPECIES, CHEMICAL].join(',');
