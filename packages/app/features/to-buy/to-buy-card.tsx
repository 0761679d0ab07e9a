import type { Recipe } from "@recipe-writer/core/schemas";
import { OPEN_SECTIONS, placeRows } from "@recipe-writer/core/to-buy";
import { Button, Card, Text } from "@recipe-writer/ui";
import { CheckCheck } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { BuyRow } from "./buy-row";
import { InYourKitchen } from "./in-your-kitchen";
import { HeaderButtons } from "./list-buttons";
import { useToBuy } from "./use-to-buy";
import { useVisit } from "./use-visit";

/** As many as a phone shows under the recipe's header. */
const ROWS_IN_SIGHT = 5;

const summary = ({ ingredients, tools }: Recipe, count: number): string => {
  if (ingredients.length + tools.length === 0) return "No ingredients yet.";
  return count === 0
    ? "You have everything."
    : `${count} ${count === 1 ? "thing" : "things"} to get`;
};

export const ToBuyCard = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const { rows, count } = useToBuy(recipe);
  const { visit, actions } = useVisit(recipe, units);
  const placed = placeRows(rows, visit);
  const inKitchen = placed.filter(({ section }) => section === "kitchen").map(({ row }) => row);
  // Only on opening: after that, any row may be the one under the thumb.
  const rowsDrawn = useDeferredValue(Number.POSITIVE_INFINITY, ROWS_IN_SIGHT);

  return (
    <Card role="region" aria-label="To buy">
      <View className="flex-row items-start">
        <View className="flex-1">
          <Text variant="heading">To buy</Text>
          <Text role="status" variant="small" tone={count === 0 ? "accent" : "muted"}>
            {summary(recipe, count)}
          </Text>
        </View>
        <HeaderButtons recipe={recipe} units={units} isDone={count === 0} />
      </View>
      {OPEN_SECTIONS.map(({ section, heading }) => {
        const here = placed.filter((one) => one.section === section);
        return here.length === 0 ? null : (
          <View key={section}>
            {heading && (
              <Text
                role="heading"
                aria-level={3}
                variant="small"
                tone="muted"
                className="font-semibold"
              >
                {heading}
              </Text>
            )}
            {here.slice(0, rowsDrawn).map(({ row, tick }) => (
              <BuyRow key={row.key} current={row} tick={tick} units={units} actions={actions} />
            ))}
          </View>
        );
      })}
      {placed.length > inKitchen.length && (
        <Button
          label="Bought everything"
          icon={CheckCheck}
          variant="soft"
          disabled={count === 0}
          onPress={actions.buyAll}
        />
      )}
      {inKitchen.length > 0 && <InYourKitchen rows={inKitchen} units={units} />}
    </Card>
  );
};
