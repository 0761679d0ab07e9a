import { formatIngredient, nameForCount } from "../lines";
import { bodyOf, type Ingredient, LIMITS, type Recipe, type Step } from "../schemas";
import { relink } from "../sorting";
import { authorshipOf, markOf, testedState, verdictOf } from "../tested";
import { scaleLine } from "./typed-ingredient";

// What leaves the device is named field by field, so that nothing new or unknown slips out with it.

/** The unrounded amount goes along, so that the reader scales from it, unless it has its own words. */
const sharedAmount = (line: Ingredient, servings: number): Ingredient["asWritten"] => {
  if (!line.asWritten) return undefined;
  // Scaling there and back forgets an amount that an edit has replaced.
  const other = servings === LIMITS.maxServings ? LIMITS.minServings : LIMITS.maxServings;
  const written = scaleLine(scaleLine(line, servings, other), other, servings).asWritten;
  if (!written || (written.note ?? line.note) !== line.note) return undefined;
  return {
    servings: written.servings,
    quantity: written.quantity,
    quantityMax: written.quantityMax,
  };
};

const sharedIngredient = (line: Ingredient, servings: number): Ingredient => {
  const { id, name, quantity, quantityMax, unit, note, noteLeads, scalable, group } = line;
  const shown = { id, name, quantity, quantityMax, unit, note, noteLeads, scalable, group };
  const shared = { ...shown, asWritten: sharedAmount(line, servings) };
  return formatIngredient(shared) === formatIngredient(line)
    ? shared
    : { ...shown, name: nameForCount(name, quantityMax ?? quantity ?? 1) };
};

const sharedStep = ({ id, text, group, asWritten }: Step): Step => ({
  id,
  text,
  group,
  ingredientIds: [],
  timers: [],
  asWritten: asWritten?.text === text ? { servings: asWritten.servings, text } : undefined,
});

/** Only what the recipe's screen shows: no revisions, notes or earlier text. */
export const sharedCopy = (recipe: Recipe): Recipe => {
  const state = testedState(recipe);
  return relink({
    id: recipe.id,
    ...bodyOf(recipe),
    ingredients: recipe.ingredients.map((line) => sharedIngredient(line, recipe.servings)),
    steps: recipe.steps.map(sharedStep),
    iconPng: recipe.iconPng,
    source: recipe.source,
    sourceUrl: recipe.sourceUrl,
    pasted: recipe.pasted,
    changedByAi: authorshipOf(recipe).changedByAi,
    tested: recipe.tested,
    testedAt: recipe.testedAt,
    testedServings: recipe.testedServings,
    testedVerdict: verdictOf(state),
    changedSinceTested: state.kind === "changed" || undefined,
    revisions: [],
    createdAt: recipe.createdAt,
    updatedAt: recipe.updatedAt,
    schemaVersion: recipe.schemaVersion,
  });
};

/** A file from elsewhere, under the id it will have here. Its mark is the sender's word. */
export const receivedCopy = (recipe: Recipe, id: string): Recipe => ({
  ...recipe,
  ...markOf(recipe),
  id,
  testedBySender: recipe.tested || undefined,
});
