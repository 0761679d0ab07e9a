// Sorting for text that a person brings, of which nothing may be lost unseen.
import { readIngredientLine } from "../lines";
import { LINE_BREAK, readMarks, tidySpacing } from "../markup";
import { LIMITS } from "../schemas";
import { inGroup, type Ledger, place, type Remark } from "./ledger";
import { hasWords } from "./read-line";
import type { Section, SortedRecipe } from "./sorted-recipe";
import { recipeIn, sortWhole } from "./sorter";

/** `after` is how many lines of each list stood above it in the text. */
export type LeftOutLine = { text: string; after: Record<Section, number> };

export type SortedPaste = { recipe: SortedRecipe; leftOut: LeftOutLine[] };

export type PutBack = { line: LeftOutLine; into: Section | "summary" };

const SUMMARY_CHARS = LIMITS.stepChars;
/** A summary that had to be cut still has room for a line or two to be put back. */
const CUT_SUMMARY_CHARS = SUMMARY_CHARS - 1_000;
const SHORTEST_PART_CHARS = 200;

const lengthOf = (remarks: Remark[]): number =>
  remarks.reduce((sum, { text }) => sum + text.length + 1, 0);

/** How much of each remark the summary holds. Notes are served first, so it is the story that is cut. */
const fitRemarks = (remarks: Remark[]): Map<Remark, number> => {
  let room = lengthOf(remarks) > SUMMARY_CHARS ? CUT_SUMMARY_CHARS : SUMMARY_CHARS;
  const kept = new Map<Remark, number>();
  for (const remark of [...remarks].sort((a, b) => Number(a.isIntro) - Number(b.isIntro))) {
    const fits = remark.text.length < room;
    const part =
      room < SHORTEST_PART_CHARS ? 0 : Math.max(0, remark.text.lastIndexOf(" ", room - 1));
    kept.set(remark, fits ? remark.text.length : part);
    room = fits ? room - remark.text.length - 1 : 0;
  }
  return kept;
};

/** What was cut from the summary, by the line that it began on. */
const settleSummary = (ledger: Ledger): { summary: string; cut: Map<number, string> } => {
  const kept = fitRemarks(ledger.remarks);
  const cut = new Map<number, string>();
  const inOrder = [...ledger.remarks].sort((a, b) => (a.sources[0] ?? 0) - (b.sources[0] ?? 0));
  const parts = inOrder.map((remark) => {
    const [source = 0] = remark.sources;
    const rest = remark.text.slice(kept.get(remark)).trim();
    if (rest) cut.set(source, `${cut.get(source) ?? ""} ${rest}`.trim());
    place(ledger, remark);
    return remark.text.slice(0, kept.get(remark));
  });
  return { summary: parts.filter(Boolean).join("\n"), cut };
};

/** Every line of the text that has words is either in the recipe or among those left out. */
export const sortPaste = (text: string): SortedPaste => {
  const ledger = sortWhole(text);
  const { summary, cut } = settleSummary(ledger);
  let after = { ingredients: 0, tools: 0, steps: 0 };
  const leftOut = text.split(LINE_BREAK).flatMap((raw, source): LeftOutLine[] => {
    const placed = ledger.placed.get(source);
    after = { ...after, ...placed };
    const line = {
      text: placed ? (cut.get(source) ?? "") : readMarks(raw).text || tidySpacing(raw),
      after,
    };
    return hasWords(line) ? [line] : [];
  });
  return { recipe: { ...recipeIn(ledger), summary: summary || undefined }, leftOut };
};

/** The recipe with these lines back where they stood. */
export const putBack = ({ recipe, leftOut }: SortedPaste, chosen: PutBack[]): SortedRecipe => {
  const [ingredients, tools, steps] = [
    [...recipe.ingredients],
    [...recipe.tools],
    [...recipe.steps],
  ];
  const notes: string[] = [];
  // From the last to the first, so that one does not move the place of the next.
  const lastFirst = [...chosen].sort((a, b) => leftOut.indexOf(b.line) - leftOut.indexOf(a.line));
  for (const { line, into } of lastFirst) {
    const { text, after } = line;
    if (into === "summary") notes.unshift(text);
    else if (into === "tools") tools.splice(after.tools, 0, text);
    else if (into === "steps")
      steps.splice(after.steps, 0, inGroup({ text }, steps[after.steps - 1]?.group));
    else {
      const read = readIngredientLine(text);
      const lines = read.length > 0 ? read : [{ name: text, scalable: false }];
      const group = ingredients[after.ingredients - 1]?.group;
      ingredients.splice(after.ingredients, 0, ...lines.map((fields) => inGroup(fields, group)));
    }
  }
  const summary = [recipe.summary, ...notes].filter(Boolean).join("\n") || undefined;
  return { ...recipe, summary, ingredients, tools, steps };
};
