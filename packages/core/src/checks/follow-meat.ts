import { findFoods, findTools, type Shelf, wordsOf } from "../foods";
import type { Ingredient, RecipeBody } from "../schemas";
import { createLinker, HEAT_VERB } from "../sorting";
import { findTimers } from "../timers";
import { type Meat, rawMeatOf, rawMeatsIn } from "./meats";
import { givesSafeReading } from "./temperatures";

type Sentence = { text: string; place: number; step: number; uses: Ingredient[] };

type Group = { meat: Meat; noun: string; items: Ingredient[] };

/** Meat that nothing shows to be done. `last` cooks it last; without one, nothing cooks it. */
export type Doubt = {
  item: Ingredient;
  meat: Meat;
  noun: string;
  first: Sentence;
  last?: Sentence;
};

const BETWEEN_SENTENCES = /(?<=[.!?]) (?=[A-Z])/;
const HEATS = new RegExp(
  `\\b(?:${HEAT_VERB}|brown|(?<!the )heat|(?:continue|keep) \\w+ing|(?:done|ready) when)(?![a-z])(?: (?:the |some |an? )?)?`,
  "gi",
);
const OVER_HEAT = /\b(?:oven|wok|skillet|pan|pot|fryer|cooker|coals|hot oil)\b/i;
const IN_LIQUID = /\b(?:simmer|boil|braise|stew|poach|pressure|cover and cook)/i;
const ELSEWHERE = /^meanwhile|\b(?:separate|another|second) (?:\w+ )?(?:pan|saucepan|pot|skillet)/i;
const TAKEN_OUT =
  /\b(?:aside|(?:lift|take|scoop) (?:\w+ ){0,2}out|remove(?! the (?:lid|foil|cover))|(?:on|to|onto) a plate)\b(?!.*\b(?:add|return)\b)/i;
const PUT_IN = /\b(?:add|return|stir in|top with)\b/i;
const DONE =
  /(?<!\b(?:not|almost|nearly|t) (?:be |quite |yet )?)\b(?:cooked (?:right |all the way )?through|(?:fully|thoroughly|completely) cooked|no (?:longer|trace of) pink|no pink|juices? runs? clear|fall(?:s|ing)? (?:apart|off the bone)|shreds easily|fork.tender)/i;
const A_SIDE = /\b(?:a|per|each|both) sides?\b/i;
const WHOLE_BIRD = /^(?:\w+ )?(?:whole \w+|turkey(?: crown)?|goose)$/;
const CUT_SMALL = /\b(?:slice|dice|cube|strip|piece|chunk|bite|chop|thin|pound|cutlet)/i;
const LUMPED = /\b(?:everything|it all|ingredients|mixture|filling)\b/i;
const EATEN_RAW = /\b(?:tartare?|nayy?eh?|kitfo|mett|carpaccio)\b/i;

const MINUTES = { anyHeat: 120, wholeBraised: 60, leastWhole: 45, leastPortion: 8, leastSmall: 3 };

/** For each verb of heat, the shelf of its object: "boil the rice", "heat the oven". */
const heatedIn = (text: string): (Shelf | undefined)[] => {
  const things = [...findFoods(text), ...findTools(text)];
  return Array.from(
    text.matchAll(HEATS),
    ({ 0: verb, index }) => things.find(({ start }) => start === index + verb.length)?.shelf,
  );
};

/** Of "marinate 4 hours, then grill 3 minutes", only the three. */
const minutesIn = (sentences: Sentence[]): number =>
  sentences
    .flatMap(({ text }) => text.split(/\bthen\b/i))
    .filter((clause) => heatedIn(clause).some((shelf = "meat") => shelf === "meat"))
    .flatMap((clause) =>
      findTimers(clause).map(({ seconds }) => seconds * (A_SIDE.test(clause) ? 2 : 1)),
    )
    .reduce((sum, seconds) => sum + seconds / 60, 0);

/** Follows the meat in and out of the pan. Where in doubt, a sentence does not cook it. */
const cookingOf = (sentences: Sentence[], names: (sentence: Sentence) => boolean): Sentence[] => {
  let isIn = false;
  return sentences.filter((sentence) => {
    const { text } = sentence;
    const heated = heatedIn(text);
    const isNamed = names(sentence);
    isIn = isNamed || (isIn && !ELSEWHERE.test(text) && !heated.some(Boolean));
    const cooks = isIn && (heated.length > 0 || (isNamed && OVER_HEAT.test(text)));
    if (TAKEN_OUT.test(text)) isIn = false;
    return cooks;
  });
};

const isShownDone = (
  item: Ingredient,
  meat: Meat,
  named: Sentence[],
  cooking: Sentence[],
): boolean => {
  const about = [...named, ...cooking];
  if (about.some(({ text }) => givesSafeReading(text, meat))) return true;
  const name = wordsOf(item.name).join(" ");
  const isWhole =
    WHOLE_BIRD.test(name) || (name === meat.noun && item.quantity === 1 && !item.unit);
  const minutes = minutesIn(cooking);
  // What simmered before the meat last went in may have simmered without it.
  const entry = named.findLast(
    (sentence) => cooking.includes(sentence) || PUT_IN.test(sentence.text),
  );
  const simmered = minutesIn(
    cooking.filter(({ text, place }) => place >= (entry?.place ?? 0) && IN_LIQUID.test(text)),
  );
  if (simmered >= (isWhole ? MINUTES.wholeBraised : meat.braised)) return true;
  if (minutes >= MINUTES.anyHeat && !isWhole) return true;

  const said = [name, item.note, ...named.map(({ text }) => text)].join();
  const isSmall = meat.what !== "Poultry" || CUT_SMALL.test(said);
  const least = isWhole ? MINUTES.leastWhole : isSmall ? MINUTES.leastSmall : MINUTES.leastPortion;
  // "Two minutes, until cooked through" leaves the cook to trust the clock.
  return about.some(({ text }) => DONE.test(text)) && (minutes === 0 || minutes >= least);
};

/** The raw meats by what a step calls them, since "the chicken" is its thighs and its wings. */
const groupsOf = (ingredients: Ingredient[]): Group[] => {
  const groups = new Map<string, Group>();
  for (const item of ingredients) {
    const meat = rawMeatOf(item);
    if (!meat) continue;
    const noun = meat.named.exec(wordsOf(item.name).join(" "))?.[0] ?? meat.noun;
    const key = meat.what + noun;
    groups.set(key, { meat, noun, items: [...(groups.get(key)?.items ?? []), item] });
  }
  return [...groups.values()];
};

export const findDoubts = ({ title, ingredients, steps }: RecipeBody): Doubt[] => {
  const meats = rawMeatsIn(ingredients);
  if (meats.length === 0) return [];
  const linker = createLinker(ingredients);
  const sentences = steps
    .flatMap(({ text: whole }, step) =>
      whole.split(BETWEEN_SENTENCES).map((text) => ({ text, step })),
    )
    .map((sentence, place) => ({ ...sentence, place, uses: linker.usedBy(sentence) }));
  const doubts = groupsOf(ingredients).flatMap(({ meat, noun, items }): Doubt[] => {
    const names = ({ text, uses }: Sentence): boolean =>
      items.some((line) => uses.includes(line)) ||
      (meats.length === 1 &&
        findFoods(text).length === 0 &&
        meat.named.test(wordsOf(text).join(" ")));
    // Meat that no step uses in any words is an unused ingredient, and a cue would hide that.
    const means = sentences.some(names) ? names : ({ text }: Sentence) => LUMPED.test(text);
    const named = sentences.filter(means);
    const cooking = cookingOf(sentences, means);
    const [item, first] = [items[0], named[0]];
    const isMeantRaw = cooking.length === 0 && meat.what !== "Poultry" && EATEN_RAW.test(title);
    if (!item || !first || isMeantRaw || isShownDone(item, meat, named, cooking)) return [];
    // Beside minced pork, a reading for "the pork" must be safe for that too.
    const strictest = meats.find((other) => other.named.test(noun)) ?? meat;
    return [{ item, meat: strictest, noun, first, last: cooking.at(-1) }];
  });
  // Beef and pork that are cooked together need one cue.
  return doubts.filter(
    ({ meat, last }, at) =>
      !last || at === doubts.findIndex((other) => other.meat === meat && other.last === last),
  );
};
