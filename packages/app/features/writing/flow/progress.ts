import { z } from "zod";
import type { SortedLines } from "./sorted-lines";

const stageSchema = z.enum(["starting", "ingredients", "tools", "steps", "saving", "saved"]);
export const progressSchema = z.object({ stage: stageSchema, percent: z.int() });

export type Stage = z.infer<typeof stageSchema>;
export type Progress = z.infer<typeof progressSchema>;

export const STAGE_WORDS: Record<Stage, string> = {
  starting: "Getting started",
  ingredients: "Writing the ingredients",
  tools: "Writing the tools",
  steps: "Writing the steps",
  saving: "Saving",
  saved: "Saved",
};

export const STARTING: Progress = { stage: "starting", percent: 0 };
export const SAVING: Progress = { stage: "saving", percent: 96 };
export const SAVED: Progress = { stage: "saved", percent: 100 };

/** Each section's share follows its share of a recipe's words, and so of the time. */
const SECTIONS = {
  ingredients: { from: 3, to: 35, usualLines: 9 },
  tools: { from: 35, to: 42, usualLines: 3 },
  steps: { from: 42, to: 95, usualLines: 7 },
};

/** A section's length is unknown until it ends, so each line covers part of what is left. */
export const progressOf = ({ sorted, section }: SortedLines): Progress => {
  if (!section) return STARTING;
  const { from, to, usualLines } = SECTIONS[section];
  const share = 1 - 0.2 ** (sorted[section].length / usualLines);
  return { stage: section, percent: Math.round(from + (to - from) * share) };
};

export const isPast = (stage: Stage, other: Stage): boolean =>
  stageSchema.options.indexOf(stage) > stageSchema.options.indexOf(other);

/** Progress never goes back, whatever a repair or a restart does to the lines. */
export const furthest = (a: Progress, b: Progress): Progress => ({
  stage: isPast(b.stage, a.stage) ? b.stage : a.stage,
  percent: Math.max(a.percent, b.percent),
});
