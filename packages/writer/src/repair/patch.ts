import { normName } from "@recipe-writer/core/foods";
import { readIngredientLine } from "@recipe-writer/core/lines";
import { type NewId, type RecipeBody, recipeBodySchema } from "@recipe-writer/core/schemas";

/** Adds the ingredient, or takes the place of every line of that name. */
const withIngredient = (body: RecipeBody, line: string, newId: NewId): RecipeBody => {
  const [fields] = readIngredientLine(line);
  if (!fields) return body;
  const same = body.ingredients.filter(({ name }) => normName(name) === normName(fields.name));
  const [first] = same;
  const { id = newId(), note, group } = first ?? { group: body.ingredients.at(-1)?.group };
  const placed = { id, note, ...fields, group };
  const others = body.ingredients.filter((item) => item === first || !same.includes(item));
  const ingredients = first
    ? others.map((item) => (item === first ? placed : item))
    : [...others, placed];
  return { ...body, ingredients };
};

const withStep = (body: RecipeBody, number: number, text: string): RecipeBody => ({
  ...body,
  steps: body.steps.map((step, at) =>
    at + 1 === number ? { ...step, text, asWritten: undefined } : step,
  ),
});

export const LISTED = /^[-*•] /;
export const NUMBERED_STEP = /^(?:step )?(\d{1,3})[.):] +(\S.*)$/i;

const edit = (body: RecipeBody, line: string, newId: NewId): RecipeBody => {
  const [, number, text] = NUMBERED_STEP.exec(line) ?? [];
  if (text) return withStep(body, Number(number), text);
  const tool = /^tools?: +(\S.*)$/i.exec(line)?.[1];
  if (tool) return { ...body, tools: [...body.tools, tool] };
  return LISTED.test(line) ? withIngredient(body, line.slice(2), newId) : body;
};

/** The recipe with one line of a repair: "- 1 tbsp oil", "Tool: wok" or "3. Fry the onion." */
export const applyLine = (body: RecipeBody, line: string, newId: NewId): RecipeBody => {
  const edited = /<[a-z ]+>/.test(line) ? body : edit(body, line, newId);
  return recipeBodySchema.safeParse(edited).success ? edited : body;
};
