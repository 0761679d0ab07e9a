import { findFaults, mendBody } from "@recipe-writer/core/checks";
import {
  FAILURE_MESSAGES,
  Failure,
  type WriteEvent,
  type WriteRequest,
} from "@recipe-writer/core/protocol";
import type { NewId } from "@recipe-writer/core/schemas";
import { buildBody } from "@recipe-writer/core/sorting";
import { type ChatModel, Overrun } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { isRefusal, refuseHouseholdProduct } from "../not-food";
import { verdictOn } from "../repair/problem";
import { type Draft, repairDraft } from "../repair/repair";
import { rewritePrompt, writePrompt } from "./prompt";
import { sortReply, writtenText } from "./written-body";

/** Only text leaves a write, so its ids need be distinct and no more. */
const countedIds = (): NewId => {
  let count = 0;
  return () => `00000000-0000-4000-8000-${String(count++).padStart(12, "0")}`;
};

const startDraft = (request: WriteRequest): Draft => {
  const { title } = request;
  const newId = countedIds();
  return {
    newId,
    prompt: writePrompt(request),
    askAgain: (faults) => rewritePrompt(request, faults),
    read: (text) => buildBody(sortReply(text), { title }, newId),
    judge: (drafted) => {
      const body = mendBody(drafted, newId);
      return verdictOn(body, findFaults(body, { title }));
    },
  };
};

/**
 * Sends each line as the model ends it, then checks the recipe. If it had to be mended, `replace`
 * carries the whole of it. `end` follows only a recipe that holds together; otherwise this throws.
 */
export async function* writeRecipe(
  model: ChatModel,
  request: WriteRequest,
  signal: AbortSignal,
): AsyncGenerator<WriteEvent> {
  refuseHouseholdProduct(request.title);
  const draft = startDraft(request);
  const lines: string[] = [];
  let overran = false;
  try {
    for await (const text of readLines(model, { ...draft.prompt, signal })) {
      if (isRefusal(text)) throw new Failure("not_food");
      lines.push(text);
      yield { type: "line", text };
    }
  } catch (error) {
    if (!(error instanceof Overrun)) throw error;
    overran = true;
  }

  const text = lines.join("\n");
  const written = draft.read(text);
  const { body, problems } = await repairDraft(
    model,
    draft,
    { text, body: written, overran },
    signal,
  );
  const refusal = problems.find(({ blocking }) => blocking);
  if (refusal) {
    throw new Failure("unsound_recipe", {
      message: `${FAILURE_MESSAGES.unsound_recipe}. ${refusal.message}`,
    });
  }
  const mended = writtenText(body);
  if (mended !== writtenText(written)) yield { type: "replace", text: mended };
  yield { type: "end" };
}
