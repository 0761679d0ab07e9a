import { Failure } from "@recipe-writer/core/protocol";
import { createChatClient } from "@recipe-writer/writer";
import type { Log, ModelSettings, ModelSource } from "./source";

export const openModel = ({ name = "default", url, key }: ModelSettings, log: Log): ModelSource => {
  const message = "No model. Set MODEL_URL to an OpenAI-compatible server.";
  log(url ? `Writing with ${name}` : message);
  return {
    status: () => (url ? { state: "ready", name } : { state: "unavailable", message }),
    get: () => {
      if (!url) throw new Failure("no_model", { message });
      return createChatClient({ baseUrl: url, model: name, key, fetch });
    },
    concurrency: 8,
    close: async () => undefined,
  };
};
