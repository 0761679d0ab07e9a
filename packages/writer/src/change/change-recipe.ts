import { type Fault, findFaults, mendBody } from "@recipe-writer/core/checks";
import { type ChangeRequest, Failure } from "@recipe-writer/core/protocol";
import { scaleBody } from "@recipe-writer/core/scaling";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { bodyToText, buildBody } from "@recipe-writer/core/sorting";
import { type ChatModel, Overrun } from "../chat/model";
import { readReply } from "../chat/read-lines";
import { isRefusal } from "../not-food";
import { verdictOn } from "../repair/problem";
import { type Draft, repairDraft } from "../repair/repair";
import { sortReply } from "../write/written-body";
import { keepUnchanged } from "./keep-unchanged";
import { changePrompt } from "./prompt";
import { enforceRemoval, takeRemoval } from "./removal";
import { rewordSteps } from "./reword";
import { takeServings } from "./servings";

type Context = { signal: AbortSignal; newId: NewId };

/** Three times a very long recipe. Checking one at the limits of a file takes many seconds. */
const RECIPE_CHARS = 20_000;

const faultKey = ({ kind, subject = "" }: Fault): string => `${kind} ${subject.toLowerCase()}`;

const startDraft = (original: RecipeBody, request: string, newId: NewId): Draft => {
  const removal = takeRemoval(request, original);
  const inherited = new Set(findFaults(original).map(faultKey));
  const introduced = (body: RecipeBody): Fault[] =>
    findFaults(body).filter((fault) => !inherited.has(faultKey(fault)));
  const asked =
    removal.names.length > 0
      ? `${request}. No step may mention ${removal.names.join(" or ")}.`
      : request;
  return {
    newId,
    prompt: changePrompt(removal, asked),
    askAgain: (problems) => changePrompt(removal, `${asked} Avoid these faults: ${problems}`),
    read: (text) => keepUnchanged(original, buildBody(sortReply(text), original, newId)),
    judge: (drafted) => {
      const { body: trimmed, problems } = enforceRemoval(original, drafted, removal);
      // These come first and alone: to the other checks they are foods to be put back on the list.
      if (problems.length > 0) return { body: trimmed, problems };
      // Lines that the change left alone are the cook's, and are not mended for no reason.
      const body = introduced(trimmed).length > 0 ? mendBody(trimmed, newId) : trimmed;
      return verdictOn(body, introduced(body));
    },
  };
};

const askForChange = async (
  model: ChatModel,
  original: RecipeBody,
  request: string,
  { signal, newId }: Context,
): Promise<RecipeBody> => {
  const draft = startDraft(original, request, newId);
  const text = await readReply(model, { ...draft.prompt, signal });
  if (isRefusal(text)) throw new Failure("change_failed");
  const { body, problems } = await repairDraft(
    model,
    draft,
    { text, body: draft.read(text) },
    signal,
  );
  const refusal = problems.find(({ blocking }) => blocking);
  if (refusal) throw new Failure("change_failed", { cause: new Error(refusal.message) });
  return body;
};

/**
 * The recipe as changed. Code rescales it and takes out what is plainly unwanted; the model does the
 * rest. It fails only on faults that the change brought in, and unchanged lines keep their ids.
 */
export const changeRecipe = async (
  model: ChatModel,
  { request, recipe }: ChangeRequest,
  context: Context,
): Promise<RecipeBody> => {
  if (bodyToText(recipe).length > RECIPE_CHARS) {
    throw new Failure("too_large", { message: "This recipe is too long for AI to change" });
  }
  const { servings, rest } = takeServings(request, recipe.servings);
  try {
    const scaled = await rewordSteps(model, scaleBody(recipe, servings), context.signal);
    return rest ? await askForChange(model, scaled, rest, context) : scaled;
  } catch (cause) {
    throw cause instanceof Overrun ? new Failure("change_failed", { cause }) : cause;
  }
};
