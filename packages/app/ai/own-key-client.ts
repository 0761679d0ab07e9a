import { type Failure, toFailure } from "@recipe-writer/core/protocol";
import { type NewId, recipeBodySchema } from "@recipe-writer/core/schemas";
import { type ChatModel, changeRecipe, suggestDishes, writeRecipe } from "@recipe-writer/writer";
import type { AiClient, WriteUpdate } from "./contract";

type OwnKeyParts = {
  /** Opened for each call, so that the key is held no longer than the call. */
  openModel(): Promise<ChatModel>;
  newId: NewId;
  icon: AiClient["icon"];
};

/** What a model does wrong has no cause beneath it; a reply that the network cut off has. */
const isConnectionFault = ({ code, cause }: Failure): boolean =>
  code === "unreachable" || (code === "model_failed" && cause !== undefined);

/** Runs the backend's writer on the device, against the cook's provider. No backend is called. */
export const createOwnKeyClient = ({ openModel, newId, icon }: OwnKeyParts): AiClient => ({
  source: "ownKey",

  suggest: async (request, signal, onCard) =>
    suggestDishes(await openModel(), request, signal, onCard),

  async *write({ request }, signal): AsyncGenerator<WriteUpdate> {
    try {
      yield* writeRecipe(await openModel(), request, signal);
    } catch (cause) {
      const failure = toFailure(cause);
      if (isConnectionFault(failure)) throw failure;
      yield { type: "error", error: failure.toJSON() };
    }
  },

  // Aborting the write closed the provider's stream, which is all that stops its model.
  cancelWrite: async () => false,

  change: async (request, signal) =>
    changeRecipe(
      await openModel(),
      { ...request, recipe: recipeBodySchema.parse(request.recipe) },
      { signal, newId },
    ),

  icon,
});
