import type { Recipe } from "@recipe-writer/core/schemas";
import { relink } from "@recipe-writer/core/sorting";
import { findTimers } from "@recipe-writer/core/timers";

/**
 * Timers and links follow a step's text, which may have been edited outside the app. A timer that
 * no text could have given, such as another program's "Rest", stays on a step that names no time.
 */
export const withDerivedSteps = (recipe: Recipe): Recipe => ({
  ...recipe,
  steps: relink(recipe).steps.map((step, index) => {
    const stored = recipe.steps[index]?.timers ?? [];
    const seconds = (timers: typeof stored): string => timers.map((one) => one.seconds).join();
    if (seconds(stored) === seconds(step.timers)) return { ...step, timers: stored };
    if (step.timers.length > 0) return step;
    return { ...step, timers: stored.filter(({ label }) => findTimers(label).length === 0) };
  }),
});
