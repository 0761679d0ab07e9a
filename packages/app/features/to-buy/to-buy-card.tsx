import type { Kitchen, Stamp } from "@recipe-writer/core/inventory";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import {
  buy,
  coveredRows,
  isOpen,
  linesOf,
  listAsText,
  type Row,
  recipeSections,
  type Tally,
  tallyText,
  toBuyRows,
} from "@recipe-writer/core/to-buy";
import { Button, Card, IconButton, showToast, Text } from "@recipe-writer/ui";
import { CheckCheck, Refrigerator } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { appStore } from "../../atoms/store";
import { haptics } from "../../device/haptics";
import { BuyRow } from "./buy-row";
import { InYourKitchen } from "./in-your-kitchen";
import { ListRecipeButton, ShareListButton } from "./list-buttons";
import { SectionHeading } from "./section-heading";
import { keptRemark, storeTicks, takeBackTicks, tickOne } from "./ticking";
import { useHeldRows } from "./use-held-rows";
import { toBuyAtom, useToBuy } from "./use-to-buy";

/** As many as a phone shows under the recipe's header. */
const ROWS_IN_SIGHT = 5;

const summary = ({ ingredients, tools }: Recipe, tally: Tally, hasOpenRows: boolean): string => {
  if (ingredients.length + tools.length === 0) return "No ingredients yet.";
  return (
    tallyText(tally) || (hasOpenRows ? "You have all but the optional." : "You have everything.")
  );
};

/** From the kitchen as it is stored, so that a row that is no longer open is not bought twice. */
const buying =
  (recipe: Recipe, isChosen: (row: Row) => boolean) =>
  (kitchen: Kitchen, stamp: Stamp): Kitchen => {
    const rows = toBuyRows(recipe, kitchen, Date.parse(stamp.now));
    return buy(kitchen, rows.filter(isOpen).filter(isChosen), false, stamp);
  };

const buyAll = (recipe: Recipe, units: UnitSystem): void => {
  // What is optional or still in question is not assumed: that would hide it from the next recipe.
  const ticks = storeTicks(buying(recipe, ({ optional, status }) => !optional && status !== "ask"));
  if (ticks.length === 0) return;
  haptics.success();
  const message = `Added ${ticks.length} to your kitchen. ${keptRemark(ticks, units) ?? ""}`.trim();
  showToast(message, { label: "Undo", onPress: () => takeBackTicks(ticks) });
};

export const ToBuyCard = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const { rows, ticks, tally, count } = useToBuy(recipe);
  const [held, hold] = useHeldRows();
  const lines = linesOf(rows, ticks, held);
  const sections = recipeSections(lines);
  const covered = coveredRows(rows, lines);
  const hasOpenRows = rows.some(isOpen);
  // Only on opening: after that, any row may be the one under the thumb.
  const rowsDrawn = useDeferredValue(Number.POSITIVE_INFINITY, ROWS_IN_SIGHT);

  const holdRows = (): void => hold(appStore.get(toBuyAtom(recipe)).rows);
  const onTick = (row: Row): void => {
    holdRows();
    tickOne(
      buying(recipe, ({ key }) => key === row.key),
      units,
    );
  };

  return (
    <Card role="region" aria-label="To buy">
      <View className="flex-row items-start">
        <View className="flex-1">
          <Text variant="heading">To buy</Text>
          <Text role="status" variant="small" tone={hasOpenRows ? "muted" : "accent"}>
            {summary(recipe, tally, hasOpenRows)}
          </Text>
        </View>
        <IconButton
          label="Open your kitchen"
          icon={Refrigerator}
          onPress={() => router.push("/kitchen")}
        />
        <ShareListButton
          className="-mr-2"
          disabled={!hasOpenRows}
          textOf={() => listAsText(`To buy for ${recipe.title}`, sections, units)}
        />
      </View>
      {rows.length > 0 && <ListRecipeButton recipe={recipe} />}
      {sections.map(({ title, lines: own }) => (
        <View key={title ?? ""}>
          {title && <SectionHeading title={title} level={3} />}
          {own.slice(0, rowsDrawn).map(({ id, row, tick }) => (
            <BuyRow
              key={id}
              row={row ?? held.get(tick.key)}
              tick={tick}
              units={units}
              onTick={onTick}
              onReply={holdRows}
            />
          ))}
        </View>
      ))}
      {lines.length > 0 && (
        <Button
          label="Bought everything"
          icon={CheckCheck}
          variant="soft"
          disabled={count === 0}
          onPress={() => {
            holdRows();
            buyAll(recipe, units);
          }}
        />
      )}
      {covered.length > 0 && <InYourKitchen rows={covered} units={units} />}
    </Card>
  );
};
