import { findFoods, isStaple } from "@recipe-writer/core/foods";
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
import { totalMinutes } from "@recipe-writer/core/total-time";
import type { AiClient, WriteUpdate } from "./contract";

const MAIN_FOODS = 4;

const isMainFood = ({ name }: { name: string }): boolean =>
  findFoods(name).some(({ food }) => !isStaple(food));

const cardOf = (text: string): Suggestion => {
  const sorted = sortText(text);
  const needs = sorted.ingredients.filter(isMainFood).map(({ name }) => name);
  return {
    title: sorted.title ?? "",
    description: sorted.summary ?? "",
    needs: needs.slice(0, MAIN_FOODS),
    minutes: totalMinutes(sorted),
  };
};

const pause = async (ms: number, signal: AbortSignal): Promise<void> => {
  await new Promise((resolve) => setTimeout(resolve, ms));
  if (signal.aborted) throw new Failure("cancelled");
};

type CannedParts = { lineMs: number; icon: AiClient["icon"] };

/** Answers from the sample recipes, whatever was asked. For demos and tests; screens label it. */
export const createCannedClient = ({ lineMs, icon }: CannedParts): AiClient => ({
  source: "canned",

  async suggest({ avoid = [] }, signal, onCard): Promise<Suggestion[]> {
    const isSeen = ({ title }: Suggestion): number => Number(avoid.includes(title));
    const cards = SAMPLES.map(cardOf)
      .sort((a, b) => isSeen(a) - isSeen(b))
      .slice(0, SUGGESTION_COUNT);
    for (const card of cards) {
      await pause(lineMs, signal);
      onCard?.(card);
    }
    return cards;
  },

  async *write({ request, lastEventId = 0 }, signal): AsyncGenerator<WriteUpdate> {
    const lines = SAMPLES.find((text) => sortText(text).title === request.title)?.split(/\n+/);
    if (!lines) {
      yield { type: "error", error: { code: "not_found", message: "The demo has no such dish" } };
      return;
    }
    for (const [index, text] of lines.slice(lastEventId).entries()) {
      await pause(lineMs, signal);
      yield { type: "line", text, eventId: lastEventId + index + 1 };
    }
    yield { type: "end", eventId: lines.length + 1 };
  },

  cancelWrite: async () => false,

  async change({ request, recipe }): Promise<RecipeBody> {
    const servings = servingsSchema.safeParse(Number(/\bfor (\d+)\b/i.exec(request)?.[1]));
    if (servings.success) return scaleBody(recipe, servings.data);
    throw new Failure("change_failed", {
      message: "The demo can only change the servings. Try “make it for 6”",
    });
  },

  icon,
});
