import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { collect } from "@recipe-writer/writer/testing";
import { convertToGguf } from "./convert/convert-to-gguf";
import { loadEmbeddedModel, startLlama } from "./embedded-model";
import { writeTinyHybrid } from "./testing/tiny-hybrid";
import { tinyGraniteFiles, writeFolder } from "./testing/tiny-llama";

const SLOW_MS = 120_000;
/** These models read a letter at a time. */
const EXAMPLE = "x".repeat(400);

const writeTinyGranite = async (folder: string) => {
  const path = join(folder, "granite.gguf");
  await convertToGguf(
    await writeFolder(folder, tinyGraniteFiles()),
    path,
    new AbortController().signal,
  );
  return path;
};

const asking = (example: string, question: string) => [
  { role: "user", content: "Hi" },
  { role: "assistant", content: example + EXAMPLE },
  { role: "user", content: question },
];

describe.each([
  ["an attention model", writeTinyGranite, true],
  ["a hybrid model", writeTinyHybrid, false],
])("%s", (_, writeModel, guesses) => {
  const stop = new AbortController();
  const sequences = [];
  let folder: string;
  let llama: Awaited<ReturnType<typeof startLlama>>;
  let model: Awaited<ReturnType<typeof loadEmbeddedModel>>;

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "embedded-"));
    llama = await startLlama();
    const modelPath = await writeModel(folder);
    // Keeps hold of each sequence, whose meter counts the tokens that it has really read.
    const weights = await llama.loadModel({ modelPath });
    const createContext = weights.createContext.bind(weights);
    weights.createContext = async (options) => {
      const context = await createContext({ ...options, threads: 1 });
      const getSequence = context.getSequence.bind(context);
      context.getSequence = (settings) => sequences[sequences.push(getSequence(settings)) - 1];
      return context;
    };
    llama.loadModel = async () => weights;
    model = await loadEmbeddedModel(llama, { name: "tiny", modelPath, signal: stop.signal });
  }, SLOW_MS);

  afterAll(async () => {
    stop.abort();
    await llama.dispose();
    await rm(folder, { recursive: true });
  });

  const tokensRead = () =>
    sequences.reduce((sum, { tokenMeter }) => sum + tokenMeter.usedInputTokens, 0);
  const reply = async (messages, more = {}) =>
    (
      await collect(
        model.stream({
          messages,
          grammar: 'root ::= "ok"',
          maxTokens: 20,
          signal: stop.signal,
          ...more,
        }),
      )
    ).join("");
  const costOf = async (messages) => {
    const before = tokensRead();
    expect(await reply(messages)).toBe("ok");
    return tokensRead() - before;
  };

  test(
    "reads an opening once, whatever is asked after it or between",
    async () => {
      expect(await costOf(asking("A", "Soup?"))).toBeGreaterThan(EXAMPLE.length);
      await costOf(asking("B", "Cake?"));
      expect(await costOf(asking("A", "Pie?"))).toBeLessThan(50);
    },
    SLOW_MS,
  );

  test(
    "has nothing left to read of a question that it was told to expect",
    async () => {
      const questions = [..."CDEFG"].map((example) =>
        asking(example, "A long question. ".repeat(5)),
      );
      model.readAhead(questions);
      const hasRead = () =>
        sequences.some(({ model, contextTokens }) =>
          /Gxxx[\s\S]*question[\s\S]*assistant/.test(model.detokenize(contextTokens, true)),
        );
      while (!hasRead()) await new Promise((resolve) => setTimeout(resolve, 20));
      for (const messages of questions) expect(await costOf(messages)).toBeLessThan(10);
    },
    SLOW_MS,
  );

  test(
    "goes on from a reply's start, and gives only what follows",
    async () => {
      expect(await reply(asking("A", "Soup?"), { begun: "Serves 2" })).toBe("ok");
    },
    SLOW_MS,
  );

  test(`${guesses ? "guesses" : "does not guess"} ahead`, () => {
    expect(sequences.map(({ tokenPredictor }) => tokenPredictor !== undefined)).toEqual(
      sequences.map(() => guesses),
    );
  });
});
