import { cooks, isWord, type Tag, tagSentence, tagsOf } from "../foods";
import { statedMinutes } from "./stated-minutes";

type Timed = { ingredients: readonly unknown[]; steps: readonly { text: string }[] };

/** Work that recipes leave untimed: getting a food ready, and a step with or without heat. */
const UNSTATED_MINUTES = { ingredient: 1, step: 1, cookingStep: 4 };

const isCooking = (step: readonly Tag[]): boolean =>
  tagsOf(step, "verb").some(({ verb, form }) => form === "base" && cooks(verb));

/** "Meanwhile, boil the pasta", "While it bakes…". */
const runsAlongside = (step: readonly Tag[]): boolean =>
  step.slice(0, 3).some((tag) => isWord(tag, "meanwhile", "meantime")) || isWord(step[0], "while");

/**
 * Roughly how long a recipe takes from start to table. Undefined where any figure would be a
 * guess: it has no steps, or it cooks and gives no time at all.
 */
export const totalMinutes = ({ ingredients, steps }: Timed): number | undefined => {
  const read = steps
    .map(({ text }) => tagSentence(text))
    .map((tags) => ({ tags, stated: statedMinutes(tags) }));
  const isUntimed = read.every(({ stated }) => stated === 0);
  if (read.length === 0 || (isUntimed && read.some(({ tags }) => isCooking(tags)))) {
    return undefined;
  }

  let total = ingredients.length * UNSTATED_MINUTES.ingredient;
  let spare = 0;
  for (const { tags, stated } of read) {
    const minutes = stated || UNSTATED_MINUTES[isCooking(tags) ? "cookingStep" : "step"];
    const hidden = runsAlongside(tags) ? Math.min(spare, minutes) : 0;
    total += minutes - hidden;
    spare = hidden > 0 ? spare - hidden : minutes;
  }
  return Math.ceil(total);
};
