import { randomUUID } from "node:crypto";
import { suggestionListSchema } from "@recipe-writer/core/schemas";
import { bodyFromWritten } from "@recipe-writer/writer";
import { createCannedClient } from "./canned-client";
import { collect, NEVER } from "./testing/helpers";

const client = createCannedClient({ lineMs: 0 });
const write = (request, lastEventId?) => collect(client.write({ request, lastEventId }, NEVER));

const writeBody = async (card) => {
  const lines = (await write(card)).flatMap(({ text }) => text ?? []);
  return bodyFromWritten(lines.join("\n"), card, randomUUID);
};

test("each of the five cards writes a whole recipe", async () => {
  for (const card of suggestionListSchema.parse(await client.suggest({}, NEVER))) {
    const { title, ingredients, steps } = await writeBody(card);
    expect([title, ingredients.length > 2, steps.length > 2]).toEqual([card.title, true, true]);
  }
});

test("cards come one by one, each with its time and main foods", async () => {
  const heard = [];
  expect(await client.suggest({}, NEVER, (card) => heard.push(card))).toEqual(heard);
  for (const { minutes, needs } of heard) expect(minutes * needs.length).toBeGreaterThan(0);
});

test("Regenerate leads with a card not yet seen", async () => {
  const avoid = (await client.suggest({}, NEVER)).map(({ title }) => title);
  expect(avoid).not.toContain((await client.suggest({ avoid }, NEVER))[0].title);
});

test("a write resumes where it was", async () => {
  const [card] = await client.suggest({}, NEVER);
  expect(await write(card, 4)).toEqual((await write(card)).slice(4));
});

test("a change scales, and owns up to anything else", async () => {
  const recipe = await writeBody((await client.suggest({}, NEVER))[0]);
  expect((await client.change({ request: "make it for 7", recipe }, NEVER)).servings).toBe(7);
  await expect(client.change({ request: "no eggs", recipe }, NEVER)).rejects.toThrow("The demo");
});
