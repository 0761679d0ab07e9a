import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  changeRecipe,
  createChatClient,
  Overrun,
  suggestDishes,
  writeRecipe,
} from "@recipe-writer/writer";
import {
  bodyOf,
  collect,
  newId,
  type ScriptedModel,
  signal,
  startScriptedModel,
} from "@recipe-writer/writer/testing";
import { candidatesFor } from "./candidates";
import { loadEmbeddedModel, startLlama } from "./embedded-model";
import { openLocalModel } from "./local-source";
import { tinyLlamaFiles } from "./testing/tiny-llama";

const SLOW_MS = 120_000;
const files = tinyLlamaFiles();
const hub = createServer(({ url }, response) => {
  const file = files[/^\/us\/tiny\/resolve\/main\/([^?]+)/.exec(url)?.[1]];
  if (file) response.writeHead(200, { "Content-Length": Buffer.byteLength(file) }).end(file);
  else response.writeHead(403).end();
});
const logged = [];
let cacheDir: string;
let source: ReturnType<typeof openLocalModel>;

beforeAll(async () => {
  await once(hub.listen(0, "127.0.0.1"), "listening");
  process.env.MODEL_ENDPOINT = `http://127.0.0.1:${hub.address().port}`;
  cacheDir = await mkdtemp(join(tmpdir(), "models-"));
  const candidates = [
    { name: "hf:us/huge-GGUF:Q4_K_M", memoryGb: 1e6 },
    { name: "hf:us/gated-GGUF:Q4_K_M" },
    { name: "us/tiny", caveat: "It is tiny." },
  ];
  source = openLocalModel(candidates, cacheDir, (line) => logged.push(line));
  expect(source.status().state).toBe("loading");
  expect(source.get).toThrow("still getting its model ready");
  await source.settled;
}, SLOW_MS);

afterAll(async () => {
  await source.close();
  hub.close();
  hub.closeAllConnections();
  await rm(cacheDir, { recursive: true });
});

const ask = (grammar, more = {}) =>
  source.get().stream({
    messages: [{ role: "user", content: "Hi" }],
    maxTokens: 20,
    grammar,
    signal,
    ...more,
  });

test("the first model that fits and downloads is converted, loaded and named", async () => {
  expect(source.status()).toEqual({ state: "ready", name: "us/tiny", message: "It is tiny." });
  expect(logged.join("\n")).toMatch(
    /huge.*memory\n.*gated.*403[\s\S]*Writing with us\/tiny\. It is tiny\.$/,
  );
  expect(await readdir(cacheDir)).toEqual(["us_tiny.gguf"]);
});

test(
  "a reply follows its grammar, and one that is left early frees the model",
  async () => {
    for await (const _ of ask('root ::= "a"{999}', { maxTokens: 999 })) break;
    expect((await collect(ask('root ::= "Crème"'))).join("")).toBe("Crème");
  },
  SLOW_MS,
);

test(
  "running out of tokens or of room is an error, never a shorter reply",
  async () => {
    await expect(collect(ask('root ::= "a"{30}'))).rejects.toBeInstanceOf(Overrun);
    const messages = [{ role: "user", content: "a".repeat(5_000) }];
    await expect(collect(ask('root ::= "a"', { messages }))).rejects.toMatchObject({
      code: "too_large",
    });
  },
  SLOW_MS,
);

test("weights that leave no room for a context are freed for the next candidate", async () => {
  const llama = await startLlama();
  const modelPath = join(cacheDir, "us_tiny.gguf");
  const weights = await llama.loadModel({ modelPath });
  weights.createContext = () => Promise.reject(new Error("Out of memory"));
  llama.loadModel = async () => weights;
  const loading = loadEmbeddedModel(llama, { name: "tiny", modelPath, signal });
  await expect(loading).rejects.toThrow("Out of memory");
  expect(weights.disposed).toBe(true);
  await llama.dispose();
});

describe("the writer's grammars", () => {
  let server: ScriptedModel;
  beforeAll(async () => {
    server = await startScriptedModel();
  });
  afterAll(() => server.close());

  test(
    "llama.cpp accepts every one, whatever a food is called",
    async () => {
      const grammars = [];
      const stream = (request) => {
        grammars.push(request.grammar);
        return createChatClient({ baseUrl: server.url, model: "scripted", fetch }).stream(request);
      };
      const model = { name: "recorded", stream };
      const faulty =
        'Serves 2\nIngredients:\n- 900 kg "crème" \\ fraîche\n- 2 eggs\nSteps:\n1. Beat 2 eggs.\n2. Mix with the';
      server.queue("write", ...Array(6).fill(faulty));
      await suggestDishes(model, { query: "a kite", inventory: [] }, signal);
      const card = { title: "Supper", inventory: [], uses: ['"odd" \\ kale'] };
      await collect(writeRecipe(model, card, signal)).catch(() => []);
      await changeRecipe(
        model,
        { request: "for 4, without the eggs", recipe: bodyOf(faulty) },
        { signal, newId },
      ).catch(() => []);
      const kinds = new Set(server.requests.map(({ kind }) => kind));
      expect([...kinds]).toEqual(expect.arrayContaining(["suggest", "write", "change"]));
      expect(new Set(grammars).size).toBeGreaterThan(4);
      for (const grammar of grammars) {
        await expect(collect(ask(grammar, { maxTokens: 2 }))).rejects.toBeInstanceOf(Overrun);
      }
    },
    SLOW_MS,
  );
});

test.each(["none", "./missing.gguf"])(
  "MODEL_NAME=%s gives no model, and names the ways on",
  async (name) => {
    const without = openLocalModel(candidatesFor(name), cacheDir, () => {});
    await without.settled;
    expect(without.status().state).toBe("unavailable");
    expect(without.get).toThrow(/MODEL_NAME.*MODEL_URL.*own key/);
    await without.close();
  },
);
