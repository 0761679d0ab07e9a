import { test as base, expect } from "@playwright/test";
import type { ServerSettings } from "@recipe-writer/api";
import { type ScriptedModel, startScriptedModel } from "@recipe-writer/writer/testing";
import { type Backend, startBackend } from "./backend";

type Fixtures = {
  /** Set with `test.use`, such as a clock for the backend. */
  serverSettings: Partial<ServerSettings>;
  model: ScriptedModel;
  backend: Backend;
};

// The browser itself logs every refused request, and the tests bring those about on purpose.
const BROWSER_NOISE = /^Failed to load resource/;

/** Each test gets its own model, backend and browser storage, and must keep the console clean. */
export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  model: async ({}, use) => {
    const model = await startScriptedModel();
    await use(model);
    await model.close();
  },
  backend: async ({ model, serverSettings }, use) => {
    const backend = await startBackend({ modelUrl: model.url, ...serverSettings });
    await use(backend);
    await backend.close();
  },
  baseURL: ({ backend }, use) => use(backend.url),
  context: async ({ context }, use) => {
    const complaints: string[] = [];
    context.on("weberror", (error) => complaints.push(String(error.error())));
    context.on("console", (message) => {
      const isComplaint = ["error", "warning"].includes(message.type());
      if (isComplaint && !BROWSER_NOISE.test(message.text())) complaints.push(message.text());
    });
    await use(context);
    expect(complaints, "the console").toEqual([]);
  },
});

export { expect };
