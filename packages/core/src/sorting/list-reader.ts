import { findFoods } from "../foods";
import {
  countWords,
  endsSentence,
  isAssistantTalk,
  isChatter,
  isProse,
  type Line,
  labelText,
  namesFood,
  soundsLikeAction,
} from "./line";

export type ListReader = {
  /** Returns the lines that open the method, once it is clear that the list is over. */
  add(line: Line): Line[] | undefined;
  /** A heading follows, so nothing that was held back is a step. */
  close(): void;
  /** The text is over. Returns the lines that were the method after all. */
  finish(): Line[];
};

type ListOutput = {
  item(text: string, group: string | undefined): void;
  remark(text: string): void;
};

const opensWithFood = (text: string): boolean => namesFood(text.split(" ", 4).join(" "));

/** "Rosemary, a few sprigs, or more if you like it." */
const isFoodWithNote = (text: string): boolean =>
  findFoods(text).some(
    ({ start, end }) => start === 0 && /^(?:,| \()/.test(text.slice(end, end + 2)),
  );

const IS_SAID = /\b(?:I|we|you|it|this|is|are|can|will|should)\b/i;

const isItem = ({ shape, text }: Line): boolean => {
  if (shape === "instruction") return !endsSentence(text) && opensWithFood(text);
  if (shape === "sentence") return !IS_SAID.test(text.split(/[(,]/)[0] ?? "");
  return shape !== "label";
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
export const createListReader = (output: ListOutput, openingGroup?: string): ListReader => {
  let group = openingGroup;
  let held: Line[] = [];
  let instructions = 0;
  let last: Line | undefined;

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
      if (line.shape === "label" || headsBullets) group = labelText(line);
      else if (isItem(line) || line.marker) output.item(line.text, group);
      else output.remark(line.text);
    });
  };

  const finish = (): Line[] => {
    const lines = release();
    const first = lines.findIndex(opensMethod);
    list(first < 0 ? lines : lines.slice(0, first));
    return first < 0 ? [] : lines.slice(first);
  };

  const isSurelyItem = (line: Line): boolean => {
    if (line.shape === "measured") return true;
    if (line.shape === "label") return false;
    const inStep = line.marker !== undefined && line.marker === (last ?? line).marker;
    if (isProse(line))
      return inStep && line.marker === "bullet" && isItem(line) && !line.afterBlank;
    if (opensMethod(line) || instructions > 0) return false;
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
      if (isChatter(line.text) && !mayBeStep) return undefined;
      const startsNumbering =
        line.marker === "number" && last !== undefined && last.marker !== "number";
      if (line.namesStep || (startsNumbering && line.shape !== "measured"))
        return [...finish(), line];
      if (isSurelyItem(line)) {
        list(release(), line);
        output.item(line.text, group);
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
