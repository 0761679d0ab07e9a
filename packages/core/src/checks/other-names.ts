import { describeName, findFoods, isOnlyTraits, type Mention, type Shelf, wordsOf } from "../foods";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker } from "../sorting";
import { canBeMade } from "./made-from";

const shelfOf = (name: string): Shelf | undefined => describeName(name).food?.shelf;

const ANIMAL = /\b(?:beef|pork|lamb|veal|chicken|turkey|duck)\b/i;

/** Whether a line that no step seems to use may be this food, under a name that we do not connect. */
export const mayStandFor = ({ name }: Ingredient, use: Mention): boolean => {
  const { food, traits } = describeName(name);
  if (!food) return true;
  // A writer who says "olive oil" here and "sesame oil" there can tell the two apart.
  const said = wordsOf(use.name);
  const areRivals =
    wordsOf(name).some((word) => said.includes(word)) ||
    [name, use.name].every((text) => ANIMAL.test(text));
  if (areRivals || food.id === "egg") return false;
  const isOfUnknownKind = traits.length > 0 && !isOnlyTraits(traits.join(" "));
  return food.shelf === use.shelf || isOfUnknownKind || canBeMade({ name, shelf: food.shelf });
};

/** Elsewhere one thing goes by many names, but carrots and onions are plainly two foods. */
const PLAINLY_NAMED = /^(?:vegetable|fruit|herb|nut)$/;

/** Whether that is more than possible: likelier than two faults at once. */
export const isOtherName = (item: Ingredient, use: Mention): boolean => {
  const shelf = shelfOf(item.name);
  return !shelf || (shelf === use.shelf && !PLAINLY_NAMED.test(shelf) && mayStandFor(item, use));
};

/** A line that says what it is for needs no step. */
const OWN_USE = /\b(?:to (?:serve|taste|garnish|finish|decorate|top)|for \w+|optional|garnish)\b/i;

/** On the left, what a step may say in place of names. On the right, the shelves and names it covers. */
const GESTURES: [RegExp, RegExp][] = [
  [
    /\b(?:remaining|rest of the|(?:first|next) \w+|(?<!with |to |into )the other) ingredient\b/,
    /./,
  ],
  [/\b(?:add|put|place|arrange|blend) everything|everything (?:else|but|except)/, /./],
  [/\b(?:add|with) (?:the|your) (?:topping|fixing|condiment)\b/, /./],
  [/\b(?:juice|zest|the peel|the rind)\b/, /lemon|lime|orange|grapefruit/],
  [/\bcrumb\b/, /crumb$|panko/],
  [/\bthe (?:cutlet|chop|steak|joint|roast|patty)\b/, /^meat (?!.*(?:bacon|ham)$)/],
  [/\bthe greens\b/, /^herb/],
  [/\b(?:add|in|with|and|over) the (?:\w+ )?sauce\b/, /marinara|passata|ragu/],
  [/\begg\b/, /(?:yolk|white)$/],
  [
    /\bdry (?:ingredient|mix|good)/,
    /^(?:grain|spice|nut)|flour|sugar|soda|powder|starch|cocoa|yeast/,
  ],
  [
    /\bwet (?:ingredient|mix)|the liquid/,
    /^(?:dairy|drink)|oil|milk|syrup|honey|extract|vanilla|vinegar|juice|sauce|stock|broth/,
  ],
  [/\b(?:aromatic|sof+rit+o|mirepoix|trinity)\b/, /^(?:vegetable|herb|spice)/],
  [
    /\b(?:vegetable|veg|veggie|root|spear|floret|greens)\b(?! oil| stock| broth)/,
    /^(?:vegetable|leaf)|pea$/,
  ],
  [/\b(?:the herb|herb and|garnish(?! with)|the leaf)\b/, /^(?:herb|leaf)/],
  [/\b(?:spice|masala|seasoning|the rub|the seed)\b/, /^spice/],
  [/\b(?:fish|seafood|shellfish|fillet)\b(?! sauce)/, /^seafood/],
  [/\b(?:fruit|citrus|berry)\b/, /^fruit/],
  [/\b(?:nut|seed)\b/, /^nut/],
  [/\b(?:sweeten|sweetener|the syrup)\b/, /sugar|honey|syrup|agave|molasses|treacle/],
  [/\b(?:season|seasoned|salted|taste)\b/, /(?:salt|pepper)$/],
  [/\b(?:fry|saute|sear|brown|roast|grease|greased|oiled)\b/, /^(?!.*sesame).*(?:oil|spray)$/],
];

/** "The sauce ingredients", but not "mix the ingredients", which have been named by then. */
const PART = /\bthe (?!dry |wet |other )([a-z]+) ingredient\b/g;

const wordsInSteps = ({ steps }: RecipeBody): string =>
  steps.flatMap(({ text }) => wordsOf(text)).join(" ");

/** Leaves out the lines that say their own use, or that a step takes in with others. */
export const withoutCovered = (unused: Ingredient[], body: RecipeBody): Ingredient[] => {
  if (unused.length === 0) return [];
  const said = wordsInSteps(body);
  const covered = GESTURES.flatMap(([gesture, covers]) => (gesture.test(said) ? covers : []));
  const parts = Array.from(said.matchAll(PART), ([, part = ""]) => part);
  const isUngrouped = body.ingredients.every(({ group }) => !group);
  const isCovered = ({ name, note = "", group = "" }: Ingredient): boolean =>
    OWN_USE.test(note) ||
    covered.some((covers) => covers.test(`${shelfOf(name)} ${wordsOf(name).join(" ")}`)) ||
    parts.some((part) => isUngrouped || wordsOf(group).includes(part));
  return unused.filter((item) => !shelfOf(item.name) || !isCovered(item));
};

/** Leaves out the lines that a step may name in words of its own, as it may any unknown one. */
export const withoutRenamed = (unused: Ingredient[], body: RecipeBody): Ingredient[] => {
  if (unused.length === 0) return [];
  const said = wordsInSteps(body);
  const linker = createLinker(body.ingredients);
  const foods = body.steps.flatMap(({ text }) => findFoods(text));
  const lineless = foods.filter((food) => linker.meaning(food).length === 0);
  // "The rolls" need no line of their own, and may still be the buns.
  const loose = lineless.filter(
    ({ name, shelf }) => shelf !== "pantry" && said.includes(`the ${wordsOf(name).join(" ")}`),
  );
  // "The crumbs" may be the breadcrumbs, and "sugar syrup" takes the sugar.
  const stems = [...lineless, ...foods.filter(({ name }) => !name.includes(" "))]
    .flatMap(({ name }) => wordsOf(name))
    .concat(said.match(/(?<=\bthe )\w+/g) ?? [])
    .filter((word) => word.length > 3 && word !== "sauce");
  const isRenamed = (item: Ingredient): boolean => {
    const last = wordsOf(item.name).at(-1) ?? "";
    return (
      loose.some((food) => isOtherName(item, food)) || stems.some((stem) => last.includes(stem))
    );
  };
  return unused.filter((item) => shelfOf(item.name) && !isRenamed(item));
};
