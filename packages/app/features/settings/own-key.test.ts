import { randomUUID } from "node:crypto";
import type { Settings } from "@recipe-writer/core/schemas";
import { type ScriptedModel, startScriptedModel } from "@recipe-writer/writer/testing";
import { createOwnKey } from "./own-key";
import { ownKeySchema } from "./own-key-schema";

const KEY = "sk-right";

describe("testing a key", () => {
  let provider: ScriptedModel;
  let other: ScriptedModel;
  beforeEach(async () => {
    [provider, other] = await Promise.all([startScriptedModel({ key: KEY }), startScriptedModel()]);
  });
  afterEach(() => Promise.all([provider.close(), other.close()]));

  const setUp = () => {
    const held = new Map<string, string>();
    const state = {
      diskFull: false,
      settings: {
        storage: "device",
        aiSource: "ownKey",
        ownKeyRef: "",
        units: "metric",
      } as Settings,
    };
    const ownKey = createOwnKey({
      newId: randomUUID,
      secrets: {
        get: async (name) => held.get(name),
        set: async (name, value) => void held.set(name, value),
        remove: async (name) => void held.delete(name),
        survivesRestart: true,
      },
      settings: {
        read: () => state.settings,
        change: (fields) => {
          if (state.diskFull) throw new Error("Couldn't save");
          state.settings = { ...state.settings, ...fields };
        },
      },
    });
    const save = (key: string, baseUrl = provider.url, model = "m") =>
      ownKey.testAndSave({ baseUrl, model, key });
    return { held, state, save, remove: ownKey.remove };
  };

  test("a key that works goes to secure storage, and settings get only its name", async () => {
    const { held, state, save } = setUp();
    await save(KEY);
    expect([...held]).toEqual([[state.settings.ownKeyRef, KEY]]);
    expect(JSON.stringify(state.settings)).not.toContain(KEY);
  });

  test("a rejected key is not saved, and the one before it stays", async () => {
    const { held, save } = setUp();
    await save(KEY);
    await expect(save("sk-wrong")).rejects.toThrow("Key rejected");
    expect([...held.values()]).toEqual([KEY]);
  });

  test("a provider that fails has not rejected the key", async () => {
    const { held, save } = setUp();
    provider.queue("other", { status: 500 });
    await expect(save(KEY)).rejects.toMatchObject({ code: "model_failed" });
    expect(held.size).toBe(0);
  });

  test("the saved key serves another model, but never goes to another address", async () => {
    const { held, state, save } = setUp();
    await save(KEY);
    await save("", provider.url, "bigger");
    expect(state.settings.ownKeyProvider?.model).toBe("bigger");
    await expect(save("", other.url)).rejects.toThrow("Paste your key");
    expect(other.requests).toEqual([]);
    expect([...held.values()]).toEqual([KEY]);
  });

  test("when settings cannot be stored, the old key stays with the old address", async () => {
    const { held, state, save } = setUp();
    await save(KEY);
    state.diskFull = true;
    await expect(save("sk-other", other.url)).rejects.toThrow("Couldn't save");
    expect([...held]).toEqual([[state.settings.ownKeyRef, KEY]]);
  });

  test("Remove leaves no key, and goes back to the app's server", async () => {
    const { held, state, save, remove } = setUp();
    await save(KEY);
    await remove();
    expect(held.size).toBe(0);
    expect(state.settings).toMatchObject({
      aiSource: "server",
      ownKeyRef: "",
      ownKeyProvider: undefined,
    });
  });
});

describe("what is typed", () => {
  const parse = (fields: object) =>
    ownKeySchema.safeParse({ baseUrl: "https://example.com/v1", model: "m", key: KEY, ...fields });

  test.each([
    [" https://Example.com/v1/ ", "https://example.com/v1"],
    ["https://example.com/v1/chat/completions", "https://example.com/v1"],
    ["http://localhost:11434/v1", "http://localhost:11434/v1"],
    ["http://192.168.1.20:8080/v1", "http://192.168.1.20:8080/v1"],
    ["http://100.101.2.3/v1", "http://100.101.2.3/v1"],
    ["http://study-pc:11434/v1", "http://study-pc:11434/v1"],
    ["http://[fd12::1]/v1", "http://[fd12::1]/v1"],
  ])("the address %s is kept as %s", (baseUrl, kept) => {
    expect(parse({ baseUrl }).data?.baseUrl).toBe(kept);
  });

  test.each([
    ["", /Enter an address/],
    ["example.com/v1", /Enter an address/],
    ["ftp://example.com", /Enter an address/],
    ["http://example.com/v1", /Use https/],
    ["http://192.168.1.20.example.com/v1", /Use https/],
    ["http://100.128.0.1/v1", /Use https/],
    ["http://[2001:db8::1]/v1", /Use https/],
    ["http://3221225985/v1", /Use https/],
    ["https://me:secret@example.com/v1", /Leave passwords/],
    ["https://example.com/v1?key=secret", /Leave passwords/],
  ])("the address “%s” is refused", (baseUrl, reason) => {
    expect(parse({ baseUrl }).error?.issues[0].message).toMatch(reason);
  });

  test("a key is cleaned of what comes with copying it", () => {
    expect(parse({ key: ` Bearer ${KEY}\n` }).data?.key).toBe(KEY);
    expect(parse({ key: "sk-ri ght" }).success).toBe(false);
  });
});
