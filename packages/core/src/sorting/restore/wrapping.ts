// Text from a PDF, an email or a page of many boxes breaks in mid-sentence.
import { isSmallWord, listedFood, tagSentence, wordSet } from "../../foods";
import { LIMITS } from "../../schemas";
import { isCredit, isFact, readField, readHeading } from "../headings";
import {
  countWords,
  describeLine,
  endsSentence,
  isChatter,
  isCountedFood,
  isProse,
  type Line,
  namesFood,
  opensWithFood,
  soundsLikeAction,
} from "../line";
import { isOnlyAmount } from "./join";

/** No sentence ends on one of these. It may on "in" or "over": "stir it in". */
const CONNECTIVES = wordSet("a an and or the of to until about for at from into plus then your &");
const SHORTEST_WRAPPED_CHARS = 40;
const SHORTEST_WRAPPED_ITEM_CHARS = 28;
const SHORTEST_WRAPPED_NAME_CHARS = 24;
const FACT_LABEL =
  /^(?:(?:prep|cook|bake|rest|chill|total|active|additional)\w*(?: time)?|servings?|serves|yields?|makes|portions|ready in):?$/i;
const FURTHER_REMARK =
  /^(?:\([^()]*\)$|(?:or|OR|plus|and|such as|preferably|ideally|at room|cut into) |(?:to taste|as needed|optional|for \w+ing)$)/;
const SPLIT_WORD = /\p{L}-$/u;
/** "mix-" and "ture" are one word, but "all-" and "purpose" keep their hyphen. */
const PREFIX = /\b(?:all|self|non|pre|well|semi|extra|medium|low|half)-$/i;

/** The lines joined so far, with the first and the latest of them. */
type Passage = { first: Line; last: Line; text: string; sources: number[]; followsWrap: boolean };

/** What goes between a passage and the line that carries it on. Undefined where the line does not. */
type Rule = (passage: Passage, line: Line) => string | undefined;

const spaceIf = (joins: boolean): string | undefined => (joins ? " " : undefined);

const startsLower = ({ text }: Line): boolean => /^[\p{Ll}(°]/u.test(text);

const lastWord = ({ text }: Line): string => text.slice(text.lastIndexOf(" ") + 1);

const hasOpenBracket = (text: string): boolean => text.lastIndexOf("(") > text.lastIndexOf(")");

/** "finely chopped" and "(about 200 g)" belong to the ingredient above them. */
const isOnlyRemark = (line: Line): boolean => {
  if (line.text.endsWith(":")) return false;
  if (FURTHER_REMARK.test(line.text)) return true;
  if (!startsLower(line) || namesFood(line.text)) return false;
  const tags = tagSentence(line.text);
  const [first] = tags;
  const describes =
    first?.kind === "descriptor" || (first?.kind === "verb" && first.form === "past");
  // "dried barberries" ends in a food that the tables lack.
  const endsInName =
    tags.at(-1)?.kind === "word" &&
    !tags.some((tag) => tag.kind === "word" && isSmallWord(tag.word));
  return describes && !endsInName;
};

const continuesItem: Rule = ({ text, last, followsWrap }, line) => {
  if (hasOpenBracket(text) && line.text.includes(")")) return " ";
  if (line.afterBlank) return undefined;
  const word = lastWord(last);
  if (isCountedFood(line)) return spaceIf(/^(?:or|plus|about)$/.test(word));
  // "1 lemon, juice of" is whole, whatever follows it.
  if (CONNECTIVES.has(word))
    return spaceIf(word !== "of" && (startsLower(line) || isOnlyAmount(line.text)));
  const isInNote = last.text.length >= SHORTEST_WRAPPED_ITEM_CHARS && text.includes(", ");
  if (isOnlyRemark(line))
    return isInNote || /(?:,|ly)$/.test(text) || /^(?:\(|or |and )/i.test(line.text) ? " " : ", ";
  // "¾ cup packed brown" has yet to name its food.
  const ending = tagSentence(last.text).at(-1);
  const isUnnamed =
    ending?.kind === "descriptor" &&
    /^[\d¼-¾]/.test(text) &&
    tagSentence(text).every(
      ({ kind }) => kind === "descriptor" || kind === "amount" || kind === "number",
    );
  if (isUnnamed) return spaceIf(startsLower(line));
  // "1.2 litres (2 pints) beef", then "stock", in a column that is known to be narrow.
  const endsName =
    followsWrap &&
    last.text.length >= SHORTEST_WRAPPED_NAME_CHARS &&
    listedFood(`${word} ${line.text}`);
  if (endsName) return spaceIf(startsLower(line));
  const endsInFigure = ["size", "amount"].includes(ending?.kind ?? "");
  return spaceIf(isInNote && endsInFigure && startsLower(line) && !namesFood(line.text));
};

const continuesSentence = ({ first, last }: Passage, line: Line): boolean => {
  const isBroken =
    CONNECTIVES.has(lastWord(last)) || SPLIT_WORD.test(last.text) || hasOpenBracket(last.text);
  if (isBroken) return !line.afterBlank || startsLower(line) || /^\d/.test(line.text);
  // "180" between "oven at" and "degrees" had a box of its own on the page.
  if (isOnlyAmount(last.text)) return startsLower(line) || /^[CF]\b/.test(line.text);
  const isFull = last.text.length >= SHORTEST_WRAPPED_CHARS;
  // Where every line starts in lower case, as in hasty notes, that says nothing.
  const isCased = !startsLower(first);
  if (line.afterBlank) return isFull && isCased && startsLower(line);
  if (isOnlyAmount(line.text) || last.text.endsWith(","))
    return isOnlyAmount(line.text) || isFull || startsLower(line);
  // A narrow column's lines are never full, but its sentences still open with capitals.
  const isRest =
    isCased &&
    startsLower(line) &&
    first.shape === "instruction" &&
    (last !== first || /\.(?: |$)/.test(line.text));
  if (!isFull && !first.marker) return isRest;
  if (startsLower(line)) return isCased;
  if (/^\d/.test(line.text))
    return (
      isCased && (!isCountedFood(line) || endsSentence(line.text) || first.marker === "number")
    );
  // "… in a large", then "Dutch oven. Set aside."
  return (
    isFull &&
    first.shape === "instruction" &&
    line.shape !== "instruction" &&
    /\.(?: |$)/.test(line.text)
  );
};

const continuesProse: Rule = (passage, line) => {
  const { first, last } = passage;
  const isMoreOfStep =
    first.marker === "number" && !line.afterBlank && isProse(line) && !isChatter(line);
  if (endsSentence(last.text)) return spaceIf(isMoreOfStep && last !== first);
  // "2. Make the sauce" names the step that follows it.
  const isName = last === first && countWords(last.text) <= 6 && !/[\d,]/.test(last.text);
  if (isMoreOfStep && isName && !startsLower(line) && !CONNECTIVES.has(lastWord(last))) {
    return last.text.endsWith(":") ? " " : ": ";
  }
  if (last.text.endsWith(":") || (line.shape === "label" && !startsLower(line))) return undefined;
  return spaceIf(continuesSentence(passage, line));
};

const isFreeStanding = ({ isRule, prominent, text }: Line): boolean =>
  isRule ||
  prominent ||
  readHeading(text) !== undefined ||
  isFact(text) ||
  isCredit(text) ||
  readField(text) !== undefined;

const isText = ({ first, last }: Passage): boolean => {
  if (first.shape === "measured") return false;
  if (first.shape === "instruction" || first.marker === "number") return true;
  const isLong = first.text.length >= SHORTEST_WRAPPED_CHARS && !opensWithFood(first.text);
  return (
    first.shape !== "label" &&
    (isLong || soundsLikeAction(first.text) || (last !== first && isOnlyAmount(last.text)))
  );
};

const continues: Rule = (passage, line) => {
  const { first, text } = passage;
  if (line.marker || line.isRule || text.length > LIMITS.stepChars) return undefined;
  // A card sets "Servings" above its "4".
  if (FACT_LABEL.test(text)) return spaceIf(/^\d|^about /i.test(line.text) && !isCountedFood(line));
  const takesMore =
    !isFreeStanding(first) ||
    readHeading(first.text)?.inline !== undefined ||
    (first.marker === "number" && !isFact(text));
  const endsAbove =
    startsLower(line) && (endsSentence(line.text) || CONNECTIVES.has(lastWord(passage.last)));
  if (!takesMore || (isFreeStanding(line) && !endsAbove)) return undefined;
  const isIndented =
    first.marker !== undefined && line.indent > first.indent + 1 && !line.afterBlank;
  return (
    (isText(passage) ? continuesProse : continuesItem)(passage, line) ??
    spaceIf(isIndented && line.shape !== "label")
  );
};

export const unwrap = (lines: Line[]): Line[] => {
  const passages: Passage[] = [];
  for (const line of lines) {
    const open = passages.at(-1);
    const gap = open && continues(open, line);
    if (!open || gap === undefined) {
      const followsWrap = passages
        .slice(-4)
        .some(({ first, last }) => first !== last && first.shape === "measured");
      passages.push({
        first: line,
        last: line,
        text: line.text,
        sources: [...line.sources],
        followsWrap,
      });
      continue;
    }
    if (!SPLIT_WORD.test(open.last.text)) open.text += gap;
    else if (!PREFIX.test(open.last.text)) open.text = open.text.slice(0, -1);
    open.text += line.text;
    open.last = line;
    open.sources.push(...line.sources);
  }
  return passages.map(({ first, last, text, sources }) =>
    first === last ? first : describeLine({ ...first, text, raw: text, sources, prominent: false }),
  );
};
