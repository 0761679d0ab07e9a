import { isTapWater } from "../foods";
import { formsAsked } from "../inventory";
import { isOptional, nameForCount } from "../lines";
import type { Ingredient, ItemKind, RecipeBody } from "../schemas";
import type { Amount } from "../units";
import { addAmount, amountsOf, packSizeOf } from "./amounts";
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
  amounts: Amount[];
  /** The size of each tin or packet, where the recipe gives one. */
  packSize?: Amount;
  optional: boolean;
  ingredientIds: string[];
};

export type NeedSource = Pick<RecipeBody, "ingredients" | "tools">;

/** "1 carrot" and "2 carrots" make "3 carrots", and so does scaling. */
const inNumber = (need: Need): Need => {
  const count = need.amounts.find(({ unit }) => !unit);
  const top = count?.quantityMax ?? count?.quantity;
  return top === undefined ? need : { ...need, name: nameForCount(need.name, top) };
};

const join = (first: Need, second: Need): Need => ({
  ...first,
  forms: first.forms.filter((form) => second.forms.includes(form)),
  amounts: second.amounts.reduce(addAmount, first.amounts),
  // Tins of two sizes have no one size, and a wrong one would mislead in the shop.
  packSize: first.packSize?.quantity === second.packSize?.quantity ? first.packSize : undefined,
  optional: first.optional && second.optional,
  ingredientIds: [...first.ingredientIds, ...second.ingredientIds],
});

const keyOf = (kind: ItemKind, choices: Choice[]): string =>
  [kind, ...choices.map(({ normName }) => normName).sort()].join(" ");

const ingredientNeeds = (line: Ingredient): Need[] =>
  partsOf(line).flatMap((part) => {
    const choices = choicesOf(part);
    if (choices.every(({ name }) => isTapWater(name))) return [];
    const need: Need = {
      key: keyOf("ingredient", choices),
      kind: "ingredient",
      name: labelOf(part.name, choices),
      choices,
      forms: formsAsked("", part.note),
      amounts: amountsOf(part).reduce(addAmount, []),
      packSize: packSizeOf(part),
      optional: isOptional(part),
      ingredientIds: [line.id],
    };
    return line.asWritten ? inNumber(need) : need;
  });

const TOOL_REMARK = /^(.+?)((?: ?\(| for |, (?!.* or )).*)$/;

const toolNeed = (tool: string): Need => {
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
  };
};

const readNeeds = ({ ingredients, tools }: NeedSource): Need[] => {
  const needs = new Map<string, Need>();
  const lines = withFruitShared(ingredients);
  for (const need of [...lines.flatMap(ingredientNeeds), ...tools.map(toolNeed)]) {
    const earlier = needs.get(need.key);
    needs.set(need.key, earlier ? inNumber(join(earlier, need)) : need);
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
