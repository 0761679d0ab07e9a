import { createSorter, type Section, type SortedRecipe } from "@recipe-writer/core/sorting";

export type SortedLines = {
  sorted: SortedRecipe;
  /** The section that the last line belongs to. */
  section?: Section;
  /** Each section's own lines, heading included. */
  texts: Partial<Record<Section, string>>;
};

type Sorter = ReturnType<typeof createSorter>;

/** `ended` is set once the sorter has been told that no line follows. */
type Run = { sorter: Sorter; lines: readonly string[]; result: SortedLines; ended?: SortedRecipe };

// The reducer, the screen and the device's sorter all ask about the same growing list.
let latest: Run | undefined;

const startRun = (): Run => {
  const sorter = createSorter();
  return { sorter, lines: [], result: { sorted: sorter.current(), texts: {} } };
};

const leadsTo = (run: Run, lines: readonly string[]): boolean =>
  run.lines.every((line, at) => line === lines[at]) &&
  (!run.ended || lines.length === run.lines.length);

const runOver = (lines: readonly string[]): Run => {
  const run = latest && leadsTo(latest, lines) ? latest : startRun();
  latest = run;
  if (lines.length === run.lines.length) return run;

  const { sorter } = run;
  const texts = { ...run.result.texts };
  for (const line of lines.slice(run.lines.length)) {
    sorter.push(`${line}\n`);
    const section = sorter.section();
    if (section) texts[section] = `${texts[section] ?? ""}${line}\n`;
  }
  run.lines = lines;
  run.result = { sorted: sorter.current(), section: sorter.section(), texts };
  return run;
};

/** The lines so far, sorted by the rules. Only those that are new since the last call are read. */
export const sortSoFar = (lines: readonly string[]): SortedLines => runOver(lines).result;

/** The same lines as a whole recipe, with whatever only the end can settle. */
export const sortWhole = (lines: readonly string[]): SortedRecipe => {
  const run = runOver(lines);
  run.ended ??= run.sorter.end();
  return run.ended;
};
