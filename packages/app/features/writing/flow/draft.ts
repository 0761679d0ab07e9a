import { createSorter, type Section, type SortedRecipe } from "@recipe-writer/core/sorting";

export type Draft = {
  sorted: SortedRecipe;
  /** The section that the last line belongs to. */
  section?: Section;
  /** Each section's own lines, heading included. */
  texts: Partial<Record<Section, string>>;
};

/** The lines so far, sorted by the rules. */
export const readDraft = (lines: string[]): Draft => {
  const sorter = createSorter();
  const texts: Draft["texts"] = {};
  for (const line of lines) {
    sorter.push(`${line}\n`);
    const section = sorter.section();
    if (section) texts[section] = `${texts[section] ?? ""}${line}\n`;
  }
  return { sorted: sorter.current(), section: sorter.section(), texts };
};
