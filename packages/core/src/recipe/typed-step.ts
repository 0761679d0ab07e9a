import type { Step, UnitSystem } from "../schemas";
import { findTimers } from "../timers";
import { findMeasures, findTemperatures, showTemperatures } from "../units";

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

const amountsIn = (text: string): string[] => {
  const others = [
    ...findTimers(text).map(({ label }) => label),
    ...findTemperatures(text).map((heat) => heat.text),
  ];
  const rest = others.reduce((sofar, other) => sofar.replace(other, ""), text);
  return findMeasures(rest).map((measure) => measure.text);
};

/** A step that still gives an amount written for other servings is still for those. */
const asWrittenAfter = (text: string, { asWritten, text: oldText }: Step): Step["asWritten"] => {
  if (asWritten?.text !== oldText) return undefined;
  const before = new Set(amountsIn(oldText));
  const keepsAnAmount = amountsIn(text).some((amount) => before.has(amount));
  return keepsAnAmount ? { servings: asWritten.servings, text } : undefined;
};

/** A step that reads as it was typed. Its links and timers are left to `relink`. */
export const typedStep = (typed: string, over: Step | { id: string }, units?: UnitSystem): Step => {
  const old = "text" in over ? over : undefined;
  const text = old ? withStoredHeat(typed, old, units) : typed;
  return {
    ...over,
    text,
    ingredientIds: [],
    timers: [],
    typedUnder: stepText({ text }, units) === typed ? undefined : units,
    asWritten: old && asWrittenAfter(text, old),
  };
};
