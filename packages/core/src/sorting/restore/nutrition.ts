import type { Line } from "../line";
import { isOnlyAmount } from "./join";

const ENERGY = /\b(?:calories|k?cals?|energy|nutrition\w*)\b|\dkcal/i;
const NUTRIENTS =
  "macros|calories|kcals?|energy|(?:total )?carb(?:ohydrate)?s?|protein|cholesterol|sodium|potassium|calcium|saturates|(?:total|(?:poly|mono)?(?:un)?saturated|trans) fat|(?:dietary )?fib(?:re|er)|vitamin [a-k]";
/** These are also things to cook with, and count only beside the others. */
const DOUBTFUL = "(?:total )?(?:fat|sugars?)|salt|iron|serving";
const FIGURE = String.raw`[<~]?\d+(?:[.,]\d+)?(?![.,]?\d) ?(?:kcal|cal|kj|[mµ]?g|iu|%)?`;
const MORE = String.raw`(?: ?[,|;(/•·\d].*| (?:per|each|${NUTRIENTS}|${DOUBTFUL})\b.*)?`;
const LONGEST_CHARS = 400;

/** "Protein", "Protein: 4 g | Fat: 9 g" or "4 g protein", but not "Protein: 200 g tofu". */
const lineOf = (names: string): RegExp =>
  new RegExp(
    `^(?:(?:per serving|serving):? [^|]{0,20}?\\|? ?)?(?:(?:${names})(?::? ?${FIGURE}${MORE})?|${FIGURE} ?(?:${names})${MORE})$`,
    "i",
  );
const IS_NUTRIENT = lineOf(NUTRIENTS);
const MAY_BE_NUTRIENT = lineOf(DOUBTFUL);

/** The lines of a table of nutrition, which spreads from each one that can be nothing else. */
export const nutritionIn = (lines: Line[]): Line[] => {
  if (!lines.some(({ text }) => ENERGY.test(text))) return [];
  let isOpen = false;
  return lines.flatMap((line, at) => {
    const { text } = line;
    const wasOpen = isOpen;
    const anchors = text.length <= LONGEST_CHARS && IS_NUTRIENT.test(text);
    isOpen =
      anchors ||
      (wasOpen &&
        !line.afterBlank &&
        text.length <= LONGEST_CHARS &&
        (MAY_BE_NUTRIENT.test(text) || isOnlyAmount(text)));
    // "320", then "Calories"
    const before = lines[at - 1];
    const isItsFigure = anchors && !/\d/.test(text) && before && /^\d{3,4}$/.test(before.text);
    return isItsFigure ? [before, line] : isOpen ? line : [];
  });
};
