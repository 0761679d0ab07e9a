import { foodAttribute } from "../attributes/attribute";
import { isStaple } from "../shopping";
import type { Food } from "../vocabulary";
import { type Role, rolesOf } from "./roles";

export const PORTION_SERVES = 4;

const ownPortion = foodAttribute<string>([
  ["4 tbsp", "miso, pesto, barbecue sauce, sweet chilli sauce, cocoa"],
  ["3 tbsp", "curry paste, laksa paste, honey, maple syrup, hoisin, mayonnaise, jam"],
  [
    "2 tbsp",
    "tamarind paste, chilli bean paste, harissa, soy sauce, vinegar, caper, tomato paste, tahini, poppy seed",
  ],
  ["2 tbsp", "lemon juice, lime juice"],
  ["1 tbsp", "ginger, sesame seed, sesame oil, chipotle, instant coffee, curry powder"],
  ["1", "lemon, lime, orange, chilli, onion"],
  ["1/2 tsp", "chilli flake, cayenne, nutmeg"],
  ["2", "bay leaf"],
  ["4", "spring onion"],
  ["3 cloves", "garlic"],
  ["40 g", "butter"],
  ["60 g", "olive, sundried tomato"],
  ["120 g", "peanut butter, chocolate, chocolate chip, white chocolate, nutella, yogurt"],
  ["200 g", "kimchi"],
  ["250 ml", "coconut milk"],
  ["4", "anchovy"],
  ["150 ml", "wine, cider, beer, cream"],
]);

/** Flavourings come first. */
const PORTIONS: [amount: string, roles: Role[]][] = [
  ["1/2 tsp", ["chilli"]],
  ["2 tbsp", ["softHerb"]],
  ["1 tsp", ["herb", "spice", "sweetSpice"]],
  ["1 tbsp", ["dressing"]],
  ["3", ["egg"]],
  ["50 g", ["nut", "bakingNut", "driedFruit", "oats"]],
  ["100 g", ["meltingCheese", "crumblyCheese", "softCheese", "ham", "cured", "lentil", "grain"]],
  ["250 g", ["root"]],
  ["150 g", ["greens", "quickVegetable", "saladVegetable", "softFruit", "tinnedFish"]],
  ["250 g", ["roastingVegetable", "soupVegetable", "bakingFruit", "bean", "tofu"]],
  ["800 g", ["bonyPoultry"]],
  ["350 g", ["poultry", "mince", "sausage", "steak", "fish", "prawn"]],
];

const PORTIONS_BY_SHELF: Partial<Record<Food["shelf"], string>> = {
  spice: "1 tsp",
  vegetable: "150 g",
  fruit: "150 g",
};

/** How much of a food that is not the main one goes into a dish for four. */
export const portionOf = (food: Food): string | undefined =>
  ownPortion(food) ??
  PORTIONS.find(([, some]) => some.some((role) => rolesOf(food).includes(role)))?.[0] ??
  PORTIONS_BY_SHELF[food.shelf] ??
  (isStaple(food) ? "2 tbsp" : undefined);
