import type { Role, Technique } from "../foods";
import type { Base } from "./base";

/** Something plain to serve beside a dish. FOOD stands for what it is made of. */
export type Side = {
  /** What a title calls it. Without these, its food is enough. */
  techniques?: Technique[];
  roles: [Role, ...Role[]];
  ingredients: string;
  tool: string;
  step: string;
};

const boiled = (role: Role, ingredients: string, minutes: number): Side => ({
  roles: [role],
  ingredients,
  tool: "saucepan",
  step: `boil the FOOD in a saucepan of water for ${minutes} minutes, until tender, then drain`,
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
    ingredients: "2 slices FOOD",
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
];

export const withSides = (base: Base, sides: readonly (readonly [Side, food: string])[]): Base => {
  if (sides.length === 0) return base;
  const filled = (part: "ingredients" | "step"): string[] =>
    sides.map(([side, food]) => side[part].replace("FOOD", () => food));
  const steps = filled("step").map((step) => `Meanwhile, ${step}.`);
  return {
    ...base,
    ingredients: [base.ingredients, ...filled("ingredients")].join("; "),
    tools: [...new Set([...base.tools, ...sides.map(([{ tool }]) => tool)])],
    steps: `${[base.steps, ...steps].join("\n")} Serve everything together.`,
  };
};
