import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";
import { wordsOf } from "../words";

const ZESTED_AND_JUICED = "zested and juiced";

/** How a food goes into any dish, however the one that it replaces was cut. An empty note is as it comes. */
const always = foodAttribute<string>([
  [
    "",
    "pea, corn, edamame, bean sprout, prawn, scallop, mince, berry, raisin, sultana, chocolate chip, caper",
  ],
  [
    "",
    "@spice, @pantry, @drink, @grain, bay leaf, sesame seed, poppy seed, pine nut, ground almond, desiccated coconut",
  ],
  ["drained", "bean, chickpea, tuna"],
  ["crumbled", "feta, goat cheese, blue cheese"],
  [ZESTED_AND_JUICED, "lemon, lime, orange"],
  [
    "",
    "chicken leg, drumstick, chicken wing, sausage, mussel, clam, lemon juice, lime juice, orange juice, ground ginger",
  ],
  ["grated", "ginger"],
  ["cubed", "tofu, paneer"],
]);

/** The same for what cannot be cubed or grated: how it is cut, and how where a dish needs it fine. */
const ownCuts = foodAttribute<[coarse: string, fine: string]>([
  [["halved", "finely chopped"], "cherry tomato, brussels sprout"],
  [["in small florets", "finely chopped"], "broccoli, cauliflower"],
  [["shredded", "finely chopped"], "kale, cabbage"],
  [["", "finely chopped"], "spinach"],
  [["trimmed", "finely chopped"], "green bean, asparagus"],
  [["sliced", "mashed"], "banana"],
]);

const usually = foodAttribute<string>([
  [
    "chopped",
    "@vegetable, @leaf, @fruit, @nut, @meat, parsley, coriander, mint, dill, basil, chive",
  ],
  ["grated", "cheese"],
  ["", "soft cheese, ricotta, mascarpone"],
]);

/** What comes out of a fresh food before it is cut, in any dish. */
export const trimmingOf = foodAttribute<string>([
  ["cored", "apple, pear, quince"],
  ["stoned", "plum, peach, nectarine, cherry, greengage, damson"],
  ["peeled and stoned", "mango, avocado"],
]);

/** The note for a food's line. `inherited` is that of the line which it replaces. */
export const preparationOf = (food: Food, inherited?: string): string | undefined => {
  const ownCut = ownCuts(food)?.[/grated|finely/.test(inherited ?? "") ? 1 : 0];
  return (ownCut ?? always(food) ?? inherited ?? usually(food)) || undefined;
};

/** What a step calls a line that is not added whole, unless the method already says which part. */
export const inSteps = (
  { name, note }: { name: string; note?: string },
  method: string,
): string | undefined => {
  const fruit = wordsOf(name).join(" ");
  const isSaid = [`${fruit} zest`, `${fruit} juice`, "the zest"].some((part) =>
    method.includes(part),
  );
  return note === ZESTED_AND_JUICED && !isSaid ? `${fruit} zest and juice` : undefined;
};

const weighedInPlural = foodAttribute<boolean>([
  [
    true,
    `@fruit, @nut, bean, chickpea, lentil, split pea, pea, green bean, mushroom, tomato, potato, sweet potato, carrot,
    parsnip, leek, courgette, bell pepper, radish, brussels sprout, olive, prawn, scallop, mussel, sausage, noodle, chocolate chip`,
  ],
  [
    false,
    "rhubarb, melon, watermelon, pineapple, mango, coconut, desiccated coconut, dried fruit, dal, chorizo",
  ],
]);

/** Whether a list says "200 g peas", where a title says "pea soup". What is made from a food is not. */
export const isWeighedInPlural = (food: Food): boolean =>
  food.wholes.length === 0 && (weighedInPlural(food) ?? false);
