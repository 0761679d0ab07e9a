import { randomUUID } from "node:crypto";
import { changeRequestSchema } from "@recipe-writer/core/protocol";
import { changeRecipe } from "@recipe-writer/writer";
import type { Services } from "../services";
import { modelCallRoute, type Route } from "./model-call";

export const changeRoute = (services: Services): Route =>
  modelCallRoute(services, {
    feature: "change",
    schema: changeRequestSchema,
    answer: (model, request, signal) => changeRecipe(model, request, { signal, newId: randomUUID }),
  });
