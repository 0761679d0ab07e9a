import { alternativesOf, describeName, listedFood, normName } from "../foods";
import { purchaseName } from "../inventory";
import { type IngredientFields, LIMITS } from "../schemas";

export type Choice = { name: string; normName: string };

const AND = /,? (?:and|&) |, /i;
const OFFER =
  /(?:^|[,;(] ?)(?:or (?:you can |you could )?(?:use |try |substitute |sub )?|(?:can )?(?:substitute|sub) )(?:with )?([^,;()]+)/i;
const OFFERED_AMOUNT = /^(?:about )?[\d¼-¾]|^(?:an?|more|less|to|as|any) /i;
const CONDITION = / (?:if|for|instead|as|to|works?|will)\b.*/i;

/** A file from elsewhere may hold "salt and pepper" as one line. Each needs its own row. */
export const partsOf = (line: IngredientFields): IngredientFields[] => {
  if (!/ (?:and|&) /i.test(line.name) || listedFood(line.name)) return [line];
  const names = line.name.split(AND);
  return names.every(listedFood) ? names.map((name) => ({ ...line, name })) : [line];
};

/** The "pecans" of "(or pecans)". "Or more to taste" and "or grated" offer no other food. */
const offerIn = (note: string): string | undefined => {
  const [found = "", written = ""] = OFFER.exec(note) ?? [];
  const offer = written.replace(CONDITION, "").trim();
  if (!offer || OFFERED_AMOUNT.test(offer)) return undefined;
  const { food, foodKey } = describeName(offer);
  return food || (foodKey && found.startsWith("(")) ? offer : undefined;
};

/** Everything that the line accepts. */
export const choicesOf = (line: Omit<IngredientFields, "scalable">): Choice[] => {
  const offer = line.note && offerIn(line.note);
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
