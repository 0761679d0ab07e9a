import { descriptorNamed } from "./descriptors";
import { isSmallWord } from "./nouns";
import {
  CONJUNCTIONS,
  DETERMINERS,
  LEADS_TO_VERB,
  NEGATIONS,
  OPENS_A_CLAUSE,
  PRONOUNS,
} from "./tables/small-words";
import { isThing, isWord, isWordIn, type Span, type Tag, tagsBefore } from "./tags";
import { readVerb, type Verb, type VerbForm } from "./verbs";

/**
 * A word's neighbours in its clause. `previous` has been placed already, and `next` has not. It
 * `opensSentence` if no verb or food has come before it.
 */
type Place = { previous?: Tag; next?: Tag; opensSentence: boolean; earlier: Tag[] };

const isArticle = (tag: Tag | undefined): boolean =>
  tag?.kind === "number" && tag.isImplied && !tag.unit;

const opensNounPhrase = (tag: Tag | undefined): boolean =>
  isWordIn(tag, DETERMINERS) || tag?.kind === "number";

const isManner = (tag: Tag | undefined): boolean =>
  tag?.kind === "descriptor" ? tag.descriptor.kind === "manner" : /..ly$/.test(tag?.text ?? "");

/** "In a bowl whisk the eggs" lacks its comma. */
const followsItsPlace = ({ previous, next, opensSentence, earlier }: Place): boolean =>
  opensSentence && previous?.kind === "tool" && next !== undefined && isWord(earlier.at(-1), "in");

const opensClause = (place: Place): boolean =>
  place.previous === undefined ||
  isWordIn(place.previous, LEADS_TO_VERB) ||
  isManner(place.previous) ||
  followsItsPlace(place);

/** "Bring to the boil" boils, though "the boil" is a noun. */
const isBroughtTo = (verb: Verb, { earlier }: Place): boolean =>
  (verb.method === "boil" || verb.method === "simmer") &&
  !verb.isAmbiguous &&
  earlier.slice(0, 3).some((tag) => isWord(tag, "to", "at"));

/** "Over low heat", "the cooking liquid" and "each slice" hold no verb. */
const isInNounPhrase = ({ previous }: Place, form: VerbForm): boolean =>
  isArticle(previous) ||
  (previous?.kind === "number" && previous.unit !== undefined) ||
  (isWordIn(previous, DETERMINERS) && !isWord(previous, "this", "that", "all")) ||
  (previous?.kind === "descriptor" && !isManner(previous) && form !== "past") ||
  (form === "base" && isWord(previous, "of", "from", "off", "on", "over", "no"));

/** "Cream the butter", "and roast until golden", "Brown beef in batches"; but "milk and cream". */
const actsOnWhatFollows = (verb: Verb, isFood: boolean, place: Place): boolean => {
  const { next, opensSentence, previous } = place;
  if (!opensClause(place) || isWord(next, "of")) return false;
  if (isWord(previous, "to") && isFood && !isWordIn(next, DETERMINERS) && !isWordIn(next, PRONOUNS))
    return false;
  if (opensNounPhrase(next) || isWordIn(next, PRONOUNS) || isWord(next, "together")) return true;
  if (next?.kind === "time" || next?.kind === "heat" || (isManner(previous) && !isThing(next)))
    return true;
  if (opensSentence) return next !== undefined && (!isFood || !isWordIn(next, CONJUNCTIONS));
  if (isFood) return verb.method !== undefined && isWord(next, "until", "for", "at");
  // In "the stock and warm milk" it only describes.
  return !isThing(next) || !descriptorNamed(verb.word) || (verb.method ?? "warm") !== "warm";
};

const isVerbHere = (tag: Tag, verb: Verb, form: VerbForm, place: Place): boolean => {
  if (form === "past") return !isThing(tag) && !descriptorNamed(tag.text.toLowerCase());
  if (form === "ing") return !isThing(tag) && !isInNounPhrase(place, form) && !describes(place);
  if (form === "third") return !verb.isAmbiguous && !isThing(tag) && isSubject(place.previous);
  if (verb.isAmbiguous) return actsOnWhatFollows(verb, tag.kind === "food", place);
  if (isThing(tag)) return opensClause(place) && !endsAList(place);
  return isBroughtTo(verb, place) || !isInNounPhrase(place, form);
};

/** The "boiling" of "in boiling water", but not of "continue boiling". */
const describes = ({ previous, next }: Place): boolean =>
  previous !== undefined &&
  previous.kind !== "verb" &&
  (isThing(next) ||
    (next?.kind === "word" && !isSmallWord(next.word) && !isManner(next) && next.word !== "often"));

const isSubject = (tag: Tag | undefined): boolean =>
  tag?.kind === "food" || isWord(tag, "it", "mixture");

/** "A bowl and whisk" may name two tools, and "a pan and grill for 5 minutes" does not. */
const endsAList = ({ next, earlier }: Place): boolean =>
  next === undefined && earlier[1]?.kind === "tool";

const spanOf = ({ text, start, end, sentence, clause }: Span): Span => ({
  text,
  start,
  end,
  sentence,
  clause,
});

/** "Do not let it boil", but not "until no longer pink and add". */
const isNegatedAfter = (earlier: Tag[]): boolean =>
  isWordIn(
    earlier.slice(0, 4).find((tag) => isWordIn(tag, NEGATIONS) || isWordIn(tag, CONJUNCTIONS)),
    NEGATIONS,
  );

const placeWord = (tags: Tag[], at: number, tag: Tag, opensSentence: boolean): Tag => {
  if (tag.kind === "verb")
    return { ...tag, isNegated: isNegatedAfter(tagsBefore(tags, at, "clause")) };
  if (tag.kind !== "word" && !isThing(tag)) return tag;
  const word = tag.kind === "word" ? tag.word : tag.text.toLowerCase();
  const read = readVerb(word);
  const next = tags[at + 1]?.clause === tag.clause ? tags[at + 1] : undefined;
  const earlier = read ? tagsBefore(tags, at, "clause") : [];
  if (
    read &&
    isVerbHere(tag, read.verb, read.form, { previous: earlier[0], next, opensSentence, earlier })
  ) {
    if (tag.kind === "food" && read.verb.takesOwnFood) return { ...tag, verb: read.verb };
    return { ...spanOf(tag), kind: "verb", ...read, isNegated: isNegatedAfter(earlier) };
  }
  const descriptor = tag.kind === "word" && (descriptorNamed(word) ?? descriptorNamed(tag.lemma));
  if (!descriptor || (descriptor.kind === "noun" && !isThing(next))) return tag;
  const verb = read?.form === "base" ? undefined : read?.verb;
  return { ...spanOf(tag), kind: "descriptor", descriptor, verb };
};

const openClausesAtVerbs = (tags: Tag[]): void => {
  let opened = 0;
  tags.forEach((tag, at) => {
    const joinsVerb = tags[at + 1]?.kind === "verb" && isWord(tag, "and", "or", "but");
    const opens = joinsVerb || isWordIn(tag, OPENS_A_CLAUSE);
    if (opens && tags[at - 1]?.clause === tag.clause + opened) opened += 1;
    tag.clause += opened;
  });
};

/** Tells verbs and descriptors from nouns by where they stand, and opens a clause at each new verb. */
export const placeWords = (tags: Tag[]): Tag[] => {
  let lastBegun = -1;
  tags.forEach((tag, at) => {
    const placed = placeWord(tags, at, tag, tag.sentence > lastBegun);
    if (placed.kind === "verb" || placed.kind === "food") lastBegun = tag.sentence;
    tags[at] = placed;
  });
  openClausesAtVerbs(tags);
  return tags;
};
