import { formatIngredient } from "@recipe-writer/core/lines";
import { scaleBody } from "@recipe-writer/core/scaling";
import { bodyToText } from "@recipe-writer/core/sorting";
import { bodyOf, newId, signal } from "../testing/harness";
import { useScriptedModel } from "../testing/use-scripted-model";
import { changeRecipe } from "./change-recipe";
import { rewordRequest } from "./servings";

const scripted = useScriptedModel();
const recipe = bodyOf(`Title: Pork and cabbage rice
Summary: Sticky pork over rice.
Serves 2
Ingredients:
- 200 g rice
- 250 g ground pork
- 300 g cabbage, shredded
- 2 tbsp soy sauce
Tools:
- wok
Steps:
1. Simmer 200 g rice for 10 minutes.
2. Fry the pork and cabbage for 8 minutes.
3. Stir in the rice and soy sauce.`);

const change = (request, body = recipe) =>
  changeRecipe(scripted.model, { request, recipe: body }, { signal, newId });
const lines = (body) => body.ingredients.map((line) => formatIngredient(line));
const ids = (items) => items.map(({ id }) => id);
const kinds = () => scripted.server.requests.map(({ kind }) => kind);

test("make it for four, without the pork", async () => {
  const changed = await change("make it for four, without the pork");
  expect(changed).toMatchObject({ title: "Cabbage rice", summary: "", servings: 4 });
  expect(lines(changed)).toEqual(["400 g rice", "600 g cabbage, shredded", "4 tbsp soy sauce"]);
  expect(changed.steps.map(({ text }) => text)).toEqual([
    "Simmer 400 g rice for 10 minutes.",
    "Fry the cabbage for 8 minutes.",
    "Stir in the rice and soy sauce.",
  ]);
  expect(ids(changed.ingredients)).toEqual(ids(recipe.ingredients.toSpliced(1, 1)));
  expect(changed.steps[2].id).toBe(recipe.steps[2].id);
});

test("a change of servings alone needs no model unless a step gives an amount", async () => {
  const plain = { ...recipe, steps: recipe.steps.slice(1) };
  expect(await change("Double it, please", plain)).toEqual(scaleBody(plain, 4));
  expect(kinds()).toEqual([]);
});

test("the stepper's request re-words only the steps that give an amount", async () => {
  const scaled = scaleBody(recipe, 6);
  const reworded = await change(rewordRequest(6), scaled);
  expect(reworded.steps[0]).toMatchObject({
    id: recipe.steps[0].id,
    text: "Simmer 600 g rice for 10 minutes.",
  });
  expect(reworded.steps.slice(1)).toEqual(scaled.steps.slice(1));
  expect(reworded.ingredients).toEqual(scaled.ingredients);
  expect(scripted.server.requests[0].question).not.toMatch(/cabbage/);
});

test.each([
  "1. Simmer 500 g rice for 10 minutes.",
  "1. Simmer 400 g rice for 20 minutes.",
  "Done!",
])("a wrong re-wording (%s) is not taken", async (reply) => {
  scripted.server.queue("reword", reply);
  expect(await change("for 4")).toEqual(scaleBody(recipe, 4));
});

test("unchanged lines stay whole, and a line with a new amount keeps its id", async () => {
  const scaled = scaleBody({ ...recipe, steps: recipe.steps.slice(1) }, 3);
  scripted.server.queue("change", bodyToText(scaled).replace("3 tbsp soy", "1 tbsp soy"));
  const changed = await change("less salty", scaled);
  expect(changed.ingredients.slice(0, 3)).toEqual(scaled.ingredients.slice(0, 3));
  expect(changed.ingredients[3]).toMatchObject({ id: recipe.ingredients[3].id, quantity: 1 });
  expect(changed.ingredients[3].asWritten).toBeUndefined();
  expect(changed.steps).toEqual(scaled.steps);
  expect(changed.summary).toBe(recipe.summary);
});

test("a model that changes the servings and forgets the amounts is helped", async () => {
  scripted.server.queue("change", bodyToText(recipe).replace("Serves 2", "Serves 4"));
  expect(lines(await change("pour quatre"))[0]).toBe("400 g rice");
});

test("a removed food that the model keeps is taken out, and its step asked for again", async () => {
  scripted.server.queue("change", bodyToText(recipe));
  scripted.server.queue("repair", "2. Fry the cabbage for 8 minutes.");
  expect(bodyToText(await change("no pork"))).not.toMatch(/pork/i);
  expect(scripted.server.requests[1].question).not.toMatch(/<amount/);
});

test.each([
  ["the reply is no recipe", "spicier", "I would add some chilli."],
  ["the request is not about cooking", "tell me a joke", "NOT FOOD"],
  ["the reply never ends", "spicier", { text: bodyToText(recipe), finishReason: "length" }],
])("a change fails when %s", async (_, request, reply) => {
  scripted.server.queue("change", reply, reply);
  await expect(change(request)).rejects.toMatchObject({
    code: "change_failed",
    message: "Change couldn't be applied",
  });
});

test("a change is refused, by name, when the removed food stays in a step", async () => {
  scripted.server.queue("change", bodyToText(recipe));
  await expect(change("without the pork")).rejects.toMatchObject({
    code: "change_failed",
    message: "Change couldn't be applied. The pork wouldn't come out",
  });
});

const fried = (food) => `Serves 2
Ingredients:
- 300 g ${food}
- 1 tbsp olive oil
Tools:
- frying pan
Steps:
1. Fry the ${food} in the olive oil for 15 minutes.`;

test("a change that brings chicken in gets its safe temperature", async () => {
  scripted.server.queue("change", fried("chicken thighs"));
  expect(bodyToText(await change("another way", bodyOf(fried("tofu"))))).toContain("74°C");
});

test("the cook's own way with chicken is left alone", async () => {
  const own = fried("chicken thighs");
  scripted.server.queue("change", `${own}\n2. Season with salt.`);
  expect(bodyToText(await change("another way", bodyOf(own)))).not.toContain("74°C");
});

test("a fault that the recipe already had does not fail a change, and is left alone", async () => {
  const faulty = bodyOf(
    bodyToText(recipe).replace(
      "Stir in the rice",
      "Melt the butter, add salt, and stir in the rice",
    ),
  );
  expect(lines(await change("brighter", faulty))).toEqual([...lines(faulty), "1 lemon"]);
  expect(kinds()).toEqual(["change"]);
});

test("a food that the model dropped from the list leaves its step too, and is not listed again", async () => {
  const careless = bodyToText(recipe)
    .replace(/- 250 g.*\n/, "")
    .replace("the pork", "250 g pork");
  scripted.server.queue("change", careless);
  scripted.server.queue("repair", "- 250 g pork\n2. Fry the cabbage for 8 minutes.");
  expect(bodyToText(await change("make it vegetarian"))).not.toMatch(/pork/i);
});

test("a swap must bring the new food in, not only take the old one out", async () => {
  const swapped = bodyToText(recipe).replace(/(?:ground )?pork/gi, "tofu");
  scripted.server.queue(
    "change",
    swapped.replace(/- 250 g.*\n/, "").replace("the tofu and", "the"),
    swapped,
  );
  expect(lines(await change("use tofu instead of pork"))).toContain("250 g tofu");
  expect(scripted.server.requests[0].question).toContain("- 250 g ground pork");
});

test("a recipe that says one thing many times can be changed", async () => {
  const folds = Array.from({ length: 5 }, (_, at) => `${at + 4}. Fold, and rest for 5 minutes.`);
  const repetitive = bodyOf([bodyToText(recipe), ...folds].join("\n"));
  const changed = await change("brighter", repetitive);
  expect(changed.steps.slice(0, 8)).toEqual(repetitive.steps);
});

test("a recipe far longer than any cook's is refused before it is worked on", async () => {
  const steps = recipe.steps.map((step) => ({ ...step, text: "Stir the rice. ".repeat(500) }));
  await expect(change("brighter", { ...recipe, steps })).rejects.toMatchObject({
    code: "too_large",
  });
  expect(kinds()).toEqual([]);
});

test("faults in dozens of steps are not patched one by one", async () => {
  const fries = Array.from(
    { length: 30 },
    (_, at) => `${at + 4}. Fry the pork and cabbage for ${at + 1} min.`,
  );
  const porky = bodyOf([bodyToText(recipe), ...fries].join("\n"));
  scripted.server.queue("change", bodyToText(porky));
  expect(bodyToText(await change("no pork", porky))).not.toMatch(/pork/i);
  expect(kinds()).toEqual(["change", "change"]);
});
