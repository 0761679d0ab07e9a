import type { NewId, RecipeBody } from "../schemas";
import { addDonenessCues } from "./doneness";
import type { DishContext, Fault } from "./fault";
import { findFaults } from "./find-faults";
import { mendBody } from "./mend";

/** Makes every sure mend to a finished recipe, and gives the faults that are left. */
export const settle = (
  written: RecipeBody,
  context: DishContext,
  newId: NewId,
): { body: RecipeBody; faults: Fault[] } => {
  const mended = mendBody(written, newId);
  const body = addDonenessCues(mended, findFaults(mended, context));
  return { body, faults: findFaults(body, context) };
};
