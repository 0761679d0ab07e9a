import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";

/** The most grams that one person could be served. */
export const mostGramsOf: (food: Food) => number | undefined = foodAttribute<number>([
  [0.5, "saffron"],
  [3, "nutmeg, mace, cayenne, clove, asafoetida, baking soda"],
  [
    6,
    "chilli flake, turmeric, pepper, white pepper, cardamom, allspice, star anise, bay leaf, almond extract",
  ],
  [8, "chilli powder, cinnamon, ground ginger, mixed spice, five spice"],
  [12, "salt, baking powder, yeast, vanilla, stock cube"],
  [18, "@spice"],
  [45, "garlic, ginger, fish sauce, worcestershire, sesame oil, mustard"],
  [
    100,
    "oil, butter, lard, vinegar, soy sauce, miso, tomato paste, curry paste, cocoa, cornstarch",
  ],
  [150, "@herb, sugar, honey, maple syrup, golden syrup, chilli"],
  [250, "egg, rice, lentil, dal, couscous, quinoa, oat, @nut"],
  [350, "pasta, noodle, flour, cheese, lemon, lime"],
  [500, "@grain, onion"],
  [750, "@meat, @seafood, @fruit"],
  [900, "stock, milk"],
  [
    1200,
    "whole chicken, whole duck, whole turkey, goose, ham, gammon, lamb leg, pork shoulder, brisket, prime rib, pork rib, mussel, clam, crab, lobster, melon, watermelon",
  ],
]);

/** The least that is worth listing, where a slip of the unit is likelier: "2 g chicken breast". */
export const leastGramsOf: (food: Food) => number | undefined = foodAttribute<number>([
  [10, "meat, mince, fish"],
  [5, "rice, pasta, noodle, lentil, couscous, quinoa, potato"],
]);

/** What a cook reaches for without measuring: how much of it four servings take, and in what unit. */
export const usualAmountOf: (food: Food) => readonly [quantity: number, unit: string] | undefined =
  foodAttribute<readonly [number, string] | undefined>([
    [[1, ""], "onion, carrot, bell pepper, chilli, bay leaf"],
    [[2, ""], "shallot, spring onion, tomato"],
    [[2, "cloves"], "garlic"],
    [[1, "stick"], "celery"],
    [[10, "g"], "ginger"],
  ]);
