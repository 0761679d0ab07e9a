import { tagSentence, tagsOf } from "../foods";
import { stepAtServings, stepPieces, withWrittenSteps } from "../scaling";
import type { Step, UnitSystem } from "../schemas";
import { findTemperatures, showTemperatures } from "../units";
import type { View } from "./view";

/** A step as the cook reads it, with heat on their own scale unless they typed it otherwise. */
export const stepText = (
  { text, typedUnder }: Pick<Step, "text" | "typedUnder">,
  units?: UnitSystem,
): string => (units && units !== typedUnder ? showTemperatures(text, units) : text);

/** A heat that the cook left alone stays in the file as it was: "350°F" is still 180°C. */
const withStoredHeat = (typed: string, old: Step, units?: UnitSystem): string => {
  const stored = findTemperatures(old.text);
  const text = findTemperatures(stepText(old, units)).reduce(
    (sofar, shown, place) => sofar.replace(shown.text, stored[place]?.text ?? shown.text),
    typed,
  );
  return stepText({ text }, units) === typed ? text : typed;
};

/** Puts the written figure back for each scaled one that is still there: "25 g" was "100 g". */
const withWrittenAmounts = (typed: string, written: Step, { body }: View): string => {
  let [done, rest] = ["", typed];
  for (const { text, was } of stepPieces(written, body)) {
    const at = was === undefined ? -1 : rest.indexOf(text);
    if (at < 0) continue;
    done += rest.slice(0, at) + was;
    rest = rest.slice(at + text.length);
  }
  return done + rest;
};

const amountsIn = (text: string): string =>
  tagsOf(tagSentence(text), "amount")
    .map((amount) => amount.text)
    .join();

type Wording = Pick<Step, "text" | "asWritten">;

/**
 * A step whose amounts were left alone is still for the servings that it was written for, so that
 * rounding never builds up. Any other is for the servings on screen.
 */
const wordingFor = (typed: string, old: Step, view: View): Wording => {
  const [written] = withWrittenSteps({ ...view.body, steps: [old] }).steps;
  const { servings } = written?.asWritten ?? {};
  if (!written || !servings || written.asWritten?.text !== written.text) return { text: typed };

  const text = withWrittenAmounts(typed, written, view);
  const restored = { text, asWritten: { servings, text } };
  if (text !== typed && stepAtServings({ ...old, ...restored }, view.body).text === typed)
    return restored;
  // The writer's own figures, which the screen shows struck out, with other words around them.
  const isRewordedOriginal = typed !== written.text && amountsIn(typed) === amountsIn(written.text);
  return isRewordedOriginal
    ? { text: typed, asWritten: { servings, text: typed } }
    : { text: typed };
};

/** A step that reads as it was typed. Its links and timers are left to `relink`. */
export const typedStep = (typed: string, over: Step | { id: string }, view: View): Step => {
  const old = "text" in over ? over : undefined;
  const text = old ? withStoredHeat(typed, old, view.units) : typed;
  return {
    ...over,
    asWritten: undefined,
    ...(old ? wordingFor(text, old, view) : { text }),
    ingredientIds: [],
    timers: [],
    typedUnder: stepText({ text }, view.units) === typed ? undefined : view.units,
  };
};
