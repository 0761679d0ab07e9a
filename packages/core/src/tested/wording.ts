import type { Recipe, RecipeSource } from "../schemas";
import { type TestedState, testedState } from "./state";

const ORIGINS: Record<RecipeSource, string> = {
  ai: "written by AI",
  web: "from the web",
  sample: "a sample",
  manual: "written by hand",
};

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** "3 May" in the cook's time zone, with the year unless it is this one. */
export const formatDay = (moment: string, today = new Date()): string => {
  const date = new Date(moment);
  const year = date.getFullYear() === today.getFullYear() ? "" : ` ${date.getFullYear()}`;
  return `${date.getDate()} ${MONTHS[date.getMonth()]}${year}`;
};

export const describeState = (state: TestedState, today = new Date()): string => {
  if (state.kind === "untested") return `Not tested, ${ORIGINS[state.source]}`;
  const when = state.at ? ` ${formatDay(state.at, today)}` : "";
  const claim = state.bySender ? "Tested by the sender" : `Tested${when}`;
  if (state.kind === "changed") return `${claim}, changed since`;
  return state.servings ? `${claim}, for ${state.servings}` : claim;
};

export const describeTested = (recipe: Recipe, today = new Date()): string =>
  describeState(testedState(recipe), today);
