import { z } from "zod";
import { type Entry, readEntries, type Stamp } from "../inventory";
import { Failure } from "../protocol";
import { maybe, nameSchema, quantitySchema, type Recipe, servingsSchema } from "../schemas";

export const LIST_VERSION = 1;
export const MOST_RECIPES = 100;
export const MOST_EXTRAS = 500;

/** The title and servings are as last seen, to name a recipe whose file cannot be read just now. */
const listedSchema = z.object({ id: z.string(), title: z.string(), servings: servingsSchema });

const extraSchema = z.object({
  id: z.string(),
  name: nameSchema,
  quantity: maybe(quantitySchema),
  unit: maybe(z.string()),
  note: maybe(z.string()),
});

/** Its rows are derived, and its ticks are stored with the kitchen that they changed. */
export const listSchema = z.object({
  recipes: z.array(listedSchema),
  extras: z.array(extraSchema),
});

export type ShoppingList = z.infer<typeof listSchema>;
export type Listed = z.infer<typeof listedSchema>;
export type Extra = z.infer<typeof extraSchema>;

export const EMPTY_LIST: ShoppingList = { recipes: [], extras: [] };

const tooMany = (most: number, things: string): Failure =>
  new Failure("too_large", {
    message: `A shopping list holds up to ${most} ${things}. Take some off first.`,
  });

export const removeRecipes = (list: ShoppingList, ids: string[]): ShoppingList => ({
  ...list,
  recipes: list.recipes.filter(({ id }) => !ids.includes(id)),
});

/** A recipe that is on the list already keeps its place. */
export const listRecipe = (
  list: ShoppingList,
  { id, title, servings }: Pick<Recipe, keyof Listed>,
): ShoppingList => {
  const listed = { id, title, servings };
  if (list.recipes.some((other) => other.id === id)) {
    return { ...list, recipes: list.recipes.map((other) => (other.id === id ? listed : other)) };
  }
  if (list.recipes.length >= MOST_RECIPES) throw tooMany(MOST_RECIPES, "recipes");
  return { ...list, recipes: [...list.recipes, listed] };
};

export const addExtras = (
  list: ShoppingList,
  entries: Omit<Entry, "kind">[],
  { newId }: Stamp,
): ShoppingList => {
  if (list.extras.length + entries.length > MOST_EXTRAS)
    throw tooMany(MOST_EXTRAS, "things of your own");
  // "Eggs - out" asks for eggs, and not for none.
  const extras = entries.map(({ name, quantity, unit, note }) => ({
    id: newId(),
    name,
    note,
    ...(quantity && { quantity, unit }),
  }));
  return { ...list, extras: [...list.extras, ...extras] };
};

/** Adds what the cook typed or pasted. Throws if it names nothing. */
export const addTyped = (list: ShoppingList, text: string, stamp: Stamp): ShoppingList => {
  const entries = readEntries(text);
  if (entries.length > 0) return addExtras(list, entries, stamp);
  throw new Failure("bad_request", { message: "Type something to buy, such as “2 lemons”" });
};

export const removeExtra = (list: ShoppingList, id: string): ShoppingList => ({
  ...list,
  extras: list.extras.filter((extra) => extra.id !== id),
});

/** Undoes a change that took things off the list, whatever has been added since. */
export const putBack = (
  list: ShoppingList,
  before: ShoppingList,
  after: ShoppingList,
): ShoppingList => {
  const restored = <Thing extends { id: string }>(
    now: Thing[],
    was: Thing[],
    kept: Thing[],
  ): Thing[] => {
    const has = (entries: Thing[], { id }: Thing): boolean =>
      entries.some((other) => other.id === id);
    return [
      ...was.filter((one) => has(now, one) || !has(kept, one)),
      ...now.filter((one) => !has(was, one)),
    ];
  };
  return {
    recipes: restored(list.recipes, before.recipes, after.recipes),
    extras: restored(list.extras, before.extras, after.extras),
  };
};
