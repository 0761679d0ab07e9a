/** The words that tell the parts of a line apart, each list as regex source. */

const anyOf = (list: string): string => `(?:${list.trim().split(/,\s*/).join("|")})`;

/** The end of a word, where a hyphen does not end one: "medium-grind" is not a size. */
export const END = `(?![a-zà-ž'’-])`;

const ONE_SIZE =
  anyOf(`(?:extra|very|fairly)[ -](?:large|small), small(?:ish)?, medium, large(?:ish)?,
  big, jumbo, huge, tiny, sm, md, med, lg, lge, xl`);

export const SIZE =
  anyOf(String.raw`${ONE_SIZE}(?:(?:-|-? ?(?:to|or)[ -]|/)${ONE_SIZE})?(?:[ -]sized?)?\.?,
  [a-zà-ž]+-sized?, (?:thumb|good|bite) sized?`);

/** How full or how big a unit is: "heaped tsp", "thin slices". */
export const UNIT_QUALIFIER =
  anyOf(`${SIZE}, heaped, heaping, level, rounded, scant, generous, good,
  full, fat, plump, thin, thick, little, long, hefty, healthy`);

export const ADVERB = anyOf(`very, finely, roughly, coarsely, thinly, thickly, freshly, lightly,
  firmly, loosely, tightly, gently, slightly, thoroughly, diagonally, evenly, partially, fully, well,
  just`);

/** What the cook does to the food, which changes nothing about what to buy. */
export const PREPARATION =
  anyOf(`chopped, diced, sliced, minced, grated, shredded, crushed, crumbled,
  cubed, julienned, torn, shaved, snipped, slivered, halved, quartered, segmented, peeled, cored,
  seeded, de-?seeded, stemmed, trimmed, hulled, shelled, shucked, husked, deveined, boned, de-?boned,
  skinned, scaled, gutted, scrubbed, cleaned, washed, rinsed, drained, strained, sifted, sieved,
  packed, melted, softened, beaten, whisked, mashed, smashed, bruised, cracked, pur[ée]ed, squeezed,
  juiced, zested, picked, toasted, steamed, warmed, cooled, chilled, thawed, defrosted, soaked,
  de-?bearded, de-?stemmed, de-?stoned, de-?scaled, spirali[sz]ed, muddled, scored, butterflied,
  topped, tailed, uncooked, lukewarm, (?:hard|soft)[ -](?:boiled|cooked), room[ -]temperature`);

/** Part of a product's name when it stands first ("ground cumin"), but a task after an adverb. */
export const PROCESS = anyOf(`ground, cooked, roasted, boiled, baked, fried, grilled, blanched,
  whipped, pitted, stoned, brewed, made, milled, pressed, cut, flaked, broken, pounded`);

/** Names that start with a word of preparation and are sold that way. */
export const SOLD_PREPARED =
  anyOf(`minced (?:[a-zà-ž]+ )?(?:beef|lamb|pork|veal|chicken|turkey|meat|steak|venison),
  crushed (?:red pepper|chill?i|chile|tomato|pineapple), toasted sesame(?: seed)? oil,
  shredded (?:coconut|wheat|suet), mashed potato, cracked wheat, chopped tinned, chopped canned`);

/** Foods that come in kinds named after other foods: "stock, chicken or beef" is always stock. */
export const COMES_IN_KINDS =
  anyOf(`stock, broth, oil, vinegar, juice, flour, milk, cheese, sauce, paste,
  jam, syrup, butter, fat, sausage, mince, meat, steak, chop, fillet, liver, noodle, seed, extract`);

/** Names that start like an amount. */
export const NOT_AN_AMOUNT =
  anyOf(`(?:5|five|7|seven)[ -]spice, (?:7|seven)[ -]?up, half[ -](?:and|&|n)[ -]half,
  1000 island, (?:three|four|five)[ -](?:cheese|bean)`);

/** The last word of a tool whose name starts like a measure: "sheet pan", "23 cm cake tin". */
export const UTENSIL = `${anyOf(`pan, saucepan, skillet, tin, dish, tray, pot, bowl, jug, mou?ld, opener,
  grater, blender, board, holder, casserole, oven`)}(?:e?s)?`;

/** Names that start like a unit. */
export const NOT_A_UNIT =
  anyOf(`rib[ -]?eye, rib (?:of beef|roast|steak|chop), strip (?:steak|loin),
  cube steak, bottle gourd, pound cake, leaf (?:spinach|gelatine?|lettuce|tea), head cheese,
  pot (?:roast|barley|sticker), loaf cake, square wonton,
  [a-z]+ ${UTENSIL}$`);

/** Foods that are counted by a unit which may follow them: "2 garlic cloves". */
export const UNIT_AFTER_NAME = anyOf(`(?<=garlic )(?:cloves?|heads?), (?<=celery )(?:sticks?|ribs?),
  (?<=(?:lemon ?grass|rhubarb) )sticks?, (?<=bacon )strips?, (?<=corn )ears?, stalks?, sprigs?, spears?,
  bulbs?, rashers?, slices?`);

/** Amounts too loose to have a number. */
export const VAGUE_AMOUNT =
  anyOf(`(?:a )?few(?: (?:grinds|twists|cracks|gratings|drizzles))?(?: of)?,
  (?:a )?couple(?: of)?, several(?: (?:grinds|twists|cracks))?(?: of)?, some, a little, a bit of,
  (?:plenty|lots) of,
  (?:an? )?(?:good |generous |small |little )?(?:squeeze|drizzle|sprinkle|sprinkling|glug|grating|grinding|dusting|touch) of`);

export const APPROXIMATELY = anyOf(
  String.raw`about, approx(?:\.|imately)?, around, roughly, up to, at least`,
);

/** What is taken from a fruit or an egg, as in "zest and juice of 1 lemon". */
export const PART = anyOf(
  "juice, zest, rind, peel, seeds, pulp, flesh, leaves, kernels, yolks?, whites?",
);

/** Where a remark begins even though no comma marks it. */
export const REMARK_START = anyOf(String.raw`for, plus, such as, like, e\.g\.?, preferably, ideally,
  optional, divided, about, approx(?:\.|imately)?, weighing, each, (?:at )?room temp(?:erature)?,
  (?:or (?:more |less )?)?(?:to taste|(?:as|if) (?:needed|required|desired|necessary)), or (?:more|less|so),
  if, to (?:serve|garnish|decorate|finish|cover|coat|dust|season|glaze|top|drizzle|sprinkle|grease|fry|brush|make|thin),
  (?:mixed|dissolved|blended|combined|soaked) (?:with|in)`);

/** Words that only describe, so a comma or an "and" after one does not end a name. */
export const ADJECTIVE =
  anyOf(`boneless, skinless, bone-in, skin-on, fresh, frozen, dried, raw, ripe,
  firm, soft, hard, cold, warm, hot, sweet, sour, dry, plain, whole, lean, thick, thin, fine, coarse,
  unsalted, salted, unsweetened, unwaxed, unbleached, organic, natural, good, crusty, crisp, creamy,
  smooth, juicy, mild, strong, light, dark, red, green, yellow, white, black, brown, roasted, cooked`);
