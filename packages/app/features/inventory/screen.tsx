import { itemsInDoubt, itemsToUseSoon, type KitchenItem } from "@recipe-writer/core/inventory";
import { Button, EmptyState, IconButton, SearchField } from "@recipe-writer/ui";
import { Search, ShoppingCart } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useDeferredValue, useState } from "react";
import { ScrollView } from "react-native";
import { Page } from "../page";
import { AddField } from "./add-field";
import { clockAtom } from "./clock-atom";
import { EmptyKitchen } from "./empty-kitchen";
import { ItemDialog } from "./item-dialog";
import { ItemList } from "./item-list";
import { kitchenRows } from "./kitchen-rows";
import { OldItems } from "./old-items";
import { sortedItemsAtom } from "./use-inventory";

const KitchenPage = ({ onEdit }: { onEdit: (item: KitchenItem) => void }): ReactElement => {
  const items = useAtomValue(sortedItemsAtom);
  const now = useAtomValue(clockAtom);
  const [query, setQuery] = useState("");
  const searched = useDeferredValue(query);
  const rows = kitchenRows(items, searched, itemsToUseSoon({ items }, now));
  const clearSearch = (): void => setQuery("");

  return (
    <Page
      title="Kitchen"
      scroll={false}
      actions={
        <IconButton
          label="Shopping list"
          icon={ShoppingCart}
          onPress={() => router.navigate("/shopping")}
        />
      }
      footer={<AddField onAdded={clearSearch} />}
    >
      {items.length === 0 ? (
        <EmptyKitchen />
      ) : (
        <>
          <SearchField
            label="Search your kitchen"
            className="px-4 py-1"
            value={query}
            onChangeText={setQuery}
          />
          <OldItems items={itemsInDoubt({ items }, now)} now={now} />
          {rows.length > 0 ? (
            <ItemList rows={rows} now={now} onEdit={onEdit} />
          ) : (
            <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
              <EmptyState icon={Search} title={`Nothing matches “${searched.trim()}”`}>
                <Button label="Clear search" variant="outline" onPress={clearSearch} />
              </EmptyState>
            </ScrollView>
          )}
        </>
      )}
    </Page>
  );
};

export const InventoryScreen = (): ReactElement => {
  const [edited, setEdited] = useState<KitchenItem>();
  return (
    <>
      <KitchenPage onEdit={setEdited} />
      {edited && <ItemDialog item={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
};
