import { aisleSections } from "@recipe-writer/core/shopping";
import {
  coveredRows,
  isOpen,
  listAsText,
  type Row,
  tallyOf,
  tallyText,
} from "@recipe-writer/core/to-buy";
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Spinner,
  Text,
  useAfterPaint,
} from "@recipe-writer/ui";
import { Refrigerator, ShoppingCart } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { shoppingListAtom } from "../../atoms/shopping-list";
import { appStore } from "../../atoms/store";
import { Page } from "../page";
import { ShareListButton } from "../to-buy/list-buttons";
import { useHeldRows } from "../to-buy/use-held-rows";
import { finishShopping, tickRow } from "./actions";
import { AddExtra } from "./add-extra";
import { AisleList, type Folded } from "./aisle-list";
import { ListedRecipes } from "./listed-recipes";
import { shoppingAtomFor } from "./shopping-atom";
import { useListedRecipes } from "./use-listed-recipes";

const EmptyList = (): ReactElement => (
  <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
    <EmptyState
      icon={ShoppingCart}
      title="Nothing on your list"
      detail="Open a recipe's To buy tab and tap Add to shopping list, or add anything below."
    />
  </ScrollView>
);

export const ShoppingScreen = (): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const { recipes, unread, isLoading } = useListedRecipes(useAtomValue(shoppingListAtom).recipes);
  // The screen opens first: a list measures its rows, which React cannot pause.
  const isPainted = useAfterPaint();
  const shoppingAtom = useMemo(() => shoppingAtomFor(recipes), [recipes]);
  const shopping = useAtomValue(shoppingAtom);
  const { list, rows, ticks } = shopping;
  const [held, hold, release] = useHeldRows();
  const sections = aisleSections(rows, ticks, held);
  const [unfolded, setUnfolded] = useState<Folded[]>([]);
  const inSight = sections.filter(({ title }) => title !== "Tools" || unfolded.includes("Tools"));
  const hasOpenRows = inSight.some(({ lines }) => lines.some(({ row }) => row && isOpen(row)));
  const isEmpty = list.recipes.length + list.extras.length + ticks.length === 0;

  const holdRows = (): void => hold(appStore.get(shoppingAtom).rows);
  const onTick = (row: Row): void => {
    holdRows();
    tickRow(row, recipes, units);
  };
  const finish = (): void => {
    release();
    finishShopping(shopping, recipes);
  };

  const header = (
    <>
      {unread.length > 0 && (
        <Notice
          tone="warning"
          className="mx-4 my-1"
          title="This list may lack things"
          detail={`Couldn't read ${unread.map(({ title }) => `“${title}”`).join(", ")} just now.`}
        />
      )}
      <ListedRecipes recipes={[...recipes, ...unread]} />
    </>
  );

  return (
    <Page
      title="Shopping list"
      scroll={false}
      actions={
        <>
          <IconButton
            label="Open your kitchen"
            icon={Refrigerator}
            onPress={() => router.navigate("/kitchen")}
          />
          <ShareListButton
            disabled={!hasOpenRows}
            textOf={() => listAsText("Shopping list", inSight, units)}
          />
        </>
      }
      footer={<AddExtra />}
    >
      {isEmpty && <EmptyList />}
      {!isEmpty && isLoading && <Spinner label="Reading your recipes" />}
      {!isEmpty && !isLoading && (
        <>
          <View className="flex-row items-center gap-2 border-border border-b px-4 pb-2">
            <Text
              role="status"
              variant="small"
              tone={hasOpenRows ? "muted" : "accent"}
              className="flex-1"
            >
              {tallyText({ ...tallyOf(rows, rows), tools: 0 }) || "Nothing left to get"}
            </Text>
            <Button
              label="Done shopping"
              variant="soft"
              size="small"
              className="max-w-[60%]"
              disabled={ticks.length === 0 && hasOpenRows}
              onPress={finish}
            />
          </View>
          {isPainted && (
            <AisleList
              header={header}
              sections={sections}
              covered={coveredRows(
                rows,
                sections.flatMap(({ lines }) => lines),
              )}
              unfolded={unfolded}
              onFold={setUnfolded}
              held={held}
              list={list}
              recipes={recipes}
              units={units}
              onTick={onTick}
              onReply={holdRows}
            />
          )}
        </>
      )}
    </Page>
  );
};
