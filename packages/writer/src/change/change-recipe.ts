import { type ChangeRequest, Failure } from "@recipe-writer/core/protocol";
import { scaleBody } from "@recipe-writer/core/scaling";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { bodyToText, buildBody } from "@recipe-writer/core/sorting";
import { type ChatModel, Overrun } from "../chat/model";
import { readReply } from "../chat/read-lines";
import { isRefusal } from "../not-food";
import { sortReply } from "../write/written-body";
import { type Demands, demandsOf } from "./demands";
import { createJudge } from "./judge";
import { keepUnchanged } from "./keep-unchanged";
import { changePrompt, withRules } from "./prompt";
import { planRemoval, ruleProblems } from "./removal";
import type { Problem } from "./repair/problem";
import { type Commission, repairAttempt } from "./repair/repair";
import { rewordSteps } from "./reword";
import { takeServings } from "./servings";

type Context = { signal: AbortSignal; newId: NewId };

/** Each is three times a very long recipe. Past them, the checks alone would take seconds. */
const MOST = { chars: 20_000, lines: 100 } as const;

const isTooLong = (recipe: RecipeBody): boolean =>
  Math.max(recipe.ingredients.length, recipe.steps.length) > MOST.lines ||
  bodyToText(recipe).length > MOST.chars;

const refuseOn = (problems: Problem[]): void => {
  const blocking = problems.filter((problem) => problem.blocking);
  const [first] = blocking;
  if (!first) return;
  const { code = "change_failed", message } =
    blocking.find(({ refusal }) => refusal)?.refusal ?? {};
  throw new Failure(code, { message, cause: new Error(first.message) });
};

const askForChange = async (
  model: ChatModel,
  request: string,
  demands: Demands,
  { signal, newId }: Context,
): Promise<RecipeBody> => {
  const { original } = demands;
  const removal = planRemoval(demands);
  const asked = withRules(request, removal, demands.standing);
  const commission: Commission = {
    newId,
    prompt: changePrompt(removal, asked),
    askAgain: (problems) => changePrompt(removal, `${asked} Avoid these faults: ${problems}`),
    read: (text) => keepUnchanged(original, buildBody(sortReply(text), original, newId)),
    judge: createJudge(demands, newId),
  };
  const text = await readReply(model, { ...commission.prompt, signal });
  if (isRefusal(text)) throw new Failure("change_failed");
  const attempt = { text, body: commission.read(text) };
  const { body, problems } = await repairAttempt(model, commission, attempt, signal);
  refuseOn(problems);
  return body;
};

/**
 * The recipe as changed. Code rescales it and takes out what is plainly unwanted; the model does the
 * rest. What the request rules out is gone, and nothing new breaks a saved rule, or it is refused.
 * It fails only on faults that the change brought in, and unchanged lines keep their ids.
 */
export const changeRecipe = async (
  model: ChatModel,
  { request, recipe, ...names }: ChangeRequest,
  context: Context,
): Promise<RecipeBody> => {
  if (isTooLong(recipe)) {
    throw new Failure("too_large", { message: "This recipe is too long for AI to change" });
  }
  const { servings, rest } = takeServings(request, recipe.servings);
  try {
    const plain = scaleBody(recipe, servings);
    const reworded = await rewordSteps(model, plain, context.signal);
    const isFaithful = ruleProblems(reworded, demandsOf("", names, plain)).length === 0;
    const scaled = isFaithful ? reworded : plain;
    if (!rest) return scaled;
    return await askForChange(model, rest, demandsOf(rest, names, scaled), context);
  } catch (cause) {
    throw cause instanceof Overrun ? new Failure("change_failed", { cause }) : cause;
  }
};
