import {
  describeName,
  findFoods,
  findTools,
  kinKeys,
  type Mention,
  type Shelf,
  wordsOf,
} from "../foods";
import { RECENT_LINES, remember } from "../remember";
import type { IngredientFields } from "../schemas";
import { PLAIN_WORDS, STEP_VERBS } from "./cooking-words";
import { isGeneralName } from "./general-names";
import type { SortedStep } from "./sorted-recipe";

type Listed = Pick<IngredientFields, "name" | "note" | "group">;

/** Matches what steps say against one list of ingredients. */
export type Linker<Item> = {
  /** The ingredients that a food in a step can mean. None, if it is unlisted. */
  meaning(mention: Pick<Mention, "name" | "shelf">): Item[];
  /** The ingredients that a step uses, in the list's order. */
  usedBy(step: SortedStep): Item[];
};

type Known = { keys: string[]; kin: Set<string>; words: string[]; shelf?: Shelf };
type Entry<Item> = Known & { item: Item; asides: Known };

const EVERYTHING =
  /\b(?:all(?: of)?(?: the| your)?|(?:combine|mix|blend|whisk|stir)(?: together)? the) ingredients\b/i;
const SALT_OR_PEPPER = /(?:^| )salt$|^(?:ground )?(?:black |white )?pepper$/;
/** Chicken stock is no chicken, and peanut butter no butter. */
const FLAVOURED = /^(?:stock|broth|bouillon|cube|sauce|paste|seasoning|fat|soup|gravy)$/;
const FLESH = /^(?:beef|pork|lamb|veal|venison|chicken|turkey|duck|bacon)$/;
/** Any nut may be among mixed nuts. */
const MIXTURE = /\b(?:mixed|assorted|bouquet garni|herbe)\b/;
const NUT_BUTTER =
  /\b(?:peanut|almond|cashew|nut|apple|cocoa) butter\b|\bbutter (?:bean|lettuce)\b/;

/** Words that take in several ingredients at once. */
const COLLECTIVES: [RegExp, (listed: Known) => boolean][] = [
  [
    / (?:season to taste|season (?:well|generously|lightly)|seasoning) | season $/,
    ({ words }) => SALT_OR_PEPPER.test(words.join(" ")),
  ],
  [
    / (?:the|all|and|add|with|ground) (?:spice|seasoning) /,
    ({ shelf, words }) =>
      shelf === "spice" ||
      (shelf === "herb" && words.some((word) => /^(?:dried|ground|oregano|bay)$/.test(word))),
  ],
  [
    / (?:the|all|and|add|chopped) (?:vegetable|veg|veggie) (?!oil|stock|broth)/,
    ({ shelf }) => shelf === "vegetable",
  ],
  [/ meat /, ({ shelf }) => shelf === "meat"],
  [/ the fruit /, ({ shelf }) => shelf === "fruit"],
  [/ the herb /, ({ shelf }) => shelf === "herb"],
  [/ bird /, ({ words }) => /chicken|turkey|duck|goose/.test(words.at(-1) ?? "")],
  [/ the (?:stiff |beaten )?white (?!wine|sauce)/, ({ words }) => words.join(" ") === "egg white"],
];

const know = (names: string[]): Known => {
  const described = names.map(describeName);
  return {
    keys: described.map(({ foodKey }) => foodKey).filter(Boolean),
    kin: new Set(described.flatMap((description) => [...kinKeys(description).keys()])),
    words: names.flatMap(wordsOf),
    shelf: described[0]?.food?.shelf,
  };
};

const knowFood = remember(RECENT_LINES, (name) => know([name]));
const knowChoices = remember(RECENT_LINES, (name) => know(name.split(/ (?:or|and|&) |\//i)));
const knowFoodsIn = remember(RECENT_LINES, (text) => know(findFoods(text).map(({ name }) => name)));

/** Whether a step means a listed thing that the vocabulary lacks, or means it among others. */
const namingTest = remember(RECENT_LINES, (text): ((listed: Known) => boolean) => {
  const claimed = new Set(
    [...findFoods(text), ...findTools(text)].flatMap(({ name }) => wordsOf(name)),
  );
  const said = wordsOf(text);
  // "Chop" is a verb, but "the chops" are not.
  const isTelling = (word: string, at: number): boolean =>
    word.length > 2 &&
    !claimed.has(word) &&
    !PLAIN_WORDS.has(word) &&
    (!STEP_VERBS.has(word) || said[at - 1] === "the");
  const spare = new Set(said.filter(isTelling));
  const phrase = ` ${said.join(" ")} `;
  const together = COLLECTIVES.filter(([word]) => word.test(phrase));
  return (listed) =>
    listed.words.some((word) => spare.has(word)) ||
    (listed.words.length > 1 && phrase.includes(` ${listed.words.join(" ")} `)) ||
    together.some(([, takesIn]) => takesIn(listed));
});

const isAnimal = (shelf: Shelf): boolean => shelf === "meat" || shelf === "seafood";

const isShortFor = (said: Known, shelf: Shelf, listed: Known): boolean => {
  if (isAnimal(shelf) && listed.words.some((word) => FLAVOURED.test(word))) return false;
  if (String(said.words) === "butter" && NUT_BUTTER.test(listed.words.join(" "))) return false;
  const telling = said.words.filter((word) => !PLAIN_WORDS.has(word));
  return (telling.length > 0 ? telling : said.words).every((word) => listed.words.includes(word));
};

/** Pork ribs are no beef, though "ribs" alone may be. */
const isCalled = (said: Known, shelf: Shelf, { words, shelf: listedOn }: Known): boolean =>
  isGeneralName(said.words, words) &&
  !(isAnimal(shelf) && words.some((word) => FLAVOURED.test(word))) &&
  !(isAnimal(shelf) && listedOn && !isAnimal(listedOn)) &&
  !(FLESH.test(String(said.words)) && words.some((word) => FLESH.test(word)));

/** "Chipotles in adobo" come with their adobo sauce. */
const isPackedWith = ({ words: [first, form = ""] }: Known, { words }: Known): boolean =>
  /^(?:sauce|juice|brine|syrup|oil)$/.test(form) && words.join(" ").endsWith(` in ${first}`);

const isSame = (said: Known, listed: Known): boolean =>
  said.keys.some((key) => listed.keys.includes(key));

const isKin = (said: Known, listed: Known): boolean =>
  listed.keys.some((key) => said.kin.has(key)) || said.keys.some((key) => listed.kin.has(key));

/** Pimentón is smoked paprika, and so "the paprika". */
const isShortForOtherName = (said: Known, { keys: [key = ""], words, shelf }: Known): boolean =>
  shelf === said.shelf && key !== words.join("") && said.keys.some((own) => key.endsWith(own));

const isSalt = (words: string[]): boolean => words.at(-1) === "salt";

/** Long names are often spelled two ways in one recipe, but start alike. */
const isMisspelling = (ours: string, theirs: string): boolean =>
  Math.min(ours.length, theirs.length) >= 9 &&
  ours.length - theirs.length <= 1 &&
  theirs.length - ours.length <= 1 &&
  ours.slice(0, 6) === theirs.slice(0, 6);

/** Sugar in the cake and sugar in the icing: a step under "Icing" means the second. */
const nearest = <Item extends Listed>(items: Item[], group: string | undefined): Item[] => {
  if (!group) return items;
  const part = wordsOf(group).filter((word) => !PLAIN_WORDS.has(word));
  const near = items.filter((item) =>
    wordsOf(item.group ?? "").some((word) => part.includes(word)),
  );
  return near.length > 0 ? near : items;
};

export const createLinker = <Item extends Listed>(items: Item[]): Linker<Item> => {
  const entries = items.map(
    (item): Entry<Item> => ({
      item,
      ...knowChoices(item.name),
      asides: knowFoodsIn(`${item.name}, ${item.note ?? ""}`),
    }),
  );
  const meanings = new Map<string, Item[]>();

  /** "Rice and peas" is a dish to the vocabulary, and two lines to this list. */
  const meaningApart = (name: string): Item[] =>
    name.includes(" and ") ? findFoods(name.replace(" and ", ", ")).flatMap(meaning) : [];

  const findMeaning: Linker<Item>["meaning"] = ({ name, shelf }) => {
    const said = knowFood(name);
    const closestFirst: ((entry: Entry<Item>) => boolean)[] = [
      (entry) => isSame(said, entry),
      (entry) => isKin(said, entry) && isShortFor(said, shelf, entry),
      (entry) => isKin(said, entry),
      (entry) => isShortFor(said, shelf, entry),
      ({ asides }) => isSame(said, asides) || isKin(said, asides),
      (entry) => isPackedWith(said, entry),
      (entry) => isCalled(said, shelf, entry),
      (entry) => isShortForOtherName(said, entry),
      (entry) => entry.shelf === "seafood" && String(said.words) === "fish",
      (entry) => entry.shelf === shelf && MIXTURE.test(entry.words.join(" ")),
      ({ words }) => isSalt(words) && isSalt(said.words),
      ({ words }) => words.some((word) => isMisspelling(word, String(said.words))),
    ];
    const test = closestFirst.find((fits) => entries.some(fits));
    return test ? entries.filter(test).map(({ item }) => item) : meaningApart(name);
  };

  const meaning: Linker<Item>["meaning"] = (mention) => {
    const found = meanings.get(mention.name) ?? findMeaning(mention);
    meanings.set(mention.name, found);
    return found;
  };

  return {
    meaning,
    usedBy: ({ text, group }) => {
      if (EVERYTHING.test(text)) return nearest(items, group);
      const mentions = findFoods(text);
      const used = new Set(mentions.flatMap((mention) => nearest(meaning(mention), group)));
      const isNamed = namingTest(text);
      return entries
        .filter((entry) => used.has(entry.item) || isNamed(entry))
        .map(({ item }) => item);
    },
  };
};
