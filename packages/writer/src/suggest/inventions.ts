import { groundworkOf, withStandIns } from "@recipe-writer/core/bases";
import { isSameFood, planDish } from "@recipe-writer/core/choosing";
import {
  capitalised,
  findFoods,
  findWording,
  hasOnlyWords,
  isRaw,
  isStaple,
  keepsPromises,
  portionOf,
  wordsOf,
} from "@recipe-writer/core/foods";
import type { Suggestion } from "@recipe-writer/core/schemas";
import { ideaOf } from "./finish-card";
import type { CardsWanted } from "./prompt";

const MOST_NAMED = 3;

/** A model lends one dish the foods of another. A clause that the recipe would not bear out goes. */
export const withoutInventions = (card: Suggestion, wanted: CardsWanted): Suggestion => {
  const idea = ideaOf(card, wanted);
  const dish = idea ?? planDish({ ...card, inventory: [] }, wanted.rules);
  if ("isNear" in dish && !dish.isNear) return card;
  const foods = dish.foods.map(({ name }) => name.toLowerCase());
  const groundwork = groundworkOf(dish.base).map((name) => withStandIns(name, wanted.rules));
  const names = [card.title, ...foods, ...groundwork].map(wordsOf);
  const own = names.flat();
  const isTrue = (clause: string): boolean =>
    findFoods(clause).every(
      ({ name, food }) =>
        !(isRaw(name) || portionOf(food)) ||
        wordsOf(name).some((word) => own.includes(word)) ||
        foods.some((one) => isSameFood(one, name)),
    );
  const made = [...own, ...wordsOf(dish.base.steps)];
  // A step's "sauce" bears out "a sticky sauce", but only the list can bear out "peanut sauce" or "corn tortillas".
  const isMade = (clause: string): boolean =>
    findWording(clause, "promisedPart").every(({ text }) => hasOnlyWords(text, made)) &&
    findFoods(clause).every(
      ({ name }) => !name.includes(" ") || names.some((words) => hasOnlyWords(name, words)),
    );
  const recipe = [...foods, ...groundwork, dish.base.steps].join(". ");
  const clauses = card.description.replace(/\.$/, "").split(/, (?=(?:\w+ )?with )/);
  const said = clauses
    .filter((clause) => isTrue(clause) && keepsPromises(clause, recipe))
    .filter((clause) => !idea || isMade(clause))
    .join(", ");
  const telling = foods.filter((name) => !findFoods(name).some(({ food }) => isStaple(food)));
  const plain = `Made with ${(telling.length > 0 ? telling : groundwork).slice(-MOST_NAMED).join(", ")}`;
  return { ...card, description: `${capitalised(said || plain)}.` };
};
