import { findUnit } from "../../units";
import { isRaw } from "../alternatives";
import { isAnimal } from "../attributes/risk";
import { describeName } from "../describe";
import { FORMS, normName } from "../norm-name";
import { wordSet } from "../word-set";
import { wordsOf } from "../words";

/** A note made only of these says when, where or how much. Any other word may matter. */
const HARMLESS = wordSet(`
  a an the in on at of by for from until to x and is about approx each open opened unopened use best
  before end bb exp expire expiry bought left running nearly almost half full empty low organic fresh
  new fridge pantry larder cupboard shelf drawer door top bottom back garden market shop corner big
  sealed spare counter cabinet rack bowl
  today tomorrow yesterday soon last next this day week weekend month monday tuesday wednesday thursday
  friday saturday sunday mon tue wed thu fri sat sun january february march april may june july august
  september october november december jan feb mar apr jun jul aug sep sept oct nov dec
`);
/** Any food comes in these only once it is cut up or made into something else. */
const CUT_UNITS = wordSet("slice cube wedge chunk strip sheet sachet envelope pouch");
/** The packs in which a food is sold as it grew. */
const LOOSE_PACKS = wordSet("pack bag box punnet basket");
/** Each form, then the other words for it. */
const SAME_FORM = new Map(
  "can tin tinned canned drained|slice sliced rasher|chopped diced dice cubed cube chunk|grated shredded|stale old|frozen freezer"
    .split("|")
    .map((row) => row.split(" "))
    .flatMap(([form = "", ...words]) => words.map((word) => [word, form] as const)),
);
/** Forms that serve unless the line has one of these words. */
const RULED_OUT_BY = new Map([
  ["small", ["large", "big"]],
  ["pitted", ["stone", "pit", "unpitted", "whole"]],
  ["ripe", ["underripe", "unripe", "firm", "green", "hard"]],
]);
const CUT_UP = wordSet("chopped slice grated wedge strip");
const REFUSAL = /\b(?:not|no|never|avoid|rather than|instead of|freshly|after)\b[^,;()]*/gi;

const asForm = (word: string): string => SAME_FORM.get(word) ?? word;

export const isCutUnit = (unit: string | undefined): boolean =>
  CUT_UNITS.has(findUnit(unit)?.name ?? "");

/** A jar of honey is honey, but a tin of corn is no cob, and a teaspoon of thyme may be dried. */
const unitForm = (name: string, unit: string | undefined): string[] => {
  const found = findUnit(unit);
  if (!found) return [];
  if (isCutUnit(unit)) return [found.name];
  const { food, traits } = describeName(name);
  if (!food || food.shelf === "spice" || traits.includes("canned")) return [];
  // "Dried oregano" and "passata" say it by name, where "chicken breast" does not.
  if (!isAnimal(food) && traits.length + food.wholes.length > 0) return [];
  if (found.name === "tsp") return isRaw(name) ? ["tsp"] : [];
  if (food.shelf === "herb" && found.name === "pot") return [];
  const isPacked = found.kind === "pack" && !LOOSE_PACKS.has(found.name);
  return isPacked && (isRaw(name) || food.shelf === "pulse") ? [found.name] : [];
};

/** All that an item's `normName` leaves out and that could make it unfit: "diced", "dishwasher". */
export const formHeld = (name: string, unit?: string, note = ""): string => {
  const noted = wordsOf(note).filter(
    (word) => !HARMLESS.has(word) && !/\d/.test(word) && !findUnit(word),
  );
  const named = wordsOf(name).filter(
    // The "chopped" of chopped tomatoes names the product, and stays in `normName`.
    (word) =>
      (FORMS.has(word) && !normName(name).includes(word)) ||
      RULED_OUT_BY.has(word) ||
      word === "old",
  );
  return [...new Set([...named, ...unitForm(name, unit), ...noted].map(asForm))].sort().join(" ");
};

/** The forms that a recipe's words ask for. "Not pre-grated" and "freshly grated" ask for none. */
export const formsAsked = (named: string, note = ""): string[] =>
  wordsOf(`${named} ${note.replace(REFUSAL, "")}`).map(asForm);

/** Whether the recipe itself asks for everything that is special about an item. */
export const isFit = (form: string, asked: readonly string[]): boolean =>
  form === "" ||
  form
    .split(" ")
    .every(
      (word) =>
        asked.includes(word) || RULED_OUT_BY.get(word)?.every((rival) => !asked.includes(rival)),
    );

/** Whether a form is one of being cut up, which suits a stew and not a roast. */
export const isCutUp = (form: string): boolean => form.split(" ").some((word) => CUT_UP.has(word));
