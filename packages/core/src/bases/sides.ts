import { type Condiment, capitalised, PORTION_SERVES, type Role, type Technique } from "../foods";
import { formatIngredient, readIngredientLine } from "../lines";
import { scaleIngredient } from "../scaling";
import type { Base } from "./base";

/** Something plain to serve beside a dish. FOOD stands for what it is made of. */
export type Side = {
  /** What a title calls it. Without these, its food is enough. */
  techniques?: Technique[];
  roles: Role[];
  ingredients: string;
  /** Without one, it is served as it comes. */
  tool?: string;
  step: string;
};

export type Serving = [side: Side, food: string];

const boiled = (role: Role, ingredients: string, minutes: number): Side => ({
  roles: [role],
  ingredients,
  tool: "saucepan",
  step: `boil the FOOD in a saucepan of water for ${minutes} minutes, until tender, then drain`,
});

const fried = (roles: Role[], grams: number, minutes: number): Side => ({
  roles,
  ingredients: `${grams} g FOOD; 2 tsp sunflower oil`,
  tool: "frying pan",
  step: `fry the FOOD in the sunflower oil in a frying pan over medium heat for ${minutes} minutes, turning, until cooked through`,
});

export const SIDES: readonly Side[] = [
  {
    techniques: ["mash"],
    roles: ["root"],
    ingredients: "800 g FOOD, peeled and cubed; 120 ml milk",
    tool: "saucepan",
    step: "boil the FOOD in a saucepan of salted water for 18 minutes, drain, and mash with the milk",
  },
  {
    techniques: ["oven chips"],
    roles: ["root"],
    ingredients: "700 g FOOD, cut into fingers; 2 tbsp sunflower oil",
    tool: "baking tray",
    step: "toss the FOOD with the sunflower oil on a baking tray, and bake at 220°C for 35 minutes",
  },
  {
    techniques: ["salad", "slaw"],
    roles: ["saladVegetable"],
    ingredients: "300 g FOOD, thinly sliced; 2 tbsp vinaigrette",
    tool: "bowl",
    step: "toss the FOOD with the vinaigrette in a clean bowl",
  },
  boiled("rice", "280 g FOOD", 12),
  boiled("pasta", "320 g FOOD", 10),
  boiled("noodle", "250 g FOOD", 4),
  boiled("grain", "220 g FOOD", 12),
  {
    roles: ["fineGrain"],
    ingredients: "220 g FOOD; 280 ml boiling water",
    tool: "bowl",
    step: "cover the FOOD with the boiling water in a bowl, leave for 7 minutes and fluff with a fork",
  },
  {
    techniques: ["hot toast"],
    roles: ["bread"],
    ingredients: "4 slices FOOD",
    tool: "toaster",
    step: "toast the FOOD for 3 minutes",
  },
  boiled("root", "600 g FOOD, in chunks", 15),
  {
    roles: ["quickVegetable", "greens"],
    ingredients: "300 g FOOD",
    tool: "saucepan",
    step: "cook the FOOD with a splash of water in a covered saucepan for 5 minutes, until tender",
  },
  fried(["cured"], 150, 6),
  fried(["poultry", "chop", "sausage"], 450, 16),
  fried(["steak", "mince", "fish", "tofu"], 350, 8),
  fried(["prawn"], 300, 4),
  {
    techniques: ["poached eggs"],
    roles: ["egg"],
    ingredients: "4 eggs",
    tool: "saucepan",
    step: "crack the eggs into a saucepan of barely simmering water and poach for 4 minutes",
  },
  {
    techniques: ["fried eggs"],
    roles: ["egg"],
    ingredients: "4 eggs; 2 tsp sunflower oil",
    tool: "frying pan",
    step: "fry the eggs in the sunflower oil in a frying pan for 3 minutes, until the whites are set",
  },
  {
    roles: ["egg"],
    ingredients: "4 eggs",
    tool: "saucepan",
    step: "boil the eggs in a saucepan of water for 8 minutes, then peel and halve them",
  },
];

export const condimentSide = ({ amount, served }: Condiment): Side => ({
  roles: [],
  ...{
    plain: { ingredients: `${amount} FOOD`, step: "Serve with the FOOD" },
    stirred: { ingredients: `${amount} FOOD`, tool: "bowl", step: "stir the FOOD in a clean bowl" },
    thinned: {
      ingredients: `${amount} FOOD`,
      tool: "bowl",
      step: "whisk the FOOD in a clean bowl with enough water to make a smooth sauce",
    },
  }[served],
});

const TOGETHER = " Serve everything together.";
/** A quicker dish would go cold waiting for its side, which is therefore made first. */
const QUICK_MINUTES = 30;

const withStep = (steps: string, [side, food]: Serving, { minutes }: Base): string => {
  const step = `${side.step.replace("FOOD", () => food)}.`;
  if (!side.tool) return `${steps.replace(TOGETHER, "")} ${step}`;
  const main = steps.replace(TOGETHER, "").trim();
  const both = minutes < QUICK_MINUTES ? [capitalised(step), main] : [main, `Meanwhile, ${step}`];
  return both.join("\n") + TOGETHER;
};

export const withSides = (base: Base, servings: readonly Serving[]): Base => {
  if (servings.length === 0) return base;
  const serves = base.isBatch ? PORTION_SERVES : base.serves;
  const lines = servings
    .flatMap(([{ ingredients }, food]) => ingredients.replace("FOOD", () => food).split("; "))
    .flatMap((text) => readIngredientLine(text))
    .map((line) => formatIngredient(scaleIngredient({ id: "", ...line }, PORTION_SERVES, serves)));
  return {
    ...base,
    ingredients: [base.ingredients, ...lines].join("; "),
    tools: [...new Set([...base.tools, ...servings.flatMap(([{ tool }]) => tool ?? [])])],
    steps: servings.reduce((steps, serving) => withStep(steps, serving, base), base.steps),
  };
};
