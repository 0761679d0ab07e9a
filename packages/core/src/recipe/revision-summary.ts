import { diffBodies } from "../diff";
import type { RecipeBody } from "../schemas";

const SHOWN_CHARS = 60;

const quote = (text: string): string => {
  const letters = [...text];
  return `“${letters.length > SHOWN_CHARS ? `${letters.slice(0, SHOWN_CHARS).join("")}…` : text}”`;
};

/** One line for the history: the change itself when it is small, else where it fell. */
export const summariseRevision = (before: RecipeBody, after: RecipeBody): string => {
  const sections = diffBodies(before, after);
  const lines = sections.flatMap((section) => section.lines);
  const [removed, ...moreRemoved] = lines.filter(({ kind }) => kind === "removed");
  const [added, ...moreAdded] = lines.filter(({ kind }) => kind === "added");

  if (moreRemoved.length + moreAdded.length === 0) {
    if (removed && added) return `Changed ${quote(removed.text)} to ${quote(added.text)}`;
    if (removed) return `Removed ${quote(removed.text)}`;
    if (added) return `Added ${quote(added.text)}`;
  }
  return `Changed the ${sections.map(({ heading }) => heading.toLowerCase()).join(", ")}`;
};
