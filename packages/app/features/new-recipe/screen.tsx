import { zodResolver } from "@hookform/resolvers/zod";
import { suggestRequestSchema } from "@recipe-writer/core/protocol";
import { LIMITS } from "@recipe-writer/core/schemas";
import { Button, SwitchRow } from "@recipe-writer/ui";
import { History, Sparkles } from "@recipe-writer/ui/icons";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useAtom } from "jotai";
import { type ReactElement, useDeferredValue, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { AiNotice, useAiGate } from "../../ai";
import { FormField } from "../form-field";
import { KITCHEN_LIST_PROPS, type KitchenRow } from "../inventory/kitchen-rows";
import { useInventory } from "../inventory/use-inventory";
import { Page } from "../page";
import { ChecklistHeader, ChecklistRow } from "./checklist-parts";
import { OtherWays } from "./other-ways";
import { useChecklist } from "./use-checklist";
import { briefAtom } from "./use-suggestions";

const resolveRequest = zodResolver(suggestRequestSchema);

export const NewRecipeScreen = (): ReactElement => {
  const { blocked } = useAiGate("suggest");
  const [lastBrief, setBrief] = useAtom(briefAtom);
  const [usesKitchen, setUsesKitchen] = useState(false);
  // The switch answers first, and its rows follow.
  const showsRows = useDeferredValue(usesKitchen) && usesKitchen;
  const inventory = useInventory();
  const checklist = useChecklist(inventory);
  const list = useRef<FlashListRef<KitchenRow>>(null);
  const kitchen = (usesKitchen ? checklist.ticked : inventory).map(({ name }) => name);

  const { control, handleSubmit, clearErrors } = useForm({
    defaultValues: { query: "" },
    resolver: (({ query }, ...rest) =>
      resolveRequest(
        { query, inventory: usesKitchen ? kitchen : [] },
        ...rest,
      )) satisfies typeof resolveRequest,
  });

  const suggest = (): Promise<void> =>
    handleSubmit(
      ({ query }) => {
        if (blocked) return;
        Keyboard.dismiss();
        setBrief({ query, useInventory: usesKitchen, kitchen, seenTitles: [] });
        router.navigate("/suggestions");
      },
      () => list.current?.scrollToTop(),
    )();

  const form = (
    <View className="gap-3 pt-1">
      {/* Suggestions are of little use once no more recipes can be written, so say so early. */}
      <AiNotice feature={blocked ? "suggest" : "write"} />
      <FormField
        control={control}
        name="query"
        label={usesKitchen ? "Dish (optional)" : "Dish"}
        placeholder="Pad thai, or something with leeks"
        enterKeyHint="go"
        maxLength={LIMITS.requestChars}
        onSubmitEditing={suggest}
      />
      <SwitchRow
        label="Use my kitchen"
        hint="Build dishes around what you have"
        checked={usesKitchen}
        onChange={(checked) => {
          setUsesKitchen(checked);
          clearErrors();
        }}
      />
      {usesKitchen && <ChecklistHeader checklist={checklist} />}
      {!usesKitchen && lastBrief?.items && (
        <Button
          label="Back to the last five ideas"
          icon={History}
          variant="soft"
          onPress={() => router.navigate("/suggestions")}
        />
      )}
    </View>
  );

  return (
    <Page
      title="New recipe"
      scroll={false}
      footer={
        <Button label="Suggest" icon={Sparkles} disabled={Boolean(blocked)} onPress={suggest} />
      }
    >
      <FlashList
        ref={list}
        {...KITCHEN_LIST_PROPS}
        data={showsRows ? checklist.rows : []}
        renderItem={({ item: row }) => (
          <ChecklistRow
            row={row}
            checked={!checklist.unticked.has(row.id)}
            onTick={checklist.tick}
          />
        )}
        ListHeaderComponent={form}
        ListFooterComponent={showsRows === usesKitchen ? OtherWays : undefined}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      />
    </Page>
  );
};
