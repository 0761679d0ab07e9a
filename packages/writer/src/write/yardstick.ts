import { isSameFood } from "@recipe-writer/core/choosing";
import { findFoods, readVerb, stageOf, wordsOf } from "@recipe-writer/core/foods";
import { readIngredientLine } from "@recipe-writer/core/lines";
import { createLinker } from "@recipe-writer/core/links";
import type { Brief } from "./brief";
import type { Entry } from "./read-entries";
import { bodyOfSheet, type Sheet } from "./sheet";

/** So many lines of the outline, word for word, shows that the model is following it. */
const COPIED_LINES = 3;

const unwrittenLines = ({ outline }: Brief, { ingredients }: Sheet): string[] => {
  const withoutNote = (text: string): string =>
    JSON.stringify(
      readIngredientLine(text).map(({ quantity, unit, name }) => [quantity, unit, name]),
    );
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

/** A model may change an amount by up to this factor, as a wish for less sugar would have it. */
const LEEWAY = 2;

/** The outline's line, if a model that has copied it so far slips: 450 g of pasta, and then of oil. */
const ingredientMeant = (brief: Brief, sheet: Sheet, text: string): string | undefined => {
  const [meant = "", ...later] = unwrittenLines(brief, sheet);
  const copied = brief.outline.length - later.length - 1;
  if (copied === 0 || copied !== sheet.ingredients.length) return undefined;
  const [[given], [due]] = [readIngredientLine(text), readIngredientLine(meant)];
  if (!given || !due?.quantity || !isSameFood(given.name, due.name)) return undefined;
  const factor = (given.quantity ?? 0) / due.quantity;
  return given.unit !== due.unit || factor > LEEWAY || factor < 1 / LEEWAY ? meant : undefined;
};

export const firstWordOf = (text: string): string => text.split(/[ ,]/)[0] ?? "";

/** Whether each of these steps opens as the method's does. A model that goes its own way is let. */
export const followsMethod = ({ method }: Brief, steps: { text: string }[]): boolean =>
  method.length > 0 &&
  steps.every(({ text }, at) => firstWordOf(text) === firstWordOf(method[at] ?? ""));

const stagesIn = (text: string): string[] =>
  wordsOf(text).flatMap((word) => {
    const { verb, form } = readVerb(word) ?? {};
    return (verb && form === "base" && stageOf(verb)) || [];
  });

const figuresIn = (text: string): string[] => text.match(/\d+/g) ?? [];

const lacksAny = (given: string[], due: string[]): boolean =>
  due.some((one) => !given.includes(one));

const changesFigure = ({ plan }: Brief, text: string, meant: string): boolean =>
  lacksAny(figuresIn(text), figuresIn(meant)) ||
  lacksAny(figuresIn(`${meant} ${plan.tip ?? ""}`), figuresIn(text));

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

/** The method's step, if a model that is following it loses a stage, or changes a figure or a food. */
const stepMeant = (brief: Brief, sheet: Sheet, text: string): string | undefined => {
  const meant = brief.method[sheet.steps.length];
  if (!meant || !followsMethod(brief, [...sheet.steps, { text }]) || !followsOutline(brief, sheet))
    return undefined;
  const strays =
    lacksAny(stagesIn(text), stagesIn(meant)) ||
    changesFigure(brief, text, meant) ||
    movesFood(brief, sheet, text, meant);
  return strays ? meant : undefined;
};

/** What a line should have been, if it strays from the fitted base. */
export const lineMeant = (
  brief: Brief,
  sheet: Sheet,
  { section, text }: Entry,
): string | undefined =>
  section === "tools"
    ? undefined
    : (section === "steps" ? stepMeant : ingredientMeant)(brief, sheet, text);
