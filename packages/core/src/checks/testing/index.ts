import { randomUUID } from "node:crypto";
import { formatIngredient } from "../../lines";
import type { RecipeBody } from "../../schemas";
import { bodyFrom } from "../../sorting/testing";
import { type Fault, type FaultKind, findFaults, mendBody } from "..";
import { replay } from "./replay";

export { replay } from "./replay";

/** For two, from a list that is parted by semicolons. */
export const recipe = (list: string, ...steps: string[]): RecipeBody => ({
  ...bodyFrom(
    ["Serves 2", "Ingredients:", ...list.split("; ").map((line) => `- ${line}`), "Tools: pan"].join(
      "\n",
    ),
  ),
  steps: steps.map((text) => ({ id: randomUUID(), text, ingredientIds: [], timers: [] })),
});

export const faultsOf = (kind: FaultKind, body: RecipeBody, title?: string): Fault[] =>
  findFaults({ ...body, title: title ?? body.title }, { title }).filter(
    (fault) => fault.kind === kind,
  );

export const mend = (body: RecipeBody): RecipeBody => mendBody(body, randomUUID);

export const listOf = ({ ingredients }: RecipeBody): string[] =>
  ingredients.map((item) => formatIngredient(item));

export const stepsOf = ({ steps }: RecipeBody): string[] => steps.map(({ text }) => text);

/** What a write makes of this reply, if the model can do no better. */
export const written = (
  title: string,
  list: string,
  ...steps: string[]
): { list: string[]; steps: string[]; tools: string[]; faults: Fault[]; refusals: FaultKind[] } => {
  const { body, faults } = replay({ ...recipe(list, ...steps), title });
  const refusals = [...new Set(faults.filter(({ blocking }) => blocking).map(({ kind }) => kind))];
  return { list: listOf(body), steps: stepsOf(body), tools: body.tools, faults, refusals };
};
