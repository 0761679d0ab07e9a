import { describeName, isOfItself, isOnlyTraits, kinKeys, listedFood, SOLD_WITH } from "../foods";
import { readIngredientLine } from "../lines";
import type { IngredientFields } from "../schemas";

const AND = /,? (?:and|&) |, /i;
const AMOUNT = String.raw`(?=about |an? |half |[\d¼-¾⅐-⅞])`;
const AS_SOLD = `(?:${[...SOLD_WITH].join("|")})`;
/** What may bring in a further food. It does only if a food's name follows. */
const JOIN = new RegExp(
  [
    String.raw`\b(?:and|with) ${AMOUNT}`,
    String.raw`\b(?!${AS_SOLD} )(?:[a-z]{2,20}ed|beaten|spread|left) (?:[a-z]{1,20} ){0,4}?(?:with|in|over) `,
    String.raw`\b(?:mixed|stirred|whisked|folded) into `,
    String.raw`\bin (?=\S{1,7} ?(?:t[a-z]*sp[a-z]*|ml|cups?) )`,
    String.raw`\bplus |\+ |(?:^|[,;] )(?:and|&) |\band (?=[a-z ]{1,30} (?:for|to) )`,
    String.raw`(?:^|[,;] )(?=\d+ ?[a-z])|(?:^|; )(?=[a-z ,]{1,60} (?:and|&) )`,
  ].join("|"),
  "gi",
);
/** What follows one of these is a choice, an example or a recipe, and not needed as well. */
const NOT_NEEDED =
  /\b(?:or|use|substitute|such as|like|e\.g|made|make|mix|mixture|combination|cut)\b/i;
const MOST_JOINS = 8;

const isPlainWord = (name: string): boolean => !name.includes(" ") && !isOnlyTraits(name);

/** A file from elsewhere may hold "salt and pepper" as one line. */
const splitName = (line: IngredientFields): IngredientFields[] => {
  if (!/ (?:and|&) /i.test(line.name) || listedFood(line.name)) return [line];
  const names = line.name.split(AND);
  const areFoods =
    names.some(listedFood) && names.every((name) => listedFood(name) || isPlainWord(name));
  return areFoods ? names.map((name) => ({ ...line, name })) : [line];
};

/** The yolk of "2 eggs plus 1 yolk" is only more egg, and "herbs, dill and mint" names its kinds. */
const isOtherFood = (line: IngredientFields, other: IngredientFields): boolean => {
  const [own, described] = [describeName(line.name), describeName(other.name)];
  if (!described.food || described.food.shelf === "tool" || isOfItself(other.name)) return false;
  if (kinKeys(described).has(own.foodKey) || /\bfrom\b|cent /i.test(other.name)) return false;
  if (other.quantity !== undefined) return true;
  return isOnlyTraits(described.traits.join(" ")) && !kinKeys(own).has(described.foodKey);
};

/** The milk of "1 egg, beaten with 1 tbsp milk" leaves the note and becomes a line. */
const splitAtJoin = (line: IngredientFields, room: number): IngredientFields[] => {
  const { note = "" } = line;
  const own = note.split(NOT_NEEDED, 1)[0] ?? "";
  for (const { 0: join, index } of [...own.matchAll(JOIN)].slice(0, room)) {
    const others = readIngredientLine(note.slice(index + join.length).replace(/^([^(]*)\)/, "$1"));
    if (others[0] && isOtherFood(line, others[0])) {
      return [
        { ...line, note: note.slice(0, index) },
        ...others.flatMap((other) => splitAtJoin(other, room - 1)),
      ];
    }
  }
  return [line];
};

/** Each food that a line needs, since each must have its own row. */
export const partsOf = (line: IngredientFields): IngredientFields[] =>
  splitAtJoin(line, MOST_JOINS).flatMap(splitName);
