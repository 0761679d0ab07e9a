import { type KitchenItem, searchItems } from "@recipe-writer/core/inventory";
import type { ItemKind } from "@recipe-writer/core/schemas";

/** A heading, or an item under it. */
export type KitchenRow = string | KitchenItem;

const HEADINGS: [ItemKind, string][] = [
  ["ingredient", "Ingredients"],
  ["tool", "Tools"],
];

/** The items that match the search, under the heading of their kind. */
export const kitchenRows = (items: KitchenItem[], search: string): KitchenRow[] => {
  const found = searchItems(items, search);
  return HEADINGS.flatMap(([kind, heading]) => {
    const ofKind = found.filter((item) => item.kind === kind);
    return ofKind.length > 0 ? [heading, ...ofKind] : [];
  });
};
