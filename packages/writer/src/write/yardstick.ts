import { findFoods, readVerb, stageOf, wordsOf } from "@recipe-writer/core/foods";
import { readIngredientLine } from "@recipe-writer/core/lines";
import { createLinker } from "@recipe-writer/core/links";
import type { Brief } from "./brief";
import { bodyOfSheet, type Sheet } from "./sheet";

/** So many lines of the outline, word for word, shows that the model is following it. */
const COPIED_LINES = 3;

const unwrittenLines = ({ outline }: Brief, { ingredients }: Sheet): string[] => {
  const withoutNote = (text: string): string => wordsOf(text.split(",")[0] ?? "").join();
  const written = ingredients.map(({ text }) => withoutNote(text));
  return outline.filter((text) => !written.includes(withoutNote(text)));
};

const followsOutline = (brief: Brief, sheet: Sheet): boolean => {
  const copied = brief.outline.length - unwrittenLines(brief, sheet).length;
  return copied > 0 && copied >= Math.min(COPIED_LINES, brief.outline.length);
};

/** A model that follows the outline may lose a line of it, such as a stew's tomatoes. */
export const lostLines = (
  brief: Brief,
  sheet: Sheet,
  isListed: (food: string) => boolean,
): string[] =>
  followsOutline(brief, sheet) && sheet.ingredients.length < brief.outline.length
    ? unwrittenLines(brief, sheet).filter((text) =>
        readIngredientLine(text).every(({ name }) => !isListed(name)),
      )
    : [];

export const firstWordOf = (text: string): string => text.split(/[ ,]/)[0] ?? "";

/** Whether each of these steps opens as the method's does. A model that goes its own way is let. */
export const followsMethod = ({ method }: Brief, steps: { text: string }[]): boolean =>
  method.length > 0 &&
  steps.every(({ text }, at) => firstWordOf(text) === firstWordOf(method[at] ?? ""));

/** What a step says to do, for how long and how hot. */
const ordersIn = (text: string): string[] => [
  ...(text.match(/\d+/g) ?? []),
  ...wordsOf(text).flatMap((word) => {
    const { verb, form } = readVerb(word) ?? {};
    return (verb && form === "base" && stageOf(verb)) || [];
  }),
];

const losesOrder = (text: string, meant: string): boolean => {
  const [given, due] = [ordersIn(text), ordersIn(meant)];
  return due.some((order) => !given.includes(order));
};

/** A food that the method has no place for may go wherever the model puts it. */
const movesFood = (brief: Brief, sheet: Sheet, text: string, meant: string): boolean => {
  const { usedBy, meaning } = createLinker(bodyOfSheet(sheet, brief.title).ingredients);
  const method = brief.method.join(" ");
  const [used, due, placed] = [usedBy({ text }), usedBy({ text: meant }), usedBy({ text: method })];
  const known = wordsOf(`${brief.title} ${method} ${brief.plan.tip ?? ""}`);
  const isInvented = (food: { name: string }): boolean =>
    meaning(food).length === 0 && !wordsOf(food.name).some((word) => known.includes(word));
  // A step that takes no food may say what it is cooking.
  const isOutOfTurn =
    due.length > 0 && used.some((one) => placed.includes(one) && !due.includes(one));
  return due.some((one) => !used.includes(one)) || isOutOfTurn || findFoods(text).some(isInvented);
};

/** The method's step, if a model that is following it has lost a stage of it, or lost or moved a food. */
export const stepMeant = (brief: Brief, sheet: Sheet, text: string): string | undefined => {
  const meant = brief.method[sheet.steps.length];
  if (!meant || !followsMethod(brief, [...sheet.steps, { text }]) || !followsOutline(brief, sheet))
    return undefined;
  return losesOrder(text, meant) || movesFood(brief, sheet, text, meant) ? meant : undefined;
};
