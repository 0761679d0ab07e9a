import { type KitchenItem, searchItems } from "@recipe-writer/core/inventory";

type Heading = { id: string; title: string; count: number };

export type KitchenRow = Heading | KitchenItem;

const HEADINGS = [
  { id: "ingredient", title: "Ingredients" },
  { id: "tool", title: "Tools" },
];

export const isHeading = (row: KitchenRow): row is Heading => "title" in row;

/** The items that match the search, under the heading of their kind. */
export const kitchenRows = (items: KitchenItem[], search: string): KitchenRow[] => {
  const found = searchItems(items, search);
  return HEADINGS.flatMap((heading) => {
    const ofKind = found.filter(({ kind }) => kind === heading.id);
    return ofKind.length > 0 ? [{ ...heading, count: ofKind.length }, ...ofKind] : [];
  });
};

/** For a FlashList of these rows. They are short, so it draws them in larger batches and less far ahead. */
export const KITCHEN_LIST_PROPS = {
  keyExtractor: ({ id }: KitchenRow): string => id,
  getItemType: (row: KitchenRow): string => (isHeading(row) ? "heading" : "item"),
  drawDistance: 120,
  overrideProps: { initialDrawBatchSize: 6 },
  keyboardShouldPersistTaps: "handled",
} as const;
