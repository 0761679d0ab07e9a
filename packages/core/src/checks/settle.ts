import { rememberEach } from "../remember";
import { LIMITS, type NewId, type RecipeBody } from "../schemas";
import { relink, toolsInProse } from "../sorting";
import { applyEdits, type Finding } from "./edits";
import type { DishContext, Fault } from "./fault";
import { type Reading, type Rule, readRecipe } from "./reading";
import { ALL_RULES, isHouseholdProduct } from "./rules";

/** A mend can uncover another of its kind, as when two foods share one time. */
const MOST_PASSES = 3;

export const faultOf = ({ edits, ...fault }: Finding): Fault => fault;

/** Each rule looks at a reading once. */
const findingsIn = rememberEach((_: Reading) => new Map<Rule, Finding[]>());

const apply = (rule: Rule, reading: Reading): Finding[] => {
  const findings = findingsIn(reading).get(rule) ?? rule(reading);
  findingsIn(reading).set(rule, findings);
  return findings;
};

const faultsIn = (reading: Reading): Fault[] =>
  ALL_RULES.flatMap((rule) => apply(rule, reading))
    .map(faultOf)
    .sort((one, other) => Number(other.blocking) - Number(one.blocking));

/** All that is wrong with a recipe, blocking faults first. */
export const findFaults = (body: RecipeBody, { title }: Partial<DishContext> = {}): Fault[] =>
  faultsIn(readRecipe(body, title));

type Mending = Partial<DishContext> & {
  /** The faults to mend, where not all: a change leaves the cook's own lines as they were. */
  only?: (fault: Fault) => boolean;
};

const readMended = (
  written: RecipeBody,
  newId: NewId,
  { title, only = () => true }: Mending,
): Reading => {
  let reading = readRecipe(written, title);
  for (const rule of ALL_RULES) {
    for (let pass = 0; pass < MOST_PASSES; pass++) {
      const edits = apply(rule, reading).flatMap(
        (finding) => (only(finding) && finding.edits) || [],
      );
      if (edits.length === 0) break;
      reading = readRecipe(applyEdits(reading.body, edits, newId), title);
    }
  }
  const { body } = reading;
  const kept = body.tools.filter((tool) => !isHouseholdProduct(tool));
  if (kept.length > 0 && kept.length === body.tools.length) return reading;
  const tools = kept.length > 0 ? kept : toolsInProse(body.steps).slice(0, LIMITS.tools);
  return readRecipe({ ...body, tools }, title);
};

/** Mends the faults that have just one right mend, and leaves the rest for `findFaults`. */
export const mendBody = (written: RecipeBody, newId: NewId, mending: Mending = {}): RecipeBody =>
  relink(readMended(written, newId, mending).body);

/** Makes every sure mend to a finished recipe, and gives the faults that are left. */
export const settle = (
  written: RecipeBody,
  context: DishContext,
  newId: NewId,
): { body: RecipeBody; faults: Fault[] } => {
  const reading = readMended(written, newId, context);
  return { body: relink(reading.body), faults: faultsIn(reading) };
};
