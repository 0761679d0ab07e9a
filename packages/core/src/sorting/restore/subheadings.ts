import { findTools } from "../../foods";
import { isFact } from "../headings";
import { countWords, endsSentence, isProse, type Line, namesFood, soundsLikeAction } from "../line";
import { isHeading } from "./join";

const STAGE = /^(?:day|part|stage|phase) (?:\d{1,2}|one|two|three)$/i;

/** A few words that stand between a gap and a step head the method, whatever they are: "Do this". */
const headsMethod = (line: Line, next: Line | undefined): boolean =>
  line.afterBlank &&
  next?.afterBlank === false &&
  (isProse(next) || soundsLikeAction(next.text) || next.marker === "number") &&
  next.shape !== "measured" &&
  countWords(line.text) <= 4 &&
  !/[\d,]/.test(line.text) &&
  !endsSentence(line.text) &&
  !namesFood(line.text) &&
  findTools(line.text).length === 0 &&
  !soundsLikeAction(line.text);

/** Plain text has no bold, so only a line's place shows that it is a sub-heading. */
export const findSubheadings = (lines: Line[]): Line[] =>
  lines.map((line, at) => {
    if (at === 0 || line.marker || line.shape !== "phrase") return line;
    const heads = STAGE.test(line.text) || headsMethod(line, lines[at + 1]);
    return heads && !isHeading(line) && !isFact(line.text) ? { ...line, shape: "label" } : line;
  });
