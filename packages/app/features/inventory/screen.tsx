import { type KitchenItem, searchItems } from "@recipe-writer/core/inventory";
import { Button, EmptyState, Field } from "@recipe-writer/ui";
import { Refrigerator, Search } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { Page } from "../page";
import { AddField } from "./add-field";
import { ItemDialog } from "./item-dialog";
import { ItemList } from "./item-list";
import { kitchenAtom } from "./kitchen-atom";

const KitchenPage = memo(({ onEdit }: { onEdit: (item: KitchenItem) => void }): ReactElement => {
  const { items } = useAtomValue(kitchenAtom);
  const [query, setQuery] = useState("");
  const searched = useDeferredValue(query);
  const found = useMemo(() => searchItems(items, searched), [items, searched]);
  const clearSearch = useCallback(() => setQuery(""), []);

  return (
    <Page title="Kitchen" scroll={false} footer={<AddField onAdded={clearSearch} />}>
      {items.length > 0 && (
        <Field
          label="Search your kitchen"
          hideLabel
          placeholder="Search"
          icon={Search}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          className="px-4 py-1"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {found.length > 0 ? (
        <ItemList items={found} onEdit={onEdit} />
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
});

export const InventoryScreen = (): ReactElement => {
  const [edited, setEdited] = useState<KitchenItem>();
  return (
    <>
      <KitchenPage onEdit={setEdited} />
      {edited && <ItemDialog item={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
};
