import { anyOf, descriptorPattern } from "../foods";

/** The words that tell the parts of a line apart, each list as regex source. */

/** The end of a word, where a hyphen does not end one: "medium-grind" is not a size. */
export const END = `(?![a-zà-ž'’-])`;

const ONE_SIZE = `(?:(?:extra|very|fairly)[ -])?${descriptorPattern("size")}`;

export const SIZE =
  anyOf(String.raw`${ONE_SIZE}(?:(?:-|-? ?(?:to|or)[ -]|/)${ONE_SIZE})?(?:[ -]sized?)?\.?,
  [a-zà-ž]+-sized?, (?:thumb|good|bite) sized?`);

/** How full or how big a unit is: "heaped tsp", "thin slices". */
export const UNIT_QUALIFIER = `(?:${SIZE}|${descriptorPattern("fullness", "build")})`;

/** Whose measure it is: "US cup". */
export const UNIT_ORIGIN = anyOf(
  String.raw`u\.?s\.?, uk, metric, imperial, american, australian, aus`,
);

export const ADVERB = descriptorPattern("manner");
export const PREPARATION = descriptorPattern("task");
export const PROCESS = descriptorPattern("process");

/** Amounts too loose to have a number. */
export const VAGUE_AMOUNT =
  anyOf(`(?:a )?few(?: (?:grinds|twists|cracks|gratings|drizzles))?(?: of)?,
  (?:a )?couple(?: of)?, several(?: (?:grinds|twists|cracks))?(?: of)?, some, a little, a bit of,
  (?:plenty|lots) of,
  (?:an? )?(?:good |generous |small |little )?(?:squeeze|drizzle|sprinkle|sprinkling|glug|grating|grinding|dusting|touch) of`);

export const APPROXIMATELY = anyOf(
  String.raw`about, approx(?:\.|imately)?, around, roughly, up to, at least`,
);

/** Where a remark begins even though no comma marks it. */
export const REMARK_START = anyOf(String.raw`for, plus, such as, like, e\.g\.?, preferably, ideally,
  optional, divided, about, approx(?:\.|imately)?, weighing, each, per, (?:at )?room temp(?:erature)?,
  (?:or (?:more |less )?)?(?:to taste|(?:as|if) (?:needed|required|desired|necessary)), or (?:more|less|so),
  if, to (?:serve|garnish|decorate|finish|cover|coat|dust|season|glaze|top|drizzle|sprinkle|grease|fry|brush|make|thin),
  (?:mixed|dissolved|blended|combined|soaked) (?:with|in)`);

/** Words that only describe, so a comma or an "and" after one does not end a name. */
export const ADJECTIVE = descriptorPattern("state", "colour", "build", "process");
