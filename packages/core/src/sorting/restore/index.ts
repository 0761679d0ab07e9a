import type { Line } from "../line";
import { pairAmounts, readStepNumbers } from "./amounts";
import { readFrontMatter } from "./front-matter";
import { withoutFurniture } from "./furniture";
import { splitLabelledLists } from "./labelled-lists";
import { splitRunOns } from "./run-ons";
import { readSideBySide } from "./side-by-side";
import { findSubheadings } from "./subheadings";
import { readTables } from "./tables";
import { unwrap } from "./wrapping";

const STAGES = [
  readFrontMatter,
  readSideBySide,
  readTables,
  splitRunOns,
  withoutFurniture,
  readStepNumbers,
  unwrap,
  pairAmounts,
  splitLabelledLists,
  findSubheadings,
];

/**
 * Undoes what copying did to a text, so that each line is one ingredient, step or heading again.
 * A line that needs nothing comes back as the same object.
 */
export const restoreLines = (lines: Line[]): Line[] =>
  STAGES.reduce((all, stage) => stage(all), lines);
