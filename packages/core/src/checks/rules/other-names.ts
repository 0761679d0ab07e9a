import {
  describeName,
  findFoods,
  findWording,
  formedFrom,
  gesturesAt,
  isAnimal,
  isOnlyTraits,
  type Mention,
  makingsOf,
  playsPart,
  says,
  sourcesOf,
  tagSentence,
  tagsOf,
  wordsOf,
} from "../../foods";
import type { Line, Reading } from "../reading";

/** Whether a food is put together from others, as a sauce or a pastry is. */
export const canBeMade = ({ food }: Pick<Line, "food">): boolean =>
  playsPart(food, "compound") && !playsPart(food, "alwaysBought");

/** Whether a food that a step names can be the dish, a part of it, or a listed food in another form. */
export const createMadeTest = ({
  body,
  dish,
  sentences,
  linker,
}: Reading): ((food: Mention) => boolean) => {
  const groups = [...body.ingredients, ...body.steps].map(({ group = "" }) => group);
  // "Make the pesto: …" heads a part of the dish from inside a step.
  const announced = sentences.flatMap(({ text }) =>
    findWording(text, "partHeading").map(({ end }) => text.slice(end).split(/[:,.]/, 1)[0] ?? ""),
  );
  const inHeadings = new Set([body.title, ...groups, ...announced].flatMap(wordsOf));
  const listed = new Set(body.ingredients.flatMap(({ name }) => wordsOf(name)));
  const isListed = (food: Mention): boolean => linker.meaning(food).length > 0;
  const makesItself = sourcesOf(dish).some(isListed);

  return (mention) => {
    const { name, food } = mention;
    if (makingsOf(name).some((word) => listed.has(word)) || playsPart(food, "givenOff"))
      return true;
    // Garlic butter is made from the garlic and the butter, and clam juice comes with the clams.
    const parts = name.includes(" ") ? findFoods(name.replaceAll(" ", ", ")) : [];
    const isPutTogether =
      (parts.length > 1 && parts.every(isListed)) || findFoods(formedFrom(name)).some(isListed);
    if (isPutTogether && !playsPart(food, "alwaysBought")) return true;
    if (sourcesOf(name).some(isListed) && (makesItself || playsPart(food, "shaped"))) return true;
    // Flapjacks make their flapjacks, but pork dumplings do not make their pork.
    return canBeMade(mention) && wordsOf(name).every((word) => inHeadings.has(word));
  };
};

/** Whether a line that no step seems to use may be this food, under a name that we do not connect. */
export const mayStandFor = ({ item: { name }, food }: Line, use: Mention): boolean => {
  if (!food) return true;
  // A writer who says "olive oil" here and "sesame oil" there can tell the two apart.
  const areRivals =
    wordsOf(name).some((word) => wordsOf(use.name).includes(word)) ||
    (food.shelf === "meat" && isAnimal(use.food));
  if (areRivals || playsPart(food, "egg")) return false;
  const { traits } = describeName(name);
  return (
    food.shelf === use.shelf ||
    (traits.length > 0 && !isOnlyTraits(traits.join(" "))) ||
    canBeMade({ food })
  );
};

/** Whether that is more than possible: likelier than two faults at once. */
export const isOtherName = (line: Line, use: Mention): boolean =>
  !line.food ||
  (line.food.shelf === use.shelf &&
    !playsPart(line.food, "plainlyNamed") &&
    mayStandFor(line, use));

/** The lines that no step names. */
export const unnamedLines = ({ lines, moves }: Reading): Line[] => {
  const named = new Set(moves.flatMap((move) => move.lines));
  return moves.length === 0 ? [] : lines.filter((line) => !named.has(line) && !line.isWater);
};

/** "The sauce ingredients", but not "mix the ingredients", which have been named by then. */
const PART_OF_DISH = /\bthe (?!dry |wet |other )(\w+) ingredient\b/g;

/** Leaves out the lines that say their own use, or that a step takes in with others. */
export const withoutCovered = (unnamed: Line[], { body }: Reading): Line[] => {
  if (unnamed.length === 0) return [];
  const said = body.steps.flatMap(({ text }) => wordsOf(text)).join(" ");
  const parts = Array.from(said.matchAll(PART_OF_DISH), ([, part = ""]) => part);
  const isUngrouped = body.ingredients.every(({ group }) => !group);
  return unnamed.filter(
    ({ item: { note = "", group = "" }, food }) =>
      !food ||
      !(
        says(note, "ownUse") ||
        says(group, "servedBeside") ||
        body.steps.some(({ text }) => gesturesAt(text, food)) ||
        parts.some((part) => isUngrouped || wordsOf(group).includes(part))
      ),
  );
};

/** Leaves out the lines that a step may name in words of its own, as it may any unknown one. */
export const withoutRenamed = (unnamed: Line[], { body, linker }: Reading): Line[] => {
  if (unnamed.length === 0) return [];
  const said = body.steps.flatMap(({ text }) => wordsOf(text)).join(" ");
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
    .filter((word) => word.length > 3 && !says(word, "meatProduct"));
  // "The fries" are the potatoes, and "the guacamole" takes the avocados.
  const things = body.steps.flatMap(({ text }) =>
    tagsOf(tagSentence(text), "word").map((tag) => tag.text),
  );
  const madeFrom = new Set([...lineless.map(({ name }) => name), ...things].flatMap(makingsOf));
  const isRenamed = (line: Line): boolean =>
    loose.some((food) => isOtherName(line, food)) ||
    wordsOf(line.item.name).some((word) => madeFrom.has(word)) ||
    stems.some((stem) => wordsOf(line.item.name).at(-1)?.includes(stem));
  return unnamed.filter((line) => line.food && !isRenamed(line));
};
