import { suggestionListSchema } from "@recipe-writer/core/schemas";
import { signal } from "../testing/harness";
import { useScriptedModel } from "../testing/use-scripted-model";
import { readSuggestion } from "./read-suggestion";
import { suggestDishes } from "./suggest-dishes";

const scripted = useScriptedModel();
const suggest = (request = {}) =>
  suggestDishes(scripted.model, { query: "soup", inventory: [], ...request }, signal);
const titles = async (request) => (await suggest(request)).map(({ title }) => title);
const list = (...names) => names.map((name, at) => `${at + 1}. ${name}: Warm.\n`).join("");

test.each([
  "1. Stir-fried greens: Quick: and crisp.",
  "2) **Stir-fried greens** – Quick: and crisp.",
  "* **Stir-fried greens:** Quick: and crisp.",
  '- "Stir-fried greens" - Quick: and crisp.',
  "Stir-fried greens | Quick: and crisp.",
  "### 3. Stir-fried greens—Quick: and crisp.",
])("%j is a card", (line) => {
  expect(readSuggestion(line)).toEqual({
    title: "Stir-fried greens",
    description: "Quick: and crisp.",
  });
});

test.each(["Here are five ideas:", "Sure: here they are", "Enjoy!", "1. : nothing"])(
  "%j is not",
  (line) => {
    expect(readSuggestion(line)).toBeUndefined();
  },
);

test("five cards come from the kitchen, which holds no household product", async () => {
  const cards = await suggest({ query: "", inventory: ["eggs", "bleach", "spinach"] });
  expect(suggestionListSchema.parse(cards)[0].title).toBe("Quick eggs and spinach skillet");
});

test("the fifth card ends the wait, whatever the model has left to say", async () => {
  scripted.server.queue("suggest", { text: list(..."ABCDEFG"), holdAfterLines: 5 });
  expect(await titles()).toEqual([..."ABCDE"]);
});

test("too few distinct titles are made up by one more question", async () => {
  scripted.server.queue(
    "suggest",
    list("Pea and ham", "Ham & Peas", "B", "b", "C"),
    list("C", "D", "E", "F"),
  );
  expect(await titles()).toEqual(["Pea and ham", ..."BCDE"]);
  expect(scripted.server.requests[1].question).toContain("Not these: Pea and ham; B; C");
});

test("too few twice is an error", async () => {
  scripted.server.queue("suggest", list(..."ABCD"), list(..."ABCD"));
  await expect(suggest()).rejects.toMatchObject({ code: "too_few_suggestions" });
  expect(scripted.server.requests).toHaveLength(2);
});

test("regenerating puts new dishes first, and repeats old ones only to make five", async () => {
  scripted.server.queue("suggest", list(..."ABCDEF"));
  expect(await titles({ avoid: [..."ABC"] })).toEqual([..."DEFAB"]);
});

test("what is not food is refused kindly, and without a retry", async () => {
  scripted.server.queue("suggest", "**Not food.**");
  await expect(suggest({ query: "a poem" })).rejects.toMatchObject({ code: "not_food" });
  await expect(suggest({ query: "bleach smoothie" })).rejects.toMatchObject({ code: "not_food" });
  await expect(suggest({ query: "", inventory: ["dish soap"] })).rejects.toMatchObject({
    code: "not_food",
  });
  expect(scripted.server.requests).toHaveLength(1);
});
