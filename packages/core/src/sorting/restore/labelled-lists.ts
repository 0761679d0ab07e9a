import { isFact, readHeading } from "../headings";
import { splitIngredients } from "../inline-list";
import { countWords, endsSentence, type Line, namesFood } from "../line";
import { readLine } from "../read-line";

const LABELLED = /^(\p{L}[\p{L} ]{1,24}): (.{3,300})$/u;
const LONGEST_ITEM_WORDS = 6;

const partsOf = (line: Line): string[] | undefined => {
  const [, label, list = ""] = (!line.marker && LABELLED.exec(line.text)) || [];
  if (!label || endsSentence(list) || readHeading(line.text) || isFact(line.text)) return undefined;
  const items = splitIngredients(list);
  const areItems = items.every((item) => namesFood(item) && countWords(item) <= LONGEST_ITEM_WORDS);
  return areItems && items.length > 1
    ? [`${label}:`, ...items.map((item) => `- ${item}`)]
    : undefined;
};

/** Above the method, "Slaw: cabbage, lime, salt" is a part of the dish with its own list. */
export const splitLabelledLists = (lines: Line[]): Line[] => {
  const headed = lines.findIndex(({ text }) => readHeading(text)?.part === "steps");
  const method = headed < 0 ? lines.findIndex(({ shape }) => shape === "instruction") : headed;
  return lines.flatMap((line, at) => {
    const parts = at < method && line.shape !== "instruction" ? partsOf(line) : undefined;
    return parts?.map((part) => readLine(part, { ...line, afterBlank: false })) ?? line;
  });
};
