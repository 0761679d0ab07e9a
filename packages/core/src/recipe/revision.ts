import { diffBodies } from "../diff";
import { bodyOf, type Recipe, type RecipeBody, type Revision } from "../schemas";
import { markOf } from "../tested";
import type { Editable } from "./outline";

const SHOWN_CHARS = 60;

export const quote = (text: string): string => {
  const letters = [...text];
  return `“${letters.length > SHOWN_CHARS ? `${letters.slice(0, SHOWN_CHARS).join("")}…` : text}”`;
};

/** One line for the history: the change itself when it is small, else where it fell. */
const summariseRevision = (before: RecipeBody, after: RecipeBody): string => {
  const sections = diffBodies(before, after);
  const lines = sections.flatMap((section) => section.lines);
  const [removed, ...moreRemoved] = lines.filter(({ kind }) => kind === "removed");
  const [added, ...moreAdded] = lines.filter(({ kind }) => kind === "added");

  if (moreRemoved.length + moreAdded.length === 0) {
    if (removed && added) return `Changed ${quote(removed.text)} to ${quote(added.text)}`;
    if (removed) return `Removed ${quote(removed.text)}`;
    if (added) return `Added ${quote(added.text)}`;
  }
  // Rounding can hide a difference at these servings.
  const parts = sections.map(({ heading }) => heading.toLowerCase()).join(", ") || "amounts";
  return `Changed the ${parts}`;
};

/** Takes only the words of `after`, so that no reply can bring a mark or a history. */
export const withRevision = (
  recipe: Recipe,
  after: Editable,
  revision: Omit<Revision, "at">,
  now: Date,
): Recipe => ({
  ...recipe,
  ...markOf(recipe),
  ...bodyOf(after),
  emptyHeadings: after.emptyHeadings,
  revisions: [...recipe.revisions, { at: now.toISOString(), ...revision }],
});

/** Replaces the whole text. */
export const revise = (recipe: Recipe, body: Editable, request: string, now: Date): Recipe =>
  withRevision(recipe, body, { request, summary: summariseRevision(recipe, body) }, now);
