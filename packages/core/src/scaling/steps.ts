import { type Ingredient, type RecipeBody, type Step, stepSchema } from "../schemas";
import { findTimers } from "../timers";
import { findTemperatures } from "../units";
import { namesAnAmount } from "./mentions";

type Written = NonNullable<Step["asWritten"]>;

/** Undefined if the step was edited since it was scaled: its text is then the written one. */
const writtenOf = ({ text, asWritten }: Step): Written | undefined =>
  asWritten && text === (asWritten.reworded ?? asWritten.text) ? asWritten : undefined;

const withoutRewording = (step: Step): Step => {
  const { reworded, ...written } = writtenOf(step) ?? { servings: 0, text: "" };
  return reworded === undefined ? step : { ...step, text: written.text, asWritten: written };
};

export const scaleStep = (
  current: Step,
  lines: Map<string, Ingredient>,
  from: number,
  to: number,
): Step => {
  const { asWritten: _, ...step } = withoutRewording(current);
  const linked = step.ingredientIds.flatMap((id) => lines.get(id) ?? []);
  const servings = writtenOf(current)?.servings ?? (namesAnAmount(step.text, linked) ? from : to);
  return servings === to ? step : { ...step, asWritten: { servings, text: step.text } };
};

/** The servings that the amounts in a step's text are for, when those are not the recipe's. */
export const otherServingsOf = (step: Step, servings: number): number | undefined => {
  const written = writtenOf(step);
  const isOutOfStep = written && written.reworded === undefined && written.servings !== servings;
  return isOutOfStep ? written.servings : undefined;
};

/** The body with every step in its writer's words again. */
export const withWrittenSteps = <Body extends RecipeBody>(body: Body): Body => ({
  ...body,
  steps: body.steps.map(withoutRewording),
});

/** The steps that still give amounts for another number of servings. */
export const stepsToReword = (body: RecipeBody): Step[] =>
  body.steps.filter((step) => otherServingsOf(step, body.servings) !== undefined);

const timesAndHeat = (text: string): string =>
  JSON.stringify([
    findTimers(text).map(({ seconds }) => seconds),
    findTemperatures(text).map(({ degrees, system }) => [degrees, system]),
  ]);

/**
 * Takes new wording for the steps that wait for it. Wording that changes nothing is left out, so
 * that the step still says which servings it is for, and so is any that touches a time or a heat.
 */
export const applyRewording = <Body extends RecipeBody>(
  body: Body,
  textByStepId: Record<string, string>,
): Body => ({
  ...body,
  steps: body.steps.map((step) => {
    const { data: text } = stepSchema.shape.text.safeParse(textByStepId[step.id]);
    if (!step.asWritten || otherServingsOf(step, body.servings) === undefined) return step;
    if (!text || text === step.text || timesAndHeat(text) !== timesAndHeat(step.text)) return step;
    return { ...step, text, asWritten: { ...step.asWritten, reworded: text } };
  }),
});
