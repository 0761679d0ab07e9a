import { LINE_BREAK } from "../markup";
import { remember } from "../remember";
import { emptyLedger, type Ledger, snapshot } from "./ledger";
import type { Line } from "./line";
import { createLineRouter } from "./line-router";
import { createOutline } from "./outline";
import { ingredientsInProse } from "./prose";
import { createLineReader } from "./read-line";
import { restoreLines } from "./restore";
import type { Section, SortedRecipe } from "./sorted-recipe";

export type Sorter = {
  /** Takes the next piece of text, cut anywhere. */
  push(chunk: string): void;
  /** What is settled so far. Later text only adds to the end of each list. */
  current(): SortedRecipe;
  /** The section being read, once there is one. */
  section(): Section | undefined;
  /** Settles the rest. Text whose lines had to be restored, as a table's do, is sorted afresh. */
  end(): SortedRecipe;
};

type LineSorter = { ledger: Ledger; take(line: Line): Section | undefined; finish(): Ledger };

const createLineSorter = (): LineSorter => {
  const ledger = emptyLedger();
  const outline = createOutline(ledger);
  const route = createLineRouter(ledger, outline);
  return {
    ledger,
    take: (line) => {
      route(line);
      const part = outline.part();
      return part === "notes" || part === "clutter" ? undefined : part;
    },
    finish: () => {
      outline.finish();
      return ledger;
    },
  };
};

const sortLines = (lines: Line[]): Ledger => {
  const sorter = createLineSorter();
  for (const line of lines) sorter.take(line);
  return sorter.finish();
};

/** Sorts the lines that are there, and reads nothing into them. */
export const sortWhole = (text: string): Ledger => {
  const read = createLineReader();
  return sortLines(restoreLines(text.split(LINE_BREAK).flatMap((raw) => read(raw) ?? [])));
};

/** A recipe with no list has its ingredients in its steps. */
export const recipeIn = (ledger: Ledger): SortedRecipe => {
  const sorted = snapshot(ledger);
  const isListed = sorted.ingredients.length > 0;
  return isListed ? sorted : { ...sorted, ingredients: ingredientsInProse(sorted.steps) };
};

export const createSorter = (): Sorter => {
  const read = createLineReader();
  const sorter = createLineSorter();
  const lines: Line[] = [];
  let partialLine = "";
  let endedInReturn = false;
  let section: Section | undefined;

  const take = (raw: string): void => {
    const line = read(raw);
    if (!line) return;
    lines.push(line);
    section = sorter.take(line) ?? section;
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
    current: () => snapshot(sorter.ledger),
    section: () => section,
    end: () => {
      take(partialLine);
      partialLine = "";
      const restored = restoreLines(lines);
      const isSame =
        restored.length === lines.length && restored.every((line, at) => line === lines[at]);
      return recipeIn(isSame ? sorter.finish() : sortLines(restored));
    },
  };
};

/** A finished text is sorted to be checked, to be compared with its mended form and to be saved. */
export const sortText = remember(1, (text): SortedRecipe => recipeIn(sortWhole(text)));
