import {
  type Figure,
  isPiece,
  isPlural,
  isSmallWord,
  type Span,
  type Tag,
  tagsAfter,
  wordsOf,
} from "../foods";
import { nameForCount } from "../lines";
import { type Amount, findUnit, formatAmount, mapAmount } from "../units";
import { scaleAmount } from "./amounts";

/** A stretch of a text, and what it becomes. */
export type Swap = { start: number; end: number; was: string; now: string };

/** A text in order, as the stretches that stay and those that were swapped. */
export type Piece = { text: string; was?: string };

export const piecesOf = (text: string, swaps: Swap[]): Piece[] =>
  [
    ...swaps.flatMap(({ start, was, now }, at) => [
      { text: text.slice(swaps[at - 1]?.end ?? 0, start) },
      { text: now, was },
    ]),
    { text: text.slice(swaps.at(-1)?.end ?? 0) },
  ].filter((piece) => piece.text !== "" || "was" in piece);

export const withSwaps = (text: string, swaps: Swap[]): string =>
  piecesOf(text, swaps)
    .map((piece) => piece.text)
    .join("");

/** An amount in place of a figure's own, with the figure's other words: "2 heaped tbsp". */
const wordFigure = ({ qualifier, packSize }: Figure, amount: Amount): string => {
  const known = findUnit(amount.unit);
  const unit = [qualifier, known?.size ? known.name : amount.unit].filter(Boolean).join(" ");
  const words = formatAmount({ ...amount, unit });
  return packSize ? words.replace(/^\S+/, `$& × ${packSize.text}`) : words;
};

const MOST_WORDS_TO_NOUN = 4;

/** What a bare number counts: the "fillet" of "1 small salmon fillet". "1 of the eggs" has none. */
const countedBy = (tags: readonly Tag[], at: number, count: number): Tag | undefined => {
  const after = tagsAfter(tags, at, "clause").slice(0, MOST_WORDS_TO_NOUN);
  const first = after.findIndex(({ kind }) => kind !== "descriptor");
  const [noun, next] = [after[first], after[first + 1]];
  if (!noun || !["food", "tool", "word"].includes(noun.kind) || isSmallWord(noun.text))
    return undefined;
  const isNextTheNoun =
    count > 1
      ? !isPlural(noun.text)
      : isPiece(wordsOf(next?.text ?? "").join()) || findUnit(next?.text)?.kind === "pack";
  if (!isNextTheNoun) return noun;
  return count <= 1 || (next && isPlural(next.text)) ? next : undefined;
};

const topOf = ({ quantity = 1, quantityMax }: Amount): number => quantityMax ?? quantity;

/** The figure at `at` for `ratio` times as many people. A counted noun follows it: 1 egg, 2 eggs. */
export const scaleFigure = (
  text: string,
  tags: readonly Tag[],
  at: number,
  figure: Figure & Span & { role?: string },
  ratio: number,
): Swap[] => {
  const scaled = scaleAmount(figure, ratio);
  // No one shapes half a meatball.
  const amount = figure.role === "yield" ? mapAmount(scaled, (count) => Math.ceil(count)) : scaled;
  if (amount.quantity === figure.quantity && amount.quantityMax === figure.quantityMax) return [];
  const crossesOne = topOf(amount) > 1 !== topOf(figure) > 1;
  const noun = crossesOne && !figure.unit ? countedBy(tags, at, topOf(figure)) : undefined;
  const counted = noun
    ? text.slice(figure.end, noun.start) + nameForCount(noun.text, topOf(amount))
    : "";
  const { start } = figure;
  const end = noun?.end ?? figure.end;
  return [{ start, end, was: text.slice(start, end), now: wordFigure(figure, amount) + counted }];
};
