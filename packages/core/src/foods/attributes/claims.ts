// Words that say what a food lacks: "nut-free", "vegan", "without eggs".
import { wordSet } from "../word-set";
import { type Part, withDependents } from "./contents";
import { groupCalled, groupLeftOutBy } from "./groups";
import { isAmong, joinedAt, joinedBefore, type Word } from "./phrase-words";
import { longestFrom } from "./sightings";
import {
  IMITATION_WORDS,
  ONLY_IN_CLAIMS,
  VEGETABLE_ENDINGS,
  WITHOUT_WORDS,
} from "./tables/context-words";

/** The words `from` to `to` say that these parts are absent. */
export type Claim = { absent: Part[]; from: number; to: number };

type Reader = (words: Word[], at: number) => Claim | undefined;

/** A group or a food that starts at a word. */
const thingAt: Reader = (words, from) => {
  const [first, second] = [words[from], joinedAt(words, from + 1)];
  if (!first) return undefined;
  const pair = second && groupCalled([first.key, second.key]);
  if (pair && pair.kind !== "diet") return { absent: pair.covers, from, to: from + 1 };
  const group = groupCalled([first.key]);
  if (group && group.kind !== "diet") return { absent: group.covers, from, to: from };
  const food = longestFrom(words, from);
  return food && { absent: [food.known.id], from, to: food.to };
};

const NOT_A_CLAIM = wordSet("range of from");

/** "Nut-free", but not "2 eggs free range" or "shake the almonds free of their skins". */
const freeOf: Reader = (words, at) => {
  const thing = thingAt(words, at);
  const free = thing && joinedAt(words, thing.to + 1);
  if (!thing || free?.plain !== "free") return undefined;
  return isAmong(joinedAt(words, thing.to + 2), NOT_A_CLAIM)
    ? undefined
    : { ...thing, to: thing.to + 1 };
};

const MOST_JOINED = 4;
const BEFORE_CLAIMS = wordSet("a and is are it naturally");

/** The first of "gluten and dairy free" or "egg- and nut-free". */
const joinedToFreeOf = (words: Word[], at: number, more = MOST_JOINED): Claim | undefined => {
  const next = words[at + 1];
  const isHanging = /^[\u2010\u2011-][ ,/]/.test(next?.gap ?? "");
  // The "nut" of "pine nut, gluten-free pasta" ends a name, and opens no claim.
  const before = joinedBefore(words, at);
  const opens = isAmong(words[at], ONLY_IN_CLAIMS) && (!before || isAmong(before, BEFORE_CLAIMS));
  if (!next || more === 0 || next.gap.includes("(") || !(isHanging || opens)) return undefined;
  if (next.isJoined && next.plain !== "and") return undefined;
  const after = at + (next.plain === "and" ? 2 : 1);
  const rest = freeOf(words, after) ?? joinedToFreeOf(words, after, more - 1);
  const thing = rest && thingAt(words, at);
  return thing && { ...thing, to: after - 1 };
};

const DENIALS = wordSet("not isnt cant dont never wouldnt or");
const DENIAL_REACH = 8;
const LIST_WORDS = wordSet("or nor");
const FILLERS = wordSet("any the added from of");

/** "Without nuts or eggs", but not "with or without nuts" or "it isn't satay without peanuts". */
const without: Reader = (words, from) => {
  const opener = words[from]?.plain ?? "";
  const isFreeFrom = opener === "free" && joinedAt(words, from + 1)?.plain === "from";
  if (!/^(?:no|non|without)$/.test(opener) && !isFreeFrom) return undefined;
  const earlier = words.slice(Math.max(0, from - DENIAL_REACH), from);
  if (earlier.some((word) => isAmong(word, DENIALS))) return undefined;

  const claim: Claim = { absent: [], from, to: from };
  let at = from + 1;
  do {
    while (isAmong(joinedAt(words, at), FILLERS)) at += 1;
    const thing = joinedAt(words, at) && thingAt(words, at);
    if (!thing) break;
    // "No peanut butter" names one food, and does not leave "butter" over.
    const to = Math.max(thing.to, opener === "without" ? (longestFrom(words, at)?.to ?? 0) : 0);
    claim.absent.push(...(to === thing.to ? thing.absent : []));
    claim.to = to;
    at = to + 2;
  } while (isAmong(joinedAt(words, at - 1), LIST_WORDS));
  return claim.to > from ? claim : undefined;
};

/** "Vegan", "plant-based", "eggless", "mock". */
const byOneWord: Reader = (words, from) => {
  const [word, next] = [words[from], joinedAt(words, from + 1)];
  if (!word || /^(?:non|not)$/.test(joinedBefore(words, from)?.plain ?? "")) return undefined;
  const pair = next && groupCalled([word.single, next.single]);
  if (pair?.kind === "diet") return { absent: pair.covers, from, to: from + 1 };

  const named = groupCalled([IMITATION_WORDS[word.plain] ?? word.plain]);
  const isDiet = named?.kind === "diet" && !VEGETABLE_ENDINGS.has(next?.single ?? "");
  const part = WITHOUT_WORDS[word.plain];
  const absent = isDiet ? named.covers : (groupLeftOutBy(word.plain)?.covers ?? (part && [part]));
  return absent ? { absent, from, to: from } : undefined;
};

export const claimsAmong = (words: Word[]): Claim[] => {
  const claims: Claim[] = [];
  for (let at = 0; at < words.length; at++) {
    const claim =
      byOneWord(words, at) ?? freeOf(words, at) ?? joinedToFreeOf(words, at) ?? without(words, at);
    if (!claim) continue;
    claims.push({ ...claim, absent: claim.absent.flatMap(withDependents) });
    at = claim.to;
  }
  return claims;
};
