import {
  dishIs,
  essentialsOf,
  findDishKind,
  findFoods,
  formedFrom,
  isAnimal,
  isSmallWord,
  isVagueFood,
  type Mention,
  namedDish,
  otherFormsOf,
  playsPart,
  rolesOf,
  says,
  sourcesOf,
  tagSentence,
  wordsOf,
} from "../../foods";
import type { Finding } from "../edits";
import type { Line, Reading, Rule } from "../reading";
import { playing } from "../reading";

/** A food that a title asks for. Any one of these meets it. */
type Need = { any: Mention[]; isSide: boolean };

const LEFT_OUT = /["“][^"”]*["”]|\b\w+[ -](?:free|less|style)\b|\b(?:no|without)[ -]\w+/gi;

/** Without the foods that it only speaks of: 'chickpea "tuna"', "egg-free", "cauliflower steak". */
const literally = (title: string): string => {
  const plain = title.replace(LEFT_OUT, ",");
  const plants = findFoods(plain).filter(({ food }) => !isAnimal(food));
  return [
    ...findDishKind(plain, "figureOfSpeech"),
    ...findDishKind(plain, "likeness").filter(({ start }) =>
      plants.some(({ end, food }) => end === start - 1 && playsPart(food, "imitates")),
    ),
  ].reduce(
    (rest, { start, end }) => rest.slice(0, start) + ",".repeat(end - start) + rest.slice(end),
    plain,
  );
};

/** "Tomato soup" is a food itself, and is made from the one in its name. */
const namedIn = (words: string): Mention[][] =>
  findFoods(words).flatMap((named) => {
    const isItself = playsPart(named.food, "namesake");
    const madeFrom = isItself ? [named] : findFoods(named.name.split(" ").slice(0, -1).join(" "));
    return madeFrom
      .filter(({ food, normName }) => playsPart(food, "namesake") && !isVagueFood(normName))
      .map((raw) => [
        raw,
        named,
        ...findFoods(formedFrom(named.name)),
        ...sourcesOf(named.name),
        ...otherFormsOf(raw.name),
        ...(raw.shelf === "grain" ? findFoods(raw.name.replaceAll(" ", ", ")).slice(-1) : []),
      ]);
  });

const needsOf = ({ dish, sides }: Reading): Need[] => {
  if (dishIs(dish, "accompaniment") && !/ in /i.test(dish)) return [];
  const isImitation = tagSentence(dish).some(
    (tag) => tag.kind === "descriptor" && tag.descriptor.isImitation,
  );
  const isImitated = ({ any: [first] }: Need): boolean =>
    isImitation && first !== undefined && (isAnimal(first.food) || first.shelf === "dairy");
  const { classic, words = [] } = namedDish(dish) ?? {};
  // Char siu and truffles can be bought, but here they are what is being made.
  const isTheDish = ([first]: Mention[]): boolean =>
    !!classic &&
    !!first &&
    rolesOf(first.food).length === 0 &&
    wordsOf(first.name).at(-1) === words.at(-1);
  const named = namedIn(literally(dish)).filter((any) => !isTheDish(any));
  return [
    ...[...named, ...essentialsOf(dish)].map((any) => ({ any, isSide: false })),
    ...namedIn(literally(sides)).map((any) => ({ any, isSide: true })),
  ].filter((need) => !isImitated(need));
};

const linesFor = ({ any }: Need, { lines, linker }: Reading): Line[] => {
  const items = any.flatMap((food) => linker.meaning(food));
  return lines.filter(({ item }) => items.includes(item));
};

/** The lines that the title asks for, by name or by the kind of dish. */
export const namesakesOf = (reading: Reading): Line[] =>
  needsOf(reading).flatMap((need) => linesFor(need, reading));

const sharesAWord = (ours: string, theirs: string): boolean =>
  wordsOf(ours).some((word) => !isSmallWord(word) && wordsOf(theirs).includes(word));

export const wrongDish: Rule = (reading) => {
  const { asked, body, lines, moves } = reading;
  if (asked === undefined || lines.length === 0) return [];
  if (body.title !== asked && !sharesAWord(body.title, asked)) {
    return [
      {
        kind: "wrong_dish",
        message: `The recipe is for ${body.title}, not ${asked}.`,
        blocking: true,
        subject: body.title,
      },
    ];
  }
  const needs = needsOf(reading);
  const missing = needs.filter((need) => linesFor(need, reading).length === 0);
  const countMain = (among: Need[]): number => among.filter(({ isSide }) => !isSide).length;
  // One minor food short is still the dish. With its meat or most of its foods gone, it is another.
  const isMostlyGone = countMain(missing) * 2 > countMain(needs);
  // The list may hold the food under a name that we do not know, or in another language.
  const unknown = lines.filter(
    ({ item, isWater }) => !isWater && findFoods(item.name).length === 0,
  );
  if (
    unknown.length * 2 >= lines.length ||
    unknown.some((line) => !moves.some((move) => move.lines.includes(line)))
  )
    return [];
  return missing.flatMap(({ any, isSide }) =>
    any.slice(0, 1).map(({ name, food }): Finding => {
      const subject = name.toLowerCase();
      const blocking = playsPart(food, "main") || (isMostlyGone && !isSide);
      return {
        kind: "wrong_dish",
        message: `${asked} needs ${subject}, and the ingredients have none.`,
        blocking,
        subject,
      };
    }),
  );
};

/** A cake, unless it is a fish cake. */
export const isPudding = ({ body: { title }, dish }: Reading): boolean =>
  dishIs(dish, "sweet") &&
  !says(title, "savoury") &&
  !findFoods(title).some(
    ({ food }) => playsPart(food, "savoury") || playsPart(food, "clashesWithSweet"),
  );

/** Bacon in a granola was only copied from the kitchen list. */
export const clashingFoods: Rule = (reading) => {
  const { dish, lines, moves } = reading;
  if (!isPudding(reading)) return [];
  return playing(lines, "clashesWithSweet").map((line): Finding => {
    const { item } = line;
    const isUsed = moves.some((move) => move.lines.includes(line));
    return {
      kind: "wrong_dish",
      message: `There is no ${item.name} in ${dish}.`,
      blocking: true,
      subject: item.name,
      edits: isUsed ? undefined : [{ kind: "dropLine", item }],
    };
  });
};
