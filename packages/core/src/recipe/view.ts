import type { RecipeBody, UnitSystem } from "../schemas";

/** What the cook is looking at while typing: a recipe at some servings, in some units. */
export type View = { body: RecipeBody; units?: UnitSystem };
