import { diffArrays } from "diff";
import { formatIngredient } from "../lines";
import type { RecipeBody } from "../schemas";

export type DiffLine = { kind: "same" | "removed" | "added"; text: string };
export type DiffSection = { heading: string; lines: DiffLine[] };

const SECTIONS: Record<string, (body: RecipeBody) => string[]> = {
  Title: ({ title }) => [title],
  Summary: ({ summary }) => (summary ? [summary] : []),
  Servings: ({ servings }) => [`Serves ${servings}`],
  Ingredients: ({ ingredients }) => ingredients.map((line) => formatIngredient(line)),
  Tools: ({ tools }) => tools,
  Steps: ({ steps }) => steps.map(({ text }) => text),
};

/** Whether a cook would read the same words in both. Ids and links do not count. */
export const readsTheSame = (one: RecipeBody, other: RecipeBody): boolean =>
  Object.values(SECTIONS).every(
    (linesOf) => JSON.stringify(linesOf(one)) === JSON.stringify(linesOf(other)),
  );

/** The sections that differ, line by line. */
export const diffBodies = (before: RecipeBody, after: RecipeBody): DiffSection[] =>
  Object.entries(SECTIONS)
    .map(([heading, linesOf]) => ({
      heading,
      lines: diffArrays(linesOf(before), linesOf(after)).flatMap(({ added, removed, value }) =>
        value.map(
          (text): DiffLine => ({ kind: added ? "added" : removed ? "removed" : "same", text }),
        ),
      ),
    }))
    .filter(({ lines }) => lines.some(({ kind }) => kind !== "same"));
