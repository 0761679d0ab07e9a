import { type Fault, findFaults, mendBody } from "@recipe-writer/core/checks";
import { createLinker } from "@recipe-writer/core/links";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import type { Demands } from "./demands";
import { enforceRemoval, ruleProblems } from "./removal";
import { problemsOf, type Verdict } from "./repair/problem";

const faultKey = ({ kind, subject = "" }: Fault): string => `${kind} ${subject.toLowerCase()}`;

/** An unused line is a stray, to be dropped, unless the cook asked for it: then a step is missing. */
const createWantedTest = (body: RecipeBody, demands: Demands): ((fault: Fault) => boolean) => {
  const wanted = demands.otherFoods.flatMap(createLinker(body.ingredients).meaning);
  return ({ kind, subject }) =>
    kind === "unused_ingredient" && wanted.some(({ name }) => name === subject);
};

/** Judges a model's version of a recipe. Only the faults that the change brought in count. */
export const createJudge = (demands: Demands, newId: NewId): ((body: RecipeBody) => Verdict) => {
  const inherited = new Set(findFaults(demands.original).map(faultKey));
  const isNew = (fault: Fault): boolean => !inherited.has(faultKey(fault));

  return (drafted) => {
    const enforced = enforceRemoval(drafted, demands);
    // These come first and alone: to the other checks they are foods to be put back on the list.
    if (enforced.problems.length > 0 || !findFaults(enforced.body).some(isNew)) return enforced;

    const isWanted = createWantedTest(enforced.body, demands);
    const only = (fault: Fault): boolean => isNew(fault) && !isWanted(fault);
    const body = mendBody(enforced.body, newId, { only });
    const faults = findFaults(body)
      .filter(isNew)
      .map((fault) => (isWanted(fault) ? { ...fault, blocking: true } : fault));
    // A mend can list what a step only mentioned, so the rules have the last word.
    return { body, problems: [...ruleProblems(body, demands), ...problemsOf(faults, body)] };
  };
};
