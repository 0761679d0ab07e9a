import type { Cuisine, Meal, Role, Technique } from "../foods";

/** What a technique cannot do without. The checks hold a recipe to it. */
export type Needs = {
  yeast?: true;
  /** Baking powder, soda, self-raising flour or whisked eggs. */
  raising?: true;
  /** The least and most ml of liquid for each gram of rice, where all of it is absorbed. */
  liquidToRice?: [least: number, most: number];
  /** The least time on the heat, over all steps. */
  leastMinutes?: number;
  oven?: true;
};

/** How a base is put on a card. */
export type Offer = {
  /** The dish in a card's title. Its foods come first, or at the dots: "pilaf", "creamy … pasta". */
  as: string;
  meals: Meal[];
  /** It is offered only to a cook who has this. */
  appliance?: string;
  /** Where it is at home, if not everywhere. */
  cuisines?: Cuisine[];
};

/** A worked recipe of one technique: a model's example and the checks' yardstick, never a result. */
export type Base = {
  technique: Technique;
  title: string;
  /** Foods that make it this dish and no other. They must not leak into what the model writes. */
  own: string[];
  /** What can stand in their place, the main food first. Each entry is one food, of any of its roles. */
  takes: Role[][];
  offer?: Offer;
  /** From start to plate. */
  minutes: number;
  needs?: Needs;
  serves: number;
  /** It fills a tin or a jar, however many are eating. */
  isBatch?: true;
  /** Separated by semicolons. */
  ingredients: string;
  tools: string[];
  /** One on each line. They give no amounts, so that they suit any servings. */
  steps: string;
};
