import { type Fault, findFaults, mendBody } from "@recipe-writer/core/checks";
import { createLinker } from "@recipe-writer/core/links";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { relink } from "@recipe-writer/core/sorting";
import type { Demands } from "./demands";
import { enforceRemoval, ruleProblems } from "./removal";
import { type Problem, type Verdict, verdictOn } from "./repair/problem";

const faultKey = ({ kind, subject = "" }: Fault): string => `${kind} ${subject.toLowerCase()}`;

/**
 * Drops a new line that no step uses, rather than invent a use for it. One that the cook asked for,
 * or that was there before, is no stray: the model left a step out.
 */
const withoutStrays = (body: RecipeBody, faults: Fault[], demands: Demands): Verdict => {
  const unused = body.ingredients.filter(({ name }) =>
    faults.some(({ kind, subject }) => kind === "unused_ingredient" && subject === name),
  );
  const wanted = demands.otherFoods.flatMap(createLinker(unused).meaning);
  const ids = new Set(demands.original.ingredients.map(({ id }) => id));
  const strays = unused.filter((line) => !ids.has(line.id) && !wanted.includes(line));
  const problems = unused
    .filter((line) => !strays.includes(line))
    .map(
      ({ name }): Problem => ({
        message: `A step must use the ${name}.`,
        blocking: true,
        remedy: "rewrite",
      }),
    );
  const ingredients = body.ingredients.filter((line) => !strays.includes(line));
  return { body: strays.length > 0 ? relink({ ...body, ingredients }) : body, problems };
};

/** Judges a model's version of a recipe. Only the faults that the change brought in count. */
export const createJudge = (demands: Demands, newId: NewId): ((body: RecipeBody) => Verdict) => {
  const inherited = new Set(findFaults(demands.original).map(faultKey));
  const introduced = (body: RecipeBody): Fault[] =>
    findFaults(body).filter((fault) => !inherited.has(faultKey(fault)));

  return (drafted) => {
    const enforced = enforceRemoval(drafted, demands);
    // These come first and alone: to the other checks they are foods to be put back on the list.
    if (enforced.problems.length > 0) return enforced;
    const faults = introduced(enforced.body);
    // Lines that the change left alone are the cook's, and are not mended for no reason.
    if (faults.length === 0) return enforced;

    const tidied = withoutStrays(enforced.body, faults, demands);
    if (tidied.problems.length > 0) return tidied;
    const needsMending = faults.some(({ kind }) => kind !== "unused_ingredient");
    const mended = needsMending ? mendBody(tidied.body, newId) : tidied.body;
    const { body, problems } = verdictOn(mended, introduced);
    // A mend can list what a step only mentioned, so the rules have the last word.
    return { body, problems: [...ruleProblems(body, demands), ...problems] };
  };
};
