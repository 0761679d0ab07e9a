import type { WriteEvent } from "@recipe-writer/core/protocol";
import { buildBody, sortText } from "@recipe-writer/core/sorting";
import { createChatClient } from "../chat/client";
import type { ChatModel } from "../chat/model";
import { type ScriptedModel, startScriptedModel } from "./scripted-model";

export const signal = new AbortController().signal;
export const newId = () => crypto.randomUUID();
export const bodyOf = (text: string) => buildBody(sortText(text), { title: "Supper" }, newId);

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

export const collect = async <Item>(items: AsyncIterable<Item>, into: Item[] = []) => {
  for await (const item of items) into.push(item);
  return into;
};

/** The text that a device holds after these events. */
export const textAfter = (events: WriteEvent[]) =>
  events.reduce((text, event) => {
    if (event.type === "line") return `${text}${event.text}\n`;
    return event.type === "replace" ? event.text : text;
  }, "");
