import {
  comesPackedIn,
  isAnimal,
  isLooseNameFor,
  isMixture,
  isNeverShortFor,
  isOnlyFlavoured,
  PHRASES,
} from "../foods";
import { isTelling, type Known } from "./known";

/** A line of the list. `asides` are the foods anywhere in it, its note included. */
export type KnownLine = Known & { asides: Known };

type Rule = (said: Known, line: KnownLine) => boolean;

const isSame = (said: Known, listed: Known): boolean =>
  said.keys.some((key) => listed.keys.includes(key));

/** Penne is "the pasta", and eggs give "the yolks". */
const isKin = (said: Known, listed: Known): boolean =>
  listed.keys.some((key) => said.kin.has(key)) || said.keys.some((key) => listed.kin.has(key));

const saysFlesh = ({ food }: Known): boolean => food !== undefined && isAnimal(food);

/** "The coconut" is the coconut milk, but "the chicken" is never the chicken stock. */
const isShortFor: Rule = (said, line) => {
  if (saysFlesh(said) && isOnlyFlavoured(line.words)) return false;
  const telling = said.words.filter(isTelling);
  const words = telling.length > 0 ? telling : said.words;
  return words.every((word) => line.words.includes(word)) && !isNeverShortFor(words, line.words);
};

const isKinAndShortFor: Rule = (said, line) => isKin(said, line) && isShortFor(said, line);

/** The parsley of "herbs, such as parsley". */
const isNamedInTheNote: Rule = (said, { asides }) => isSame(said, asides) || isKin(said, asides);

const isPackedWith: Rule = (said, line) => comesPackedIn(line.words, said.words);

/** Marsala is "the wine". A loose word for flesh means only flesh. */
const isLooseName: Rule = (said, line) =>
  isLooseNameFor(said.words, line.words) &&
  !(saysFlesh(said) && (isOnlyFlavoured(line.words) || (line.food && !isAnimal(line.food))));

const isOnSameShelf: Rule = (said, { food }) =>
  food !== undefined && food.shelf === said.food?.shelf;

/** Pimentón is smoked paprika, and so "the paprika". */
const isShortForOtherName: Rule = (said, line) =>
  isOnSameShelf(said, line) &&
  line.food?.names.some((name) => name.endsWith(` ${said.words.join(" ")}`)) === true &&
  !isNeverShortFor(said.words, line.words);

/** Any nut may be among mixed nuts. */
const mayBeInMixture: Rule = (said, line) => isOnSameShelf(said, line) && isMixture(line.words);

const SEASONING = new RegExp(`^${PHRASES.SEASONING}$`);

/** A writer who lists garlic salt may add "sea salt". */
const isSameSeasoning: Rule = (said, line) =>
  isOnSameShelf(said, line) &&
  said.words.at(-1) === line.words.at(-1) &&
  SEASONING.test(said.words.at(-1) ?? "");

/** Golden mushroom soup is "the cream of mushroom soup". */
const endsAlike: Rule = (said, line) =>
  said.words.length > 2 && said.words.slice(-2).join() === line.words.slice(-2).join();

const SHORTEST_MISSPELLED = 9;

/** Long names are often spelled two ways in one recipe, but start alike. */
const isMisspelling: Rule = (said, line) => {
  const ours = said.words.join("");
  return line.words.some(
    (theirs) =>
      Math.min(ours.length, theirs.length) >= SHORTEST_MISSPELLED &&
      Math.abs(ours.length - theirs.length) <= 1 &&
      ours.slice(0, 6) === theirs.slice(0, 6),
  );
};

const CLOSEST_FIRST: Rule[] = [
  isSame,
  isKinAndShortFor,
  isKin,
  isShortFor,
  isNamedInTheNote,
  isPackedWith,
  isLooseName,
  isShortForOtherName,
  mayBeInMixture,
  isSameSeasoning,
  endsAlike,
  isMisspelling,
];

/** The lines that a step's food means: all those that fit the closest rule which any fits. */
export const linesMeant = <Line extends KnownLine>(said: Known, lines: Line[]): Line[] => {
  const rule = CLOSEST_FIRST.find((fits) => lines.some((line) => fits(said, line)));
  return rule ? lines.filter((line) => rule(said, line)) : [];
};
