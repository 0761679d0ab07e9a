import { LIMITS, type NewId, type RecipeBody } from "../schemas";
import { relink, toolsInProse } from "../sorting";
import { applyEdits, type Finding } from "./edits";
import type { DishContext, Fault } from "./fault";
import { readRecipe } from "./reading";
import { ALL_RULES, isHouseholdProduct } from "./rules";

/** A mend can uncover another of its kind, as when two foods share one time. */
const MOST_PASSES = 3;

export const faultOf = ({ edits, ...fault }: Finding): Fault => fault;

/** All that is wrong with a recipe, blocking faults first. */
export const findFaults = (body: RecipeBody, { title }: Partial<DishContext> = {}): Fault[] => {
  const reading = readRecipe(body, title);
  return ALL_RULES.flatMap((rule) => rule(reading))
    .map(faultOf)
    .sort((one, other) => Number(other.blocking) - Number(one.blocking));
};

type Mending = Partial<DishContext> & {
  /** The faults to mend, where not all: a change leaves the cook's own lines as they were. */
  only?: (fault: Fault) => boolean;
};

/** Mends the faults that have just one right mend, and leaves the rest for `findFaults`. */
export const mendBody = (
  written: RecipeBody,
  newId: NewId,
  { title, only = () => true }: Mending = {},
): RecipeBody => {
  let reading = readRecipe(written, title);
  for (const rule of ALL_RULES) {
    for (let pass = 0; pass < MOST_PASSES; pass++) {
      const edits = rule(reading).flatMap((finding) => (only(finding) && finding.edits) || []);
      if (edits.length === 0) break;
      reading = readRecipe(applyEdits(reading.body, edits, newId), title);
    }
  }
  const { body } = reading;
  const tools = body.tools.filter((tool) => !isHouseholdProduct(tool));
  return relink({
    ...body,
    tools: tools.length > 0 ? tools : toolsInProse(body.steps).slice(0, LIMITS.tools),
  });
};

/** Makes every sure mend to a finished recipe, and gives the faults that are left. */
export const settle = (
  written: RecipeBody,
  context: DishContext,
  newId: NewId,
): { body: RecipeBody; faults: Fault[] } => {
  const body = mendBody(written, newId, context);
  return { body, faults: findFaults(body, context) };
};
