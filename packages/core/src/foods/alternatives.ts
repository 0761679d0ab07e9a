import { describeName, listedFood } from "./describe";
import { FLAVOURS, PRODUCTS } from "./language/tables/traits";
import type { Shelf } from "./tables";
import { isPiece, isTrait } from "./traits";
import { isPlural, wordsOf } from "./words";

const BETWEEN_CHOICES = /,? (?:and\/or|or) |, | ?\/ ?(?=\D)/i;
const HAS_CHOICE = /\bor\b|[a-z] ?\/ ?[a-z]/i;
const ANY_OTHER = /^(?:(?:any |some )?(?:an)?other|either) /i;
const MOST_CHOICES = 8;

const RAW_SHELVES = new Set<Shelf | undefined>([
  "herb",
  "spice",
  "leaf",
  "vegetable",
  "fruit",
  "nut",
  "meat",
  "seafood",
]);
const SHARED_STATE = /^(dried|ground|minced|smoked|pickled|candied|canned|tinned) /i;

/** A food as it grows, and not a product made from one. */
export const isRaw = (name: string): boolean => RAW_SHELVES.has(describeName(name).food?.shelf);

/** Whether a name is something made with a food and called after it: "plantain chips". */
const isFlavoured = (name: string): boolean => {
  const words = wordsOf(name);
  const flavour = listedFood(words[0] ?? "");
  const isItself = flavour === describeName(name).food || isPiece(words.at(-1) ?? "");
  const leads = flavour ? !isItself : FLAVOURS.has(words[0] ?? "");
  return leads && !isRaw(name);
};

/** "Walnut" beside "hazelnut oil" is walnut oil, but "butter" beside "olive oil" is butter. */
const withSharedEnd = (choice: string, last: string): string => {
  const words = last.split(" ");
  const own = wordsOf(choice);
  const lastWords = wordsOf(last);
  if (words.length < 2 || own.at(-1) === lastWords.at(-1) || isPlural(choice)) return choice;

  const completed = words.slice(1).map((_, at) => `${choice} ${words.slice(at + 1).join(" ")}`);
  if (own.every(isTrait)) return completed.find(listedFood) ?? completed[0] ?? choice;
  // "Garlic or garlic powder" offers the food and its product.
  if (lastWords.includes(own.at(-1) ?? "")) return choice;
  const listed = completed.find(listedFood);
  if (listed) return listed;

  if ((isRaw(choice) || FLAVOURS.has(own.join(""))) && isFlavoured(last)) {
    return completed[0] ?? choice;
  }

  const { food } = describeName(choice);
  const lastSource = listedFood(words.slice(0, -1).join(" "));
  const isParallel = food && lastSource?.shelf === food.shelf && !listedFood(last);
  const isMade = /^(?:pantry|grain)$/.test(describeName(last).food?.shelf ?? "");
  const isProduct = PRODUCTS.has(lastWords.at(-1) ?? "")
    ? !food || isRaw(choice)
    : isMade && isRaw(choice);
  return isParallel || isProduct ? (completed.at(-1) ?? choice) : choice;
};

/** "Thighs" after "chicken breasts" is chicken thighs, and "figs" after "dried apricots" are dried. */
const withSharedStart = (choice: string, first: string): string => {
  const state = SHARED_STATE.exec(first)?.[0];
  if (state && isRaw(choice) && !choice.includes(" ")) return state + choice;
  const completed = `${first.split(" ").slice(0, -1).join(" ")} ${choice}`.trim();
  return !listedFood(choice) && listedFood(completed) ? completed : choice;
};

const spellOut = (name: string): string[] => {
  if (!HAS_CHOICE.test(name)) return [name];
  const choices = name
    .replace(/ \((or [^()]*)\)/i, " $1")
    .split(BETWEEN_CHOICES, MOST_CHOICES)
    .map((choice) => choice.trim().replace(ANY_OTHER, ""))
    .filter((choice) => wordsOf(choice).length > 0);
  const [first, last] = [choices[0], choices.at(-1)];
  if (!first || !last) return [name];
  return choices.map((choice, at) => {
    const ended = at < choices.length - 1 ? withSharedEnd(choice, last) : choice;
    return at > 0 ? withSharedStart(ended, first) : ended;
  });
};

/** The "vegetable" of "chicken stock (or vegetable)" is vegetable stock. */
const withEndOf = (name: string, aside: string): string =>
  aside.includes(" ") ? aside : withSharedEnd(aside, name);

/**
 * Each food that a name allows, spelled out: "beef or veal stock" is beef stock or veal stock.
 * `aside` is a further choice that was given after the name.
 */
export const alternativesOf = (name: string, aside?: string): string[] => [
  ...spellOut(name),
  ...(aside ? spellOut(aside).map((choice) => withEndOf(name, choice)) : []),
];
