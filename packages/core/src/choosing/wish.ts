import { BASES } from "../bases";
import { withoutRules } from "../diets";
import {
  capitalised,
  findFoods,
  findTools,
  foldText,
  isFlavouring,
  isSmallWord,
  type Mention,
  type NamedDish,
  namedDish,
  type Occasion,
  plainWish,
  readOccasion,
  wordsOf,
} from "../foods";
import { servingsAskedFor } from "../scaling";
import { type Provision, provisionNamed } from "./provisions";

/** What a cook asked for, apart from rules and servings. */
export type Wish = Occasion & {
  dish?: NamedDish;
  /** Whether the dish is one recipe, such as pad thai, and not a kind, such as soup. */
  namesRecipe: boolean;
  /** That recipe in the cook's words, without the talk around it. */
  title?: string;
  /** For too few to fill a tin. */
  isForFew: boolean;
  foods: Provision[];
  tools: Provision[];
  /** "No oven". */
  lackedTools: Provision[];
};

const isKindOfDish = ({ words }: NamedDish): boolean =>
  BASES.some(({ offer }) => words.every((word) => wordsOf(offer?.as ?? "").includes(word)));

/** The foods of a title or a wish. "Tomato soup" names tomatoes, and "guacamole" only the dish. */
export const foodsOfDish = (text: string): Provision[] => {
  const dishWords = namedDish(text)?.words ?? [];
  return findFoods(text).flatMap(({ name }) => {
    const food = provisionNamed(name);
    const isDishItself = !food.roles.some((role) => role !== "bread" && !isFlavouring(role));
    const isWholeTitle = name === text && wordsOf(name).length > 1;
    if (!(isWholeTitle || dishWords.includes(wordsOf(name).at(-1) ?? "")) || !isDishItself)
      return food;
    return findFoods(name.replace(/\S+$/, "")).map((part) => provisionNamed(part.name));
  });
};

const FEW = 2;

/** From the first of these words to the last, if nothing but small words comes between. */
const spanOf = (text: string, words: string[]): string | undefined => {
  const typed = text.split(/\s+/);
  const isOne = (word: string): boolean => wordsOf(word).some((one) => words.includes(one));
  const span = typed.slice(typed.findIndex(isOne), typed.findLastIndex(isOne) + 1);
  const name = span.join(" ").replace(/\P{L}+$/u, "");
  const isWhole = span.every((word) => isOne(word) || isSmallWord(foldText(word)));
  return isWhole && /^[\p{L}'’ -]+$/u.test(name) ? capitalised(name) : undefined;
};

export const readWish = (query: string): Wish => {
  const unruled = withoutRules(query);
  const text = plainWish(unruled);
  const foods = foodsOfDish(text);
  const isLacked = ({ start }: Mention): boolean =>
    /\b(?:no|not|without|dont have)(?: \w+)? $/.test(foldText(text.slice(0, start)));
  const allTools = findTools(text);
  const tools = allTools.filter((tool) => !isLacked(tool)).map(({ name }) => provisionNamed(name));
  const lackedTools = allTools.filter(isLacked).map(({ name }) => provisionNamed(name));
  const foodWords = foods.flatMap(({ name }) => wordsOf(name));
  const dish = namedDish(text);
  // "A pudding" is only a course, and "the penne" only a food.
  const isDish = dish?.words.some((word) => {
    const { saysMore, meal } = readOccasion(word);
    return (saysMore || !(dish.isPlain || meal)) && !foodWords.includes(word);
  });
  const named = new Set([
    ...foodWords,
    ...allTools.flatMap(({ name }) => wordsOf(name)),
    ...(isDish ? (dish?.words ?? []) : []),
  ]);
  const rest = wordsOf(text).filter((word) => !named.has(word));
  const occasion = readOccasion(rest.join(" "), named.size > 0 || unruled !== query);
  const namesRecipe = !!dish?.classic || (!!isDish && !!dish && !isKindOfDish(dish));
  const titleWords = [...foodWords, ...(dish?.words ?? []), ...(dish?.beside ?? [])];
  return {
    ...occasion,
    dish: isDish ? dish : undefined,
    namesRecipe,
    title:
      namesRecipe && !occasion.saysMore && (!dish?.isPlain || foods.length > 0)
        ? spanOf(text, titleWords)
        : undefined,
    isForFew: (servingsAskedFor(query) ?? Infinity) <= FEW,
    foods,
    tools,
    lackedTools,
  };
};
