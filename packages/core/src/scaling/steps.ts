import { tagSentence } from "../foods";
import { type Ingredient, type RecipeBody, type Step, stepSchema } from "../schemas";
import { findUnit } from "../units";
import { namesAnAmount, swapsIn } from "./step-amounts";
import { type Piece, piecesOf, type Swap, withSwaps } from "./swaps";

type Written = NonNullable<Step["asWritten"]>;

/** What a step's amounts are held against. */
type Scale = Pick<RecipeBody, "ingredients" | "servings">;

/** Undefined if the step was edited since it was scaled: its text is then the written one. */
const writtenOf = ({ text, asWritten }: Step): Written | undefined =>
  asWritten && text === (asWritten.reworded ?? asWritten.text) ? asWritten : undefined;

const withoutRewording = (step: Step): Step => {
  const { reworded, ...written } = writtenOf(step) ?? { servings: 0, text: "" };
  return reworded === undefined ? step : { ...step, text: written.text, asWritten: written };
};

export const scaleStep = (current: Step, lines: Ingredient[], from: number, to: number): Step => {
  const { asWritten: _, ...step } = withoutRewording(current);
  const servings = writtenOf(current)?.servings ?? (namesAnAmount(step.text, lines) ? from : to);
  return servings === to ? step : { ...step, asWritten: { servings, text: step.text } };
};

/** The servings that the amounts in a step's text are for, when those are not the recipe's. */
export const otherServingsOf = (step: Step, servings: number): number | undefined => {
  const written = writtenOf(step);
  const isOutOfStep = written && written.reworded === undefined && written.servings !== servings;
  return isOutOfStep ? written.servings : undefined;
};

/** The amounts in a step's text that are wrong for the recipe's servings, each with the right one. */
export const swapsFor = (step: Step, { ingredients, servings }: Scale): Swap[] => {
  const writtenFor = otherServingsOf(step, servings);
  return writtenFor ? swapsIn(step.text, ingredients, servings / writtenFor) : [];
};

/** A step's text at the recipe's servings, in pieces. One that was scaled says what it `was`. */
export const stepPieces = (step: Step, scale: Scale): Piece[] =>
  piecesOf(step.text, swapsFor(step, scale));

/** A step with the right figures in its words. It is for showing: the file keeps the writer's. */
export const stepAtServings = (step: Step, scale: Scale): Step => ({
  ...step,
  text: withSwaps(step.text, swapsFor(step, scale)),
});

/** The body with every step in its writer's words again. */
export const withWrittenSteps = <Body extends RecipeBody>(body: Body): Body => ({
  ...body,
  steps: body.steps.map(withoutRewording),
});

/** The steps that still give amounts for another number of servings. */
export const stepsToReword = (body: RecipeBody): Step[] =>
  body.steps.filter((step) => swapsFor(step, body).length > 0);

/** Every figure of a text, however it is spelled. "An egg" and "1 egg" are the same. */
const figuresIn = (text: string): string =>
  JSON.stringify(
    tagSentence(text).flatMap((tag): unknown[] => {
      if (tag.kind === "heat") return [tag.degrees, tag.scale];
      if (tag.kind === "time") return [tag.seconds, tag.secondsMax];
      if (!("quantity" in tag)) return [];
      return [
        tag.quantity.toFixed(2),
        tag.quantityMax,
        findUnit(tag.unit)?.name,
        tag.packSize?.quantity,
      ];
    }),
  );

/**
 * Takes new wording for the steps that wait for it, but only where every figure in it is the right
 * one. Any other step keeps its words, and is shown with the right figures marked.
 */
export const applyRewording = <Body extends RecipeBody>(
  body: Body,
  textByStepId: Record<string, string>,
): Body => ({
  ...body,
  steps: body.steps.map((step) => {
    const { data: text } = stepSchema.shape.text.safeParse(textByStepId[step.id]);
    const right = stepAtServings(step, body).text;
    if (!text || !step.asWritten || right === step.text) return step;
    if (figuresIn(text) !== figuresIn(right)) return step;
    return { ...step, text, asWritten: { ...step.asWritten, reworded: text } };
  }),
});
