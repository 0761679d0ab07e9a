import { once } from "node:events";
import { jest } from "@jest/globals";
import fc from "fast-check";
import { collect, signal } from "../testing/harness";
import { Overrun } from "./model";
import { MODEL_CAPS, readLines, readReply } from "./read-lines";

const read = (stream, maxTokens = 100) =>
  collect(readLines({ name: "m", stream }, { messages: [], maxTokens, signal }));

afterEach(() => jest.useRealTimers());

test.each([
  "",
  "\n<think>\nEggs, then?\n</think>\n\n",
  "<thinking>Eggs?\n- 3 bananas\n</thinking>",
  "<thought>Eggs?</thought>",
  "Okay, the user wants eggs.\nIngredients:\n- 3 bananas\nNo.</think>\n",
  "Thinking Process:\n\n1. **Analyze the request**\n- 3 bananas\n</think>\n\n",
  "Eggs it is.</think>",
])("after the thoughts %j, lines are the same however the reply is cut", async (thoughts) => {
  const reply = `${thoughts}Serves 2\r\n\n- 2 eggs\n1. Boil.`;
  const cuts = fc.uniqueArray(fc.nat(reply.length)).map((at) => [0, ...at.sort((a, b) => a - b)]);
  await fc.assert(
    fc.asyncProperty(cuts, async (at) => {
      const lines = await read(async function* () {
        yield* at.map((from, index) => reply.slice(from, at[index + 1]));
      });
      expect(lines).toEqual(["Serves 2", "- 2 eggs", "1. Boil."]);
    }),
    { seed: 1 },
  );
});

test("thoughts that passed for speech are taken back", async () => {
  async function* stream() {
    yield "Ingredients:\n- 3 bananas\n</think>\nServes 2";
  }
  const request = { messages: [], maxTokens: 100, signal };
  expect(await readReply({ name: "m", stream }, request)).toBe("Serves 2");
});

test("a reply that only sounded like thinking is spoken whole", async () => {
  const lines = await read(async function* () {
    yield "Okay, I have just the thing.\nServes 2";
  });
  expect(lines).toEqual(["Okay, I have just the thing.", "Serves 2"]);
});

test("a model that is thinking has not stalled", async () => {
  jest.useFakeTimers();
  const lines = read(async function* () {
    for (let minute = 0; minute < 4; minute++)
      yield await new Promise((next) => setTimeout(next, 60_000, ""));
    yield "Serves 2";
  });
  await jest.advanceTimersByTimeAsync(240_000);
  expect(await lines).toEqual(["Serves 2"]);
});

test("thoughts that are never closed are not spoken", async () => {
  const lines = await read(async function* () {
    yield "<think>\nServes 2\n- 2 eggs";
  });
  expect(lines).toEqual([]);
});

test.each([
  ["one endless line", () => "and stir "],
  ["blank lines", () => "\n"],
  ["one step, renumbered", (count) => `${count}. Stir.\n`],
  ["new lines without end", (count) => `- spice ${count}\n`],
  ["thoughts without end", (count) => (count ? "hmm " : "<think>")],
])("a model that writes %s is stopped", async (_, piece) => {
  let stopped = false;
  const endless = read(async function* () {
    try {
      for (let count = 0; ; count++) yield piece(count);
    } finally {
      stopped = true;
    }
  });
  await expect(endless).rejects.toBeInstanceOf(Overrun);
  expect(stopped).toBe(true);
});

test("a model that goes silent is stopped", async () => {
  jest.useFakeTimers();
  const outcome = read(async function* (request) {
    yield "Serves 2\n";
    await once(request.signal, "abort");
  }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(MODEL_CAPS.stallMs);
  expect(await outcome).toMatchObject({
    code: "model_failed",
    message: expect.stringMatching(/too long/),
  });
});

test("a model that trickles is stopped at the cap for a whole reply", async () => {
  jest.useFakeTimers();
  const outcome = read(async function* (request) {
    while (!request.signal.aborted)
      yield await new Promise((next) => setTimeout(next, 60_000, "a"));
  }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(MODEL_CAPS.replyMs + 60_000);
  expect(await outcome).toMatchObject({ code: "model_failed" });
  expect(jest.getTimerCount()).toBe(0);
});
