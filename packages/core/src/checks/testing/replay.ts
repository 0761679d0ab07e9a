import { randomUUID } from "node:crypto";
import { formatIngredient, readIngredientLine } from "../../lines";
import type { RecipeBody } from "../../schemas";
import { relink } from "../../sorting";
import { type Fault, judgeIngredients, judgeLine, settle } from "..";

type Outcome = { body: RecipeBody; faults: Fault[] };

const listed = (text: string, group?: string): RecipeBody["ingredients"] =>
  readIngredientLine(text).map((fields) => ({ id: randomUUID(), ...fields, group }));

/** Takes a reply through the checks as a write does, with a model that only repeats itself. */
export const replay = (written: RecipeBody): Outcome => {
  const context = { title: written.title };
  const body: RecipeBody = { ...written, ingredients: [], tools: [...written.tools], steps: [] };
  const faults: Fault[] = [];

  for (const item of written.ingredients) {
    const line = judgeLine(body, { section: "ingredients", text: formatIngredient(item) }, context);
    if (line.verdict === "again") faults.push(line.fault);
    if (line.verdict === "drop") continue;
    if (line.verdict !== "mend") body.ingredients.push(item);
    else if (line.section === "tools") body.tools.push(line.text);
    else body.ingredients.push(...listed(line.text, item.group));
  }
  for (const fault of judgeIngredients(body, context)) {
    if (fault.mend) body.ingredients.push(...listed(fault.mend));
    else faults.push(fault);
  }
  for (const step of written.steps) {
    const line = judgeLine(body, { section: "steps", text: step.text }, context);
    if (line.verdict === "again") faults.push(line.fault);
    if (line.verdict !== "drop")
      body.steps.push(line.verdict === "mend" ? { ...step, text: line.text } : step);
  }
  const settled = settle(relink(body), context, randomUUID);
  const isNew = ({ message }: Fault): boolean => faults.every((fault) => fault.message !== message);
  return { body: settled.body, faults: [...faults, ...settled.faults.filter(isNew)] };
};
