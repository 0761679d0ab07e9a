/**
 * What people leave out by one word. `words` are the other ways to say it, and `covers` is what it
 * takes in: contents, and foods by name.
 */
const FLESH = "#meat, #gelatine, #insects";
const SEAFOOD = "#fish, #crustaceans, #molluscs";
const VEGETARIAN = `${FLESH}, ${SEAFOOD}, #rennet`;

export const DIETS = [
  {
    name: "vegetarian",
    words: "veggie, veggy, vego, veg only, pure veg, meatless, meat free, lacto ovo, ovo lacto",
    covers: VEGETARIAN,
  },
  {
    name: "vegan",
    words: "plant based, vegen, veagan, vagan",
    covers: `${VEGETARIAN}, #milk, #egg, #honey`,
  },
  {
    name: "pescatarian",
    words: "pescetarian, pescitarian, pesco vegetarian, pescie",
    covers: FLESH,
  },
  { name: "halal", words: "halaal, muslim", covers: "#pork, #alcohol, blood" },
  {
    name: "kosher",
    words: "kashrut, pareve, parve",
    covers: `#pork, #crustaceans, #molluscs, blood, rabbit, hare, horse meat, kangaroo, ostrich, frog leg,
      eel, unagi, catfish, basa, monkfish, swordfish, shark, skate, sturgeon, caviar, turbot`,
  },
] as const;

/** The fourteen that UK and EU labels must declare, and the wider words that people use for them. */
export const ALLERGENS = [
  { name: "nuts", words: "nut, all nuts, nutty", covers: "#tree nuts, #peanuts" },
  { name: "peanuts", words: "groundnut, monkey nut", covers: "#peanuts" },
  { name: "tree nuts", words: "treenut", covers: "#tree nuts" },
  { name: "dairy", words: "milk, cows milk, milk protein, casein, diary, dary", covers: "#milk" },
  { name: "egg", words: "eggy", covers: "#egg" },
  { name: "gluten", words: "glutin, glutten", covers: "#gluten" },
  { name: "soya", words: "soy, soybean, soya bean", covers: "#soya" },
  { name: "sesame", words: "sesame seed, seseme", covers: "#sesame" },
  { name: "fish", words: "finfish, fishy", covers: "#fish" },
  { name: "shellfish", words: "shell fish", covers: "#crustaceans, #molluscs" },
  { name: "crustaceans", words: "crustacea", covers: "#crustaceans" },
  { name: "molluscs", words: "mollusk", covers: "#molluscs" },
  { name: "celery", words: "celary", covers: "#celery" },
  { name: "mustard", words: "musterd", covers: "#mustard" },
  { name: "lupin", words: "lupine", covers: "#lupin" },
  { name: "sulphites", words: "sulfite, sulphur dioxide, sulfur dioxide", covers: "#sulphites" },
  { name: "seafood", words: "sea food", covers: SEAFOOD },
  { name: "lactose", words: "lactos", covers: "#lactose" },
  { name: "wheat", words: "wheat", covers: "wheat" },
] as const;

export const FAMILIES = [
  { name: "meat", words: "meaty", covers: "#meat" },
  {
    name: "red meat",
    words: "mammal",
    covers: "#beef, #pork, lamb, goat, venison, bison, elk, reindeer",
  },
  { name: "pork", words: "pig, swine", covers: "#pork" },
  { name: "beef", words: "cow", covers: "#beef" },
  { name: "alcohol", words: "booze, liquor", covers: "#alcohol" },
  { name: "gelatine", words: "gelatin", covers: "#gelatine" },
  {
    name: "animal products",
    words: "animal, animal product",
    covers: `${VEGETARIAN}, #milk, #egg, #honey`,
  },
  { name: "onion", words: "onions", covers: "onion, shallot" },
  { name: "alliums", words: "allium", covers: "onion, shallot, garlic, leek, chive" },
  { name: "bell peppers", words: "capsicum, sweet pepper", covers: "bell pepper" },
  { name: "beans", words: "bean", covers: "bean, broad bean, green bean, runner bean" },
  {
    name: "pulses",
    words: "legume",
    covers: "bean, broad bean, lentil, dal, split pea, chickpea, pea, #soya, #peanuts, #lupin",
  },
  {
    name: "nightshades",
    words: "nightshade",
    covers: "tomato, potato, aubergine, bell pepper, chilli, paprika, tomatillo",
  },
  {
    name: "seeds",
    words: "seed",
    covers: `#sesame, pumpkin seed, sunflower seed, poppy seed, chia seed, flaxseed, hemp seed, mixed seed`,
  },
  { name: "offal", words: "organ meat", covers: "offal, liver, kidney, tripe, sweetbread, giblet" },
  { name: "citrus", words: "citrus fruit", covers: "citrus, yuzu, pomelo, bergamot, kumquat" },
] as const;

/** Single words that leave a group out without naming it: a coeliac eats no gluten. */
export const SHORTHANDS: Record<string, string> = {
  gluten: "coeliac, celiac, coeliacs, celiacs, ceoliac, gf, glutenfree, glutenfrei, glutenless",
  dairy: "dairyfree, nondairy, df, cmpa, milkless, dairyless",
  egg: "eggless, eggfree",
  nuts: "nutfree, nutless",
  peanuts: "peanutfree",
  soya: "soyfree, soyafree",
  wheat: "wheatfree, wheatless",
  lactose: "lactosefree, lactofree",
  meat: "meatfree",
  alcohol: "teetotal, teetotaller, nonalcoholic, alcoholfree, mocktail",
};

/** Words that take in more beside another. */
export const WIDER_BESIDE = [{ name: "fish", beside: "meat", means: "seafood" }];

export const DIET_NAMES = DIETS.map(({ name }) => name);

/** The fourteen of UK and EU labels, as Settings offers them. "Nuts" takes in peanuts. */
// biome-ignore format: a list of words reads best as a paragraph
export const ALLERGEN_NAMES = [
  "nuts", "peanuts", "dairy", "egg", "gluten", "soya", "sesame", "fish", "crustaceans", "molluscs",
  "celery", "mustard", "lupin", "sulphites",
] as const;

/** What holds a dish together, so that it needs something else in its place. */
export const STRUCTURAL_PARTS = ["#gluten", "wheat", "#milk", "#lactose", "#egg"];
