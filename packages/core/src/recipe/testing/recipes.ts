import type { Recipe, Verdict } from "../../schemas";
import { buildBody, sortText } from "../../sorting";
import { cookingsOf } from "../../tested";
import { applyAction, createRecipe, type LineEdit, type RecipeAction } from "..";

let count = 0;
export const newId = () => `${String(++count).padStart(8, "0")}-0000-4000-8000-000000000000`;

export const THIRD_OF_MAY = new Date(2027, 4, 3, 12);

const FRIED_RICE = `Egg fried rice
Serves 4
Ingredients:
200 g rice
1 egg
1/4 tsp cayenne
salt, to taste
Tools:
wok
Steps:
Boil 200 g rice for 12 minutes.
Fry the rice with the egg, cayenne and salt.`;

export const recipeOf = (text: string) =>
  createRecipe(buildBody(sortText(text), { title: "Rice" }, newId), {
    id: newId(),
    source: "ai",
    now: THIRD_OF_MAY,
  });

export const friedRice = () => recipeOf(FRIED_RICE);

export const act = (recipe: Recipe, action: RecipeAction, now = THIRD_OF_MAY) =>
  applyAction(recipe, action, now, newId);
export const edit = (recipe: Recipe, change: LineEdit) =>
  act(recipe, { type: "edited", base: recipe, edit: change });
export const mark = (recipe: Recipe) => act(recipe, { type: "marked", cooked: recipe });
export const scale = (recipe: Recipe, servings: number) =>
  act(recipe, { type: "scaled", servings });
export const editIngredient = (recipe: Recipe, place: number, text: string) =>
  edit(recipe, { section: "ingredients", key: recipe.ingredients[place]?.id, text });

export const lastCooking = (recipe: Recipe) => {
  const cooking = cookingsOf(recipe).at(-1);
  if (!cooking) throw new Error("It was never cooked");
  return cooking;
};
export const note = (recipe: Recipe, text: string) =>
  act(recipe, { type: "noted", cooking: lastCooking(recipe), note: text });
export const judge = (recipe: Recipe, verdict?: Verdict) =>
  act(recipe, { type: "judged", cooking: lastCooking(recipe), verdict });
