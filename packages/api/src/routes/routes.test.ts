import { recipeBodySchema, recipeSchema, suggestionListSchema } from "@recipe-writer/core/schemas";
import { NOT_FOOD } from "@recipe-writer/writer/testing";
import { DISH, until } from "../testing";
import { startBackend, startModel } from "../testing/backend";

const QUERY = { query: "rice" };
const TOO_FEW = "1. Paella: With saffron.\n2. Risotto: With peas.";

describe("POST /suggest", () => {
  test("gives five dishes, as JSON or one by one", async () => {
    const { cook } = await startBackend();
    const { items } = await (await cook.post("/suggest", QUERY)).json();
    expect(suggestionListSchema.parse(items)).toHaveLength(5);
    const events = await (await cook.stream("/suggest", QUERY)).take();
    const cards = events.slice(0, -1).map(({ card }) => card);
    expect(suggestionListSchema.parse(cards)).toHaveLength(5);
    expect(events.at(-1)).toEqual({ type: "result", value: { items: cards }, id: 6 });
  });

  test("retries a short list once, for free", async () => {
    const { cook, model } = await startBackend();
    model.queue("suggest", TOO_FEW, TOO_FEW, TOO_FEW);
    const failed = await cook.post("/suggest", QUERY);
    expect([failed.status, (await failed.json()).error.code]).toEqual([502, "too_few_suggestions"]);
    expect((await cook.post("/suggest", QUERY)).status).toBe(200);
    expect(model.requests).toHaveLength(4);
    expect(await cook.usesLeft("/suggest", QUERY)).toBe(19);
  });

  test("refuses what is not food, for free", async () => {
    const { cook, model } = await startBackend();
    model.queue("suggest", NOT_FOOD);
    const refusal = await cook.post("/suggest", { query: "a tax return" });
    expect([refusal.status, (await refusal.json()).error.code]).toEqual([422, "not_food"]);
    expect(await cook.usesLeft("/suggest", QUERY)).toBe(20);
  });

  test("stops the model and gives the use back when the cook leaves with nothing", async () => {
    const { cook, model } = await startBackend();
    model.queue("suggest", { holdAfterLines: 0 });
    const stream = await cook.stream("/suggest", QUERY);
    await until(() => model.requests.length === 1);
    await stream.hangUp();
    await until(() => model.requests[0].abandoned);
    expect(await cook.usesLeft("/suggest", QUERY)).toBe(20);
  });

  test("sends a card before the next is written, and charges a cook who takes it", async () => {
    const { cook, model } = await startBackend();
    model.queue("suggest", { holdAfterLines: 2 });
    const stream = await cook.stream("/suggest", QUERY);
    expect(await stream.take(1)).toMatchObject([{ type: "card" }]);
    await stream.hangUp();
    await until(() => model.requests[0].abandoned);
    expect(await cook.usesLeft("/suggest", QUERY)).toBe(19);
  });
});

test("POST /write gives a whole recipe file, untested", async () => {
  const { cook, clock } = await startBackend();
  const recipe = recipeSchema.parse(await (await cook.post("/write", DISH)).json());
  expect(recipe).toMatchObject({
    title: DISH.title,
    source: "ai",
    tested: false,
    revisions: [],
    createdAt: clock.now.toISOString(),
  });
  expect(recipe.ingredients[0]).toMatchObject({ name: "rice", quantity: 200, unit: "g" });
  expect(recipe.steps[0].ingredientIds).toContain(recipe.ingredients[0].id);
});

describe("POST /change", () => {
  const start = async () => {
    const backend = await startBackend();
    const recipe = await (await backend.cook.post("/write", DISH)).json();
    return { ...backend, recipe, change: { request: "make it for four", recipe } };
  };

  test("gives the changed recipe, and keeps private fields from the model", async () => {
    const { cook, model, recipe, change } = await start();
    const cookings = [{ note: "my secret note" }];
    const body = await (
      await cook.post("/change", { ...change, recipe: { ...recipe, cookings } })
    ).json();
    expect(recipeBodySchema.parse(body)).toEqual(body);
    expect(body.servings).toBe(4);
    expect(body.ingredients[0]).toMatchObject({ name: "rice", quantity: 400 });
    expect(JSON.stringify(model.requests)).not.toContain("my secret note");
  });

  test("answers a useless reply with the cook's words, for free", async () => {
    const { cook, model, change } = await start();
    model.queue("change", "Sorry, no.", "Sorry, no.");
    model.queue("repair", "Sorry, no.");
    const failed = await cook.post("/change", { ...change, request: "make it spicier" });
    expect(failed.status).toBe(422);
    expect((await failed.json()).error.message).toMatch(/^Change couldn't be applied/);
    model.reset();
    expect(await cook.usesLeft("/change", change)).toBe(20);
  });
});

test("POST /icon draws a PNG for each dish, whatever its title holds, with no model", async () => {
  const { cook } = await startBackend({ modelUrl: undefined, modelName: "none" });
  const dishes = [
    { title: "Tomato soup", garnishes: ["basil"] },
    { title: "Chocolate cake", garnishes: ["strawberries"] },
    { title: '</svg><image href="x"/> & 麻婆豆腐', garnishes: ["<b>"] },
  ];
  const icons = [];
  for (const dish of dishes) icons.push((await (await cook.post("/icon", dish)).json()).iconPng);
  for (const icon of icons) expect(Buffer.from(icon, "base64").toString("ascii", 1, 4)).toBe("PNG");
  expect(new Set(icons).size).toBe(dishes.length);
});

describe("GET /health", () => {
  test("is 200 and names the model once the backend can write", async () => {
    const health = await fetch(`${(await startBackend()).url()}/health`);
    expect(health.status).toBe(200);
    expect(await health.json()).toEqual({
      ok: true,
      model: { state: "ready", name: "scripted" },
      queue: { running: 0, waiting: 0 },
    });
  });

  test("with no model, names the ways on, as a write does", async () => {
    const { cook, url } = await startBackend({ modelUrl: undefined, modelName: "none" });
    for (const response of [await fetch(`${url()}/health`), await cook.post("/write", DISH)]) {
      expect(response.status).toBe(503);
      const { error } = await response.json();
      expect(error).toEqual({ code: "no_model", message: expect.stringContaining("MODEL_URL") });
    }
  });
});

test("the log holds outcomes, and no key, dish or recipe", async () => {
  const modelKey = "sk-very-secret";
  const model = await startModel({ key: modelKey });
  const { cook, logged } = await startBackend({ modelUrl: model.url, modelKey });
  await (await cook.job()).take();
  model.queue("write", { status: 400, text: `Bad request from ${modelKey}: ${DISH.title}` });
  const failed = await (await cook.post("/write", DISH)).text();

  expect(logged.slice(-3).join()).toMatch(/^write: done.*write: model_failed/);
  expect(failed + logged.join()).not.toMatch(/secret|spinach|rice/i);
});
