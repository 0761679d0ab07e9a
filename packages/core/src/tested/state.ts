import type { Recipe, Verdict } from "../schemas";
import { type Authorship, authorshipOf } from "./authorship";
import { type Comparison, compareVersions } from "./versions";

export type MarkedState = {
  kind: "tested" | "changed";
  at?: string;
  servings?: number;
  verdict?: Verdict;
  bySender: boolean;
};

export type TestedState = ({ kind: "untested" } & Authorship) | MarkedState;

/** The cooked and the present version at the same servings, if they differ. */
export const changeSinceTested = (recipe: Recipe): Comparison | undefined =>
  recipe.tested && recipe.testedCopy ? compareVersions(recipe.testedCopy, recipe) : undefined;

export const testedState = (recipe: Recipe): TestedState => {
  if (!recipe.tested) return { kind: "untested", ...authorshipOf(recipe) };
  const latest = recipe.cookings?.at(-1);
  return {
    kind: recipe.changedSinceTested || changeSinceTested(recipe) ? "changed" : "tested",
    at: recipe.testedAt,
    servings: recipe.testedServings,
    verdict: latest ? latest.verdict : recipe.testedVerdict,
    bySender: recipe.testedBySender ?? false,
  };
};

export const verdictOf = (state: TestedState): Verdict | undefined =>
  state.kind === "untested" ? undefined : state.verdict;

/** How far a cook can rely on the text as it stands. Only "sound" is ever shown in green. */
export type Standing = "unknown" | "sound" | "doubtful" | "bad";

export const standingOf = (state: TestedState): Standing => {
  if (state.kind === "untested") return "unknown";
  if (state.kind === "changed" || state.verdict === "needsChanges") return "doubtful";
  return state.verdict === "failed" ? "bad" : "sound";
};
