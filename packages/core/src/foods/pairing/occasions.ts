import { descriptorNamed, isSmallWord } from "../language";
import { readVerb } from "../language/verbs";
import { wordsOf } from "../words";
import type { Cuisine } from "./cuisines";

export type Meal =
  | "breakfast"
  | "lunch"
  | "dinner"
  | "packed"
  | "side"
  | "snack"
  | "pudding"
  | "cake"
  | "baking"
  | "drink";

const MEALS: Record<Meal, string> = {
  packed: "packed, lunchbox, picnic",
  breakfast: "breakfast, brunch, morning",
  lunch: "lunch, light, starter",
  side: "side",
  snack: "snack, nibble",
  cake: "cake",
  pudding: "pudding, dessert, pud, afters, sweet, treat",
  baking: "baking",
  drink: "drink, beverage",
  dinner: "dinner, supper, tonight, main, weeknight, evening, comfort, comforting, hearty, warming",
};

const CUISINES: Record<Cuisine, string> = {
  european: "european, italian, mediterranean, british",
  middleEastern: "lebanese, turkish, moroccan, persian",
  southAsian: "indian, pakistani",
  eastAsian: "chinese, asian",
  latin: "mexican",
};

/** Phrases that would be misread word by word, and the word that each comes to. */
const IDIOMS: [phrase: RegExp, word: string][] = [
  [/\b(?:no|without)[ -]bak(?:e|ing)\b/i, "unbaked"],
  [/\b(?:no|without)[ -]cook(?:ing)?\b/i, "uncooked"],
  [/\b(?:to|i|we|lets?) bake\b|\bbake (?:something|sale)\b/i, "baking"],
  [/\b(?:not|nothing|no|non)[ -](?:too |very )?(?:spicy|hot)\b/i, "mild"],
  [/(?<=\b(?:for|friendly|quick|easy|kids'?) )tea\b/i, "dinner"],
  [/\bchocolate?y\b|\bchoccy\b/i, "chocolate"],
  [/\bcheese?y\b/i, "cheese"],
  [/\bgarlicky\b/i, "garlic"],
  [/\b(lemon|tomato|ginger|coconut|mushroom|fish|mint)e?y\b/i, "$1"],
  [/\bfruity\b/i, "dessert"],
  [/\bhalf an? hour\b/i, "quick"],
  [/\bmeaty\b/i, "protein"],
  [/\b(?:one|1|single)[ -](?:pan|pot|tray)\b/i, "onepot"],
  [/\b(\w+)(?:['’]s| is| has)? (?:broken?|bust|not working|isn['’]?t working)\b/i, "no $1"],
  [/\b(?:smooth|blended) (?=(?:\w+ )?soup)/i, "blender "],
  // What a side is to go with is not what is wanted.
  [/\bsides?(?: dish(?:es)?)? (?:for|with|to go with) [^,]*|\bsomething to go with [^,]*/i, "side"],
];

export const plainWish = (text: string): string =>
  IDIOMS.reduce((rest, [phrase, word]) => rest.replace(phrase, word), text);

const MINUTES = /\b(\d{1,3}) ?min/;
const QUICK_MINUTES = 30;
const QUICK = "quick, quickly, fast, speedy, hurry, rush, minute, min";

const LEANINGS = {
  protein: "protein",
  lowStarch: "carb, keto",
  spicy: "spicy, fiery",
  unbaked: "unbaked",
  uncooked: "uncooked",
  onePot: "onepot",
  cooked: "warm, hot",
};

/** Words of a wish that ask for nothing in particular. */
const FILLERS = `a an the some something anything any i im ive id ill we weve were me my our us you he she hes shes
  they them their her his it its this that these those is am are was be been has have had got get getting do dont
  doesnt not no can cant could would should will want wanna need like love fancy feel feeling craving think to for of
  with without and or but so in on at by from up out off over under about after before around into as if when what
  whats how who just only really very too all much many more lot bit also please pls thanks help give show suggest
  use using used make making cook cooking eat eating serve feed go going gone come coming finish turn bad expire soon
  leftover left old spare extra dish meal food recipe idea option easy simple nice good great tasty yummy delicious
  healthy cheap budget cosy cozy filling fresh special lazy tired hungry busy
  picky fussy mild low high prep batch store shop shopping buy fridge kitchen cupboard pantry home school work
  time hour day night today tomorrow week weekend monday tuesday wednesday thursday friday saturday sunday one two
  three four five six seven eight people person adult family friend guest kid child toddler teen son daughter wife
  husband partner sister brother mum mom dad parent starving grandma gran neighbour flatmate date law everyone myself
  theres there here now then than still left half whole big small little load ton few couple bag pack tin jar bunch
  need needs wilting sad limp overripe ripe open opened waste rid late early long rainy cold winter summer autumn spring
  proper decent fancy impressive impress different new usual boring fun best better ideally preferably maybe
  effort fuss faff washing less least most max keep take bring ahead freeze friendly based style kind sort thing
  whip throw put together rustle knock got nothing else year birthday party sale
  actually honestly basically quite pretty kinda super student pregnant soothing gentle poorly ill sick hungover exhausted
  savoury savory crunchy crispy colourful summery wintry autumnal refreshing posh indulgent homely rustic
  knackered nourishing wholesome satisfying affordable frugal straightforward foolproof beginner office desk gym`;

/** In a longer wish, or past this many, unknown words are talk around it and not the name of a dish. */
const LONGEST_UNKNOWN_NAME = 2;
const LONGEST_TERSE_WISH = 8;

const wordsIn = (list: string): Set<string> => new Set(wordsOf(list));

const keyFor = <Key extends string>(table: Record<Key, string>, words: string[]): Key | undefined =>
  (Object.keys(table) as Key[]).find((key) => words.some((word) => wordsIn(table[key]).has(word)));

let known: Set<string> | undefined;

export type Occasion = {
  meal?: Meal;
  cuisine?: Cuisine;
  leaning?: keyof typeof LEANINGS;
  isMild: boolean;
  /** The longest that it may take, in minutes. */
  within?: number;
  /** Whether it says more than these, which only a model can make sense of. */
  saysMore: boolean;
};

/**
 * When and how the cook wants to eat, from the words of a wish that name no food, tool or dish.
 * `isAboutFood` says that its other words did.
 */
export const readOccasion = (text: string, isAboutFood = false): Occasion => {
  const words = wordsOf(text).filter((word) => !/^\d/.test(word));
  known ??= wordsIn([FILLERS, QUICK, ...[MEALS, CUISINES, LEANINGS].flatMap(Object.values)].join());
  // What follows "for" is the occasion, and no dish.
  const asked = words.includes("for") ? words.slice(0, words.lastIndexOf("for")) : words;
  const unknown = asked.filter(
    (word) => !known?.has(word) && !descriptorNamed(word) && !readVerb(word) && !isSmallWord(word),
  ).length;
  const meal = keyFor(MEALS, words);
  const isQuick = words.some((word) => wordsIn(QUICK).has(word));
  const isLong = unknown > LONGEST_UNKNOWN_NAME || words.length > LONGEST_TERSE_WISH;
  const isTalk = isLong && (isAboutFood || meal !== undefined);
  return {
    meal,
    cuisine: keyFor(CUISINES, words),
    leaning: keyFor(LEANINGS, words),
    isMild: words.includes("mild"),
    within: Number(MINUTES.exec(text)?.[1]) || (isQuick ? QUICK_MINUTES : undefined),
    saysMore: unknown > 0 && !isTalk,
  };
};
