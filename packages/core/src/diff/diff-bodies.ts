import { diffArrays } from "diff";
import { formatIngredient } from "../lines";
import { stepAtServings } from "../scaling";
import type { RecipeBody, UnitSystem } from "../schemas";
import { showTemperatures } from "../units";

export type DiffLine = { kind: "same" | "removed" | "added"; text: string };
export type DiffSection = { heading: string; lines: DiffLine[] };

type LinesOf = (body: RecipeBody, units?: UnitSystem) => string[];

/** A sub-heading is a line of its own, above the first line of its group. */
const withHeadings = <Line extends { group?: string }>(
  lines: Line[],
  textOf: (line: Line) => string,
): string[] =>
  lines.flatMap((line, place) =>
    line.group && line.group !== lines[place - 1]?.group
      ? [`${line.group}:`, textOf(line)]
      : [textOf(line)],
  );

const SECTIONS: Record<string, LinesOf> = {
  Title: ({ title }) => [title],
  Summary: ({ summary }) => (summary ? [summary] : []),
  Servings: ({ servings }) => [`Serves ${servings}`],
  Ingredients: ({ ingredients }, units) =>
    withHeadings(ingredients, (line) => formatIngredient(line, units)),
  Tools: ({ tools }) => tools,
  Steps: (body, units) =>
    withHeadings(body.steps, (step) => {
      const { text } = stepAtServings(step, body);
      return units ? showTemperatures(text, units) : text;
    }),
};

/** Whether a cook would read the same words in both. Ids and links do not count. */
export const readsTheSame = (one: RecipeBody, other: RecipeBody): boolean =>
  Object.values(SECTIONS).every(
    (linesOf) => JSON.stringify(linesOf(one)) === JSON.stringify(linesOf(other)),
  );

/**
 * The sections that differ, line by line. Lines are compared as they are written and shown in
 * `units`, so that rounding hides no change.
 */
export const diffBodies = (
  before: RecipeBody,
  after: RecipeBody,
  units?: UnitSystem,
): DiffSection[] =>
  Object.entries(SECTIONS)
    .map(([heading, linesOf]) => {
      const pairsOf = (body: RecipeBody): { written: string; text: string }[] => {
        const shown = linesOf(body, units);
        return linesOf(body).map((written, place) => ({ written, text: shown[place] ?? written }));
      };
      const changes = diffArrays(pairsOf(before), pairsOf(after), {
        comparator: (one, other) => one.written === other.written,
      });
      const lines = changes.flatMap(({ added, removed, value }) =>
        value.map(
          ({ text }): DiffLine => ({ text, kind: added ? "added" : removed ? "removed" : "same" }),
        ),
      );
      return { heading, lines };
    })
    .filter(({ lines }) => lines.some(({ kind }) => kind !== "same"));
