import { baseFor } from "@recipe-writer/core/bases";
import { suggestionListSchema } from "@recipe-writer/core/schemas";
import { collect, signal } from "../testing/harness";
import { useScriptedModel } from "../testing/use-scripted-model";
import { writeRecipe } from "../write/write-recipe";
import { withoutInventions } from "./inventions";
import { readCards } from "./read-cards";
import { suggestDishes } from "./suggest-dishes";

const scripted = useScriptedModel();
const suggest = (request = {}) =>
  suggestDishes(scripted.model, { query: "soup", inventory: [], ...request }, signal);
const titles = async (request) => (await suggest(request)).map(({ title }) => title);
const cardsIn = (text) => collect(readCards(text.split("\n")));
const list = (...names) => names.map((name, at) => `${at + 1}. ${name}: Warm.\n`).join("");

test.each([
  "1. Stir-fried greens: Quick: and crisp.",
  "2) **Stir-fried greens** – Quick: and crisp.",
  "* **Stir-fried greens:** Quick: and crisp.",
  '- "Stir-fried greens" - Quick: and crisp.',
  "Stir-fried greens | Quick: and crisp.",
  "1. Stir-fried greens\nQuick: and crisp.",
  "**Stir-fried greens:**\n- Quick: and crisp.",
  "Great choice! Five ideas for you: enjoy.\n1. Stir-fried greens: Quick: and crisp.",
  "### 3. Stir-fried greens—Quick: and crisp.",
])("%j is a card", async (line) => {
  expect(await cardsIn(line)).toEqual([
    { title: "Stir-fried greens", description: "Quick: and crisp." },
  ]);
});

test.each([
  "Here are five ideas:",
  "Sure: here they are",
  "Enjoy!",
  "1. : nothing",
  "2. Starter: A salad.",
])("%j is not", async (line) => {
  expect(await cardsIn(line)).toEqual([]);
});

test("five cards come from the kitchen, which holds no household product", async () => {
  const cards = await suggest({ query: "", inventory: ["eggs", "bleach", "spinach"] });
  expect(suggestionListSchema.parse(cards).every(({ uses }) => uses.includes("spinach"))).toBe(
    true,
  );
  expect(JSON.stringify(scripted.server.requests)).not.toContain("bleach");
});

test("a card says what it uses, what it needs and roughly how long it takes", async () => {
  scripted.server.queue("suggest", list("Leek and prawn risotto", ..."BCDE"));
  const [card] = await suggest({ query: "risotto", inventory: ["leeks", "pears"] });
  expect(card).toMatchObject({ uses: ["leeks"], minutes: 35 });
  expect(card.needs).toContain("prawn");
});

test("each card is passed on as it is written, and its question is then read ahead", async () => {
  const [passed, expected] = [[], []];
  const model = { ...scripted.model, readAhead: (questions) => expected.push(...questions) };
  const request = { query: "", inventory: ["kale", "eggs", "penne", "leeks"], servings: 3 };
  const cards = await suggestDishes(model, request, signal, (card) => passed.push(card));
  expect(passed).toEqual(cards);
  const events = writeRecipe(
    scripted.model,
    { ...request, ...cards[2], useInventory: true },
    signal,
  );
  await events.next();
  await events.return(undefined);
  expect(scripted.server.requests.at(-1).body.messages).toEqual(expected[2]);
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

test("regenerating never repeats a card: it asks once more, and then says so", async () => {
  scripted.server.queue("suggest", list(..."ABCDEF"), list(..."GH"));
  expect(await titles({ avoid: [..."ABC"] })).toEqual([..."DEFGH"]);
  scripted.server.queue("suggest", list(..."ABCDE"), list(..."ABCDE"));
  await expect(suggest({ avoid: [..."ABCDE"] })).rejects.toMatchObject({
    code: "too_few_suggestions",
  });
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

test("a dish with a course's word in its name is still a card", async () => {
  expect(await cardsIn("1. Sweet potato and aubergine traybake: Warm.")).toHaveLength(1);
});

test("a description loses a food that its dish does not have", () => {
  const idea = { title: "Pear crumble", base: baseFor({ title: "Pear crumble" }), foods: [] };
  const card = { title: idea.title, description: "Soft pears, with a hint of mango." };
  expect(withoutInventions(card, { ideas: [idea], rules: [] }).description).toBe("Soft pears.");
});

test("a card that is not the classic wished for is passed over", async () => {
  const versions = ["Tofu", "Prawn", "Chicken", "Pork", "Beef"].map((main) => `${main} pad thai`);
  scripted.server.queue("suggest", list("Tofu stir-fry", ...versions));
  expect(await titles({ query: "pad thai" })).toEqual(versions);
});

test("a named dish is asked for without the talk around it, and other dishes are passed over", async () => {
  const versions = ["Tofu", "Prawn", "Chicken", "Beef", "Pork"].map((food) => `${food} pad thai`);
  scripted.server.queue("suggest", list("Thai-style stir-fry", ...versions));
  expect(await titles({ query: "pad thai for 3, my son has a nut allergy" })).toEqual(
    versions.map((title) => `Nut-free ${title.toLowerCase()}`),
  );
  expect(scripted.server.requests[0].question).toMatch(/^Wanted: Pad thai$/m);
});

test.each([
  ["Plum cake", "Rich, with a plum compote.", "Rich."],
  ["Leek frittata", "Savoury, with a runny centre.", "Savoury."],
  ["Leek frittata", "Savoury, with a grilled top.", "Savoury, with a grilled top."],
  ["Bean tacos", "Quick, with a tangy finish, with corn tortillas.", "Quick."],
  ["Leek noodles", "Quick, with a peanut sauce.", "Quick."],
  ["Leek noodles", "Quick, with a sticky sauce.", "Quick, with a sticky sauce."],
])("a description keeps only the parts that are made: %s, %s", (title, description, kept) => {
  const ideas = [{ title, base: baseFor({ title }), foods: [] }];
  expect(withoutInventions({ title, description }, { ideas, rules: [] }).description).toBe(kept);
});

test("a model's own card is passed over if it takes longer than the wish allows", async () => {
  scripted.server.queue("suggest", list("Beef stew", ..."ABCDE"));
  expect(await titles({ query: "dinner, half an hour max" })).toEqual([..."ABCDE"]);
});
