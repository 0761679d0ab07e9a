import type { Duration, Heat, Measure } from "../../units";
import type { Mention } from "../mentions";
import type { Descriptor } from "./descriptors";
import type { Action, Verb, VerbForm } from "./verbs";

/** Where a tag stands. Sentences and clauses are each counted through the whole text, from 0. */
export type Span = { text: string; start: number; end: number; sentence: number; clause: number };

/** With `verb`, the food is also what is done with it: "Butter the tin". */
export type FoodTag = Span & Mention & { kind: "food"; verb?: Verb };

export type ToolTag = Span & Mention & { kind: "tool" };

export type VerbTag = Span & {
  kind: "verb";
  verb: Verb;
  form: VerbForm;
  /** "Do not boil", "without stirring". */
  isNegated: boolean;
  /** What it plainly acts on: the rice of "boil 200 g of the rice". */
  object?: FoodTag | ToolTag;
};

/** `verb` is the one that it is a form of: "cook" for "cooked". */
export type DescriptorTag = Span & { kind: "descriptor"; descriptor: Descriptor; verb?: Verb };

/** A number with all that belongs to it: "200 g", "a heaped tablespoon", "2 x 400 g tins", "3". */
export type Figure = {
  quantity: number;
  quantityMax?: number;
  /** As it is spelled in the text. */
  unit?: string;
  /** What stands between the number and the unit: "heaped". */
  qualifier?: string;
  /** Of each thing that is counted: the 400 g of "2 x 400 g tins". */
  packSize?: Measure;
  /** No number is written: "an onion", "a tablespoon", "400 g tin". */
  isImplied: boolean;
};

export type AmountTag = Span &
  Figure & {
    kind: "amount";
    /**
     * - total: for the whole dish, so it grows with the servings
     * - each: for one piece or one go: "2 tbsp at a time"
     * - yield: how many the dish makes: "shape into 8 balls"
     */
    role: "total" | "each" | "yield";
    of?: FoodTag;
  };

/** How big a pan or a piece is: "20 cm", "a 2 litre dish", "a 2 kg chicken". */
export type SizeTag = Span & Figure & { kind: "size" };

/** A number that measures no food: "step 2", "3 times", "half the flour". */
export type NumberTag = Span &
  Figure & {
    kind: "number";
    /** It may count a food that the vocabulary lacks: "2 roosters". */
    isUnknownCount?: boolean;
  };

export type HeatTag = Span & Heat & { kind: "heat" };

export type TimeTag = Span & Duration & { kind: "time" };

/** Any other word. `word` is folded, and `lemma` is also singular and respelled. */
export type WordTag = Span & { kind: "word"; word: string; lemma: string };

export type Tag =
  | FoodTag
  | ToolTag
  | VerbTag
  | DescriptorTag
  | AmountTag
  | SizeTag
  | NumberTag
  | HeatTag
  | TimeTag
  | WordTag;

export const tagsOf = <Kind extends Tag["kind"]>(
  tags: readonly Tag[],
  kind: Kind,
): Extract<Tag, { kind: Kind }>[] =>
  tags.filter((tag): tag is Extract<Tag, { kind: Kind }> => tag.kind === kind);

/** Whether a tag is a verb that does this, and is not negated. */
export const does = (tag: Tag | undefined, action: Action): boolean =>
  tag?.kind === "verb" && !tag.isNegated && tag.verb.does.includes(action);

/** Whether a tag is one of these small words: `isWord(tag, "until", "till")`. */
export const isWord = (tag: Tag | undefined, ...words: string[]): boolean =>
  tag?.kind === "word" && words.includes(tag.word);

export const isWordIn = (tag: Tag | undefined, words: ReadonlySet<string>): boolean =>
  tag?.kind === "word" && words.has(tag.word);

export const isThing = (tag: Tag | undefined): tag is FoodTag | ToolTag =>
  tag?.kind === "food" || tag?.kind === "tool";

/** The tags of each sentence in turn. */
export const bySentence = (tags: readonly Tag[]): Tag[][] => {
  const sentences: Tag[][] = [];
  for (const tag of tags) {
    const last = sentences.at(-1);
    if (last?.[0]?.sentence === tag.sentence) last.push(tag);
    else sentences.push([tag]);
  }
  return sentences;
};

/** No rule looks further, which keeps tagging linear in the length of the text. */
const REACH = 24;

type Within = "sentence" | "clause";

const walk = (tags: readonly Tag[], at: number, way: 1 | -1, within: Within): Tag[] => {
  const met: Tag[] = [];
  for (
    let tag = tags[at + way];
    tag && met.length < REACH;
    tag = tags[at + way * (met.length + 1)]
  ) {
    if (tag[within] !== tags[at]?.[within]) break;
    met.push(tag);
  }
  return met;
};

/** The tags of the same sentence or clause that follow the one at `at`. */
export const tagsAfter = (tags: readonly Tag[], at: number, within: Within): Tag[] =>
  walk(tags, at, 1, within);

/** The same for those before it, nearest first. */
export const tagsBefore = (tags: readonly Tag[], at: number, within: Within): Tag[] =>
  walk(tags, at, -1, within);
