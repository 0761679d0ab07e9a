import { randomUUID } from "node:crypto";
import { findFaults } from "../checks";
import { recipeBodySchema } from "../schemas";
import { SAMPLES, sampleBody } from ".";

const samples = SAMPLES.map((text) => ({ text, body: sampleBody(text, randomUUID) }));

test("there are six samples, each with its own title", () => {
  expect(new Set(samples.map(({ body }) => body.title)).size).toBe(6);
});

describe.each(samples)("$body.title", ({ text, body }) => {
  test("keeps every line of its text", () => {
    const [head, ...sections] = text.split("\n\n").map((block) => block.split("\n"));
    expect([body.title, body.summary, `Serves ${body.servings}`]).toEqual(head);
    expect([body.ingredients.length, body.tools.length, body.steps.length]).toEqual(
      sections.map((lines) => lines.length - 1),
    );
  });

  test("passes the checks that a written recipe must pass", () => {
    expect(findFaults(recipeBodySchema.parse(body), { title: body.title })).toEqual([]);
  });

  test("has a timer to try in Cooking mode", () => {
    expect(body.steps.some(({ timers }) => timers.length > 0)).toBe(true);
  });
});
