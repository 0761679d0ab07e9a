import { RECENT_WORDS, remember } from "../../remember";
import { countAtStart, DAY_SECONDS, findDurations, findHeats } from "../../units";
import { findFoods, type Mention, mentionsAmong, type Token, tokensOf } from "../mentions";
import { foldText } from "../words";
import { descriptorNamed, opensDescriptor } from "./descriptors";
import { findFigures } from "./figures";
import type { Span, Tag } from "./tags";
import { opensVerb, readVerb } from "./verbs";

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
const pairAt = (token: Token, next: Token | undefined, text: string): Piece | undefined => {
  const { start, word } = token;
  const mayPair = opensDescriptor(word) || opensVerb(word);
  if (!mayPair || token.endsPhrase || next?.start !== token.end + 1) return undefined;
  const { end } = next;
  const words = fold(text.slice(start, end));
  const [descriptor, verb] = [descriptorNamed(words), readVerb(words)];
  if (descriptor) return { kind: "descriptor", descriptor, start, end };
  return verb && { kind: "verb", ...verb, isNegated: false, start, end };
};

const wordAt = ({ word: lemma, start, end }: Token, text: string): Piece => {
  const word = lemma === "and" ? lemma : fold(text.slice(start, end));
  if (word !== "overnight") return { kind: "word", word, lemma, start, end };
  const seconds = NIGHT_SECONDS;
  return { kind: "time", seconds, secondsMax: seconds, unit: DAY_SECONDS, start, end };
};

/** Each stretch of the text goes to the first kind of tag that claims it. */
const piecesOf = (text: string): Piece[] => {
  const pieces: Piece[] = [];
  const claimed = new Uint8Array(text.length);
  const claim = (piece: Piece): boolean => {
    for (let at = piece.start; at < piece.end; at += 1) if (claimed[at]) return false;
    claimed.fill(1, piece.start, piece.end);
    return pieces.push(piece) > 0;
  };
  const tokens = tokensOf(text);
  const free = (): Token[] => tokens.filter(({ start }) => !claimed[start]);
  const things = mentionsAmong(tokens, text);

  for (const heat of findHeats(text)) claim({ ...heat, kind: "heat" });
  for (const time of findDurations(text)) {
    if (!namesAFood(text, time.end)) claim({ ...time, kind: "time" });
  }
  // "Five spice" and "half and half" only start like a number.
  for (const thing of things) if (countAtStart(thing.name)) claim(thingOf(thing));
  for (const figure of findFigures(text)) claim({ ...figure, kind: "number" });
  // Once "2 cloves" is a figure, "cloves garlic" has to be read again.
  const lost = things.filter((thing) => !claim(thingOf(thing)));
  if (lost.length > 0) for (const thing of mentionsAmong(free(), text)) claim(thingOf(thing));
  free().forEach((token, at, words) => {
    claim(pairAt(token, words[at + 1], text) ?? wordAt(token, text));
  });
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
    const isNewSentence = gap !== " " && ENDS_SENTENCE.test(gap) && !ABBREVIATION.test(last.text);
    const tag = Object.assign(piece, {
      text: text.slice(piece.start, piece.end),
      sentence: last.sentence + Number(isNewSentence),
      clause: last.clause + Number(isNewSentence || ENDS_CLAUSE.test(gap)),
    });
    last = tag;
    return tag;
  });
};
