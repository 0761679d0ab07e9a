import { findTools } from "@recipe-writer/core/foods";
import type { ListedLine, RecipeLines } from "@recipe-writer/core/sorting";
import { findUnit, measureAtStart } from "@recipe-writer/core/units";
import { type ListRules, REACH, readList, type SeenLine, type VisibleList } from "./visible-lists";

const MOST_LISTS = 40;
const MOST_NOTES = 20;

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

const NAMES_UNITS = /^(?:us|uk|metric|imperial|cups|grams)\b/i;

const isMetric = ({ text }: ListedLine): boolean =>
  findUnit(measureAtStart(text)?.unit)?.system === "metric";

/**
 * Whether a list is another in other units. A crumble may have the very foods of its pastry, but
 * then it has the same units too, or a heading of its own.
 */
const isInOtherUnits = (first: ListedLine[], second: ListedLine[]): boolean => {
  const [ours, theirs] = [first[0]?.group, second[0]?.group];
  const isOtherPart =
    ![ours, first.at(-1)?.group, undefined].includes(theirs) && !NAMES_UNITS.test(theirs ?? "");
  const areAlike = String(first.map(lastWord)) === String(second.map(lastWord));
  return (
    areAlike &&
    !isOtherPart &&
    first.some((line, at) => isMetric(line) !== isMetric(second[at] ?? line))
  );
};

/** A switch between cups and grams leaves both lists in the page, one after the other. */
const withoutSecondUnits = (lines: ListedLine[]): ListedLine[] => {
  const first = lines.slice(0, lines.length / 2);
  return first.length >= 2 && isInOtherUnits(first, lines.slice(first.length)) ? first : lines;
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

const NO_STEPS: VisibleList = { lines: [], start: 0, end: 0, path: "" };

/** The method is the first one after the ingredients, or the nearest above, or has no heading. */
const findSteps = (lines: SeenLine[], after: number): VisibleList => {
  const headed = indexesWhere(lines, ({ heading }) => heading === "steps").map((at) => at + 1);
  const starts = [
    ...headed.filter((at) => at >= after),
    ...headed.filter((at) => at < after).reverse(),
    after,
  ];
  return (
    starts.map((start) => readList(lines, start, STEPS)).find((list) => list.lines.length > 0) ??
    NO_STEPS
  );
};

const textOf = (lines: ListedLine[]): string => lines.map(({ text }) => text).join();

/** The list, and those of the dish's other parts, which follow closely and are laid out alike. */
const findParts = (
  lines: SeenLine[],
  lists: VisibleList[],
): { listed: ListedLine[]; methods: VisibleList[] } => {
  const [first] = lists;
  if (!first) return { listed: [], methods: [] };
  const listed = [...first.lines];
  const methods = [findSteps(lines, first.end)];
  let last = first;
  for (const list of [...lists]
    .sort((one, other) => one.start - other.start)
    .slice(0, MOST_LISTS)) {
    const method = methods.at(-1) ?? NO_STEPS;
    const from =
      method.start <= list.start ? Math.max(last.end, Math.min(method.end, list.start)) : last.end;
    const between = lines.slice(from, list.start);
    const follows =
      list.start >= last.end && between.length <= REACH / 2 && list.path === first.path;
    const isAnother = between.some(({ heading }) => heading === "clutter" || heading === "notes");
    const isRepeat =
      textOf(listed).includes(textOf(list.lines)) || isInOtherUnits(listed, list.lines);
    if (!follows || isAnother || isRepeat) continue;
    const group = between.findLast(({ prominent, heading }) => prominent && !heading)?.text;
    listed.push(...list.lines.map((line) => ({ ...line, group: line.group ?? group })));
    const next = findSteps(lines, list.end);
    if (next.start >= Math.max(list.end, method.end)) methods.push(next);
    last = list;
  }
  return { listed, methods };
};

/** A sub-heading over every step is the method's own heading, in the site's words. */
const stepsOf = (methods: VisibleList[]): ListedLine[] => {
  const steps = methods.flatMap(({ lines }) => lines);
  return steps.some(({ group }) => group !== steps[0]?.group)
    ? steps
    : steps.map(({ text }) => ({ text }));
};

/** The sentences under a "Notes" that closes the method. */
const findNotes = (lines: SeenLine[], after: number): string[] => {
  const heading = lines.slice(after, after + REACH).findIndex((line) => line.heading === "notes");
  const below = heading < 0 ? [] : lines.slice(after + heading + 1, after + heading + MOST_NOTES);
  const end = below.findIndex(
    (line) => line.heading || line.prominent || !/[.!)]$/.test(line.text),
  );
  return (end < 0 ? below : below.slice(0, end)).map(({ text }) => text);
};

const findToolList = (lines: SeenLine[]): string[] =>
  indexesWhere(lines, ({ heading }) => heading === "tools")
    .map((at) => readList(lines.slice(0, at + 20), at + 1, TOOLS).lines.map(({ text }) => text))
    .findLast((tools) => tools.length > 0) ?? [];

/** The recipe as a reader of the page would find it. Any part of it may be missing. */
export const readVisibleRecipe = (lines: SeenLine[], lists: VisibleList[]): RecipeLines => {
  const { listed, methods } = findParts(lines, lists);
  const above = lines.slice(0, lists[0]?.end);
  const heading = above.findLast(({ path }) => path.endsWith(" h1"));
  return {
    title: heading?.text,
    summary: findNotes(lines, methods.at(-1)?.end ?? lines.length).join("\n"),
    servings: above.findLast(({ servings }) => servings)?.servings,
    ingredients: listed,
    tools: findToolList(lines),
    steps: stepsOf(methods),
  };
};
