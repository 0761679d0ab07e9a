import { AISLES } from "@recipe-writer/core/foods";
import { isRunOut, type KitchenItem, searchItems } from "@recipe-writer/core/inventory";

type Heading = { id: string; title: string; count: number };

export type KitchenRow = Heading | KitchenItem;

const USE_SOON = "Use soon";
const RUN_OUT = "Run out";
const TITLES = [USE_SOON, ...AISLES.filter((aisle) => aisle !== "Tools"), "Tools", RUN_OUT];

export const isHeading = (row: KitchenRow): row is Heading => "title" in row;

/** The items that match the search, each under its shelf. `soon` come first, and what has run out last. */
export const kitchenRows = (
  items: KitchenItem[],
  search: string,
  soon: KitchenItem[] = [],
): KitchenRow[] => {
  const shelves = new Map<string, KitchenItem[]>(TITLES.map((title) => [title, []]));
  const pressing = new Set(soon);
  shelves.set(USE_SOON, searchItems(soon, search));
  for (const item of searchItems(items, search)) {
    if (!pressing.has(item)) shelves.get(isRunOut(item) ? RUN_OUT : item.aisle)?.push(item);
  }
  return [...shelves].flatMap(([title, held]) =>
    held.length > 0 ? [{ id: title, title, count: held.length }, ...held] : [],
  );
};

/** For a FlashList of these rows. They are short, so it draws them in larger batches and less far ahead. */
export const KITCHEN_LIST_PROPS = {
  keyExtractor: ({ id }: KitchenRow): string => id,
  getItemType: (row: KitchenRow): string => (isHeading(row) ? "heading" : "item"),
  drawDistance: 120,
  overrideProps: { initialDrawBatchSize: 6 },
  keyboardShouldPersistTaps: "handled",
} as const;
