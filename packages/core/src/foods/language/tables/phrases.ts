import { anyOf } from "../../word-set";

/** Names that an ingredient line's reader would cut in the wrong place, each list as regex source. */

/** Names that start with a word of preparation and are sold that way. */
export const SOLD_PREPARED =
  anyOf(`minced (?:[a-zà-ž]+ )?(?:beef|lamb|pork|veal|chicken|turkey|meat|steak|venison),
  crushed (?:red pepper|chill?i|chile|tomato|pineapple), toasted sesame(?: seed)? oil,
  shredded (?:coconut|wheat|suet), mashed potato, cracked wheat, chopped tinned, chopped canned`);

/** In a tin, these too are sold as they are prepared: chopped tomatoes. */
export const TINNED_PREPARED = anyOf("tomatoes");

/** Before these, "thin" and "fat" give a size and no kind. */
export const SIZED_BY_BUILD = anyOf("asparagus, garlic, slices");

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

/** What is taken from a fruit or an egg, as in "zest and juice of 1 lemon". */
export const PART = anyOf(
  "juice, zest, rind, peel, seeds, pulp, flesh, leaves, kernels, yolks?, whites?",
);

/** The end of a name for what goes in by taste, and so shares a line: "sea salt and pepper". */
export const SEASONING = anyOf("salt(?: flakes)?, pepper");
