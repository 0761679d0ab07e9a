import { BAKED } from "./baked";
import { COLD } from "./cold";
import { FRIED } from "./fried";
import { SIMMERED } from "./simmered";
import { STARCHES } from "./starches";
import { SWEET } from "./sweet";

/**
 * Dishes whose names do not say what is in them, under their techniques, and how each differs from
 * the technique's base. Names are written as in `DISH_NAMES`, and amounts are for the base's servings.
 *
 *     chicken; 2 tsp paprika     its foods. Meat or fish that comes first gives way to the title's own
 *     stock > 300 ml red wine    in place of one of the base's foods
 *     60 g olives < lettuce      goes in beside one of them, or with "< top" on top
 *     -flour                     without one of them
 *     | Do not let it boil.      what the base's method would not teach
 *     | + Stir in the cream.     or how it goes on after its last step
 */
export const CLASSICS: string = [SIMMERED, STARCHES, FRIED, BAKED, COLD, SWEET].join("");
