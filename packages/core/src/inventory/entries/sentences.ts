// The things that one line of text names, with what it says of them.
import { findFoods, listedFood } from "../../foods";
import { nameUnder } from "../../foods/listing";
import { readIngredientLine } from "../../lines";
import { headingWords, type Setting, settingOf } from "./headings";
import type { ListItem } from "./item";
import { readClaim } from "./lack";
import { piecesOf, thingsIn } from "./pieces";
import { namesThing, saysNoThing } from "./remarks";

/** A full stop ends a sentence unless it shortens a word: "2 oz. butter", "approx. 3". */
const SENTENCE_END =
  /(?<=\p{L}{3}|\d|\))(?<!approx|tsp|tbsp|lbs|pkt|pkg|pcs|exp|doz|mrs)[.!]+(?: |$)(?![^()]{0,80}\))|(?<=\?) |,? (?:but(?! (?:not|only|it|they)\b)|although|though) (?![^()]{0,80}\))/iu;
const LABEL =
  /^([^:,()]{1,60}?(?: \([^()]{1,40}\))?)(?::(?!\d\d|\/\/)| [-–—=>]+ | has | contains )(.+)$/;
const PLACE_FIRST = /^((?:in|on) (?:the|my|our) [a-z]+(?: [a-z]+)??),? ((?:i|we|there)\b.+)/i;
const GREETING =
  /^(?:(?:hi|hey|hello|dear)(?: \p{L}+){1,2}[,!]|(?:hi|hey|hello|ok(?:ay)?|so|definitely|sadly|unfortunately|yes|yeah|oh|um+|fyi|ps)\b[,.! ]) */iu;
const AFTERTHOUGHT =
  /(?:,? (?:though|sorry|too|as well|either|please|thanks|i think|x{2,5})){1,3}[.!]?$/i;
/** "No eggs", but not "no added sugar squash". */
const DENIAL = /^(?:no(?: more)?|not any|zero) (?!added |\d)/i;

/** "Fridge: …" and "Vinegar: rice, malt" head a list. "Milk: 2 l" does not. */
const headsList = (label: string, rest: string): boolean => {
  const [first = ""] = piecesOf(rest);
  if (headingWords(label)) return namesThing(rest) || !listedFood(label) || !saysNoThing(first);
  if (!namesThing(label)) return namesThing(rest);
  const name = readIngredientLine(first)[0]?.name ?? "";
  const isSeveral = thingsIn(piecesOf(rest)).length > 1 || piecesOf(rest).length > 1;
  if (listedFood(label))
    return nameUnder(label, name) !== undefined && (isSeveral || !saysNoThing(first));
  return isSeveral && findFoods(rest).length > 1;
};

const itemsOfClaim = (sentence: string, outer: Setting): ListItem[] => {
  const { things, lacking = outer.lacking } = readClaim(
    sentence.replace(GREETING, "").replace(AFTERTHOUGHT, ""),
  );
  const pieces = piecesOf(things);
  // Under "Flour", "plain, wholemeal" are two things.
  const isKind = (piece: string): boolean => nameUnder(outer.food ?? "", piece) !== undefined;
  const named = outer.food && pieces.every(isKind) ? pieces : thingsIn(pieces);
  // "No eggs, milk or butter" denies them all, where "no eggs, milk, butter" may not.
  const deniesAll = DENIAL.test(things) && /,.* n?or /.test(things);
  let isLacking = lacking;
  return named.flatMap((thing) => {
    const claim = readClaim(thing);
    isLacking = claim.lacking ?? isLacking;
    const rest = claim.things.replace(DENIAL, "");
    const isDenied =
      rest !== claim.things && (findFoods(rest).length < 2 || / (?:n?or|and) /.test(rest));
    const setting = { ...outer, lacking: isDenied || deniesAll || isLacking };
    const text = isDenied ? rest : claim.things;
    return (setting.lacking ? text.split(/ n?or /) : [text]).map((one) => ({ text: one, setting }));
  });
};

const itemsOfSentence = (sentence: string, outer: Setting, depth = 0): ListItem[] => {
  const [, label = "", rest = ""] = PLACE_FIRST.exec(sentence) ?? LABEL.exec(sentence) ?? [];
  if (!label || depth > 2) return itemsOfClaim(sentence, outer);
  if (headsList(label.trim(), rest.trim())) {
    return itemsOfSentence(rest.trim(), { ...outer, ...settingOf(label.trim()) }, depth + 1);
  }
  // What follows a thing's own label is about it, unless it names another.
  const pieces = piecesOf(rest);
  const isAbout = !namesThing(rest) && thingsIn([label, ...pieces], true).length === 1;
  return isAbout
    ? [{ text: [label, ...pieces].join(", "), setting: outer }]
    : itemsOfClaim(`${label}, ${rest}`, outer);
};

/** Where one line holds "Fridge: milk; Freezer: peas", each label begins a sentence. */
const NEXT_LABEL = /[;,|] (?=[^:,;|()]{1,30}:)/;

export const itemsOfLine = (text: string, setting: Setting): ListItem[] =>
  text
    .split(SENTENCE_END)
    .flatMap((sentence) => sentence.split(NEXT_LABEL))
    .flatMap((sentence) => itemsOfSentence(sentence.trim(), setting));
