import { describeName, formsAsked, isFromSpiceRack, isSpoon, isTapWater } from "../foods";
import { addLot, type Lot } from "../inventory";
import { isOptional, nameForCount } from "../lines";
import type { Ingredient, ItemKind, RecipeBody } from "../schemas";
import { amountsOf } from "./amounts";
import { type Choice, choicesOf, labelOf } from "./choices";
import { partsOf } from "./parts";
import { withFruitShared } from "./shared-fruit";

/** One food or tool that a recipe calls for, however many lines name it. */
export type Need = {
  key: string;
  kind: ItemKind;
  name: string;
  /** Any one of these will do. */
  choices: Choice[];
  /** What the notes of all its lines ask for, such as "diced". */
  forms: string[];
  /** Summed where units compare, so no two of these do. */
  amounts: Lot[];
  optional: boolean;
  ingredientIds: string[];
  recipeIds: string[];
};

export type NeedSource = Pick<RecipeBody, "ingredients" | "tools"> & { id?: string };

/** "1 carrot" and "2 carrots" make "3 carrots", and so does scaling. */
const inNumber = (need: Need): Need => {
  const count = need.amounts.find(({ unit }) => !unit);
  const top = count?.quantityMax ?? count?.quantity;
  return top === undefined ? need : { ...need, name: nameForCount(need.name, top) };
};

const wantsFresh = ({ name }: Need): boolean => describeName(name).traits.includes("fresh");

/** Two needs of one food, from one recipe or from two. */
export const joinNeeds = (first: Need, second: Need): Need =>
  inNumber({
    ...(wantsFresh(second) && !wantsFresh(first) ? second : first),
    key: first.key,
    forms: first.forms.filter((form) => second.forms.includes(form)),
    amounts: second.amounts.reduce(addLot, first.amounts),
    optional: first.optional && second.optional,
    ingredientIds: [...first.ingredientIds, ...second.ingredientIds],
    recipeIds: [...new Set([...first.recipeIds, ...second.recipeIds])],
  });

export const keyOf = (kind: ItemKind, choices: Choice[], unit?: string): string => {
  const state = isFromSpiceRack(choices[0]?.name ?? "", unit) ? ["tsp"] : [];
  return [kind, ...choices.map(({ normName }) => normName).sort(), ...state].join(" ");
};

/** The amount that says most of what is needed: a bunch, beside a spoonful. */
export const leadAmount = ({ amounts }: Need): Lot | undefined =>
  amounts.length > 1 ? (amounts.find(({ unit }) => !isSpoon(unit)) ?? amounts[0]) : amounts[0];

const ingredientNeeds = (line: Ingredient, recipeIds: string[]): Need[] =>
  partsOf(line).flatMap((part) => {
    const choices = choicesOf(part);
    if (choices.every(({ name }) => isTapWater(name))) return [];
    const need: Need = {
      key: keyOf("ingredient", choices, part.unit),
      kind: "ingredient",
      name: labelOf(part.name, choices),
      choices,
      forms: formsAsked("", part.note),
      amounts: amountsOf(part).reduce(addLot, []),
      optional: isOptional(part),
      ingredientIds: [line.id],
      recipeIds,
    };
    return line.asWritten || need.amounts[0]?.quantity !== part.quantity ? inNumber(need) : need;
  });

const TOOL_REMARK = /^(.+?)((?: ?\(| for |, (?!.* or )).*)$/;

const toolNeed = (tool: string, recipeIds: string[]): Need => {
  const [, name = tool, note] = TOOL_REMARK.exec(tool) ?? [];
  const choices = choicesOf({ name, note: note?.trim() });
  return {
    key: keyOf("tool", choices),
    kind: "tool",
    name: choices.length > 1 ? labelOf(name, choices) : tool.replace(/,? \(?optional\)?$/i, ""),
    choices,
    forms: formsAsked("", note),
    amounts: [],
    optional: isOptional({ note }),
    ingredientIds: [],
    recipeIds,
  };
};

const readNeeds = ({ id, ingredients, tools }: NeedSource): Need[] => {
  const needs = new Map<string, Need>();
  const recipeIds = id ? [id] : [];
  const foods = withFruitShared(ingredients).flatMap((line) => ingredientNeeds(line, recipeIds));
  for (const need of [...foods, ...tools.map((tool) => toolNeed(tool, recipeIds))]) {
    const earlier = needs.get(need.key);
    needs.set(need.key, earlier ? joinNeeds(earlier, need) : need);
  }
  return [...needs.values()];
};

// The kitchen changes at every tick, while the recipe stays the same object.
const known = new WeakMap<NeedSource, Need[]>();

/** What a recipe calls for, once each and in its order. Tap water and ice are left out. */
export const needsOf = (recipe: NeedSource): Need[] => {
  const needs = known.get(recipe) ?? readNeeds(recipe);
  known.set(recipe, needs);
  return needs;
};
