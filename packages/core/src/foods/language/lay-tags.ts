import { RECENT_WORDS, remember } from "../../remember";
import { countAtStart, DAY_SECONDS, findDurations, findHeats } from "../../units";
import { findFoods, type Mention, mentionsAmong, type Token, tokensOf } from "../mentions";
import { foldText } from "../words";
import { descriptorNamed } from "./descriptors";
import { findFigures } from "./figures";
import type { Span, Tag } from "./tags";
import { readVerb } from "./verbs";

type Unplaced<Each> = Each extends Tag ? Omit<Each, "text" | "sentence" | "clause"> : never;
type Piece = Unplaced<Tag>;

const fold = remember(RECENT_WORDS, foldText);
const NIGHT_SECONDS = 8 * 3600;

const thingOf = (mention: Mention): Piece =>
  mention.shelf === "tool" ? { ...mention, kind: "tool" } : { ...mention, kind: "food" };

/** "2 minute steaks" and "3 minute noodles" are things, not times. */
const namesAFood = (text: string, end: number): boolean =>
  /^minute $/i.test(text.slice(end - 6, end + 1)) &&
  findFoods(text.slice(end + 1, end + 40))[0]?.start === 0;

/** A descriptor or verb of two words comes before its first: "stir-fry" before "stir". */
const wordAt = (token: Token, next: Token | undefined, text: string): Piece => {
  const { start } = token;
  if (!token.endsPhrase && next?.start === token.end + 1) {
    const { end } = next;
    const words = fold(text.slice(start, end));
    const [descriptor, verb] = [descriptorNamed(words), readVerb(words)];
    if (descriptor) return { kind: "descriptor", descriptor, start, end };
    if (verb) return { kind: "verb", ...verb, isNegated: false, start, end };
  }
  const word = fold(text.slice(start, token.end)).replace("&", "and");
  if (word !== "overnight") return { kind: "word", word, lemma: token.word, start, end: token.end };
  const seconds = NIGHT_SECONDS;
  return { kind: "time", seconds, secondsMax: seconds, unit: DAY_SECONDS, start, end: token.end };
};

/** Each stretch of the text goes to the first kind of tag that claims it. */
const piecesOf = (text: string): Piece[] => {
  const claimed = new Uint8Array(text.length);
  const claim = ({ start, end }: Pick<Span, "start" | "end">): boolean => {
    if (claimed.subarray(start, end).includes(1)) return false;
    claimed.fill(1, start, end);
    return true;
  };
  const tokens = tokensOf(text);
  const free = (): Token[] => tokens.filter(({ start }) => !claimed[start]);

  const pieces: Piece[] = [
    ...findHeats(text).map((heat): Piece => ({ ...heat, kind: "heat" })),
    ...findDurations(text)
      .filter(({ end }) => !namesAFood(text, end))
      .map((time): Piece => ({ ...time, kind: "time" })),
    // "Five spice" and "half and half" only start like a number.
    ...mentionsAmong(tokens, text)
      .filter(({ name }) => countAtStart(name))
      .map(thingOf),
    ...findFigures(text).map((figure): Piece => ({ ...figure, kind: "number" })),
  ].filter(claim);
  pieces.push(...mentionsAmong(free(), text).map(thingOf).filter(claim));
  const words = free();
  pieces.push(...words.map((token, at) => wordAt(token, words[at + 1], text)).filter(claim));
  return pieces.sort((one, other) => one.start - other.start);
};

const ENDS_SENTENCE = /[.!?;]["”')]*\s|\n/;
const ENDS_CLAUSE = /[,:()–—]| - /;
const ABBREVIATION = /^(?:approx|[eg]|eg|no|dr|st)$/i;

/** The text as tags, known from their own words alone, and parted by its punctuation. */
export const layTags = (text: string): Tag[] => {
  // Every space becomes a plain one, which moves nothing.
  const even = text.replace(/[^\S\n]/g, " ").replaceAll("⁄", "/");
  let last: Span = { text: "", start: 0, end: 0, sentence: 0, clause: 0 };
  return piecesOf(even).map((piece): Tag => {
    const gap = last.text ? even.slice(last.end, piece.start) : "";
    const isNewSentence = ENDS_SENTENCE.test(gap) && !ABBREVIATION.test(last.text);
    const tag = {
      ...piece,
      text: text.slice(piece.start, piece.end),
      sentence: last.sentence + Number(isNewSentence),
      clause: last.clause + Number(isNewSentence || ENDS_CLAUSE.test(gap)),
    };
    last = tag;
    return tag;
  });
};
