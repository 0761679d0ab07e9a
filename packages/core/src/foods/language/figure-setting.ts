import { findUnit, type UnitKind } from "../../units";
import { wordsOf } from "../words";
import { CONJUNCTIONS, DETERMINERS, ESTIMATES, PREPOSITIONS } from "./tables/small-words";
import {
  type FoodTag,
  isThing,
  isWord,
  isWordIn,
  type NumberTag,
  type Tag,
  tagsAfter,
  tagsBefore,
} from "./tags";

/** A number with its surroundings. Twins share theirs: "1 cup (240 ml) milk". */
export type Setting = {
  figure: NumberTag;
  unitKind?: UnitKind;
  /** Its clause before it, nearest first, without any "about". */
  before: Tag[];
  /** The same for its whole sentence. */
  earlier: Tag[];
  /** Its clause after it. */
  after: Tag[];
  /** The characters that touch it on either side. */
  touching: [before: string, after: string];
  /** The words that say what it counts: "large eggs", "of the sugar". */
  phrase: Tag[];
  /** The last of those. */
  noun: string;
  food?: FoodTag;
};

export const nounOf = (tag: Tag | undefined): string =>
  tag?.kind === "word" ? tag.lemma : (wordsOf(tag?.text ?? "").at(-1) ?? "");

const MOST_PHRASE_TAGS = 6;

const endsPhrase = (tag: Tag, at: number, tags: Tag[]): boolean =>
  (tag.kind === "verb" && tag.form === "base") ||
  ["number", "time", "heat"].includes(tag.kind) ||
  [PREPOSITIONS, CONJUNCTIONS, DETERMINERS].some((words) => isWordIn(tag, words)) ||
  (tag.kind === "descriptor" && isThing(tags[at - 1]));

const phraseIn = (after: Tag[]): Tag[] => {
  const start = after.findIndex((tag) => !isWord(tag, "of") && !isWordIn(tag, DETERMINERS));
  const tags = start < 0 ? [] : after.slice(start, start + MOST_PHRASE_TAGS);
  const end = tags.findIndex(endsPhrase);
  return end < 0 ? tags : tags.slice(0, end);
};

const BETWEEN_TWINS = /^ ?[(/] ?(?:about |approx\.? |roughly )?$/i;

/** The place of the figure that gives the same amount in other units, one way or the other. */
const twinOf = (tags: Tag[], at: number, way: 1 | -1, text: string): number => {
  const place = isWordIn(tags[at + way], ESTIMATES) ? at + 2 * way : at + way;
  const [one, other] = [tags[Math.min(at, place)], tags[Math.max(at, place)]];
  const haveUnits = one && other && [one, other].every((tag) => "unit" in tag && tag.unit);
  return haveUnits && BETWEEN_TWINS.test(text.slice(one.end, other.start)) ? place : at;
};

const isExact = (tag: Tag): boolean => !isWordIn(tag, ESTIMATES);

export const settingOf = (tags: Tag[], at: number, figure: NumberTag, text: string): Setting => {
  const [first, last] = [twinOf(tags, at, -1, text), twinOf(tags, at, 1, text)];
  const later = tagsAfter(tags, last, "sentence");
  // A closing bracket ends a clause, and a twin's bracket must not.
  const clause = first === last ? figure.clause : later[0]?.clause;
  const after = later.filter((tag) => tag.clause === clause);
  const phrase = phraseIn(after);
  return {
    figure,
    unitKind: findUnit(figure.unit)?.kind,
    before: tagsBefore(tags, first, "clause").filter(isExact),
    earlier: tagsBefore(tags, first, "sentence").filter(isExact),
    after,
    touching: [
      text.slice(Math.max(0, figure.start - 5), figure.start),
      text.slice(figure.end, figure.end + 6),
    ],
    phrase,
    noun: nounOf(phrase.at(-1)),
    food: phrase.find((tag) => tag.kind === "food"),
  };
};
