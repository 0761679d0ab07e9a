import { Failure, type SuggestRequest } from "@recipe-writer/core/protocol";
import { SUGGESTION_COUNT, type Suggestion } from "@recipe-writer/core/schemas";
import type { ChatModel } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { converse, NOT_FOOD, OPENINGS } from "../prompt";

export const suggestDishes = async (
  model: ChatModel,
  request: SuggestRequest,
  signal: AbortSignal,
): Promise<Suggestion[]> => {
  const found = new Map<string, Suggestion>();
  const messages = converse(
    `${OPENINGS.suggest}\nWanted: ${request.query}\nKitchen: ${request.inventory.join(", ")}\nOne a line, as "1. Title: one short sentence".`,
  );
  for (let attempt = 0; attempt < 2; attempt++) {
    for await (const line of readLines(model, { messages, maxTokens: 300, signal })) {
      if (line === NOT_FOOD) throw new Failure("not_food");
      const [, title, description] = /^\d+\. ([^:]+): (.+)$/.exec(line) ?? [];
      if (title && description) found.set(title.toLowerCase(), { title, description });
      if (found.size === SUGGESTION_COUNT) return [...found.values()];
    }
  }
  throw new Failure("too_few_suggestions");
};
