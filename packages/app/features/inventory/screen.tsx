import type { KitchenItem } from "@recipe-writer/core/inventory";
import { Button, EmptyState, SearchField } from "@recipe-writer/ui";
import { Refrigerator, Search } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useDeferredValue, useState } from "react";
import { ScrollView } from "react-native";
import { Page } from "../page";
import { AddField } from "./add-field";
import { ItemDialog } from "./item-dialog";
import { ItemList } from "./item-list";
import { kitchenRows } from "./kitchen-rows";
import { sortedItemsAtom } from "./use-inventory";

const KitchenPage = ({ onEdit }: { onEdit: (item: KitchenItem) => void }): ReactElement => {
  const items = useAtomValue(sortedItemsAtom);
  const [query, setQuery] = useState("");
  const searched = useDeferredValue(query);
  const rows = kitchenRows(items, searched);
  const clearSearch = (): void => setQuery("");

  return (
    <Page title="Kitchen" scroll={false} footer={<AddField onAdded={clearSearch} />}>
      {items.length > 0 && (
        <SearchField
          label="Search your kitchen"
          className="px-4 py-1"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {rows.length > 0 ? (
        <ItemList rows={rows} onEdit={onEdit} />
      ) : (
        <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
          {items.length === 0 ? (
            <EmptyState
              icon={Refrigerator}
              title="Your kitchen is empty. Add what you have."
              detail="Recipes will then list only what is left to buy."
            />
          ) : (
            <EmptyState icon={Search} title={`Nothing matches “${searched.trim()}”`}>
              <Button label="Clear search" variant="outline" onPress={clearSearch} />
            </EmptyState>
          )}
        </ScrollView>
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
