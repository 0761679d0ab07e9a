import { createChatClient } from "../chat/client";
import type { ChatModel } from "../chat/model";
import { type ScriptedModel, startScriptedModel } from "./scripted-model";

/** A scripted server for a test file, emptied before each test, and a client of it. */
export const useScriptedModel = () => {
  const harness = {} as { server: ScriptedModel; model: ChatModel };
  beforeAll(async () => {
    harness.server = await startScriptedModel();
    harness.model = createChatClient({ baseUrl: harness.server.url, model: "scripted", fetch });
  });
  beforeEach(() => harness.server.reset());
  afterAll(() => harness.server.close());
  return harness;
};
