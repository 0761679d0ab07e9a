import { findTools } from "@recipe-writer/core/foods";
import type { ListedLine, RecipeLines } from "@recipe-writer/core/sorting";
import { type ListRules, readList, type SeenLine, type VisibleList } from "./visible-lists";

const INGREDIENTS: ListRules = {
  anchors: (line) => line.shape === "measured" && line.namesFood,
  ends: ({ heading, shape, text }) =>
    (heading !== undefined && heading !== "ingredients") ||
    ((shape === "instruction" || shape === "sentence") && /[.!]$/.test(text)),
};

const STEPS: ListRules = {
  anchors: (line) => line.shape === "instruction" && !line.prominent,
  ends: ({ heading }) => heading !== undefined && heading !== "steps",
};

const TOOLS: ListRules = {
  anchors: ({ shape, text }) => shape !== "sentence" && findTools(text).length > 0,
  ends: (line) => line.heading !== undefined || line.prominent || line.text.length > 80,
};

const indexesWhere = (lines: SeenLine[], test: (line: SeenLine, at: number) => boolean): number[] =>
  lines.flatMap((line, index) => (test(line, index) ? [index] : []));

const lastWord = ({ text }: ListedLine): string | undefined => text.split(" ").at(-1);

/** A switch between cups and grams leaves both lists in the page, one after the other. */
const withoutSecondUnits = (lines: ListedLine[]): ListedLine[] => {
  const first = lines.slice(0, lines.length / 2);
  const second = lines.slice(first.length).map(lastWord);
  const repeated = first.length >= 3 && String(first.map(lastWord)) === String(second);
  return repeated ? first : lines;
};

const isMeasuredList = ({ lines }: VisibleList): boolean => {
  const measured = lines.filter(({ text }) => /^[\d¼-¾⅐-⅞]/.test(text)).length;
  return measured >= 2 && measured >= lines.length / 4;
};

/** Every list of ingredients on the page: those under a heading first, then those under none. */
export const ingredientLists = (lines: SeenLine[]): VisibleList[] => {
  const isItem = (line: SeenLine | undefined): boolean => !!line && INGREDIENTS.anchors(line);
  const headed = indexesWhere(lines, ({ heading }) => heading === "ingredients").map(
    (at) => at + 1,
  );
  const bare = indexesWhere(
    lines,
    (line, at) => isItem(line) && isItem(lines[at + 1]) && !isItem(lines[at - 1]),
  );
  return [...headed, ...bare]
    .map((start) => readList(lines, start, INGREDIENTS))
    .filter(isMeasuredList)
    .map((list) => ({ ...list, lines: withoutSecondUnits(list.lines) }));
};

/** The method is the first one after the ingredients, or the nearest above, or has no heading. */
const findSteps = (lines: SeenLine[], after: number): ListedLine[] => {
  const headed = indexesWhere(lines, ({ heading }) => heading === "steps").map((at) => at + 1);
  const starts = [
    ...headed.filter((at) => at >= after),
    ...headed.filter((at) => at < after).reverse(),
    after,
  ];
  const lists = starts.map((start) => readList(lines, start, STEPS).lines);
  const steps = lists.find((list) => list.length > 0) ?? [];
  // A sub-heading over every step is the method's own heading, in the site's words.
  const hasParts = steps.some(({ group }) => group !== steps[0]?.group);
  return hasParts ? steps : steps.map(({ text }) => ({ text }));
};

const findToolList = (lines: SeenLine[]): string[] =>
  indexesWhere(lines, ({ heading }) => heading === "tools")
    .map((at) => readList(lines.slice(0, at + 20), at + 1, TOOLS).lines.map(({ text }) => text))
    .findLast((tools) => tools.length > 0) ?? [];

/** The recipe as a reader of the page would find it. Any part of it may be missing. */
export const readVisibleRecipe = (lines: SeenLine[], list?: VisibleList): RecipeLines => {
  const above = lines.slice(0, list?.end);
  const heading = above.findLast(({ path }) => path.endsWith(" h1"));
  return {
    title: heading?.text,
    servings: above.findLast(({ servings }) => servings)?.servings,
    ingredients: list?.lines ?? [],
    tools: findToolList(lines),
    steps: list ? findSteps(lines, list.end) : [],
  };
};
