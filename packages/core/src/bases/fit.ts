import { findFoods, findTools, hasOnlyWords, wordsOf } from "../foods";
import { formatIngredient, readIngredientLine } from "../lines";
import type { IngredientFields } from "../schemas";
import type { Base } from "./base";
import { linesOf, namesOwnFood, stepsOf } from "./groundwork";

const JOINS_A_LIST = /^(?:,|,? and) $/;
/** A sentence that later ones lean on. */
const LEADS_ON = /\b(?:then|it|them)\b/;

const nameOn = (line: string): string => readIngredientLine(line)[0]?.name ?? line;

/** A base's line for a food, by any of the words of its name. */
export const lineFor = (base: Base, food: string): string | undefined =>
  linesOf(base).find((line) => namesOwnFood({ own: [food] }, line.split(", ")[0] ?? ""));

/** A food as a step names it. */
type Named = { name: string; start: number; end: number };

/** The lists of a base's foods in a text: "the onion, garlic and fennel". */
const listsIn = (text: string, base: Base): Named[][] => {
  const known = new Set(linesOf(base).flatMap((line) => wordsOf(nameOn(line))));
  const lists: Named[][] = [];
  for (const { 0: word, index: start } of text.matchAll(/\p{L}+/gu)) {
    if (!known.has(wordsOf(word).join(""))) continue;
    const named = { name: word, start, end: start + word.length };
    const last = lists.at(-1)?.at(-1);
    const gap = text.slice(last?.end, start);
    if (last && gap === " ") Object.assign(last, { name: `${last.name} ${word}`, end: named.end });
    else if (last && JOINS_A_LIST.test(gap)) lists.at(-1)?.push(named);
    else if (gap.endsWith("the ")) lists.push([named]);
  }
  return lists;
};

/** Steps say "the flour" of the list's plain flour, but "the sauce" is not its soy sauce. */
const means = ({ name }: Named, line: string): boolean =>
  name !== "sauce" && hasOnlyWords(name, wordsOf(nameOn(line)));

/** Of the lines that a step may mean, "the cream" is the double cream before the cream cheese. */
const meansAnother = (mention: Named, line: string, base: Base): boolean => {
  const isItsNoun = (one: string): boolean =>
    means(mention, one) && wordsOf(nameOn(one)).at(-1) === wordsOf(mention.name).at(-1);
  return !isItsNoun(line) && linesOf(base).some(isItsNoun);
};

const TIMED = /\b\d+ (?:minute|hour)/;

/** Whether the step that first takes a line goes on to cook it. */
export const isHeated = (base: Base, line: string): boolean =>
  stepsOf(base).flatMap((step) =>
    listsIn(step, base)
      .flat()
      .filter((food) => means(food, line))
      .map(({ end }) => TIMED.test(step.slice(end))),
  )[0] ?? false;

const inProse = (names: string[]): string =>
  [names.slice(0, -1).join(", "), ...names.slice(-1)].filter(Boolean).join(" and ");

const relisted = (text: string, list: Named[], names: string[]): string =>
  text.slice(0, list[0]?.start) + inProse(names) + text.slice(list.at(-1)?.end);

const sentenceWithout = (base: Base, sentence: string, line: string): string => {
  const list = listsIn(sentence, base).find((foods) => foods.some((food) => means(food, line)));
  if (!list) return sentence;
  const kept = list.filter((food) => !means(food, line)).map(({ name }) => name);
  if (kept.length > 0) return relisted(sentence, list, kept);
  const isOnlyAboutIt = findFoods(sentence).length + findTools(sentence).length === 1;
  return isOnlyAboutIt && !LEADS_ON.test(sentence) ? "" : sentence;
};

/** A base without one of its foods. None, if its steps cannot do without it. */
export const without = (base: Base, food: string): Base | undefined => {
  const line = lineFor(base, food);
  if (!line) return base;
  const steps = stepsOf(base)
    .map((step) =>
      step
        .split(/(?<=\.) /)
        .map((sentence) => sentenceWithout(base, sentence, line))
        .filter(Boolean)
        .join(" "),
    )
    .filter(Boolean)
    .join("\n");
  const isStillUsed = listsIn(steps, base).some((foods) => foods.some((one) => means(one, line)));
  if (isStillUsed || (base.own.includes(food) && namesOwnFood({ own: [food] }, steps)))
    return undefined;
  return {
    ...base,
    own: base.own.filter((own) => lineFor(base, own) !== line),
    ingredients: linesOf(base)
      .filter((other) => other !== line)
      .join("; "),
    steps,
  };
};

/** A base with another food on one of its lines, and in that line's amount unless it brings its own. */
export const swapped = (base: Base, line: string, food: IngredientFields): Base => {
  const [old] = readIngredientLine(line);
  const { name, quantity } = food;
  const text = formatIngredient(quantity === undefined && old ? { ...old, name } : food);
  const steps = listsIn(base.steps, base)
    .flat()
    .filter((mention) => means(mention, line) && !means(mention, name))
    .filter((mention) => !meansAnother(mention, line, base))
    .reduceRight(
      (rest, { start, end }) => rest.slice(0, start) + name + rest.slice(end),
      base.steps,
    );
  return {
    ...base,
    ingredients: linesOf(base)
      .map((other) => (other === line ? text : other))
      .join("; "),
    steps,
  };
};

/** Foods that a base has no line for, by the line that they go in beside. Those under none go on top. */
export type Extras = Map<string | undefined, string[]>;

/** A base whose steps have a place for each of these. */
export const withPlacesFor = (base: Base, extras: Extras): Base => {
  const lists = listsIn(base.steps, base);
  const foodsAt = (list: Named[] | undefined): string[] =>
    [...extras]
      .filter(
        ([line]) => lists.find((foods) => foods.some((one) => line && means(one, line))) === list,
      )
      .flatMap(([, foods]) => foods);
  const steps = lists.reduceRight((text, list) => {
    const added = foodsAt(list);
    return added.length > 0
      ? relisted(text, list, [...list.map(({ name }) => name), ...added])
      : text;
  }, base.steps);
  const toppings = foodsAt(undefined);
  return {
    ...base,
    steps: toppings.length > 0 ? `${steps} Scatter with the ${inProse(toppings)}.` : steps,
  };
};
