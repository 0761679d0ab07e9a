import { bodyToText } from "@recipe-writer/core/sorting";
import { changeRecipe } from "../change/change-recipe";
import { bodyOf, collect, newId, signal, textAfter } from "../testing/harness";
import { useScriptedModel } from "../testing/use-scripted-model";
import { writeRecipe } from "../write/write-recipe";

const scripted = useScriptedModel();

const fried = (food: string) => `Serves 2
Ingredients:
- 300 g ${food}
- 1 tbsp olive oil
Tools:
- frying pan
Steps:
1. Fry the ${food} in the olive oil for 5 minutes.`;

const change = async (from: string, reply: string) => {
  scripted.server.queue("change", reply);
  const request = { request: "Do it another way", recipe: bodyOf(from) };
  return bodyToText(await changeRecipe(scripted.model, request, { signal, newId }));
};

test("a write that would undercook chicken gets the safe temperature, with no second question", async () => {
  scripted.server.queue("write", fried("chicken thighs"));
  const events = writeRecipe(scripted.model, { title: "Fried chicken", inventory: [] }, signal);
  expect(textAfter(await collect(events))).toMatch(/5 minutes\. Check that the chicken .*74°C/);
  expect(scripted.server.requests).toHaveLength(1);
});

test("so does a change that brings the chicken in", async () => {
  expect(await change(fried("tofu"), fried("chicken thighs"))).toContain("74°C");
});

test("a change leaves the cook's own way with chicken alone", async () => {
  const own = fried("chicken thighs");
  expect(await change(own, `${own}\n2. Season with salt.`)).not.toContain("74°C");
});
