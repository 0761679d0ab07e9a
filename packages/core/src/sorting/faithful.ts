import { wordsOf } from "../foods";
import type { IngredientFields } from "../schemas";
import { canonicalUnit } from "../units";
import type { SortedRecipe } from "./sorted-recipe";
import { sortWhole } from "./sorter";

const JOINING_WORDS = /^(?:a|an|and|of|the)$/;

const sameWords = (ours: string, theirs: string): boolean => {
  const sorted = (text: string): string[] =>
    wordsOf(text)
      .filter((word) => !JOINING_WORDS.test(word))
      .sort();
  return String(sorted(ours)) === String(sorted(theirs));
};

const amountOf = ({ quantity, quantityMax, unit }: IngredientFields): string =>
  [quantity?.toFixed(2), quantityMax?.toFixed(2), unit && (canonicalUnit(unit) ?? unit)].join();

const sameIngredient = (ours: IngredientFields, theirs: IngredientFields | undefined): boolean =>
  theirs !== undefined &&
  amountOf(ours) === amountOf(theirs) &&
  wordsOf(theirs.name).some((word) => wordsOf(ours.name).includes(word)) &&
  sameWords(`${ours.name} ${ours.note ?? ""}`, `${theirs.name} ${theirs.note ?? ""}`);

/** Words and numbers in order. "1.5" and "1/5" differ, but a closing full stop does not count. */
const methodOf = ({ steps }: Pick<SortedRecipe, "steps">): string =>
  String(
    steps.flatMap(({ text }) => text.toLowerCase().match(/\p{L}+|\p{N}+(?:[.,/]\d+)?/gu) ?? []),
  );

/**
 * Whether a system model's sorting says just what the text says. It may part name from note, or
 * step from step, in its own way; it may not lose, add or reorder a line, or alter an amount.
 */
export const isFaithful = (text: string, sorted: SortedRecipe): boolean => {
  const written = sortWhole(text);
  return (
    written.ingredients.length === sorted.ingredients.length &&
    written.ingredients.every((item, at) => sameIngredient(item, sorted.ingredients[at])) &&
    sameWords(written.tools.join(" "), sorted.tools.join(" ")) &&
    methodOf(written) === methodOf(sorted) &&
    (sorted.servings === undefined || sorted.servings === written.servings)
  );
};
