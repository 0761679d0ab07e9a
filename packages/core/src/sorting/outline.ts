import { readIngredientLine } from "../lines";
import { type Draft, inGroup } from "./draft";
import type { Part } from "./headings";
import { holdsSeveral, splitIngredients, splitTools, toolName } from "./inline-list";
import { endsInList, readLead } from "./lead";
import { isChatter, type Line } from "./line";
import { createListReader, type ListReader } from "./list-reader";
import { createStepReader, type StepReader } from "./step-reader";

/** Sends each line to the part of the recipe that is open, and moves on where no heading does. */
export type Outline = {
  /** Undefined above the first heading. */
  part(): Part | undefined;
  open(part: Part, group?: string): void;
  add(line: Line): void;
  standsApart(line: Line): boolean;
  finish(): void;
};

type State =
  | { part: undefined; lines: Line[] }
  | { part: "ingredients" | "tools"; reader: ListReader }
  | { part: "steps"; reader: StepReader }
  | { part: "notes" | "clutter" };

export const createOutline = (draft: Draft): Outline => {
  let state: State = { part: undefined, lines: [] };

  const remark = (text: string): void => {
    draft.remarks.push(text);
  };

  const ingredient = (text: string, group?: string): void => {
    const lines = holdsSeveral(text) ? splitIngredients(text) : [text];
    for (const fields of lines.flatMap((line) => readIngredientLine(line))) {
      draft.ingredients.push(inGroup(fields, group));
    }
  };

  const tool = (text: string): void => {
    for (const name of splitTools(text).map(toolName)) if (name) draft.tools.push(name);
  };

  const step = (text: string, group?: string): void => {
    draft.steps.push(inGroup({ text }, group));
  };

  const enter = (part: Part, group?: string): void => {
    if (part === "steps") {
      state = { part, reader: createStepReader({ step, ingredient, remark }, group) };
    } else if (part === "ingredients" || part === "tools") {
      const item = part === "tools" ? tool : ingredient;
      state = { part, reader: createListReader({ item, remark }, group) };
    } else state = { part };
  };

  const replay = (part: Part, lines: Line[]): void => {
    if (lines.length === 0) return;
    enter(part);
    for (const line of lines) add(line);
  };

  const leaveLead = (lines: Line[], listFollows: boolean): void => {
    const lead = readLead(lines, { title: draft.title !== undefined, listFollows });
    draft.title ??= lead.title;
    for (const text of lead.remarks) remark(text);
    replay("ingredients", lead.rest);
  };

  const add = (line: Line): void => {
    if (state.part === undefined) {
      state.lines.push(line);
      if (endsInList(state.lines)) leaveLead(state.lines, false);
    } else if (state.part === "steps") state.reader.add(line);
    else if ("reader" in state) replay("steps", state.reader.add(line) ?? []);
    else if (draft.steps.length === 0 && line.marker === "number") replay("steps", [line]);
    else if (state.part === "notes" && line.text && !isChatter(line.text)) remark(line.text);
  };

  return {
    part: () => state.part,
    open: (part, group) => {
      if (state.part === undefined) leaveLead(state.lines, part !== "steps");
      const methodIsOver = part === "notes" || part === "clutter";
      if (state.part === "ingredients" && methodIsOver) replay("steps", state.reader.finish());
      if ("reader" in state) state.reader.close();
      enter(part, group);
    },
    add,
    standsApart: (line) => state.part !== "steps" || state.reader.standsApart(line),
    finish: () => {
      if (state.part === undefined) leaveLead(state.lines, false);
      if ("reader" in state && state.part !== "steps") replay("steps", state.reader.finish());
      if (state.part === "steps") state.reader.close();
    },
  };
};
