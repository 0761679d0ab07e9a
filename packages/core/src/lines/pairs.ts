import { findUnit, measureAtStart } from "../units";
import { atStart, type Draft } from "./draft";
import { ADJECTIVE } from "./words";

const AND = /,? (?:and|&) |, /i;
const SEASONING = /\b(?:salt(?: flakes)?|pepper)$/i;
const DESCRIBES = atStart(`(?:${ADJECTIVE} ?){1,4}$`);
const FOR_THE_TABLE = /\b(?:to serve|for serving|garnish)/i;
const ONE_FOOD =
  /\b(?:mac(?:aroni)?|half|bread|oil|salt|cookies|peas) (?:and|&) (?:cheese|half|butter|vinegar|cream|carrots)/i;

/**
 * The two names in "salt and pepper". An "and" far more often sits inside one name ("sweet and sour
 * sauce"), so only seasonings, things to serve with, and "1 tsp each" are taken apart.
 */
export const splitNames = (draft: Draft, isEach: boolean): [string, string] | undefined => {
  const join = AND.exec(draft.rest);
  if (!join || ONE_FOOD.test(draft.rest)) return undefined;
  const first = draft.rest.slice(0, join.index);
  const second = draft.rest.slice(join.index + join[0].length);
  if (!first || !second || DESCRIBES.test(first)) return undefined;
  const isLoose = draft.quantity === undefined;
  const seasonings = [first, second].filter((name) => SEASONING.test(name)).length;
  const isPair =
    isEach ||
    seasonings === 2 ||
    (isLoose && (seasonings === 1 || FOR_THE_TABLE.test(draft.after.join())));
  return isPair ? [first, second] : undefined;
};

/** The second half of "½ tsp salt and ¼ tsp pepper", which is a line of its own. */
export const secondLine = ({ after }: Draft): string | undefined => {
  const text = /^and (.+)/i.exec(after.at(-1) ?? "")?.[1] ?? "";
  const measure = measureAtStart(text);
  const isLine =
    findUnit(measure?.unit) && /^ (?!for |to |more )\p{L}/u.test(text.slice(measure?.text.length));
  return isLine ? text : undefined;
};
