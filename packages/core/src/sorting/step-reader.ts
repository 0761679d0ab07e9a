import type { Sourced } from "./ledger";
import {
  asLabel,
  countWords,
  endsSentence,
  isChatter,
  isShortEnoughToHead,
  type Line,
  namesFood,
} from "./line";
import { isAssistantTalk, withoutOffer } from "./talk";

export type StepReader = {
  add(line: Line): void;
  close(): void;
  /** Whether the line is laid out unlike the steps before it, and so is no part of them. */
  standsApart(line: Line): boolean;
};

type StepOutput = {
  step(line: Sourced, group: Sourced | undefined): void;
  ingredient(line: Line, group: Sourced | undefined): void;
  remark(line: Line): void;
};

const isUnfinished = ({ text }: Line): boolean => !endsSentence(text);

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

/** Reads the method. A line with no full stop waits for the next, which it may head. */
export const createStepReader = (output: StepOutput, openingGroup?: Sourced): StepReader => {
  let group = openingGroup;
  let open: Line | undefined;
  let last: Line | undefined;
  let spaced = false;
  /** Whether two steps have stood with no gap between them, so that a gap means something. */
  let isCloseSet = false;
  /** Unmarked lines after a gap in the list: more steps if the list goes on, or else a sign-off. */
  const trailing: Line[] = [];
  /** After a sub-heading, a part of the dish may list its own ingredients. */
  let atGroupStart = false;

  const write = (line: Line): void => {
    output.step({ ...line, text: withoutOffer(line.text) }, group);
    atGroupStart = false;
  };

  const writeOpen = (): void => {
    if (open) write(open);
    open = undefined;
  };

  const startGroup = (label: Line): void => {
    group = asLabel(label);
    atGroupStart = true;
  };

  const standsApart = (line: Line): boolean =>
    last !== undefined &&
    !line.marker &&
    (last.marker !== undefined || line.prominent || (line.afterBlank && !spaced));

  const place = (line: Line): void => {
    if (open && heads(open, line)) startGroup(open);
    else writeOpen();
    open = undefined;
    if (line.shape === "label") startGroup(line);
    else if (atGroupStart && isIngredient(line)) output.ingredient(line, group);
    else if (isUnfinished(line)) open = line;
    else write(line);
  };

  const releaseTrailing = (): Line[] => trailing.splice(0);

  return {
    add: (line) => {
      if (isAssistantTalk(line.text) || (standsApart(line) && isChatter(line))) return;
      const offList =
        (last?.marker || isCloseSet) && !line.marker && (line.afterBlank || trailing.length > 0);
      if (offList && line.shape !== "label") {
        trailing.push(line);
        return;
      }
      for (const earlier of releaseTrailing()) place(earlier);
      place(line);
      if (line.shape === "label") return;
      isCloseSet ||= last !== undefined && !line.afterBlank;
      spaced = last !== undefined && line.afterBlank;
      last = line;
    },
    close: () => {
      const lines = releaseTrailing().filter(
        ({ text }) => !/^enjoy\b/i.test(text) || countWords(text) >= 8,
      );
      const end = lines.findLastIndex(({ shape }) => shape === "instruction") + 1;
      for (const line of lines.slice(0, end)) place(line);
      writeOpen();
      for (const line of lines.slice(end)) output.remark(line);
    },
    standsApart,
  };
};
