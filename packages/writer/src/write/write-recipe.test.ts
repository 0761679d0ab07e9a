import { findFaults } from "@recipe-writer/core/checks";
import { formatIngredient } from "@recipe-writer/core/lines";
import { collect, newId, signal, textAfter } from "../testing/harness";
import { useScriptedModel } from "../testing/use-scripted-model";
import { questionFor } from "./prompt";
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
  scripted.server.queue("write", { text: SOUND, holdAfterLines: 3 });
  const stream = events();
  for (const text of ["Serves 2", "Ingredients:", "- 4 eggs"]) {
    expect((await stream.next()).value).toEqual({ type: "line", text });
  }
  await stream.return(undefined);
});

test.each(["Chicken fried rice", "Spinach and feta omelette"])(
  "the scripted model's %s needs no repair",
  async (title) => {
    expect(findFaults(await write({ ...card, title }), { title })).toEqual([]);
    expect(kinds()).toEqual(["write"]);
  },
);

test("steps headed Method are steps", async () => {
  scripted.server.queue("write", SOUND.replace("Steps:", "**Method**"));
  expect((await write()).steps).toHaveLength(2);
});

describe("a faulty line", () => {
  const questions = () => scripted.server.requests.map(({ question }) => question);
  const begun = () => scripted.server.requests.at(-1).body.messages.at(-2).content;
  const shown = (sent) => sent.flatMap(({ text }) => text ?? []).join("\n");

  test("what is certain is mended without the model", async () => {
    scripted.server.queue("write", `${SOUND} Season with salt.`);
    expect(lines(await write())).toContain("salt, to taste");
    expect(kinds()).toEqual(["write"]);
  });

  test("is never shown, and the model goes on from the line before", async () => {
    const rest = SOUND.slice(SOUND.indexOf("- 100 g"));
    scripted.server.queue("write", SOUND.replace("100 g spinach", "90 kg spinach"), rest);
    const sent = await collect(events());
    expect(shown(sent)).toBe(SOUND);
    expect(begun()).toBe("Serves 2\nIngredients:\n- 4 eggs");
    expect(questions()[1]).toMatch(/Note: .*90 kg spinach/);
  });

  test("a model that is asked to go on may start from the top instead", async () => {
    scripted.server.queue("write", SOUND.replace("3 minutes, until set.", ""), `Sure!\n${SOUND}`);
    expect(textAfter(await collect(events())).trim()).toBe(SOUND);
  });

  test("a stray ingredient is dropped, and no step is invented for it", async () => {
    scripted.server.queue("write", SOUND.replace("Tools:", "- 1 tsp paprika\nTools:"));
    expect(textAfter(await collect(events())).trim()).toBe(SOUND);
    expect(kinds()).toEqual(["write"]);
  });

  test("a recipe with no steps goes on from its list", async () => {
    scripted.server.queue("write", ...SOUND.split(/\n(?=Steps:)/));
    expect((await write()).steps).toHaveLength(2);
  });

  test.each([
    [
      "the same again",
      SOUND.replace("Pour in the eggs and cook for 3 minutes, until set.", "TODO."),
    ],
    ["nothing", "Sorry."],
    ["an error", { status: 500 }],
  ])("that is answered with %s is never saved", async (_, reply) => {
    const broken = SOUND.replace("Pour in the eggs and cook for 3 minutes, until set.", "TODO.");
    scripted.server.queue("write", broken, ...Array(6).fill(reply));
    const sent = [];
    await expect(collect(events(), sent)).rejects.toThrow();
    expect(shown(sent)).not.toContain("TODO");
    expect(sent.map(({ type }) => type)).not.toContain("end");
  });

  test("the example's own food does not leak into the dish", async () => {
    scripted.server.queue("write", SOUND.replace("Tools:", "- 80 g chard\nTools:"), SOUND);
    expect(shown(await collect(events()))).not.toContain("chard");
  });

  test("a step that keeps the example's food is given the dish's, with no second ask", async () => {
    scripted.server.queue("write", SOUND.replace("Wilt the spinach", "Wilt the chard"));
    expect(shown(await collect(events()))).toContain("Wilt the spinach");
    expect(questions()).toHaveLength(1);
  });

  test("a line of the example that a copying model loses is put back", async () => {
    const soup = `Serves 4\nIngredients:\n- 2 tbsp olive oil\n- 2 cloves garlic, chopped\n- 700 g carrots\n- 800 ml vegetable stock\nTools:\n- saucepan`;
    const method =
      "Tools:\n- saucepan\nSteps:\n1. Fry the onion and garlic in the oil for 5 minutes.\n2. Add the carrots, stock and salt, simmer for 20 minutes and blend.";
    scripted.server.queue("write", soup, method);
    expect(lines(await write({ ...card, title: "Carrot soup" }))).toContain("1 onion, chopped");
  });

  test("a kitchen item that the card promised is asked for", async () => {
    const withFeta = SOUND.replace("Tools:", "- 50 g feta\nTools:").replace(
      "the eggs",
      "the eggs and feta",
    );
    scripted.server.queue("write", SOUND, withFeta, withFeta);
    expect(lines(await write({ ...card, uses: ["feta"] }))).toContain("50 g feta");
  });
});

describe("a model that follows the base", () => {
  const soup = { ...card, title: "Carrot soup" };
  const LIST = `Serves 4\nIngredients:\n- 2 tbsp olive oil\n- 1 onion\n- 2 cloves garlic\n- 700 g carrots\n- 800 ml vegetable stock\n- 1/2 tsp salt\nTools:\n- saucepan\n- blender\nSteps:`;
  const FIRST =
    "Heat the oil in a saucepan over medium heat, and cook the onion and garlic gently for 5 minutes.";
  const LAST = "Take the pan off the heat and blend until smooth.";
  const stepsAfter = async (second) => {
    scripted.server.queue("write", `${LIST}\n1. ${FIRST}\n2. ${second}\n3. ${LAST}`, `3. ${LAST}`);
    return (await write(soup)).steps.map(({ text }) => text);
  };

  test("is put right when it carries an amount on to the next line", async () => {
    const slipped = LIST.replace("1/2 tsp salt", "8 ml salt").replace("1 onion", "2 tbsp onion");
    const reply = `${slipped}\n1. ${FIRST}\n2. Add it all.\n3. ${LAST}`;
    scripted.server.queue("write", reply, reply, reply, reply);
    expect(lines(await write(soup))).toEqual(
      expect.arrayContaining(["1 onion, chopped", "½ tsp salt"]),
    );
  });

  test.each([
    "Add the chopped carrots, the stock and salt, then cover and simmer for 20 minutes.",
    "Tip in the carrots, stock and salt, and boil for 25 minutes.",
  ])("keeps its own words: %s", async (step) => {
    expect(await stepsAfter(step)).toEqual([FIRST, step, LAST]);
  });

  test.each([
    ["loses a stage", "Add the carrots, stock and salt."],
    ["loses a food", "Add the stock and salt. Cover and simmer for 20 minutes."],
    ["cuts a time", "Add the carrots, stock and salt. Cover and simmer for 5 minutes."],
    [
      "adds a food twice",
      "Add the onion, carrots, stock and salt. Cover and simmer for 20 minutes.",
    ],
    [
      "invents a food",
      "Add the carrots, turnips, stock and salt. Cover and simmer for 20 minutes.",
    ],
  ])("is put right when it %s", async (_, step) => {
    expect(await stepsAfter(step)).toEqual([
      FIRST,
      "Add the carrots, stock and salt. Cover and simmer for 20 minutes, until tender.",
      LAST,
    ]);
  });
});

describe("what the model is shown", () => {
  const asked = async (request) => {
    scripted.server.queue("write", SOUND);
    const body = await write({ ...card, ...request });
    const [{ body: sent, question }] = scripted.server.requests;
    return { body, question, all: JSON.stringify(sent) };
  };

  test("is the card's foods and the base's groundwork, and none of the rest of the kitchen", async () => {
    const inventory = [
      "bacon",
      "Bleach",
      "eggs",
      "chickpeas",
      "spinach",
      "skillet",
      "wok",
      "rapeseed oil",
    ];
    const { question, all } = await asked({ inventory, useInventory: true, uses: ["spinach"] });
    expect(question).toContain("- 4 eggs\n- 1/4 tsp salt\n- 1 tbsp rapeseed oil\n- 80 g spinach\n");
    expect(all).not.toMatch(/bleach|bacon|chickpeas|wok/i);
  });

  test("is an example at the household's servings, unless the wish gives others", async () => {
    const { body, question } = await asked({ servings: 5, query: "eggs for 3" });
    expect(question).toContain("for 3:\n- 6 eggs");
    expect(body.servings).toBe(3);
    expect(lines(body)[0]).toBe("6 eggs");
  });

  test("names the stock that the cook's cubes make, and not both", async () => {
    const request = { title: "Leek soup", inventory: ["chicken stock cubes"] };
    expect(questionFor(request).at(-1).content).toContain("- 800 ml chicken stock\n");
  });

  test("is in the cook's units", async () => {
    expect((await asked({ units: "imperial" })).question).toMatch(/oz spinach/);
  });
});

test("a metric cook gets no cups", async () => {
  scripted.server.queue(
    "write",
    SOUND.replace("Tools:", "- 1/4 cup milk\nTools:").replace("the eggs", "the eggs and milk"),
  );
  expect(lines(await write())).toContain("60 ml milk");
});

test("a recipe that cooks with bleach is never saved", async () => {
  const bleached = `${SOUND.replace("Tools:", "- 1 tbsp bleach\nTools:")} Add the bleach.`;
  scripted.server.queue("write", ...Array(6).fill(bleached));
  await expect(write()).rejects.toMatchObject({ code: "unsound_recipe" });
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
    scripted.server.queue("write", ...Array(6).fill(truncated));
    await expect(write()).rejects.toMatchObject({ code: "unsound_recipe" });
  });

  test("a model that loops is stopped and asked afresh", async () => {
    const loop = Array.from({ length: 500 }, (_, at) => `${at + 3}. Stir well.`).join("\n");
    scripted.server.queue("write", `${SOUND}\n${loop}`);
    scripted.server.queue("write", SOUND);
    const sent = await collect(events());
    expect(sent.length).toBeLessThan(30);
    expect(bodyFromWritten(textAfter(sent), card, newId).steps).toHaveLength(2);
  });

  test("cancelling ends a silent model's write", async () => {
    scripted.server.queue("write", { text: SOUND, holdAfterLines: 3 });
    const stop = new AbortController();
    const stream = events(card, stop.signal);
    for (let line = 0; line < 3; line++) await stream.next();
    const waiting = stream.next();
    stop.abort();
    await expect(waiting).rejects.toMatchObject({ code: "cancelled" });
  });
});
