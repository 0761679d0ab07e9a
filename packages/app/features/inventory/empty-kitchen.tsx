import { COMMON_STAPLES } from "@recipe-writer/core/foods";
import { addEntries, additionsText, readEntries, takeBack } from "@recipe-writer/core/inventory";
import { Button, showError, showToast, Text, ToggleChip } from "@recipe-writer/ui";
import { Plus } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { changeKitchen, storeChange } from "./kitchen-atom";

const stock = (names: string[]): void => {
  try {
    const { additions } = storeChange((kitchen, stamp) =>
      addEntries(
        kitchen,
        names.flatMap((name) => readEntries(name)),
        "typed",
        stamp,
      ),
    );
    showToast(additionsText(additions), {
      label: "Undo",
      onPress: () => changeKitchen((kitchen) => takeBack(kitchen, additions)),
    });
  } catch (error) {
    showError(error);
  }
};

/** An empty kitchen offers what most kitchens hold. */
export const EmptyKitchen = (): ReactElement => {
  const [ticked, setTicked] = useState<string[]>([]);
  const isAllTicked = ticked.length === COMMON_STAPLES.length;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pt-2 pb-4"
      >
        <Text variant="heading">Your kitchen is empty. Add what you have.</Text>
        <Text tone="muted">
          Recipes will then list only what is left to buy. Tick any of these to start.
        </Text>
        <View role="group" aria-label="Common staples" className="flex-row flex-wrap gap-2 pt-2">
          {COMMON_STAPLES.map((name) => (
            <ToggleChip
              key={name}
              label={name}
              icon={Plus}
              checked={ticked.includes(name)}
              onChange={(checked) =>
                setTicked((before) =>
                  checked ? [...before, name] : before.filter((other) => other !== name),
                )
              }
            />
          ))}
        </View>
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 border-border border-t px-4 py-2">
        <Button
          label={isAllTicked ? "Untick all" : "Tick all"}
          variant="ghost"
          size="small"
          onPress={() => setTicked(isAllTicked ? [] : COMMON_STAPLES)}
        />
        <Button
          label={`Stock ${ticked.length} ticked`}
          variant="soft"
          size="small"
          className="grow"
          disabled={ticked.length === 0}
          onPress={() => stock(ticked)}
        />
      </View>
    </>
  );
};
