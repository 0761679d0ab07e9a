import { z } from "zod";
import { describeName, formHeld, type Goods, goodsOf, normName } from "../foods";
import {
  type ItemKind,
  inventoryItemSchema,
  itemKindSchema,
  maybe,
  momentSchema,
  type NewId,
  nameSchema,
} from "../schemas";
import { findUnit } from "../units";
import { lotSchema } from "./lots";
import { type Named, purchaseName } from "./purchase-name";

export const KITCHEN_VERSION = 1;

type Keys = Goods & { normName: string; form: string; foodKey: string };

/** What an item is found by: `normName` and `form` for the same thing, `foodKey` for its kin. */
export const keysOf = (item: Named & { kind: ItemKind; boughtFor?: string }): Keys => {
  const name = purchaseName(item);
  const form = formHeld(name, item.unit ?? item.boughtFor, item.note);
  const described = describeName(name);
  // A tin keeps, also where that makes no other form of what is in it.
  const state =
    findUnit(item.unit)?.name === "can" && described.food?.shelf !== "pantry" ? "can" : form;
  const { aisle, keeps } = item.kind === "tool" ? TOOL : goodsOf(described, state);
  return { normName: normName(name), form, foodKey: described.foodKey, aisle, keeps };
};

const TOOL: Goods = { aisle: "Tools" };

/** The cook's word on whether an item's stock was enough for a need, until that stock changes. */
const verdictSchema = z.object({
  need: z.string(),
  amounts: z.array(lotSchema),
  enough: z.boolean(),
});

/** Keys are derived again at every load, so a change to the rules needs no migration. */
const itemSchema = inventoryItemSchema
  .extend({
    /** A remark that is no part of the name, such as "opened Tuesday" or a pack's size. */
    note: maybe(z.string()),
    /** When the cook typed the quantity. One that came from a tick is only a lower bound. */
    countedAt: maybe(momentSchema),
    /** A tick has added to a counted quantity, which is a lower bound from then on. */
    isToppedUp: maybe(z.boolean()),
    /** Further stock, in units that do not add to the quantity. */
    besides: maybe(z.array(lotSchema)),
    /** Set where a tick stored no amount, to the recipe's unit or "". It stands for one pack. */
    boughtFor: maybe(z.string()),
    /** What cooking took and the cook did not deduct. It can raise a question, and is never shown. */
    used: maybe(z.array(lotSchema)),
    verdicts: maybe(z.array(verdictSchema)),
    /** When the stock last started from nothing, if later than `addedAt`. */
    stockedAt: maybe(momentSchema),
    /** When the cook last said that it is still good. */
    checkedAt: maybe(momentSchema),
    /** Marked as run out, until the item is bought. */
    needed: maybe(z.boolean()),
  })
  .transform((item) => ({ ...item, ...keysOf(item) }));

/** The cook's word on whether `have` will do for `need`. Names, so that it outlives both. */
const answerSchema = z.object({
  kind: itemKindSchema,
  need: nameSchema,
  have: nameSchema,
  /** The item's form: a Yes to cheddar is none to grated cheddar. */
  form: maybe(z.string()),
  /** The need's form, where its amount gives it one: a bunch of thyme is not a spoonful. */
  needForm: maybe(z.string()),
  /** Where the item is cut up, a Yes holds only for these recipes. */
  recipeIds: maybe(z.array(z.string())),
  use: z.boolean(),
});

/** "Will `have` do for `need`?" */
export type Question = Omit<z.infer<typeof answerSchema>, "use">;

export const answerKey = (
  { kind, form = "", needForm = "" }: Pick<Question, "kind" | "form" | "needForm">,
  needNorm: string,
  haveNorm: string,
): string => `${kind}|${needNorm}|${haveNorm}|${form}|${needForm}`;

export const questionKey = (question: Question): string =>
  answerKey(question, normName(question.need), normName(question.have));

/** The record of one addition, which is all that taking it back or making it again needs. */
const additionSchema = z.object({
  /** Absent when the item is new. */
  before: maybe(itemSchema),
  added: itemSchema,
  after: itemSchema,
  /** The added amount is now the stock, was summed into it, or could not join the quantity. */
  outcome: z.enum(["set", "summed", "kept"]),
});

/** A ticked row. It is stored with the kitchen, so that the two change together or not at all. */
const tickSchema = z.object({
  id: z.string(),
  /** The row's key. */
  key: z.string(),
  at: momentSchema,
  /** The recipes that wanted it. */
  recipeIds: z.array(z.string()),
  onList: z.boolean(),
  /** The row as it read when it was ticked. */
  name: z.string(),
  amounts: z.array(lotSchema),
  kind: itemKindSchema,
  wasShort: z.boolean(),
  aisle: z.string(),
  additions: z.array(additionSchema),
});

export const kitchenSchema = z.object({
  items: z.array(itemSchema),
  answers: z.array(answerSchema.transform((answer) => ({ ...answer, key: questionKey(answer) }))),
  ticks: z.array(tickSchema).default([]),
});

export type Kitchen = z.infer<typeof kitchenSchema>;
export type KitchenItem = z.infer<typeof itemSchema>;
export type Addition = z.infer<typeof additionSchema>;
export type Tick = z.infer<typeof tickSchema>;
export type Verdict = z.infer<typeof verdictSchema>;

/** What a change needs from outside. */
export type Stamp = { now: string; newId: NewId };

export const EMPTY_KITCHEN: Kitchen = { items: [], answers: [], ticks: [] };

export const isRunOut = (item: KitchenItem): boolean => item.needed === true || item.quantity === 0;

export const changeItems = (
  kitchen: Kitchen,
  ids: string[],
  change: (item: KitchenItem) => KitchenItem,
): Kitchen => {
  const chosen = new Set(ids);
  return {
    ...kitchen,
    items: kitchen.items.map((item) => (chosen.has(item.id) ? change(item) : item)),
  };
};
