import { breachesInBody, breachesOf, type Rule } from "@recipe-writer/core/diets";
import { describeName, normName, STRUCTURAL_PARTS } from "@recipe-writer/core/foods";
import { formatIngredient } from "@recipe-writer/core/lines";
import { createLinker } from "@recipe-writer/core/links";
import { FAILURE_MESSAGES } from "@recipe-writer/core/protocol";
import type { Ingredient, RecipeBody } from "@recipe-writer/core/schemas";
import { relink } from "@recipe-writer/core/sorting";
import type { Demands } from "./demands";
import type { Problem, Verdict } from "./repair/problem";
import { droppedFrom, linesOf, unwantedIn, withoutTraces } from "./take-out";
import type { FindUnwanted } from "./without-foods";

/** A line is not at fault for its remarks: "cornflour, to coat the pork" is cornflour. */
const breaks = (rules: Rule[], line: Ingredient): boolean =>
  breachesOf(rules, formatIngredient(line)).length > 0 && breachesOf(rules, line.name).length > 0;

/** Flour or a diet's meat needs another food in its place, which only a model can choose. */
const canBeDropped = (line: Ingredient, { asked }: Demands): boolean =>
  breaks(asked, line) &&
  !breaks(
    asked.filter(
      ({ kind, covers }) =>
        kind === "diet" || covers.some((part) => STRUCTURAL_PARTS.includes(part)),
    ),
    line,
  );

/** How the model is set to work on what must go. */
export type Removal = {
  /** What it starts from: without the lines that can simply go. */
  body: RecipeBody;
  /** The foods that are gone from that list, as the steps name them. */
  gone: string[];
  /** The lines that are left for it to replace. */
  toReplace: string[];
  /** Nothing is asked but to re-word the steps that name what is gone. */
  isAll: boolean;
  leftIn: FindUnwanted;
};

export const planRemoval = (demands: Demands): Removal => {
  const { original, asked, otherFoods, asksNothingElse } = demands;
  // A stock or a fat has work to do, so the model is first given the chance to put another in.
  const goes = (line: Ingredient): boolean =>
    otherFoods.length === 0 &&
    canBeDropped(line, demands) &&
    describeName(line.name).food?.shelf !== "pantry";
  const ingredients = original.ingredients.filter((line) => !goes(line));
  const toReplace = ingredients.filter((line) => breaks(asked, line)).map(({ name }) => name);
  const dropped = droppedFrom(original, ingredients);
  const hasDropped = ingredients.length < original.ingredients.length;
  const isAll = asksNothingElse && hasDropped && toReplace.length === 0;
  const body = isAll
    ? withoutTraces({ ...original, ingredients }, demands)
    : { ...original, ingredients };
  const leftIn = unwantedIn(demands, dropped, [body.title, ...linesOf(ingredients)]);
  const named = body.steps.flatMap(({ text }) => (toReplace.length > 0 ? dropped : leftIn)(text));
  return { body, gone: [...new Set(named)], toReplace, isAll, leftIn };
};

const redo = (message: string, refusal?: Problem["refusal"]): Problem => ({
  message,
  refusal,
  blocking: true,
  remedy: "rewrite",
});

const wouldStay = (food: string): Problem["refusal"] => ({
  code: "change_failed",
  message: `${FAILURE_MESSAGES.change_failed}. The ${food.toLowerCase()} wouldn't come out`,
});

/** What breaks a standing rule and did not before. A step's "the nuts" is the list's walnuts. */
const broughtIn = (body: RecipeBody, { standing, inherited }: Demands): Problem[] =>
  breachesInBody(standing, body)
    .filter(
      ({ rule, food }) =>
        !inherited.some((old) => old.rule === rule && normName(old.food).endsWith(normName(food))),
    )
    .map(({ rule, food }) =>
      redo(`Use no ${food}: the recipe must be ${rule.claim}.`, {
        code: "ruled_out",
        message: `That would add ${food.toLowerCase()}, against your rule “${rule.label}”`,
      }),
    );

/** Every way in which a recipe breaks what was asked or a standing rule. */
export const ruleProblems = (body: RecipeBody, demands: Demands): Problem[] => [
  ...breachesInBody(demands.asked, body).map(({ food, place, index, text }) =>
    place === "step"
      ? stepProblem(index, text, food)
      : redo(`The recipe must not have ${food}.`, wouldStay(food)),
  ),
  ...broughtIn(body, demands),
];

const stepProblem = (index: number, text: string, food: string): Problem => ({
  message: `Step ${index + 1} must not mention ${food}, which is gone.`,
  refusal: wouldStay(food),
  blocking: true,
  remedy: "step",
  subject: text,
});

/** "Tofu or tempeh" asks for either. */
const lackingSubstitute = (body: RecipeBody, { substitutes }: Demands): Problem[] => {
  const { meaning } = createLinker(body.ingredients);
  const [first] = substitutes;
  const isLacking = first && substitutes.every((food) => meaning(food).length === 0);
  return isLacking ? [redo(`The recipe must use ${first.name}.`)] : [];
};

/**
 * Takes out of a model's recipe what the request rules out and what the model itself dropped. What
 * needs wording, or another food in its place, comes back as a problem.
 */
export const enforceRemoval = (changed: RecipeBody, demands: Demands): Verdict => {
  const ingredients = changed.ingredients.filter((line) => !canBeDropped(line, demands));
  const unreplaced = ingredients.filter((line) => breaks(demands.asked, line));
  if (unreplaced.length > 0) {
    const problems = unreplaced.map(({ name }) => redo(`Replace the ${name}.`, wouldStay(name)));
    return { body: changed, problems };
  }
  const body = relink(withoutTraces({ ...changed, ingredients }, demands));
  const dropped = droppedFrom(demands.original, body.ingredients);
  const stillUsed = body.steps.flatMap(({ text }, at) =>
    dropped(text).map((food) => stepProblem(at, text, food)),
  );
  const all = [...ruleProblems(body, demands), ...stillUsed, ...lackingSubstitute(body, demands)];
  return { body, problems: [...new Map(all.map((each) => [each.message, each])).values()] };
};
