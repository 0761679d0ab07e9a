// Which foods a claim speaks for.
import { descriptorNamed } from "../language/descriptors";
import { isSmallWord } from "../language/nouns";
import { wordSet } from "../word-set";
import type { Claim } from "./claims";
import type { Part } from "./contents";
import { knownAs } from "./lexicon";
import { makeupOf } from "./makeup";
import { isAmong, isNumber, joinedAt, type Word } from "./phrase-words";
import type { Sighting } from "./sightings";
import { IMITATION_ENDINGS } from "./tables/context-words";

/** No noun phrase is longer, which keeps reading linear. */
const REACH = 10;

/** What is known of a text while its claims are placed. */
export type Scene = {
  words: Word[];
  /** By the word at which each starts. */
  starting: Map<number, Sighting[]>;
  /** The words that lie within a name or a claim, after its first. */
  inner: Set<number>;
  claims: Map<number, Claim>;
};

export const isAfterOr = (words: Word[], at: number): boolean =>
  words[at - 1]?.plain === "or" || /^ ?\/ ?$/.test(words[at]?.gap ?? "");

const USUAL_WORDS = wordSet("wholemeal wholegrain full fat cow cows skimmed semi traditional");

/** "Plain or gluten-free flour" still offers the plain. */
export const offersTheUsual = (words: Word[], at: number): boolean => {
  const other = words[at - (words[at - 1]?.plain === "or" ? 2 : 1)];
  if (!other || !isAfterOr(words, at)) return false;
  return isAmong(other, USUAL_WORDS) || descriptorNamed(other.plain)?.isImitation === false;
};

const holds = ({ known }: Sighting, { absent }: Claim): boolean =>
  absent.some((part) => makeupOf(known).parts.has(part));

/**
 * The foods of the phrase that follows. It runs over "and" only while the claim has yet to meet its
 * noun, as in "gluten-free lemon and almond cake"; "gluten-free flour and breadcrumbs" is two things.
 */
const reachAhead = (claim: Claim, { words, starting, inner, claims }: Scene): Sighting[] => {
  const reached: Sighting[] = [];
  // "Gluten-free flour" is a listed name, and its claim is spent on it.
  const isSpent = starting.has(claim.from);
  let skipsNext = false;
  for (let at = claim.to + 1; at <= claim.to + REACH; at++) {
    const word = words[at];
    const isInner = inner.has(at);
    const listsClaims = reached.length === 0 && claims.has(at) && !isAfterOr(words, at);
    if (!word || (!word.isJoined && !listsClaims)) break;
    if (word.plain === "and" && !isInner) {
      if (isSpent || reached.some((sighting) => holds(sighting, claim))) break;
      skipsNext = reached.length > 0;
    } else if (!isInner && !starting.has(at) && (isSmallWord(word.plain) || isNumber(word))) break;
    for (const sighting of starting.get(at) ?? []) {
      if (!skipsNext) reached.push(sighting);
      skipsNext = false;
    }
  }
  return reached;
};

const LINKING_WORDS = wordSet("with made but");

/** The phrase before a claim that stands alone after it: "pasta (gluten-free)", "pesto without nuts". */
const reachBack = (claim: Claim, { words, starting, inner, claims }: Scene): Sighting[] => {
  const next = joinedAt(words, claim.to + 1);
  const standsAlone = !next || claims.has(claim.to + (next.plain === "and" ? 2 : 1));
  if (!standsAlone || isAfterOr(words, claim.from)) return [];

  const reached: Sighting[] = [];
  for (let at = claim.from - 1; at >= Math.max(0, claim.from - REACH); at--) {
    const word = words[at];
    if (!word || /[.;!?\n]/.test(words[at + 1]?.gap ?? "")) break;
    const isLink = reached.length === 0 && (isAmong(word, LINKING_WORDS) || word.plain === "and");
    if (!inner.has(at) && !claims.has(at) && isSmallWord(word.plain) && !isLink) break;
    reached.push(...(starting.get(at) ?? []));
    if (!word.isJoined && !claims.has(at)) break;
  }
  return reached;
};

export const reachOf = (claim: Claim, scene: Scene): Sighting[] =>
  offersTheUsual(scene.words, claim.from)
    ? []
    : [...reachAhead(claim, scene), ...reachBack(claim, scene)];

/** These are imitated under their own names anywhere in a phrase: "dairy-free grated cheese". */
const FREELY_IMITATED = wordSet("#milk #lactose #rennet #honey #alcohol #gelatine #sulphites");

/** These only straight after the claim, and last: "vegan chicken", but not "vegan chicken curry". */
const CLOSELY_IMITATED = wordSet("#meat #pork #beef #fish #crustaceans #molluscs #egg");

export const isImitated = (part: Part): boolean =>
  FREELY_IMITATED.has(part) || CLOSELY_IMITATED.has(part);

const ONLY_LIKE = wordSet("style flavor flavored");

const isCloseTo = (claim: Claim, { from, to }: Sighting, words: Word[]): boolean => {
  const between = words.slice(claim.to + 1, from);
  const next = joinedAt(words, to + 1);
  const isLast = !next || isSmallWord(next.plain) || !knownAs([next.key]);
  return (
    from > claim.to &&
    between.every(
      (word) => !knownAs([word.key]) && descriptorNamed(word.plain)?.kind !== "process",
    ) &&
    (ONLY_LIKE.has(next?.key ?? "") || IMITATION_ENDINGS.has(next?.key ?? "") || isLast)
  );
};

/** What a claim takes from a food. It never takes nuts from a nut: "nut-free peanut sauce" has peanuts. */
export const takenBy = (claim: Claim, sighting: Sighting, words: Word[]): Part[] => {
  const { parts, named: usual } = makeupOf(sighting.known);
  const said = words
    .slice(sighting.from, sighting.to + 1)
    .flatMap(({ key }) => knownAs([key]) ?? []);
  const saidParts = said.flatMap((known) => [...makeupOf(known).named]);
  const named = new Set([...usual, ...saidParts.filter((part) => parts.has(part))]);
  const isImitation = (part: Part): boolean =>
    FREELY_IMITATED.has(part) || (CLOSELY_IMITATED.has(part) && isCloseTo(claim, sighting, words));
  // "Halal" says how an animal was killed, and makes no imitation of bacon.
  const deniesKind = !named.has("#pork") || claim.absent.includes("#meat");
  return claim.absent.filter(
    (part) => part !== sighting.known.id && (!named.has(part) || (isImitation(part) && deniesKind)),
  );
};
