import type { Amount } from "../units";

/** A line part-way through being read. Each stage moves words out of `rest`. */
export type LineReading = Amount & {
  rest: string;
  /** Remarks that stand before the name: "large", "finely chopped", "(150 g)". */
  before: string[];
  /** Remarks that stand after it. */
  after: string[];
};

export type Stage = (reading: LineReading) => LineReading;

/**
 * Matches `source` at the start of a text, in any case. Patterns here spell a letter as [a-zà-ž]:
 * Unicode classes made them many times slower to compile, which a phone pays for at every launch.
 */
export const atStart = (source: string): RegExp => new RegExp(`^(?:${source})`, "i");

export const skip = (text: string, start: string): string => text.slice(start.length).trimStart();

/** Moves `words` from the start of the rest to the remarks before the name. */
export const moveBefore = (reading: LineReading, words: string, shownAs = words): LineReading => ({
  ...reading,
  rest: skip(reading.rest, words),
  before: [...reading.before, shownAs.trim()],
});

/** Regex source for a remark in brackets, which may hold one more pair. */
export const BRACKETED = String.raw`[(\[](?:[^()\[\]]|[(\[][^()\[\]]{0,200}[)\]]){0,400}[)\]]`;
