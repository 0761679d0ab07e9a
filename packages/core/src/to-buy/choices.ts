import { alternativesOf, describeName, isOtherState, normName } from "../foods";
import { purchaseName } from "../inventory";
import { readIngredientLine } from "../lines";
import { type IngredientFields, LIMITS } from "../schemas";
import { partsOf } from "./parts";

export type Choice = { name: string; normName: string };

const OFFER =
  /(?:^|[,;(] ?)(?:or (?:you can |you could )?(?:use |try |substitute |sub )?|(?:can )?(?:substitute|sub) )(?:with )?([^,;()]+)/i;
const CONDITION =
  /(?:^| )(?:if|for|instead|as|to|works?|will|more|less|half|both|none|similar)\b.*/i;

/** The "pecans" of "(or 50 g pecans)". "Or more to taste" and "or grated" offer no other food. */
const offerIn = (name: string, note: string): string | undefined => {
  const [found = "", written = ""] = OFFER.exec(note) ?? [];
  const [only, ...others] = readIngredientLine(written.replace(CONDITION, "")).flatMap(partsOf);
  // Milk alone is not "milk plus 1 tbsp vinegar".
  if (!only || others.length > 0) return undefined;
  const offer = only.name;
  if (isOtherState(offer)) return `${offer} ${name.replace(/^fresh /i, "")}`;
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
