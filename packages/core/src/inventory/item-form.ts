import { z } from "zod";
import { itemKindSchema, LIMITS } from "../schemas";
import { quantityAtStart } from "../units";
import type { KitchenItem } from "./kitchen";

const text = z.string().trim().max(LIMITS.nameChars, "That is too long");

const readQuantity = (typed: string): number | undefined => {
  const measure = quantityAtStart(typed);
  return measure?.text === typed && !measure.quantityMax ? measure.quantity : undefined;
};

/** An item as its form holds it, and the edit that this comes to. */
export const itemFormSchema = z
  .object({
    name: text.min(1, "Give it a name"),
    kind: itemKindSchema,
    quantity: text.refine(
      (typed) => typed === "" || readQuantity(typed) !== undefined,
      "Use a number, such as 2 or 0.5",
    ),
    unit: text,
    note: text,
    needed: z.boolean(),
  })
  .transform(({ name, kind, quantity, unit, note, needed }) => ({
    name,
    kind,
    quantity: readQuantity(quantity),
    unit: (quantity && unit) || undefined,
    note: note || undefined,
    needed: needed || undefined,
  }));

export type ItemForm = z.input<typeof itemFormSchema>;
export type ItemEdit = z.output<typeof itemFormSchema>;

export const formOf = (item: KitchenItem): ItemForm => ({
  name: item.name,
  kind: item.kind,
  quantity: String(item.quantity ?? ""),
  unit: item.unit ?? "",
  note: item.note ?? "",
  needed: item.needed ?? false,
});
