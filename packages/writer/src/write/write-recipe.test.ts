import { findFaults } from "@recipe-writer/core/checks";
import { formatIngredient } from "@recipe-writer/core/lines";
import { collect, newId, signal, textAfter } from "../testing/harness";
import { useScriptedModel } from "../testing/use-scripted-model";
import { writeRecipe } from "./write-recipe";
import { bodyFromWritten } from "./written-body";

const scripted = useScriptedModel();
const card = { title: "Spinach omelette", description: "Soft and green.", inventory: [] };

const SOUND = `Serves 2
Ingredients:
- 4 eggs
- 100 g spinach
- 1 tbsp olive oil
Tools:
- frying pan
Steps:
1. Wilt the spinach in the olive oil for 2 minutes.
2. Pour in the eggs and cook for 3 minutes, until set.`;

const events = (request = card, stop = signal) => writeRecipe(scripted.model, request, stop);
const write = async (request = card) =>
  bodyFromWritten(textAfter(await collect(events(request))), request, newId);
const lines = (body) => body.ingredients.map((line) => formatIngredient(line));
const kinds = () => scripted.server.requests.map(({ kind }) => kind);

test("a sound recipe is its lines and an end, from one question", async () => {
  scripted.server.queue("write", SOUND);
  expect(await collect(events())).toEqual([
    ...SOUND.split("\n").map((text) => ({ type: "line", text })),
    { type: "end" },
  ]);
  expect(kinds()).toEqual(["write"]);
});

test("the title and summary are the card's, whatever the model adds", async () => {
  scripted.server.queue("write", `# My best omelette\n\n${SOUND}\n\nEnjoy!`);
  expect(await write()).toMatchObject({
    title: card.title,
    summary: card.description,
    servings: 2,
  });
});

test("a line is sent as soon as it ends", async () => {
  scripted.server.queue("write", { text: SOUND, holdAfterLines: 1 });
  const stream = events();
  expect((await stream.next()).value).toEqual({ type: "line", text: "Serves 2" });
  await stream.return(undefined);
});

test.each([
  "Chicken fried rice",
  "Guacamole",
  "Red lentil dal",
  "Baked salmon with lemon",
  "Apple crumble",
])("the scripted model's %s needs no repair", async (title) => {
  expect(findFaults(await write({ ...card, title }), { title })).toEqual([]);
  expect(kinds()).toEqual(["write"]);
});

test("steps headed Method are steps", async () => {
  scripted.server.queue("write", SOUND.replace("Steps:", "**Method**"));
  expect((await write()).steps).toHaveLength(2);
});

describe("repair", () => {
  const BUTTERED = SOUND.replace("Pour in the eggs", "Melt the butter, pour in the eggs");

  test("what is certain is mended without the model", async () => {
    scripted.server.queue("write", `${SOUND} Season with salt.`);
    expect(lines(await write())).toContain("salt, to taste");
    expect(kinds()).toEqual(["write"]);
  });

  test("an unlisted food is asked for as one line", async () => {
    scripted.server.queue("write", BUTTERED);
    scripted.server.queue("repair", "- 20 g butter");
    const body = await write();
    expect(lines(body)).toEqual(["4 eggs", "100 g spinach", "1 tbsp olive oil", "20 g butter"]);
    expect(body.steps[1].ingredientIds).toContain(body.ingredients[3].id);
    expect(scripted.server.requests[1].question).toMatch(/\n- <amount.*> butter$/);
  });

  test("an unlikely amount is replaced where it stands, and keeps its note", async () => {
    scripted.server.queue("write", SOUND.replace("4 eggs", "400 eggs, beaten"));
    scripted.server.queue("repair", "- 4 eggs");
    expect(lines(await write())[0]).toBe("4 eggs, beaten");
  });

  test("a cut-off step is asked for by its number", async () => {
    scripted.server.queue("write", SOUND.replace("3 minutes, until set.", ""));
    scripted.server.queue("repair", "2. Pour in the eggs and cook until set.");
    expect((await write()).steps[1].text).toBe("Pour in the eggs and cook until set.");
  });

  test("an unused ingredient is written into a step", async () => {
    scripted.server.queue("write", SOUND.replace("Tools:", "- 1 tsp paprika\nTools:"));
    scripted.server.queue(
      "repair",
      "The best time for the paprika is just before step 2: Stir in the paprika.\n2. Relax.",
    );
    expect((await write()).steps.map(({ text }) => text)).toEqual([
      "Wilt the spinach in the olive oil for 2 minutes. Stir in the paprika.",
      "Pour in the eggs and cook for 3 minutes, until set.",
    ]);
  });

  test("unused meat is never slipped into a step, where it could stay raw", async () => {
    scripted.server.queue("write", SOUND.replace("Tools:", "- 200 g ground pork\nTools:"));
    scripted.server.queue(
      "repair",
      "The best time for the ground pork is just after step 2: Add the ground pork.",
    );
    expect((await write()).steps.map(({ text }) => text).join()).not.toMatch(/pork/);
    expect(scripted.server.requests[1].question).toMatch(/afresh.*No step uses the ground pork/);
  });

  test("an ingredient listed for each of its two uses is left alone", async () => {
    const twice = SOUND.replace("- 4 eggs", "- 1 tbsp olive oil\n- 4 eggs");
    scripted.server.queue("write", `${twice} Drizzle with olive oil.`);
    expect(lines(await write())).toHaveLength(4);
    expect(kinds()).toEqual(["write"]);
  });

  test("a model may answer with the whole recipe instead", async () => {
    scripted.server.queue("write", BUTTERED);
    scripted.server.queue("repair", `Here it is:\n${SOUND}`);
    expect((await write()).steps[1].text).not.toMatch(/butter/);
  });

  test("a line that mends nothing is not taken", async () => {
    scripted.server.queue("write", BUTTERED);
    scripted.server.queue("repair", "1. Have a rest.\n- 9 lemons\n- 20 g butter\n7. Serve.");
    const body = await write();
    expect(body.ingredients).toHaveLength(4);
    expect(body.steps[0].text).toMatch(/^Wilt/);
  });

  test("a recipe with no steps is written afresh", async () => {
    scripted.server.queue("write", SOUND.split("\nSteps:")[0]);
    scripted.server.queue("repair", SOUND);
    expect((await write()).steps).toHaveLength(2);
  });

  test("a blocking fault that survives its one repair refuses the recipe, and says why", async () => {
    scripted.server.queue("write", BUTTERED);
    scripted.server.queue("repair", "Sorry.");
    const sent = [];
    await expect(collect(events(), sent)).rejects.toMatchObject({
      code: "unsound_recipe",
      message: expect.stringMatching(/butter/),
    });
    expect(sent.every(({ type }) => type === "line")).toBe(true);
    expect(kinds()).toEqual(["write", "repair"]);
  });

  test.each([["Sorry."], [{ status: 500 }], ["Ingredients:\n- 1 egg"]])(
    "an unused ingredient prompts a repair, and a useless one (%j) loses nothing",
    async (reply) => {
      scripted.server.queue("write", SOUND.replace("Tools:", "- 1 tsp paprika\nTools:"));
      scripted.server.queue("repair", reply);
      expect(lines(await write())).toHaveLength(4);
      expect(kinds()).toEqual(["write", "repair"]);
    },
  );
});

describe("the kitchen", () => {
  test("household products never reach the model, and the rest and the units do", async () => {
    const inventory = ["eggs", "Bleach", "dish soap", "wok"];
    await write({ ...card, inventory, useInventory: true, units: "imperial" });
    const [{ body, question }] = scripted.server.requests;
    expect(JSON.stringify(body)).not.toMatch(/bleach|soap/i);
    expect(question).toMatch(/Cook mainly from: eggs, wok\nUnits: US/);
  });

  test("a recipe that cooks with bleach is never saved", async () => {
    const bleached = `${SOUND.replace("Tools:", "- 1 tbsp bleach\nTools:")} Add the bleach.`;
    scripted.server.queue("write", bleached);
    scripted.server.queue("repair", bleached);
    await expect(write()).rejects.toMatchObject({ code: "unsound_recipe" });
  });
});

describe("a write that cannot finish", () => {
  test("what is not food is refused, by code where that is certain", async () => {
    await expect(write({ ...card, title: "Bleach soup" })).rejects.toMatchObject({
      code: "not_food",
    });
    expect(kinds()).toEqual([]);
    scripted.server.queue("write", "NOT FOOD");
    await expect(write({ ...card, title: "A kite" })).rejects.toMatchObject({ code: "not_food" });
  });

  test("a connection cut after any line gives no end", async () => {
    for (let cutAfterLines = 0; cutAfterLines <= SOUND.split("\n").length; cutAfterLines++) {
      scripted.server.queue("write", { text: SOUND, cutAfterLines });
      await expect(write()).rejects.toMatchObject({ code: "model_failed" });
    }
  });

  test("a recipe that ran out of tokens is not saved, though it reads as whole", async () => {
    const truncated = { text: `${SOUND}\n3. Fold`, finishReason: "length" };
    scripted.server.queue("write", truncated);
    scripted.server.queue("repair", truncated);
    await expect(write()).rejects.toMatchObject({ code: "unsound_recipe" });
  });

  test("a model that loops is stopped and asked afresh", async () => {
    const loop = Array.from({ length: 500 }, (_, at) => `${at + 3}. Stir well.`).join("\n");
    scripted.server.queue("write", `${SOUND}\n${loop}`);
    scripted.server.queue("repair", SOUND);
    const sent = await collect(events());
    expect(sent.length).toBeLessThan(20);
    expect(bodyFromWritten(textAfter(sent), card, newId).steps).toHaveLength(2);
  });

  test("cancelling ends a silent model's write", async () => {
    scripted.server.queue("write", { text: SOUND, holdAfterLines: 1 });
    const stop = new AbortController();
    const stream = events(card, stop.signal);
    await stream.next();
    const waiting = stream.next();
    stop.abort();
    await expect(waiting).rejects.toMatchObject({ code: "cancelled" });
  });
});
