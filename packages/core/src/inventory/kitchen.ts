import { z } from "zod";
import { describeName, normName } from "../foods";
import {
  type ItemKind,
  inventoryItemSchema,
  itemKindSchema,
  maybe,
  momentSchema,
  type NewId,
  nameSchema,
} from "../schemas";
import { formHeld } from "./form";
import { type Named, purchaseName } from "./purchase-name";

export const KITCHEN_VERSION = 1;

type Keys = { normName: string; form: string; foodKey: string };

/** What an item is found by: `normName` and `form` for the same thing, `foodKey` for its kin. */
export const keysOf = (item: Named): Keys => {
  const name = purchaseName(item);
  const form = formHeld({ ...item, name });
  return { normName: normName(name), form, foodKey: describeName(name).foodKey };
};

const storedItemSchema = inventoryItemSchema.extend({
  /** A remark that is no part of the name, such as "opened Tuesday". */
  note: maybe(z.string()),
  /** When the cook typed the quantity. One that came from a tick is only a lower bound. */
  countedAt: maybe(momentSchema),
  /** Set by "Need it anyway", until the item is bought. */
  needed: maybe(z.boolean()),
});

/** The cook's word on whether `have` will do for `need`. Names, so that it outlives both. */
const answerSchema = z.object({
  kind: itemKindSchema,
  need: nameSchema,
  have: nameSchema,
  /** The item's form, where that is all that tells it from the need. */
  form: maybe(z.string()),
  use: z.boolean(),
});

/** "Will `have` do for `need`?" */
export type Question = Omit<z.infer<typeof answerSchema>, "use">;

export const answerKey = (kind: ItemKind, needNorm: string, haveNorm: string, form = ""): string =>
  `${kind} ${needNorm} ${haveNorm} ${form}`.trim();

export const questionKey = ({ kind, need, have, form }: Question): string =>
  answerKey(kind, normName(need), normName(have), form);

/** Keys are derived again at every load, so a change to the rules needs no migration. */
export const kitchenSchema = z.object({
  items: z.array(storedItemSchema.transform((item) => ({ ...item, ...keysOf(item) }))),
  answers: z.array(answerSchema.transform((answer) => ({ ...answer, key: questionKey(answer) }))),
});

export type Kitchen = z.infer<typeof kitchenSchema>;
export type KitchenItem = Kitchen["items"][number];

/** What a change needs from outside. */
export type Stamp = { now: string; newId: NewId };

export const EMPTY_KITCHEN: Kitchen = { items: [], answers: [] };

export const isRunOut = (item: KitchenItem): boolean => item.needed === true || item.quantity === 0;
