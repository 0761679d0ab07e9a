import { z } from "zod";
import { idSchema, maybe, momentSchema, nameSchema, quantitySchema } from "./fields";

export const itemKindSchema = z.enum(["ingredient", "tool"]);

export const inventoryItemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  normName: z.string(),
  kind: itemKindSchema,
  quantity: maybe(quantitySchema),
  unit: maybe(z.string()),
  addedAt: momentSchema,
});

export type ItemKind = z.infer<typeof itemKindSchema>;
export type InventoryItem = z.infer<typeof inventoryItemSchema>;
