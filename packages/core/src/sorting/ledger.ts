import type { IngredientFields } from "../schemas";
import type { Section, SortedRecipe, SortedStep } from "./sorted-recipe";

/** Words of the text, with the numbers of the lines that they came from. */
export type Sourced = { text: string; sources: number[] };

/** An aside, such as a time or a credit, is kept from a paste but is no summary by itself. */
export type Remark = Sourced & { isAside: boolean; isIntro: boolean };

/** The recipe so far. Its lists only ever grow at the end, so lines on screen never move. */
export type Ledger = {
  title?: string;
  /** An email's, which is the title where the text has no other. */
  subject?: Sourced;
  servings?: number;
  remarks: Remark[];
  ingredients: IngredientFields[];
  tools: string[];
  steps: SortedStep[];
  /** Each line of the text that has found a place, and how long its list then was. */
  placed: Map<number, Partial<Record<Section, number>>>;
};

export const emptyLedger = (): Ledger => ({
  remarks: [],
  ingredients: [],
  tools: [],
  steps: [],
  placed: new Map(),
});

/** Records that a line is in the recipe. One that is never recorded is shown as left out. */
export const place = (ledger: Ledger, line: Sourced | undefined, section?: Section): void => {
  for (const source of line?.sources ?? []) {
    ledger.placed.set(source, {
      ...ledger.placed.get(source),
      ...(section && { [section]: ledger[section].length }),
    });
  }
};

export const addRemark = (ledger: Ledger, { text, sources }: Sourced, isAside = false): void => {
  const isIntro = ledger.ingredients.length + ledger.steps.length === 0;
  ledger.remarks.push({ text, sources, isAside, isIntro });
};

export const inGroup = <Item extends object>(
  item: Item,
  group: string | undefined,
): Item & { group?: string } => (group ? { ...item, group } : item);

export const snapshot = (ledger: Ledger): SortedRecipe => {
  const summary = ledger.remarks.flatMap(({ text, isAside }) => (isAside ? [] : text)).join("\n");
  return {
    ...(ledger.title && { title: ledger.title }),
    ...(summary && { summary }),
    ...(ledger.servings && { servings: ledger.servings }),
    ingredients: [...ledger.ingredients],
    tools: [...ledger.tools],
    steps: [...ledger.steps],
  };
};
