// A wish or a request as words, with the foods, groups and diets in it picked out.
import { keyOf } from "../vocabulary";
import { wordSet } from "../word-set";
import { isContent, type Part } from "./contents";
import { type FoodGroup, groupCalled, groupLeftOutBy, groupWords } from "./groups";
import { type Known, knownAs, knownNamed } from "./lexicon";
import { makeupOf } from "./makeup";
import { isAmong, joinedAt, joinedBefore, type Word, wordsIn } from "./phrase-words";
import { longestFrom } from "./sightings";
import { isSlipOf, knownButMisspelt } from "./slips";
import { OTHER_IN_THE_PLURAL, VEGETABLE_ENDINGS } from "./tables/context-words";

/** Something that a cook can rule out. A dish is a food that is made of others. */
export type Avoidable = {
  name: string;
  kind: FoodGroup["kind"] | "food" | "dish";
  covers: Part[];
  /** What a single food has in it. */
  parts?: ReadonlySet<Part>;
  /** The one food that is meant in "hold the milk". A word such as "nuts" has no narrower sense. */
  oneFood?: { name: string; id: Part };
};

/** `thing` is what the word names, or with `leavesOut` what it rules out by itself: "coeliac". */
export type WishWord = Pick<Word, "plain" | "start" | "end" | "gap"> & {
  thing?: Avoidable;
  leavesOut?: boolean;
  isPlural: boolean;
};

const spelled = (words: Word[]): string => words.map(({ plain }) => plain).join(" ");

const asFood = (known: Known, name: string): Avoidable => {
  const isMade = known.isDish || known.food?.shelf === "grain";
  const { id } = known;
  return {
    name,
    kind: isMade ? "dish" : "food",
    covers: [id],
    parts: makeupOf(known).parts,
    oneFood: { name, id },
  };
};

const asGroup = (group: FoodGroup, own: Word[]): Avoidable => {
  const isWider = group.kind === "family" && !group.covers.some(isContent);
  const known = isWider || group.name === "dairy" ? knownAs(own.map(({ key }) => key)) : undefined;
  return known?.food ? { ...group, oneFood: { name: spelled(own), id: known.id } } : group;
};

const BEFORE_VEGETABLES = wordSet(
  "with more extra of the hidden mixed roast roasted leftover some",
);

/** "Something veggie" is a diet; "veggie-packed stew" and "chicken and veggie pie" are not. */
const meansVegetables = (words: Word[], at: number): boolean => {
  if (words[at]?.key !== "vegetable") return false;
  const before = joinedBefore(words, at);
  const followsFood = before?.plain === "and" && knownAs([words[at - 2]?.key ?? ""]) !== undefined;
  const next = joinedAt(words, at + 1);
  const leadsFood = next?.plain === "and" && knownAs([joinedAt(words, at + 2)?.key ?? ""]);
  return (
    words[at]?.plain !== words[at]?.single ||
    followsFood ||
    (leadsFood && makeupOf(leadsFood).parts.has("#meat")) ||
    isAmong(before, BEFORE_VEGETABLES) ||
    VEGETABLE_ENDINGS.has(next?.single ?? "")
  );
};

type Found = Pick<WishWord, "thing" | "leavesOut"> & { to: number };

const LONGEST_GROUP_WORDS = 2;

const groupAt = (words: Word[], from: number): Found | undefined => {
  for (let to = from + LONGEST_GROUP_WORDS - 1; to >= from; to--) {
    const own = words.slice(from, to + 1);
    if (!words[to] || own.slice(1).some(({ isJoined }) => !isJoined)) continue;
    const group =
      groupCalled(own.map(({ single }) => single)) ?? groupCalled(own.map(({ key }) => key));
    if (!group || (group.kind === "diet" && meansVegetables(words, from))) continue;
    return { thing: asGroup(group, own), leavesOut: group.kind === "diet", to };
  }
  const group = groupLeftOutBy(words[from]?.plain ?? "");
  return group && { thing: group, leavesOut: true, to: from };
};

const thingAt = (words: Word[], from: number): Found | undefined => {
  const word = words[from];
  const group = groupAt(words, from);
  const food = longestFrom(words, from);
  if (!word || !food) return group;
  const own = words.slice(from, food.to + 1);
  // "Dairy-free milk" is a listed food, but here it is a claim, as "nuts butter chicken" is no nut butter.
  const holdsClaim = own.some(({ plain }) => plain === "free") || word.plain !== word.single;
  const isDiet = group?.leavesOut && food.known.food?.shelf !== "spice";
  if (group && (group.to >= food.to || isDiet || holdsClaim)) return group;
  if (food.known.food?.shelf === "tool") return { to: food.to };
  const meant = OTHER_IN_THE_PLURAL[spelled(own)];
  return { thing: asFood(meant ? knownNamed(meant) : food.known, spelled(own)), to: food.to };
};

const SHORTEST_GROUP_SLIP = 6;

/** An unknown word that is one slip from a group or a food is taken for it: "vegitarian", "mushroms". */
const mended = (word: Word): Word => {
  const { key, plain, single } = word;
  if (knownAs([key]) || groupCalled([key]) || groupCalled([single]) || groupLeftOutBy(plain))
    return word;
  const meant =
    groupWords().find((name) => name.length >= SHORTEST_GROUP_SLIP && isSlipOf(key, name)) ??
    knownButMisspelt(key)?.names[0];
  if (!meant) return word;
  const isPlural = plain !== word.single && !meant.endsWith("s") && !groupLeftOutBy(meant);
  return { ...word, plain: isPlural ? `${meant}s` : meant, single: meant, key: keyOf(meant) };
};

export const wishWordsOf = (text: string): WishWord[] => {
  const words = wordsIn(text).map(mended);
  const read: WishWord[] = [];
  for (let at = 0; at < words.length; at++) {
    const { plain = "", start = 0, gap = "" } = words[at] ?? {};
    const { to = at, ...found } = thingAt(words, at) ?? {};
    const isPlural = words[to]?.plain !== words[to]?.single;
    read.push({ plain, start, gap, isPlural, end: words[to]?.end ?? start, ...found });
    at = to;
  }
  return read;
};

/** What a whole name means, if the tables know: "nuts", "vegan", "coeliac", "mushrooms". */
export const avoidableNamed = (name: string): Avoidable | undefined => {
  const [first, ...more] = wishWordsOf(name);
  return more.length === 0 ? first?.thing : undefined;
};
