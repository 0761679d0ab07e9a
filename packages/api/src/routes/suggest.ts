import { suggestRequestSchema } from "@recipe-writer/core/protocol";
import { suggestDishes } from "@recipe-writer/writer";
import type { Services } from "../services";
import { modelCallRoute, type Route } from "./model-call";

export const suggestRoute = (services: Services): Route =>
  modelCallRoute(services, {
    feature: "suggest",
    schema: suggestRequestSchema,
    answer: async (model, request, signal, emit) => ({
      items: await suggestDishes(model, request, signal, (card) => emit({ type: "card", card })),
    }),
  });
