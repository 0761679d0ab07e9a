import { describeName, isTapWater, type Shelf, wordsOf } from "../foods";
import { formatIngredient } from "../lines";
import type { Ingredient, RecipeBody } from "../schemas";
import { findUnit } from "../units";
import type { Fault } from "./fault";

/** What one person could be served. `size` is grams or millilitres: near enough alike for this. */
type Portion = { size: number; count?: number; least?: number };

const BY_NAME: [RegExp, Portion][] = [
  [/\b(?:nutmeg|cayenne|saffron|asafoetida|ground clove|baking soda|bicarbonate)\b/, { size: 5 }],
  [/\b(?:salt|baking powder|yeast|extract|essence)$/, { size: 12 }],
  [/\b(?:oil|butter|ghee|lard|vinegar|soy sauce|fish sauce)$/, { size: 100 }],
  [/\b(?:sugar|honey|syrup)$/, { size: 150 }],
  [/\b(?:stock|broth|milk)$/, { size: 900 }],
  [/\b(?:egg|yolk|egg white)$/, { size: 300, count: 4 }],
  [
    /\b(?:(?<!(?:spring|green|pearl|baby) )onion|lemon|lime|avocado|banana|apple)$/,
    { size: 600, count: 4 },
  ],
  [
    /\b(?:breast|thigh|steak|(?<!anchovy )fillet|chop|mince|beef|pork|lamb)$/,
    { size: 750, count: 4, least: 10 },
  ],
  [/\bgarlic$/, { size: 50, count: 10 }],
  [/^(?:whole )?(?:chicken|duck|turkey)$/, { size: 1000, count: 1, least: 10 }],
  [/\b(?:rice|pasta|spaghetti|noodle|lentil|couscous|quinoa)$/, { size: 400, least: 5 }],
];

const BY_SHELF: Partial<Record<Shelf, Portion>> = {
  spice: { size: 25 },
  herb: { size: 150 },
  meat: { size: 750, count: 12 },
  seafood: { size: 750 },
  grain: { size: 500 },
};

const ANY_FOOD = { size: 1000, count: 30 };
const MOST_PACKS = 3;
/** Past the limit, a model is asked again. This many times past it, the recipe is refused. */
const REFUSED_AT = 2;
/** Most of it stays in the pot. */
const NOT_EATEN =
  /\b(?:fry(?:ing)?|brine|brining|boiling|crust|curing|pasta water|confit|bath|cure|soaking|poaching|blanching|pickling)\b/i;
/** Dishes whose salt, sugar, soda or fat is poured away. */
const STEEPED =
  /\b(?:brined?|cured?|pickled?|pickles|gravlax|corned|confit|salt.(?:baked|crusted)|pretzels?|bagels?)\b/i;
const STEEPS = /\b(?:salt|sugar|vinegar|soda|fat|oil)$/i;
/** These are made by the batch, whatever number of servings stands above them. */
const BY_THE_BATCH =
  /\b(?:jam|jelly|marmalade|chutney|preserves|relish|cordial|syrup|rub|seasoning|spice (?:mix|blend)|extract|stock|kimchi|sauerkraut)(?: recipe)?$/i;
const BATCH_SERVINGS = 24;
const STEEPING_SERVINGS = 100;

const portionOf = (name: string): Portion & typeof ANY_FOOD => {
  const words = wordsOf(name).join(" ");
  const shelf = describeName(name).food?.shelf;
  const named = BY_NAME.find(([pattern]) => pattern.test(words))?.[1];
  return { ...ANY_FOOD, ...(named ?? (shelf && BY_SHELF[shelf])) };
};

/** How many times too much or too little the line is. Up to 1 is plausible. */
const excess = ({ name, quantity, unit }: Ingredient, servings: number): number => {
  if (quantity === undefined) return 0;
  if (quantity === 0) return Number.POSITIVE_INFINITY;
  const { size: most, count, least = 0 } = portionOf(name);
  const { kind, size = 0, name: unitName } = findUnit(unit ?? "") ?? {};
  const each = quantity / servings;
  if (kind === "mass") return Math.max((each * size) / most, least / (each * size));
  if (kind === "volume") return (each * size) / most;
  if (kind === "pack") return each / MOST_PACKS;
  return each / (unit && unitName !== "clove" ? ANY_FOOD.count : count);
};

export const implausibleAmounts = ({
  title,
  ingredients,
  servings,
  steps,
}: RecipeBody): Fault[] => {
  const isBatch = BY_THE_BATCH.test(title) && !/ (?:with|in|and) /i.test(title);
  const deepFries = steps.some(({ text }) =>
    /\bdeep.?fr[yi]|\b(?:cm|inch(?:es)?) of (?:\w+ )?oil|\boil\b[^.]{0,60}\b(?:to|reaches|registers|is) (?:about )?(?:3[2-9]|1[6-9])\d/i.test(
      text,
    ),
  );
  const isOnSalt = steps.some(({ text }) => /\bbed\b[^.]{0,30}\bsalt\b/i.test(text));
  const isEaten = ({ name, note = "", group = "" }: Ingredient): boolean =>
    !isTapWater(name) &&
    !NOT_EATEN.test(`${name} ${note} ${group}`) &&
    !(deepFries && /oil$/.test(name)) &&
    !(isOnSalt && /(?:rock|coarse) (?:sea )?salt$/i.test(name));
  return ingredients.filter(isEaten).flatMap((item) => {
    const steeps = STEEPED.test(title) && STEEPS.test(item.name);
    const stretched = steeps ? STEEPING_SERVINGS : isBatch ? BATCH_SERVINGS : servings;
    const times = Math.min(excess(item, servings), excess(item, Math.max(servings, stretched)));
    if (times <= 1) return [];
    const people = servings === 1 ? "1 serving" : `${servings} servings`;
    return {
      kind: "implausible_amount",
      message: `"${formatIngredient(item)}" is not a likely amount for ${people}.`,
      blocking: times > REFUSED_AT,
      subject: item.name,
    };
  });
};
