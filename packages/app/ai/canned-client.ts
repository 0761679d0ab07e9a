import { Failure } from "@recipe-writer/core/protocol";
import { SAMPLES } from "@recipe-writer/core/samples";
import { scaleBody } from "@recipe-writer/core/scaling";
import {
  type RecipeBody,
  SUGGESTION_COUNT,
  type Suggestion,
  servingsSchema,
} from "@recipe-writer/core/schemas";
import { sortText } from "@recipe-writer/core/sorting";
import type { AiClient, WriteUpdate } from "./contract";

type CannedDish = Suggestion & { lines: string[] };

const cannedDishes = (): CannedDish[] =>
  SAMPLES.map((text) => {
    const { title = "", summary = "" } = sortText(text);
    return { title, description: summary, lines: text.split("\n").filter(Boolean) };
  });

type CannedParts = { lineMs: number; icon: AiClient["icon"] };

/** Answers from the sample recipes, whatever was asked. For demos and tests; screens label it. */
export const createCannedClient = ({ lineMs, icon }: CannedParts): AiClient => ({
  source: "canned",

  async suggest({ avoid = [] }): Promise<Suggestion[]> {
    const isSeen = ({ title }: Suggestion): number => Number(avoid.includes(title));
    return cannedDishes()
      .sort((a, b) => isSeen(a) - isSeen(b))
      .slice(0, SUGGESTION_COUNT)
      .map(({ title, description }) => ({ title, description }));
  },

  async *write({ request, lastEventId = 0 }, signal): AsyncGenerator<WriteUpdate> {
    const dish = cannedDishes().find(({ title }) => title === request.title);
    if (!dish) {
      yield { type: "error", error: { code: "not_found", message: "The demo has no such dish" } };
      return;
    }
    for (const [index, text] of dish.lines.slice(lastEventId).entries()) {
      await new Promise((resolve) => setTimeout(resolve, lineMs));
      if (signal.aborted) throw new Failure("cancelled");
      yield { type: "line", text, eventId: lastEventId + index + 1 };
    }
    yield { type: "end", eventId: dish.lines.length + 1 };
  },

  cancelWrite: async () => undefined,

  async change({ request, recipe }): Promise<RecipeBody> {
    const servings = servingsSchema.safeParse(Number(/\bfor (\d+)\b/i.exec(request)?.[1]));
    if (servings.success) return scaleBody(recipe, servings.data);
    throw new Failure("change_failed", {
      message: "The demo can only change the servings. Try “make it for 6”",
    });
  },

  icon,
});
