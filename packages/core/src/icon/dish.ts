import type { Chance } from "./chance";
import type { Colour, Shape } from "./svg";

/** What a form is given to draw with. */
export type Dish = {
  /** The sauce, filling or batter. */
  colour: Colour;
  ware: Colour;
  shadow: Colour;
  /** The food that the title leads with, to set beside a dish that hides it. */
  emblem?: Shape;
  /** Bite-sized things, most telling first. */
  pieces: Shape[];
  /** The same without the meat, fish or noodles, for a form that draws those itself. */
  sides: Shape[];
  /** Herbs, seeds and shavings. */
  sprinkles: Shape[];
  chance: Chance;
};

export type Form = (dish: Dish) => Shape;
