import { wordSet } from "../../word-set";

/** Verbs that do not bring in the food of their name, as "butter the tin" does. */
export const VERBS_TOO = wordSet(
  "toast crumble wrap roll sandwich mash scramble poke sponge fool spread dip rub",
);

/** The same, where a mistake would hide an animal food: these are verbs only before an object. */
export const VERBS_BEFORE_OBJECTS = wordSet("cream mince fish");

/** Words that are a food only when another food follows, or a number comes first. */
export const ADJECTIVES_TOO = wordSet("nutty buttery brittle");

/** The reverse: "tart apples" are no tart, and "til golden" is no sesame. */
export const NOT_BEFORE_WORDS = wordSet("tart til");

/** What a food may be followed by and still be the imitation that a claim makes it: vegan chicken pieces. */
export const IMITATION_ENDINGS = wordSet(`
  style flavor flavored flavour flavoured piece strip chunk slice bit fillet nugget tender rasher stock broth
  bouillon cube sauce mince sausage burger patty gravy seasoning powder
`);

/** Words after a food that make it something else: egg replacer. */
export const REPLACER_WORDS = wordSet("replacer replacement substitute alternative analogue");

/** Words before a food that say that it is an imitation, with the diet that it then suits. */
export const IMITATION_WORDS: Record<string, string> = {
  mock: "vegetarian",
  faux: "vegetarian",
  fake: "vegetarian",
  beyond: "vegan",
  impossible: "vegan",
};

/** Single words that take one part out of what follows, and are no rule of the cook's. */
export const WITHOUT_WORDS: Record<string, string> = {
  flourless: "#gluten",
  virgin: "#alcohol",
};

/** Nobody adds these by name, so before "and …-free" they belong to the claim: "gluten and egg free". */
export const ONLY_IN_CLAIMS = wordSet("gluten dairy lactose nut wheat grain");

/** After "no", "veggie" and the like, these show that vegetables are meant, and not the diet. */
export const VEGETABLE_ENDINGS = wordSet(
  "packed loaded filled heavy rich stuffed side box scrap peeling drawer stock broth oil stick",
);

/** A short name does not stand for these: "the butter" is not the peanut butter. */
export const NEVER_SHORTENED =
  "nut butter, apple butter, cocoa butter, cream of tartar, cream of coconut";

/** Plurals that name another food than their singular. */
export const OTHER_IN_THE_PLURAL: Record<string, string> = { peppers: "bell pepper" };

/** Before another food these only count it: "4 rashers turkey bacon", "2 ribs of celery". */
export const COUNTING_WORDS = wordSet("rasher rib loaf roll");

/** In a step these are the recipe's own, with or without "the". */
export const ALWAYS_MADE_HERE = wordSet("dough batter");

/** A dish that is known by one of these is never taken for the recipe's own: "the satay". */
export const NEVER_ON_TRUST = [
  "#tree nuts",
  "#peanuts",
  "#sesame",
  "#fish",
  "#crustaceans",
  "#molluscs",
];

/** A word before a food, or any of its kinds, that adds to it: fresh pasta is made with egg. */
export const ADDING_WORDS = [
  { word: "fresh", food: "pasta", adds: "egg" },
  { word: "creamy", food: "dressing", adds: "cream" },
  { word: "creamed", food: "greens", adds: "cream" },
];

/** An unknown word that ends in one of these is one: "oarfish", "cobnut", "mettwurst". */
export const TELLING_ENDINGS = "fish nut wurst bread milk cheese flour noodle sausage".split(" ");

/** An unknown word that holds one of these anywhere has it: "almondy", "hazelnutella". */
export const TELLING_WORDS = `almond walnut hazelnut pistachio cashew peanut pecan macadamia sesame
  prawn shrimp lobster`.split(/\s+/);

/** Nobody puts bought ones on a tray, as they might buns or meatballs. */
export const SHAPED_HERE = wordSet("cookies biscuits");
