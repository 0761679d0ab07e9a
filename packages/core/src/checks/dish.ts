import { findFoods, type Mention, type Shelf, wordsOf } from "../foods";
import type { RecipeBody } from "../schemas";
import { createLinker } from "../sorting";
import type { Fault } from "./fault";
import { shapedFrom, sourcesOf } from "./home-made";
import { findUnused, isUnknown } from "./lists";

/** What a dish cannot be made without, where its name does not say. Any one of the foods will do. */
const ESSENTIALS: [RegExp, string][] = [
  [/\b(?:omelet(?:te)?|frittata|shakshuka|quiche|carbonara|souffle|benedict)\b/, "egg"],
  [/\bguacamole\b/, "avocado"],
  [/\b(?:hummus|falafel|chana)\b/, "chickpea, bean, broad bean"],
  [
    /\b(?:risotto|paella|biryani|pilaf|pilau|congee|jambalaya|sushi)\b/,
    "rice, barley, orzo, quinoa, bulgur",
  ],
  [/\b(?:dal|dhal|daal|dahl)\b/, "lentil, dal, split pea"],
  [/\b(?:carbonara|lasagn[ae]|macaroni|cacio|puttanesca|arrabbiata)\b/, "pasta"],
  [/\b(?:pad thai|ramen|chow mein|lo mein|pho|laksa|yakisoba)\b/, "noodle, pasta"],
  [/\b(?:gazpacho|caprese|marinara|margherita|bruschetta)\b/, "tomato, passata, bread"],
  [/\b(?:porridge|flapjack|granola)\b/, "oat, rice, millet, flour"],
  [/\b(?:coleslaw|sauerkraut)\b/, "cabbage, coleslaw mix"],
  [/\b(?:ratatouille|moussaka|baba ghanoush)\b/, "eggplant"],
  [/\b(?:rosti|latke|hash brown|dauphinoise|aloo)\b/, "potato, sweet potato"],
  [/\b(?:brownie|chocolate)\b/, "chocolate, cocoa, cacao, chocolate chip, nutella, cake mix"],
  [/\b(?:tzatziki|raita|lassi)\b/, "yogurt"],
  [
    /\b(?:pancake|waffle|crepe|scone|pizza|focaccia)\b/,
    "flour, oat, egg, pizza dough, bread, pancake mix",
  ],
];

/** Forms of a food that go by another name. */
const OTHER_FORMS = new Map([
  ["tomato", "passata, marinara, pasta sauce"],
  ["pork", "sausage, bacon, ham, gammon, chorizo, ground pork"],
  ["beef", "mince, oxtail, meatball"],
  ["chicken", "ground chicken, poussin"],
  ["apple", "applesauce, cider"],
  ["corn", "cornmeal, polenta, masa harina"],
  ["chickpea", "gram flour"],
  ["sweetpotato", "yam"],
  ["ginger", "ginger beer, mixed spice"],
]);

/** The shelves of what a dish is made from. Bread, jam or stock in a title may be what it makes. */
const RAW_SHELVES: Shelf[] = [
  "meat",
  "seafood",
  "vegetable",
  "leaf",
  "fruit",
  "pulse",
  "nut",
  "herb",
];
const NEVER_MADE = /^(?:rice|pasta|spaghetti|noodle|penne|couscous|quinoa|egg|tofu|feta|miso)$/;
/** Names of dishes that hold a food's name and need not hold the food. */
const FIGURES_OF_SPEECH = new RegExp(
  `\\b(?:${[
    "chill?[ie]|chicken.fried(?= steak)|steak(?= (?:fries|chips))|wiener(?= \\w)|mince(?= pie)",
    "welsh rabbit|bombay duck|egg (?:roll|cream)s?|crab ?apples?|date night|(?:texas|cowboy) caviar",
    "(?<=(?:cauliflower|tofu|tempeh|seitan|mushroom|cabbage|carrot|eggplant|aubergine|jackfruit|lentil|bean|chickpea|chocolate) )" +
      "(?:steak|rice|wing|bacon|lox|caviar|scallop|meatball|sausage|salami|mince|pulled pork|carnita)s?",
    "\\w+.(?:free|less|style|fragrant)|(?:no|without)[ -]\\w+",
  ].join("|")})\\b|\\(.*`,
  "gi",
);
/** Steak seasoning and pasta sauce are for their food, not made of it. */
const ACCOMPANIMENT =
  /\b(?:seasoning|sauce|brine|syrup|rub|marinade|dressing|spice|spice \w+|fry)$/;
const IMITATION = /\b(?:vegan|vegetarian|veggie|mock|meatless|plant.based|faux)\b/i;

/** Any one of the foods meets the need. */
type Need = { any: Mention[]; isSide: boolean };

const isRaw = ({ shelf, normName }: Mention): boolean =>
  RAW_SHELVES.includes(shelf) || NEVER_MADE.test(normName);

/** "Tomato soup" is a food itself, and is made from the one in its name. */
const needsNamed = (words: string): Mention[][] =>
  findFoods(words).flatMap((food) => {
    const madeFrom = isRaw(food) ? [food] : findFoods(food.name.split(" ").slice(0, -1).join(" "));
    // "Pulled pork" is pork with something done to it.
    const undone = findFoods(/^\w+ed (.+)/.exec(food.name)?.[1] ?? "");
    return madeFrom
      .filter(isRaw)
      .map((raw) => [
        raw,
        food,
        ...undone,
        ...shapedFrom(food),
        ...findFoods(OTHER_FORMS.get(raw.normName) ?? ""),
      ]);
  });

const needsOf = (title: string): Need[] => {
  const [dish = "", ...sides] = title
    .replace(FIGURES_OF_SPEECH, ",")
    .split(/ (?:with|over|on|for) /i);
  const words = wordsOf(dish).join(" ");
  if (ACCOMPANIMENT.test(words) && !/ (?:in|stir) /.test(words)) return [];
  const essential = ESSENTIALS.filter(([name]) => name.test(words)).map(([, any]) =>
    findFoods(any),
  );
  const isImitated = ({ any: [food] }: Need): boolean =>
    IMITATION.test(title) && /meat|seafood|dairy/.test(food?.shelf ?? "");
  const sources = sourcesOf(dish);
  const named = needsNamed(dish).map((any, at, all) =>
    at === 0 && all.length === 1 ? [...any, ...sources] : any,
  );
  return [
    ...[...named, ...essential].map((any) => ({ any, isSide: false })),
    ...needsNamed(sides.join(", ")).map((any) => ({ any, isSide: true })),
  ].filter((need) => !isImitated(need));
};

const sharesAWord = (ours: string, theirs: string): boolean => {
  const words = wordsOf(theirs);
  return wordsOf(ours).some(
    (word) => !/^(?:and|with|the|a|of|in)$/.test(word) && words.includes(word),
  );
};

export const wrongDish = (body: RecipeBody, title: string | undefined): Fault[] => {
  if (title === undefined || body.ingredients.length === 0) return [];
  const fault = (message: string, subject: string, blocking: boolean): Fault => ({
    kind: "wrong_dish",
    message,
    blocking,
    subject,
  });
  if (body.title !== title && !sharesAWord(body.title, title)) {
    return [fault(`The recipe is for ${body.title}, not ${title}.`, body.title, true)];
  }

  const linker = createLinker(body.ingredients);
  const needs = needsOf(title);
  const missing = needs.filter(({ any }) => any.every((food) => linker.meaning(food).length === 0));
  const countMain = (among: Need[]): number => among.filter(({ isSide }) => !isSide).length;
  // One minor food short is still the dish. With its meat or most of its foods gone, it is another.
  const isMostlyGone = countMain(missing) * 2 > countMain(needs);
  // The list may hold the food under a name that we do not know, or in another language.
  const isReadable =
    missing.length > 0 &&
    !findUnused(body).some(isUnknown) &&
    body.ingredients.filter(isUnknown).length * 2 < body.ingredients.length;
  if (!isReadable) return [];
  return missing.flatMap(({ any, isSide }) =>
    any.slice(0, 1).map(({ name, shelf }) => {
      const isMain = shelf === "meat" || shelf === "seafood" || (isMostlyGone && !isSide);
      const food = name.toLowerCase();
      return fault(`${title} needs ${food}, and the recipe has none.`, food, isMain);
    }),
  );
};
