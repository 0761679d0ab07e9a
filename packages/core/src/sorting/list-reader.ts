import { findFoods } from "../foods";
import type { Sourced } from "./ledger";
import {
  asLabel,
  countWords,
  endsSentence,
  isChatter,
  isProse,
  type Line,
  namesFood,
  opensWithFood,
  soundsLikeAction,
} from "./line";
import { isAssistantTalk } from "./talk";

export type ListReader = {
  /** Returns the lines that open the method, once it is clear that the list is over. */
  add(line: Line): Line[] | undefined;
  /** A heading follows, so nothing that was held back is a step. */
  close(): void;
  /** The text is over. Returns the lines that were the method after all. */
  finish(): Line[];
};

type ListOutput = {
  item(line: Line, group: Sourced | undefined): void;
  remark(line: Line): void;
};

/** "Rosemary, a few sprigs, or more if you like it." */
const isFoodWithNote = (text: string): boolean =>
  findFoods(text).some(
    ({ start, end }) => start === 0 && /^(?:,| \()/.test(text.slice(end, end + 2)),
  );

const IS_SAID =
  /\b(?:I|we|you|it|this|these|they|is|are|was|were|can|will|would|should|must|do|don['’]t|works?|makes?|gives?|needs?|keeps?|goes|has|have)\b/i;

/** "Any firm white fish works here." has a verb, which an item lacks until its note. */
const isSaid = (text: string): boolean => IS_SAID.test(text.split(/[(,:]| [-–—] /)[0] ?? "");

const isItem = ({ shape, text }: Line): boolean => {
  if (shape === "instruction")
    return !endsSentence(text) && (opensWithFood(text) || /^serve with /i.test(text));
  if (shape === "sentence") return !isSaid(text) && (!endsSentence(text) || opensWithFood(text));
  return shape !== "label" && !(endsSentence(text) && isSaid(text));
};

const opensMethod = ({ shape, text }: Line): boolean => {
  if (shape === "sentence")
    return !isFoodWithNote(text) && (endsSentence(text) || !opensWithFood(text));
  if (shape === "phrase") return soundsLikeAction(text) || (endsSentence(text) && !namesFood(text));
  return true;
};

/**
 * Reads ingredients or tools. A line that may be a sub-heading, a remark or the first step is held
 * back until a later one settles it.
 */
export const createListReader = (output: ListOutput, openingGroup?: Sourced): ListReader => {
  let group = openingGroup;
  let held: Line[] = [];
  let instructions = 0;
  let last: Line | undefined;

  /** After a close list with no full stops, "Eggs in a bowl, quick whisk." needs no verb to be a step. */
  const opensParagraph = (line: Line | undefined): boolean =>
    line?.afterBlank === true &&
    !line.marker &&
    endsSentence(line.text) &&
    countWords(line.text) >= 4 &&
    last !== undefined &&
    !last.afterBlank &&
    !endsSentence(last.text);

  const release = (): Line[] => {
    const lines = held;
    held = [];
    instructions = 0;
    return lines;
  };

  const list = (lines: Line[], next?: Line): void => {
    lines.forEach((line, index) => {
      const following = lines[index + 1] ?? next;
      const headsBullets =
        line.shape === "phrase" && !line.marker && following?.marker === "bullet";
      if (line.shape === "label" || headsBullets) group = asLabel(line);
      else if (isItem(line) || line.marker) output.item(line, group);
      else output.remark(line);
    });
  };

  const finish = (): Line[] => {
    const lines = release();
    const first = lines.findIndex((line) => opensMethod(line) || opensParagraph(line));
    list(first < 0 ? lines : lines.slice(0, first));
    return first < 0 ? [] : lines.slice(first);
  };

  const isSurelyItem = (line: Line): boolean => {
    if (line.shape === "measured") return true;
    if (line.shape === "label") return false;
    const inStep = line.marker !== undefined && line.marker === (last ?? line).marker;
    if (isProse(line))
      return inStep && line.marker === "bullet" && isItem(line) && !line.afterBlank;
    if (opensParagraph(line) || (opensParagraph(held[0]) && endsSentence(line.text))) return false;
    if (opensMethod(line) || instructions > 0 || !isItem(line)) return false;
    // Steps in another language hold no verb that we know, but they do end in full stops.
    const sentences = held.slice(-3).filter(({ text }) => endsSentence(text)).length;
    if (sentences >= (countWords(line.text) >= 5 ? 1 : 2) && !namesFood(line.text)) return false;
    // An unmarked phrase may head a bulleted list.
    return inStep || (last !== undefined && !last.marker && !line.marker);
  };

  return {
    add: (line) => {
      // Once the method may have begun, its own reader tells a sign-off from a step.
      const mayBeStep =
        held.slice(-1).some(isProse) && !isAssistantTalk(line.text) && !line.afterBlank;
      if (isChatter(line) && !mayBeStep) return undefined;
      const startsNumbering =
        line.marker === "number" && last !== undefined && last.marker !== "number";
      if (line.namesStep || (startsNumbering && line.shape !== "measured")) {
        // The method starts here, so a last item with a full stop is still an item.
        const isStillList = held.every(
          (each) => each.shape !== "label" && isItem(each) && !each.afterBlank,
        );
        if (isStillList && instructions === 0) list(release());
        return [...finish(), line];
      }
      if (isSurelyItem(line)) {
        list(release(), line);
        output.item(line, group);
        last = line;
        return undefined;
      }
      held.push(line);
      if (line.shape === "instruction") instructions += 1;
      // One instruction may be a remark, and "To serve, warm rice" is not even that.
      const isMethod = instructions >= (endsSentence(line.text) ? 2 : 3);
      return isMethod ? finish() : undefined;
    },
    close: () => list(release()),
    finish,
  };
};
