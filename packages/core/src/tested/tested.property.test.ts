import fc from "fast-check";
import { readRecipeFile, writeRecipeFile } from "../files";
import { formatIngredient } from "../lines";
import { act, friedRice } from "../recipe/testing/recipes";
import { scaleBody } from "../scaling";
import { cookingsOf, testedState } from ".";

const move = fc.record({
  kind: fc.constantFrom("mark", "unmark", "edit", "change", "scale", "icon", "restore", "reload"),
  number: fc.integer({ min: 1, max: 50 }),
  text: fc.constantFrom("200 g rice", "250 g rice", "1 egg", "3 eggs", "1/2 tsp cayenne", ""),
  clock: fc.date({ min: new Date(2000, 0), max: new Date(2060, 0), noInvalidDate: true }),
});

const actionFor = (recipe, { kind, number, text }) =>
  ({
    mark: { type: "marked", cooked: recipe },
    unmark: { type: "unmarked", cookings: cookingsOf(recipe) },
    edit: {
      type: "edited",
      base: recipe,
      edit: { section: "ingredients", key: recipe.ingredients[number % 5]?.id, text },
    },
    change: {
      type: "changed",
      base: recipe,
      body: { ...recipe, tools: [`pan ${number % 2}`] },
      request: "x",
    },
    scale: { type: "scaled", servings: number },
    icon: { type: "iconDrawn", iconPng: "AA==" },
    restore: { type: "restored" },
  })[kind];

const asRead = ({ ingredients, tools, steps }) => [
  ...ingredients.map((line) => formatIngredient(line)),
  ...tools,
  ...steps.map(({ text }) => text),
];

test("the mark never claims more than a person said, and is never lost", () => {
  const property = fc.property(fc.array(move, { maxLength: 30, size: "max" }), (moves) => {
    let recipe = friedRice();
    // What the person last said, kept apart from the code under test.
    let said: { at: string; servings: number; lines: string[]; editedSince: boolean } | undefined;

    for (const next of moves) {
      const before = recipe;
      recipe =
        next.kind === "reload"
          ? readRecipeFile(writeRecipeFile(recipe))
          : act(recipe, actionFor(recipe, next), next.clock);

      const canRevise = ["edit", "change", "restore"].includes(next.kind);
      const added = recipe.revisions.length - before.revisions.length;
      expect(canRevise ? [0, 1] : [0]).toContain(added);

      if (next.kind === "unmark") said = undefined;
      if (next.kind === "mark") {
        said = {
          at: next.clock.toISOString(),
          servings: before.servings,
          lines: asRead(before),
          editedSince: false,
        };
      }
      if (said && next.kind === "restore") said.editedSince = false;
      else if (said && added > 0) said.editedSince = true;

      const state = testedState(recipe);
      if (!said) {
        expect([state.kind, recipe.testedAt]).toEqual(["untested", undefined]);
        continue;
      }
      expect(state).toMatchObject({ at: said.at, servings: said.servings });
      if (!said.editedSince) expect(state.kind).toBe("tested");
      if (state.kind === "tested")
        expect(asRead(scaleBody(recipe, said.servings))).toEqual(said.lines);
    }
  });
  fc.assert(property, { seed: 503, numRuns: 300 });
});
