import { readIngredientLine } from "../lines";
import { type Part, readServings } from "./headings";
import { holdsSeveral, splitIngredients, splitTools, toolName } from "./inline-list";
import { endsInList, readLead } from "./lead";
import { addRemark, inGroup, type Ledger, place, type Sourced } from "./ledger";
import { isChatter, isTool, type Line } from "./line";
import { createListReader, type ListReader } from "./list-reader";
import type { Section } from "./sorted-recipe";
import { createStepReader, type StepReader } from "./step-reader";

/** Sends each line to the part of the recipe that is open, and moves on where no heading does. */
export type Outline = {
  /** Undefined above the first heading. */
  part(): Part | undefined;
  open(part: Part, group?: Sourced): void;
  add(line: Line): void;
  standsApart(line: Line): boolean;
  finish(): void;
};

type State =
  | { part: undefined; lines: Line[] }
  | { part: "ingredients" | "tools"; reader: ListReader }
  | { part: "steps"; reader: StepReader }
  | { part: "notes" | "clutter" };

/** "Chill for an hour. Serves 8." */
const CLOSING_YIELD = /(?<=[.!] )(?:serves|feeds|makes|yields?)\b[^.]*\.?$/i;

export const createOutline = (ledger: Ledger): Outline => {
  let state: State = { part: undefined, lines: [] };

  const remark = (line: Line): void => {
    addRemark(ledger, line);
    ledger.servings ??= readServings(line.text);
  };

  const record = (section: Section, line: Sourced, group: Sourced | undefined): void => {
    place(ledger, line, section);
    place(ledger, group);
  };

  const ingredient = (line: Line, group?: Sourced): void => {
    const texts = holdsSeveral(line.text) ? splitIngredients(line.text) : [line.text];
    for (const fields of texts.flatMap((text) => readIngredientLine(text))) {
      ledger.ingredients.push(inGroup(fields, group?.text));
      record("ingredients", line, group);
    }
  };

  const tool = (line: Line): void => {
    for (const name of splitTools(line.text).map(toolName)) if (name) ledger.tools.push(name);
    place(ledger, line, "tools");
  };

  const step = (line: Sourced, group?: Sourced): void => {
    ledger.steps.push(inGroup({ text: line.text }, group?.text));
    record("steps", line, group);
    ledger.servings ??= readServings(CLOSING_YIELD.exec(line.text.slice(-40))?.[0] ?? "");
  };

  const enter = (part: Part, group?: Sourced): void => {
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
    const lead = readLead(lines, { title: ledger.title !== undefined, listFollows });
    const title = lead.title ?? (ledger.title === undefined ? ledger.subject : undefined);
    ledger.title ??= title?.text;
    place(ledger, title);
    for (const { line, describes } of lead.above) {
      if (line.text === ledger.title) place(ledger, line);
      else if (describes) remark(line);
      else if (isTool(line)) tool(line);
      else if (line.text) addRemark(ledger, line, true);
    }
    replay("ingredients", lead.rest);
  };

  const add = (line: Line): void => {
    if (state.part === undefined) {
      state.lines.push(line);
      if (endsInList(state.lines)) leaveLead(state.lines, false);
    } else if (state.part === "steps") state.reader.add(line);
    else if ("reader" in state) replay("steps", state.reader.add(line) ?? []);
    else if (ledger.steps.length === 0 && line.marker === "number") replay("steps", [line]);
    else if (state.part === "notes" && line.text && !isChatter(line)) remark(line);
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
