import { remember } from "../remember";
import { emptyDraft, snapshot } from "./draft";
import { createLineRouter } from "./line-router";
import { createOutline } from "./outline";
import { ingredientsInProse } from "./prose";
import type { Section, SortedRecipe } from "./sorted-recipe";

export type Sorter = {
  /** Takes the next piece of text, cut anywhere. */
  push(chunk: string): void;
  /** What is settled so far. Later text only adds to the end of each list. */
  current(): SortedRecipe;
  /** The section being read, once there is one. */
  section(): Section | undefined;
  /** Settles the rest. */
  end(): SortedRecipe;
};

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Sorts the lines that are there, and reads nothing into them. */
export const createListSorter = (): Sorter => {
  const draft = emptyDraft();
  const outline = createOutline(draft);
  const takeLine = createLineRouter(draft, outline);
  let partialLine = "";
  let endedInReturn = false;
  let section: Section | undefined;

  const take = (line: string): void => {
    takeLine(line);
    const part = outline.part();
    if (part !== "notes" && part !== "clutter") section = part;
  };

  return {
    push: (chunk) => {
      if (chunk === "") return;
      // A chunk may end between the two halves of a Windows line break.
      const text = endedInReturn && chunk.startsWith("\n") ? chunk.slice(1) : chunk;
      endedInReturn = chunk.endsWith("\r");
      const [first = "", ...later] = text.split(LINE_BREAK);
      partialLine += first;
      for (const line of later) {
        take(partialLine);
        partialLine = line;
      }
    },
    current: () => snapshot(draft),
    section: () => section,
    end: () => {
      take(partialLine);
      partialLine = "";
      outline.finish();
      return snapshot(draft);
    },
  };
};

export const createSorter = (): Sorter => {
  const sorter = createListSorter();
  return {
    ...sorter,
    end: () => {
      const sorted = sorter.end();
      const listed = sorted.ingredients.length > 0;
      return listed ? sorted : { ...sorted, ingredients: ingredientsInProse(sorted.steps) };
    },
  };
};

/** A finished text is sorted to be checked, to be compared with its mended form and to be saved. */
export const sortText = remember(1, (text): SortedRecipe => {
  const sorter = createSorter();
  sorter.push(text);
  return sorter.end();
});
