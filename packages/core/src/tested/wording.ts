import type { Recipe, Verdict } from "../schemas";
import type { Authorship } from "./authorship";
import { type MarkedState, type TestedState, testedState } from "./state";

const SOURCES: Record<Authorship["source"], string> = {
  ai: "written by AI",
  web: "from the web",
  sample: "a sample",
  manual: "written by hand",
  pasted: "pasted in",
};

export const VERDICT_WORDS: Record<Verdict, string> = {
  worked: "Worked",
  needsChanges: "Needs changes",
  failed: "Didn't work",
};

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** "3 May" in the cook's time zone, with the year unless it is this one. */
export const formatDay = (moment: string, today = new Date()): string => {
  const date = new Date(moment);
  const year = date.getFullYear() === today.getFullYear() ? "" : ` ${date.getFullYear()}`;
  return `${date.getDate()} ${MONTHS[date.getMonth()]}${year}`;
};

const describeUntested = ({ source, changedByAi }: Authorship): string =>
  `Not tested, ${SOURCES[source]}${changedByAi && source !== "ai" ? ", changed by AI" : ""}`;

const describeMark = (state: MarkedState, today: Date): string => {
  const when = state.at ? ` ${formatDay(state.at, today)}` : "";
  const claim = state.bySender ? "Tested by the sender" : `Tested${when}`;
  if (state.kind === "changed") return `${claim}, changed since`;
  return state.servings ? `${claim}, for ${state.servings}` : claim;
};

export const describeState = (state: TestedState, today = new Date()): string => {
  if (state.kind === "untested") return describeUntested(state);
  const mark = describeMark(state, today);
  return state.verdict ? `${VERDICT_WORDS[state.verdict]} · ${mark}` : mark;
};

/** For a tile: no day or servings, and a verdict in place of "Tested". */
export const describeBriefly = (state: TestedState): string => {
  if (state.kind === "untested") return describeUntested(state);
  if (!state.verdict) return describeState({ ...state, at: undefined, servings: undefined });
  const whose = state.bySender ? ", says the sender" : "";
  return `${VERDICT_WORDS[state.verdict]}${whose}${state.kind === "changed" ? ", changed since" : ""}`;
};

export const describeTested = (recipe: Recipe, today = new Date()): string =>
  describeState(testedState(recipe), today);

/** "Cooked twice". Undefined for a recipe that this cook has not made. */
export const describeTimesCooked = ({ cookings = [] }: Recipe): string | undefined =>
  cookings.length === 0
    ? undefined
    : `Cooked ${["once", "twice"][cookings.length - 1] ?? `${cookings.length} times`}`;
