import { LIMITS } from "../schemas";
import {
  countWords,
  endsSentence,
  isAssistantTalk,
  isChatter,
  isShortEnoughToHead,
  type Line,
  labelText,
  namesFood,
} from "./line";

export type StepReader = {
  add(line: Line): void;
  close(): void;
  /** Whether the line is laid out unlike the steps before it, and so is no part of them. */
  standsApart(line: Line): boolean;
};

type StepOutput = {
  step(text: string, group: string | undefined): void;
  ingredient(text: string, group: string | undefined): void;
  remark(text: string): void;
};

const SHORTEST_WRAPPED_CHARS = 40;

const isUnfinished = ({ text }: Line): boolean => !endsSentence(text);

/** Text from a PDF or an email breaks in mid-sentence. */
const continues = (open: Line, line: Line): boolean =>
  !line.marker &&
  !line.afterBlank &&
  line.shape !== "label" &&
  open.text.length < LIMITS.stepChars &&
  (open.marker !== undefined || open.text.length >= SHORTEST_WRAPPED_CHARS) &&
  /^\P{Ll}/u.test(open.text) &&
  /^[\p{Ll}\d(]/u.test(line.text);

/** "Shaping", above a full sentence. "Preheat oven to 180" is a step. */
const heads = (open: Line, line: Line): boolean =>
  !open.marker &&
  isShortEnoughToHead(open.text) &&
  !/^[^(]*[\d,]/.test(open.text) &&
  (line.marker !== undefined || (endsSentence(line.text) && countWords(line.text) >= 8));

const isIngredient = (line: Line): boolean =>
  line.shape === "measured" &&
  line.marker !== "number" &&
  isUnfinished(line) &&
  countWords(line.text) <= 10 &&
  namesFood(line.text);

/** Reads the method. A line with no full stop waits for the next, which may finish it. */
export const createStepReader = (output: StepOutput, openingGroup?: string): StepReader => {
  let group = openingGroup;
  let open: Line | undefined;
  let last: Line | undefined;
  let spaced = false;
  /** Unmarked lines after a marked list: more steps if the list goes on, or else a sign-off. */
  const trailing: Line[] = [];
  /** After a sub-heading, a part of the dish may list its own ingredients. */
  let atGroupStart = false;

  const write = (line: Line): void => {
    output.step(line.text, group);
    atGroupStart = false;
  };

  const writeOpen = (): void => {
    if (open) write(open);
    open = undefined;
  };

  const startGroup = (label: Line): void => {
    group = labelText(label);
    atGroupStart = true;
  };

  const standsApart = (line: Line): boolean =>
    last !== undefined &&
    !line.marker &&
    (last.marker !== undefined || line.prominent || (line.afterBlank && !spaced));

  const place = (line: Line): void => {
    if (open && heads(open, line) && !continues(open, line)) startGroup(open);
    else writeOpen();
    open = undefined;
    if (line.shape === "label") startGroup(line);
    else if (atGroupStart && isIngredient(line)) output.ingredient(line.text, group);
    else if (isUnfinished(line)) open = line;
    else write(line);
  };

  const releaseTrailing = (): Line[] => trailing.splice(0);

  return {
    add: (line) => {
      if (isAssistantTalk(line.text) || (standsApart(line) && isChatter(line.text))) return;
      if (open && trailing.length === 0 && continues(open, line)) {
        open = { ...open, text: `${open.text} ${line.text}` };
        if (endsSentence(line.text)) writeOpen();
        return;
      }
      const offList = last?.marker && !line.marker && (line.afterBlank || trailing.length > 0);
      if (offList && line.shape !== "label") {
        trailing.push(line);
        return;
      }
      for (const earlier of releaseTrailing()) place(earlier);
      place(line);
      if (line.shape === "label") return;
      spaced = last !== undefined && line.afterBlank;
      last = line;
    },
    close: () => {
      writeOpen();
      for (const line of releaseTrailing()) {
        if (/^enjoy\b/i.test(line.text)) continue;
        if (line.shape === "instruction") write(line);
        else output.remark(line.text);
      }
    },
    standsApart,
  };
};
