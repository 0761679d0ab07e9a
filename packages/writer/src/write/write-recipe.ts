import { Failure, type WriteEvent, type WriteRequest } from "@recipe-writer/core/protocol";
import type { ChatModel } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { converse, NOT_FOOD, OPENINGS } from "../prompt";

export async function* writeRecipe(
  model: ChatModel,
  request: WriteRequest,
  signal: AbortSignal,
): AsyncGenerator<WriteEvent> {
  const messages = converse(
    `${OPENINGS.write}\nDish: ${request.title}\nKitchen: ${request.inventory.join(", ")}\nGive "Serves N", then Ingredients:, Tools: and Steps:, one item a line.`,
  );
  for await (const text of readLines(model, { messages, maxTokens: 900, signal })) {
    if (text === NOT_FOOD) throw new Failure("not_food");
    yield { type: "line", text };
  }
  yield { type: "end" };
}
