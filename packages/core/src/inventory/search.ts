import { describeName, foldText, normName } from "../foods";
import type { KitchenItem } from "./kitchen";

/** Finds items by any part of their name, or by another name: "scallion" finds spring onions. */
export const searchItems = (items: KitchenItem[], query: string): KitchenItem[] => {
  const typed = foldText(query.trim());
  if (!typed) return items;
  const [key, { foodKey }] = [normName(query), describeName(query)];
  return items.filter(
    (item) =>
      item.normName.includes(key) ||
      (foodKey !== "" && item.foodKey === foodKey) ||
      foldText(item.name).includes(typed),
  );
};

/** Alphabetical by the thing itself, so that "large eggs" stand under E. */
export const sortItems = (items: KitchenItem[]): KitchenItem[] =>
  [...items].sort((a, b) => (a.normName < b.normName ? -1 : 1));
