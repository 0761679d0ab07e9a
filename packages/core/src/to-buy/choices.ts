import { alternativesOf, describeName, isOnlyTraits, listedFood, normName } from "../foods";
import { purchaseName } from "../inventory";
import { readIngredientLine } from "../lines";
import { type IngredientFields, LIMITS } from "../schemas";

export type Choice = { name: string; normName: string };

const AND = /,? (?:and|&) |, /i;
const OFFER =
  /(?:^|[,;(] ?)(?:or (?:you can |you could )?(?:use |try |substitute |sub )?|(?:can )?(?:substitute|sub) )(?:with )?([^,;()]+)/i;
const CONDITION =
  /(?:^| )(?:if|for|instead|as|to|works?|will|more|less|half|both|none|similar)\b.*/i;
const OTHER_STATE = /^(?:dried|frozen|canned|tinned|ground)$/i;

const isPlainWord = (name: string): boolean => !name.includes(" ") && !isOnlyTraits(name);

/** A file from elsewhere may hold "salt and pepper" as one line. Each needs its own row. */
export const partsOf = (line: IngredientFields): IngredientFields[] => {
  if (!/ (?:and|&) /i.test(line.name) || listedFood(line.name)) return [line];
  const names = line.name.split(AND);
  const areFoods =
    names.some(listedFood) && names.every((name) => listedFood(name) || isPlainWord(name));
  return areFoods ? names.map((name) => ({ ...line, name })) : [line];
};

/** The "pecans" of "(or 50 g pecans)". "Or more to taste" and "or grated" offer no other food. */
const offerIn = (name: string, note: string): string | undefined => {
  const [found = "", written = ""] = OFFER.exec(note) ?? [];
  const offer = readIngredientLine(written.replace(CONDITION, ""))[0]?.name;
  if (!offer) return undefined;
  if (OTHER_STATE.test(offer)) return `${offer} ${name.replace(/^fresh /i, "")}`;
  const { food, foodKey } = describeName(offer);
  const isUnlistedFood = found.startsWith("(") && foodKey !== "" && !/\d/.test(written);
  return food || isUnlistedFood ? offer : undefined;
};

/** Everything that the line accepts. */
export const choicesOf = (line: Omit<IngredientFields, "scalable">): Choice[] => {
  const offer = line.note && OFFER.test(line.note) ? offerIn(line.name, line.note) : undefined;
  return alternativesOf(line.name, offer).map((written) => {
    const name = purchaseName({ ...line, name: written }).slice(0, LIMITS.nameChars);
    return { name, normName: normName(name) };
  });
};

/** The recipe's own wording where it has the "or", and otherwise what one buys. */
export const labelOf = (name: string, choices: Choice[]): string =>
  choices.length > 1 && choices.length === alternativesOf(name).length
    ? name
    : choices.map((choice) => choice.name).join(" or ");
