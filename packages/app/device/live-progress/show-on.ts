import type { Progress, ProgressDisplay } from "./contract";

/**
 * Starts the displays at nothing, and passes on only what changes: whole percentages that never
 * go back, and one end. Both phones ration updates to the lock screen.
 */
export const showOn = (...displays: ProgressDisplay[]): ProgressDisplay => {
  let shown: Progress | undefined = { stage: "Getting started", percent: 0 };
  for (const display of displays) display.update(shown);
  return {
    update: ({ stage, percent: exact }) => {
      if (!shown) return;
      const percent = Math.max(shown.percent, Math.floor(exact));
      if (stage === shown.stage && percent === shown.percent) return;
      shown = { stage, percent };
      for (const display of displays) display.update(shown);
    },
    end: () => {
      if (!shown) return;
      shown = undefined;
      for (const display of displays) display.end();
    },
  };
};
